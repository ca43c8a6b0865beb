import type {Feature} from '@/models/feature';
import {createTimeSlicer} from '@/models/task';
import {encodeWkb} from '@/models/wkb';
import type {SqlValue} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import {insertRows} from '../insertRows';
import {
  addToSpatialIndex,
  removeFromSpatialIndex,
  reportFeatureChanges,
} from '../spatialIndex/updateSpatialIndex';
import {encodeObservations} from './observationsJson';
import type {StoredFeature} from './readFeatures';

const FEATURE_COLUMNS = [
  'rowId',
  'id',
  'layerId',
  'folderId',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'kind',
  'name',
  'note',
  'icon',
  'color',
  'strokeWidth',
  'radiusM',
  'attributes',
];

const GEOMETRY_FIELDS = ['geometry', 'observations', 'vertexTimes'] as const;
const INDEXED_FIELDS = [
  'geometry',
  'layerId',
  'folderId',
  'deletedAt',
  'icon',
  'color',
  'strokeWidth',
] as const;

function encodeFeatureRow(feature: StoredFeature): SqlValue[] {
  return [
    feature.rowId,
    feature.id,
    feature.layerId,
    feature.folderId,
    feature.createdAt,
    feature.updatedAt,
    feature.deletedAt,
    feature.kind,
    feature.name,
    feature.note,
    feature.icon,
    feature.color,
    feature.strokeWidth,
    feature.radiusM,
    JSON.stringify(feature.attributes),
  ];
}

async function insertGeometries(
  transaction: Transaction,
  features: StoredFeature[],
): Promise<void> {
  const slicer = createTimeSlicer();
  const rows: SqlValue[][] = [];
  for (const {rowId, geometry, observations, vertexTimes} of features) {
    if (geometry) {
      rows.push([
        rowId,
        encodeWkb(geometry),
        observations && (await encodeObservations(observations)),
        vertexTimes && JSON.stringify(vertexTimes),
      ]);
    }
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  const columns = ['rowId', 'wkb', 'observations', 'vertexTimes'];
  await insertRows(transaction, 'featureGeometries', columns, rows);
}

/** Stores features as they are, without versioning. Edits go through `editFeatures.ts`. */
export async function insertStoredFeatures(
  transaction: Transaction,
  features: Feature[],
): Promise<StoredFeature[]> {
  const [sequence] = await transaction.execute<{seq: number}>(
    "SELECT seq FROM sqlite_sequence WHERE name = 'features'",
  );
  const firstRowId = (sequence?.seq ?? 0) + 1;
  const stored = features.map((feature, index) => ({
    ...feature,
    rowId: firstRowId + index,
  }));
  await insertRows(
    transaction,
    'features',
    FEATURE_COLUMNS,
    stored.map(encodeFeatureRow),
  );
  await insertGeometries(transaction, stored);
  await addToSpatialIndex(transaction, stored);
  return stored;
}

/** Overwrites `previous` with `next`, without versioning. Both have the same `rowId`. */
export async function replaceStoredFeature(
  transaction: Transaction,
  previous: StoredFeature,
  next: StoredFeature,
): Promise<void> {
  const {rowId} = next;
  const values = encodeFeatureRow(next).slice(2);
  const assignments = FEATURE_COLUMNS.slice(2).map(column => `${column} = ?`);
  const isChanged = (field: keyof Feature) => previous[field] !== next[field];
  await reportFeatureChanges(transaction, [rowId]);
  await transaction.execute(
    `UPDATE features SET ${assignments.join(', ')} WHERE rowId = ?`,
    [...values, rowId],
  );
  if (GEOMETRY_FIELDS.some(isChanged)) {
    await transaction.execute('DELETE FROM featureGeometries WHERE rowId = ?', [
      rowId,
    ]);
    await insertGeometries(transaction, [next]);
  }
  if (INDEXED_FIELDS.some(isChanged)) {
    await removeFromSpatialIndex(transaction, [rowId]);
    await addToSpatialIndex(transaction, [next]);
  }
}
