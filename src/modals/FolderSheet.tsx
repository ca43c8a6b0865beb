import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderX from 'lucide-react-native/icons/folder-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {CheckRow} from '@/components/rows/CheckRow';
import {FolderIndent} from '@/components/rows/FolderIndent';
import {useFolderTree} from '@/hooks/useFolderTree';
import {isWithinFolder} from '@/survey/forms/folderTree';

import type {SheetProps} from './BottomSheet';
import {BottomSheet} from './BottomSheet';
import {NewFolderSheet} from './NewFolderSheet';
import {useActionAfterClose} from './useActionAfterClose';

interface FolderSheetProps extends SheetProps {
  projectId: string;
  /** Null is "No folder"; undefined marks no row. */
  value?: string | null;
  /** A folder being moved. Neither it nor its descendants are offered. */
  excludedFolderId?: string;
  onSelect: (folderId: string | null) => void;
}

/** Picks a folder, and can create one. Keep it mounted while it closes. */
export function FolderSheet({
  projectId,
  value,
  excludedFolderId,
  onSelect,
  ...sheetProps
}: FolderSheetProps) {
  const {t} = useTranslation('editor');
  const {data: nodes = []} = useFolderTree(projectId);
  const [isCreating, setIsCreating] = useState(false);
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  const offeredNodes = nodes.filter(
    node => !excludedFolderId || !isWithinFolder(node, excludedFolderId),
  );
  return (
    <BottomSheet
      {...sheetProps}
      title={t('folder')}
      onClosed={onClosed}
      footer={
        <Button
          variant="secondary"
          icon={FolderPlus}
          label={t('folders.new')}
          onPress={() => setIsCreating(true)}
        />
      }>
      <CheckRow
        role="radio"
        icon={FolderX}
        label={t('folders.none')}
        hasDivider={false}
        isChecked={value === null}
        onPress={() => closeThenRun(() => onSelect(null))}
      />
      {offeredNodes.map(({folder, ancestors}) => (
        <CheckRow
          key={folder.id}
          role="radio"
          leading={<FolderIndent depth={ancestors.length} />}
          label={folder.name}
          hasDivider={false}
          isChecked={value === folder.id}
          onPress={() => closeThenRun(() => onSelect(folder.id))}
        />
      ))}
      <NewFolderSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        projectId={projectId}
        parentId={null}
      />
    </BottomSheet>
  );
}
