import type {Transaction} from '@/database/AppDatabase';
import {areValuesEqual} from '@/database/fieldCodecs';
import {markProjectEdited, recordFieldEdits} from '@/database/fieldVersions';
import {projectTable} from '@/database/projects';
import {
  appendToUndoLog,
  beginUndoLog,
  finishUndoLog,
} from '@/database/replication/mergeUndoLog';
import type {Reference} from '@/database/replication/references';
import {
  clearDanglingReferences,
  findExistingIds,
  listReferences,
} from '@/database/replication/references';
import type {ReplicaChange} from '@/database/replication/replicas';
import {getDeletedAt, storeReplicas} from '@/database/replication/replicas';
import type {ReplicatedTable} from '@/database/replication/ReplicatedTable';
import {copyUnknownTombstones} from '@/database/replication/tombstones';
import type {TaskOptions} from '@/models/task';
import {mapInSlices} from '@/models/task';
import {UserError} from '@/models/UserError';

import {breakFolderCycles} from './breakFolderCycles';
import type {FieldConflict, MergeSide} from './mergeReplicas';
import {mergeReplicas} from './mergeReplicas';
import {getConflictKey} from './previewMerge';
import type {IdentifiedPair, MergeSources} from './visitMergePages';
import {visitMergePages} from './visitMergePages';

/** The user's choice for each `MergeConflict.key`. */
export type MergeChoices = Record<string, MergeSide>;

interface MergedChange extends ReplicaChange {
  conflicts: FieldConflict[];
}

function mergePair(
  table: ReplicatedTable,
  pair: IdentifiedPair,
  choices: MergeChoices,
): MergedChange {
  const {replica, conflicts} = mergeReplicas(table.codec, pair, ({field}) => {
    const side = choices[getConflictKey(pair.id, field)];
    if (!side) {
      throw new UserError('archive:errors.changedSincePreview');
    }
    return side;
  });
  return {id: pair.id, previous: pair.local, next: replica, conflicts};
}

/** An entity whose layer or feature has been purged on this phone cannot get a row, so it becomes a tombstone. */
async function replaceOrphans(
  transaction: Transaction,
  references: Reference[],
  table: ReplicatedTable,
  changes: MergedChange[],
): Promise<void> {
  for (const {column, parentTableName} of references.filter(
    each => each.isRequired && each.table === table,
  )) {
    const getParentId = (change: MergedChange) =>
      change.next.entity && Reflect.get(change.next.entity, column);
    const parentIds = await findExistingIds(transaction, parentTableName, [
      ...new Set(changes.map(getParentId)),
    ]);
    for (const change of changes) {
      const parentId = getParentId(change);
      if (parentId && !parentIds.has(parentId)) {
        change.next = change.previous.entity
          ? change.previous
          : {
              ...change.next,
              entity: null,
              tombstone: {deletedAt: getDeletedAt(change.next)},
            };
      }
    }
  }
}

function isEffective({previous, next}: ReplicaChange): boolean {
  return (
    previous.entity !== next.entity ||
    !areValuesEqual(previous.tombstone, next.tombstone) ||
    !areValuesEqual(previous.versions, next.versions)
  );
}

/** Merges the archive's project into the phone's database, or adds it if it is not there. */
export async function applyMerge(
  transaction: Transaction,
  sources: Omit<MergeSources, 'local'>,
  choices: MergeChoices,
  options: TaskOptions = {},
): Promise<void> {
  const {projectId, archive} = sources;
  const isUndoable = (await projectTable.find(transaction, projectId)) !== null;
  const references = await listReferences(transaction);
  let hasChanges = false;
  await transaction.execute('PRAGMA defer_foreign_keys = ON');

  await visitMergePages(
    {...sources, local: transaction},
    options,
    async (table, pairs) => {
      const mergedChanges = await mapInSlices(pairs, pair =>
        mergePair(table, pair, choices),
      );
      await replaceOrphans(transaction, references, table, mergedChanges);
      const changes = mergedChanges.filter(
        change => change.conflicts.length > 0 || isEffective(change),
      );
      if (changes.length === 0) {
        return;
      }
      if (isUndoable && !hasChanges) {
        await beginUndoLog(transaction, projectId);
      }
      hasChanges = true;
      await storeReplicas(transaction, projectId, table, changes);
      if (isUndoable) {
        await appendToUndoLog(transaction, projectId, table, changes);
      }
      for (const {id, conflicts} of changes.filter(
        change => change.conflicts.length > 0,
      )) {
        await recordFieldEdits(
          transaction,
          projectId,
          [id],
          conflicts.map(conflict => conflict.field),
        );
      }
    },
  );

  await copyUnknownTombstones(archive, transaction, projectId);
  if (hasChanges) {
    await clearDanglingReferences(transaction, projectId);
    await breakFolderCycles(transaction, projectId);
    await finishUndoLog(transaction, projectId);
    await markProjectEdited(transaction, projectId);
  }
}
