import type {Transaction} from '@/database/AppDatabase';
import {areValuesEqual} from '@/database/fieldCodecs';
import {offlineRegionTable} from '@/database/offlineRegions';
import {readSetting, writeSetting} from '@/database/settings';
import {
  baseMapTable,
  findTileSource,
  getBaseMapSetting,
  listBaseMaps,
} from '@/database/tileSources';
import {projectTable} from '@/database/projects';
import {createId} from '@/models/id';
import type {OfflineRegion} from '@/models/offlineRegion';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';
import type {BaseMap} from '@/models/tileSource';
import type {StorageContext} from '@/runtime/AppContext';
import type {SqlExecutor} from '@/services/SqliteService';
import type {TileFiles} from '@/tiles/TileFiles';
import {createTilesDirectory, getTileFilePath} from '@/tiles/TileFiles';

import {copyRegionTiles} from './copyRegionTiles';
import {getArchivedTilePath, isImportedFile, selectAllMaps} from './packMaps';

export interface ReceivingContext extends StorageContext {
  tiles: {files: TileFiles};
}

export interface MapSource {
  archive: SqlExecutor;
  directory: string;
  /** The project's ID inside the archive's settings. */
  archivedProjectId: string;
  projectId: string;
  /** Returns the ID that one of the archive's shared entities has on this phone. */
  getLocalEntityId: (archivedId: string) => string;
}

/** A base map with the same address is the same base map, whichever phone added it. */
function findLocalBaseMap(
  localBaseMaps: BaseMap[],
  baseMap: BaseMap,
): BaseMap | undefined {
  return localBaseMaps.find(
    local =>
      local.id === baseMap.id ||
      (!isImportedFile(baseMap) &&
        areValuesEqual(local.definition, baseMap.definition)),
  );
}

/**
 * Copies the archive's tiles to the phone, and returns the function that adds their rows.
 * Call that inside the project's transaction: tile files without rows are removed at the next start.
 */
export async function receiveMaps(
  {database, services: {files}, tiles}: ReceivingContext,
  {
    archive,
    directory,
    archivedProjectId,
    projectId,
    getLocalEntityId,
  }: MapSource,
  {signal}: TaskOptions,
): Promise<(transaction: Transaction) => Promise<void>> {
  const {baseMaps, regions} = await selectAllMaps(archive);
  const localBaseMaps = await listBaseMaps(database);
  const localBaseMapIds = new Map(
    baseMaps.map(baseMap => [
      baseMap.id,
      (findLocalBaseMap(localBaseMaps, baseMap) ?? baseMap).id,
    ]),
  );
  const newBaseMaps = baseMaps.filter(
    baseMap => !findLocalBaseMap(localBaseMaps, baseMap),
  );
  const isNewProject = !(await projectTable.find(database, projectId));
  const choice = await readSetting(
    archive,
    getBaseMapSetting(archivedProjectId),
  );

  for (const {id} of newBaseMaps.filter(isImportedFile)) {
    await createTilesDirectory(files);
    await files.remove(getTileFilePath(files, id));
    await files.copyFile(
      getArchivedTilePath(directory, id),
      getTileFilePath(files, id),
    );
  }

  const newRegions: OfflineRegion[] = [];
  for (const region of regions) {
    throwIfCancelled(signal);
    const sourceId =
      localBaseMapIds.get(region.sourceId) ?? getLocalEntityId(region.sourceId);
    const source = await findTileSource(
      archive,
      localBaseMapIds.has(region.sourceId) ? region.sourceId : sourceId,
    );
    const archivedPath = getArchivedTilePath(directory, region.sourceId);
    const localRegion = await offlineRegionTable.find(database, region.id);
    if (
      source &&
      localRegion?.sourceId !== sourceId &&
      (await files.exists(archivedPath))
    ) {
      const id = localRegion ? createId() : region.id;
      await copyRegionTiles(
        await tiles.files.openStore({...source, id: sourceId}),
        archivedPath,
        region.id,
        id,
      );
      newRegions.push({
        ...region,
        id,
        sourceId,
        state: region.state === 'done' ? 'done' : 'paused',
        failure: null,
      });
    }
  }

  return async transaction => {
    for (const baseMap of newBaseMaps) {
      await baseMapTable.insert(transaction, baseMap);
    }
    for (const region of newRegions) {
      await offlineRegionTable.insert(transaction, region);
    }
    if (isNewProject) {
      const baseMapId = localBaseMapIds.get(choice.baseMapId ?? '') ?? null;
      await writeSetting(transaction, getBaseMapSetting(projectId), {
        ...choice,
        baseMapId,
      });
    }
  };
}
