import {createTimeSlicer} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import type {FeatureFilter} from './featureFilter';
import {createSelectionCondition} from './featureFilter';
import {toJsonPath} from './fieldValues';

const RANGE_FEATURE_COUNT = 8000;
const LAST_ROW_ID = Number.MAX_SAFE_INTEGER;
/** The little-endian NaN that `encodeWkb` writes for a missing height. */
const MISSING_HEIGHT_BYTES = "x'000000000000F87F'";
/** WKB type codes from 1001 have heights, so their second byte is not zero. */
const HAS_HEIGHTS = "substr(wkb, 3, 1) > x'00'";

export interface FieldStatistics {
  maxByteCount: number;
  /** SQLite's JSON types of the stored values: text, integer, real, true or false. */
  valueTypes: Set<string>;
}

interface Counts {
  featureCount: number;
  nullGeometryCount: number;
  heightFeatureCount: number;
  /** Features that have heights for only some vertices. */
  partialHeightCount: number;
  observedCount: number;
  timedCount: number;
  circleCount: number;
  /** Features with a name that the name field does not hold. */
  ownNameCount: number;
  maxNameByteCount: number;
  maxNoteByteCount: number;
}

export interface LayerStatistics extends Counts {
  /** WKB type codes without their dimension. */
  geometryTypeCodes: number[];
  folderIds: (string | null)[];
  /** A field without any value has no entry. */
  fieldsByKey: Map<string, FieldStatistics>;
}

/** The strings are JSON arrays. */
interface RangeRow extends Counts {
  lastRowId: number;
  typeCodes: string;
  folderIds: string;
  fields: string;
}

type FieldRow = [key: string, valueType: string, maxByteCount: number];

async function aggregateRange(
  sql: SqlExecutor,
  filter: FeatureFilter,
  nameFieldKey: string | undefined,
  afterRowId: number,
): Promise<RangeRow> {
  const {expression, parameters} = createSelectionCondition(filter);
  const [row] = await sql.execute<RangeRow>(
    `WITH rangeEnd (lastRowId) AS MATERIALIZED (SELECT coalesce((
       SELECT rowId FROM features WHERE layerId = ?1 AND deletedAt IS NULL AND rowId > ?2
       ORDER BY rowId LIMIT 1 OFFSET ${RANGE_FEATURE_COUNT}), ${LAST_ROW_ID})),
     selected AS NOT MATERIALIZED (
       SELECT *, ?3 AS namePath FROM features
       WHERE layerId = ?1 AND rowId > ?2 AND rowId <= (SELECT lastRowId FROM rangeEnd) AND ${expression})
     SELECT (SELECT lastRowId FROM rangeEnd) AS lastRowId,
       count(*) AS featureCount,
       count(*) - count(featureGeometries.rowId) AS nullGeometryCount,
       json_group_array(DISTINCT hex(substr(wkb, 2, 2))) AS typeCodes,
       total(${HAS_HEIGHTS}) AS heightFeatureCount,
       total(CASE WHEN ${HAS_HEIGHTS} THEN instr(wkb, ${MISSING_HEIGHT_BYTES}) > 0 END) AS partialHeightCount,
       count(observations) AS observedCount,
       count(vertexTimes) AS timedCount,
       count(radiusM) AS circleCount,
       total(CASE WHEN name <> '' THEN namePath IS NULL OR name IS NOT CAST(attributes ->> namePath AS TEXT) END) AS ownNameCount,
       coalesce(max(octet_length(name)), 0) AS maxNameByteCount,
       coalesce(max(octet_length(note)), 0) AS maxNoteByteCount,
       json_group_array(DISTINCT folderId) AS folderIds,
       (SELECT json_group_array(json_array(key, type, maxByteCount)) FROM (
          SELECT key, type, max(byteCount) AS maxByteCount FROM (
            SELECT DISTINCT key, type, octet_length(atom) AS byteCount FROM selected, json_each(selected.attributes))
          WHERE type <> 'null' GROUP BY key, type)) AS fields
     FROM selected LEFT JOIN featureGeometries USING (rowId)`,
    [
      filter.layerId,
      afterRowId,
      nameFieldKey === undefined ? null : toJsonPath(nameFieldKey),
      ...parameters,
    ],
  );
  return row;
}

function mergeJsonArrays<Item>(jsonArrays: string[]): Item[] {
  return [...new Set(jsonArrays.flatMap((json): Item[] => JSON.parse(json)))];
}

function parseTypeCode(littleEndianHex: string): number {
  return (
    parseInt(littleEndianHex.slice(2) + littleEndianHex.slice(0, 2), 16) % 1000
  );
}

function mergeFieldRows(rows: FieldRow[]): Map<string, FieldStatistics> {
  const fieldsByKey = new Map<string, FieldStatistics>();
  for (const [key, valueType, maxByteCount] of rows) {
    const field = fieldsByKey.get(key) ?? {maxByteCount, valueTypes: new Set()};
    field.maxByteCount = Math.max(field.maxByteCount, maxByteCount);
    field.valueTypes.add(valueType);
    fieldsByKey.set(key, field);
  }
  return fieldsByKey;
}

/** Aggregates one range of the layer at a time, so that a large layer does not hold up other queries. */
export async function readLayerStatistics(
  sql: SqlExecutor,
  filter: FeatureFilter,
  nameFieldKey: string | undefined,
): Promise<LayerStatistics> {
  const slicer = createTimeSlicer();
  const rows = [await aggregateRange(sql, filter, nameFieldKey, 0)];
  for (let {lastRowId} = rows[0]; lastRowId < LAST_ROW_ID;) {
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
    const row = await aggregateRange(sql, filter, nameFieldKey, lastRowId);
    rows.push(row);
    lastRowId = row.lastRowId;
  }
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
    ownNameCount: sumColumn('ownNameCount'),
    maxNameByteCount: Math.max(...rows.map(row => row.maxNameByteCount)),
    maxNoteByteCount: Math.max(...rows.map(row => row.maxNoteByteCount)),
    geometryTypeCodes: [
      ...new Set(hexCodes.filter(Boolean).map(parseTypeCode)),
    ],
    folderIds: mergeJsonArrays(rows.map(row => row.folderIds)),
    fieldsByKey: mergeFieldRows(mergeJsonArrays(rows.map(row => row.fields))),
  };
}
