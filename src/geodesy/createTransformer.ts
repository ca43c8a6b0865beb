import proj4 from 'proj4';

import {DEGREES_PER_RADIAN} from '@/models/angles';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';
import {UserError} from '@/models/UserError';

import {findGrid} from './ntv2';
import {
  getMetresPerUnit,
  parseProjString,
  readDefinitionValues,
  updateProjString,
} from './projString';

/**
 * Converts between a system's `[x, y]` and WGS84 degrees. `x` is the easting or longitude, except that a
 * south-oriented grid keeps its own axes. A height passes through unchanged.
 * Both functions throw `UserError` for a position that the system cannot express.
 */
export interface Transformer {
  toWgs84(position: Position): Position;
  fromWgs84(position: Position): Position;
}

/** Returns a new `[x, y]`, with NaN outside the domain. */
type Conversion = (x: number, y: number) => Position;

interface Conversions {
  inverse: Conversion;
  forward: Conversion;
  /** The two undo each other to a few nanometres. */
  areExactInverses?: boolean;
}

const copyCoordinates: Conversion = (x, y) => [x, y];

function createDatumShiftConversions(definition: string): Conversions {
  const converter = proj4(definition);
  return {
    inverse: (x, y) => converter.inverse([x, y], true),
    forward: (lon, lat) => converter.forward([lon, lat], true),
  };
}

/** Calls the projection directly, which skips the allocations of proj4's general path on every vertex. */
function createProjectionConversions(definition: string): Conversions {
  const projection = new proj4.Proj(definition);
  const metresPerUnit = getMetresPerUnit(definition);
  const {proj} = parseProjString(definition);
  return {
    areExactInverses:
      (proj === 'utm' || proj === 'tmerc') && !definition.includes('+approx'),
    inverse(x, y) {
      const point = projection.inverse({
        x: x * metresPerUnit,
        y: y * metresPerUnit,
      });
      return point
        ? [point.x * DEGREES_PER_RADIAN, point.y * DEGREES_PER_RADIAN]
        : [NaN, NaN];
    },
    forward(lon, lat) {
      const point = projection.forward({
        x: lon / DEGREES_PER_RADIAN,
        y: lat / DEGREES_PER_RADIAN,
      });
      return point
        ? [point.x / metresPerUnit, point.y / metresPerUnit]
        : [NaN, NaN];
    },
  };
}

function createGridConversions(
  definition: string,
  gridKey: string,
  systemName: string,
): Conversions {
  const grid = findGrid(gridKey);
  if (!grid) {
    throw new UserError('coordinates:errors.missingGrid', {name: systemName});
  }
  const {a, b} = readDefinitionValues(definition);
  const {inverse, forward} = createConversions(
    updateProjString(definition, {
      a: String(a),
      b: String(b),
      rf: undefined,
      nadgrids: undefined,
      towgs84: undefined,
      datum: undefined,
    }),
    systemName,
  );
  return {
    inverse: (x, y) => grid.shiftForward(inverse(x, y)),
    forward(lon, lat) {
      const shifted = grid.shiftInverse([lon, lat]);
      return Number.isNaN(shifted[0])
        ? shifted
        : forward(shifted[0], shifted[1]);
    },
  };
}

function createConversions(
  definition: string,
  systemName: string,
): Conversions {
  const {
    proj,
    nadgrids,
    towgs84,
    datum,
    ellps = '',
    pm,
    axis,
  } = parseProjString(definition);
  if (nadgrids && nadgrids !== '@null') {
    return createGridConversions(definition, nadgrids, systemName);
  }
  const isNullShift = towgs84 === '0,0,0' && ['WGS84', 'GRS80'].includes(ellps);
  if ((towgs84 && !isNullShift) || (datum && datum !== 'WGS84') || pm || axis) {
    return createDatumShiftConversions(definition);
  }
  return proj === 'longlat'
    ? {
        inverse: copyCoordinates,
        forward: copyCoordinates,
        areExactInverses: true,
      }
    : createProjectionConversions(definition);
}

export function createTransformer({
  definition,
  name,
}: CoordinateSystem): Transformer {
  const {inverse, forward, areExactInverses} = createConversions(
    definition,
    name,
  );
  const createRangeError = (position: Position) =>
    new UserError('coordinates:errors.outsideRange', {
      name,
      x: position[0],
      y: position[1],
    });
  const convertOrThrow = (
    conversion: Conversion,
    input: Position,
    position: Position,
  ) => {
    const result = conversion(input[0], input[1]);
    if (!Number.isFinite(result[0] + result[1])) {
      throw createRangeError(position);
    }
    return result;
  };
  return {
    toWgs84(position) {
      const x = position[0];
      const y = position[1];
      // x - x is 0 only for a finite x. These checks run for every vertex, so they avoid calls.
      const result = x - x === y - y ? inverse(x, y) : position;
      if (!(
        result[1] >= -90.000001 &&
        result[1] <= 90.000001 &&
        result[0] >= -360 &&
        result[0] <= 360
      )) {
        throw createRangeError(position);
      }
      if (position.length > 2) {
        result.push(position[2]);
      }
      return result;
    },
    fromWgs84(position) {
      const result = convertOrThrow(forward, position, position);
      if (!areExactInverses) {
        // A datum shift and its reverse disagree by millimetres, since heights are not carried.
        // One correction step makes this the exact inverse of toWgs84.
        const restored = convertOrThrow(inverse, result, position);
        const roundTrip = convertOrThrow(forward, restored, position);
        result[0] = 2 * result[0] - roundTrip[0];
        result[1] = 2 * result[1] - roundTrip[1];
      }
      if (position.length > 2) {
        result.push(position[2]);
      }
      return result;
    },
  };
}
