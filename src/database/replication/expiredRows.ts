import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import {layerTable} from '../layers';
import {projectTable} from '../projects';
import {clearUndoLog} from './mergeUndoLog';
import type {ReplicatedTable} from './ReplicatedTable';
import {REPLICATED_TABLES, replicatedFeatures} from './replicatedTables';
import {purgeEntities} from './tombstones';

const BATCH_SIZE = 1000;
/**
 * A layer gets this deletion time once its purge has begun, so that no clock can offer the rest of
 * it for restoring. It is also the earliest time that expires: 0 marks the folders of a running import.
 */
const PURGING_DELETED_AT = 1;
const IS_EXPIRED = `deletedAt >= ${PURGING_DELETED_AT} AND deletedAt < ?2`;
const IS_EXPIRED_LAYER = `projectId = ?1 AND ${IS_EXPIRED}`;

interface ExpiredBatch {
  table: ReplicatedTable;
  ids: string[];
}

/** The features of an expired layer come first, since there can be any number of them. */
const EXPIRY_CONDITIONS: [ReplicatedTable, string][] = [
  [
    replicatedFeatures,
    `layerId IN (SELECT id FROM layers WHERE ${IS_EXPIRED_LAYER})`,
  ],
  ...REPLICATED_TABLES.filter(table => table.name !== projectTable.name).map(
    (table): [ReplicatedTable, string] => [
      table,
      `${table.getProjectCondition('main')} AND ${IS_EXPIRED}`,
    ],
  ),
];

/** Returns the project's next rows to purge, or null if there are none. */
export async function findExpiredBatch(
  sql: SqlExecutor,
  projectId: string,
  deletedBefore: number,
): Promise<ExpiredBatch | null> {
  for (const [table, condition] of EXPIRY_CONDITIONS) {
    const [{json}] = await sql.execute<{json: string}>(
      `SELECT json_group_array(id) AS json
       FROM (SELECT id FROM ${table.name} WHERE ${condition} LIMIT ${BATCH_SIZE})`,
      [projectId, deletedBefore],
    );
    const ids: string[] = JSON.parse(json);
    if (ids.length > 0) {
      return {table, ids};
    }
  }
  return null;
}

export async function purgeExpiredBatch(
  transaction: Transaction,
  projectId: string,
  deletedBefore: number,
): Promise<void> {
  const batch = await findExpiredBatch(transaction, projectId, deletedBefore);
  if (!batch) {
    return;
  }
  await transaction.execute(
    `UPDATE ${layerTable.rows.name} SET deletedAt = ${PURGING_DELETED_AT} WHERE ${IS_EXPIRED_LAYER}`,
    [projectId, deletedBefore],
  );
  await purgeEntities(transaction, projectId, batch.table, batch.ids);
  // The states before the last merge may refer to the purged rows.
  await clearUndoLog(transaction, projectId);
}
