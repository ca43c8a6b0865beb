import {
  compassStatusAtom,
  modelFieldAtom,
  screenAxesAtom,
} from '@/atoms/compass';
import {trueHeadingDegAtom} from '@/atoms/heading';
import {normalizeBearingDeg} from '@/models/angles';
import type {AtomStore} from '@/runtime/AppContext';
import type {
  AttitudeReading,
  MotionService,
  Quaternion,
} from '@/services/MotionService';

import {isFieldDisturbed} from './magneticField';
import {computeRotationAngleDeg, interpolateQuaternions} from './quaternion';
import {computeMagneticHeadingDeg, computeScreenAxes} from './screenAxes';

/** The share of each reading in the low-pass filter: a time constant of about 0.1 s. */
const SMOOTHING_FRACTION = 0.3;

/** Smaller rotations are sensor noise and render nothing. */
const MIN_PUBLISHED_ROTATION_DEG = 0.2;

/** Keeps the compass atoms current until the returned function is called. */
export function watchHeading(
  motion: MotionService,
  store: AtomStore,
): () => void {
  let smoothedQuaternion: Quaternion | null = null;
  let publishedReading: AttitudeReading | null = null;

  const publishTrueHeading = () => {
    const axes = store.get(screenAxesAtom);
    const field = store.get(modelFieldAtom);
    store.set(
      trueHeadingDegAtom,
      axes &&
        field &&
        normalizeBearingDeg(
          computeMagneticHeadingDeg(axes) + field.declinationDeg,
        ),
    );
  };

  const publishReading = (reading: AttitudeReading | null) => {
    publishedReading = reading;
    store.set(screenAxesAtom, reading && computeScreenAxes(reading));
    publishTrueHeading();
  };

  const stopWatchingField = store.sub(modelFieldAtom, publishTrueHeading);
  const stopSensors = motion.watchMotion({
    onAttitude(reading) {
      smoothedQuaternion = interpolateQuaternions(
        smoothedQuaternion ?? reading.quaternion,
        reading.quaternion,
        SMOOTHING_FRACTION,
      );
      const isUnchanged =
        publishedReading?.screenOrientation === reading.screenOrientation &&
        store.get(screenAxesAtom) !== null &&
        computeRotationAngleDeg(
          publishedReading.quaternion,
          smoothedQuaternion,
        ) < MIN_PUBLISHED_ROTATION_DEG;
      if (!isUnchanged) {
        publishReading({...reading, quaternion: smoothedQuaternion});
      }
    },
    onFieldStrength(strengthMicrotesla) {
      const isDisturbed = isFieldDisturbed(
        strengthMicrotesla,
        store.get(modelFieldAtom),
        store.get(compassStatusAtom) === 'disturbed',
      );
      if (publishedReading) {
        store.set(compassStatusAtom, isDisturbed ? 'disturbed' : 'working');
      }
    },
    onUnavailable() {
      store.set(compassStatusAtom, 'missing');
      publishReading(null);
    },
  });

  return () => {
    stopSensors();
    stopWatchingField();
    publishReading(null);
  };
}
