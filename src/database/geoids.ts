import type {Geoid} from '@/models/geoid';
import {geoidSchema} from '@/models/geoid';
import type {SqlExecutor} from '@/services/SqliteService';

import {SharedTable} from './SharedTable';

export const geoidTable = new SharedTable<Geoid>({
  name: 'geoids',
  schema: geoidSchema,
});

/** A merge can leave a project with two geoids; the newer one applies. */
export async function findProjectGeoid(
  sql: SqlExecutor,
  projectId: string,
): Promise<Geoid | null> {
  return (await geoidTable.list(sql, projectId)).pop() ?? null;
}
