/** Returns `minimum` when it exceeds `maximum`. */
export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(maximum, value));
}
