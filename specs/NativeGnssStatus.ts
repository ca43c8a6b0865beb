import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type NativeSatellite = {
  /** One of Android's `GnssStatus.CONSTELLATION_*` values. */
  constellationType: number;
  svid: number;
  cn0DbHz: number;
  elevationDeg: number;
  azimuthDeg: number;
  usedInFix: boolean;
};

/** A satellite appears once for each of its signals. */
export type SatelliteStatus = {satellites: NativeSatellite[]};

export interface Spec extends TurboModule {
  /** Does nothing without the fine location permission. Events flow while location updates are requested. */
  start(): void;
  stop(): void;
  readonly onSatelliteStatus: CodegenTypes.EventEmitter<SatelliteStatus>;
  readonly onNmeaMessage: CodegenTypes.EventEmitter<string>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('NativeGnssStatus');
