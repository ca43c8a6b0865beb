import dayjs from 'dayjs';

import type {TaskOptions} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import {editFeaturesInBulk} from './features/editFeaturesInBulk';
import {layerTable} from './layers';

export const RETENTION_DAY_COUNT = 30;

/** A layer, or the features of one layer that were deleted together. */
export interface DeletedItem {
  type: 'layer' | 'feature';
  /** `id` and `name` are those of the first of several features. */
  id: string;
  name: string;
  layerId: string;
  /** Null for a layer. */
  layerName: string | null;
  deletedAt: number;
  /** 1 for a layer. */
  featureCount: number;
}

/** What was deleted before the returned time can no longer be restored. */
export function getRetentionStart(now: number): number {
  return dayjs(now).subtract(RETENTION_DAY_COUNT, 'day').valueOf();
}

/** Newest first. The features of a deleted layer are not listed: they return with it. */
export function listDeletedItems(
  sql: SqlExecutor,
  projectId: string,
  limit: number,
): Promise<DeletedItem[]> {
  return sql.execute<DeletedItem>(
    `SELECT 'layer' AS type, id, name, id AS layerId, NULL AS layerName, deletedAt, 1 AS featureCount
     FROM layers WHERE projectId = ?1 AND deletedAt >= ?3
     UNION ALL
     SELECT 'feature', features.id, features.name, layerId, layerName, deletion.deletedAt, featureCount FROM (
       SELECT min(features.rowId) AS firstRowId, layers.name AS layerName, features.deletedAt, count(*) AS featureCount
       FROM layers JOIN features ON layerId = layers.id
       WHERE projectId = ?1 AND layers.deletedAt IS NULL AND features.deletedAt >= ?3
       GROUP BY layerId, features.deletedAt
     ) AS deletion JOIN features ON features.rowId = firstRowId
     ORDER BY 6 DESC, 3 LIMIT ?2`,
    [projectId, limit, getRetentionStart(Date.now())],
  );
}

export async function restoreDeletedItem(
  transaction: Transaction,
  {type, layerId, deletedAt}: DeletedItem,
  options?: TaskOptions,
): Promise<void> {
  if (type === 'layer') {
    return layerTable.restore(transaction, layerId);
  }
  const [{ids}] = await transaction.execute<{ids: string}>(
    'SELECT json_group_array(id) AS ids FROM features WHERE layerId = ? AND deletedAt = ?',
    [layerId, deletedAt],
  );
  await editFeaturesInBulk(
    transaction,
    JSON.parse(ids),
    {deletedAt: null},
    options,
  );
}
