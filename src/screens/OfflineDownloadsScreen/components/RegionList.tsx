import {FlashList} from '@shopify/flash-list';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/feedback/EmptyState';
import {useItemSheet} from '@/modals/useItemSheet';

import type {ListedRegion} from '../hooks/useListedRegions';
import {RegionMenu} from '../modals/RegionMenu';
import {RegionCard} from './RegionCard';

interface RegionListProps {
  projectId: string;
  items: ListedRegion[];
}

export function RegionList({projectId, items}: RegionListProps) {
  const {t} = useTranslation('downloads');
  const {itemId, openSheet, sheetProps} = useItemSheet();
  const menuRegion = items.find(({region}) => region.id === itemId)?.region;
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
    <>
      <FlashList
        data={items}
        maintainVisibleContentPosition={{disabled: true}}
        keyExtractor={item => item.region.id}
        renderItem={({item}) => (
          <RegionCard
            {...item}
            projectId={projectId}
            onOpenMenu={() => openSheet(item.region.id)}
          />
        )}
      />
      {menuRegion && (
        <RegionMenu {...sheetProps} projectId={projectId} region={menuRegion} />
      )}
    </>
  );
}
