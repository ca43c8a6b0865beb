import {toDegrees} from '@/models/angles';
import type {Quaternion} from '@/services/MotionService';

function computeDotProduct(first: Quaternion, second: Quaternion): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

/** Normalised linear interpolation along the shorter arc; `fraction` is from 0 to 1. */
export function interpolateQuaternions(
  from: Quaternion,
  to: Quaternion,
  fraction: number,
): Quaternion {
  // A quaternion and its negation are the same rotation, and sensors switch between them.
  const sign = computeDotProduct(from, to) < 0 ? -1 : 1;
  const mixed = from.map(
    (value, index) => value + fraction * (sign * to[index] - value),
  );
  const length = Math.hypot(...mixed);
  return mixed.map(value => value / length) as Quaternion;
}

export function computeRotationAngleDeg(
  first: Quaternion,
  second: Quaternion,
): number {
  const cosine = Math.min(Math.abs(computeDotProduct(first, second)), 1);
  return 2 * toDegrees(Math.acos(cosine));
}
