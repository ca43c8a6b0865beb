import type {UseQueryResult} from '@tanstack/react-query';
import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';

import type {DeletedItem} from '@/database/recentlyDeleted';
import {listDeletedItems} from '@/database/recentlyDeleted';
import {useStoredQuery} from '@/hooks/useStoredQuery';

const PAGE_SIZE = 200;

export function useDeletedItems(projectId: string): {
  query: UseQueryResult<DeletedItem[]>;
  loadMore: () => void;
} {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useStoredQuery({
    queryKey: ['deletedItems', projectId, limit],
    tables: ['features', 'layers'],
    placeholderData: keepPreviousData,
    read: sql => listDeletedItems(sql, projectId, limit),
  });
  return {
    query,
    loadMore: () =>
      setLimit(query.data?.length === limit ? limit + PAGE_SIZE : limit),
  };
}
