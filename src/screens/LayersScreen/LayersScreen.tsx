import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedRef} from 'react-native-reanimated';

import {BaseMapList} from '@/components/BaseMapList';
import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {useLayers} from '@/hooks/useLayers';
import type {ScreenProps} from '@/navigation/routes';

import {AddLayerButton} from './components/AddLayerButton';
import {LayerList} from './components/LayerList';

export interface LayersScreenParams {
  projectId: string;
}

export function LayersScreen({route}: ScreenProps<'Layers'>) {
  const {projectId} = route.params;
  const {t} = useTranslation('layers');
  const query = useLayers(projectId);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <ScreenLayout
      title={t('title')}
      isScrollable={false}
      footer={<AddLayerButton projectId={projectId} />}>
      <Animated.ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <SectionHeader title={t('projectLayers')} />
        <QueryView query={query}>
          {layers => (
            <LayerList
              projectId={projectId}
              layers={layers}
              scrollRef={scrollRef}
            />
          )}
        </QueryView>
        <BaseMapList projectId={projectId} />
      </Animated.ScrollView>
    </ScreenLayout>
  );
}
