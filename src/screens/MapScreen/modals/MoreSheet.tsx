import {useNavigation} from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Compass from 'lucide-react-native/icons/compass';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Satellite from 'lucide-react-native/icons/satellite';
import Settings from 'lucide-react-native/icons/settings';
import Table from 'lucide-react-native/icons/table';
import {useTranslation} from 'react-i18next';

import type {SheetProps} from '@/modals/BottomSheet';

import {useMapState} from '../mapState';
import {TileSheet} from './TileSheet';

const DESTINATIONS = [
  {route: 'OfflineDownloads', labelKey: 'more.downloads', icon: CloudDownload},
  {route: 'Gnss', labelKey: 'more.gnss', icon: Satellite},
  {route: 'AttributeTable', labelKey: 'more.table', icon: Table},
  {route: 'Compass', labelKey: 'more.compass', icon: Compass},
  {route: 'Alerts', labelKey: 'more.alerts', icon: BellRing},
  {route: 'Weather', labelKey: 'more.weather', icon: CloudSun},
  {route: 'Import', labelKey: 'more.import', icon: FileInput},
  {route: 'Export', labelKey: 'more.export', icon: FileOutput},
  {route: 'Folders', labelKey: 'more.folders', icon: FolderTree},
  {
    route: 'RecentlyDeleted',
    labelKey: 'more.recentlyDeleted',
    icon: ArchiveRestore,
  },
  {route: 'Settings', labelKey: 'more.settings', icon: Settings},
] as const;

export function MoreSheet(sheetProps: SheetProps) {
  const {projectId} = useMapState();
  const {t} = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  return (
    <TileSheet
      {...sheetProps}
      title={t('common:actions.more')}
      actions={DESTINATIONS.map(({route, labelKey, icon}) => ({
        label: t(labelKey),
        icon,
        onPress: () => navigation.navigate(route, {projectId}),
      }))}
    />
  );
}
