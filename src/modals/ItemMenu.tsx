import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {SheetAction} from './ActionSheet';
import {ActionSheet} from './ActionSheet';
import type {SheetProps} from './BottomSheet';
import {ConfirmSheet} from './ConfirmSheet';
import {NameSheet} from './NameSheet';

interface ItemMenuProps extends SheetProps {
  name: string;
  /** Listed before Rename and Delete. */
  actions: SheetAction[];
  deleteMessage: string;
  /** Without it the menu has no Rename. */
  onRename?: (name: string) => Promise<unknown>;
  onDelete: () => void;
}

/** The menu of a base map or a download, with its rename and delete sheets. Keep it mounted while they are open. */
export function ItemMenu({
  name,
  actions,
  deleteMessage,
  onRename,
  onDelete,
  ...sheetProps
}: ItemMenuProps) {
  const {t} = useTranslation(['baseMaps', 'common']);
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const renameAction = {
    label: t('common:actions.rename'),
    icon: Pencil,
    onPress: () => setOpenSheet('rename'),
  };
  const deleteAction = {
    label: t('common:actions.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => setOpenSheet('delete'),
  };
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={name}
        actions={[
          ...actions,
          ...(onRename ? [renameAction] : []),
          deleteAction,
        ]}
      />
      {onRename && (
        <NameSheet
          isVisible={openSheet === 'rename'}
          onClose={closeSheet}
          title={t('common:actions.rename')}
          label={t('name')}
          submitLabel={t('common:actions.save')}
          initialName={name}
          onSubmit={onRename}
        />
      )}
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('deleteTitle', {name})}
        message={deleteMessage}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={onDelete}
      />
    </>
  );
}
