import {Buffer} from 'buffer';

import {createDataView} from '@/models/createDataView';
import type {Position} from '@/models/geometry';
import {UserError} from '@/models/UserError';

// proj4's own reader builds two objects per node (seconds for OSTN15) and takes the first subgrid
// that holds a point, which is the coarse parent. This one reads nodes in place, finest subgrid first.

const RECORD_BYTE_COUNT = 16;
const HEADER_RECORD_COUNT = 11;
const HEADER_BYTE_COUNT = HEADER_RECORD_COUNT * RECORD_BYTE_COUNT;
const ARC_SECONDS_PER_DEGREE = 3600;
const INVERSE_ITERATION_COUNT = 3;

/** Angles are arc-seconds. Longitudes are positive west, so the first node is the south-east corner. */
interface Subgrid {
  south: number;
  east: number;
  latitudeStep: number;
  longitudeStep: number;
  rowCount: number;
  columnCount: number;
  nodeOffset: number;
}

/** An NTv2 (.gsb) datum shift grid. Positions outside it become NaN. */
export class Ntv2Grid {
  readonly sourceSemiMajorAxisM: number;
  readonly targetSemiMajorAxisM: number;
  private readonly view: DataView;
  private readonly isLittleEndian: boolean;
  private readonly subgrids: Subgrid[] = [];

  constructor(bytes: Uint8Array) {
    const header = Buffer.from(bytes.subarray(0, HEADER_BYTE_COUNT));
    if (
      header.length < HEADER_BYTE_COUNT ||
      header.toString('latin1', 0, 8) !== 'NUM_OREC' ||
      header.toString('latin1', 56, 63) !== 'SECONDS'
    ) {
      throw new UserError('coordinates:errors.invalidGridFile');
    }
    this.view = createDataView(bytes);
    this.isLittleEndian = this.view.getInt32(8, true) === HEADER_RECORD_COUNT;
    this.sourceSemiMajorAxisM = this.readDouble(0, 7);
    this.targetSemiMajorAxisM = this.readDouble(0, 9);
    let offset = HEADER_BYTE_COUNT;
    do {
      const subgrid = this.readSubgrid(offset);
      this.subgrids.push(subgrid);
      offset =
        subgrid.nodeOffset +
        subgrid.rowCount * subgrid.columnCount * RECORD_BYTE_COUNT;
    } while (this.subgrids.length < this.readInteger(0, 2));
    this.subgrids.sort(
      (first, second) => first.latitudeStep - second.latitudeStep,
    );
  }

  shiftForward([lon, lat]: Position): Position {
    const [longitudeShift, latitudeShift] = this.interpolateShift(lon, lat);
    return [lon + longitudeShift, lat + latitudeShift];
  }

  shiftInverse([lon, lat]: Position): Position {
    let source = [lon, lat];
    for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration++) {
      const [longitudeShift, latitudeShift] = this.interpolateShift(
        source[0],
        source[1],
      );
      source = [lon - longitudeShift, lat - latitudeShift];
    }
    return source;
  }

  private readDouble(headerOffset: number, recordIndex: number): number {
    return this.view.getFloat64(
      headerOffset + recordIndex * RECORD_BYTE_COUNT + 8,
      this.isLittleEndian,
    );
  }

  private readInteger(headerOffset: number, recordIndex: number): number {
    return this.view.getInt32(
      headerOffset + recordIndex * RECORD_BYTE_COUNT + 8,
      this.isLittleEndian,
    );
  }

  private readSubgrid(offset: number): Subgrid {
    const nodeOffset = offset + HEADER_BYTE_COUNT;
    if (nodeOffset > this.view.byteLength) {
      throw new UserError('coordinates:errors.invalidGridFile');
    }
    const [south, north, east, west, latitudeStep, longitudeStep] = [
      4, 5, 6, 7, 8, 9,
    ].map(recordIndex => this.readDouble(offset, recordIndex));
    const rowCount = Math.round((north - south) / latitudeStep) + 1;
    const columnCount = Math.round((west - east) / longitudeStep) + 1;
    const nodeCount = this.readInteger(offset, 10);
    if (
      rowCount < 2 ||
      columnCount < 2 ||
      rowCount * columnCount !== nodeCount ||
      nodeOffset + nodeCount * RECORD_BYTE_COUNT > this.view.byteLength
    ) {
      throw new UserError('coordinates:errors.invalidGridFile');
    }
    return {
      south,
      east,
      latitudeStep,
      longitudeStep,
      rowCount,
      columnCount,
      nodeOffset,
    };
  }

  /** Returns the eastward and northward shift in degrees. */
  private interpolateShift(lon: number, lat: number): [number, number] {
    for (const subgrid of this.subgrids) {
      const column =
        (-lon * ARC_SECONDS_PER_DEGREE - subgrid.east) / subgrid.longitudeStep;
      const row =
        (lat * ARC_SECONDS_PER_DEGREE - subgrid.south) / subgrid.latitudeStep;
      if (
        column >= 0 &&
        row >= 0 &&
        column <= subgrid.columnCount - 1 &&
        row <= subgrid.rowCount - 1
      ) {
        return [
          -this.interpolateField(subgrid, column, row, 4) /
            ARC_SECONDS_PER_DEGREE,
          this.interpolateField(subgrid, column, row, 0) /
            ARC_SECONDS_PER_DEGREE,
        ];
      }
    }
    return [NaN, NaN];
  }

  private interpolateField(
    subgrid: Subgrid,
    column: number,
    row: number,
    fieldOffset: number,
  ): number {
    const cellColumn = Math.min(Math.floor(column), subgrid.columnCount - 2);
    const cellRow = Math.min(Math.floor(row), subgrid.rowCount - 2);
    const interpolateRow = (rowIndex: number) => {
      const offset =
        subgrid.nodeOffset +
        (rowIndex * subgrid.columnCount + cellColumn) * RECORD_BYTE_COUNT +
        fieldOffset;
      const first = this.view.getFloat32(offset, this.isLittleEndian);
      const second = this.view.getFloat32(
        offset + RECORD_BYTE_COUNT,
        this.isLittleEndian,
      );
      return first + (second - first) * (column - cellColumn);
    };
    const lower = interpolateRow(cellRow);
    return lower + (interpolateRow(cellRow + 1) - lower) * (row - cellRow);
  }
}

const registeredGrids = new Map<string, Ntv2Grid>();

/** `key` is the value of `+nadgrids` in the definitions that use the grid. */
export function registerGrid(key: string, grid: Ntv2Grid): void {
  registeredGrids.set(key, grid);
}

export function findGrid(key: string): Ntv2Grid | null {
  return registeredGrids.get(key) ?? null;
}
