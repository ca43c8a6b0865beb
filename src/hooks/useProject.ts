import type {UseQueryResult} from '@tanstack/react-query';

import {projectTable} from '@/database/projects';
import type {Project} from '@/models/project';

import {useStoredQuery} from './useStoredQuery';

export function useProject(projectId: string): UseQueryResult<Project> {
  return useStoredQuery({
    queryKey: ['project', projectId],
    tables: ['projects'],
    read: sql => projectTable.get(sql, projectId),
  });
}
