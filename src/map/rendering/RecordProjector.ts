import {clipPolygon, clipPolyline} from 'lineclip';

import {
  convertToGridBox,
  convertWorldToGrid,
  GRID_UNITS_PER_WORLD,
  HEADER_WORD_COUNT,
} from '@/models/partRecord';
import type {Box} from '@/models/webMercator';
import {expandBox, intersectsBox} from '@/models/webMercator';

import type {Frame} from './frame';

/** Clipping adds edges, and this keeps their strokes outside the frame. */
const CLIP_MARGIN_PT = 12;

export type Vertex = [x: number, y: number];
export type Ring = Vertex[];

export interface Tolerance {
  /** A vertex within this distance of the previous one is dropped. */
  distancePt: number;
  /** So is a vertex that lies between its neighbours, and forms a smaller triangle with them. */
  areaPt2: number;
}

/** Returns the offset after the line or polygon record at `offset`. */
export function skipRecord(words: Int32Array, offset: number): number {
  let end = offset + HEADER_WORD_COUNT + 1;
  for (let ringCount = words[end - 1]; ringCount > 0; ringCount--) {
    end += 1 + words[end] * 2;
  }
  return end;
}

function isClockwise(ring: Ring): boolean {
  let doubleArea = 0;
  let previous = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const vertex = ring[index];
    doubleArea += previous[0] * vertex[1] - vertex[0] * previous[1];
    previous = vertex;
  }
  return doubleArea > 0;
}

/** Converts part records to a frame's coordinates, without the vertices that cannot be seen. */
export class RecordProjector {
  readonly pointsPerUnit: number;
  readonly originX: number;
  readonly originY: number;
  /** Of the vertices in the frame so far, those that were not within `distancePt` of the previous one. */
  visibleVertexCount = 0;
  private readonly clipBox: Box;
  /** `clipBox` and the tolerance in whole grid units, so that rejecting a vertex needs no projection. */
  private readonly gridClipBox: Box;
  private readonly squaredTolerance: number;
  private readonly minDoubleArea: number;

  constructor(frame: Frame, {distancePt, areaPt2}: Tolerance) {
    this.pointsPerUnit = frame.scale / GRID_UNITS_PER_WORLD;
    this.originX = convertWorldToGrid(frame.box[0]);
    this.originY = convertWorldToGrid(frame.box[1]);
    this.clipBox = expandBox([0, 0, frame.width, frame.height], CLIP_MARGIN_PT);
    this.gridClipBox = convertToGridBox(
      expandBox(frame.box, CLIP_MARGIN_PT / frame.scale),
    );
    this.squaredTolerance = Math.round((distancePt / this.pointsPerUnit) ** 2);
    this.minDoubleArea = Math.round((2 * areaPt2) / this.pointsPerUnit ** 2);
  }

  /** `box` is in grid units. */
  intersects(box: Box): boolean {
    return intersectsBox(this.gridClipBox, box);
  }

  /** Returns the pieces of the line that lie in the frame. */
  projectLine(words: Int32Array, offset: number): Ring[] {
    const line = this.projectRing(words, offset + HEADER_WORD_COUNT + 1);
    return this.isInside(words, offset)
      ? [line]
      : clipPolyline(line, this.clipBox);
  }

  /** Returns the clipped outer ring, clockwise, and holes, anticlockwise, as the non-zero fill rule needs. */
  projectPolygon(words: Int32Array, offset: number): Ring[] {
    const rings: Ring[] = [];
    const isInside = this.isInside(words, offset);
    const ringCount = words[offset + HEADER_WORD_COUNT];
    let ringOffset = offset + HEADER_WORD_COUNT + 1;
    for (let ringIndex = 0; ringIndex < ringCount; ringIndex++) {
      const projected = this.projectRing(words, ringOffset);
      const ring =
        isInside || projected.length === 0
          ? projected
          : clipPolygon(projected, this.clipBox);
      if (ring.length > 1) {
        rings.push(
          isClockwise(ring) === (ringIndex === 0) ? ring : ring.reverse(),
        );
      }
      ringOffset += 1 + words[ringOffset] * 2;
    }
    return rings;
  }

  private isInside(words: Int32Array, offset: number): boolean {
    const {gridClipBox} = this;
    const x = words[offset + 2];
    const y = words[offset + 3];
    const radius = words[offset + 4] >> 1;
    return (
      x - radius > gridClipBox[0] &&
      y - radius > gridClipBox[1] &&
      x + radius < gridClipBox[2] &&
      y + radius < gridClipBox[3]
    );
  }

  /** This loop runs for every vertex of a frame, on an interpreter, so it calls nothing. */
  private projectRing(words: Int32Array, ringOffset: number): Ring {
    const {originX, originY, pointsPerUnit, squaredTolerance, minDoubleArea} =
      this;
    const minX = this.gridClipBox[0];
    const minY = this.gridClipBox[1];
    const maxX = this.gridClipBox[2];
    const maxY = this.gridClipBox[3];
    const firstOffset = ringOffset + 1;
    const lastOffset = ringOffset + words[ringOffset] * 2 - 1;
    const ring: Ring = [];
    let lastX = Infinity;
    let lastY = Infinity;
    // The ring's last segment.
    let segmentX = 0;
    let segmentY = 0;
    // Cohen-Sutherland codes of that segment's ends: the sides of the frame that they are beyond.
    let lastCode = 0;
    let secondLastCode = 0;
    let visibleVertexCount = 0;
    for (let offset = firstOffset; offset <= lastOffset; offset += 2) {
      const x = words[offset];
      const y = words[offset + 1];
      const stepX = x - lastX;
      const stepY = y - lastY;
      if (
        stepX * stepX + stepY * stepY < squaredTolerance &&
        offset < lastOffset
      ) {
        continue;
      }
      const code =
        (x < minX ? 1 : x > maxX ? 2 : 0) | (y < minY ? 4 : y > maxY ? 8 : 0);
      const doubleArea = segmentX * stepY - segmentY * stepX;
      // The last vertex changes nothing if it lies between two that are beyond the same side, or on the way to this one.
      if (
        code & lastCode & secondLastCode ||
        (doubleArea < minDoubleArea &&
          doubleArea > -minDoubleArea &&
          segmentX * stepX + segmentY * stepY > 0)
      ) {
        segmentX += stepX;
        segmentY += stepY;
      } else {
        if (offset > firstOffset) {
          ring.push([
            (lastX - originX) * pointsPerUnit,
            (lastY - originY) * pointsPerUnit,
          ]);
        }
        segmentX = stepX;
        segmentY = stepY;
        secondLastCode = lastCode;
      }
      visibleVertexCount += code === 0 ? 1 : 0;
      lastCode = code;
      lastX = x;
      lastY = y;
    }
    if (lastOffset >= firstOffset) {
      ring.push([
        (lastX - originX) * pointsPerUnit,
        (lastY - originY) * pointsPerUnit,
      ]);
    }
    this.visibleVertexCount += visibleVertexCount;
    return ring;
  }
}
