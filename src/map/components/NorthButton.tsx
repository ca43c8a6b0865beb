import type {RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {colors, shadows} from '@/constants/theme';

import {useMapValue} from '../hooks/useMapValue';
import type {MapViewRef} from '../types';

const readBearingDeg = (map: MapViewRef) =>
  Math.round(map.getView().bearingDeg);

/** Shows only while the map is turned. */
export function NorthButton({mapRef}: {mapRef: RefObject<MapViewRef | null>}) {
  const {t} = useTranslation('mapView');
  const bearingDeg = useMapValue(mapRef, readBearingDeg);
  if (!bearingDeg) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('resetNorth')}
      className="h-[52px] w-[52px] items-center justify-center rounded-full bg-white active:bg-divider"
      style={shadows.floating}
      onPress={() => mapRef.current?.resetNorth()}>
      <View style={{transform: [{rotate: `${-bearingDeg}deg`}]}}>
        <Svg width={32} height={32}>
          <Path d="M16 1l7 15H9z" fill={colors.danger} />
          <Path d="M16 31l7-15H9z" fill={colors.inputBorder} />
        </Svg>
      </View>
    </Pressable>
  );
}
