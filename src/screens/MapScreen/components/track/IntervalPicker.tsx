import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {Text} from '@/components/Text';
import {useUnits} from '@/hooks/useUnits';
import type {TrackInterval} from '@/models/track';

const SECOND_CHOICES = [1, 5, 10, 30, 60];
/** In the user's unit of length. */
const DISTANCE_CHOICES = [1, 2, 5, 10, 50];

interface IntervalPickerProps {
  value: TrackInterval;
  onChange: (interval: TrackInterval) => void;
}

export function IntervalPicker({value, onChange}: IntervalPickerProps) {
  const {t} = useTranslation('track');
  const {toMetres, formatLength} = useUnits();
  // The stored distance may come from another unit, and stays on offer.
  const listDistancesM = (currentM: number) =>
    [...new Set([...DISTANCE_CHOICES.map(toMetres), currentM])].sort(
      (first, second) => first - second,
    );
  return (
    <View className="gap-1.5 px-5">
      <Text
        maxFontSizeMultiplier={1.4}
        className="font-semibold text-small text-secondary">
        {t('interval.label')}
      </Text>
      <SegmentedControl<TrackInterval['type']>
        label={t('interval.label')}
        options={[
          {value: 'distance', label: t('distance')},
          {value: 'time', label: t('time')},
        ]}
        value={value.type}
        onChange={type =>
          onChange(
            type === 'time' ? {type, seconds: 5} : {type, metres: toMetres(5)},
          )
        }
      />
      {value.type === 'time' ? (
        <SegmentedControl
          label={t('time')}
          options={SECOND_CHOICES.map(seconds => ({
            value: seconds,
            label: t('interval.seconds', {seconds}),
          }))}
          value={value.seconds}
          onChange={seconds => onChange({type: 'time', seconds})}
        />
      ) : (
        <SegmentedControl
          label={t('distance')}
          options={listDistancesM(value.metres).map(metres => ({
            value: metres,
            label: formatLength(metres, 0),
          }))}
          value={value.metres}
          onChange={metres => onChange({type: 'distance', metres})}
        />
      )}
    </View>
  );
}
