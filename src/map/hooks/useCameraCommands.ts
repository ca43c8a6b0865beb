import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {scheduleOnUI} from 'react-native-worklets';

import {projectBounds, unprojectBox} from '@/models/webMercator';

import type {Camera, Size} from '../camera';
import {
  computeMetersPerPoint,
  convertCameraToView,
  fitCamera,
  getNearestCopy,
  getVisibleBox,
  projectPosition,
  unprojectWrapped,
} from '../camera';
import type {MapInsets, MapViewRef} from '../types';
import type {MapCamera} from './useMapCamera';
import {WORLD_CAMERA} from './useMapCamera';

const MOVE_DURATION_MS = 350;

/** Builds the map's ref. A move that is asked for before the map has its first view runs once it has. */
export function useCameraCommands(
  {tracker, moveTo, getTarget}: MapCamera,
  size: Size | null,
  insets: MapInsets | undefined,
  isReady: boolean,
): MapViewRef {
  const layoutRef = useRef({size: {width: 0, height: 0}, insets});
  useEffect(() => {
    layoutRef.current = {size: size ?? layoutRef.current.size, insets};
  });

  const [pendingMove, setPendingMove] = useState<{
    run: (durationMs: number) => void;
  } | null>(null);
  const runPendingMove = useEffectEvent(() =>
    pendingMove?.run(tracker.camera ? MOVE_DURATION_MS : 0),
  );
  useEffect(() => {
    if (isReady) {
      runPendingMove();
    }
  }, [isReady, pendingMove]);

  return useMemo(() => {
    const getCamera = () => tracker.camera ?? WORLD_CAMERA;
    const changeCamera = (
      computeChanges: (target: Camera) => Partial<Camera>,
      durationMs = MOVE_DURATION_MS,
    ) =>
      scheduleOnUI(() => {
        'worklet';
        moveTo({...getTarget(), ...computeChanges(getTarget())}, durationMs);
      });
    const requestMove = (run: (durationMs: number) => void) =>
      tracker.camera ? run(MOVE_DURATION_MS) : setPendingMove({run});
    return {
      getCenter: () => unprojectWrapped(getCamera()),
      getView: () => convertCameraToView(getCamera()),
      getVisibleBounds: () =>
        unprojectBox(
          getVisibleBox({...getCamera(), ...layoutRef.current.size}),
        ),
      getMetersPerPoint: () => computeMetersPerPoint(getCamera()),
      flyTo: (center, zoom) =>
        requestMove(durationMs =>
          changeCamera(target => {
            'worklet';
            return {
              ...getNearestCopy(target, projectPosition(center)),
              zoom: zoom ?? target.zoom,
            };
          }, durationMs),
        ),
      fitBounds: bounds =>
        requestMove(durationMs => {
          const layout = layoutRef.current;
          scheduleOnUI(
            moveTo,
            fitCamera(projectBounds(bounds), layout.size, layout.insets),
            durationMs,
          );
        }),
      zoomBy: zoomDelta =>
        changeCamera(target => {
          'worklet';
          return {zoom: Math.round(target.zoom + zoomDelta)};
        }),
      resetNorth: () =>
        changeCamera(() => {
          'worklet';
          return {bearing: 0};
        }),
      subscribe: listener => tracker.subscribe(listener),
    };
  }, [tracker, moveTo, getTarget]);
}
