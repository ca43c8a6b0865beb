import type {RefObject} from 'react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {colors, shadows} from '@/constants/theme';

import type {MapViewRef} from '../types';

/** Shows only while the map is turned. The needle turns without a React render. */
export function NorthButton({mapRef}: {mapRef: RefObject<MapViewRef | null>}) {
  const {t} = useTranslation('mapView');
  const [isTurned, setIsTurned] = useState(false);
  const bearingDeg = useSharedValue(0);
  useEffect(() => {
    const map = mapRef.current;
    return map?.subscribe(() => {
      const roundedBearingDeg = Math.round(map.getView().bearingDeg);
      bearingDeg.set(roundedBearingDeg);
      setIsTurned(roundedBearingDeg !== 0);
    });
  }, [mapRef, bearingDeg]);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${-bearingDeg.value}deg`}],
  }));
  if (!isTurned) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('resetNorth')}
      className="h-[52px] w-[52px] items-center justify-center rounded-full bg-white active:bg-divider"
      style={shadows.floating}
      onPress={() => mapRef.current?.resetNorth()}>
      <Animated.View style={needleStyle}>
        <Svg width={32} height={32}>
          <Path d="M16 1l7 15H9z" fill={colors.danger} />
          <Path d="M16 31l7-15H9z" fill={colors.inputBorder} />
        </Svg>
      </Animated.View>
    </Pressable>
  );
}
