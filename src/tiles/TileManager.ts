import {isOnlineAtom} from '@/atoms/network';
import {tileErrorsAtom} from '@/atoms/tiles';
import {listOfflineRegions} from '@/database/offlineRegions';
import {listTileSourceIds} from '@/database/tileSources';
import {CancellationError} from '@/models/task';
import type {TileSource} from '@/models/tileSource';
import {isRemoteSource} from '@/models/tileSource';
import type {AppContext, Controller} from '@/runtime/AppContext';

import {BrowsingCache} from './BrowsingCache';
import type {Credentials} from './credentials';
import {readCredentials, writeCredentials} from './credentials';
import {DownloadQueue} from './downloads/DownloadQueue';
import {coversTile, fetchRemoteTile} from './fetchRemoteTile';
import {readMbtilesTile} from './mbtiles/readMbtilesTile';
import {renderOverlayTile} from './overlays/renderOverlayTile';
import {requestImage} from './serverRequests';
import {TileFiles} from './TileFiles';
import type {TileAddress} from './tileGrid';

/** An older tile is shown at once and replaced in the background. */
const REFRESH_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Serves every source as Web Mercator tiles, and owns the tile files and the downloads. */
export class TileManager implements Controller {
  readonly files: TileFiles;
  readonly cache: BrowsingCache;
  readonly downloads: DownloadQueue;
  /** Reading the keychain for each tile would be slow. */
  private readonly credentialsBySourceId = new Map<
    string,
    Credentials | null
  >();

  constructor(private readonly context: AppContext) {
    this.files = new TileFiles(context.services);
    this.cache = new BrowsingCache(context.database, this.files);
    this.downloads = new DownloadQueue(context, this.files);
  }

  async start(): Promise<void> {
    await this.removeUnusedTiles();
    await this.downloads.start();
  }

  async stop(): Promise<void> {
    await this.downloads.stop();
    await this.files.close();
  }

  /** Cache first. Resolves null where the source has no tile, and rejects on a tile error. */
  async getTile(
    source: TileSource,
    z: number,
    x: number,
    y: number,
    signal?: AbortSignal,
  ): Promise<Uint8Array | null> {
    try {
      return await this.loadTile(source, {z, x, y}, signal);
    } catch (error) {
      this.reportError(source, error);
      throw error;
    }
  }

  /** Like `getTile`, but makes no request: resolves null for a tile that is not on the phone. */
  async getCachedTile(
    source: TileSource,
    z: number,
    x: number,
    y: number,
  ): Promise<Uint8Array | null> {
    if (!isRemoteSource(source)) {
      return this.getTile(source, z, x, y);
    }
    return (await this.cache.read(source, {z, x, y}))?.bytes ?? null;
  }

  /** Null removes the source's login. */
  async setCredentials(
    sourceId: string,
    credentials: Credentials | null,
  ): Promise<void> {
    await writeCredentials(
      this.context.services.secrets,
      sourceId,
      credentials,
    );
    this.credentialsBySourceId.set(sourceId, credentials);
    this.clearError(sourceId);
  }

  /** Removes the regions, files and logins of sources that were deleted, such as a deleted project's services. */
  async removeUnusedTiles(): Promise<void> {
    const {database} = this.context;
    const sourceIds = await listTileSourceIds(database);
    for (const region of await listOfflineRegions(database)) {
      if (!sourceIds.includes(region.sourceId)) {
        await this.downloads.delete(region);
      }
    }
    for (const sourceId of await this.files.listSourceIds()) {
      if (!sourceIds.includes(sourceId)) {
        await this.setCredentials(sourceId, null);
        await this.files.remove(sourceId);
      }
    }
  }

  private async loadTile(
    source: TileSource,
    tile: TileAddress,
    signal?: AbortSignal,
  ): Promise<Uint8Array | null> {
    if (source.definition.type === 'mbtiles') {
      return readMbtilesTile(await this.files.openImportedFile(source), tile);
    }
    if (!coversTile(source, tile)) {
      return null;
    }
    const storedTile = await this.cache.read(source, tile);
    if (!storedTile) {
      return this.createTile(source, tile, signal);
    }
    if (
      isRemoteSource(source) &&
      Date.now() - storedTile.fetchedAt > REFRESH_AGE_MS &&
      this.context.store.get(isOnlineAtom)
    ) {
      this.createTile(source, tile, signal).catch(error =>
        this.reportError(source, error),
      );
    }
    return storedTile.bytes;
  }

  private async createTile(
    source: TileSource,
    tile: TileAddress,
    signal?: AbortSignal,
  ): Promise<Uint8Array | null> {
    const bytes = isRemoteSource(source)
      ? await this.fetchTile(source, tile, signal)
      : await renderOverlayTile(
          await this.context.services.graphics.loadSkia(),
          await this.files.openImportedFile(source),
          tile,
          signal,
        );
    this.clearError(source.id);
    if (bytes) {
      await this.cache.write(source, tile, bytes);
    }
    return bytes;
  }

  private async fetchTile(
    source: TileSource,
    tile: TileAddress,
    signal?: AbortSignal,
  ): Promise<Uint8Array | null> {
    const {http, graphics, secrets} = this.context.services;
    let credentials = this.credentialsBySourceId.get(source.id);
    if (credentials === undefined) {
      credentials = await readCredentials(secrets, source.id);
      this.credentialsBySourceId.set(source.id, credentials);
    }
    const access = {http, credentials, signal};
    return fetchRemoteTile(
      source,
      tile,
      url => requestImage(access, url),
      graphics,
    );
  }

  private reportError(source: TileSource, error: unknown): void {
    const {store} = this.context;
    const errors = store.get(tileErrorsAtom);
    const isExpected =
      error instanceof CancellationError ||
      (isRemoteSource(source) && !store.get(isOnlineAtom));
    if (!isExpected && !(source.id in errors)) {
      store.set(tileErrorsAtom, {...errors, [source.id]: error});
    }
  }

  private clearError(sourceId: string): void {
    const {store} = this.context;
    const errors = {...store.get(tileErrorsAtom)};
    if (sourceId in errors) {
      delete errors[sourceId];
      store.set(tileErrorsAtom, errors);
    }
  }
}
