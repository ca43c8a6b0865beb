import {useTranslation} from 'react-i18next';

import {folderTable} from '@/database/folders';
import {useRuntime} from '@/hooks/useRuntime';

import type {SheetProps} from './BottomSheet';
import {NameSheet} from './NameSheet';

interface NewFolderSheetProps extends SheetProps {
  projectId: string;
  parentId: string | null;
}

export function NewFolderSheet({
  projectId,
  parentId,
  ...sheetProps
}: NewFolderSheetProps) {
  const {t} = useTranslation(['editor', 'common']);
  const {database} = useRuntime();
  return (
    <NameSheet
      {...sheetProps}
      title={t(parentId ? 'folders.newSubfolder' : 'folders.new')}
      label={t('folders.name')}
      submitLabel={t('common:actions.create')}
      onSubmit={name =>
        database.write(transaction =>
          folderTable.create(transaction, projectId, {
            name,
            parentId,
            isVisible: true,
          }),
        )
      }
    />
  );
}
