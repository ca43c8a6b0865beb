import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ChipGroup} from '@/components/ChipGroup';
import {Text} from '@/components/Text';
import {writeSetting} from '@/database/settings';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';
import {CACHE_LIMIT_SETTING} from '@/tiles/BrowsingCache';

const LIMIT_BYTE_COUNTS = [100e6, 500e6, 2e9];

export function CacheSettings() {
  const {t} = useTranslation('downloads');
  const {formatByteCount} = useLocaleFormat();
  const {database, tiles} = useRuntime();
  const {value: limit} = useSetting(CACHE_LIMIT_SETTING);
  const {data: usedByteCount = 0, refetch} = useQuery({
    queryKey: ['tileCacheByteCount'],
    gcTime: 0,
    queryFn: () => tiles.cache.readByteCount(),
  });
  const limitChange = useMutation({
    async mutationFn(byteCount: number) {
      await database.write(transaction =>
        writeSetting(transaction, CACHE_LIMIT_SETTING, byteCount),
      );
      await tiles.cache.trim();
    },
    onSuccess: () => refetch(),
  });
  const clearing = useMutation({
    mutationFn: () => tiles.cache.clear(),
    onSuccess: () => refetch(),
  });
  return (
    <View className="gap-4 px-5 pb-2">
      <Text className="text-secondary">
        {t('cache.description', {size: formatByteCount(usedByteCount)})}
      </Text>
      <ChipGroup
        label={t('cache.limit')}
        options={LIMIT_BYTE_COUNTS.map(value => ({
          value,
          label: formatByteCount(value),
        }))}
        value={limit}
        onChange={limitChange.mutate}
      />
      <Button
        variant="secondary"
        label={t('cache.clear')}
        isDisabled={usedByteCount === 0}
        isBusy={clearing.isPending}
        onPress={clearing.mutate}
      />
    </View>
  );
}
