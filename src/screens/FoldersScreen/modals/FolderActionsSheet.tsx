import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {deleteFolder, folderTable, restoreFolder} from '@/database/folders';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useToast} from '@/hooks/useToast';
import {ActionSheet} from '@/modals/ActionSheet';
import type {SheetProps} from '@/modals/BottomSheet';
import {FolderSheet} from '@/modals/FolderSheet';
import {NameSheet} from '@/modals/NameSheet';
import {NewFolderSheet} from '@/modals/NewFolderSheet';
import type {Folder} from '@/models/folder';

export function FolderActionsSheet({
  folder,
  ...sheetProps
}: SheetProps & {folder: Folder}) {
  const {t} = useTranslation(['editor', 'common']);
  const {database} = useRuntime();
  const {showUndoToast} = useToast();
  const [openSheet, setOpenSheet] = useState<'add' | 'rename' | 'move' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const {mutate: moveFolder} = useStoredMutation(
    (transaction, parentId: string | null) =>
      folderTable.update(transaction, folder.id, {parentId}),
  );
  const {mutate: removeFolder} = useStoredMutation(
    deleteFolder,
    (contents, {id, name}: Folder) =>
      showUndoToast(t('folders.deleted', {name}), () =>
        database.write(transaction => restoreFolder(transaction, id, contents)),
      ),
  );
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={folder.name}
        actions={[
          {
            label: t('folders.newSubfolder'),
            icon: FolderPlus,
            onPress: () => setOpenSheet('add'),
          },
          {
            label: t('common:actions.rename'),
            icon: Pencil,
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('folders.move'),
            icon: FolderInput,
            onPress: () => setOpenSheet('move'),
          },
          {
            label: t('common:actions.delete'),
            description: t('folders.deleteHint'),
            icon: Trash,
            isDestructive: true,
            onPress: () => removeFolder(folder),
          },
        ]}
      />
      <NewFolderSheet
        isVisible={openSheet === 'add'}
        onClose={closeSheet}
        projectId={folder.projectId}
        parentId={folder.id}
      />
      <NameSheet
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('common:actions.rename')}
        label={t('folders.name')}
        initialName={folder.name}
        submitLabel={t('common:actions.save')}
        onSubmit={name =>
          database.write(transaction =>
            folderTable.update(transaction, folder.id, {name}),
          )
        }
      />
      <FolderSheet
        isVisible={openSheet === 'move'}
        onClose={closeSheet}
        projectId={folder.projectId}
        value={folder.parentId}
        excludedFolderId={folder.id}
        onSelect={moveFolder}
      />
    </>
  );
}
