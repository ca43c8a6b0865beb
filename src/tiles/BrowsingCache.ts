import {z} from 'zod';

import type {Setting} from '@/database/settings';
import {readSetting} from '@/database/settings';
import {findTileSource} from '@/database/tileSources';
import {sumByteCounts} from '@/models/sumByteCounts';
import type {TileSource} from '@/models/tileSource';
import {isStorageFullError} from '@/models/UserError';
import type {SqlExecutor} from '@/services/SqliteService';

import type {CacheBucket, StoredTile, TileStore} from './mbtiles/TileStore';
import type {TileFiles} from './TileFiles';
import type {TileAddress} from './tileGrid';

/** The size is checked again after this fraction of the limit has been written. */
const TRIM_INTERVAL_FRACTION = 0.02;

/** In bytes, over all sources. */
export const CACHE_LIMIT_SETTING: Setting<number> = {
  name: 'tileCacheLimit',
  schema: z.number().positive(),
  defaultValue: 500e6,
};

/** The tiles that were stored by looking at the map. Eviction never touches a downloaded region's tiles. */
export class BrowsingCache {
  private byteCountUntilTrim = 0;

  constructor(
    private readonly database: SqlExecutor,
    private readonly tileFiles: TileFiles,
  ) {}

  read(source: TileSource, tile: TileAddress): Promise<StoredTile | null> {
    return this.tileFiles
      .openStore(source)
      .then(store => store.readTile(tile))
      .catch(skipOnFullDisk);
  }

  async write(
    source: TileSource,
    tile: TileAddress,
    bytes: Uint8Array,
  ): Promise<void> {
    await this.tileFiles
      .openStore(source)
      .then(store => store.writeTile(tile, bytes))
      .catch(skipOnFullDisk);
    this.byteCountUntilTrim -= bytes.length;
    if (this.byteCountUntilTrim < 0) {
      // Keeps concurrent writes from starting their own trim.
      this.byteCountUntilTrim = Infinity;
      await this.trim().catch(skipOnFullDisk);
    }
  }

  async readByteCount(): Promise<number> {
    const buckets = await this.listBuckets(await this.openStores());
    return sumByteCounts(buckets);
  }

  /** Evicts the oldest tiles until the cache is within its limit. */
  async trim(): Promise<void> {
    const limit = await readSetting(this.database, CACHE_LIMIT_SETTING);
    this.byteCountUntilTrim = limit * TRIM_INTERVAL_FRACTION;
    const stores = await this.openStores();
    let byteCount = 0;
    for (const bucket of await this.listBuckets(stores)) {
      byteCount += bucket.byteCount;
      if (byteCount > limit) {
        await Promise.all(
          stores.map(store => store.evictTiles(bucket.endTime)),
        );
        return;
      }
    }
  }

  async clear(): Promise<void> {
    for (const store of await this.openStores()) {
      await store.evictTiles();
    }
  }

  /** Newest first. */
  private async listBuckets(stores: TileStore[]): Promise<CacheBucket[]> {
    const buckets = await Promise.all(
      stores.map(store => store.listCacheBuckets()),
    );
    return buckets
      .flat()
      .sort((first, second) => second.endTime - first.endTime);
  }

  private async openStores(): Promise<TileStore[]> {
    const stores: TileStore[] = [];
    for (const sourceId of await this.tileFiles.listSourceIds()) {
      const source = await findTileSource(this.database, sourceId);
      if (source && source.definition.type !== 'mbtiles') {
        stores.push(await this.tileFiles.openStore(source));
      }
    }
    return stores;
  }
}

/** On a full disk the map keeps working without the cache. */
function skipOnFullDisk(error: unknown): null {
  if (!isStorageFullError(error)) {
    throw error;
  }
  return null;
}
