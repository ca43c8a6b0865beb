import {useNavigation} from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import Globe from 'lucide-react-native/icons/globe';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {ActionSheet} from '@/modals/ActionSheet';
import {NewLayerSheet} from '@/modals/NewLayerSheet';

export function AddLayerButton({projectId}: {projectId: string}) {
  const {t} = useTranslation('layers');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'newLayer' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Button
        icon={Plus}
        label={t('add')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        title={t('add')}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          {
            icon: Layers,
            label: t('newLayer'),
            description: t('newLayerHint'),
            onPress: () => setOpenSheet('newLayer'),
          },
          {
            icon: FileInput,
            label: t('importFile'),
            description: t('importFileHint'),
            onPress: () => navigation.navigate('Import', {projectId}),
          },
          {
            icon: Globe,
            label: t('addServer'),
            description: t('addServerHint'),
            onPress: () => navigation.navigate('AddServer', {projectId}),
          },
        ]}
      />
      <NewLayerSheet
        projectId={projectId}
        isVisible={openSheet === 'newLayer'}
        onClose={closeSheet}
      />
    </>
  );
}
