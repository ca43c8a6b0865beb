import type {Bounds} from '@/models/geometry';
import {
  convertGridToWorld,
  convertToGridBox,
  decodeRecordWords,
  isLineOutsideBox,
} from '@/models/partRecord';
import type {Box} from '@/models/webMercator';
import {projectBounds, unprojectBox} from '@/models/webMercator';
import type {SqlExecutor} from '@/services/SqliteService';

import type {FeatureShape} from '../features/readFeatures';
import {selectFeatureShapes} from '../features/readFeatures';
import {
  DETAILED_RECORD,
  listPartsInBoxParameters,
  PARTS_IN_BOX,
} from './partsInBox';

/** Nested contours have boxes that cover a point which the lines themselves only pass by. */
const MAX_PASSING_LINE_COUNT = 500;

const LISTED_LAYERS =
  'SELECT id FROM layers WHERE projectId = ? AND deletedAt IS NULL AND NOT isStaged';

/** Includes the descendants of hidden folders. */
export async function listHiddenFolderIds(
  sql: SqlExecutor,
  projectId: string,
): Promise<string[]> {
  const rows = await sql.execute<{id: string}>(
    `WITH RECURSIVE hidden (id) AS (
       SELECT id FROM folders WHERE projectId = ? AND deletedAt IS NULL AND NOT isVisible
       UNION SELECT folders.id FROM folders JOIN hidden ON folders.parentId = hidden.id
     ) SELECT id FROM hidden ORDER BY id`,
    [projectId],
  );
  return rows.map(row => row.id);
}

/**
 * Returns the features of visible layers and folders that may reach into `bounds`, top layer first.
 * Above `limit`, those nearest to the centre of `bounds` are kept.
 */
export async function listVisibleFeaturesInBounds(
  sql: SqlExecutor,
  projectId: string,
  bounds: Bounds,
  limit: number,
): Promise<FeatureShape[]> {
  const layers = await sql.execute<{id: string}>(
    `${LISTED_LAYERS} AND isVisible`,
    [projectId],
  );
  const box = projectBounds(bounds);
  const layerIds = layers.map(layer => layer.id);
  const parts = await sql.execute<{rowId: number; record: Uint8Array}>(
    `SELECT parts.rowId, iif(tolerance IS NULL, record, ${DETAILED_RECORD}) AS record ${PARTS_IN_BOX}
     ORDER BY max(0, minX - (?3 + ?5) / 2, (?3 + ?5) / 2 - maxX, minY - (?4 + ?6) / 2, (?4 + ?6) / 2 - maxY),
       maxX - minX + maxY - minY
     LIMIT ?8`,
    [
      ...listPartsInBoxParameters(
        layerIds,
        box,
        await listHiddenFolderIds(sql, projectId),
      ),
      limit + MAX_PASSING_LINE_COUNT,
    ],
  );
  const gridBox = convertToGridBox(box);
  const rowIds = new Set(
    parts
      .filter(
        part => !isLineOutsideBox(decodeRecordWords(part.record), gridBox),
      )
      .map(part => part.rowId),
  );
  return selectFeatureShapes(
    sql,
    'WHERE features.rowId IN (SELECT value FROM json_each(?)) ORDER BY layers.sortOrder DESC, features.rowId DESC',
    [JSON.stringify([...rowIds].slice(0, limit))],
  );
}

async function selectBounds(
  sql: SqlExecutor,
  layerIdsSql: string,
  id: string,
): Promise<Bounds | null> {
  const [{minX, minY, maxX, maxY}] = await sql.execute<
    Record<string, number | null>
  >(
    `SELECT min(minX) AS minX, min(minY) AS minY, max(maxX) AS maxX, max(maxY) AS maxY
     FROM featureParts WHERE layerId IN (${layerIdsSql})`,
    [id],
  );
  return minX === null
    ? null
    : unprojectBox(
        ([minX, minY, maxX, maxY] as Box).map(convertGridToWorld) as Box,
      );
}

/** Accurate to a centimetre. Returns null for a layer without geometry. */
export function getLayerBounds(
  sql: SqlExecutor,
  layerId: string,
): Promise<Bounds | null> {
  return selectBounds(sql, '?', layerId);
}

/** Covers the features of every layer, hidden ones too. */
export function getProjectBounds(
  sql: SqlExecutor,
  projectId: string,
): Promise<Bounds | null> {
  return selectBounds(sql, LISTED_LAYERS, projectId);
}
