import type {Photo} from '@/models/photo';
import {photoSchema} from '@/models/photo';
import type {SqlExecutor} from '@/services/SqliteService';

import {SharedTable} from './SharedTable';

export const photoTable = new SharedTable<Photo>({
  name: 'photos',
  schema: photoSchema,
});

export function listFeaturePhotos(
  sql: SqlExecutor,
  featureIds: string[],
): Promise<Photo[]> {
  return photoTable.rows.select(
    sql,
    `WHERE featureId IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL
     ORDER BY createdAt, rowid`,
    [JSON.stringify(featureIds)],
  );
}
