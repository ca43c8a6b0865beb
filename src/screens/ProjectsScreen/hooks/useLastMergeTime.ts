import {listLastMergeTimes} from '@/database/replication/mergeUndoLog';
import {useStoredQuery} from '@/hooks/useStoredQuery';

/** Null when the project has no merge that can be undone. */
export function useLastMergeTime(projectId: string): number | null {
  const {data} = useStoredQuery({
    queryKey: ['lastMergeTimes'],
    tables: ['lastMerges'],
    read: listLastMergeTimes,
  });
  return data?.[projectId] ?? null;
}
