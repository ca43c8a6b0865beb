import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useLayerWithFields} from '@/hooks/useLayers';
import type {ScreenProps} from '@/navigation/routes';

import {StyleEditor} from './components/StyleEditor';

export interface LayerStyleScreenParams {
  projectId: string;
  layerId: string;
}

export function LayerStyleScreen({route}: ScreenProps<'LayerStyle'>) {
  const {t} = useTranslation('layers');
  const query = useLayerWithFields(route.params.layerId);
  if (query.data) {
    return <StyleEditor {...query.data} />;
  }
  return (
    <ScreenLayout title={t('style.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenLayout>
  );
}
