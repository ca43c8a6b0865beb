import type {Position} from '@/models/geometry';

function isClockwise(ring: Position[]): boolean {
  // Heights above the first vertex keep the sum exact for a small ring far from the origin.
  const doubledBaseY = 2 * ring[0][1];
  let doubledArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const previous = ring[index - 1];
    const current = ring[index];
    doubledArea +=
      (current[0] - previous[0]) * (current[1] + previous[1] - doubledBaseY);
  }
  return doubledArea > 0;
}

/** Winds a polygon's outer ring in `outerDirection` and its holes the other way. */
export function orientRings(
  rings: Position[][],
  outerDirection: 'clockwise' | 'counterClockwise',
): Position[][] {
  return rings.map((ring, index) => {
    const shouldBeClockwise =
      (index === 0) === (outerDirection === 'clockwise');
    return isClockwise(ring) === shouldBeClockwise ? ring : [...ring].reverse();
  });
}
