import {useMemo} from 'react';
import type {ComposedGesture} from 'react-native-gesture-handler';
import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point, Viewport} from '../camera';
import {
  convertScreenToWorld,
  convertWorldToScreen,
  getNearestCopy,
  panCamera,
  pivotCamera,
  projectPosition,
} from '../camera';
import type {MapHandle} from '../types';
import type {MapCamera} from './useMapCamera';
import {useStableCallback} from './useStableCallback';

const HANDLE_RADIUS_PT = 26;
const TAP_SLOP_PT = 10;
const DOUBLE_TAP_DELAY_MS = 220;
const ZOOM_DURATION_MS = 250;
const INERTIA_DURATION_MS = 700;
const MIN_INERTIA_SPEED_PT_PER_S = 150;
/** A pinch turns the map only after this angle, so that zooming alone keeps north up. */
const ROTATION_THRESHOLD_RAD = 0.25;

/** Points are in world coordinates. */
export interface MapGestureOptions {
  handles: MapHandle[];
  /** One finger draws, and two move the map. */
  isDrawing: boolean;
  isFollowing: boolean;
  onTap: (point: Point, handleId: string | null) => void;
  onLongPress: (point: Point) => void;
  onPanStart: () => void;
  /** A drag of the handle, or a stroke if `handleId` is null. */
  onDrag: (point: Point, handleId: string | null, isFinished: boolean) => void;
}

interface HandlePoint extends Point {
  id: string;
}

function findHandleId(
  handles: HandlePoint[],
  viewport: Viewport,
  touch: Point,
): string | null {
  'worklet';
  let nearestId = null;
  let nearestDistance = HANDLE_RADIUS_PT;
  for (const handle of handles) {
    const {x, y} = convertWorldToScreen(
      viewport,
      getNearestCopy(viewport, handle),
    );
    const distance = Math.hypot(x - touch.x, y - touch.y);
    if (distance < nearestDistance) {
      nearestId = handle.id;
      nearestDistance = distance;
    }
  }
  return nearestId;
}

export function useMapGestures(
  {getViewport, moveTo}: MapCamera,
  options: MapGestureOptions,
): ComposedGesture {
  const {isDrawing, isFollowing} = options;
  const onTap = useStableCallback(options.onTap);
  const onLongPress = useStableCallback(options.onLongPress);
  const onPanStart = useStableCallback(options.onPanStart);
  const onDrag = useStableCallback(options.onDrag);
  const handles = useMemo(
    () =>
      options.handles.map(({id, position}) => ({
        id,
        ...projectPosition(position),
      })),
    [options.handles],
  );
  const touchedHandleId = useSharedValue<string | null>(null);
  const dragPoint = useSharedValue<Point>({x: 0, y: 0});
  const panMode = useSharedValue<'map' | 'drag'>('map');
  const hasPinched = useSharedValue(false);
  const isRotating = useSharedValue(false);

  const pivotAround = (
    touch: Point,
    zoomDelta: number,
    bearingDelta: number,
    durationMs: number,
  ) => {
    'worklet';
    const viewport = getViewport();
    const pivot = isFollowing
      ? {x: viewport.width / 2, y: viewport.height / 2}
      : touch;
    moveTo(pivotCamera(viewport, pivot, zoomDelta, bearingDelta), durationMs);
  };

  const pan = usePanGesture({
    averageTouches: true,
    minDistance: isDrawing ? 2 : TAP_SLOP_PT,
    onBegin: event => {
      'worklet';
      touchedHandleId.set(findHandleId(handles, getViewport(), event));
      dragPoint.set(convertScreenToWorld(getViewport(), event));
      hasPinched.set(false);
      // A touch stops the inertia.
      moveTo(getViewport(), 0);
    },
    onActivate: event => {
      'worklet';
      const isOneFinger = event.numberOfPointers === 1;
      panMode.set(
        isOneFinger && (isDrawing || touchedHandleId.get() !== null)
          ? 'drag'
          : 'map',
      );
      if (panMode.get() === 'drag') {
        scheduleOnRN(onDrag, dragPoint.get(), touchedHandleId.get(), false);
      } else if (isOneFinger) {
        scheduleOnRN(onPanStart);
      }
    },
    onUpdate: event => {
      'worklet';
      if (panMode.get() === 'map') {
        moveTo(panCamera(getViewport(), event.changeX, event.changeY), 0);
      } else if (event.numberOfPointers === 1) {
        dragPoint.set(convertScreenToWorld(getViewport(), event));
        scheduleOnRN(onDrag, dragPoint.get(), touchedHandleId.get(), false);
      } else {
        panMode.set('map');
        scheduleOnRN(onDrag, dragPoint.get(), touchedHandleId.get(), true);
      }
    },
    onDeactivate: ({velocityX, velocityY}) => {
      'worklet';
      if (panMode.get() === 'drag') {
        scheduleOnRN(onDrag, dragPoint.get(), touchedHandleId.get(), true);
      } else if (
        !hasPinched.get() &&
        Math.hypot(velocityX, velocityY) > MIN_INERTIA_SPEED_PT_PER_S
      ) {
        // A cubic ease-out starts at three times its mean speed.
        const travelS = INERTIA_DURATION_MS / 1000 / 3;
        moveTo(
          panCamera(getViewport(), velocityX * travelS, velocityY * travelS),
          INERTIA_DURATION_MS,
        );
      }
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({focalX, focalY, scaleChange, numberOfPointers}) => {
      'worklet';
      hasPinched.set(true);
      if (numberOfPointers >= 2 && scaleChange > 0) {
        pivotAround({x: focalX, y: focalY}, Math.log2(scaleChange), 0, 0);
      }
    },
  });

  const rotation = useRotationGesture({
    onActivate: () => {
      'worklet';
      isRotating.set(false);
    },
    onUpdate: event => {
      'worklet';
      if (isRotating.get()) {
        pivotAround(
          {x: event.anchorX, y: event.anchorY},
          0,
          -event.rotationChange,
          0,
        );
      } else {
        isRotating.set(Math.abs(event.rotation) > ROTATION_THRESHOLD_RAD);
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: 3 * TAP_SLOP_PT,
    onActivate: event => {
      'worklet';
      pivotAround(event, 1, 0, ZOOM_DURATION_MS);
    },
  });

  const tap = useTapGesture({
    maxDistance: TAP_SLOP_PT,
    onActivate: event => {
      'worklet';
      const viewport = getViewport();
      scheduleOnRN(
        onTap,
        convertScreenToWorld(viewport, event),
        findHandleId(handles, viewport, event),
      );
    },
  });

  const longPress = useLongPressGesture({
    enabled: !isDrawing && handles.length === 0,
    maxDistance: TAP_SLOP_PT,
    onActivate: event => {
      'worklet';
      scheduleOnRN(onLongPress, convertScreenToWorld(getViewport(), event));
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch, rotation),
    longPress,
    useExclusiveGestures(doubleTap, tap),
  );
}
