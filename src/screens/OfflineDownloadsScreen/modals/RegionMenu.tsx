import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';

import {updateOfflineRegion} from '@/database/offlineRegions';
import {useRuntime} from '@/hooks/useRuntime';
import type {SheetProps} from '@/modals/BottomSheet';
import {ItemMenu} from '@/modals/ItemMenu';
import {computeBounds} from '@/models/geometry';
import type {OfflineRegion} from '@/models/offlineRegion';
import type {ScreenProps} from '@/navigation/routes';

interface RegionMenuProps extends SheetProps {
  projectId: string;
  region: OfflineRegion;
}

export function RegionMenu({
  projectId,
  region,
  ...sheetProps
}: RegionMenuProps) {
  const navigation =
    useNavigation<ScreenProps<'OfflineDownloads'>['navigation']>();
  const {t} = useTranslation('downloads');
  const {database, tiles} = useRuntime();

  const deletion = useMutation({
    mutationFn: () => tiles.downloads.delete(region),
  });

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
    <ItemMenu
      {...sheetProps}
      name={region.name}
      actions={[{label: t('showOnMap'), icon: MapIcon, onPress: showOnMap}]}
      deleteMessage={t('deleteMessage')}
      onRename={renameRegion}
      onDelete={deletion.mutate}
    />
  );
}
