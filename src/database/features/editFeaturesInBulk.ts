import type {Attributes} from '@/models/attributeSchema';
import type {Feature} from '@/models/feature';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';
import type {SqlValue} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import {ID_LIST_CLAUSE} from '../EntityTable';
import {ATTRIBUTE_FIELD_PREFIX} from '../fieldCodecs';
import {markProjectEdited, recordFieldEdits} from '../fieldVersions';
import {
  addToSpatialIndex,
  moveInSpatialIndex,
  removeFromSpatialIndex,
  reportFeatureChanges,
} from '../spatialIndex/updateSpatialIndex';
import {selectFeatureShapes} from './readFeatures';

const BATCH_SIZE = 1000;
const COLUMNS = ['layerId', 'folderId', 'deletedAt'] as const;
const ROW_ID_LIST_CLAUSE =
  'WHERE features.rowId IN (SELECT value FROM json_each(?))';

type Column = (typeof COLUMNS)[number];

export interface BulkChanges extends Partial<Pick<Feature, Column>> {
  mapAttributes?: (attributes: Attributes) => Attributes;
}

async function updateIndex(
  transaction: Transaction,
  rowIds: number[],
  column: Column,
  value: SqlValue,
): Promise<void> {
  if (column !== 'deletedAt') {
    await moveInSpatialIndex(transaction, rowIds);
  } else if (value !== null) {
    await removeFromSpatialIndex(transaction, rowIds);
  } else {
    await addToSpatialIndex(
      transaction,
      await selectFeatureShapes(transaction, ROW_ID_LIST_CLAUSE, [
        JSON.stringify(rowIds),
      ]),
    );
  }
}

async function setColumn(
  transaction: Transaction,
  projectId: string,
  ids: string[],
  column: Column,
  value: SqlValue,
): Promise<void> {
  const [changed] = await transaction.execute<{rowIds: string; ids: string}>(
    `SELECT json_group_array(rowId) AS rowIds, json_group_array(id) AS ids
     FROM features ${ID_LIST_CLAUSE} AND ${column} IS NOT ?`,
    [JSON.stringify(ids), value],
  );
  const rowIds: number[] = JSON.parse(changed.rowIds);
  await reportFeatureChanges(transaction, rowIds);
  await transaction.execute(
    `UPDATE features SET updatedAt = ?, ${column} = ? ${ROW_ID_LIST_CLAUSE}`,
    [Date.now(), value, changed.rowIds],
  );
  await updateIndex(transaction, rowIds, column, value);
  await recordFieldEdits(transaction, projectId, JSON.parse(changed.ids), [
    column,
  ]);
}

async function rewriteAttributes(
  transaction: Transaction,
  projectId: string,
  ids: string[],
  mapAttributes: (attributes: Attributes) => Attributes,
): Promise<void> {
  const [{json}] = await transaction.execute<{json: string}>(
    `SELECT json_group_array(json_array(rowId, id, json(attributes))) AS json FROM features ${ID_LIST_CLAUSE}`,
    [JSON.stringify(ids)],
  );
  const rows: [rowId: number, id: string, Attributes][] = JSON.parse(json);
  const attributesByRowId: Record<number, Attributes> = {};
  const idsByEditedKey = new Map<string, string[]>();
  for (const [rowId, id, previous] of rows) {
    const next = mapAttributes(previous);
    for (const key in {...previous, ...next}) {
      if (previous[key] !== next[key]) {
        const editedIds = idsByEditedKey.get(key) ?? [];
        editedIds.push(id);
        idsByEditedKey.set(key, editedIds);
        attributesByRowId[rowId] = next;
      }
    }
  }
  await transaction.execute(
    'UPDATE features SET updatedAt = ?, attributes = value FROM json_each(?) WHERE features.rowId = CAST(key AS INTEGER)',
    [Date.now(), JSON.stringify(attributesByRowId)],
  );
  await reportFeatureChanges(
    transaction,
    Object.keys(attributesByRowId).map(Number),
  );
  for (const [key, editedIds] of idsByEditedKey) {
    await recordFieldEdits(transaction, projectId, editedIds, [
      ATTRIBUTE_FIELD_PREFIX + key,
    ]);
  }
}

async function editBatch(
  transaction: Transaction,
  ids: string[],
  changes: BulkChanges,
): Promise<void> {
  const [layer] = await transaction.execute<{projectId: string}>(
    `SELECT projectId FROM layers WHERE id = (SELECT layerId FROM features ${ID_LIST_CLAUSE})`,
    [JSON.stringify(ids)],
  );
  if (!layer) {
    return;
  }
  const {projectId} = layer;
  for (const column of COLUMNS) {
    const value = changes[column];
    if (value !== undefined) {
      await setColumn(transaction, projectId, ids, column, value);
    }
  }
  if (changes.mapAttributes) {
    await rewriteAttributes(transaction, projectId, ids, changes.mapAttributes);
  }
  await markProjectEdited(transaction, projectId);
}

/** A versioned edit of any number of one project's features. It reads a geometry only to restore its feature. */
export async function editFeaturesInBulk(
  transaction: Transaction,
  ids: string[],
  changes: BulkChanges,
  {signal, onProgress}: TaskOptions = {},
): Promise<void> {
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    throwIfCancelled(signal);
    onProgress?.(start / ids.length);
    await editBatch(transaction, ids.slice(start, start + BATCH_SIZE), changes);
  }
}
