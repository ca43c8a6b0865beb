import pointInPolygon from 'point-in-polygon-hao';

import type {Bounds, Geometry, Position} from '@/models/geometry';
import type {Steps} from '@/models/steps';
import {VERTICES_PER_STEP} from '@/models/steps';

import {closeRing} from '../import/cleanGeometry';

interface Ring {
  positions: Position[];
  bounds: Bounds;
  area: number;
  holes: Position[][];
}

function* describeRing(part: Position[]): Steps<Ring> {
  const positions = closeRing(part);
  const [firstX, firstY] = positions[0];
  const bounds: Bounds = [firstX, firstY, firstX, firstY];
  let doubleArea = 0;
  for (let index = 1; index < positions.length; index++) {
    const previous = positions[index - 1];
    const x = positions[index][0];
    const y = positions[index][1];
    doubleArea += (x - previous[0]) * (y + previous[1] - 2 * firstY);
    bounds[0] = Math.min(bounds[0], x);
    bounds[1] = Math.min(bounds[1], y);
    bounds[2] = Math.max(bounds[2], x);
    bounds[3] = Math.max(bounds[3], y);
    if (index % VERTICES_PER_STEP === 1) {
      yield;
    }
  }
  if (!Number.isFinite(doubleArea)) {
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
export function* groupRings(parts: Position[][]): Steps<Geometry> {
  if (parts.length === 1) {
    return {type: 'Polygon', coordinates: parts};
  }
  const rings: Ring[] = [];
  for (const part of parts) {
    rings.push(yield* describeRing(part));
  }
  const largestFirst = [...rings].sort(
    (first, second) => second.area - first.area,
  );
  const outerRings = new Map<Ring, Ring>();
  for (const [index, ring] of largestFirst.entries()) {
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
    yield;
  }
  rings.forEach(ring => outerRings.get(ring)?.holes.push(ring.positions));
  const polygons = rings
    .filter(ring => !outerRings.has(ring))
    .map(ring => [ring.positions, ...ring.holes]);
  return polygons.length === 1
    ? {type: 'Polygon', coordinates: polygons[0]}
    : {type: 'MultiPolygon', coordinates: polygons};
}
