import type {Satellite} from '@/models/fix';
import type {AltitudeReference} from '@/models/receiver';

export interface LocationReading {
  timestamp: number;
  lat: number;
  lon: number;
  altitudeM: number | null;
  horizontalAccuracyM: number | null;
  verticalAccuracyM: number | null;
  speedMps: number | null;
  courseDeg: number | null;
  /** Another app supplied the position. */
  isMocked: boolean;
}

export interface LocationListener {
  onReading(reading: LocationReading): void;
  onSatellites(satellites: Satellite[]): void;
  onNmea(bytes: Uint8Array): void;
  onFailure(reason: 'locationDenied' | 'locationOff'): void;
}

/** The phone's own receiver. */
export interface LocationService {
  /** Ellipsoidal on Android and sea level on iOS. */
  readonly altitudeReference: AltitudeReference;
  /** False on iOS, which gives neither satellites nor NMEA. */
  readonly reportsSatellites: boolean;
  /** Needs the location permission. Returns the function that stops the receiver. */
  watch(listener: LocationListener): () => void;
  /** Keeps iOS from suspending the app while an external receiver is in use. Never overlaps `watch`. */
  preventSuspension(): () => void;
}
