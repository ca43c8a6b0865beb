const ROUND_FACTORS = [5, 2, 1];

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `maximum`. */
export function chooseScaleLength(maximum: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maximum));
  return (
    (ROUND_FACTORS.find(factor => factor * magnitude <= maximum) ?? 1) *
    magnitude
  );
}
