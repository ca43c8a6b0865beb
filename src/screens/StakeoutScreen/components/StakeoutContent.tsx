import {useTranslation} from 'react-i18next';

import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useStakeoutJob} from '@/hooks/useStakeoutJob';
import {describeError} from '@/locales/translateMessage';

import {ActiveStakeout} from './ActiveStakeout';
import {TargetChooser} from './TargetChooser';

export function StakeoutContent({projectId}: {projectId: string}) {
  const {t} = useTranslation('stakeout');
  const {job, error} = useStakeoutJob(projectId);
  if (error) {
    return (
      <TargetChooser projectId={projectId} notice={describeError(error)} />
    );
  }
  if (!job) {
    return (
      <ScreenLayout title={t('title')}>
        <ListSkeleton />
      </ScreenLayout>
    );
  }
  return job.currentTarget ? (
    <ActiveStakeout
      projectId={projectId}
      job={job}
      designTarget={job.currentTarget}
    />
  ) : (
    <TargetChooser
      projectId={projectId}
      notice={job.session.source ? t('chooser.nothingLeft') : undefined}
    />
  );
}
