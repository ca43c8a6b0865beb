import {useStore} from 'jotai';
import {View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {usePositioning} from '@/hooks/usePositioning';
import {useRestoreEditorDraft} from '@/hooks/useRestoreEditorDraft';
import {useWatchHeading} from '@/hooks/useWatchHeading';

import {useFollowInEmptyProject} from '../hooks/useFollowInEmptyProject';
import type {MapRequest} from '../hooks/useMapRequest';
import {useMapRequest} from '../hooks/useMapRequest';
import {useRestoreDrawing} from '../hooks/useRestoreDrawing';
import {useWalkRecording} from '../hooks/useWalkRecording';
import {useMapState} from '../mapState';
import {BackGuard} from '../modals/BackGuard';
import {ActivePanel} from './ActivePanel';
import {MapOverlay} from './MapOverlay';
import {ProjectMap} from './ProjectMap';

export function MapLayout({request}: {request?: MapRequest}) {
  const {projectId, mapRef, targetBoundsAtom} = useMapState();
  const store = useStore();
  const isLandscape = useIsLandscape();
  usePositioning(projectId);
  useWatchHeading();
  useRestoreEditorDraft(projectId);
  useRestoreDrawing();
  useWalkRecording();
  useFollowInEmptyProject();
  useMapRequest(request);
  // A panel that opens during a move resizes the map. MapView knows its new size in the next frame.
  const refitTargetBounds = () =>
    requestAnimationFrame(() => {
      const bounds = store.get(targetBoundsAtom);
      if (bounds) {
        mapRef.current?.fitBounds(bounds);
      }
    });
  return (
    <View
      className={mergeClassNames('flex-1 bg-page', isLandscape && 'flex-row')}>
      {/* The map continues behind the panel's rounded corners. */}
      <View
        onLayout={refitTargetBounds}
        className={mergeClassNames(
          'flex-1',
          isLandscape ? '-me-[20px]' : '-mb-[20px]',
        )}>
        <ProjectMap />
        <MapOverlay />
      </View>
      <ActivePanel />
      <BackGuard />
    </View>
  );
}
