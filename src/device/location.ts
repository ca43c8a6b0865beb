import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import type {GeoError, GeoPosition} from 'react-native-geolocation-service';
import Geolocation from 'react-native-geolocation-service';

import {mergeSignals} from '@/gnss/mergeSignals';
import type {Constellation, Satellite} from '@/models/fix';
import type {
  LocationListener,
  LocationReading,
  LocationService,
} from '@/services/LocationService';

import type {NativeSatellite} from '../../specs/NativeGnssStatus';
import NativeGnssStatus from '../../specs/NativeGnssStatus';

const IS_ANDROID = Platform.OS === 'android';
const PERMISSION_DENIED_CODE = 1;
const UPDATE_INTERVAL_MS = 1000;
const MAX_READING_AGE_MS = 5000;

/** By Android's `GnssStatus.CONSTELLATION_*` value. */
const CONSTELLATIONS_BY_TYPE: Partial<Record<number, Constellation>> = {
  1: 'GPS',
  2: 'SBAS',
  3: 'GLONASS',
  4: 'QZSS',
  5: 'BeiDou',
  6: 'Galileo',
  7: 'NavIC',
};
const QZSS_SVID_OFFSET = 192;

function toSatellites(signal: NativeSatellite): Satellite[] {
  const constellation = CONSTELLATIONS_BY_TYPE[signal.constellationType];
  if (!constellation) {
    return [];
  }
  // Android reports 0, 0 until it knows where the satellite is.
  const hasDirection = signal.elevationDeg !== 0 || signal.azimuthDeg !== 0;
  const isOffset = constellation === 'QZSS' && signal.svid > QZSS_SVID_OFFSET;
  return [
    {
      constellation,
      prn: signal.svid - (isOffset ? QZSS_SVID_OFFSET : 0),
      snr: Math.round(signal.cn0DbHz) || null,
      elevationDeg: hasDirection ? signal.elevationDeg : null,
      azimuthDeg: hasDirection ? signal.azimuthDeg : null,
      used: signal.usedInFix,
    },
  ];
}

/** A missing value arrives as 0 from Android and as a negative number from iOS. */
function toPositiveOrNull(value: number | null | undefined): number | null {
  return value && value > 0 ? value : null;
}

function toReading({coords, timestamp, mocked}: GeoPosition): LocationReading {
  const verticalAccuracyM = toPositiveOrNull(coords.altitudeAccuracy);
  const hasAltitude = IS_ANDROID
    ? coords.altitude !== 0
    : verticalAccuracyM !== null;
  return {
    timestamp: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altitudeM: hasAltitude ? coords.altitude : null,
    horizontalAccuracyM: toPositiveOrNull(coords.accuracy),
    verticalAccuracyM,
    speedMps: toPositiveOrNull(coords.speed),
    courseDeg: toPositiveOrNull(coords.heading),
    isMocked: mocked ?? false,
  };
}

/** iOS starts with a cached position, and marks an invalid one with a negative accuracy. */
function isCurrent({coords, timestamp}: GeoPosition): boolean {
  return (
    IS_ANDROID ||
    (coords.accuracy >= 0 && Date.now() - timestamp < MAX_READING_AGE_MS)
  );
}

function reportError(listener: LocationListener, error: GeoError): void {
  if (error.code === PERMISSION_DENIED_CODE) {
    listener.onFailure('locationDenied');
  } else if (IS_ANDROID || error.message.includes('turned off')) {
    // iOS gives the same code while it merely has no fix yet; the watch then continues.
    listener.onFailure('locationOff');
  }
}

function watchLocation(listener: LocationListener): () => void {
  // On iOS the library allows background updates, without pausing, when Info.plist has the location background mode.
  const watchId = Geolocation.watchPosition(
    position => isCurrent(position) && listener.onReading(toReading(position)),
    error => reportError(listener, error),
    {
      accuracy: {android: 'high', ios: 'bestForNavigation'},
      distanceFilter: 0,
      interval: UPDATE_INTERVAL_MS,
      fastestInterval: UPDATE_INTERVAL_MS,
      forceLocationManager: true,
      showsBackgroundLocationIndicator: true,
    },
  );
  const subscriptions = [
    NativeGnssStatus?.onSatelliteStatus(({satellites}) =>
      listener.onSatellites(mergeSignals(satellites.flatMap(toSatellites))),
    ),
    NativeGnssStatus?.onNmeaMessage(message =>
      listener.onNmea(Buffer.from(message)),
    ),
  ];
  NativeGnssStatus?.start();
  return () => {
    NativeGnssStatus?.stop();
    subscriptions.forEach(subscription => subscription?.remove());
    Geolocation.clearWatch(watchId);
  };
}

/** iOS keeps sockets and timers alive in the background only while location updates run. Android has its foreground service. */
function preventSuspension(): () => void {
  if (IS_ANDROID) {
    return () => {};
  }
  const watchId = Geolocation.watchPosition(() => {}, undefined, {
    accuracy: {ios: 'hundredMeters'},
    distanceFilter: 0,
    showsBackgroundLocationIndicator: true,
  });
  return () => Geolocation.clearWatch(watchId);
}

export function createLocationService(): LocationService {
  return {
    altitudeReference: IS_ANDROID ? 'ellipsoidal' : 'seaLevel',
    reportsSatellites: IS_ANDROID,
    watch: watchLocation,
    preventSuspension,
  };
}
