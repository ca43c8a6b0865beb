import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useFeature} from '@/hooks/useFeature';
import type {ScreenProps} from '@/navigation/routes';
import {listBasePoints} from '@/survey/offsets/listBasePoints';
import type {BasePoint} from '@/survey/offsets/offsetForm';

import {OffsetForm} from './components/OffsetForm';

export interface OffsetScreenParams {
  projectId: string;
  baseFeatureId?: string;
  base?: BasePoint;
}

export function OffsetScreen({route}: ScreenProps<'Offset'>) {
  const {projectId, baseFeatureId = null, base = null} = route.params;
  const {t} = useTranslation('stakeout');
  const query = useFeature(baseFeatureId);
  if (query.data === undefined) {
    return (
      <ScreenLayout title={t('offsets.title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </ScreenLayout>
    );
  }
  const featureBases = query.data ? listBasePoints(query.data) : [];
  return (
    <OffsetForm
      projectId={projectId}
      initialBases={base ? [base] : featureBases}
    />
  );
}
