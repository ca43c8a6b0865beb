import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {Text} from '@/components/Text';
import type {StopRule} from '@/hooks/useAveraging';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';

const MODES = ['count', 'time', 'manual'] as const;
const SAMPLE_COUNTS = [10, 30, 60, 180, 600];
const DURATIONS_S = [15, 30, 60, 180, 600];

interface StopRuleFieldsProps {
  rule: StopRule;
  onChange: (rule: StopRule) => void;
}

export function StopRuleFields({rule, onChange}: StopRuleFieldsProps) {
  const {t} = useTranslation('gnss');
  const {formatNumber} = useLocaleFormat();
  return (
    <View className="gap-3">
      <Text className="text-secondary">{t('averaging.instructions')}</Text>
      <SegmentedControl
        label={t('averaging.stopRule')}
        options={MODES.map(value => ({
          value,
          label: t(`averaging.modes.${value}`),
        }))}
        value={rule.mode}
        onChange={mode => onChange({...rule, mode})}
      />
      {rule.mode === 'count' && (
        <SegmentedControl
          label={t('averaging.samples')}
          options={SAMPLE_COUNTS.map(value => ({
            value,
            label: formatNumber(value),
          }))}
          value={rule.sampleCount}
          onChange={sampleCount => onChange({...rule, sampleCount})}
        />
      )}
      {rule.mode === 'time' && (
        <SegmentedControl
          label={t('averaging.time')}
          options={DURATIONS_S.map(value => ({
            value,
            label:
              value < 60
                ? t('seconds', {value})
                : t('minutes', {value: value / 60}),
          }))}
          value={rule.durationS}
          onChange={durationS => onChange({...rule, durationS})}
        />
      )}
    </View>
  );
}
