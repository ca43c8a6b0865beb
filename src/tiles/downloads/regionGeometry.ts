import ClipperLib from 'clipper-lib';
import simplify from 'simplify-js';

import type {Bounds, Position} from '@/models/geometry';
import type {RegionGeometry} from '@/models/offlineRegion';
import {computeWorldLengthM, unprojectPoint} from '@/models/webMercator';

import {projectToWorld, unwrapLongitudes} from '../tileGrid';

const MIN_CORRIDOR_WIDTH_M = 50;
const MAX_CORRIDOR_WIDTH_M = 5000;

/** Clipper works on integers. With this many to the corridor's radius, they stay within its fast range. */
const RADIUS_UNITS = 200;
/** The line is simplified by this much, and the corridor is widened by it. */
const TOLERANCE_UNITS = 6;
const ARC_TOLERANCE_UNITS = 1;

/** `east` is below `west`, or above 180, for bounds that cross the antimeridian. */
export function createBoundsRegion([
  west,
  south,
  east,
  north,
]: Bounds): RegionGeometry {
  const right = east < west ? east + 360 : Math.min(east, west + 360);
  const ring = [
    [west, south],
    [right, south],
    [right, north],
    [west, north],
    [west, south],
  ];
  return {type: 'MultiPolygon', coordinates: [[ring]]};
}

export function createPolygonRegion(vertices: Position[]): RegionGeometry {
  const ring = unwrapLongitudes(vertices);
  return {type: 'MultiPolygon', coordinates: [[[...ring, ring[0]]]]};
}

/** The corridor extends half of `widthM` to each side, and around the ends of each line. */
export function createCorridorRegion(
  lines: Position[][],
  widthM: number,
): RegionGeometry {
  if (!(widthM >= MIN_CORRIDOR_WIDTH_M && widthM <= MAX_CORRIDOR_WIDTH_M)) {
    throw new RangeError(
      `widthM must be between ${MIN_CORRIDOR_WIDTH_M} and ${MAX_CORRIDOR_WIDTH_M}, received ${widthM}`,
    );
  }
  return bufferLines(lines, widthM / 2);
}

/** Returns the area within `radiusM` of the lines. It errs on the large side, by about 3%. */
export function bufferLines(
  lines: Position[][],
  radiusM: number,
): RegionGeometry {
  const [firstPosition] = lines[0];
  const origin = projectToWorld(firstPosition);
  // The scale at the latitude nearest a pole makes the corridor wide enough everywhere.
  const maxLatitudeDeg = lines
    .flat()
    .reduce((maximum, position) => Math.max(maximum, Math.abs(position[1])), 0);
  const scale = (computeWorldLengthM(maxLatitudeDeg) / radiusM) * RADIUS_UNITS;
  const offsetter = new ClipperLib.ClipperOffset(2, ARC_TOLERANCE_UNITS);
  for (const line of lines) {
    const points = unwrapLongitudes(line, firstPosition[0]).map(projectToWorld);
    offsetter.AddPath(
      simplify(points, TOLERANCE_UNITS / scale).map(({x, y}) => ({
        X: Math.round((x - origin.x) * scale),
        Y: Math.round((y - origin.y) * scale),
      })),
      ClipperLib.JoinType.jtRound,
      ClipperLib.EndType.etOpenRound,
    );
  }
  const tree = new ClipperLib.PolyTree();
  offsetter.Execute(tree, RADIUS_UNITS + TOLERANCE_UNITS);
  const toRing = (path: ClipperLib.Path) =>
    [...path, path[0]].map(({X, Y}) =>
      unprojectPoint(origin.x + X / scale, origin.y + Y / scale),
    );
  return {
    type: 'MultiPolygon',
    coordinates: ClipperLib.JS.PolyTreeToExPolygons(tree).map(
      ({outer, holes}) => [outer, ...holes].map(toRing),
    ),
  };
}
