import {listOfflineRegions} from '@/database/offlineRegions';
import {baseMapTable, selectBaseMap} from '@/database/tileSources';
import {createId} from '@/models/id';
import type {BaseMap} from '@/models/tileSource';
import {createBaseMapSource} from '@/models/tileSource';
import type {StorageContext} from '@/runtime/AppContext';

import type {Login} from './credentials';
import {createCredentials} from './credentials';
import type {TileManager} from './TileManager';
import {hasQuadkey, joinUrl, splitUrl} from './urls';

type TileContext = StorageContext & {tiles: TileManager};

interface BaseMapDraft {
  name: string;
  urlTemplate: string;
  attribution: string;
  maxZoom: number;
  login: Login;
}

/** Adds a base map and selects it for the project, or changes `existing`. */
export async function saveBaseMap(
  {database, tiles}: TileContext,
  projectId: string,
  {login, ...draft}: BaseMapDraft,
  existing: BaseMap | null = null,
): Promise<BaseMap> {
  const urlTemplate = joinUrl(splitUrl(draft.urlTemplate));
  const baseMap: BaseMap = {
    id: existing?.id ?? createId(),
    createdAt: existing?.createdAt ?? Date.now(),
    updatedAt: Date.now(),
    name: draft.name,
    attribution: draft.attribution,
    // Zoom 0 has no quadkey.
    minZoom: hasQuadkey(urlTemplate) ? 1 : 0,
    maxZoom: draft.maxZoom,
    bounds: null,
    definition: {type: 'xyz', urlTemplate},
  };
  await tiles.setCredentials(baseMap.id, createCredentials(login, urlTemplate));
  if (
    existing?.definition.type === 'xyz' &&
    existing.definition.urlTemplate !== urlTemplate
  ) {
    const store = await tiles.files.openStore(createBaseMapSource(existing));
    await store.evictTiles();
  }
  await database.write(async transaction => {
    if (existing) {
      await baseMapTable.update(transaction, baseMap);
    } else {
      await baseMapTable.insert(transaction, baseMap);
      await selectBaseMap(transaction, projectId, baseMap.id);
    }
  });
  return baseMap;
}

export function renameBaseMap(
  {database}: StorageContext,
  baseMapId: string,
  name: string,
): Promise<void> {
  return database.write(async transaction => {
    const baseMap = await baseMapTable.get(transaction, baseMapId);
    await baseMapTable.update(transaction, {...baseMap, name});
  });
}

/** Also removes its regions, tiles and login. */
export async function deleteBaseMap(
  {database, tiles}: TileContext,
  baseMapId: string,
): Promise<void> {
  for (const region of await listOfflineRegions(database)) {
    if (region.sourceId === baseMapId) {
      await tiles.downloads.pause(region.id);
    }
  }
  await database.write(transaction =>
    baseMapTable.delete(transaction, baseMapId),
  );
  await tiles.setCredentials(baseMapId, null);
  await tiles.removeUnusedTiles();
}
