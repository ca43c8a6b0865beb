import {z} from 'zod';

import type {Layer} from '@/models/layer';
import type {EntityFields} from '@/models/sharedEntity';
import type {BaseMap, RasterSource, TileSource} from '@/models/tileSource';
import {
  baseMapSchema,
  createBaseMapSource,
  createLayerSource,
  rasterSourceSchema,
} from '@/models/tileSource';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import {EntityTable} from './EntityTable';
import type {LayerDraft} from './layers';
import {createLayer, layerTable, listLayers} from './layers';
import type {Setting} from './settings';
import {readSetting, writeSetting} from './settings';
import {SharedTable} from './SharedTable';

export const baseMapTable = new EntityTable<BaseMap>({
  name: 'baseMaps',
  schema: baseMapSchema,
  jsonFields: ['bounds', 'definition'],
});

export const rasterSourceTable = new SharedTable<RasterSource>({
  name: 'rasterSources',
  schema: rasterSourceSchema,
  jsonFields: ['bounds', 'definition'],
});

const baseMapChoiceSchema = z.object({
  /** Null, or the ID of a deleted base map, stands for the first one. */
  baseMapId: z.string().nullable(),
  isVisible: z.boolean(),
  opacity: z.number().min(0).max(1),
});

type BaseMapChoice = z.infer<typeof baseMapChoiceSchema>;

export function getBaseMapSetting(projectId: string): Setting<BaseMapChoice> {
  return {
    name: 'baseMap',
    projectId,
    schema: baseMapChoiceSchema,
    defaultValue: {baseMapId: null, isVisible: true, opacity: 1},
  };
}

export async function selectBaseMap(
  transaction: Transaction,
  projectId: string,
  baseMapId: string,
): Promise<void> {
  const setting = getBaseMapSetting(projectId);
  const {opacity} = await readSetting(transaction, setting);
  await writeSetting(transaction, setting, {
    baseMapId,
    isVisible: true,
    opacity,
  });
}

export interface ProjectSources {
  baseMaps: TileSource[];
  /** Null when the project shows no base map. */
  baseMap: {source: TileSource; opacity: number} | null;
  sourcesByLayerId: Record<string, TileSource>;
}

export function listBaseMaps(sql: SqlExecutor): Promise<BaseMap[]> {
  return baseMapTable.select(sql, 'ORDER BY createdAt, rowid');
}

export async function readProjectSources(
  sql: SqlExecutor,
  projectId: string,
): Promise<ProjectSources> {
  const baseMaps = (await listBaseMaps(sql)).map(createBaseMapSource);
  const choice = await readSetting(sql, getBaseMapSetting(projectId));
  const source =
    baseMaps.find(({id}) => id === choice.baseMapId) ?? baseMaps[0];
  const rasterSources = await rasterSourceTable.list(sql, projectId);
  const layers =
    rasterSources.length > 0 ? await listLayers(sql, projectId) : [];
  const sourcesByLayerId: Record<string, TileSource> = {};
  for (const layer of layers) {
    const rasterSource = rasterSources.find(item => item.layerId === layer.id);
    if (rasterSource) {
      sourcesByLayerId[layer.id] = createLayerSource(rasterSource, layer.name);
    }
  }
  return {
    baseMaps,
    baseMap:
      source && choice.isVisible ? {source, opacity: choice.opacity} : null,
    sourcesByLayerId,
  };
}

/** Finds a base map, or the source of a layer of any project. */
export async function findTileSource(
  sql: SqlExecutor,
  sourceId: string,
): Promise<TileSource | null> {
  const baseMap = await baseMapTable.find(sql, sourceId);
  if (baseMap) {
    return createBaseMapSource(baseMap);
  }
  const rasterSource = await rasterSourceTable.rows.find(sql, sourceId);
  if (!rasterSource) {
    return null;
  }
  const layer = await layerTable.rows.get(sql, rasterSource.layerId);
  return createLayerSource(rasterSource, layer.name);
}

/** Includes the sources of deleted layers, which can be restored. */
export async function listTileSourceIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.execute<{id: string}>(
    'SELECT id FROM baseMaps UNION SELECT id FROM rasterSources',
  );
  return rows.map(row => row.id);
}

/** Creates the layer above the project's other raster layers and below its features. */
export async function createRasterLayer(
  transaction: Transaction,
  projectId: string,
  draft: LayerDraft,
  fields: Omit<EntityFields<RasterSource>, 'layerId'>,
): Promise<{layer: Layer; rasterSource: RasterSource}> {
  const [{featureOrder, orderBelow}] = await transaction.execute<{
    featureOrder: number | null;
    orderBelow: number | null;
  }>(
    `SELECT featureOrder, (
       SELECT max(sortOrder) FROM layers WHERE projectId = ? AND sortOrder < featureOrder
     ) AS orderBelow
     FROM (
       SELECT min(sortOrder) AS featureOrder FROM layers
       WHERE projectId = ? AND deletedAt IS NULL AND kind NOT IN ('raster', 'wms')
     )`,
    [projectId, projectId],
  );
  const position =
    featureOrder === null
      ? {}
      : {sortOrder: (featureOrder + (orderBelow ?? featureOrder - 2)) / 2};
  const layer = await createLayer(transaction, projectId, {
    ...position,
    ...draft,
  });
  const rasterSource = await rasterSourceTable.create(
    transaction,
    projectId,
    {
      ...fields,
      layerId: layer.id,
    },
    {isStaged: layer.isStaged},
  );
  return {layer, rasterSource};
}
