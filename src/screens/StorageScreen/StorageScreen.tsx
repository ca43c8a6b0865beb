import {useMutation} from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {Columns} from '@/components/layout/Columns';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useRuntime} from '@/hooks/useRuntime';
import {sumByteCounts} from '@/models/sumByteCounts';

import {CacheLimitRow} from './components/CacheLimitRow';
import {StorageBar} from './components/StorageBar';
import {useStorageUse} from './hooks/useStorageUse';

export function StorageScreen() {
  const {t} = useTranslation(['archive', 'common']);
  const {cache} = useRuntime().tiles;
  const {formatByteCount} = useLocaleFormat();
  const query = useStorageUse();
  const clearing = useMutation({
    mutationFn: () => cache.clear(),
    onSuccess: () => query.refetch(),
  });
  return (
    <ScreenLayout title={t('storage.title')} isFullWidth>
      <QueryView query={query}>
        {({projects, tileByteCount, cacheByteCount, freeByteCount}) => (
          <Columns
            first={
              <>
                <StorageBar
                  projectByteCount={sumByteCounts(projects)}
                  tileByteCount={tileByteCount}
                  cacheByteCount={cacheByteCount}
                />
                <Row
                  label={t('backup.free')}
                  value={formatByteCount(freeByteCount)}
                />
                {projects.length > 0 && (
                  <SectionHeader title={t('storage.projects')} />
                )}
                {projects.map(({id, name, featureCount, byteCount}) => (
                  <Row
                    key={id}
                    label={name}
                    description={t('common:featureCount', {
                      count: featureCount,
                    })}
                    value={formatByteCount(byteCount)}
                  />
                ))}
              </>
            }
            second={
              <>
                <SectionHeader title={t('storage.maps')} />
                <Row
                  label={t('backup.tiles')}
                  value={formatByteCount(tileByteCount)}
                />
                <Row
                  label={t('storage.cache')}
                  description={t('storage.cacheHint')}
                  value={formatByteCount(cacheByteCount)}
                />
                <CacheLimitRow onTrimmed={query.refetch} />
                <Row
                  icon={Eraser}
                  label={t('storage.clearCache')}
                  trailing={null}
                  isDisabled={cacheByteCount === 0 || clearing.isPending}
                  onPress={clearing.mutate}
                />
              </>
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
