import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';

import {chooseScaleLength} from '../chooseScaleLength';
import type {MapViewRef} from '../types';

const MAX_WIDTH_PT = 110;
const KILOMETRE = {label: 'km', size: 1000};
const MILE = {label: 'mi', size: 5280};

/** Renders again only when its distance changes. The bar's width changes without a React render. */
export function ScaleBar({map}: {map: MapViewRef}) {
  const {t} = useTranslation('mapView');
  const {lengthUnitLabel, fromMetres} = useUnits();
  const {formatNumber} = useLocaleFormat();
  const unitsPerMetre = fromMetres(1);
  const longUnit = lengthUnitLabel === 'm' ? KILOMETRE : MILE;
  // In the user's length unit.
  const [length, setLength] = useState<number | null>(null);
  const widthPt = useSharedValue(0);
  useEffect(
    () =>
      map.subscribe(() => {
        const unitsPerPoint = map.getMetersPerPoint() * unitsPerMetre;
        const maxLength = unitsPerPoint * MAX_WIDTH_PT;
        const unitSize = maxLength >= longUnit.size ? longUnit.size : 1;
        const roundLength = chooseScaleLength(maxLength / unitSize) * unitSize;
        widthPt.set(Math.round(roundLength / unitsPerPoint));
        setLength(roundLength);
      }),
    [map, unitsPerMetre, longUnit, widthPt],
  );
  const barStyle = useAnimatedStyle(() => ({width: widthPt.value}));
  if (length === null) {
    return null;
  }
  const unit =
    length >= longUnit.size ? longUnit : {label: lengthUnitLabel, size: 1};
  const distance = `${formatNumber(length / unit.size)} ${unit.label}`;
  return (
    <View
      accessible
      role="img"
      aria-label={t('scale', {distance})}
      className="rounded-md bg-white/80 px-1.5 pb-1">
      <Text
        maxFontSizeMultiplier={1.3}
        className="pt-0.5 font-bold text-caption">
        {distance}
      </Text>
      <Animated.View style={barStyle}>
        <View className="h-1.5 border-x-2 border-b-2 border-ink" />
      </Animated.View>
    </View>
  );
}
