import type {AttributeValue} from '@/models/attributeSchema';
import type {StyleOverride} from '@/models/layerStyle';
import {NAME_LABEL_FIELD} from '@/models/layerStyle';
import {decodeRecordWords, HEADER_WORD_COUNT} from '@/models/partRecord';
import type {Box} from '@/models/webMercator';
import type {SqlExecutor} from '@/services/SqliteService';

import {toJsonPath} from '../features/fieldValues';
import {
  DETAILED_RECORD,
  listPartsInBoxParameters,
  PARTS_IN_BOX,
} from './partsInBox';

interface LayerPartsRequest {
  layerId: string;
  /** In world coordinates. */
  box: Box;
  hiddenFolderIds: string[];
  /** A part smaller than this, in grid units, comes without its body. */
  minimumBodySize: number;
  /** The largest simplification that may be used, in grid units. */
  tolerance: number;
  /** The attribute to read for colour rules. */
  ruleFieldKey: string | null;
}

export interface LayerParts {
  partCount: number;
  /** The records, one after another. */
  words: Int32Array;
  /** In the order of the records; empty without `ruleFieldKey`. */
  ruleValues: (AttributeValue | null)[];
  overridesByRowId: Record<number, StyleOverride | undefined>;
}

interface LayerPartsRow {
  partCount: number;
  records: Uint8Array | null;
  ruleValues: string;
  overrides: string;
}

/** SQLite joins everything into one row: a row for each part would cost more than drawing it. */
export async function readLayerParts(
  sql: SqlExecutor,
  request: LayerPartsRequest,
): Promise<LayerParts> {
  const [row] = await sql.execute<LayerPartsRow>(
    `SELECT
       count(*) AS partCount,
       CAST(group_concat(CASE
         WHEN max(maxX - minX, maxY - minY) < ?8 THEN substr(record, 1, ${HEADER_WORD_COUNT * Int32Array.BYTES_PER_ELEMENT})
         WHEN tolerance > ?9 THEN ${DETAILED_RECORD}
         ELSE record END, '') AS BLOB) AS records,
       json_group_array(json((SELECT attributes -> ?10 FROM features WHERE rowId = parts.rowId)))
         FILTER (WHERE ?10 IS NOT NULL) AS ruleValues,
       json_group_object(CAST(parts.rowId AS TEXT), json(styleOverride))
         FILTER (WHERE styleOverride IS NOT NULL) AS overrides
     ${PARTS_IN_BOX}`,
    [
      ...listPartsInBoxParameters(
        [request.layerId],
        request.box,
        request.hiddenFolderIds,
      ),
      request.minimumBodySize,
      request.tolerance,
      request.ruleFieldKey && toJsonPath(request.ruleFieldKey),
    ],
  );
  return {
    partCount: row.partCount,
    words: decodeRecordWords(row.records),
    ruleValues: JSON.parse(row.ruleValues),
    overridesByRowId: JSON.parse(row.overrides),
  };
}

/** Returns the value of `labelField` by rowId, for the features that have one. */
export async function readLabelValues(
  sql: SqlExecutor,
  rowIds: number[],
  labelField: string,
): Promise<Map<number, AttributeValue>> {
  const rows = await sql.execute<{rowId: number; json: string | null}>(
    `SELECT rowId, iif(?2, json_quote(name), attributes -> ?3) AS json
     FROM features WHERE rowId IN (SELECT value FROM json_each(?1))`,
    [
      JSON.stringify(rowIds),
      Number(labelField === NAME_LABEL_FIELD),
      toJsonPath(labelField),
    ],
  );
  return new Map(
    rows.flatMap(({rowId, json}) =>
      json === null || json === '""' ? [] : [[rowId, JSON.parse(json)]],
    ),
  );
}
