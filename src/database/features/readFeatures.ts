import type {Feature} from '@/models/feature';
import {createTimeSlicer, mapInSlices} from '@/models/task';
import {decodeWkb} from '@/models/decodeWkb';
import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

import {decodeObservations} from './observationsJson';

/** `rowId` is this database's compact key for the feature; it does not travel between devices. */
export interface StoredFeature extends Feature {
  rowId: number;
}

/** A feature without the records of its vertices, which are most of a track's size. */
export type FeatureShape = Omit<StoredFeature, 'observations' | 'vertexTimes'>;

interface ShapeRow extends Omit<FeatureShape, 'attributes' | 'geometry'> {
  attributes: string;
  wkb: Uint8Array | null;
}

interface FeatureRow extends ShapeRow {
  observations: string | null;
  vertexTimes: string | null;
}

const SHAPE_COLUMNS = 'features.*, layers.projectId, wkb';
const FEATURE_TABLES = `features
  JOIN layers ON layers.id = features.layerId
  LEFT JOIN featureGeometries ON featureGeometries.rowId = features.rowId`;

function decodeShapeRow(row: ShapeRow): FeatureShape {
  return {
    rowId: row.rowId,
    id: row.id,
    projectId: row.projectId,
    layerId: row.layerId,
    folderId: row.folderId,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    deletedAt: row.deletedAt,
    kind: row.kind,
    name: row.name,
    note: row.note,
    icon: row.icon,
    color: row.color,
    strokeWidth: row.strokeWidth,
    radiusM: row.radiusM,
    attributes: JSON.parse(row.attributes),
    geometry: row.wkb && decodeWkb(row.wkb),
  };
}

/** `clause` is as for `selectFeatures`. */
export async function selectFeatureShapes(
  sql: SqlExecutor,
  clause: string,
  parameters: SqlValue[],
): Promise<FeatureShape[]> {
  const rows = await sql.execute<ShapeRow>(
    `SELECT ${SHAPE_COLUMNS} FROM ${FEATURE_TABLES} ${clause}`,
    parameters,
  );
  return mapInSlices(rows, decodeShapeRow);
}

/** `clause` follows a join of `features`, `layers` and `featureGeometries`. Deleted features are included. */
export async function selectFeatures(
  sql: SqlExecutor,
  clause: string,
  parameters: SqlValue[],
): Promise<StoredFeature[]> {
  const rows = await sql.execute<FeatureRow>(
    `SELECT ${SHAPE_COLUMNS}, observations, vertexTimes FROM ${FEATURE_TABLES} ${clause}`,
    parameters,
  );
  const slicer = createTimeSlicer();
  const features: StoredFeature[] = [];
  for (const row of rows) {
    features.push(
      Object.assign(decodeShapeRow(row), {
        vertexTimes: row.vertexTimes ? JSON.parse(row.vertexTimes) : null,
        observations: row.observations
          ? await decodeObservations(row.observations)
          : null,
      }),
    );
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return features;
}

export function listFeaturesById(
  sql: SqlExecutor,
  ids: string[],
): Promise<StoredFeature[]> {
  return selectFeatures(
    sql,
    'WHERE features.id IN (SELECT value FROM json_each(?)) ORDER BY features.rowId',
    [JSON.stringify(ids)],
  );
}

export async function getFeature(
  sql: SqlExecutor,
  id: string,
): Promise<StoredFeature> {
  const [feature] = await listFeaturesById(sql, [id]);
  if (!feature) {
    throw new Error(`Table features has no row with id ${id}`);
  }
  return feature;
}

/** Returns up to `limit` undeleted features in insertion order. Pass 0 as `afterRowId` for the first page. */
export function listLayerFeatures(
  sql: SqlExecutor,
  layerId: string,
  {afterRowId, limit}: {afterRowId: number; limit: number},
): Promise<StoredFeature[]> {
  return selectFeatures(
    sql,
    `WHERE layerId = ? AND features.deletedAt IS NULL AND features.rowId > ?
     ORDER BY features.rowId LIMIT ?`,
    [layerId, afterRowId, limit],
  );
}
