export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function toRadians(angleDeg: number): number {
  return angleDeg / DEGREES_PER_RADIAN;
}

export function toDegrees(angleRad: number): number {
  return angleRad * DEGREES_PER_RADIAN;
}

/** Returns the same direction in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest turn between two directions, in [-180, 180) and positive clockwise. */
export function computeTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeBearingDeg(toDeg - fromDeg + 180) - 180;
}
