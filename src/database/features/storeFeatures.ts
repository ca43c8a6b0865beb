import type {Feature} from '@/models/feature';
import type {Steps} from '@/models/steps';
import {runStepsInSlices} from '@/models/steps';
import type {TimeSlicer} from '@/models/task';
import {createTimeSlicer} from '@/models/task';
import {encodeWkbInSteps} from '@/models/wkb';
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

export const GEOMETRY_FIELDS = [
  'geometry',
  'observations',
  'vertexTimes',
] as const;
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

function* encodeGeometryRows(
  features: StoredFeature[],
  observationsByRowId: Map<number, string>,
): Steps<SqlValue[][]> {
  const rows: SqlValue[][] = [];
  for (const {rowId, geometry, vertexTimes} of features) {
    if (geometry) {
      rows.push([
        rowId,
        yield* encodeWkbInSteps(geometry),
        observationsByRowId.get(rowId) ?? null,
        vertexTimes && JSON.stringify(vertexTimes),
      ]);
    }
  }
  return rows;
}

async function insertGeometries(
  transaction: Transaction,
  features: StoredFeature[],
  slicer = createTimeSlicer(),
): Promise<void> {
  const observationsByRowId = new Map<number, string>();
  for (const {rowId, observations} of features) {
    if (observations) {
      observationsByRowId.set(rowId, await encodeObservations(observations));
    }
  }
  await insertRows(
    transaction,
    'featureGeometries',
    ['rowId', 'wkb', 'observations', 'vertexTimes'],
    await runStepsInSlices(
      encodeGeometryRows(features, observationsByRowId),
      slicer,
    ),
  );
}

/** The row IDs from the result on stay free for the caller until `transaction` ends. */
export async function getNextRowId(transaction: Transaction): Promise<number> {
  const [sequence] = await transaction.execute<{seq: number}>(
    "SELECT seq FROM sqlite_sequence WHERE name = 'features'",
  );
  return (sequence?.seq ?? 0) + 1;
}

/** Stores features that the caller has numbered from `getNextRowId`, without versioning. */
export async function insertNumberedFeatures(
  transaction: Transaction,
  features: StoredFeature[],
  slicer: TimeSlicer,
): Promise<void> {
  await insertRows(
    transaction,
    'features',
    FEATURE_COLUMNS,
    features.map(encodeFeatureRow),
  );
  await insertGeometries(transaction, features, slicer);
  await addToSpatialIndex(transaction, features, slicer);
}

/** Stores features as they are, without versioning. Edits go through `editFeatures.ts`. */
export async function insertStoredFeatures(
  transaction: Transaction,
  features: Feature[],
): Promise<StoredFeature[]> {
  const firstRowId = await getNextRowId(transaction);
  const stored = features.map((feature, index) => ({
    ...feature,
    rowId: firstRowId + index,
  }));
  await insertNumberedFeatures(transaction, stored, createTimeSlicer());
  return stored;
}

/** Overwrites each `previous` with its `next`, without versioning. Both have the same `rowId`. */
export async function replaceStoredFeatures(
  transaction: Transaction,
  replacements: {previous: StoredFeature; next: StoredFeature}[],
): Promise<void> {
  const listChanged = (fields: readonly (keyof Feature)[]) =>
    replacements
      .filter(({previous, next}) =>
        fields.some(field => previous[field] !== next[field]),
      )
      .map(({next}) => next);
  const listRowIds = (features: StoredFeature[]) =>
    features.map(feature => feature.rowId);
  const features = replacements.map(({next}) => next);
  const assignments = FEATURE_COLUMNS.slice(2).map(
    column => `${column} = excluded.${column}`,
  );
  await reportFeatureChanges(transaction, listRowIds(features));
  await insertRows(
    transaction,
    'features',
    FEATURE_COLUMNS,
    features.map(encodeFeatureRow),
    `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
  );
  const reshapedFeatures = listChanged(GEOMETRY_FIELDS);
  if (reshapedFeatures.length > 0) {
    await transaction.execute(
      'DELETE FROM featureGeometries WHERE rowId IN (SELECT value FROM json_each(?))',
      [JSON.stringify(listRowIds(reshapedFeatures))],
    );
    await insertGeometries(transaction, reshapedFeatures);
  }
  const redrawnFeatures = listChanged(INDEXED_FIELDS);
  if (redrawnFeatures.length > 0) {
    await removeFromSpatialIndex(transaction, listRowIds(redrawnFeatures));
    await addToSpatialIndex(transaction, redrawnFeatures);
  }
}
