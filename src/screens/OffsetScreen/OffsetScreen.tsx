import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/QueryView';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useFeature} from '@/hooks/useFeature';
import type {ScreenProps} from '@/navigation/routes';
import type {BasePoint} from '@/survey/offsets/offsetForm';
import {listBasePoints} from '@/survey/offsets/listBasePoints';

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
