import {z} from 'zod';

/** Ordered from worst to best. */
export const FIX_QUALITIES = [
  'none',
  'single',
  'dgps',
  'float',
  'fixed',
] as const;

export const fixQualitySchema = z.enum(FIX_QUALITIES);

export type FixQuality = z.infer<typeof fixQualitySchema>;

/** The live position. Heights are of the ground: the antenna height is already subtracted. */
export interface LivePosition {
  timestamp: number;
  lon: number;
  lat: number;
  /** Above sea level. */
  groundHeightM: number | null;
  groundEllipsoidalHeightM: number | null;
  quality: FixQuality;
  horizontalAccuracyM: number | null;
  verticalAccuracyM: number | null;
  hdop: number | null;
  satsUsed: number | null;
  /** True after 5 s without data. A stale position is shown in grey and cannot be recorded. */
  isStale: boolean;
}
