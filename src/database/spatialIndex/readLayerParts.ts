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
}

export interface LayerParts {
  partCount: number;
  /** The records, one after another. */
  words: Int32Array;
  overridesByRowId: Record<number, StyleOverride | undefined>;
}

interface LayerPartsRow {
  partCount: number;
  records: Uint8Array | null;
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
    ],
  );
  return {
    partCount: row.partCount,
    words: decodeRecordWords(row.records),
    overridesByRowId: JSON.parse(row.overrides),
  };
}

/** Returns the value of an attribute, or of `NAME_LABEL_FIELD`, for each of `rowIds`. */
export async function readFieldValues(
  sql: SqlExecutor,
  rowIds: number[],
  fieldKey: string,
): Promise<(AttributeValue | null)[]> {
  const [{json}] = await sql.execute<{json: string}>(
    `SELECT json_group_array(json(iif(?2, json_quote(name), attributes -> ?3))) AS json
     FROM json_each(?1) AS selected LEFT JOIN features ON features.rowId = selected.value`,
    [
      JSON.stringify(rowIds),
      Number(fieldKey === NAME_LABEL_FIELD),
      toJsonPath(fieldKey),
    ],
  );
  return JSON.parse(json);
}
