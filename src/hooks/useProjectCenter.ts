import {getProjectBounds} from '@/database/spatialIndex/queryFeatures';
import {getAreaCenter} from '@/geodesy/systemProperties';
import type {Position} from '@/models/geometry';

import {useStoredQuery} from './useStoredQuery';

/** The middle of the project's features; null while it loads and without features. */
export function useProjectCenter(projectId: string): Position | null {
  const query = useStoredQuery({
    queryKey: ['projectCenter', projectId],
    tables: ['layers', 'features'],
    async read(sql) {
      const bounds = await getProjectBounds(sql, projectId);
      return bounds && getAreaCenter(bounds);
    },
  });
  return query.data ?? null;
}
