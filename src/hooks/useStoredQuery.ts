import type {
  QueryKey,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import {useQuery} from '@tanstack/react-query';

import type {SqlExecutor} from '@/services/SqliteService';

import {useRuntime} from './useRuntime';

interface StoredQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  | 'enabled'
  | 'subscribed'
  | 'placeholderData'
  | 'gcTime'
  | 'refetchInterval'
  | 'select'
> {
  queryKey: QueryKey;
  /** The query runs again after each commit that changes one of these tables. */
  tables: string[];
  read: (sql: SqlExecutor) => Promise<Data>;
}

export function useStoredQuery<Data>({
  tables,
  read,
  ...options
}: StoredQueryOptions<Data>): UseQueryResult<Data> {
  const {database} = useRuntime();
  // Reading again is cheap, and an unused result would come back outdated for one frame.
  return useQuery({
    gcTime: 0,
    ...options,
    meta: {tables},
    queryFn: () => read(database),
  });
}
