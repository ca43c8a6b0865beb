import type {BBox} from 'rbush';
import RBush from 'rbush';

import type {Geometry, Position} from '@/models/geometry';
import type {Steps} from '@/models/steps';

import type {Ring} from './Ring';
import {containsRing, measureRing} from './Ring';

/** Returns the outer ring of each hole. */
function* matchHoles(rings: Ring[]): Steps<Map<Ring, Ring>> {
  const outerRingsByHole = new Map<Ring, Ring>();
  const largerRings = new RBush<BBox & {ring: Ring}>();
  const largestFirst = [...rings].sort(
    (first, second) => second.area - first.area,
  );
  for (const ring of largestFirst) {
    const [minX, minY, maxX, maxY] = ring.bounds;
    const entry = {minX, minY, maxX, maxY, ring};
    const enclosingRing = largerRings
      .search(entry)
      .map(candidate => candidate.ring)
      .sort((first, second) => first.area - second.area)
      .find(candidate => containsRing(candidate, ring));
    if (enclosingRing && !outerRingsByHole.has(enclosingRing)) {
      outerRingsByHole.set(ring, enclosingRing);
    }
    largerRings.insert(entry);
    yield;
  }
  return outerRingsByHole;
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
    rings.push(yield* measureRing(part));
  }
  const outerRingsByHole = yield* matchHoles(rings);
  const polygonsByOuterRing = new Map(
    rings
      .filter(ring => !outerRingsByHole.has(ring))
      .map(ring => [ring, [ring.positions]]),
  );
  for (const ring of rings) {
    const outerRing = outerRingsByHole.get(ring);
    if (outerRing) {
      polygonsByOuterRing.get(outerRing)?.push(ring.positions);
    }
  }
  const polygons = [...polygonsByOuterRing.values()];
  return polygons.length === 1
    ? {type: 'Polygon', coordinates: polygons[0]}
    : {type: 'MultiPolygon', coordinates: polygons};
}
