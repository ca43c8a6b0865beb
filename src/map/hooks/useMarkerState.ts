import {useStore} from 'jotai';
import {useEffect} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useSharedValue} from 'react-native-reanimated';

import {trueHeadingDegAtom} from '@/atoms/heading';
import {livePositionAtom} from '@/atoms/livePosition';
import {toRadians} from '@/models/angles';
import type {LivePosition} from '@/models/fix';
import {computeWorldLengthM} from '@/models/webMercator';

import type {Point} from '../camera';
import {getWorldScale, projectPosition} from '../camera';
import type {CameraTracker} from '../CameraTracker';

const HEADING_STEP_DEG = 3;
const POSITION_STEP_PT = 0.5;

/** In world units and radians. */
export interface MarkerState extends Point {
  accuracy: number;
  heading: number | null;
  isStale: boolean;
}

function createMarkerState(
  position: LivePosition,
  headingDeg: number | null,
): MarkerState {
  return {
    ...projectPosition([position.lon, position.lat]),
    accuracy:
      (position.horizontalAccuracyM ?? 0) / computeWorldLengthM(position.lat),
    heading:
      headingDeg === null || position.isStale
        ? null
        : toRadians(
            Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG,
          ),
    isStale: position.isStale,
  };
}

function isChangeBelowThreshold(
  first: MarkerState | null,
  second: MarkerState | null,
  zoom: number,
): boolean {
  if (!first || !second) {
    return first === second;
  }
  const change = Math.hypot(
    first.x - second.x,
    first.y - second.y,
    first.accuracy - second.accuracy,
  );
  return (
    change * getWorldScale(zoom) < POSITION_STEP_PT &&
    first.heading === second.heading &&
    first.isStale === second.isStale
  );
}

/** Passes the live position to the UI thread while the map is active, when the change would show. */
export function useMarkerState(
  tracker: CameraTracker,
  isActive: boolean,
): SharedValue<MarkerState | null> {
  const store = useStore();
  const sharedState = useSharedValue<MarkerState | null>(null);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let shownState: MarkerState | null | undefined;
    const updateState = () => {
      const position = store.get(livePositionAtom);
      const state =
        position && createMarkerState(position, store.get(trueHeadingDegAtom));
      if (
        shownState === undefined ||
        !isChangeBelowThreshold(state, shownState, tracker.camera?.zoom ?? 0)
      ) {
        shownState = state;
        sharedState.set(state);
      }
    };
    const subscriptions = [
      store.sub(livePositionAtom, updateState),
      store.sub(trueHeadingDegAtom, updateState),
      tracker.subscribe(updateState),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [store, sharedState, tracker, isActive]);
  return sharedState;
}
