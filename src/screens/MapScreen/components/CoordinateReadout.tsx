import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import {useIsNarrow} from '@/hooks/useIsNarrow';
import {useUnits} from '@/hooks/useUnits';
import type {HeightReference} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import {useMapState} from '../mapState';

interface CoordinateReadoutProps {
  position: Position;
  /** `ground` is the live ground height above sea level. */
  heightReference?: HeightReference | 'ground';
  /** Says what the position is, when that is not obvious. */
  note?: string;
}

export function CoordinateReadout({
  position,
  heightReference = 'seaLevel',
  note,
}: CoordinateReadoutProps) {
  const {t} = useTranslation('map');
  const {describePosition} = useCoordinateFormat(useMapState().projectId);
  const {formatHeight} = useUnits();
  const {label, text} = describePosition(position);
  const hasHeight = position.length > 2;
  // Degrees are longer than grid coordinates, and would push the height onto a second line.
  const isCrowded = useIsNarrow() || text.includes('°');
  const valueClassName = isCrowded ? 'font-bold text-small' : 'font-bold';
  return (
    <View className="px-5">
      <View className="flex-row justify-between gap-3">
        <Text
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          className="shrink text-small text-secondary">
          {label}
        </Text>
        <Text
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          className="shrink text-small text-secondary">
          {note ?? (hasHeight ? t(`heightReferences.${heightReference}`) : '')}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text
          maxFontSizeMultiplier={1.4}
          className={`shrink ${valueClassName}`}>
          {text}
        </Text>
        {hasHeight && (
          <Text
            maxFontSizeMultiplier={1.4}
            className={`grow text-right ${valueClassName}`}>
            {formatHeight(position[2])}
          </Text>
        )}
      </View>
    </View>
  );
}
