import type {Transaction} from '@/database/AppDatabase';
import {leaveWalMode} from '@/database/maintenance';
import {
  listOfflineRegions,
  listProjectRegions,
  offlineRegionTable,
} from '@/database/offlineRegions';
import {readSetting, writeSetting} from '@/database/settings';
import {getProjectBounds} from '@/database/spatialIndex/queryFeatures';
import {
  baseMapTable,
  findTileSource,
  getBaseMapSetting,
  listBaseMaps,
  readProjectSources,
} from '@/database/tileSources';
import type {Bounds} from '@/models/geometry';
import {computeBounds} from '@/models/geometry';
import {createId} from '@/models/id';
import type {OfflineRegion} from '@/models/offlineRegion';
import {sumByteCounts} from '@/models/sumByteCounts';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';
import type {BaseMap} from '@/models/tileSource';
import {intersectsBox} from '@/models/webMercator';
import type {StorageContext} from '@/runtime/AppContext';
import type {SqlExecutor} from '@/services/SqliteService';
import {prepareTileStore} from '@/tiles/mbtiles/storeSchema';
import {getTileFilePath} from '@/tiles/TileFiles';

import {copyRegionTiles} from './copyRegionTiles';

/** The base maps and downloaded regions that go into an archive. */
export interface MapSelection {
  baseMaps: BaseMap[];
  regions: OfflineRegion[];
}

export function isImportedFile(baseMap: BaseMap): boolean {
  return baseMap.definition.type === 'mbtiles';
}

export function getArchivedTilePath(
  directory: string,
  sourceId: string,
): string {
  return `${directory}/tiles/${sourceId}.mbtiles`;
}

/** Unknown bounds overlap everything. */
function mayBoundsOverlap(
  first: Bounds | null,
  second: Bounds | null,
): boolean {
  return !first || !second || intersectsBox(first, second);
}

export async function selectAllMaps(sql: SqlExecutor): Promise<MapSelection> {
  return {
    baseMaps: await listBaseMaps(sql),
    regions: await listOfflineRegions(sql),
  };
}

/**
 * Selects the base map that the project shows and those downloaded over its features.
 * The phone's other base maps stay behind, because an address can hold a key.
 */
export async function selectProjectMaps(
  sql: SqlExecutor,
  projectId: string,
  includesTiles: boolean,
): Promise<MapSelection> {
  const bounds = await getProjectBounds(sql, projectId);
  const regions = (await listProjectRegions(sql, projectId)).filter(region =>
    mayBoundsOverlap(computeBounds(region.geometry), bounds),
  );
  const {baseMap: shownBaseMap} = await readProjectSources(sql, projectId);
  const usedIds = [
    shownBaseMap?.source.id,
    ...regions.map(region => region.sourceId),
  ];
  const baseMaps = (await listBaseMaps(sql)).filter(baseMap =>
    usedIds.includes(baseMap.id),
  );
  return includesTiles
    ? {baseMaps, regions}
    : {
        baseMaps: baseMaps.filter(baseMap => !isImportedFile(baseMap)),
        regions: [],
      };
}

export async function measureMapByteCount(
  {services: {files}}: StorageContext,
  selection: MapSelection,
): Promise<number> {
  let byteCount = sumByteCounts(selection.regions);
  for (const {id} of selection.baseMaps.filter(isImportedFile)) {
    const path = getTileFilePath(files, id);
    byteCount += (await files.exists(path))
      ? await files.getByteCount(path)
      : 0;
  }
  return byteCount;
}

/** Writes the selection, and which base map the project shows, into a project archive's database. */
export async function storeMapRows(
  archive: Transaction,
  local: SqlExecutor,
  projectId: string,
  {baseMaps, regions}: MapSelection,
): Promise<void> {
  for (const baseMap of baseMaps) {
    await baseMapTable.insert(archive, baseMap);
  }
  for (const region of regions) {
    await offlineRegionTable.insert(archive, region);
  }
  const setting = getBaseMapSetting(projectId);
  const choice = await readSetting(local, setting);
  const {baseMap} = await readProjectSources(local, projectId);
  await writeSetting(archive, setting, {
    ...choice,
    baseMapId: baseMap?.source.id ?? choice.baseMapId,
  });
}

/** Copies the selection's tiles into the archive's directory. The browsing cache stays behind. */
export async function packTiles(
  {database, services: {files, sqlite}}: StorageContext,
  {baseMaps, regions}: MapSelection,
  directory: string,
  {signal, onProgress}: TaskOptions,
): Promise<void> {
  const importedIds = baseMaps
    .filter(isImportedFile)
    .map(baseMap => baseMap.id);
  const sourceIds = [
    ...new Set([...importedIds, ...regions.map(region => region.sourceId)]),
  ];
  await files.makeDirectory(`${directory}/tiles`);
  for (const [index, sourceId] of sourceIds.entries()) {
    const sourcePath = getTileFilePath(files, sourceId);
    const source = await findTileSource(database, sourceId);
    if (!source || !(await files.exists(sourcePath))) {
      continue;
    }
    // The source's own store is open under its final name.
    const workPath = getArchivedTilePath(directory, createId());
    if (importedIds.includes(sourceId)) {
      await files.copyFile(sourcePath, workPath);
    } else {
      const store = await sqlite.open(workPath);
      try {
        await prepareTileStore(store, source.name);
        await leaveWalMode(store);
        for (const region of regions.filter(
          each => each.sourceId === sourceId,
        )) {
          throwIfCancelled(signal);
          await copyRegionTiles(store, sourcePath, region.id);
        }
      } finally {
        await store.close();
      }
    }
    await files.move(workPath, getArchivedTilePath(directory, sourceId));
    onProgress?.((index + 1) / sourceIds.length);
  }
}
