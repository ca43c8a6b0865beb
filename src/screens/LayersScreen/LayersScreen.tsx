import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useLayers} from '@/hooks/useLayers';
import {MapThumbnail} from '@/map/MapThumbnail';
import type {ScreenProps} from '@/navigation/routes';

import {AddLayerButton} from './components/AddLayerButton';
import {LayerList} from './components/LayerList';
import {LayerOrderSheet} from './modals/LayerOrderSheet';

export interface LayersScreenParams {
  projectId: string;
}

export function LayersScreen({route}: ScreenProps<'Layers'>) {
  const {projectId} = route.params;
  const {t} = useTranslation('layers');
  const query = useLayers(projectId);
  const [isOrdering, setIsOrdering] = useState(false);
  const layers = query.data ?? [];
  return (
    <ScreenLayout
      title={t('title')}
      actions={
        layers.length > 1 && (
          <IconButton
            icon={ArrowUpDown}
            label={t('order')}
            onPress={() => setIsOrdering(true)}
          />
        )
      }
      isScrollable={false}
      aside={
        <MapThumbnail projectId={projectId} className="flex-1 rounded-button" />
      }
      footer={<AddLayerButton projectId={projectId} />}>
      <QueryView query={query}>
        {() => <LayerList projectId={projectId} layers={layers} />}
      </QueryView>
      <LayerOrderSheet
        isVisible={isOrdering}
        onClose={() => setIsOrdering(false)}
        projectId={projectId}
        layers={layers}
      />
    </ScreenLayout>
  );
}
