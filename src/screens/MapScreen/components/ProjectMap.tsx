import {useAtom, useAtomValue, useSetAtom} from 'jotai';
import {useMemo} from 'react';

import {hasPositionAtom} from '@/atoms/livePosition';
import {useAlertShapes} from '@/hooks/useAlertShapes';
import {useRegionOutlines} from '@/hooks/useRegionOutlines';
import {useRuntime} from '@/hooks/useRuntime';
import {Crosshair} from '@/map/Crosshair';
import {MapView} from '@/map/MapView';
import type {Position} from '@/models/geometry';
import {getVertex} from '@/survey/drawing/shape';

import {useCreateWaypoint} from '../hooks/useCreateWaypoint';
import {useDrawingOverlay} from '../hooks/useDrawingOverlay';
import {useMapActions} from '../hooks/useMapActions';
import {useMapInsets} from '../hooks/useMapInsets';
import {useMarkerShapes} from '../hooks/useMarkerShapes';
import {usePlaceVertex} from '../hooks/usePlaceVertex';
import {useSketchStrokes} from '../hooks/useSketchStrokes';
import {useMapState} from '../mapState';
import {CrosshairDistance} from './tools/CrosshairDistance';

const TOP_CONTROLS_HEIGHT_PT = 112;

export function ProjectMap() {
  const {feedback} = useRuntime().services;
  const state = useMapState();
  const {projectId, mapRef} = state;
  const drawing = useAtomValue(state.session.stateAtom);
  const panel = useAtomValue(state.panelAtom);
  const readsMapCenter = useAtomValue(state.readsMapCenterAtom);
  const hasPosition = useAtomValue(hasPositionAtom);
  const setSettledView = useSetAtom(state.settledViewAtom);
  const setTargetBounds = useSetAtom(state.targetBoundsAtom);
  const [isFollowing, setIsFollowing] = useAtom(state.isFollowingAtom);
  const insets = useMapInsets();
  const {selectFeaturesAt} = useMapActions();
  const {placeSnappedVertex} = usePlaceVertex();
  const createWaypoint = useCreateWaypoint();
  const sketchProps = useSketchStrokes();
  const {shapes: drawingShapes, ...drawingProps} = useDrawingOverlay();
  const regionShapes = useRegionOutlines();
  const alertShapes = useAlertShapes(projectId);
  const markerShapes = useMarkerShapes();
  const shapes = useMemo(
    () => [...regionShapes, ...alertShapes, ...markerShapes, ...drawingShapes],
    [regionShapes, alertShapes, markerShapes, drawingShapes],
  );
  const addWaypointAt = (position: Position) => {
    feedback.vibrate('record');
    createWaypoint({position});
  };
  const guideOrigin = drawing?.selectedVertex
    ? getVertex(drawing.shape, drawing.selectedVertex).position
    : drawingProps.guidePositions.at(0);
  const hasCrosshair = drawing
    ? drawing.toolName !== 'sketch'
    : panel.type === 'toolbar' && (readsMapCenter || !hasPosition);
  return (
    <MapView
      {...drawingProps}
      {...sketchProps}
      ref={mapRef}
      projectId={projectId}
      remembersView
      insets={{...insets, top: insets.top + TOP_CONTROLS_HEIGHT_PT}}
      shapes={shapes}
      selectedFeatureId={
        !drawing && panel.type === 'feature' ? panel.featureId : null
      }
      hiddenFeatureId={
        drawing?.isNewFeature === false ? drawing.featureId : null
      }
      isFollowing={isFollowing}
      onFollowingChange={setIsFollowing}
      onViewChange={view => {
        setSettledView(view);
        setTargetBounds(null);
      }}
      onTap={drawing ? placeSnappedVertex : selectFeaturesAt}
      onLongPress={drawing ? undefined : addWaypointAt}>
      {hasCrosshair && <Crosshair />}
      {guideOrigin && <CrosshairDistance origin={guideOrigin} />}
    </MapView>
  );
}
