import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/feedback/Badge';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {useUnits} from '@/hooks/useUnits';
import type {Arrival, Guidance} from '@/survey/stakeout/guidance';

import {WaitingMessage} from './WaitingMessage';

interface DistanceReadoutProps {
  guidance: Guidance | null;
  arrival: Arrival;
  toleranceM: number;
}

export function DistanceReadout({
  guidance,
  arrival,
  toleranceM,
}: DistanceReadoutProps) {
  const {t} = useTranslation('stakeout');
  const {formatLength, formatBearing, formatAccuracy} = useUnits();
  if (!guidance) {
    return <WaitingMessage />;
  }
  return (
    <View className="items-center">
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className={mergeClassNames(
          'font-bold text-display',
          arrival === 'onTarget' && 'text-success',
        )}>
        {formatLength(guidance.distanceM)}
      </Text>
      <View
        aria-live={arrival === 'away' ? 'off' : 'polite'}
        className="min-h-7 justify-center">
        {arrival === 'away' && (
          <Text
            maxFontSizeMultiplier={1.4}
            className="text-center font-semibold">
            {t('bearing', {bearing: formatBearing(guidance.bearingDeg)})}
          </Text>
        )}
        {arrival === 'uncertain' && (
          <Badge
            tone="warning"
            label={t('uncertain', {tolerance: formatAccuracy(toleranceM)})}
          />
        )}
        {arrival === 'onTarget' && (
          <Badge tone="success" icon={CircleCheck} label={t('onTarget')} />
        )}
      </View>
    </View>
  );
}
