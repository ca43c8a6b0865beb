import {FEATURE_COLORS} from '@/constants/theme';
import type {Layer} from '@/models/layer';
import {layerSchema} from '@/models/layer';
import {createLayerStyle} from '@/models/layerStyle';
import type {EntityFields} from '@/models/sharedEntity';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import {SharedTable} from './SharedTable';

export const layerTable = new SharedTable<Layer>({
  name: 'layers',
  schema: layerSchema,
  jsonFields: ['style', 'sourceSystem'],
  booleanFields: ['isVisible', 'isLocked', 'isStaged'],
  localFields: ['isVisible', 'opacity', 'sortOrder', 'isStaged'],
});

export type LayerDraft = Pick<Layer, 'name' | 'kind'> &
  Partial<EntityFields<Layer>>;

/** Returns the project's layers in drawing order, bottom first. */
export function listLayers(
  sql: SqlExecutor,
  projectId: string,
): Promise<Layer[]> {
  return layerTable.rows.select(
    sql,
    'WHERE projectId = ? AND deletedAt IS NULL AND NOT isStaged ORDER BY sortOrder, id',
    [projectId],
  );
}

/** By default the layer goes on top and takes the next colour of the palette. */
export async function createLayer(
  transaction: Transaction,
  projectId: string,
  draft: LayerDraft,
): Promise<Layer> {
  const [{layerCount, topOrder}] = await transaction.execute<{
    layerCount: number;
    topOrder: number | null;
  }>(
    'SELECT count(*) AS layerCount, max(sortOrder) AS topOrder FROM layers WHERE projectId = ?',
    [projectId],
  );
  return layerTable.create(
    transaction,
    projectId,
    {
      schemaId: null,
      style: createLayerStyle(
        FEATURE_COLORS[layerCount % FEATURE_COLORS.length],
      ),
      isVisible: true,
      isLocked: false,
      sortOrder: (topOrder ?? 0) + 1,
      opacity: 1,
      sourceSystem: null,
      heightReference: 'seaLevel',
      sourceHeightUnit: 'metre',
      isStaged: false,
      ...draft,
    },
    {isStaged: draft.isStaged},
  );
}

/** Returns the number of features that are not deleted, by layer ID. */
export async function countFeaturesByLayer(
  sql: SqlExecutor,
  projectId: string,
): Promise<Record<string, number>> {
  const rows = await sql.execute<{id: string; featureCount: number}>(
    `SELECT id, (
       SELECT count(*) FROM features WHERE layerId = layers.id AND features.deletedAt IS NULL
     ) AS featureCount
     FROM layers WHERE projectId = ?`,
    [projectId],
  );
  return Object.fromEntries(rows.map(row => [row.id, row.featureCount]));
}
