import {toRadians} from '@/models/angles';
import type {DeviceServices} from '@/services/DeviceServices';
import type {MotionListener, Quaternion} from '@/services/MotionService';
import {ATTITUDE_INTERVAL_MS} from '@/services/MotionService';

import type {Simulator} from '../Simulator';
import type {SurveyState} from './createSurveySimulator';

/** The field of central Europe, and one beside a steel fence. */
const NORMAL_FIELD_MICROTESLA = 49;
const DISTURBED_FIELD_MICROTESLA = 120;

/** A turn about the vertical, then a tilt about the device's x axis, in Android's world frame. */
function computeQuaternion(state: SurveyState): Quaternion {
  const halfYaw = toRadians(-state.magneticHeadingDeg) / 2;
  const halfTilt = toRadians(state.tiltDeg) / 2;
  return [
    Math.cos(halfYaw) * Math.cos(halfTilt),
    Math.cos(halfYaw) * Math.sin(halfTilt),
    Math.sin(halfYaw) * Math.sin(halfTilt),
    Math.sin(halfYaw) * Math.cos(halfTilt),
  ];
}

function reportMotion(state: SurveyState, listener: MotionListener): void {
  if (state.isCompassMissing) {
    listener.onUnavailable();
    return;
  }
  listener.onAttitude({
    platform: 'android',
    quaternion: computeQuaternion(state),
    screenOrientation: 0,
  });
  listener.onFieldStrength(
    state.isFieldDisturbed
      ? DISTURBED_FIELD_MICROTESLA
      : NORMAL_FIELD_MICROTESLA,
  );
}

export function createSurveyStandIns({
  survey,
}: Simulator): Pick<DeviceServices, 'motion' | 'sound' | 'notifications'> {
  return {
    motion: {
      watchMotion(listener) {
        const timer = setInterval(
          () => reportMotion(survey.get(), listener),
          ATTITUDE_INTERVAL_MS,
        );
        return () => clearInterval(timer);
      },
    },
    sound: {
      play(name) {
        const {soundCounts} = survey.get();
        survey.update({
          soundCounts: {...soundCounts, [name]: soundCounts[name] + 1},
        });
      },
    },
    notifications: {
      isAppVisible: () => !survey.get().isScreenOff,
      show: async notification =>
        survey.update({
          notifications: [...survey.get().notifications, notification],
        }),
    },
  };
}
