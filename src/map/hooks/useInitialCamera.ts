import {useStore} from 'jotai';
import {useEffect, useEffectEvent, useState} from 'react';
import {scheduleOnUI} from 'react-native-worklets';

import {livePositionAtom} from '@/atoms/livePosition';
import {readSetting} from '@/database/settings';
import {getProjectBounds} from '@/database/spatialIndex/queryFeatures';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import type {Bounds} from '@/models/geometry';
import {projectBounds} from '@/models/webMercator';

import type {Camera, Size} from '../camera';
import {convertViewToCamera, fitCamera} from '../camera';
import {getMapViewSetting} from '../mapViewSetting';
import type {MapInsets, MapViewState} from '../types';
import type {MapCamera} from './useMapCamera';
import {WORLD_CAMERA} from './useMapCamera';

export const POSITION_ZOOM = 17;

export interface InitialCameraProps {
  projectId: string;
  /** Without it or `initialBounds`: the remembered view, else the project's features, else the position, else the world. */
  initialView?: MapViewState | null;
  initialBounds?: Bounds | null;
  /** The scale bar, the attribution and fitted bounds keep clear of these. The centre ignores them. */
  insets?: MapInsets;
}

/** Sets the first view once the map has a size, and returns whether that has happened. */
export function useInitialCamera(
  {moveTo}: MapCamera,
  size: Size | null,
  {projectId, initialView, initialBounds, insets}: InitialCameraProps,
): boolean {
  const {database} = useRuntime();
  const store = useStore();
  const {showErrorToast} = useToast();
  const [isReady, setIsReady] = useState(false);

  const chooseCamera = async (mapSize: Size): Promise<Camera> => {
    const view =
      initialView ??
      (initialBounds
        ? null
        : await readSetting(database, getMapViewSetting(projectId)));
    if (view) {
      return convertViewToCamera(view);
    }
    const bounds =
      initialBounds ?? (await getProjectBounds(database, projectId));
    if (bounds) {
      return fitCamera(projectBounds(bounds), mapSize, insets);
    }
    const position = store.get(livePositionAtom);
    return position
      ? convertViewToCamera({
          center: [position.lon, position.lat],
          zoom: POSITION_ZOOM,
        })
      : WORLD_CAMERA;
  };

  const showFirstView = useEffectEvent(async () => {
    if (size) {
      scheduleOnUI(moveTo, await chooseCamera(size), 0);
      setIsReady(true);
    }
  });

  const hasSize = size !== null;
  useEffect(() => {
    showFirstView().catch(showErrorToast);
  }, [hasSize, showErrorToast]);
  return isReady;
}
