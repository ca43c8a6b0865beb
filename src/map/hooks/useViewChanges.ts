import {useEffect, useEffectEvent} from 'react';

import {writeSetting} from '@/database/settings';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';

import type {Camera} from '../camera';
import {convertCameraToView} from '../camera';
import type {CameraTracker} from '../CameraTracker';
import {getMapViewSetting} from '../mapViewSetting';
import type {MapViewState} from '../types';

export interface ViewChangeProps {
  projectId: string;
  /** Stores the view in `getMapViewSetting(projectId)` after each move. */
  remembersView?: boolean;
  /** Called with the first view, and whenever the map comes to rest. */
  onViewChange?: (view: Required<MapViewState>) => void;
}

export function useViewChanges(
  tracker: CameraTracker,
  {projectId, remembersView, onViewChange}: ViewChangeProps,
): void {
  const {database} = useRuntime();
  const {showErrorToast} = useToast();
  const handleSettled = useEffectEvent((camera: Camera, hasMoved: boolean) => {
    const view = convertCameraToView(camera);
    onViewChange?.(view);
    if (remembersView && hasMoved) {
      database
        .write(transaction =>
          writeSetting(transaction, getMapViewSetting(projectId), view),
        )
        .catch(showErrorToast);
    }
  });
  useEffect(() => {
    let firstCamera: Camera | null = null;
    return tracker.subscribe((camera, isSettled) => {
      firstCamera ??= camera;
      if (isSettled) {
        handleSettled(camera, camera !== firstCamera);
      }
    });
  }, [tracker]);
}
