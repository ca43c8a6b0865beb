import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

import {BaseMapForm} from './components/BaseMapForm';
import {useEditedBaseMap} from './hooks/useEditedBaseMap';

export interface BaseMapEditorScreenParams {
  projectId: string;
  /** Absent for a new base map. */
  sourceId?: string;
}

export function BaseMapEditorScreen({route}: ScreenProps<'BaseMapEditor'>) {
  const {t} = useTranslation('baseMaps');
  const {projectId, sourceId} = route.params;
  const query = useEditedBaseMap(sourceId);
  const title = sourceId ? t('editor.editTitle') : t('add');
  return query.data ? (
    <BaseMapForm title={title} projectId={projectId} {...query.data} />
  ) : (
    <ScreenLayout title={title} isScrollable={false}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenLayout>
  );
}
