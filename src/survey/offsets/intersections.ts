import {solveDirect, solveInverse} from '@/geodesy/measurement';
import {computeTurnDeg, toDegrees, toRadians} from '@/models/angles';
import type {Position} from '@/models/geometry';
import {UserError} from '@/models/UserError';

/** The longest distance of an offset or intersection, and the longest baseline. */
export const MAX_OFFSET_DISTANCE_M = 20_000;

// The triangles are solved on a sphere from geodesic sides and angles, which holds to 1 mm at this size.
const MEAN_EARTH_RADIUS_M = 6_371_008.8;
const MIN_BASELINE_M = 0.01;

/** Circles that miss each other by less than this are taken to touch. */
const TOUCH_TOLERANCE_M = 0.0005;

function solveBaseline(first: Position, second: Position) {
  const baseline = solveInverse(first, second);
  if (baseline.distanceM < MIN_BASELINE_M) {
    throw new UserError('stakeout:offsets.errors.sameBase');
  }
  if (baseline.distanceM > MAX_OFFSET_DISTANCE_M) {
    throw new UserError('stakeout:offsets.errors.basesTooFar');
  }
  return baseline;
}

/** `side` is where the result lies for someone who looks from the first base to the second. */
export function intersectDistances(
  first: {position: Position; distanceM: number},
  second: {position: Position; distanceM: number},
  side: 'left' | 'right',
): Position {
  const baseline = solveBaseline(first.position, second.position);
  const semiperimeterM =
    (baseline.distanceM + first.distanceM + second.distanceM) / 2;
  const longestSideM = Math.max(
    baseline.distanceM,
    first.distanceM,
    second.distanceM,
  );
  if (longestSideM > semiperimeterM + TOUCH_TOLERANCE_M) {
    throw new UserError('stakeout:offsets.errors.distancesDoNotMeet');
  }
  // The half-angle formula for the angle at the first base.
  const computeSine = (sideM: number) =>
    Math.sin(Math.max(semiperimeterM - sideM, 0) / MEAN_EARTH_RADIUS_M);
  const halfAngleRad = Math.atan2(
    Math.sqrt(computeSine(baseline.distanceM) * computeSine(first.distanceM)),
    Math.sqrt(computeSine(0) * computeSine(second.distanceM)),
  );
  const turnDeg =
    toDegrees(side === 'right' ? halfAngleRad : -halfAngleRad) * 2;
  return solveDirect(
    first.position,
    baseline.bearingDeg + turnDeg,
    first.distanceM,
  );
}

/** The bearings are from true north, and must cross in front of both bases. */
export function intersectBearings(
  first: {position: Position; bearingDeg: number},
  second: {position: Position; bearingDeg: number},
): Position {
  const baseline = solveBaseline(first.position, second.position);
  const backBearingDeg = solveInverse(
    second.position,
    first.position,
  ).bearingDeg;
  const firstTurnDeg = computeTurnDeg(baseline.bearingDeg, first.bearingDeg);
  const secondTurnDeg = computeTurnDeg(backBearingDeg, second.bearingDeg);
  const firstAngleRad = toRadians(Math.abs(firstTurnDeg));
  const secondAngleRad = toRadians(Math.abs(secondTurnDeg));
  const baselineRad = baseline.distanceM / MEAN_EARTH_RADIUS_M;
  // The cotangent formula for the side from the first base to the intersection.
  const distanceM =
    MEAN_EARTH_RADIUS_M *
    Math.atan2(
      Math.sin(baselineRad) * Math.sin(secondAngleRad),
      Math.cos(baselineRad) *
        Math.cos(firstAngleRad) *
        Math.sin(secondAngleRad) +
        Math.sin(firstAngleRad) * Math.cos(secondAngleRad),
    );
  const isOnSameSide = firstTurnDeg * secondTurnDeg < 0;
  if (!isOnSameSide || distanceM > MAX_OFFSET_DISTANCE_M) {
    throw new UserError('stakeout:offsets.errors.bearingsDoNotMeet');
  }
  return solveDirect(first.position, first.bearingDeg, distanceM);
}
