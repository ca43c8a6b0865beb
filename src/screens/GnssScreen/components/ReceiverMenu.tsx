import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {deleteReceiver, updateReceiver} from '@/database/receivers';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {ActionSheet} from '@/modals/ActionSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {NameSheet} from '@/modals/NameSheet';
import type {Receiver} from '@/models/receiver';

export function ReceiverMenu({receiver: {id, name}}: {receiver: Receiver}) {
  const {t} = useTranslation(['gnss', 'common']);
  const [openSheet, setOpenSheet] = useState<
    'actions' | 'rename' | 'forget' | null
  >(null);
  const renaming = useStoredMutation((transaction, newName: string) =>
    updateReceiver(transaction, id, {name: newName}),
  );
  const deletion = useStoredMutation(deleteReceiver);
  const getSheetProps = (sheet: typeof openSheet) => ({
    isVisible: openSheet === sheet,
    onClose: () => setOpenSheet(null),
  });
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('receiver.actions', {name})}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        {...getSheetProps('actions')}
        title={name}
        actions={[
          {
            label: t('common:actions.rename'),
            icon: Pencil,
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('receiver.forget'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpenSheet('forget'),
          },
        ]}
      />
      <NameSheet
        {...getSheetProps('rename')}
        title={t('common:actions.rename')}
        label={t('receiver.name')}
        initialName={name}
        submitLabel={t('common:actions.save')}
        onSubmit={renaming.mutateAsync}
      />
      <ConfirmSheet
        {...getSheetProps('forget')}
        title={t('receiver.forgetTitle', {name})}
        message={t('receiver.forgetMessage')}
        confirmLabel={t('receiver.forget')}
        isDestructive
        onConfirm={() => deletion.mutate(id)}
      />
    </>
  );
}
