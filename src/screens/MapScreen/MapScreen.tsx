import {useMemo} from 'react';

import {useRuntime} from '@/hooks/useRuntime';
import type {ScreenProps} from '@/navigation/routes';

import {MapLayout} from './components/MapLayout';
import type {MapRequest} from './hooks/useMapRequest';
import {createMapState, MapStateContext} from './mapState';

export interface MapScreenParams {
  projectId: string;
  /** A one-time request from another screen, sent with `popTo`. */
  request?: MapRequest;
}

export function MapScreen({route}: ScreenProps<'Map'>) {
  const {projectId, request} = route.params;
  const runtime = useRuntime();
  const state = useMemo(
    () => createMapState(runtime, projectId),
    [runtime, projectId],
  );
  return (
    <MapStateContext key={projectId} value={state}>
      <MapLayout request={request} />
    </MapStateContext>
  );
}
