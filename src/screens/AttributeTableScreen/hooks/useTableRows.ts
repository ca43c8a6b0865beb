import type {UseQueryResult} from '@tanstack/react-query';
import {keepPreviousData, useQuery} from '@tanstack/react-query';

import type {TableQuery, TableRow} from '@/database/features/tableQuery';
import {
  listTableRowIds,
  readFirstTablePage,
  readTableRows,
  TABLE_PAGE_SIZE,
} from '@/database/features/tableQuery';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredQuery} from '@/hooks/useStoredQuery';

// A page that has scrolled out of view is dropped after this.
const PAGE_CACHE_TIME_MS = 2000;

export interface TableRows {
  firstPageQuery: UseQueryResult<TableRow[]>;
  /** The first page's keys until the rest are ordered. */
  rowIds: number[];
  /** Null until the whole layer has been searched. */
  matchCount: number | null;
}

/** Shows the first page as soon as it is found, then orders the keys of all matching rows. */
export function useTableRows(query: TableQuery): TableRows {
  const {database} = useRuntime();
  const firstPageQuery = useStoredQuery({
    queryKey: ['tableFirstPage', query],
    tables: ['features'],
    placeholderData: keepPreviousData,
    read: sql => readFirstTablePage(sql, query),
  });
  const {data: allRowIds} = useQuery({
    queryKey: ['tableRowIds', query],
    meta: {tables: ['features']},
    queryFn: () => listTableRowIds(database, query),
    enabled: firstPageQuery.isSuccess && !firstPageQuery.isPlaceholderData,
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
  });
  return {
    firstPageQuery,
    rowIds: allRowIds ?? firstPageQuery.data?.map(row => row.rowId) ?? [],
    matchCount: allRowIds?.length ?? null,
  };
}

/** Reads the page that holds the row at `index`. The rows of a page share one query. */
export function useTableRow(
  {rowIds, firstPageQuery}: TableRows,
  index: number,
): TableRow | undefined {
  const pageStart = index - (index % TABLE_PAGE_SIZE);
  const pageRowIds = rowIds.slice(pageStart, pageStart + TABLE_PAGE_SIZE);
  const {data: laterPage} = useStoredQuery({
    queryKey: ['tablePage', pageRowIds.join()],
    tables: ['features'],
    enabled: pageStart > 0,
    gcTime: PAGE_CACHE_TIME_MS,
    read: sql => readTableRows(sql, pageRowIds),
  });
  const page = pageStart > 0 ? laterPage : firstPageQuery.data;
  return page?.find(row => row.rowId === rowIds[index]);
}
