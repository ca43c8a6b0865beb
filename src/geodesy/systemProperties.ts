import type {CoordinateSystem, HeightUnit} from '@/models/coordinateSystem';
import {heightUnitSchema} from '@/models/coordinateSystem';
import type {Bounds, Position} from '@/models/geometry';

import {wrapLongitude} from './measurement';
import {
  getMetresPerUnit,
  parseProjString,
  updateProjString,
} from './projString';
import {METRES_PER_UNIT} from './units';

/** The direction in which a grid coordinate grows. */
type AxisLetter = 'E' | 'N' | 'W' | 'S';

/** Countries use one zone far beyond its area of use (Norway by 13°). Past this margin a grid means nothing. */
export const RANGE_MARGIN_DEG = 15;

export const WGS84: CoordinateSystem = {
  code: 'EPSG:4326',
  name: 'WGS 84',
  definition: '+proj=longlat +ellps=WGS84 +towgs84=0,0,0',
  datumCode: 4326,
  areaOfUse: [-180, -90, 180, 90],
};

export function isGeographic(system: CoordinateSystem): boolean {
  return parseProjString(system.definition).proj === 'longlat';
}

/** True if the systems differ at most in their datum shift. */
export function isSameGrid(
  first: CoordinateSystem,
  second: CoordinateSystem,
): boolean {
  const getProjection = ({definition}: CoordinateSystem) =>
    updateProjString(definition, {towgs84: undefined, nadgrids: undefined});
  return (
    (first.code !== null && first.code === second.code) ||
    (first.datumCode === second.datumCode &&
      getProjection(first) === getProjection(second))
  );
}

/** Null for a geographic system, and for a unit such as the link or Clarke's foot. */
export function getLinearUnit(system: CoordinateSystem): HeightUnit | null {
  const metresPerUnit = getMetresPerUnit(system.definition);
  const unit = heightUnitSchema.options.find(
    option => Math.abs(METRES_PER_UNIT[option] - metresPerUnit) < 1e-9,
  );
  return isGeographic(system) ? null : (unit ?? null);
}

/** The directions of x and y. */
export function getAxisLetters(
  system: CoordinateSystem,
): [AxisLetter, AxisLetter] {
  const axis = (parseProjString(system.definition).axis ?? 'enu').toUpperCase();
  return [axis[0] as AxisLetter, axis[1] as AxisLetter];
}

/** `area` may cross the antimeridian, in which case its west exceeds its east. */
export function isInsideArea(
  [west, south, east, north]: Bounds,
  [lon, lat]: Position,
  marginDeg = 0,
): boolean {
  const widthDeg = (east < west ? east + 360 : east) - west;
  const lonOffsetDeg = wrapLongitude(lon - (west + widthDeg / 2));
  return (
    lat >= south - marginDeg &&
    lat <= north + marginDeg &&
    Math.abs(lonOffsetDeg) <= widthDeg / 2 + marginDeg
  );
}

/** True also for a system without a stated area of use. */
export function isInAreaOfUse(
  system: CoordinateSystem,
  position: Position,
  marginDeg = 0,
): boolean {
  return (
    !system.areaOfUse || isInsideArea(system.areaOfUse, position, marginDeg)
  );
}

/** Moves the east edge of an area that crosses the antimeridian beyond 180. */
function unwrapArea([west, south, east, north]: Bounds): Bounds {
  return [west, south, east < west ? east + 360 : east, north];
}

export function getAreaCenter(area: Bounds): Position {
  const [west, south, east, north] = unwrapArea(area);
  return [wrapLongitude((west + east) / 2), (south + north) / 2];
}

/** In square degrees. */
export function measureAreaOverlap(
  firstArea: Bounds,
  secondArea: Bounds,
): number {
  const first = unwrapArea(firstArea);
  const second = unwrapArea(secondArea);
  const measureWidth = (offsetDeg: number) =>
    Math.max(
      Math.min(first[2] + offsetDeg, second[2]) -
        Math.max(first[0] + offsetDeg, second[0]),
      0,
    );
  const heightDeg = Math.max(
    Math.min(first[3], second[3]) - Math.max(first[1], second[1]),
    0,
  );
  return heightDeg * (measureWidth(-360) + measureWidth(0) + measureWidth(360));
}

/** In square degrees. */
export function measureAreaSize(area: Bounds): number {
  return measureAreaOverlap(area, area);
}
