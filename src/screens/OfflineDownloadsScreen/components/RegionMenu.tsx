import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {colors} from '@/constants/theme';
import {updateOfflineRegion} from '@/database/offlineRegions';
import {useRuntime} from '@/hooks/useRuntime';
import {ActionSheet} from '@/modals/ActionSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {NameSheet} from '@/modals/NameSheet';
import {computeBounds} from '@/models/geometry';
import type {OfflineRegion} from '@/models/offlineRegion';
import type {ScreenProps} from '@/navigation/routes';

interface RegionMenuProps {
  projectId: string;
  region: OfflineRegion;
}

export function RegionMenu({projectId, region}: RegionMenuProps) {
  const navigation =
    useNavigation<ScreenProps<'OfflineDownloads'>['navigation']>();
  const {t} = useTranslation(['downloads', 'baseMaps', 'common']);
  const {database, tiles} = useRuntime();
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const deletion = useMutation({
    mutationFn: () => tiles.downloads.delete(region),
  });
  const closeSheet = () => setSheet(null);
  const showOnMap = () =>
    navigation.popTo('Map', {
      projectId,
      request: {type: 'showBounds', bounds: computeBounds(region.geometry)!},
    });
  const renameRegion = (name: string) =>
    database.write(transaction =>
      updateOfflineRegion(transaction, region.id, {name}),
    );
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('baseMaps:menu', {name: region.name})}
        color={colors.secondary}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        isVisible={sheet === 'menu'}
        onClose={closeSheet}
        title={region.name}
        actions={[
          {label: t('showOnMap'), icon: MapIcon, onPress: showOnMap},
          {
            label: t('common:actions.rename'),
            icon: Pencil,
            onPress: () => setSheet('rename'),
          },
          {
            label: t('common:actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      <NameSheet
        isVisible={sheet === 'rename'}
        onClose={closeSheet}
        title={t('common:actions.rename')}
        label={t('baseMaps:name')}
        submitLabel={t('common:actions.save')}
        initialName={region.name}
        onSubmit={renameRegion}
      />
      <ConfirmSheet
        isVisible={sheet === 'delete'}
        onClose={closeSheet}
        title={t('baseMaps:deleteTitle', {name: region.name})}
        message={t('deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={deletion.mutate}
      />
    </>
  );
}
