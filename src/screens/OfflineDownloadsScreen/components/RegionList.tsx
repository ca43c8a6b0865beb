import {FlashList} from '@shopify/flash-list';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/feedback/EmptyState';

import type {ListedRegion} from '../hooks/useListedRegions';
import {RegionCard} from './RegionCard';

interface RegionListProps {
  projectId: string;
  items: ListedRegion[];
}

export function RegionList({projectId, items}: RegionListProps) {
  const {t} = useTranslation('downloads');
  if (items.length === 0) {
    return (
      <EmptyState
        icon={CloudDownload}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      data={items}
      maintainVisibleContentPosition={{disabled: true}}
      keyExtractor={item => item.region.id}
      renderItem={({item}) => <RegionCard projectId={projectId} {...item} />}
    />
  );
}
