import type {UseQueryResult} from '@tanstack/react-query';

import {folderTable} from '@/database/folders';
import type {FolderNode} from '@/survey/forms/folderTree';
import {listFolderTree} from '@/survey/forms/folderTree';

import {useStoredQuery} from './useStoredQuery';

export function useFolderTree(projectId: string): UseQueryResult<FolderNode[]> {
  return useStoredQuery({
    queryKey: ['folderTree', projectId],
    tables: ['folders'],
    read: async sql => listFolderTree(await folderTable.list(sql, projectId)),
  });
}
