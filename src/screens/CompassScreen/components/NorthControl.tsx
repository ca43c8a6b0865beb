import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';

import {useNorth} from '../hooks/useNorth';

export function NorthControl() {
  const {t} = useTranslation('compass');
  const {formatNumber} = useLocaleFormat();
  const {north, setNorth, declinationDeg} = useNorth();
  return (
    <View className="gap-1.5">
      <SegmentedControl
        label={t('north')}
        options={(['true', 'magnetic'] as const).map(value => ({
          value,
          label: t(value),
        }))}
        value={north}
        onChange={setNorth}
      />
      <Text className="text-center text-small text-secondary">
        {declinationDeg === null
          ? t('trueNeedsPosition')
          : t(declinationDeg < 0 ? 'declinationWest' : 'declinationEast', {
              angle: formatNumber(Math.abs(declinationDeg), 1),
            })}
      </Text>
    </View>
  );
}
