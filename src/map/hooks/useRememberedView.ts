import {useEffect} from 'react';

import {writeSetting} from '@/database/settings';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';

import type {Camera} from '../camera';
import {convertCameraToView} from '../camera';
import type {CameraTracker} from '../CameraTracker';
import {getMapViewSetting} from '../mapViewSetting';

export interface RememberedViewProps {
  projectId: string;
  /** Stores the view in `getMapViewSetting(projectId)`. */
  remembersView?: boolean;
  isFollowing?: boolean;
}

/** Stores the view after each move. A map that follows the position moves at each fix, so it is stored when that ends. */
export function useRememberedView(
  tracker: CameraTracker,
  {projectId, remembersView, isFollowing}: RememberedViewProps,
  isActive: boolean,
): void {
  const {database} = useRuntime();
  const {showErrorToast} = useToast();
  useEffect(() => {
    if (!remembersView || !isActive) {
      return undefined;
    }
    // The first view is not stored, so a map that was never moved keeps fitting its features.
    let storedCamera: Camera | null = null;
    const storeView = () => {
      const {camera} = tracker;
      if (camera && camera !== storedCamera) {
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
      if (isSettled && !isFollowing) {
        storeView();
      }
    });
    return () => {
      unsubscribe();
      storeView();
    };
  }, [
    tracker,
    database,
    projectId,
    remembersView,
    isFollowing,
    isActive,
    showErrorToast,
  ]);
}
