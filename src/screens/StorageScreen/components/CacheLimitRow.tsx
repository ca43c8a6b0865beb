import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {OptionRow} from '@/components/rows/OptionRow';
import {writeSetting} from '@/database/settings';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';
import {CACHE_LIMIT_SETTING} from '@/tiles/BrowsingCache';

const LIMIT_BYTE_COUNTS = [100e6, 250e6, 500e6, 1e9, 2e9, 5e9];

export function CacheLimitRow({onTrimmed}: {onTrimmed: () => void}) {
  const {t} = useTranslation('archive');
  const {database, tiles} = useRuntime();
  const {formatByteCount} = useLocaleFormat();
  const {value} = useSetting(CACHE_LIMIT_SETTING);
  const change = useMutation({
    async mutationFn(limit: number) {
      await database.write(transaction =>
        writeSetting(transaction, CACHE_LIMIT_SETTING, limit),
      );
      await tiles.cache.trim();
    },
    onSuccess: () => onTrimmed(),
  });
  return (
    <OptionRow
      label={t('storage.cacheLimit')}
      options={LIMIT_BYTE_COUNTS.map(limit => ({
        value: limit,
        label: formatByteCount(limit),
      }))}
      value={value}
      onChange={change.mutate}
    />
  );
}
