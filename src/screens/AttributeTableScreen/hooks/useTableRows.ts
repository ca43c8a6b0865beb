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

/** The page that holds a row. Only the first one comes with its rows. */
export interface TablePage {
  rowIds: number[];
  rows?: TableRow[];
}

export function getTablePage(
  {rowIds, firstPageQuery}: TableRows,
  index: number,
): TablePage {
  const start = index - (index % TABLE_PAGE_SIZE);
  return {
    rowIds: rowIds.slice(start, start + TABLE_PAGE_SIZE),
    rows: start === 0 ? firstPageQuery.data : undefined,
  };
}

/** The rows of a page share one query. */
export function useTableRow(
  page: TablePage,
  rowId: number,
): TableRow | undefined {
  const {data} = useStoredQuery({
    queryKey: ['tablePage', page.rowIds.join()],
    tables: ['features'],
    enabled: page.rows === undefined,
    gcTime: PAGE_CACHE_TIME_MS,
    read: sql => readTableRows(sql, page.rowIds),
  });
  return (page.rows ?? data)?.find(row => row.rowId === rowId);
}
