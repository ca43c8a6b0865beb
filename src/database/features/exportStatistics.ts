import {createTimeSlicer} from '@/models/task';
import type {SqlExecutor, SqlRow} from '@/services/SqliteService';

import type {FeatureFilter} from './exportQuery';
import {buildFeatureCondition} from './exportQuery';

const RANGE_FEATURE_COUNT = 4000;
/** The little-endian NaN that `encodeWkb` writes for a missing height. */
const MISSING_HEIGHT_BYTES = "x'000000000000F87F'";
/** WKB type codes from 1001 have heights, so their second byte is not zero. */
const HAS_HEIGHTS = "substr(wkb, 3, 1) > x'00'";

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

type Counts = Omit<LayerStatistics, 'geometryTypeCodes' | 'folderIds'>;

/** Aggregates one range of the layer at a time, so that a large layer does not hold up other queries. */
async function aggregateByRange<Row>(
  sql: SqlExecutor,
  filter: FeatureFilter,
  selectClause: string,
): Promise<Row[]> {
  const [condition, parameters] = buildFeatureCondition(filter);
  const slicer = createTimeSlicer();
  const rows: Row[] = [];
  for (let afterRowId = 0; afterRowId < Number.MAX_SAFE_INTEGER;) {
    const [last] = await sql.execute<{rowId: number}>(
      `SELECT rowId FROM features WHERE layerId = ? AND deletedAt IS NULL AND rowId > ?
       ORDER BY rowId LIMIT 1 OFFSET ${RANGE_FEATURE_COUNT}`,
      [filter.layerId, afterRowId],
    );
    const lastRowId = last?.rowId ?? Number.MAX_SAFE_INTEGER;
    const [row] = await sql.execute<Row>(
      `${selectClause} WHERE ${condition} AND features.rowId > ? AND features.rowId <= ?`,
      [...parameters, afterRowId, lastRowId],
    );
    rows.push(row);
    afterRowId = lastRowId;
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return rows;
}

function mergeJsonArrays<Item>(jsonArrays: string[]): Item[] {
  return [...new Set(jsonArrays.flatMap((json): Item[] => JSON.parse(json)))];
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
  const rows = await aggregateByRange<
    Counts & {typeCodes: string; folderIds: string}
  >(
    sql,
    filter,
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
     FROM features LEFT JOIN featureGeometries USING (rowId)`,
  );
  const sumColumn = (column: keyof Counts) =>
    rows.reduce((total, row) => total + row[column], 0);
  const hexCodes = mergeJsonArrays<string>(rows.map(row => row.typeCodes));
  return {
    featureCount: sumColumn('featureCount'),
    nullGeometryCount: sumColumn('nullGeometryCount'),
    heightFeatureCount: sumColumn('heightFeatureCount'),
    partialHeightCount: sumColumn('partialHeightCount'),
    observedCount: sumColumn('observedCount'),
    timedCount: sumColumn('timedCount'),
    circleCount: sumColumn('circleCount'),
    maxNameByteCount: Math.max(...rows.map(row => row.maxNameByteCount)),
    maxNoteByteCount: Math.max(...rows.map(row => row.maxNoteByteCount)),
    geometryTypeCodes: [
      ...new Set(hexCodes.filter(Boolean).map(parseTypeCode)),
    ],
    folderIds: mergeJsonArrays(rows.map(row => row.folderIds)),
  };
}

/** Returns statistics for each of `fieldKeys`, in order. Keys hold only letters and digits (`attributeFieldSchema`). */
export async function readFieldStatistics(
  sql: SqlExecutor,
  filter: FeatureFilter,
  fieldKeys: string[],
): Promise<FieldStatistics[]> {
  if (fieldKeys.length === 0) {
    return [];
  }
  const columns = fieldKeys.map(
    key => `max(octet_length(attributes ->> '$.${key}')) AS bytes_${key},
      json_group_array(DISTINCT json_type(attributes, '$.${key}')) AS types_${key}`,
  );
  const rows = await aggregateByRange<SqlRow>(
    sql,
    filter,
    `SELECT ${columns.join(',')} FROM features`,
  );
  return fieldKeys.map(key => ({
    maxByteCount: Math.max(...rows.map(row => Number(row[`bytes_${key}`]))),
    valueTypes: mergeJsonArrays<string>(
      rows.map(row => String(row[`types_${key}`])),
    ).filter(Boolean),
  }));
}

/** True if the field with `fieldKey` holds each selected feature's name. */
export async function isNameStoredInField(
  sql: SqlExecutor,
  filter: FeatureFilter,
  fieldKey: string,
): Promise<boolean> {
  const rows = await aggregateByRange<{differingCount: number}>(
    sql,
    filter,
    `SELECT total(name <> '' AND name IS NOT CAST(attributes ->> '$.${fieldKey}' AS TEXT)) AS differingCount FROM features`,
  );
  return rows.every(row => row.differingCount === 0);
}
