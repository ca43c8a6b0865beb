import {useEffect, useEffectEvent} from 'react';

import type {Camera} from '../camera';
import {convertCameraToView} from '../camera';
import type {CameraTracker} from '../CameraTracker';
import type {MapViewState} from '../types';

export interface ViewChangeProps {
  /** Called with the first view, and whenever the map comes to rest. */
  onViewChange?: (view: Required<MapViewState>) => void;
}

export function useViewChanges(
  tracker: CameraTracker,
  {onViewChange}: ViewChangeProps,
): void {
  const reportView = useEffectEvent((camera: Camera) =>
    onViewChange?.(convertCameraToView(camera)),
  );
  useEffect(
    () =>
      tracker.subscribe((camera, isSettled) => {
        if (isSettled) {
          reportView(camera);
        }
      }),
    [tracker],
  );
}
