import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {ScreenProps} from '@/navigation/routes';
import {selectFeatureTarget} from '@/survey/stakeout/session';

import {StakeoutContent} from './components/StakeoutContent';

export interface StakeoutScreenParams {
  projectId: string;
  /** Without it, the project's last stakeout resumes. */
  featureId?: string;
}

export function StakeoutScreen({route}: ScreenProps<'Stakeout'>) {
  const {projectId, featureId} = route.params;
  const {t} = useTranslation('stakeout');
  const {mutate, isIdle, isPending} = useStoredMutation(
    (transaction, id: string) =>
      selectFeatureTarget(transaction, projectId, id),
  );
  useEffect(() => {
    if (featureId !== undefined) {
      mutate(featureId);
    }
  }, [featureId, mutate]);

  // The previous target must not show while the requested one is being stored.
  return featureId !== undefined && (isIdle || isPending) ? (
    <ScreenLayout title={t('title')}>
      <ListSkeleton />
    </ScreenLayout>
  ) : (
    <StakeoutContent projectId={projectId} />
  );
}
