import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';

import {chooseScaleLength} from '../chooseScaleLength';
import type {MapViewRef} from '../types';

const MAX_WIDTH_PT = 110;
const KILOMETRE = {label: 'km', size: 1000};
const MILE = {label: 'mi', size: 5280};

export function ScaleBar({map}: {map: MapViewRef}) {
  const {t} = useTranslation('mapView');
  const {lengthUnitLabel, fromMetres} = useUnits();
  const {formatNumber} = useLocaleFormat();
  const [metersPerPoint, setMetersPerPoint] = useState<number | null>(null);
  // Three digits are finer than the bar shows, so panning seldom renders it again.
  useEffect(
    () =>
      map.subscribe(() =>
        setMetersPerPoint(Number(map.getMetersPerPoint().toPrecision(3))),
      ),
    [map],
  );
  if (metersPerPoint === null) {
    return null;
  }
  const unitsPerPoint = fromMetres(metersPerPoint);
  const longUnit = lengthUnitLabel === 'm' ? KILOMETRE : MILE;
  const unit =
    unitsPerPoint * MAX_WIDTH_PT >= longUnit.size
      ? longUnit
      : {label: lengthUnitLabel, size: 1};
  const length = chooseScaleLength((unitsPerPoint * MAX_WIDTH_PT) / unit.size);
  const distance = `${formatNumber(length)} ${unit.label}`;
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
      <View
        className="h-1.5 border-x-2 border-b-2 border-ink"
        style={{width: (length * unit.size) / unitsPerPoint}}
      />
    </View>
  );
}
