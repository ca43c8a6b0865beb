import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useRegionOutlines} from '@/hooks/useRegionOutlines';
import {MapThumbnail} from '@/map/MapThumbnail';
import type {ScreenProps} from '@/navigation/routes';

import {RegionList} from './components/RegionList';
import {useListedRegions} from './hooks/useListedRegions';

export interface OfflineDownloadsScreenParams {
  projectId: string;
}

export function OfflineDownloadsScreen({
  route,
  navigation,
}: ScreenProps<'OfflineDownloads'>) {
  const {t} = useTranslation('downloads');
  const {projectId} = route.params;
  const regions = useListedRegions();
  const outlines = useRegionOutlines();
  return (
    <ScreenLayout
      title={t('title')}
      actions={
        <IconButton
          icon={HardDrive}
          label={t('storage')}
          onPress={() => navigation.navigate('Storage')}
        />
      }
      isScrollable={false}
      aside={
        <MapThumbnail
          projectId={projectId}
          shapes={outlines}
          className="flex-1 rounded-button"
        />
      }
      footer={
        <Button
          icon={Download}
          label={t('new')}
          onPress={() => navigation.navigate('NewDownload', {projectId})}
        />
      }>
      <QueryView query={regions}>
        {items => <RegionList projectId={projectId} items={items} />}
      </QueryView>
    </ScreenLayout>
  );
}
