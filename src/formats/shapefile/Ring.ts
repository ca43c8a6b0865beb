import pointInPolygon from 'point-in-polygon-hao';

import type {Bounds, Position} from '@/models/geometry';
import {computeBounds, mergeBounds} from '@/models/geometry';
import type {Steps} from '@/models/steps';
import {VERTICES_PER_STEP} from '@/models/steps';
import {containsBox} from '@/models/webMercator';

import {closeRing} from '../import/cleanGeometry';

/** Consecutive vertices of a ring. It ends with the vertex that the next chain starts with. */
interface Chain {
  positions: Position[];
  bounds: Bounds;
}

export interface Ring {
  /** Closed. */
  positions: Position[];
  chains: Chain[];
  bounds: Bounds;
  area: number;
}

/** Returns twice the signed area between the positions and the horizontal line at `baseY`. */
function sumTrapezoids(positions: Position[], baseY: number): number {
  let sum = 0;
  for (let index = 1; index < positions.length; index++) {
    const previous = positions[index - 1];
    const current = positions[index];
    sum += (current[0] - previous[0]) * (current[1] + previous[1] - 2 * baseY);
  }
  return sum;
}

/** Throws `RangeError` for a coordinate that is not finite. */
export function* measureRing(part: Position[]): Steps<Ring> {
  const positions = closeRing(part);
  const chains: Chain[] = [];
  let ringBounds: Bounds | null = null;
  let doubleArea = 0;
  for (
    let start = 0;
    start < positions.length - 1;
    start += VERTICES_PER_STEP
  ) {
    const coordinates = positions.slice(start, start + VERTICES_PER_STEP + 1);
    const bounds = computeBounds({type: 'LineString', coordinates});
    doubleArea += sumTrapezoids(coordinates, positions[0][1]);
    if (!bounds || !Number.isFinite(doubleArea)) {
      throw new RangeError('A ring has a coordinate that is not finite');
    }
    chains.push({positions: coordinates, bounds});
    ringBounds = mergeBounds(ringBounds, bounds);
    yield;
  }
  return {
    positions,
    chains,
    bounds: ringBounds as Bounds,
    area: Math.abs(doubleArea) / 2,
  };
}

/** Returns 0 for a position on the ring. */
function isInsideRing(position: Position, {chains}: Ring): boolean | 0 {
  const y = position[1];
  // A chain wholly above or below the position crosses no ray from it, and neither does its chord.
  const outline = chains.flatMap(({positions, bounds}) =>
    y < bounds[1] || y > bounds[3]
      ? [positions[0], positions[positions.length - 1]]
      : positions,
  );
  return pointInPolygon(position, [outline]);
}

/** The rings must not cross each other. */
export function containsRing(outer: Ring, inner: Ring): boolean {
  if (inner.area >= outer.area || !containsBox(outer.bounds, inner.bounds)) {
    return false;
  }
  // A hole may touch its outer ring, so the first vertex that is not on the boundary decides.
  for (const position of inner.positions) {
    const isInside = isInsideRing(position, outer);
    if (isInside !== 0) {
      return isInside;
    }
  }
  return true;
}
