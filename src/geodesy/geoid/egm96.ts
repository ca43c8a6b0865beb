import {Buffer} from 'buffer';

import type {GeoidGrid} from './geoidGrid';
import {interpolateUndulationM} from './geoidGrid';

const decodedRows = new Map<number, Buffer>();

/** Each row is base64 of big-endian 16-bit centimetres. Decoding all 721 at once would block the thread. */
function getRow(rowIndex: number): Buffer {
  const encodedRows: string[] = require('./egm96Rows.json');
  const row =
    decodedRows.get(rowIndex) ?? Buffer.from(encodedRows[rowIndex], 'base64');
  decodedRows.set(rowIndex, row);
  return row;
}

const EGM96_GRID: GeoidGrid = {
  southDeg: -90,
  westDeg: -180,
  latitudeStepDeg: 0.25,
  longitudeStepDeg: 0.25,
  rowCount: 721,
  columnCount: 1440,
  getNodeM: (rowIndex, columnIndex) =>
    getRow(rowIndex).readInt16BE(columnIndex * 2) / 100,
};

/** Ellipsoidal height = height above sea level + undulation. */
export function getEgm96UndulationM(lon: number, lat: number): number {
  const undulationM = interpolateUndulationM(EGM96_GRID, lon, lat);
  if (undulationM === null) {
    throw new RangeError(`lat must be from -90 to 90, received ${lat}`);
  }
  return undulationM;
}
