import pointInPolygon from 'point-in-polygon-hao';

import type {Bounds, Geometry, Position} from '@/models/geometry';
import {computeBounds} from '@/models/geometry';

import {closeRing} from '../import/cleanGeometry';

interface Ring {
  positions: Position[];
  bounds: Bounds;
  area: number;
  holes: Position[][];
}

function describeRing(part: Position[]): Ring {
  const positions = closeRing(part);
  let doubleArea = 0;
  for (let index = 1; index < positions.length; index++) {
    const previous = positions[index - 1];
    const current = positions[index];
    doubleArea +=
      (current[0] - previous[0]) *
      (current[1] + previous[1] - 2 * positions[0][1]);
  }
  const bounds = computeBounds({type: 'LineString', coordinates: positions});
  if (!bounds || !Number.isFinite(doubleArea)) {
    throw new RangeError('A ring has a coordinate that is not finite');
  }
  return {positions, bounds, area: Math.abs(doubleArea) / 2, holes: []};
}

function containsRing(outer: Ring, inner: Ring): boolean {
  if (
    inner.area >= outer.area ||
    inner.bounds[0] < outer.bounds[0] ||
    inner.bounds[1] < outer.bounds[1] ||
    inner.bounds[2] > outer.bounds[2] ||
    inner.bounds[3] > outer.bounds[3]
  ) {
    return false;
  }
  // A hole may touch its outer ring, so the first vertex that is not on the boundary (0) decides.
  for (const position of inner.positions) {
    const location = pointInPolygon(position, [outer.positions]);
    if (location !== 0) {
      return location;
    }
  }
  return true;
}

/**
 * Sorts a record's rings into polygons with holes. A ring is a hole if the smallest ring around
 * it is an outer one. Winding is not used, because many writers get it wrong.
 */
export function groupRings(parts: Position[][]): Geometry {
  if (parts.length === 1) {
    return {type: 'Polygon', coordinates: parts};
  }
  const rings = parts.map(describeRing);
  const largestFirst = [...rings].sort(
    (first, second) => second.area - first.area,
  );
  const outerRings = new Map<Ring, Ring>();
  largestFirst.forEach((ring, index) => {
    let enclosingIndex = index - 1;
    while (
      enclosingIndex >= 0 &&
      !containsRing(largestFirst[enclosingIndex], ring)
    ) {
      enclosingIndex--;
    }
    const enclosing = largestFirst[enclosingIndex];
    if (enclosing && !outerRings.has(enclosing)) {
      outerRings.set(ring, enclosing);
    }
  });
  rings.forEach(ring => outerRings.get(ring)?.holes.push(ring.positions));
  const polygons = rings
    .filter(ring => !outerRings.has(ring))
    .map(ring => [ring.positions, ...ring.holes]);
  return polygons.length === 1
    ? {type: 'Polygon', coordinates: polygons[0]}
    : {type: 'MultiPolygon', coordinates: polygons};
}
