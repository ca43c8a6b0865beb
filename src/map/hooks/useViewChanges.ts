import {useEffect, useEffectEvent} from 'react';

import type {Camera, Size} from '../camera';
import {convertCameraToView} from '../camera';
import type {CameraTracker} from '../CameraTracker';
import type {MapViewState} from '../types';

export interface ViewChangeProps {
  /** Called with the first view, and whenever the map comes to rest. */
  onViewChange?: (view: Required<MapViewState>) => void;
  /** Called when a map that has a view changes its size, and with it its visible bounds. */
  onResize?: () => void;
}

export function useViewChanges(
  tracker: CameraTracker,
  size: Size | null,
  {onViewChange, onResize}: ViewChangeProps,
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
  const reportResize = useEffectEvent(() => onResize?.());
  useEffect(() => {
    if (tracker.camera) {
      reportResize();
    }
  }, [tracker, size]);
}
