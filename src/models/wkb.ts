import {allocateBytes} from './allocateBytes';
import {createDataView} from './createDataView';
import type {Geometry, Position} from './geometry';
import {hasHeights} from './geometry';
import type {Steps} from './steps';
import {runSteps, VERTICES_PER_STEP} from './steps';

// ISO 13249-3 well-known binary. The type code of a geometry is its index here plus 1.
export const GEOMETRY_TYPES = [
  'Point',
  'LineString',
  'Polygon',
  'MultiPoint',
  'MultiLineString',
  'MultiPolygon',
  'GeometryCollection',
] as const;
export const DIMENSION_CODE_STEP = 1000;
const HEADER_BYTE_COUNT = 5;
export const COUNT_BYTE_COUNT = 4;

function listMembers(geometry: Geometry): Geometry[] {
  switch (geometry.type) {
    case 'MultiPoint':
      return geometry.coordinates.map(coordinates => ({
        type: 'Point',
        coordinates,
      }));
    case 'MultiLineString':
      return geometry.coordinates.map(coordinates => ({
        type: 'LineString',
        coordinates,
      }));
    case 'MultiPolygon':
      return geometry.coordinates.map(coordinates => ({
        type: 'Polygon',
        coordinates,
      }));
    case 'GeometryCollection':
      return geometry.geometries;
    default:
      return [geometry];
  }
}

function countBytes(geometry: Geometry, positionByteCount: number): number {
  switch (geometry.type) {
    case 'Point':
      return HEADER_BYTE_COUNT + positionByteCount;
    case 'LineString':
      return (
        HEADER_BYTE_COUNT +
        COUNT_BYTE_COUNT +
        geometry.coordinates.length * positionByteCount
      );
    case 'Polygon':
      return geometry.coordinates.reduce(
        (total, ring) =>
          total + COUNT_BYTE_COUNT + ring.length * positionByteCount,
        HEADER_BYTE_COUNT + COUNT_BYTE_COUNT,
      );
    default:
      return listMembers(geometry).reduce(
        (total, member) => total + countBytes(member, positionByteCount),
        HEADER_BYTE_COUNT + COUNT_BYTE_COUNT,
      );
  }
}

/** Positions, and the byte offset at which their coordinates belong. */
interface PositionRun {
  positions: Position[];
  offset: number;
}

/** Writes the type codes and counts, and leaves room for the coordinates. */
class WkbStructureWriter {
  readonly runs: PositionRun[] = [];
  private offset = 0;

  constructor(
    private readonly view: DataView,
    private readonly hasZ: boolean,
  ) {}

  writeGeometry(geometry: Geometry): void {
    const typeCode = GEOMETRY_TYPES.indexOf(geometry.type) + 1;
    this.view.setUint8(this.offset++, 1);
    this.writeUint32(this.hasZ ? typeCode + DIMENSION_CODE_STEP : typeCode);
    if (geometry.type === 'Point') {
      this.reservePositions([geometry.coordinates]);
    } else if (geometry.type === 'LineString') {
      this.writePositionArray(geometry.coordinates);
    } else if (geometry.type === 'Polygon') {
      this.writeUint32(geometry.coordinates.length);
      geometry.coordinates.forEach(ring => this.writePositionArray(ring));
    } else {
      const members = listMembers(geometry);
      this.writeUint32(members.length);
      members.forEach(member => this.writeGeometry(member));
    }
  }

  private writeUint32(value: number): void {
    this.view.setUint32(this.offset, value, true);
    this.offset += COUNT_BYTE_COUNT;
  }

  private writePositionArray(positions: Position[]): void {
    this.writeUint32(positions.length);
    this.reservePositions(positions);
  }

  private reservePositions(positions: Position[]): void {
    this.runs.push({positions, offset: this.offset});
    this.offset += positions.length * (this.hasZ ? 24 : 16);
  }
}

/** Writes little-endian WKB. If any position has a height, a missing height is written as NaN. */
export function* encodeWkbInSteps(geometry: Geometry): Steps<Uint8Array> {
  const hasZ = hasHeights(geometry);
  const positionByteCount = hasZ ? 24 : 16;
  const bytes = allocateBytes(countBytes(geometry, positionByteCount));
  const view = createDataView(bytes);
  const writer = new WkbStructureWriter(view, hasZ);
  writer.writeGeometry(geometry);
  for (const run of writer.runs) {
    const {positions} = run;
    let {offset} = run;
    for (let index = 0; index < positions.length; index++) {
      const position = positions[index];
      view.setFloat64(offset, position[0], true);
      view.setFloat64(offset + 8, position[1], true);
      if (hasZ) {
        view.setFloat64(offset + 16, position[2] ?? NaN, true);
      }
      offset += positionByteCount;
      if (index % VERTICES_PER_STEP === 0) {
        yield;
      }
    }
  }
  return bytes;
}

export function encodeWkb(geometry: Geometry): Uint8Array {
  return runSteps(encodeWkbInSteps(geometry));
}
