import {FlashList} from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/feedback/EmptyState';
import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Text} from '@/components/Text';
import type {ScreenProps} from '@/navigation/routes';

import {DeletedItemRow} from './components/DeletedItemRow';
import {useDeletedItems} from './hooks/useDeletedItems';

export interface RecentlyDeletedScreenParams {
  projectId: string;
}

export function RecentlyDeletedScreen({route}: ScreenProps<'RecentlyDeleted'>) {
  const {t} = useTranslation('archive');
  const {query, loadMore} = useDeletedItems(route.params.projectId);
  return (
    <ScreenLayout title={t('deleted.title')} isScrollable={false}>
      <QueryView query={query}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon={Trash}
              title={t('deleted.emptyTitle')}
              message={t('deleted.intro')}
            />
          ) : (
            <FlashList
              data={items}
              keyExtractor={item => item.id}
              renderItem={({item}) => <DeletedItemRow item={item} />}
              onEndReached={loadMore}
              ListHeaderComponent={
                <Text className="px-5 py-2 text-secondary">
                  {t('deleted.intro')}
                </Text>
              }
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
