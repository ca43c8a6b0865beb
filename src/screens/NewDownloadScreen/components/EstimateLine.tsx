import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@/components/feedback/Notice';
import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';

interface EstimateLineProps {
  estimate: {tileCount: number; byteCount: number} | null;
  freeByteCount: number | undefined;
}

export function EstimateLine({estimate, freeByteCount}: EstimateLineProps) {
  const {t} = useTranslation('downloads');
  const {formatByteCount} = useLocaleFormat();
  const {tileCount = 0, byteCount = 0} = estimate ?? {};
  const freeSize = formatByteCount(freeByteCount ?? 0);
  return (
    <>
      {byteCount > (freeByteCount ?? Infinity) && (
        <Notice tone="warning" message={t('lowSpace', {size: freeSize})} />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text className="text-small text-secondary">
          <Text className="font-bold text-small">
            {t('tileCount', {count: tileCount})}
          </Text>
          {estimate &&
            ` · ${t('estimate', {size: formatByteCount(byteCount)})}`}
        </Text>
        {freeByteCount !== undefined && (
          <Text className="text-small text-secondary">
            {t('freeSpace', {size: freeSize})}
          </Text>
        )}
      </View>
    </>
  );
}
