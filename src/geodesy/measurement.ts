import {Geodesic} from 'geographiclib-geodesic';
import type {Polygon} from 'geojson';
import pointInPolygon from 'point-in-polygon-hao';

import {DEGREES_PER_RADIAN} from '@/models/angles';
import {clamp} from '@/models/clamp';
import type {Bounds, Geometry, Position} from '@/models/geometry';
import {listGeometryParts} from '@/models/geometry';

const ELLIPSOID = Geodesic.WGS84;
const ECCENTRICITY_SQUARED = ELLIPSOID.f * (2 - ELLIPSOID.f);
/** With this many sides the polygon's area is within 0.03% of the circle's. */
const CIRCLE_SIDE_COUNT = 180;

/** Within these limits the tangent plane gives a distance to a micrometre, many times faster. Tracks need that. */
const SHORT_STEP_DEG = 0.001;
const MAX_PLANAR_LATITUDE_DEG = 85;

interface GeometryMeasurement {
  /** Of the lines. */
  lengthM: number;
  /** Of all rings, holes included. */
  perimeterM: number;
  areaM2: number;
}

/** Returns the equivalent angle in [-180, 180]. */
export function wrapLongitude(longitudeDeg: number): number {
  return Math.abs(longitudeDeg) <= 180
    ? longitudeDeg
    : longitudeDeg - 360 * Math.round(longitudeDeg / 360);
}

/** The geodesic between two positions. `bearingDeg` is from true north at `from`, in [0, 360). */
export function solveInverse(
  from: Position,
  to: Position,
): {distanceM: number; bearingDeg: number} {
  const {s12 = 0, azi1 = 0} = ELLIPSOID.Inverse(from[1], from[0], to[1], to[0]);
  return {distanceM: s12, bearingDeg: (azi1 + 360) % 360};
}

/** Returns `[longitudeDeg, latitudeDeg]`, without a height. */
export function solveDirect(
  origin: Position,
  bearingDeg: number,
  distanceM: number,
): Position {
  const {lon2 = 0, lat2 = 0} = ELLIPSOID.Direct(
    origin[1],
    origin[0],
    bearingDeg,
    distanceM,
  );
  return [lon2, lat2];
}

/** Horizontal distance on the ellipsoid; heights are ignored. */
export function computeDistanceM(from: Position, to: Position): number {
  const lonStepDeg = to[0] - from[0];
  const latStepDeg = to[1] - from[1];
  const isShort =
    Math.abs(lonStepDeg) < SHORT_STEP_DEG &&
    Math.abs(latStepDeg) < SHORT_STEP_DEG;
  if (!isShort || Math.abs(from[1]) > MAX_PLANAR_LATITUDE_DEG) {
    return solveInverse(from, to).distanceM;
  }
  const {eastM, northM} = computeDegreeLengths(from[1] + latStepDeg / 2);
  return Math.hypot(lonStepDeg * eastM, latStepDeg * northM);
}

export function computeLengthM(positions: Position[]): number {
  let lengthM = 0;
  for (let index = 1; index < positions.length; index++) {
    lengthM += computeDistanceM(positions[index - 1], positions[index]);
  }
  return lengthM;
}

function measureRing(ring: Position[]): {perimeterM: number; areaM2: number} {
  const polygon = ELLIPSOID.Polygon(false);
  ring.forEach(([lon, lat]) => polygon.AddPoint(lat, lon));
  const {perimeter, area = 0} = polygon.Compute(false, true);
  return {perimeterM: perimeter, areaM2: Math.abs(area)};
}

/** Geodesic on WGS84. Holes are subtracted whatever their winding. */
export function measureGeometry(geometry: Geometry): GeometryMeasurement {
  const {lines, polygons} = listGeometryParts(geometry);
  const total = {lengthM: 0, perimeterM: 0, areaM2: 0};
  for (const line of lines) {
    total.lengthM += computeLengthM(line);
  }
  for (const rings of polygons) {
    rings.map(measureRing).forEach(({perimeterM, areaM2}, ringIndex) => {
      total.perimeterM += perimeterM;
      total.areaM2 += ringIndex === 0 ? areaM2 : -areaM2;
    });
  }
  return total;
}

/** Returns a counter-clockwise polygon whose vertices are `radiusM` from `center`. */
export function createCircle(center: Position, radiusM: number): Polygon {
  const ring = Array.from({length: CIRCLE_SIDE_COUNT}, (_, index) =>
    solveDirect(center, (-360 * index) / CIRCLE_SIDE_COUNT, radiusM),
  );
  return {type: 'Polygon', coordinates: [[...ring, ring[0]]]};
}

/** The ground length of one degree of longitude (`eastM`) and of latitude (`northM`). */
export function computeDegreeLengths(latitudeDeg: number): {
  eastM: number;
  northM: number;
} {
  const latitudeRad = latitudeDeg / DEGREES_PER_RADIAN;
  const denominator = 1 - ECCENTRICITY_SQUARED * Math.sin(latitudeRad) ** 2;
  const normalRadiusM = ELLIPSOID.a / Math.sqrt(denominator);
  return {
    eastM: (normalRadiusM * Math.cos(latitudeRad)) / DEGREES_PER_RADIAN,
    northM:
      (normalRadiusM * (1 - ECCENTRICITY_SQUARED)) /
      denominator /
      DEGREES_PER_RADIAN,
  };
}

/** Returns bounds that hold everything within `distanceM`, clamped to the valid range of degrees. */
export function expandBounds(
  [west, south, east, north]: Bounds,
  distanceM: number,
): Bounds {
  const latitudeMarginDeg = distanceM / computeDegreeLengths(0).northM;
  const expandedSouth = Math.max(south - latitudeMarginDeg, -90);
  const expandedNorth = Math.min(north + latitudeMarginDeg, 90);
  const longitudeMarginDeg =
    distanceM /
    computeDegreeLengths(Math.max(-expandedSouth, expandedNorth)).eastM;
  return [
    Math.max(west - longitudeMarginDeg, -180),
    expandedSouth,
    Math.min(east + longitudeMarginDeg, 180),
    expandedNorth,
  ];
}

function interpolatePosition(
  start: Position,
  end: Position,
  fraction: number,
): Position {
  if (fraction === 0 || fraction === 1) {
    return fraction === 0 ? start : end;
  }
  const lon = wrapLongitude(
    start[0] + fraction * wrapLongitude(end[0] - start[0]),
  );
  const lat = start[1] + fraction * (end[1] - start[1]);
  return start.length > 2 && end.length > 2
    ? [lon, lat, start[2] + fraction * (end[2] - start[2])]
    : [lon, lat];
}

/** Searches in the tangent plane at `position`. A path of one position is a point. */
function findNearestOnPaths(
  paths: Position[][],
  position: Position,
): Position | null {
  const {eastM, northM} = computeDegreeLengths(position[1]);
  let nearest: Position | null = null;
  let minimumSquaredM2 = Infinity;
  for (const path of paths) {
    for (let index = 0; index < path.length; index++) {
      const start = path[index];
      const end = path[index + 1] ?? start;
      const x = wrapLongitude(start[0] - position[0]) * eastM;
      const y = (start[1] - position[1]) * northM;
      const dx = wrapLongitude(end[0] - start[0]) * eastM;
      const dy = (end[1] - start[1]) * northM;
      const projection = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
      const fraction = clamp(projection, 0, 1);
      const squaredM2 = (x + fraction * dx) ** 2 + (y + fraction * dy) ** 2;
      if (squaredM2 < minimumSquaredM2) {
        minimumSquaredM2 = squaredM2;
        nearest = interpolatePosition(start, end, fraction);
      }
    }
  }
  return nearest;
}

/**
 * Returns the point of `geometry` nearest to `position`, with an interpolated height where both ends have one.
 * Inside an area that is `position` itself, at distance 0. An empty geometry is infinitely far.
 */
export function findNearestPoint(
  geometry: Geometry,
  position: Position,
): {position: Position; distanceM: number} {
  const {points, lines, polygons} = listGeometryParts(geometry);
  // The library returns 0 on a boundary, where the search below also finds the height.
  if (polygons.some(rings => pointInPolygon(position, rings))) {
    return {position: position.slice(0, 2), distanceM: 0};
  }
  const nearest = findNearestOnPaths(
    [...points.map(point => [point]), ...lines, ...polygons.flat()],
    position,
  );
  return nearest
    ? {position: nearest, distanceM: computeDistanceM(position, nearest)}
    : {position, distanceM: Infinity};
}
