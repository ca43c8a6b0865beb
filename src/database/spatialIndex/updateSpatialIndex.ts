import {computeBounds} from '@/models/geometry';
import type {SqlValue} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import type {StoredFeature} from '../features/readFeatures';
import {insertRows} from '../insertRows';

function reportLayerChanges(
  transaction: Transaction,
  features: StoredFeature[],
): void {
  for (const layerId of new Set(features.map(feature => feature.layerId))) {
    transaction.reportChange({table: 'features', layerId});
  }
}

/** Indexes the features that have a geometry and are not deleted, and reports the change. */
export async function addToSpatialIndex(
  transaction: Transaction,
  features: StoredFeature[],
): Promise<void> {
  const rows: SqlValue[][] = [];
  for (const {rowId, geometry, deletedAt} of features) {
    const bounds = geometry && deletedAt === null && computeBounds(geometry);
    if (bounds) {
      rows.push([rowId, ...bounds]);
    }
  }
  const columns = ['rowId', 'west', 'south', 'east', 'north'];
  await insertRows(transaction, 'featureBounds', columns, rows);
  reportLayerChanges(transaction, features);
}

export async function removeFromSpatialIndex(
  transaction: Transaction,
  features: StoredFeature[],
): Promise<void> {
  await transaction.execute(
    'DELETE FROM featureBounds WHERE rowId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(features.map(feature => feature.rowId))],
  );
  reportLayerChanges(transaction, features);
}
