import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/feedback/Badge';
import {ProgressBar} from '@/components/feedback/ProgressBar';
import {FIX_STATE_STYLES} from '@/components/position/fixStateStyles';
import {Readout} from '@/components/Readout';
import {Text} from '@/components/Text';
import {NO_VALUE} from '@/constants/app';
import {MIN_SAMPLE_COUNT} from '@/gnss/averaging/PositionAverager';
import type {Averaging} from '@/hooks/useAveraging';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';
import {formatDuration} from '@/survey/formatDuration';

import {PositionCard} from '../position/PositionCard';
import {ScatterPlot} from './ScatterPlot';

export function AveragingProgress({averaging}: {averaging: Averaging}) {
  const {t} = useTranslation('gnss');
  const {formatNumber} = useLocaleFormat();
  const {formatAccuracy} = useUnits();
  const {mean, stopRule, elapsedMs, excludedCount, phase} = averaging;
  const sampleCount = mean?.observation.sampleCount ?? 0;
  const quality = mean?.observation.quality;
  const fraction = {
    count: sampleCount / stopRule.sampleCount,
    time: elapsedMs / 1000 / stopRule.durationS,
    manual: sampleCount / MIN_SAMPLE_COUNT,
  }[stopRule.mode];
  const formatStdDev = (stdDevM: number | null = null) =>
    stdDevM === null ? NO_VALUE : formatAccuracy(stdDevM);
  return (
    <View className="gap-3">
      <View className="min-h-7 flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar
            label={t('averaging.title')}
            fraction={phase === 'finished' ? 1 : Math.min(fraction, 1)}
          />
        </View>
        {quality && (
          <Badge
            label={t(`states.${quality}`)}
            icon={FIX_STATE_STYLES[quality].icon}
            tone={FIX_STATE_STYLES[quality].tone}
          />
        )}
      </View>
      <View className="flex-row items-center gap-4">
        <ScatterPlot offsets={averaging.offsets} />
        <View className="flex-1 flex-row flex-wrap gap-x-4 gap-y-2">
          <Readout
            label={t('averaging.samples')}
            value={formatNumber(sampleCount)}
            className="grow"
          />
          <Readout
            label={t('averaging.time')}
            value={formatDuration(elapsedMs)}
            className="grow"
          />
          <Readout
            label={t('averaging.horizontalStdDev')}
            value={formatStdDev(mean?.observation.horizontalStdDevM)}
            className="w-full"
          />
          <Readout
            label={t('averaging.verticalStdDev')}
            value={formatStdDev(mean?.observation.verticalStdDevM)}
            className="w-full"
          />
        </View>
      </View>
      {excludedCount > 0 && (
        <Text className="font-medium text-small text-secondary">
          {t('averaging.excluded', {count: excludedCount})}
        </Text>
      )}
      {sampleCount < MIN_SAMPLE_COUNT && (
        <Text className="text-small text-secondary">
          {t('averaging.instructions')}
        </Text>
      )}
      {mean && (
        <PositionCard
          projectId={averaging.projectId}
          position={mean.position}
        />
      )}
    </View>
  );
}
