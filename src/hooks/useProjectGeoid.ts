import {findProjectGeoid, geoidTable} from '@/database/geoids';
import type {Geoid} from '@/models/geoid';

import {useStoredQuery} from './useStoredQuery';

export function useProjectGeoid(projectId: string): Geoid | null {
  const {data} = useStoredQuery({
    queryKey: ['projectGeoid', projectId],
    tables: [geoidTable.rows.name],
    read: sql => findProjectGeoid(sql, projectId),
  });
  return data ?? null;
}
