import {useEffect} from 'react';

import type {StakeoutJob} from '@/hooks/useStakeoutJob';
import {useUpdateStakeoutSession} from '@/hooks/useUpdateStakeoutSession';
import type {StakeoutPreferences} from '@/survey/stakeout/preferences';

import {useNextTarget} from './useNextTarget';

/** With nearest first, a list that has no chosen target starts at the nearest one. */
export function useNearestFirstTarget(
  projectId: string,
  job: StakeoutJob,
  order: StakeoutPreferences['order'],
): void {
  const updateSession = useUpdateStakeoutSession(projectId);
  const findNextTarget = useNextTarget(job, order);
  const targetKey =
    order === 'nearest' && job.session.targetKey === null
      ? findNextTarget(null)?.key
      : undefined;
  useEffect(() => {
    if (targetKey !== undefined) {
      updateSession({targetKey});
    }
  }, [targetKey, updateSession]);
}
