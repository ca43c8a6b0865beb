import type {FeatureFields} from '@/models/feature';
import type {Photo} from '@/models/photo';
import {decodeWkb} from '@/models/wkb';
import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

import {photoTable} from '../photos';
import {decodeObservations} from './observationsJson';

const PAGE_FEATURE_COUNT = 5000;
const MAX_BATCH_FEATURE_COUNT = 400;
const MAX_BATCH_WKB_BYTE_COUNT = 64_000;
/** ASCII's record separator, which JSON cannot contain. */
const OBSERVATIONS_SEPARATOR = '\x1e';

/** A feature must meet every condition that is present. */
export interface FeatureFilter {
  layerId: string;
  /** A null entry stands for features in no folder. */
  folderIds?: (string | null)[];
  featureIds?: string[];
  /** Unix milliseconds. A new photo counts as a change. */
  changedSince?: number;
}

export type ExportFeature = Omit<FeatureFields, 'layerId' | 'icon'> & {
  id: string;
};

/** Returns an SQL condition on `features`, and its parameters. */
export function buildFeatureCondition({
  layerId,
  folderIds,
  featureIds,
  changedSince,
}: FeatureFilter): [string, SqlValue[]] {
  const conditions = ['layerId = ?', 'features.deletedAt IS NULL'];
  const parameters: SqlValue[] = [layerId];
  if (folderIds) {
    conditions.push(
      "coalesce(folderId, '') IN (SELECT coalesce(value, '') FROM json_each(?))",
    );
    parameters.push(JSON.stringify(folderIds));
  }
  if (featureIds) {
    conditions.push('features.id IN (SELECT value FROM json_each(?))');
    parameters.push(JSON.stringify(featureIds));
  }
  if (changedSince !== undefined) {
    conditions.push(
      '(features.updatedAt >= ? OR features.id IN (SELECT featureId FROM photos WHERE photos.updatedAt >= ?))',
    );
    parameters.push(changedSince, changedSince);
  }
  return [conditions.join(' AND '), parameters];
}

export function listFilteredPhotos(
  sql: SqlExecutor,
  filter: FeatureFilter,
): Promise<Photo[]> {
  const [condition, parameters] = buildFeatureCondition(filter);
  return photoTable.rows.select(
    sql,
    `CROSS JOIN features ON features.id = photos.featureId
     WHERE photos.deletedAt IS NULL AND ${condition} ORDER BY photos.createdAt, photos.rowid`,
    parameters,
  );
}

type FeatureRecord = [
  wkbByteCount: number | null,
  id: string,
  folderId: ExportFeature['folderId'],
  kind: ExportFeature['kind'],
  name: string,
  note: string,
  color: ExportFeature['color'],
  strokeWidth: ExportFeature['strokeWidth'],
  radiusM: ExportFeature['radiusM'],
  attributes: ExportFeature['attributes'],
  hasObservations: 0 | 1,
  vertexTimes: ExportFeature['vertexTimes'],
];

/** A batch crosses the native bridge as text and one blob, which is several times faster than as rows. */
interface EncodedBatch {
  records: string;
  /** Apart from `records`, since those of a long track must be parsed in time slices. */
  observations: string | null;
  wkbs: Uint8Array | null;
}

async function readBatch(
  sql: SqlExecutor,
  rowIds: number[],
): Promise<EncodedBatch> {
  const [batch] = await sql.execute<EncodedBatch>(
    `SELECT json_group_array(json_array(length(wkb), features.id, folderId, kind, name, note, color, strokeWidth,
         radiusM, json(attributes), observations IS NOT NULL, json(vertexTimes))) AS records,
       group_concat(observations, ?2) AS observations,
       CAST(group_concat(wkb, '') AS BLOB) AS wkbs
     FROM json_each(?1) AS selected
     CROSS JOIN features ON features.rowId = selected.value
     LEFT JOIN featureGeometries ON featureGeometries.rowId = selected.value`,
    [JSON.stringify(rowIds), OBSERVATIONS_SEPARATOR],
  );
  return batch;
}

async function decodeBatch({
  records,
  observations,
  wkbs,
}: EncodedBatch): Promise<ExportFeature[]> {
  const observationTexts = observations?.split(OBSERVATIONS_SEPARATOR) ?? [];
  const features: ExportFeature[] = [];
  let observedCount = 0;
  let offset = 0;
  for (const record of JSON.parse(records) as FeatureRecord[]) {
    const start = offset;
    offset += record[0] ?? 0;
    features.push({
      id: record[1],
      folderId: record[2],
      kind: record[3],
      name: record[4],
      note: record[5],
      color: record[6],
      strokeWidth: record[7],
      radiusM: record[8],
      attributes: record[9],
      observations: record[10]
        ? await decodeObservations(observationTexts[observedCount++])
        : null,
      vertexTimes: record[11],
      geometry:
        wkbs && offset > start ? decodeWkb(wkbs.subarray(start, offset)) : null,
    });
  }
  return features;
}

/** Returns the rowIds of each batch, in insertion order. A batch is bounded in features and in vertices. */
async function listPageBatches(
  sql: SqlExecutor,
  filter: FeatureFilter,
  afterRowId: number,
): Promise<number[][]> {
  const [condition, parameters] = buildFeatureCondition(filter);
  const [{sizes}] = await sql.execute<{sizes: string}>(
    `SELECT json_group_array(json_array(rowId, byteCount)) AS sizes FROM (
       SELECT features.rowId, coalesce(length(wkb), 0) AS byteCount
       FROM features LEFT JOIN featureGeometries USING (rowId)
       WHERE ${condition} AND features.rowId > ? ORDER BY features.rowId LIMIT ${PAGE_FEATURE_COUNT})`,
    [...parameters, afterRowId],
  );
  const page: [rowId: number, wkbByteCount: number][] = JSON.parse(sizes);
  const batches: number[][] = [];
  let batch: number[] = [];
  let byteCount = Infinity;
  for (let index = 0; index < page.length; index++) {
    if (
      batch.length === MAX_BATCH_FEATURE_COUNT ||
      byteCount >= MAX_BATCH_WKB_BYTE_COUNT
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
  visitBatch: (features: ExportFeature[]) => Promise<void>,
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
