import {createDataView} from '@/models/createDataView';
import {UserError} from '@/models/UserError';

import type {GeoidGrid} from './geoidGrid';

const HEADER_BYTE_COUNT = 40;
const NODE_BYTE_COUNT = 4;
const NO_DATA_M = Math.fround(-88.8888);
/** Real undulations lie between -107 m and 86 m; some grids mark missing nodes with a huge value. */
const MAX_UNDULATION_M = 1000;

/** Reads NOAA's GTX format: a big-endian header, then 32-bit floats from the south-west corner. */
export function parseGtx(bytes: Uint8Array): GeoidGrid {
  if (bytes.length < HEADER_BYTE_COUNT) {
    throw new UserError('gnss:geoid.invalid');
  }
  const view = createDataView(bytes);
  const header = {
    southDeg: view.getFloat64(0),
    westDeg: view.getFloat64(8),
    latitudeStepDeg: view.getFloat64(16),
    longitudeStepDeg: view.getFloat64(24),
    rowCount: view.getInt32(32),
    columnCount: view.getInt32(36),
  };
  const {rowCount, columnCount} = header;
  const isValid =
    Math.abs(header.southDeg) <= 90 &&
    Math.abs(header.westDeg) <= 360 &&
    header.latitudeStepDeg > 0 &&
    header.longitudeStepDeg > 0 &&
    rowCount >= 2 &&
    columnCount >= 2 &&
    bytes.length ===
      HEADER_BYTE_COUNT + rowCount * columnCount * NODE_BYTE_COUNT;
  if (!isValid) {
    throw new UserError('gnss:geoid.invalid');
  }
  return {
    ...header,
    getNodeM(rowIndex, columnIndex) {
      const nodeIndex = rowIndex * columnCount + columnIndex;
      const valueM = view.getFloat32(
        HEADER_BYTE_COUNT + nodeIndex * NODE_BYTE_COUNT,
      );
      return valueM === NO_DATA_M || Math.abs(valueM) > MAX_UNDULATION_M
        ? NaN
        : valueM;
    },
  };
}
