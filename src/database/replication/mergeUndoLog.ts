import {mapInSlices} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import {insertRows} from '../insertRows';
import type {Replica, ReplicaChange} from './replicas';
import {
  createUnknownReplica,
  isKnown,
  readReplicas,
  REPLICA_PAGE_SIZE,
} from './replicas';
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

/** Leaves out the large values that the merge keeps, such as the geometry of a renamed track. */
function encodePreviousState(
  {largeProperties}: ReplicatedTable,
  {previous, next}: ReplicaChange,
): string | null {
  if (!previous.entity || !next.entity) {
    return isKnown(previous) ? JSON.stringify(previous) : null;
  }
  const entity: Record<string, unknown> = {...previous.entity};
  for (const property of largeProperties) {
    if (entity[property] === Reflect.get(next.entity, property)) {
      entity[property] = undefined;
    }
  }
  return JSON.stringify({...previous, entity});
}

export async function appendToUndoLog(
  transaction: Transaction,
  projectId: string,
  table: ReplicatedTable,
  changes: ReplicaChange[],
): Promise<void> {
  await insertRows(
    transaction,
    'mergeUndoEntries',
    ['projectId', 'tableName', 'entityId', 'previousState'],
    await mapInSlices(changes, change => [
      projectId,
      table.name,
      change.id,
      encodePreviousState(table, change),
    ]),
    'ON CONFLICT DO NOTHING',
  );
}

/** Returns one page of the changes that undo the merge, without the entities that were edited after it. */
export async function listUndoChanges(
  sql: SqlExecutor,
  projectId: string,
  table: ReplicatedTable,
  afterId: string,
): Promise<ReplicaChange[]> {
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
  const replicas = await readReplicas(
    sql,
    projectId,
    table,
    rows.map(row => row.entityId),
  );
  return rows.map(({entityId, previousState}, index) => {
    const current = replicas[index];
    const restored: Replica =
      previousState === null
        ? createUnknownReplica()
        : JSON.parse(previousState);
    const entity = restored.entity && {...current.entity, ...restored.entity};
    return {id: entityId, previous: current, next: {...restored, entity}};
  });
}
