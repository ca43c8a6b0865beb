import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/feedback/Badge';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {NO_VALUE} from '@/constants/app';
import {useUnits} from '@/hooks/useUnits';
import type {Observation} from '@/models/observation';

import {FIX_STATE_STYLES} from './fixStateStyles';

interface ObservationBadgeProps {
  observation: Observation;
  className?: string;
}

/** How a stored position was measured: "Fixed ±0.9 cm · 30 samples", with the deviations of an average. */
export function ObservationBadge({
  observation,
  className,
}: ObservationBadgeProps) {
  const {t} = useTranslation('gnss');
  const {formatAccuracy} = useUnits();
  const {
    quality,
    horizontalAccuracyM,
    sampleCount,
    horizontalStdDevM,
    verticalStdDevM,
  } = observation;
  const {icon, tone} = FIX_STATE_STYLES[quality];
  const label = [
    t(`states.${quality}`),
    horizontalAccuracyM !== null && `±${formatAccuracy(horizontalAccuracyM)}`,
    sampleCount > 1 && `· ${t('sampleCount', {count: sampleCount})}`,
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <View className={mergeClassNames('shrink items-start gap-1', className)}>
      <Badge label={label} tone={tone} icon={icon} />
      {horizontalStdDevM !== null && (
        <Text className="text-small text-secondary">
          {t('averaging.stdDevs', {
            horizontal: formatAccuracy(horizontalStdDevM),
            vertical:
              verticalStdDevM === null
                ? NO_VALUE
                : formatAccuracy(verticalStdDevM),
          })}
        </Text>
      )}
    </View>
  );
}
