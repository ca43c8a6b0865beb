import type {PropsWithChildren, Ref} from 'react';
import {useImperativeHandle, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LayoutChangeEvent} from 'react-native';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnUI} from 'react-native-worklets';

import type {Position} from '@/models/geometry';

import type {Size} from './camera';
import {unprojectWrapped} from './camera';
import {useCameraCommands} from './hooks/useCameraCommands';
import {useFollowPosition} from './hooks/useFollowPosition';
import type {InitialCameraProps} from './hooks/useInitialCamera';
import {useInitialCamera} from './hooks/useInitialCamera';
import {useMapCamera} from './hooks/useMapCamera';
import {useMapGestures} from './hooks/useMapGestures';
import type {ViewChangeProps} from './hooks/useViewChanges';
import {useViewChanges} from './hooks/useViewChanges';
import type {MapHandle, MapShape, MapViewRef} from './types';

const NO_HANDLES: MapHandle[] = [];

interface MapViewProps extends InitialCameraProps, ViewChangeProps {
  ref?: Ref<MapViewRef>;
  shapes?: MapShape[];
  selectedFeatureId?: string | null;
  hiddenFeatureId?: string | null;
  showsFeatures?: boolean;
  /** Up to two positions from which a dashed line runs to the centre of the moving map. */
  guidePositions?: Position[];
  onTap?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  handles?: MapHandle[];
  onHandleTap?: (id: string) => void;
  onHandleDrag?: (id: string, position: Position) => void;
  onHandleDragEnd?: (id: string, position: Position) => void;
  /** While it is set, one finger draws and two move the map. Called when the finger lifts. */
  onStroke?: (positions: Position[]) => void;
  strokeStyle?: {color: string; width: number};
  isFollowing?: boolean;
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
  const {handles = NO_HANDLES, isFollowing = false} = props;
  const [size, setSize] = useState<Size | null>(null);
  const camera = useMapCamera();
  const isReady = useInitialCamera(camera, size, props);
  const map = useCameraCommands(camera, size, props.insets, isReady);
  useImperativeHandle(ref, () => map, [map]);
  useViewChanges(camera.tracker, props);
  useFollowPosition(map, isFollowing && isReady);

  const gesture = useMapGestures(camera, {
    handles,
    isFollowing,
    isDrawing: props.onStroke !== undefined,
    onTap: (point, handleId) =>
      handleId === null
        ? props.onTap?.(unprojectWrapped(point))
        : props.onHandleTap?.(handleId),
    onLongPress: point => props.onLongPress?.(unprojectWrapped(point)),
    onPanStart: () => props.onFollowingChange?.(false),
    onDrag: (point, handleId, isFinished) => {
      if (handleId !== null) {
        (isFinished ? props.onHandleDragEnd : props.onHandleDrag)?.(
          handleId,
          unprojectWrapped(point),
        );
      }
    },
  });

  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A screen under another one can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) {
      const nextSize = {width: layout.width, height: layout.height};
      setSize(nextSize);
      scheduleOnUI(camera.setSize, nextSize);
    }
  };

  return (
    <View className="flex-1 overflow-hidden bg-page" onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('map')}
          collapsable={false}
          className="absolute inset-0"
        />
      </GestureDetector>
      {children}
    </View>
  );
}
