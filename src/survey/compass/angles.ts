export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the same direction in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest turn between two directions, in [-180, 180) and positive clockwise. */
export function computeTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeBearingDeg(toDeg - fromDeg + 180) - 180;
}
