import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {NO_VALUE} from '@/constants/app';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';

import type {DownloadPlan} from '../hooks/useDownloadPlan';

/** Always one line high, so that a new estimate does not resize the map. */
export function EstimateLine({
  plan: {estimate, freeByteCount},
}: {
  plan: DownloadPlan;
}) {
  const {t} = useTranslation('downloads');
  const {formatByteCount} = useLocaleFormat();
  const size = estimate && !estimate.isTooLarge ? estimate : null;
  const lineProps = {numberOfLines: 1, maxFontSizeMultiplier: 1.2};
  return (
    <View className="flex-row justify-between gap-3">
      <Text {...lineProps} className="text-small text-secondary">
        <Text {...lineProps} className="font-bold text-small">
          {size ? t('tileCount', {count: size.tileCount}) : NO_VALUE}
        </Text>
        {size && ` · ${t('estimate', {size: formatByteCount(size.byteCount)})}`}
      </Text>
      {freeByteCount !== undefined && (
        <Text {...lineProps} className="shrink text-small text-secondary">
          {t('freeSpace', {size: formatByteCount(freeByteCount)})}
        </Text>
      )}
    </View>
  );
}
