/** In metres or feet, as the user has chosen. */
const BULLSEYE_RANGES = [0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];

/** The scale stays until the pole is within this share of the range, so that it does not flicker. */
const ZOOM_IN_FRACTION = 0.3;

const BULLSEYE_DISTANCE_M = 5;
const PULSE_DISTANCE_M = 20;
const SLOWEST_PULSE_MS = 1800;
const FASTEST_PULSE_MS = 180;

/** Whether the bullseye replaces the arrow. */
export function isNearTarget(distanceM: number, toleranceM: number): boolean {
  return distanceM <= Math.max(BULLSEYE_DISTANCE_M, 2 * toleranceM);
}

/** Returns the radius of the bullseye's outer ring. All values are in one unit. */
export function chooseBullseyeRange(
  distance: number,
  tolerance: number,
  previousRange: number,
): number {
  const extent = Math.max(distance, 1.5 * tolerance);
  if (extent <= previousRange && extent >= ZOOM_IN_FRACTION * previousRange) {
    return previousRange;
  }
  return BULLSEYE_RANGES.find(range => range >= extent) ?? Math.ceil(extent);
}

/** The pause between ticks shortens by the same step each time the distance halves. Null is silence. */
export function computePulseIntervalMs(
  distanceM: number,
  toleranceM: number,
): number | null {
  const startDistanceM = Math.max(PULSE_DISTANCE_M, 4 * toleranceM);
  if (distanceM > startDistanceM) {
    return null;
  }
  const fraction =
    Math.log(Math.max(distanceM / toleranceM, 1)) /
    Math.log(startDistanceM / toleranceM);
  return FASTEST_PULSE_MS + fraction * (SLOWEST_PULSE_MS - FASTEST_PULSE_MS);
}
