import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import {insertRows} from '../insertRows';
import type {Replica, ReplicaChange} from './replicas';
import {createUnknownReplica, isKnown, REPLICA_PAGE_SIZE} from './replicas';
import type {ReplicatedTable} from './ReplicatedTable';

export async function listLastMergeTimes(
  sql: SqlExecutor,
): Promise<Record<string, number>> {
  const rows = await sql.execute<{projectId: string; mergedAt: number}>(
    'SELECT projectId, mergedAt FROM lastMerges',
  );
  return Object.fromEntries(rows.map(row => [row.projectId, row.mergedAt]));
}

export async function clearUndoLog(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM lastMerges WHERE projectId = ?', [
    projectId,
  ]);
  transaction.reportChange({table: 'lastMerges'});
}

export async function beginUndoLog(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  await clearUndoLog(transaction, projectId);
  await transaction.execute(
    'INSERT INTO lastMerges (projectId, mergedAt, editCounter) VALUES (?, ?, 0)',
    [projectId, Date.now()],
  );
}

/** Edits up to here, which include the merge's own conflict resolutions, are part of the merge. */
export async function finishUndoLog(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  await transaction.execute(
    'UPDATE lastMerges SET editCounter = (SELECT editCounter FROM device) WHERE projectId = ?',
    [projectId],
  );
}

export async function appendToUndoLog(
  transaction: Transaction,
  projectId: string,
  table: ReplicatedTable,
  changes: Pick<ReplicaChange, 'id' | 'previous'>[],
): Promise<void> {
  await insertRows(
    transaction,
    'mergeUndoEntries',
    ['projectId', 'tableName', 'entityId', 'previousState'],
    changes.map(({id, previous}) => [
      projectId,
      table.name,
      id,
      isKnown(previous) ? JSON.stringify(previous) : null,
    ]),
    'ON CONFLICT DO NOTHING',
  );
}

/** Returns one page of the states before the merge, without the entities that were edited after it. */
export async function listUndoEntries(
  sql: SqlExecutor,
  projectId: string,
  table: ReplicatedTable,
  afterId: string,
): Promise<{id: string; replica: Replica}[]> {
  const rows = await sql.execute<{
    entityId: string;
    previousState: string | null;
  }>(
    `SELECT entityId, previousState FROM mergeUndoEntries AS entry JOIN lastMerges USING (projectId)
     WHERE projectId = ?1 AND tableName = ?2 AND entityId > ?3 AND NOT EXISTS (
       SELECT 1 FROM fieldVersions, json_each(vector) AS edit
       WHERE fieldVersions.projectId = ?1 AND fieldVersions.entityId = entry.entityId
         AND edit.key = (SELECT id FROM device) AND edit.value > lastMerges.editCounter)
     ORDER BY entityId LIMIT ?4`,
    [projectId, table.name, afterId, REPLICA_PAGE_SIZE],
  );
  return rows.map(({entityId, previousState}) => ({
    id: entityId,
    replica:
      previousState === null
        ? createUnknownReplica()
        : JSON.parse(previousState),
  }));
}
