import type {Ring} from './RecordProjector';

/** Half a pixel of a dense layer's bitmap. */
const TOLERANCE_PT = 0.15;
/** A shorter ring has too few vertices to pay for the search. */
const MIN_VERTEX_COUNT = 32;

/**
 * Returns the index of the vertex up to which one segment from `startIndex` passes within the tolerance of every
 * vertex. Each vertex narrows the range of slopes that the segment may have, relative to its first step.
 */
function findSegmentEnd(ring: Ring, startIndex: number): number {
  const startX = ring[startIndex][0];
  const startY = ring[startIndex][1];
  let endIndex = startIndex + 1;
  const stepX = ring[endIndex][0] - startX;
  const stepY = ring[endIndex][1] - startY;
  let length = Math.sqrt(stepX * stepX + stepY * stepY);
  if (length === 0) {
    return endIndex;
  }
  const axisX = stepX / length;
  const axisY = stepY / length;
  let maxSlope = TOLERANCE_PT / length;
  let minSlope = -maxSlope;
  for (; endIndex + 1 < ring.length; endIndex++) {
    const deltaX = ring[endIndex + 1][0] - startX;
    const deltaY = ring[endIndex + 1][1] - startY;
    const along = deltaX * axisX + deltaY * axisY;
    const slope = (deltaY * axisX - deltaX * axisY) / along;
    if (along <= length || slope < minSlope || slope > maxSlope) {
      break;
    }
    const slopeTolerance = TOLERANCE_PT / along;
    minSlope = Math.max(minSlope, slope - slopeTolerance);
    maxSlope = Math.min(maxSlope, slope + slopeTolerance);
    length = along;
  }
  return endIndex;
}

/**
 * Drops the vertices of nearly straight stretches, by Zhao and Saalfeld's sleeve fitting. It reads each vertex about
 * once; Douglas-Peucker, which simplify-js offers, reads it once at each level of recursion.
 */
export function simplifyRing(ring: Ring): Ring {
  if (ring.length < MIN_VERTEX_COUNT) {
    return ring;
  }
  const simplified = [ring[0]];
  let index = 0;
  while (index < ring.length - 1) {
    index = findSegmentEnd(ring, index);
    simplified.push(ring[index]);
  }
  return simplified;
}
