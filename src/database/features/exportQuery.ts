import type {FeatureFields} from '@/models/feature';
import type {WkbView} from '@/models/wkbView';
import {createWkbView} from '@/models/wkbView';
import type {SqlExecutor} from '@/services/SqliteService';

import type {FeatureFilter, FeatureSelection} from './featureFilter';
import {createSelectionCondition} from './featureFilter';
import {decodeObservations} from './observationsJson';

const PAGE_FEATURE_COUNT = 5000;
const MAX_BATCH_FEATURE_COUNT = 500;
const MAX_BATCH_BYTE_COUNT = 256_000;
/** ASCII's record separator, which JSON cannot contain. */
const OBSERVATIONS_SEPARATOR = '\x1e';

export interface SelectedFeature extends Omit<
  FeatureFields,
  'layerId' | 'icon' | 'geometry'
> {
  rowId: number;
  /** Views this batch's own copy of the bytes, which the visitor may change. */
  geometry: WkbView | null;
}

export interface PhotoFile {
  layerId: string;
  featureRowId: number;
  /** Relative to the project directory. */
  path: string;
}

/** Returns the files of the selected features' photos, oldest first. A drawn-on copy follows its original. */
export async function listPhotoFiles(
  sql: SqlExecutor,
  layerIds: string[],
  selection: FeatureSelection,
): Promise<PhotoFile[]> {
  const {expression, parameters} = createSelectionCondition(selection);
  const [{json}] = await sql.execute<{json: string}>(
    `SELECT json_group_array(json_object('layerId', layerId, 'featureRowId', features.rowId, 'path', file.value)
       ORDER BY photos.createdAt, photos.rowid, file.key) AS json
     FROM photos CROSS JOIN features ON features.id = photos.featureId
     CROSS JOIN json_each(json_array(filePath, annotatedPath)) AS file
     WHERE photos.deletedAt IS NULL AND file.value IS NOT NULL
       AND +layerId IN (SELECT value FROM json_each(?)) AND ${expression}`,
    [JSON.stringify(layerIds), ...parameters],
  );
  return JSON.parse(json);
}

type FeatureRecord = [
  wkbByteCount: number | null,
  rowId: number,
  folderId: SelectedFeature['folderId'],
  kind: SelectedFeature['kind'],
  name: string,
  note: string,
  color: SelectedFeature['color'],
  strokeWidth: SelectedFeature['strokeWidth'],
  radiusM: SelectedFeature['radiusM'],
  hasObservations: 0 | 1,
  vertexTimes: SelectedFeature['vertexTimes'],
];

/** A batch crosses the native bridge as text and one blob, which is several times faster than as rows. */
interface EncodedBatch {
  records: string;
  /** Apart from `records`, which spares SQLite from parsing them. */
  attributes: string;
  /** Apart from `records`, since those of a long track must be parsed in time slices. */
  observations: string | null;
  wkbs: Uint8Array | null;
}

async function readBatch(
  sql: SqlExecutor,
  rowIds: number[],
): Promise<EncodedBatch> {
  const [batch] = await sql.execute<EncodedBatch>(
    `SELECT json_group_array(json_array(length(wkb), features.rowId, folderId, kind, name, note, color, strokeWidth,
         radiusM, observations IS NOT NULL, json(vertexTimes))) AS records,
       '[' || coalesce(group_concat(attributes), '') || ']' AS attributes,
       group_concat(observations, ?2) AS observations,
       CAST(group_concat(wkb, '') AS BLOB) AS wkbs
     FROM json_each(?1) AS selected
     CROSS JOIN features ON features.rowId = selected.value
     LEFT JOIN featureGeometries ON featureGeometries.rowId = selected.value`,
    [JSON.stringify(rowIds), OBSERVATIONS_SEPARATOR],
  );
  return batch;
}

async function decodeBatch(batch: EncodedBatch): Promise<SelectedFeature[]> {
  const records: FeatureRecord[] = JSON.parse(batch.records);
  const attributes: SelectedFeature['attributes'][] = JSON.parse(
    batch.attributes,
  );
  const observations: SelectedFeature['observations'][] = [];
  for (const text of batch.observations?.split(OBSERVATIONS_SEPARATOR) ?? []) {
    observations.push(await decodeObservations(text));
  }
  const {wkbs} = batch;
  const view = wkbs && new DataView(wkbs.buffer, wkbs.byteOffset, wkbs.length);
  let observedCount = 0;
  let offset = 0;
  return records.map((record, index) => {
    const start = offset;
    offset += record[0] ?? 0;
    return {
      rowId: record[1],
      folderId: record[2],
      kind: record[3],
      name: record[4],
      note: record[5],
      color: record[6],
      strokeWidth: record[7],
      radiusM: record[8],
      attributes: attributes[index],
      observations: record[9] ? observations[observedCount++] : null,
      vertexTimes: record[10],
      geometry: view && offset > start ? createWkbView(view, start) : null,
    };
  });
}

/** Returns the rowIds of each batch, in insertion order. A batch is bounded in features and in bytes. */
async function listPageBatches(
  sql: SqlExecutor,
  filter: FeatureFilter,
  afterRowId: number,
): Promise<number[][]> {
  const {expression, parameters} = createSelectionCondition(filter);
  const [{sizes}] = await sql.execute<{sizes: string}>(
    `SELECT json_group_array(json_array(rowId, byteCount)) AS sizes FROM (
       SELECT features.rowId, coalesce(length(wkb), 0) + octet_length(attributes) + octet_length(note)
         + coalesce(octet_length(observations), 0) AS byteCount
       FROM features LEFT JOIN featureGeometries USING (rowId)
       WHERE layerId = ? AND features.rowId > ? AND ${expression}
       ORDER BY features.rowId LIMIT ${PAGE_FEATURE_COUNT})`,
    [filter.layerId, afterRowId, ...parameters],
  );
  const page: [rowId: number, byteCount: number][] = JSON.parse(sizes);
  const batches: number[][] = [];
  let batch: number[] = [];
  let byteCount = Infinity;
  for (let index = 0; index < page.length; index++) {
    if (
      batch.length === MAX_BATCH_FEATURE_COUNT ||
      byteCount >= MAX_BATCH_BYTE_COUNT
    ) {
      batch = [];
      batches.push(batch);
      byteCount = 0;
    }
    batch.push(page[index][0]);
    byteCount += page[index][1];
  }
  return batches;
}

/** Visits the features in insertion order. SQLite reads each batch while the previous one is visited. */
export async function forEachFeatureBatch(
  sql: SqlExecutor,
  filter: FeatureFilter,
  visitBatch: (features: SelectedFeature[]) => Promise<void>,
): Promise<void> {
  let previous: EncodedBatch | null = null;
  const visitPrevious = async () => {
    // A query starts in a microtask, which must run before decoding occupies the thread.
    await Promise.resolve();
    if (previous) {
      await visitBatch(await decodeBatch(previous));
    }
  };
  let batches = await listPageBatches(sql, filter, 0);
  while (batches.length > 0) {
    for (const rowIds of batches) {
      const reading = readBatch(sql, rowIds);
      const visiting = visitPrevious();
      // After a failure of either, the caller cleans up only when the other has ended too.
      await Promise.allSettled([reading, visiting]);
      await visiting;
      previous = await reading;
    }
    batches = await listPageBatches(
      sql,
      filter,
      Math.max(...batches[batches.length - 1]),
    );
  }
  await visitPrevious();
}
