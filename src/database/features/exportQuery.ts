import type {FeatureFields} from '@/models/feature';
import type {Photo} from '@/models/photo';
import {decodeWkb} from '@/models/wkb';
import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

import {photoTable} from '../photos';

const PAGE_FEATURE_COUNT = 5000;
const MAX_BATCH_FEATURE_COUNT = 400;
const MAX_BATCH_WKB_BYTE_COUNT = 128_000;
/** The little-endian NaN that `encodeWkb` writes for a missing height. */
const MISSING_HEIGHT_BYTES = "x'000000000000F87F'";
/** WKB type codes from 1001 have heights, so their second byte is not zero. */
const HAS_HEIGHTS = "substr(wkb, 3, 1) > x'00'";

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

export interface FieldStatistics {
  maxByteCount: number;
  /** SQLite's JSON types of the stored values: text, integer, real, true or false. */
  valueTypes: string[];
}

export interface LayerStatistics {
  featureCount: number;
  nullGeometryCount: number;
  /** WKB type codes without their dimension. */
  geometryTypeCodes: number[];
  heightFeatureCount: number;
  /** Features that have heights for only some vertices. */
  partialHeightCount: number;
  observedCount: number;
  timedCount: number;
  circleCount: number;
  maxNameByteCount: number;
  maxNoteByteCount: number;
  folderIds: (string | null)[];
}

function buildCondition({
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

function parseTypeCode(littleEndianHex: string): number {
  return (
    parseInt(littleEndianHex.slice(2) + littleEndianHex.slice(0, 2), 16) % 1000
  );
}

export async function readLayerStatistics(
  sql: SqlExecutor,
  filter: FeatureFilter,
): Promise<LayerStatistics> {
  const [condition, parameters] = buildCondition(filter);
  const [row] = await sql.execute<
    Omit<LayerStatistics, 'geometryTypeCodes' | 'folderIds'> & {
      typeCodes: string;
      folderIds: string;
    }
  >(
    `SELECT count(*) AS featureCount,
       count(*) - count(featureGeometries.rowId) AS nullGeometryCount,
       json_group_array(DISTINCT hex(substr(wkb, 2, 2))) AS typeCodes,
       total(${HAS_HEIGHTS}) AS heightFeatureCount,
       total(CASE WHEN ${HAS_HEIGHTS} THEN instr(wkb, ${MISSING_HEIGHT_BYTES}) > 0 END) AS partialHeightCount,
       count(observations) AS observedCount,
       count(vertexTimes) AS timedCount,
       count(radiusM) AS circleCount,
       coalesce(max(octet_length(name)), 0) AS maxNameByteCount,
       coalesce(max(octet_length(note)), 0) AS maxNoteByteCount,
       json_group_array(DISTINCT folderId) AS folderIds
     FROM features LEFT JOIN featureGeometries USING (rowId) WHERE ${condition}`,
    parameters,
  );
  const {typeCodes, ...counts} = row;
  const hexCodes: string[] = JSON.parse(typeCodes);
  return {
    ...counts,
    geometryTypeCodes: [
      ...new Set(hexCodes.filter(Boolean).map(parseTypeCode)),
    ],
    folderIds: JSON.parse(row.folderIds),
  };
}

/** Returns statistics for each of `fieldKeys`, in order. */
export async function readFieldStatistics(
  sql: SqlExecutor,
  filter: FeatureFilter,
  fieldKeys: string[],
): Promise<FieldStatistics[]> {
  if (fieldKeys.length === 0) {
    return [];
  }
  const [condition, parameters] = buildCondition(filter);
  // Keys hold only letters and digits (attributeFieldSchema).
  const columns = fieldKeys.map(
    key => `json_object(
      'maxByteCount', coalesce(max(octet_length(attributes ->> '$.${key}')), 0),
      'valueTypes', json_group_array(DISTINCT json_type(attributes, '$.${key}'))) AS "${key}"`,
  );
  const [row] = await sql.execute<Record<string, string>>(
    `SELECT ${columns.join(',')} FROM features WHERE ${condition}`,
    parameters,
  );
  return fieldKeys.map(key => {
    const {maxByteCount, valueTypes}: FieldStatistics = JSON.parse(row[key]);
    return {maxByteCount, valueTypes: valueTypes.filter(Boolean)};
  });
}

/** True if the field with `fieldKey` holds each selected feature's name. */
export async function isNameStoredInField(
  sql: SqlExecutor,
  filter: FeatureFilter,
  fieldKey: string,
): Promise<boolean> {
  const [condition, parameters] = buildCondition(filter);
  const rows = await sql.execute(
    `SELECT 1 FROM features WHERE ${condition} AND name <> '' AND name IS NOT CAST(attributes ->> ? AS TEXT) LIMIT 1`,
    [...parameters, `$.${fieldKey}`],
  );
  return rows.length === 0;
}

export function listFilteredPhotos(
  sql: SqlExecutor,
  filter: FeatureFilter,
): Promise<Photo[]> {
  const [condition, parameters] = buildCondition(filter);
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
  const [condition, parameters] = buildCondition(filter);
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
