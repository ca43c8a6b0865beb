import type {AttributeValue} from '@/models/attributeSchema';
import type {TaskOptions} from '@/models/task';
import {createTimeSlicer} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import {ATTRIBUTE_FIELD_PREFIX} from '../fieldCodecs';
import {recordFieldEdits} from '../fieldVersions';

const BATCH_SIZE = 2000;

/** One field of one layer. */
export interface FieldLocation {
  projectId: string;
  layerId: string;
  key: string;
}

type ValueRow = [
  rowId: number,
  id: string,
  deletedAt: number | null,
  value: AttributeValue,
];

export function toJsonPath(key: string): string {
  return `$."${key}"`;
}

/** Visits every answered value of the field, those of deleted features too, without reading a geometry. */
export async function visitFieldValues(
  sql: SqlExecutor,
  {layerId, key}: FieldLocation,
  visitBatch: (rows: ValueRow[]) => void | Promise<void>,
  {signal, onProgress}: TaskOptions = {},
): Promise<void> {
  const [{firstRowId, lastRowId}] = await sql.execute<{
    firstRowId: number | null;
    lastRowId: number | null;
  }>(
    'SELECT min(rowId) AS firstRowId, max(rowId) AS lastRowId FROM features WHERE layerId = ?',
    [layerId],
  );
  if (firstRowId === null || lastRowId === null) {
    return;
  }
  const slicer = createTimeSlicer(signal);
  for (let start = firstRowId; start <= lastRowId; start += BATCH_SIZE) {
    // `+layerId` makes SQLite read the range of rowIds instead of the layer's whole index.
    const [{rows}] = await sql.execute<{rows: string}>(
      `SELECT json_group_array(json_array(rowId, id, deletedAt, attributes -> ?1)) AS rows
       FROM features WHERE rowId >= ?2 AND rowId < ?3 AND +layerId = ?4 AND attributes ->> ?1 IS NOT NULL`,
      [toJsonPath(key), start, start + BATCH_SIZE, layerId],
    );
    await visitBatch(JSON.parse(rows));
    if (slicer.isSliceOver()) {
      onProgress?.((start - firstRowId) / (lastRowId - firstRowId + 1));
      await slicer.yieldToEventLoop();
    }
  }
}

/** Replaces each value of the field as a versioned edit. `mapValue` returns null to clear a value. */
export async function rewriteFieldValues(
  transaction: Transaction,
  location: FieldLocation,
  mapValue: (value: AttributeValue) => AttributeValue | null,
  options?: TaskOptions,
): Promise<void> {
  const {projectId, layerId, key} = location;
  const rewriteBatch = async (rows: ValueRow[]) => {
    const patchesByRowId: [number, object][] = [];
    const editedIds: string[] = [];
    for (const [rowId, id, , value] of rows) {
      const nextValue = mapValue(value);
      if (nextValue !== value) {
        patchesByRowId.push([rowId, {[key]: nextValue}]);
        editedIds.push(id);
      }
    }
    // A null in a JSON merge patch removes its key.
    await transaction.execute(
      `UPDATE features SET updatedAt = ?, attributes = json_patch(attributes, value -> 1)
       FROM json_each(?) WHERE features.rowId = value ->> 0`,
      [Date.now(), JSON.stringify(patchesByRowId)],
    );
    await recordFieldEdits(transaction, projectId, editedIds, [
      ATTRIBUTE_FIELD_PREFIX + key,
    ]);
  };
  await visitFieldValues(transaction, location, rewriteBatch, options);
  transaction.reportChange({table: 'features', layerId});
}

/** Returns the most frequent values of the field, as text. */
export async function listCommonFieldValues(
  sql: SqlExecutor,
  {layerId, key}: FieldLocation,
  limit: number,
): Promise<string[]> {
  const rows = await sql.execute<{text: string}>(
    `SELECT CAST(attributes ->> ? AS TEXT) AS text FROM features
     WHERE layerId = ? AND deletedAt IS NULL AND text != ''
     GROUP BY text ORDER BY count(*) DESC, text LIMIT ?`,
    [toJsonPath(key), layerId, limit],
  );
  return rows.map(row => row.text);
}

/** Returns the keys of the attributes that any of the features has a value for. */
export async function listAnsweredKeys(
  sql: SqlExecutor,
  featureIds: string[],
): Promise<string[]> {
  const rows = await sql.execute<{key: string}>(
    `SELECT DISTINCT attribute.key FROM features, json_each(attributes) AS attribute
     WHERE features.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(featureIds)],
  );
  return rows.map(row => row.key);
}
