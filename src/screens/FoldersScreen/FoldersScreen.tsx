import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {MapThumbnail} from '@/map/MapThumbnail';
import {NewFolderSheet} from '@/modals/NewFolderSheet';
import type {ScreenProps} from '@/navigation/routes';

import {FolderList} from './components/FolderList';

export interface FoldersScreenParams {
  projectId: string;
}

export function FoldersScreen({route}: ScreenProps<'Folders'>) {
  const {t} = useTranslation('editor');
  const {projectId} = route.params;
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ScreenLayout
      title={t('folders.title')}
      isScrollable={false}
      aside={
        <MapThumbnail className="flex-1 rounded-button" projectId={projectId} />
      }
      footer={
        <Button
          icon={FolderPlus}
          label={t('folders.new')}
          onPress={() => setIsCreating(true)}
        />
      }>
      <FolderList projectId={projectId} />
      <NewFolderSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        projectId={projectId}
        parentId={null}
      />
    </ScreenLayout>
  );
}
