import {solveDirect, solveInverse} from '@/geodesy/measurement';
import type {FixQuality} from '@/models/fix';

import {ObservableState} from '../ObservableState';
import type {GroundPosition, SimulatedEpoch} from './simulatedNmea';
import {QUALITY_PROFILES} from './simulatedNmea';

/** UTM 33N E 482 310.42, N 5 604 118.07, in the sample project. */
export const DEFAULT_POSITION: GroundPosition = {
  lon: 14.7501051989,
  lat: 50.588698834,
  heightM: 412.36,
};

const WALKING_SPEED_MPS = 1.4;

export interface GnssState {
  position: GroundPosition;
  /** Of the external receiver. The phone reports a single fix, or nothing for `none`. */
  quality: FixQuality;
  /** With 0, an epoch is sent only by `setPosition`. */
  rateHz: number;
  hasNoise: boolean;
  /** The remaining vertices to walk to. */
  path: GroundPosition[];
  isLocationOn: boolean;
  isBluetoothOn: boolean;
  /** Out of range, a receiver is not found and its link drops. */
  isReceiverInRange: boolean;
  /** Read when the app starts a screen: an iPhone has no SPP and reports no satellites. */
  platform: 'android' | 'ios';
  correctionByteCount: number;
}

export interface EpochListener {
  onEpoch(epoch: SimulatedEpoch): void;
  onBytes?(bytes: Uint8Array): void;
}

export type GnssSimulator = ReturnType<typeof createGnssSimulator>;

function movePosition(
  {lon, lat, heightM}: GroundPosition,
  bearingDeg: number,
  distanceM: number,
): GroundPosition {
  const [movedLon, movedLat] = solveDirect([lon, lat], bearingDeg, distanceM);
  return {lon: movedLon, lat: movedLat, heightM};
}

function addNoise(position: GroundPosition, sigmaM: number): GroundPosition {
  const drawErrorM = () => (Math.random() - Math.random()) * 2 * sigmaM;
  return {
    ...movePosition(position, Math.random() * 360, Math.abs(drawErrorM())),
    heightM: position.heightM + drawErrorM(),
  };
}

export function createGnssSimulator() {
  const state = new ObservableState<GnssState>({
    position: DEFAULT_POSITION,
    quality: 'fixed',
    rateHz: 1,
    hasNoise: false,
    path: [],
    isLocationOn: true,
    isBluetoothOn: true,
    isReceiverInRange: true,
    platform: 'android',
    correctionByteCount: 0,
  });
  const listeners = new Set<EpochListener>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let timestamp = 0;

  function emitEpoch(): void {
    const {position, quality, hasNoise} = state.get();
    timestamp = Math.max(timestamp + 1, Date.now());
    const {sigmaM} = QUALITY_PROFILES[quality];
    const epoch = {
      ...(hasNoise ? addNoise(position, sigmaM) : position),
      timestamp,
      quality,
    };
    listeners.forEach(listener => listener.onEpoch(epoch));
  }

  function walk(stepM: number): void {
    const {position, path} = state.get();
    const [target, ...remainingPath] = path;
    const {distanceM, bearingDeg} = solveInverse(
      [position.lon, position.lat],
      [target.lon, target.lat],
    );
    state.update(
      distanceM <= stepM
        ? {position: target, path: remainingPath}
        : {position: movePosition(position, bearingDeg, stepM)},
    );
  }

  function runTick(): void {
    const {rateHz, path} = state.get();
    timer = setTimeout(runTick, 1000 / (rateHz || 10));
    if (rateHz > 0) {
      if (path.length > 0) {
        walk(WALKING_SPEED_MPS / rateHz);
      }
      emitEpoch();
    }
  }

  /** Moves there and sends an epoch at once. */
  function setPosition(changes: Partial<GroundPosition>): void {
    state.update({position: {...state.get().position, ...changes}, path: []});
    emitEpoch();
  }

  return {
    state,
    setPosition,
    move(bearingDeg: number, distanceM: number): void {
      setPosition(movePosition(state.get().position, bearingDeg, distanceM));
    },
    /** Walks a square to the north-east and returns. */
    walkSquare(sideM: number): void {
      let corner = state.get().position;
      const path = [0, 90, 180, 270].map(
        bearingDeg => (corner = movePosition(corner, bearingDeg, sideM)),
      );
      state.update({path});
    },
    /** Makes the connected external receiver send these bytes. */
    sendBytes(bytes: Uint8Array): void {
      listeners.forEach(listener => listener.onBytes?.(bytes));
    },
    /** Epochs are generated only while something listens. */
    listen(listener: EpochListener): () => void {
      listeners.add(listener);
      clearTimeout(timer);
      timer = setTimeout(runTick, 0);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearTimeout(timer);
        }
      };
    },
  };
}
