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
  const reportView = useEffectEvent((camera: Camera) =>
    onViewChange?.(convertCameraToView(camera)),
  );
  useEffect(() => {
    // The first view is not stored, so a map that was never moved keeps fitting its features.
    let storedCamera: Camera | null = null;
    const storeView = () => {
      const {camera} = tracker;
      if (remembersView && camera && camera !== storedCamera) {
        storedCamera = camera;
        database
          .write(transaction =>
            writeSetting(
              transaction,
              getMapViewSetting(projectId),
              convertCameraToView(camera),
            ),
          )
          .catch(showErrorToast);
      }
    };
    const unsubscribe = tracker.subscribe((camera, isSettled) => {
      storedCamera ??= camera;
      if (isSettled) {
        reportView(camera);
        storeView();
      }
    });
    return () => {
      unsubscribe();
      storeView();
    };
  }, [tracker, database, projectId, remembersView, showErrorToast]);
}
