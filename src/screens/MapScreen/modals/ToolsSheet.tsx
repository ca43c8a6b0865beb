import {useNavigation} from '@react-navigation/native';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Target from 'lucide-react-native/icons/target';
import {useTranslation} from 'react-i18next';

import type {SheetProps} from '@/modals/BottomSheet';

import {TileSheet} from './TileSheet';

export function ToolsSheet({
  projectId,
  ...sheetProps
}: SheetProps & {projectId: string}) {
  const {t} = useTranslation(['tools', 'map']);
  const navigation = useNavigation();
  return (
    <TileSheet
      {...sheetProps}
      title={t('map:actions.tools')}
      actions={[
        {
          label: t('names.stakeout'),
          icon: Target,
          onPress: () => navigation.navigate('Stakeout', {projectId}),
        },
        {
          label: t('names.offset'),
          icon: MoveUpRight,
          onPress: () => navigation.navigate('Offset', {projectId}),
        },
      ]}
    />
  );
}
