import type {FeatureFields} from '@/models/feature';
import type {Photo} from '@/models/photo';
import {decodeWkb} from '@/models/wkb';
import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

import {photoTable} from '../photos';

const PAGE_FEATURE_COUNT = 5000;
const MAX_BATCH_FEATURE_COUNT = 400;
const MAX_BATCH_WKB_BYTE_COUNT = 128_000;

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
  observations: ExportFeature['observations'],
  vertexTimes: ExportFeature['vertexTimes'],
];

/** A batch crosses the native bridge as one text and one blob, which is several times faster than as rows. */
async function readBatch(
  sql: SqlExecutor,
  rowIds: number[],
): Promise<ExportFeature[]> {
  const [{records, wkbs}] = await sql.execute<{
    records: string;
    wkbs: Uint8Array | null;
  }>(
    `SELECT json_group_array(json_array(length(wkb), features.id, folderId, kind, name, note, color, strokeWidth,
         radiusM, json(attributes), json(observations), json(vertexTimes))) AS records,
       CAST(group_concat(wkb, '') AS BLOB) AS wkbs
     FROM json_each(?) AS selected
     CROSS JOIN features ON features.rowId = selected.value
     LEFT JOIN featureGeometries ON featureGeometries.rowId = selected.value`,
    [JSON.stringify(rowIds)],
  );
  let offset = 0;
  return (JSON.parse(records) as FeatureRecord[]).map(record => {
    const start = offset;
    offset += record[0] ?? 0;
    return {
      id: record[1],
      folderId: record[2],
      kind: record[3],
      name: record[4],
      note: record[5],
      color: record[6],
      strokeWidth: record[7],
      radiusM: record[8],
      attributes: record[9],
      observations: record[10],
      vertexTimes: record[11],
      geometry:
        wkbs && offset > start ? decodeWkb(wkbs.subarray(start, offset)) : null,
    };
  });
}

/** Visits the features in insertion order, in batches that are bounded in count and in vertices. */
export async function forEachFeatureBatch(
  sql: SqlExecutor,
  filter: FeatureFilter,
  visitBatch: (features: ExportFeature[]) => Promise<void>,
): Promise<void> {
  const [condition, parameters] = buildFeatureCondition(filter);
  let page: [rowId: number, wkbByteCount: number][] = [];
  do {
    const [{sizes}] = await sql.execute<{sizes: string}>(
      `SELECT json_group_array(json_array(rowId, byteCount)) AS sizes FROM (
         SELECT features.rowId, coalesce(length(wkb), 0) AS byteCount
         FROM features LEFT JOIN featureGeometries USING (rowId)
         WHERE ${condition} AND features.rowId > ? ORDER BY features.rowId LIMIT ${PAGE_FEATURE_COUNT})`,
      [...parameters, page[page.length - 1]?.[0] ?? 0],
    );
    page = JSON.parse(sizes);
    let rowIds: number[] = [];
    let byteCount = 0;
    for (let index = 0; index < page.length; index++) {
      rowIds.push(page[index][0]);
      byteCount += page[index][1];
      if (
        rowIds.length === MAX_BATCH_FEATURE_COUNT ||
        byteCount >= MAX_BATCH_WKB_BYTE_COUNT ||
        index === page.length - 1
      ) {
        await visitBatch(await readBatch(sql, rowIds));
        rowIds = [];
        byteCount = 0;
      }
    }
  } while (page.length === PAGE_FEATURE_COUNT);
}
