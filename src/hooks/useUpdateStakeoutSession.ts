import type {StakeoutSession} from '@/survey/stakeout/session';
import {updateSession} from '@/survey/stakeout/session';

import {useStoredMutation} from './useStoredMutation';

export function useUpdateStakeoutSession(
  projectId: string,
  onSuccess?: () => void,
): (changes: Partial<StakeoutSession>) => void {
  return useStoredMutation(
    (transaction, changes: Partial<StakeoutSession>) =>
      updateSession(transaction, projectId, changes),
    onSuccess,
  ).mutate;
}
