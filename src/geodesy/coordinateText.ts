import {DEGREES_PER_RADIAN} from '@/models/angles';
import type {
  CoordinateDisplay,
  CoordinateSystem,
} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';
import {UserError} from '@/models/UserError';

import type {AngleFormat} from './angleText';
import {formatAngle} from './angleText';
import type {Transformer} from './createTransformer';
import {createTransformer} from './createTransformer';
import {solveDirect, wrapLongitude} from './measurement';
import {formatMgrs} from './mgrs';
import {
  getAxisLetters,
  isGeographic,
  isInAreaOfUse,
  RANGE_MARGIN_DEG,
} from './systemProperties';
import {convertToUtm, formatUtmZone, getUtmZone, UPS_ZONE} from './utm';

const AREA_MARGIN_DEG = 0.1;

interface CoordinateText {
  /** Null outside the range of the system. */
  text: string | null;
  /** "UTM 33N" or "UPS N", for the UTM format only. */
  zoneName?: string;
  isOutsideAreaOfUse?: boolean;
}

const transformers = new WeakMap<CoordinateSystem, Transformer>();

function getTransformer(system: CoordinateSystem): Transformer {
  const transformer = transformers.get(system) ?? createTransformer(system);
  transformers.set(system, transformer);
  return transformer;
}

function catchRangeError(convert: () => Position): Position | null {
  try {
    return convert();
  } catch (error) {
    if (error instanceof UserError) {
      return null;
    }
    throw error;
  }
}

/** Returns null outside the range of the system. */
export function convertToGrid(
  position: Position,
  system: CoordinateSystem,
): Position | null {
  return isInAreaOfUse(system, position, RANGE_MARGIN_DEG)
    ? catchRangeError(() => getTransformer(system).fromWgs84(position))
    : null;
}

/** Returns null outside the range of the system. */
export function convertFromGrid(
  coordinates: Position,
  system: CoordinateSystem,
): Position | null {
  const position = catchRangeError(() =>
    getTransformer(system).toWgs84(coordinates),
  );
  const roundTrip = position && convertToGrid(position, system);
  // Far outside a projection's domain its inverse can wrap around to a plausible position.
  return roundTrip &&
    Math.hypot(roundTrip[0] - coordinates[0], roundTrip[1] - coordinates[1]) < 1
    ? position
    : null;
}

function formatGridPair(letters: string[], coordinates: Position): string {
  return letters
    .map((letter, index) => {
      const digits = coordinates[index]
        .toFixed(2)
        .replace(/\B(?=(\d{3})+\.)/g, '\u00a0');
      return `${letter}\u00a0${digits}`;
    })
    .join('  ');
}

function formatAnglePair([lon, lat]: Position, format: AngleFormat): string {
  return `${formatAngle(lat, 'latitude', format)}  ${formatAngle(wrapLongitude(lon), 'longitude', format)}`;
}

function formatGridCoordinates(
  position: Position,
  system: CoordinateSystem,
): CoordinateText {
  const coordinates = convertToGrid(position, system);
  return {
    text:
      coordinates &&
      (isGeographic(system)
        ? formatAnglePair(coordinates, 'decimalDegrees')
        : formatGridPair(getAxisLetters(system), coordinates)),
    isOutsideAreaOfUse: !isInAreaOfUse(system, position, AREA_MARGIN_DEG),
  };
}

/** Coordinates read the same in every language: a decimal point, and spaces between thousands. */
export function formatCoordinates(
  position: Position,
  display: CoordinateDisplay,
): CoordinateText {
  switch (display.format) {
    case 'grid':
      return formatGridCoordinates(position, display.system);
    case 'mgrs':
      return {text: formatMgrs(position)};
    case 'utm': {
      const utm = convertToUtm(position);
      return {
        text: formatGridPair(['E', 'N'], [utm.eastingM, utm.northingM]),
        zoneName: `${utm.zone === UPS_ZONE ? 'UPS' : 'UTM'} ${formatUtmZone(utm)}`,
      };
    }
    default:
      return {text: formatAnglePair(position, display.format)};
  }
}

/**
 * Returns the bearing of grid north from true north, so that grid bearing = true bearing − convergence.
 * Returns null for a display without a grid, and outside the grid's range.
 */
export function computeGridConvergenceDeg(
  position: Position,
  display: CoordinateDisplay,
): number | null {
  const northward = solveDirect(position, 0, 1);
  if (display.format === 'utm' || display.format === 'mgrs') {
    const zone = getUtmZone(position);
    const start = convertToUtm(position, zone);
    const end = convertToUtm(northward, zone);
    return (
      -Math.atan2(
        end.eastingM - start.eastingM,
        end.northingM - start.northingM,
      ) * DEGREES_PER_RADIAN
    );
  }
  if (display.format !== 'grid' || isGeographic(display.system)) {
    return null;
  }
  const start = convertToGrid(position, display.system);
  const end = convertToGrid(northward, display.system);
  if (!start || !end) {
    return null;
  }
  const step = {E: 0, N: 0, W: 0, S: 0};
  getAxisLetters(display.system).forEach((letter, index) => {
    step[letter] = end[index] - start[index];
  });
  return -Math.atan2(step.E - step.W, step.N - step.S) * DEGREES_PER_RADIAN;
}
