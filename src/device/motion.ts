import {Platform} from 'react-native';
import {
  magnetometer,
  orientation,
  setUpdateIntervalForType,
} from 'react-native-sensors';

import type {MotionService} from '@/services/MotionService';
import {ATTITUDE_INTERVAL_MS} from '@/services/MotionService';

const FIELD_INTERVAL_MS = 500;

declare module 'react-native-sensors' {
  interface OrientationData {
    /** Added by patches/react-native-sensors. */
    screenOrientation: number;
  }
}

export function createMotionService(): MotionService {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    watchMotion({onAttitude, onFieldStrength, onUnavailable}) {
      setUpdateIntervalForType('orientation', ATTITUDE_INTERVAL_MS);
      setUpdateIntervalForType('magnetometer', FIELD_INTERVAL_MS);
      const subscriptions = [
        orientation.subscribe({
          next: ({qw, qx, qy, qz, screenOrientation}) =>
            onAttitude({
              platform,
              quaternion: [qw, qx, qy, qz],
              screenOrientation,
            }),
          error: onUnavailable,
        }),
        magnetometer.subscribe({
          next: ({x, y, z}) => onFieldStrength(Math.hypot(x, y, z)),
          error: onUnavailable,
        }),
      ];
      return () =>
        subscriptions.forEach(subscription => subscription.unsubscribe());
    },
  };
}
