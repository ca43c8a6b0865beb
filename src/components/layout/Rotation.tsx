import type {PropsWithChildren} from 'react';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {computeTurnDeg} from '@/models/angles';

const TURN_TIMING = {duration: 120, easing: Easing.linear};

/** Fills its parent and turns its children clockwise to `angleDeg`, the short way round, on the UI thread. */
export function Rotation({
  angleDeg,
  children,
}: PropsWithChildren<{angleDeg: number}>) {
  const unwrappedAngleDegRef = useRef(angleDeg);
  const shownAngleDeg = useSharedValue(angleDeg);
  useEffect(() => {
    unwrappedAngleDegRef.current += computeTurnDeg(
      unwrappedAngleDegRef.current,
      angleDeg,
    );
    shownAngleDeg.set(withTiming(unwrappedAngleDegRef.current, TURN_TIMING));
  }, [angleDeg, shownAngleDeg]);
  const style = useAnimatedStyle(() => ({
    transform: [{rotate: `${shownAngleDeg.get()}deg`}],
  }));
  return (
    <Animated.View
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}
