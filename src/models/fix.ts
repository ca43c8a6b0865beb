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

/** The quality of the current fix, or the reason why there is none. */
export type FixState =
  FixQuality | 'searching' | 'noData' | 'locationDenied' | 'locationOff';

export const CONSTELLATIONS = [
  'GPS',
  'GLONASS',
  'Galileo',
  'BeiDou',
  'QZSS',
  'NavIC',
  'SBAS',
] as const;

export type Constellation = (typeof CONSTELLATIONS)[number];

export interface Satellite {
  constellation: Constellation;
  /** The number within the constellation: GLONASS slots start at 1 and SBAS at 120. */
  prn: number;
  /** dB-Hz of the strongest signal; null when the satellite is not tracked. */
  snr: number | null;
  elevationDeg: number | null;
  azimuthDeg: number | null;
  used: boolean;
}

/** One epoch as the receiver reported it, at the antenna. */
export interface Fix {
  timestamp: number;
  lat: number | null;
  lon: number | null;
  /** Metres above sea level when `geoidSeparationM` is non-zero; otherwise the reference depends on the receiver. */
  alt: number | null;
  geoidSeparationM: number | null;
  quality: FixQuality;
  horizontalAccuracyM: number | null;
  verticalAccuracyM: number | null;
  hdop: number | null;
  satsUsed: number | null;
  correctionAgeS: number | null;
  speedMps: number | null;
  courseDeg: number | null;
  sats: Satellite[];
}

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
  /** True after 5 s without data, or once the fix is lost. A stale position is shown in grey and cannot be recorded. */
  isStale: boolean;
}
