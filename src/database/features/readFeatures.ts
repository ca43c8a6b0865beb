import type {Feature} from '@/models/feature';
import {vertexObservationsSchema} from '@/models/observation';
import {decodeWkb} from '@/models/wkb';
import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

/** `rowId` is this database's compact key for the feature; it does not travel between devices. */
export interface StoredFeature extends Feature {
  rowId: number;
}

type EncodedField = 'attributes' | 'geometry' | 'observations' | 'vertexTimes';

interface FeatureRow extends Omit<StoredFeature, EncodedField> {
  attributes: string;
  wkb: Uint8Array | null;
  observations: string | null;
  vertexTimes: string | null;
}

function decodeFeatureRow(row: FeatureRow): StoredFeature {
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
    observations: row.observations
      ? vertexObservationsSchema.parse(JSON.parse(row.observations))
      : null,
    vertexTimes: row.vertexTimes ? JSON.parse(row.vertexTimes) : null,
  };
}

/** `clause` follows a join of `features`, `layers` and `featureGeometries`. Deleted features are included. */
export async function selectFeatures(
  sql: SqlExecutor,
  clause: string,
  parameters: SqlValue[],
): Promise<StoredFeature[]> {
  const rows = await sql.execute<FeatureRow>(
    `SELECT features.*, layers.projectId, wkb, observations, vertexTimes
     FROM features
     JOIN layers ON layers.id = features.layerId
     LEFT JOIN featureGeometries ON featureGeometries.rowId = features.rowId
     ${clause}`,
    parameters,
  );
  return rows.map(decodeFeatureRow);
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
