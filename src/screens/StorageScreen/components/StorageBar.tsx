import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Readout} from '@/components/Readout';
import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {sumByteCounts} from '@/models/sumByteCounts';

interface StorageBarProps {
  projectByteCount: number;
  tileByteCount: number;
  cacheByteCount: number;
}

export function StorageBar({
  projectByteCount,
  tileByteCount,
  cacheByteCount,
}: StorageBarProps) {
  const {t} = useTranslation('archive');
  const {formatByteCount} = useLocaleFormat();
  const parts = [
    {
      label: t('storage.projects'),
      byteCount: projectByteCount,
      className: 'bg-brand',
    },
    {
      label: t('backup.tiles'),
      byteCount: tileByteCount,
      className: 'bg-position',
    },
    {
      label: t('storage.cache'),
      byteCount: cacheByteCount,
      className: 'bg-input-border',
    },
  ];
  return (
    <View className="mx-5 my-2 gap-3 rounded-card bg-page p-4">
      <Readout
        label={t('backup.total')}
        value={formatByteCount(sumByteCounts(parts))}
      />
      <View className="h-3 flex-row overflow-hidden rounded-full bg-divider">
        {parts.map(({label, byteCount, className}) => (
          <View
            key={label}
            className={className}
            style={{flexGrow: byteCount}}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {parts.map(({label, className}) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className={`h-2.5 w-2.5 rounded-full ${className}`} />
            <Text className="text-small text-secondary">{label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
