import {createDataView} from './createDataView';
import type {Geometry, Position} from './geometry';
import type {Steps} from './steps';
import {runSteps, VERTICES_PER_STEP} from './steps';
import {COUNT_BYTE_COUNT, DIMENSION_CODE_STEP, GEOMETRY_TYPES} from './wkb';

interface PositionLayout {
  isLittleEndian: boolean;
  hasZ: boolean;
  byteCount: number;
}

/** An array to fill with the `count` positions that start at the byte `offset`. */
interface PositionRun {
  positions: Position[];
  count: number;
  offset: number;
  layout: PositionLayout;
}

function readPosition(
  view: DataView,
  offset: number,
  {isLittleEndian, hasZ}: PositionLayout,
): Position {
  const x = view.getFloat64(offset, isLittleEndian);
  const y = view.getFloat64(offset + 8, isLittleEndian);
  const z = hasZ ? view.getFloat64(offset + 16, isLittleEndian) : null;
  return z === null || Number.isNaN(z) ? [x, y] : [x, y, z];
}

/** Reads the type codes and counts, and leaves the arrays of lines and rings empty. */
class WkbStructureReader {
  readonly runs: PositionRun[] = [];
  private offset = 0;
  private layout: PositionLayout = {
    isLittleEndian: true,
    hasZ: false,
    byteCount: 16,
  };

  constructor(private readonly view: DataView) {}

  readGeometry(): Geometry {
    const type = this.readHeader();
    switch (type) {
      case 'Point':
        return {type, coordinates: this.readPoint()};
      case 'LineString':
        return {type, coordinates: this.readPositionArray()};
      case 'Polygon':
        return {type, coordinates: this.readRings()};
      case 'MultiPoint':
        return {
          type,
          coordinates: this.readMembers(() => this.readPoint()),
        };
      case 'MultiLineString':
        return {
          type,
          coordinates: this.readMembers(() => this.readPositionArray()),
        };
      case 'MultiPolygon':
        return {type, coordinates: this.readMembers(() => this.readRings())};
      case 'GeometryCollection':
        return {type, geometries: this.readList(() => this.readGeometry())};
    }
  }

  private readHeader(): Geometry['type'] {
    const isLittleEndian = this.view.getUint8(this.offset++) === 1;
    const typeCode = this.readUint32(isLittleEndian);
    // 0 is XY, 1 is XYZ, 2 is XYM and 3 is XYZM.
    const dimensionCode = Math.floor(typeCode / DIMENSION_CODE_STEP);
    const type = GEOMETRY_TYPES[(typeCode % DIMENSION_CODE_STEP) - 1];
    if (!type || dimensionCode > 3) {
      throw new RangeError(`Unsupported WKB type code ${typeCode}`);
    }
    const hasZ = dimensionCode % 2 === 1;
    this.layout = {
      isLittleEndian,
      hasZ,
      byteCount: 16 + (hasZ ? 8 : 0) + (dimensionCode >= 2 ? 8 : 0),
    };
    return type;
  }

  private readUint32(isLittleEndian = this.layout.isLittleEndian): number {
    const value = this.view.getUint32(this.offset, isLittleEndian);
    this.offset += COUNT_BYTE_COUNT;
    return value;
  }

  private readList<Item>(readItem: () => Item): Item[] {
    const items: Item[] = [];
    for (let count = this.readUint32(); count > 0; count--) {
      items.push(readItem());
    }
    return items;
  }

  private readMembers<Member>(readMember: () => Member): Member[] {
    return this.readList(() => {
      this.readHeader();
      return readMember();
    });
  }

  private readRings(): Position[][] {
    return this.readList(() => this.readPositionArray());
  }

  private readPoint(): Position {
    const position = readPosition(this.view, this.offset, this.layout);
    this.offset += this.layout.byteCount;
    return position;
  }

  private readPositionArray(): Position[] {
    const count = this.readUint32();
    const positions: Position[] = [];
    this.runs.push({
      positions,
      count,
      offset: this.offset,
      layout: this.layout,
    });
    this.offset += count * this.layout.byteCount;
    return positions;
  }
}

/** Drops M values and NaN heights. Throws `RangeError` for truncated input or a curve type. */
export function* decodeWkbInSteps(bytes: Uint8Array): Steps<Geometry> {
  const view = createDataView(bytes);
  const reader = new WkbStructureReader(view);
  const geometry = reader.readGeometry();
  for (const {positions, count, offset, layout} of reader.runs) {
    for (let index = 0; index < count; index++) {
      positions.push(
        readPosition(view, offset + index * layout.byteCount, layout),
      );
      if (index % VERTICES_PER_STEP === 0) {
        yield;
      }
    }
  }
  return geometry;
}

export function decodeWkb(bytes: Uint8Array): Geometry {
  return runSteps(decodeWkbInSteps(bytes));
}
