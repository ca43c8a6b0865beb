import {useEffect, useMemo, useState} from 'react';
import type {DerivedValue} from 'react-native-reanimated';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Camera, Size, Viewport} from '../camera';
import {constrainCamera, interpolateCamera} from '../camera';
import {CameraTracker} from '../CameraTracker';

export const WORLD_CAMERA: Camera = {x: 0.5, y: 0.42, zoom: 2, bearing: 0};

export interface MapCamera {
  tracker: CameraTracker;
  viewport: DerivedValue<Viewport>;
  /** Worklet. Unlike `viewport`, it includes the changes made earlier in the same frame. */
  getViewport: () => Viewport;
  /** Worklet. Where the running animation ends. */
  getTarget: () => Camera;
  /** Worklet. Replaces the running animation. */
  moveTo: (camera: Camera, durationMs: number) => void;
}

/** The camera lives on the UI thread, so that gestures and animations never wait for JavaScript. */
export function useMapCamera(layoutSize: Size | null): MapCamera {
  const [tracker] = useState(() => new CameraTracker());
  const size = useSharedValue<Size>({width: 0, height: 0});
  const transition = useSharedValue<{from: Camera; to: Camera} | null>(null);
  const progress = useSharedValue(1);
  const {update: updateTracker} = tracker;
  useEffect(() => {
    if (layoutSize) {
      size.set(layoutSize);
    }
  }, [size, layoutSize]);

  const camera = useDerivedValue(
    () =>
      transition.value &&
      interpolateCamera(
        transition.value.from,
        transition.value.to,
        progress.value,
      ),
  );
  const viewport = useDerivedValue(() => ({
    ...(camera.value ?? WORLD_CAMERA),
    ...size.value,
  }));
  useAnimatedReaction(
    () => camera.value,
    current => {
      if (current) {
        scheduleOnRN(updateTracker, current);
      }
    },
  );

  return useMemo(() => {
    const getCamera = () => {
      'worklet';
      const current = transition.get();
      return current
        ? interpolateCamera(current.from, current.to, progress.get())
        : WORLD_CAMERA;
    };
    return {
      tracker,
      viewport,
      getViewport: () => {
        'worklet';
        return {...getCamera(), ...size.get()};
      },
      getTarget: () => {
        'worklet';
        return transition.get()?.to ?? WORLD_CAMERA;
      },
      moveTo: (target, durationMs) => {
        'worklet';
        transition.set({from: getCamera(), to: constrainCamera(target)});
        progress.set(durationMs > 0 ? 0 : 1);
        if (durationMs > 0) {
          progress.set(
            withTiming(1, {
              duration: durationMs,
              easing: Easing.out(Easing.cubic),
            }),
          );
        }
      },
    };
  }, [tracker, viewport, transition, progress, size]);
}
