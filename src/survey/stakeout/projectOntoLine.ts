import {
  findNearestPoint,
  solveDirect,
  solveInverse,
} from '@/geodesy/measurement';
import {computeTurnDeg, toRadians} from '@/models/angles';
import {clamp} from '@/models/clamp';
import type {Position} from '@/models/geometry';

import type {LineTarget} from './target';

export interface Station {
  /** Negative before the start of the line, and more than its length past the end. */
  chainageM: number;
  /** Positive to the right, looking along the line. */
  offsetM: number;
  lineBearingDeg: number;
}

function findNearestSegmentIndex(
  positions: Position[],
  position: Position,
): number {
  // The third coordinate is interpolated along the line, so the vertex index there identifies the segment.
  const coordinates = positions.map(([lon, lat], index) => [lon, lat, index]);
  const nearest = findNearestPoint({type: 'LineString', coordinates}, position);
  return Math.min(Math.floor(nearest.position[2]), positions.length - 2);
}

/** The outside of a bend is on the left (-1) where the line turns right, and on the right (1) otherwise. */
function computeOuterSide(positions: Position[], vertexIndex: number): number {
  const [previous, vertex, next] = positions.slice(
    vertexIndex - 1,
    vertexIndex + 2,
  );
  const turnDeg = computeTurnDeg(
    solveInverse(vertex, previous).bearingDeg + 180,
    solveInverse(vertex, next).bearingDeg,
  );
  return turnDeg > 0 ? -1 : 1;
}

/** Returns the nearest point of the line, with an interpolated height where both ends of its segment have one. */
export function projectOntoLine(
  {positions, chainagesM}: Pick<LineTarget, 'positions' | 'chainagesM'>,
  position: Position,
): {designPosition: Position; station: Station} {
  const segmentIndex = findNearestSegmentIndex(positions, position);
  const [start, end] = positions.slice(segmentIndex, segmentIndex + 2);
  const segment = solveInverse(start, end);

  // In polar coordinates about its start, the segment is a straight line.
  const radial = solveInverse(start, position);
  const angleRad = toRadians(radial.bearingDeg - segment.bearingDeg);
  const alongM = radial.distanceM * Math.cos(angleRad);
  const acrossM = radial.distanceM * Math.sin(angleRad);

  const footM = clamp(alongM, 0, segment.distanceM);
  const designPosition = solveDirect(start, segment.bearingDeg, footM);
  if (start.length > 2 && end.length > 2) {
    designPosition.push(
      start[2] + ((end[2] - start[2]) * footM) / segment.distanceM,
    );
  }

  const isBeyondLine =
    (segmentIndex === 0 && alongM < 0) ||
    (segmentIndex === positions.length - 2 && alongM > segment.distanceM);
  // Outside a bend the nearest point is the vertex, and the offset is the distance to it.
  const offsetM =
    isBeyondLine || alongM === footM
      ? acrossM
      : computeOuterSide(positions, segmentIndex + (alongM < 0 ? 0 : 1)) *
        Math.hypot(alongM - footM, acrossM);
  return {
    designPosition,
    station: {
      chainageM: chainagesM[segmentIndex] + (isBeyondLine ? alongM : footM),
      offsetM,
      lineBearingDeg: segment.bearingDeg,
    },
  };
}
