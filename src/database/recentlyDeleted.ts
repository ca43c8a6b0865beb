import dayjs from 'dayjs';

import type {SqlExecutor} from '@/services/SqliteService';

export const RETENTION_DAY_COUNT = 30;

export interface DeletedItem {
  type: 'layer' | 'feature';
  id: string;
  name: string;
  /** Null for a layer. */
  layerName: string | null;
  deletedAt: number;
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
    `SELECT 'layer' AS type, id, name, NULL AS layerName, deletedAt FROM layers
     WHERE projectId = ?1 AND deletedAt >= ?3
     UNION ALL
     SELECT 'feature', features.id, features.name, layers.name, features.deletedAt
     FROM layers JOIN features ON layerId = layers.id
     WHERE projectId = ?1 AND layers.deletedAt IS NULL AND features.deletedAt >= ?3
     ORDER BY 5 DESC, 3 LIMIT ?2`,
    [projectId, limit, getRetentionStart(Date.now())],
  );
}
