import {useAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useLayerFeatureCounts, useLayers} from '@/hooks/useLayers';
import {isFeatureLayer} from '@/models/layer';
import type {ScreenProps} from '@/navigation/routes';

import {LayerTable} from './components/LayerTable';
import {NoRows} from './components/NoRows';
import {lastLayerIdAtom} from './tableView';

export interface AttributeTableScreenParams {
  projectId: string;
  layerId?: string;
}

export function AttributeTableScreen({route}: ScreenProps<'AttributeTable'>) {
  const {t} = useTranslation('table');
  const {projectId} = route.params;
  const layersQuery = useLayers(projectId);
  const countsQuery = useLayerFeatureCounts(projectId);
  const [lastLayerId, setLastLayerId] = useAtom(lastLayerIdAtom);
  const [chosenLayerId, setChosenLayerId] = useState(
    route.params.layerId ?? lastLayerId,
  );
  const layers = (layersQuery.data ?? []).filter(isFeatureLayer).reverse();
  const counts = countsQuery.data;
  const layer =
    layers.find(({id}) => id === chosenLayerId) ??
    layers.find(({id}) => counts?.[id]) ??
    layers.at(0);

  if (!layer || !counts) {
    return (
      <ScreenLayout title={t('title')} isScrollable={false}>
        <QueryView<unknown> query={counts ? layersQuery : countsQuery}>
          {() => <NoRows projectId={projectId} />}
        </QueryView>
      </ScreenLayout>
    );
  }
  if (layer.id !== chosenLayerId) {
    setChosenLayerId(layer.id);
  }
  return (
    <LayerTable
      key={layer.id}
      layer={layer}
      layers={layers}
      featureCounts={counts}
      onSelectLayer={layerId => {
        setChosenLayerId(layerId);
        setLastLayerId(layerId);
      }}
    />
  );
}
