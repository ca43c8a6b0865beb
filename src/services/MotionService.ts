export type Quaternion = [w: number, x: number, y: number, z: number];

/** One reading of the fused attitude sensor, in the conventions of its platform. */
export interface AttitudeReading {
  platform: 'android' | 'ios';
  /** Rotates device axes into the platform's world frame, whose north is magnetic. */
  quaternion: Quaternion;
  /** A `Surface.ROTATION_*` value on Android and a `UIInterfaceOrientation` value on iOS. */
  screenOrientation: number;
}

export interface MotionListener {
  onAttitude(reading: AttitudeReading): void;
  /** The magnitude of the calibrated magnetic field. */
  onFieldStrength(strengthMicrotesla: number): void;
  /** The device lacks a sensor that a compass needs. */
  onUnavailable(): void;
}

export const ATTITUDE_INTERVAL_MS = 40;

export interface MotionService {
  /** Returns the function that stops the sensors. */
  watchMotion(listener: MotionListener): () => void;
}
