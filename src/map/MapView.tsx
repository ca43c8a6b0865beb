import type {PropsWithChildren, Ref} from 'react';
import {useImperativeHandle} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {useIsScreenActive} from '@/hooks/useIsScreenActive';
import type {Position} from '@/models/geometry';

import {unprojectWrapped} from './camera';
import {MapCanvas} from './components/MapCanvas';
import {MapFooter} from './components/MapFooter';
import {useCameraCommands} from './hooks/useCameraCommands';
import {useFollowPosition} from './hooks/useFollowPosition';
import {useGuidePoints} from './hooks/useGuidePoints';
import type {InitialCameraProps} from './hooks/useInitialCamera';
import {useInitialCamera} from './hooks/useInitialCamera';
import {useLayoutSize} from './hooks/useLayoutSize';
import {useMapCamera} from './hooks/useMapCamera';
import {useMapGestures} from './hooks/useMapGestures';
import {useMapRenderer} from './hooks/useMapRenderer';
import {useMarkerState} from './hooks/useMarkerState';
import type {RememberedViewProps} from './hooks/useRememberedView';
import {useRememberedView} from './hooks/useRememberedView';
import type {SceneContentProps} from './hooks/useSceneContent';
import {useSceneContent} from './hooks/useSceneContent';
import type {SceneOverlayProps} from './hooks/useSceneOverlay';
import {useSceneOverlay} from './hooks/useSceneOverlay';
import {useScenePicture} from './hooks/useScenePicture';
import type {StrokeProps} from './hooks/useStroke';
import {useStroke} from './hooks/useStroke';
import type {ViewChangeProps} from './hooks/useViewChanges';
import {useViewChanges} from './hooks/useViewChanges';
import {LAND_COLOR} from './rendering/drawBackground';
import type {MapHandle, MapViewRef} from './types';

const NO_HANDLES: MapHandle[] = [];

interface MapViewProps
  extends
    InitialCameraProps,
    ViewChangeProps,
    RememberedViewProps,
    SceneContentProps,
    SceneOverlayProps,
    StrokeProps {
  ref?: Ref<MapViewRef>;
  /** Positions from which a dashed line runs to the centre of the moving map. */
  guidePositions?: Position[];
  onTap?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  onHandleTap?: (id: string) => void;
  onHandleDrag?: (id: string, position: Position) => void;
  onHandleDragEnd?: (id: string, position: Position) => void;
  showsScaleBar?: boolean;
  /** Called with false when the user drags the map away. */
  onFollowingChange?: (isFollowing: boolean) => void;
}

/** Fills its parent. Children are laid over the map. */
export function MapView({
  ref,
  children,
  ...props
}: PropsWithChildren<MapViewProps>) {
  const {t} = useTranslation('mapView');
  const {handles = NO_HANDLES, isFollowing = false, insets} = props;
  const isActive = useIsScreenActive();
  const [size, handleLayout] = useLayoutSize();
  const camera = useMapCamera(size);
  const {tracker, viewport} = camera;
  const isReady = useInitialCamera(camera, size, props);
  const map = useCameraCommands(camera, size, insets, isReady);
  useImperativeHandle(ref, () => map, [map]);
  useViewChanges(tracker, size, props);
  useRememberedView(tracker, props, isActive);
  useFollowPosition(map, isFollowing && isReady, isActive);

  const content = useSceneContent(props);
  const overlay = useSceneOverlay(props);
  const {showScene, ...scenePicture} = useScenePicture();
  const renderer = useMapRenderer({
    tracker,
    size,
    content,
    overlay,
    isActive,
    showScene,
  });
  const markerState = useMarkerState(tracker, isActive);
  const guidePoints = useGuidePoints(props.guidePositions);
  const extendStroke = useStroke(renderer, props);

  const gesture = useMapGestures(camera, {
    handles,
    isFollowing,
    isDrawing: props.onStroke !== undefined,
    onTap: (point, handleId) => {
      if (handleId !== null) {
        props.onHandleTap?.(handleId);
      } else if (!renderer?.retryTilesAt(point)) {
        props.onTap?.(unprojectWrapped(point));
      }
    },
    onLongPress: point => props.onLongPress?.(unprojectWrapped(point)),
    onPanStart: () => props.onFollowingChange?.(false),
    onDrag: (point, handleId, isFinished) => {
      if (handleId === null) {
        extendStroke(unprojectWrapped(point), isFinished);
      } else {
        (isFinished ? props.onHandleDragEnd : props.onHandleDrag)?.(
          handleId,
          unprojectWrapped(point),
        );
      }
    },
  });

  return (
    <View style={styles.map} onLayout={handleLayout}>
      <MapCanvas
        {...scenePicture}
        viewport={viewport}
        markerState={markerState}
        guidePoints={guidePoints}
      />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('map')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <MapFooter
        map={map}
        content={content}
        insets={insets}
        showsScaleBar={props.showsScaleBar}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden', backgroundColor: LAND_COLOR},
});
