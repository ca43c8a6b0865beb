import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {useDeleteFeatures} from '@/hooks/useDeleteFeatures';
import type {SheetAction} from '@/modals/ActionSheet';
import {ActionSheet} from '@/modals/ActionSheet';

import type {EditorData} from '../hooks/useEditorData';
import type {FeatureFormState} from '../hooks/useFeatureForm';
import {KeptValuesSheet} from '../modals/KeptValuesSheet';

interface EditorMenuProps {
  data: EditorData;
  state: FeatureFormState;
}

export function EditorMenu({data, state}: EditorMenuProps) {
  const {t} = useTranslation(['editor', 'common', 'schema']);
  const navigation = useNavigation();
  const deleteFeatures = useDeleteFeatures();
  const [openSheet, setOpenSheet] = useState<'menu' | 'keep' | null>(null);
  const {feature, layer, fields, isNew} = data;
  const actions: SheetAction[] = [
    {
      label: t('editForm'),
      icon: ClipboardList,
      onPress: () =>
        navigation.navigate('SchemaEditor', {
          projectId: layer.projectId,
          layerId: layer.id,
        }),
    },
    {
      label: t('schema:keepsLastValue'),
      icon: Pin,
      isDisabled: fields.length === 0,
      onPress: () => setOpenSheet('keep'),
    },
  ];
  const deleteAction: SheetAction = {
    label: t('common:actions.delete'),
    icon: Trash,
    isDestructive: true,
    async onPress() {
      if (await deleteFeatures([feature.id])) {
        state.discard(navigation.goBack);
      }
    },
  };
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('actions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={t('actions')}
        actions={isNew ? actions : [...actions, deleteAction]}
      />
      <KeptValuesSheet
        isVisible={openSheet === 'keep'}
        onClose={() => setOpenSheet(null)}
        layerId={layer.id}
        fields={fields}
      />
    </>
  );
}
