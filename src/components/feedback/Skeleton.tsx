import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {mergeClassNames} from '@/components/mergeClassNames';

const PULSE_DURATION_MS = 800;

export function Skeleton({className}: {className: string}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);
  const style = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View style={style}>
      <View className={mergeClassNames('rounded-lg bg-divider', className)} />
    </Animated.View>
  );
}
