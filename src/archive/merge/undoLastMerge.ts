import type {Transaction} from '@/database/AppDatabase';
import {markProjectEdited} from '@/database/fieldVersions';
import {
  clearUndoLog,
  listUndoChanges,
} from '@/database/replication/mergeUndoLog';
import {
  findReferencedIds,
  listReferences,
} from '@/database/replication/references';
import type {ReplicaChange} from '@/database/replication/replicas';
import {storeReplicas} from '@/database/replication/replicas';
import type {ReplicatedTable} from '@/database/replication/ReplicatedTable';
import {REPLICATED_TABLES} from '@/database/replication/replicatedTables';
import type {StorageContext} from '@/runtime/AppContext';

import {removeRowsAndFiles} from '../removeRowsAndFiles';
import {breakFolderCycles} from './breakFolderCycles';

/** Removing a row would take along the rows that were put into it after the merge. */
async function omitReferencedRemovals(
  transaction: Transaction,
  table: ReplicatedTable,
  changes: ReplicaChange[],
): Promise<ReplicaChange[]> {
  const removedIds = changes
    .filter(change => !change.next.entity)
    .map(change => change.id);
  const referencedIds = new Set<string>();
  for (const reference of await listReferences(transaction)) {
    if (reference.parentTableName === table.name && reference.table !== table) {
      (await findReferencedIds(transaction, reference, removedIds)).forEach(
        id => referencedIds.add(id),
      );
    }
  }
  return changes.filter(change => !referencedIds.has(change.id));
}

async function revertRows(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  for (const table of [...REPLICATED_TABLES].reverse()) {
    let changes = await listUndoChanges(transaction, projectId, table, '');
    while (changes.length > 0) {
      await storeReplicas(
        transaction,
        projectId,
        table,
        await omitReferencedRemovals(transaction, table, changes),
      );
      changes = await listUndoChanges(
        transaction,
        projectId,
        table,
        changes[changes.length - 1].id,
      );
    }
  }
  await breakFolderCycles(transaction, projectId);
  await clearUndoLog(transaction, projectId);
  await markProjectEdited(transaction, projectId);
}

/** Returns everything that the last merge changed to its earlier state, apart from what was edited since. */
export function undoLastMerge(
  context: StorageContext,
  projectId: string,
): Promise<void> {
  return context.database.runExclusiveJob(() =>
    removeRowsAndFiles(context, projectId, transaction =>
      revertRows(transaction, projectId),
    ),
  );
}
