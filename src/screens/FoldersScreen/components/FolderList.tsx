import {FlashList} from '@shopify/flash-list';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/feedback/EmptyState';
import {QueryView} from '@/components/feedback/QueryView';
import {countFeaturesByFolder} from '@/database/folders';
import {useFolderTree} from '@/hooks/useFolderTree';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import {useItemSheet} from '@/modals/useItemSheet';

import {FolderActionsSheet} from '../modals/FolderActionsSheet';
import {FolderRow} from './FolderRow';

export function FolderList({projectId}: {projectId: string}) {
  const {t} = useTranslation('editor');
  const query = useFolderTree(projectId);
  const {data: featureCounts} = useStoredQuery({
    queryKey: ['folderFeatureCounts', projectId],
    tables: ['folders', 'features', 'layers'],
    read: sql => countFeaturesByFolder(sql, projectId),
  });
  const {itemId, openSheet, sheetProps} = useItemSheet();
  const menuFolder = query.data?.find(
    ({folder}) => folder.id === itemId,
  )?.folder;
  return (
    <>
      <QueryView query={query}>
        {nodes =>
          nodes.length === 0 ? (
            <EmptyState
              icon={FolderTree}
              title={t('folders.emptyTitle')}
              message={t('folders.emptyMessage')}
            />
          ) : (
            <FlashList
              data={nodes}
              maintainVisibleContentPosition={{disabled: true}}
              keyExtractor={node => node.folder.id}
              renderItem={({item}) => (
                <FolderRow
                  node={item}
                  featureCount={featureCounts?.[item.folder.id] ?? 0}
                  onOpenMenu={() => openSheet(item.folder.id)}
                />
              )}
            />
          )
        }
      </QueryView>
      {menuFolder && <FolderActionsSheet {...sheetProps} folder={menuFolder} />}
    </>
  );
}
