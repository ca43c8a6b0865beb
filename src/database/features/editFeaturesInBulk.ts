import type {Feature} from '@/models/feature';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';

import type {Transaction} from '../AppDatabase';
import {ATTRIBUTE_FIELD_PREFIX} from '../fieldCodecs';
import {markProjectEdited, recordFieldEdits} from '../fieldVersions';
import {
  addToSpatialIndex,
  moveInSpatialIndex,
  removeFromSpatialIndex,
  reportFeatureChanges,
} from '../spatialIndex/updateSpatialIndex';
import {listFeaturesById} from './readFeatures';

const BATCH_SIZE = 500;
const PLAIN_FIELDS = ['layerId', 'folderId', 'deletedAt'] as const;

type BulkFields = Pick<Feature, (typeof PLAIN_FIELDS)[number] | 'attributes'>;

interface BulkRow extends BulkFields, Pick<Feature, 'id' | 'projectId'> {
  rowId: number;
}

interface BulkEdit {
  previous: BulkRow;
  next: BulkRow;
}

/** Leaves out the geometry, whose decoding would take most of the time. */
async function readBulkRows(
  transaction: Transaction,
  ids: string[],
): Promise<BulkRow[]> {
  const [{rows}] = await transaction.execute<{rows: string}>(
    `SELECT json_group_array(json_object('rowId', features.rowId, 'id', features.id, 'projectId', projectId,
       'layerId', layerId, 'folderId', folderId, 'deletedAt', features.deletedAt, 'attributes', json(attributes))) AS rows
     FROM features JOIN layers ON layers.id = layerId WHERE features.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return JSON.parse(rows);
}

function groupIdsByEditedField(edits: BulkEdit[]): Map<string, string[]> {
  const idsByField = new Map<string, string[]>();
  for (const {previous, next} of edits) {
    const fields: string[] = PLAIN_FIELDS.filter(
      field => previous[field] !== next[field],
    );
    if (previous.attributes !== next.attributes) {
      for (const key in {...previous.attributes, ...next.attributes}) {
        if (previous.attributes[key] !== next.attributes[key]) {
          fields.push(ATTRIBUTE_FIELD_PREFIX + key);
        }
      }
    }
    for (const field of fields) {
      const ids = idsByField.get(field) ?? [];
      ids.push(next.id);
      idsByField.set(field, ids);
    }
  }
  return idsByField;
}

async function updateIndex(
  transaction: Transaction,
  edits: BulkEdit[],
): Promise<void> {
  const deletedRowIds: number[] = [];
  const restoredIds: string[] = [];
  const movedRowIds: number[] = [];
  for (const {previous, next} of edits) {
    if (next.deletedAt !== null) {
      deletedRowIds.push(next.rowId);
    } else if (previous.deletedAt !== null) {
      restoredIds.push(next.id);
    } else if (
      previous.layerId !== next.layerId ||
      previous.folderId !== next.folderId
    ) {
      movedRowIds.push(next.rowId);
    }
  }
  await removeFromSpatialIndex(transaction, deletedRowIds);
  await moveInSpatialIndex(transaction, movedRowIds);
  await addToSpatialIndex(
    transaction,
    await listFeaturesById(transaction, restoredIds),
  );
}

async function storeEdits(
  transaction: Transaction,
  edits: BulkEdit[],
): Promise<void> {
  const rows = edits.map(({next}) => [
    next.rowId,
    next.layerId,
    next.folderId,
    next.deletedAt,
    next.attributes,
  ]);
  await reportFeatureChanges(
    transaction,
    edits.map(edit => edit.previous.rowId),
  );
  await transaction.execute(
    `UPDATE features SET updatedAt = ?, layerId = value ->> 1, folderId = value ->> 2,
       deletedAt = value ->> 3, attributes = value -> 4
     FROM json_each(?) WHERE features.rowId = value ->> 0`,
    [Date.now(), JSON.stringify(rows)],
  );
  await updateIndex(transaction, edits);
  const {projectId} = edits[0].next;
  for (const [field, ids] of groupIdsByEditedField(edits)) {
    await recordFieldEdits(transaction, projectId, ids, [field]);
  }
  await markProjectEdited(transaction, projectId);
}

/** A versioned edit of any number of one project's features, a batch to a statement. */
export async function editFeaturesInBulk(
  transaction: Transaction,
  ids: string[],
  getChanges: (feature: BulkFields) => Partial<BulkFields>,
  {signal, onProgress}: TaskOptions = {},
): Promise<void> {
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    throwIfCancelled(signal);
    onProgress?.(start / ids.length);
    const rows = await readBulkRows(
      transaction,
      ids.slice(start, start + BATCH_SIZE),
    );
    if (rows.length > 0) {
      await storeEdits(
        transaction,
        rows.map(row => ({previous: row, next: {...row, ...getChanges(row)}})),
      );
    }
  }
}
