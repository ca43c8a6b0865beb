import {computeDistanceM} from '@/geodesy/measurement';
import type {Position} from '@/models/geometry';

export interface ProfilePoint {
  /** Horizontal distance from the first vertex. */
  chainageM: number;
  heightM: number | null;
  /** Of the segment that ends here. */
  slopePercent: number | null;
}

/** Rise over horizontal distance. Null when a height is missing or the segment has no length. */
export function computeSlopePercent(
  start: Position,
  end: Position,
): number | null {
  if (start.length < 3 || end.length < 3) {
    return null;
  }
  const distanceM = computeDistanceM(start, end);
  return distanceM > 0 ? ((end[2] - start[2]) / distanceM) * 100 : null;
}

export function computeProfile(positions: Position[]): ProfilePoint[] {
  let chainageM = 0;
  return positions.map((position, index) => {
    const previous = positions[Math.max(index - 1, 0)];
    chainageM += computeDistanceM(previous, position);
    return {
      chainageM,
      heightM: position[2] ?? null,
      slopePercent: computeSlopePercent(previous, position),
    };
  });
}
