import {useMemo} from 'react';

import {listStakedPoints} from '@/database/stakedPoints';
import {getSettingTable, readSetting} from '@/database/settings';
import {loadTargets} from '@/survey/stakeout/loadTargets';
import type {StakeoutSession} from '@/survey/stakeout/session';
import {getSessionSetting} from '@/survey/stakeout/session';
import type {StakedResult} from '@/survey/stakeout/stakedResult';
import {computeStakedResults} from '@/survey/stakeout/stakedResult';
import type {Target} from '@/survey/stakeout/target';

import {useStoredQuery} from './useStoredQuery';

export interface StakeoutJob {
  session: StakeoutSession;
  targets: Target[];
  /** Undefined when there are no targets. */
  currentTarget: Target | undefined;
  /** All the project's staked points, oldest first. */
  results: StakedResult[];
  /** The keys of the targets in `targets` that are staked. */
  stakedKeys: Set<string>;
}

/** The job is undefined while it loads, and after an error. */
export function useStakeoutJob(projectId: string): {
  job: StakeoutJob | undefined;
  error: Error | null;
} {
  const setting = getSessionSetting(projectId);
  const sessionQuery = useStoredQuery({
    queryKey: ['stakeoutSession', projectId],
    tables: [getSettingTable(setting)],
    read: sql => readSetting(sql, setting),
  });
  const session = sessionQuery.data;
  const source = session?.source ?? null;
  const targetsQuery = useStoredQuery({
    queryKey: ['stakeoutTargets', source],
    tables: ['features', 'layers'],
    read: async sql => (source ? loadTargets(sql, source) : []),
  });
  const resultsQuery = useStoredQuery({
    queryKey: ['stakedResults', projectId],
    tables: ['stakedPoints', 'features', 'layers'],
    read: async sql =>
      computeStakedResults(await listStakedPoints(sql, projectId)),
  });
  const targets = targetsQuery.data;
  const results = resultsQuery.data;

  const job = useMemo(() => {
    if (!session || !targets || !results) {
      return undefined;
    }
    const resultKeys = new Set(results.map(result => result.targetKey));
    const stakedKeys = new Set(
      targets.map(({key}) => key).filter(key => resultKeys.has(key)),
    );
    const currentTarget =
      targets.find(({key}) => key === session.targetKey) ??
      targets.find(({key}) => !stakedKeys.has(key)) ??
      targets.at(0);
    return {session, targets, currentTarget, results, stakedKeys};
  }, [session, targets, results]);

  return {
    job,
    error: sessionQuery.error ?? targetsQuery.error ?? resultsQuery.error,
  };
}
