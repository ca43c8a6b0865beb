import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useIsRightToLeft} from '@/hooks/useIsRightToLeft';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  /** A swipe while not zoomed in: 1 for the next item, -1 for the previous. */
  onSwipe: (offset: number) => void;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({
  onSwipe,
  children,
}: PropsWithChildren<ZoomableViewProps>) {
  const isRightToLeft = useIsRightToLeft();
  const size = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  /** From the centre of the view. */
  const offset = useSharedValue({x: 0, y: 0});

  const clampOffset = (x: number, y: number, atScale: number) => {
    'worklet';
    const maxX = (size.get().width * (atScale - 1)) / 2;
    const maxY = (size.get().height * (atScale - 1)) / 2;
    return {x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
  };
  /** Returns the offset that keeps the content under a touch in place at `nextScale`. */
  const getOffsetAround = (
    touchX: number,
    touchY: number,
    nextScale: number,
  ) => {
    'worklet';
    const ratio = nextScale / scale.get();
    const pivotX = touchX - size.get().width / 2;
    const pivotY = touchY - size.get().height / 2;
    return clampOffset(
      pivotX + (offset.get().x - pivotX) * ratio,
      pivotY + (offset.get().y - pivotY) * ratio,
      nextScale,
    );
  };

  const pinch = usePinchGesture({
    onUpdate: ({focalX, focalY, scaleChange}) => {
      'worklet';
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      offset.set(getOffsetAround(focalX, focalY, nextScale));
      scale.set(nextScale);
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {x, y} = offset.get();
      offset.set(clampOffset(x + changeX, y + changeY, scale.get()));
    },
    onDeactivate: ({translationX, canceled}) => {
      'worklet';
      const isSwipe = Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe && !canceled && scale.get() === 1) {
        scheduleOnRN(onSwipe, translationX < 0 === isRightToLeft ? -1 : 1);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({x, y}) => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offset.set(withTiming(getOffsetAround(x, y, nextScale)));
      scale.set(withTiming(nextScale));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offset.get().x},
      {translateY: offset.get().y},
      {scale: scale.get()},
    ],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={event => size.set(event.nativeEvent.layout)}>
        <Animated.View style={[styles.fill, transformStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
