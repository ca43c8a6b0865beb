import type {AppDatabase, Transaction} from '@/database/AppDatabase';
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
  listTileSourceIds,
  readProjectSources,
} from '@/database/tileSources';
import {computeBounds} from '@/models/geometry';
import type {OfflineRegion} from '@/models/offlineRegion';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';
import type {BaseMap} from '@/models/tileSource';
import {isRemoteSource} from '@/models/tileSource';
import {intersectsBox} from '@/models/webMercator';
import type {StorageContext} from '@/runtime/AppContext';
import type {SqlExecutor} from '@/services/SqliteService';

import {getSecretKey} from './credentials';
import {copyRegionTiles, writeRegionFile} from './mbtiles/copyRegionTiles';
import {createTilesDirectory, getTileFilePath} from './TileFiles';
import type {TileManager} from './TileManager';

interface TileSelection {
  regions: OfflineRegion[];
  /** Base maps that were imported from MBTiles files. */
  fileMaps: BaseMap[];
}

/** A project's tiles are the complete regions over its features, and its base map if that is a file. */
async function selectTiles(
  {database, services: {files}}: StorageContext,
  projectId: string | null,
): Promise<TileSelection> {
  const fileMaps: BaseMap[] = [];
  for (const baseMap of await listBaseMaps(database)) {
    if (
      baseMap.definition.type === 'mbtiles' &&
      (await files.exists(getTileFilePath(files, baseMap.id)))
    ) {
      fileMaps.push(baseMap);
    }
  }
  if (projectId === null) {
    const regions = await listOfflineRegions(database);
    return {
      fileMaps,
      regions: regions.filter(
        region => region.tilesDone > 0 || region.state === 'downloading',
      ),
    };
  }
  const {baseMap} = await readProjectSources(database, projectId);
  const bounds = await getProjectBounds(database, projectId);
  const regions = await listProjectRegions(database, projectId);
  return {
    fileMaps: fileMaps.filter(({id}) => id === baseMap?.source.id),
    regions: regions.filter(
      ({state, geometry}) =>
        state === 'done' &&
        (!bounds || intersectsBox(bounds, computeBounds(geometry)!)),
    ),
  };
}

function listRegionIdsBySource(
  regions: OfflineRegion[],
): Map<string, string[]> {
  const regionIds = new Map<string, string[]>();
  for (const {id, sourceId} of regions) {
    regionIds.set(sourceId, [...(regionIds.get(sourceId) ?? []), id]);
  }
  return regionIds;
}

function getArchivedPath(archiveDirectory: string, sourceId: string): string {
  return `${archiveDirectory}/tiles/${sourceId}.mbtiles`;
}

/** Never overwrites, so an archive cannot change the address of a base map that the phone has. */
async function addMissingRows(
  transaction: Transaction,
  baseMaps: BaseMap[],
  regions: OfflineRegion[] = [],
): Promise<void> {
  for (const baseMap of baseMaps) {
    if (!(await baseMapTable.find(transaction, baseMap.id))) {
      await baseMapTable.insert(transaction, baseMap);
    }
  }
  for (const region of regions) {
    if (!(await offlineRegionTable.find(transaction, region.id))) {
      await offlineRegionTable.insert(transaction, region);
    }
  }
}

/**
 * Copies the definition of the project's base map between databases, and selects it unless
 * the target has made its own choice. Other base maps stay behind: their addresses can hold keys.
 */
export async function copyProjectBaseMap(
  source: {sql: SqlExecutor; projectId: string},
  transaction: Transaction,
  targetProjectId: string,
): Promise<void> {
  const {baseMap} = await readProjectSources(source.sql, source.projectId);
  if (!baseMap) {
    return;
  }
  const {id, definition} = baseMap.source;
  if (definition.type === 'xyz') {
    await addMissingRows(transaction, [await baseMapTable.get(source.sql, id)]);
  }
  const setting = getBaseMapSetting(targetProjectId);
  const choice = await readSetting(transaction, setting);
  if (choice.baseMapId === null) {
    const {opacity} = baseMap;
    await writeSetting(transaction, setting, {
      ...choice,
      baseMapId: id,
      opacity,
    });
  }
}

/** The size of what `snapshotTiles` writes. Tiles that regions share count for each. */
export async function measureTileByteCount(
  context: StorageContext,
  projectId: string | null,
): Promise<number> {
  const {files} = context.services;
  const {regions, fileMaps} = await selectTiles(context, projectId);
  let byteCount = regions.reduce((sum, region) => sum + region.byteCount, 0);
  for (const {id} of fileMaps) {
    byteCount += await files.getByteCount(getTileFilePath(files, id));
  }
  return byteCount;
}

/**
 * Writes the downloaded and imported tiles of a project, or with null of the whole phone, to
 * `archiveDirectory/tiles`, and their rows to `archive`. The browsing cache is left out.
 */
export async function snapshotTiles(
  context: StorageContext,
  archive: AppDatabase,
  archiveDirectory: string,
  projectId: string | null,
  {signal}: TaskOptions = {},
): Promise<void> {
  const {files, sqlite} = context.services;
  const {regions, fileMaps} = await selectTiles(context, projectId);
  const regionIdsBySource = listRegionIdsBySource(regions);
  await files.makeDirectory(`${archiveDirectory}/tiles`);
  for (const {id} of fileMaps) {
    throwIfCancelled(signal);
    const targetPath = getArchivedPath(archiveDirectory, id);
    await files.copyFile(getTileFilePath(files, id), targetPath);
  }
  for (const [sourceId, regionIds] of regionIdsBySource) {
    throwIfCancelled(signal);
    const targetPath = getArchivedPath(archiveDirectory, sourceId);
    // The final name is that of the open store, and SQLite opens each name only once.
    const partialPath = `${targetPath}.partial`;
    const sourcePath = getTileFilePath(files, sourceId);
    await writeRegionFile(sqlite, partialPath, sourcePath, regionIds);
    await files.move(partialPath, targetPath);
  }
  const regionMaps = (await listBaseMaps(context.database)).filter(({id}) =>
    regionIdsBySource.has(id),
  );
  await archive.write(transaction =>
    addMissingRows(transaction, [...fileMaps, ...regionMaps], regions),
  );
}

/** Adds what `snapshotTiles` wrote into a project archive. Call it after the project is stored. */
export async function addArchivedTiles(
  {database, services: {files}, tiles}: StorageContext & {tiles: TileManager},
  archive: SqlExecutor,
  archiveDirectory: string,
): Promise<void> {
  for (const baseMap of await listBaseMaps(archive)) {
    const archivedPath = getArchivedPath(archiveDirectory, baseMap.id);
    const localPath = getTileFilePath(files, baseMap.id);
    if (await files.exists(archivedPath)) {
      if (
        baseMap.definition.type === 'mbtiles' &&
        !(await files.exists(localPath))
      ) {
        await createTilesDirectory(files);
        await files.copyFile(archivedPath, localPath);
      }
      await database.write(transaction =>
        addMissingRows(transaction, [baseMap]),
      );
    }
  }
  for (const region of await listOfflineRegions(archive)) {
    const source = await findTileSource(database, region.sourceId);
    const archivedPath = getArchivedPath(archiveDirectory, region.sourceId);
    if (
      source &&
      isRemoteSource(source) &&
      (await files.exists(archivedPath))
    ) {
      const store = await tiles.files.openStore(source);
      await copyRegionTiles(store, archivedPath, [region.id]);
      const progress = await store.readRegionProgress(region.id);
      const isComplete = progress.tilesDone >= region.tilesTotal;
      await database.write(async transaction => {
        await offlineRegionTable.delete(transaction, region.id);
        await offlineRegionTable.insert(transaction, {
          ...region,
          ...progress,
          state: isComplete ? 'done' : 'paused',
        });
      });
    }
  }
}

/** Returns the keychain key of every source that can have a login. */
export async function listSecretKeys(
  sql: SqlExecutor,
): Promise<{key: string; name: string}[]> {
  const secretKeys: {key: string; name: string}[] = [];
  for (const sourceId of await listTileSourceIds(sql)) {
    const source = await findTileSource(sql, sourceId);
    if (source && isRemoteSource(source)) {
      secretKeys.push({key: getSecretKey(sourceId), name: source.name});
    }
  }
  return secretKeys;
}
