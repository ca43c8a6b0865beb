import type {Bounds, Geometry, Position} from './geometry';
import {GEOMETRY_TYPES} from './wkb';

// Access in place to WKB as `encodeWkb` writes it: little-endian, with NaN for a missing height.
// An export copies or prints every vertex once, and an array for each would double its time.

export const XY_BYTE_COUNT = 16;
export const XYZ_BYTE_COUNT = 24;
const HEADER_BYTE_COUNT = 5;
const COUNT_BYTE_COUNT = 4;
const Z_CODE_OFFSET = 1000;

/** The vertices of a point, a line or a ring: the bytes of `view` from `start` up to `end`. */
export interface VertexSequence {
  view: DataView;
  start: number;
  end: number;
  /** `XY_BYTE_COUNT` or `XYZ_BYTE_COUNT`. */
  stride: number;
}

/** A geometry that occupies the bytes of `view` from `start` up to `end`. */
export interface WkbView {
  type: Geometry['type'];
  view: DataView;
  start: number;
  end: number;
  /** One for a point or a line, the rings of a polygon, and none for the other types. */
  sequences: VertexSequence[];
  /** Of a multi-part geometry or a collection. */
  members: WkbView[];
}

export function createWkbView(view: DataView, start: number): WkbView {
  const typeCode = view.getUint32(start + 1, true);
  const type = GEOMETRY_TYPES[(typeCode % Z_CODE_OFFSET) - 1];
  const stride = typeCode > Z_CODE_OFFSET ? XYZ_BYTE_COUNT : XY_BYTE_COUNT;
  const sequences: VertexSequence[] = [];
  const members: WkbView[] = [];
  let end = start + HEADER_BYTE_COUNT;
  if (type === 'Point') {
    sequences.push({view, start: end, end: end + stride, stride});
    end += stride;
  } else if (type === 'LineString') {
    sequences.push(readSequence(view, end, stride));
    end = sequences[0].end;
  } else {
    const itemCount = view.getUint32(end, true);
    end += COUNT_BYTE_COUNT;
    for (let index = 0; index < itemCount; index++) {
      if (type === 'Polygon') {
        sequences.push(readSequence(view, end, stride));
        end = sequences[index].end;
      } else {
        members.push(createWkbView(view, end));
        end = members[index].end;
      }
    }
  }
  return {type, view, start, end, sequences, members};
}

function readSequence(
  view: DataView,
  countOffset: number,
  stride: number,
): VertexSequence {
  const start = countOffset + COUNT_BYTE_COUNT;
  const end = start + view.getUint32(countOffset, true) * stride;
  return {view, start, end, stride};
}

/** Returns the points, lines and polygons of `geometry`, in storage order. */
export function listSimpleGeometries(geometry: WkbView): WkbView[] {
  return geometry.sequences.length > 0
    ? [geometry]
    : geometry.members.flatMap(listSimpleGeometries);
}

export function listSequences(geometry: WkbView): VertexSequence[] {
  return geometry.sequences.length > 0
    ? geometry.sequences
    : geometry.members.flatMap(listSequences);
}

export function getViewedBytes({
  view,
  start,
  end,
}: WkbView | VertexSequence): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset + start, end - start);
}

export function countVertices({start, end, stride}: VertexSequence): number {
  return (end - start) / stride;
}

/** Returns the vertices from `startIndex` up to `endIndex`, or up to the end if that comes first. */
export function sliceSequence(
  {view, start, end, stride}: VertexSequence,
  startIndex: number,
  endIndex: number,
): VertexSequence {
  return {
    view,
    start: start + startIndex * stride,
    end: Math.min(end, start + endIndex * stride),
    stride,
  };
}

export function readPositions({
  view,
  start,
  end,
  stride,
}: VertexSequence): Position[] {
  const positions: Position[] = [];
  const hasZ = stride === XYZ_BYTE_COUNT;
  for (let offset = start; offset < end; offset += stride) {
    const x = view.getFloat64(offset, true);
    const y = view.getFloat64(offset + 8, true);
    const z = hasZ ? view.getFloat64(offset + 16, true) : NaN;
    positions.push(hasZ && !Number.isNaN(z) ? [x, y, z] : [x, y]);
  }
  return positions;
}

/** Overwrites the vertices with as many `positions`, which have their heights where the old ones had. */
export function writePositions(
  {view, start, stride}: VertexSequence,
  positions: Position[],
): void {
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index];
    const offset = start + index * stride;
    view.setFloat64(offset, position[0], true);
    view.setFloat64(offset + 8, position[1], true);
    if (position.length > 2) {
      view.setFloat64(offset + 16, position[2], true);
    }
  }
}

export function countHeights({
  view,
  start,
  end,
  stride,
}: VertexSequence): number {
  let heightCount = 0;
  if (stride === XYZ_BYTE_COUNT) {
    for (let offset = start + 16; offset < end; offset += stride) {
      heightCount += Number.isNaN(view.getFloat64(offset, true)) ? 0 : 1;
    }
  }
  return heightCount;
}

export function hasEveryHeight(sequence: VertexSequence): boolean {
  return countHeights(sequence) === countVertices(sequence);
}

export function createEmptyBounds(): Bounds {
  return [Infinity, Infinity, -Infinity, -Infinity];
}

/** Widens `bounds` in place. */
export function extendBounds(
  bounds: Bounds,
  {view, start, end, stride}: VertexSequence,
): void {
  let minX = bounds[0];
  let minY = bounds[1];
  let maxX = bounds[2];
  let maxY = bounds[3];
  for (let offset = start; offset < end; offset += stride) {
    const x = view.getFloat64(offset, true);
    const y = view.getFloat64(offset + 8, true);
    minX = x < minX ? x : minX;
    minY = y < minY ? y : minY;
    maxX = x > maxX ? x : maxX;
    maxY = y > maxY ? y : maxY;
  }
  bounds[0] = minX;
  bounds[1] = minY;
  bounds[2] = maxX;
  bounds[3] = maxY;
}
