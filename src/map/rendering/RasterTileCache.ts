import type {SkImage} from '@shopify/react-native-skia';

import {isRemoteSource} from '@/models/tileSource';
import type {SkiaApi} from '@/services/GraphicsService';
import type {TileManager} from '@/tiles/TileManager';
import {decodeImage} from '@/tiles/warpImages';

import type {RasterTile} from './rasterTiles';
import {getTileKey, listAncestors} from './rasterTiles';

/** Besides those on screen. A decoded tile takes 256 kB. */
const MAX_SPARE_IMAGE_COUNT = 192;
const RETRY_DELAY_MS = 15_000;

export type TileReader = Pick<TileManager, 'getTile' | 'getCachedTile'>;

/** The request for a tile on screen that has no image. */
interface TileRequest {
  controller: AbortController;
  timer: ReturnType<typeof setTimeout>;
  needsRetry: boolean;
  done: Promise<void>;
}

/** Holds decoded tiles, loads those on screen and cancels the requests of those that left it. */
export class RasterTileCache {
  /** Least recently used first. */
  private readonly images = new Map<string, SkImage>();
  private readonly requests = new Map<string, TileRequest>();
  private readonly ancestorReads = new Map<string, Promise<boolean>>();

  private isDisposed = false;

  constructor(
    private readonly skia: SkiaApi,
    private readonly reader: TileReader,
    private readonly onChange: () => void,
  ) {}

  getImage(tile: RasterTile): SkImage | undefined {
    const key = getTileKey(tile);
    const image = this.images.get(key);
    if (image) {
      this.images.delete(key);
      this.images.set(key, image);
    }
    return image;
  }

  /** True once the tile has failed, or has not arrived in `RETRY_DELAY_MS`. */
  needsRetry(tile: RasterTile): boolean {
    return this.requests.get(getTileKey(tile))?.needsRetry ?? false;
  }

  setVisibleTiles(tiles: RasterTile[]): void {
    const visibleKeys = new Set(tiles.map(getTileKey));
    this.cancelRequests(key => !visibleKeys.has(key));
    // Evicting a tile on screen would load it again, without end.
    const spareKeys = [...this.images.keys()].filter(
      key => !visibleKeys.has(key),
    );
    spareKeys
      .slice(0, -MAX_SPARE_IMAGE_COUNT)
      .forEach(key => this.evictImage(key));
    for (const tile of tiles) {
      const key = getTileKey(tile);
      if (!this.images.has(key) && !this.requests.has(key)) {
        this.requests.set(key, this.startRequest(tile));
      }
    }
  }

  /** Forgets the failed and late requests, so that the next `setVisibleTiles` makes them again. */
  retry(): void {
    this.cancelRequests((_key, request) => request.needsRetry);
  }

  async waitForRequests(): Promise<void> {
    await Promise.all([...this.requests.values()].map(request => request.done));
  }

  dispose(): void {
    this.isDisposed = true;
    this.cancelRequests(() => true);
    [...this.images.keys()].forEach(key => this.evictImage(key));
  }

  private evictImage(key: string): void {
    this.images.get(key)?.dispose();
    this.images.delete(key);
  }

  private cancelRequests(
    shouldCancel: (key: string, request: TileRequest) => boolean,
  ): void {
    this.requests.forEach((request, key) => {
      if (shouldCancel(key, request)) {
        clearTimeout(request.timer);
        request.controller.abort();
        this.requests.delete(key);
      }
    });
  }

  private startRequest(tile: RasterTile): TileRequest {
    const controller = new AbortController();
    const offerRetry = () => {
      if (!controller.signal.aborted) {
        request.needsRetry = true;
        this.onChange();
      }
    };
    const request: TileRequest = {
      controller,
      needsRetry: false,
      timer: setTimeout(offerRetry, RETRY_DELAY_MS),
      done: this.loadTile(tile, controller.signal)
        .then(() => {
          request.needsRetry = false;
        }, offerRetry)
        .finally(() => clearTimeout(request.timer)),
    };
    return request;
  }

  private async loadTile(tile: RasterTile, signal: AbortSignal): Promise<void> {
    const {source, z, x, y} = tile;
    const ownLoad = this.reader
      .getTile(source, z, x, y, signal)
      .then(bytes => this.storeImage(tile, bytes));
    // A file answers at once, so its ancestors are read only where it has no tile.
    const ancestorLoad = isRemoteSource(source)
      ? this.loadNearestAncestor(tile)
      : ownLoad.then(hasImage =>
          hasImage ? undefined : this.loadNearestAncestor(tile),
        );
    // The first call waits for the stand-in even when the tile has failed; the second reports the failure.
    await Promise.allSettled([ownLoad, ancestorLoad]);
    await Promise.all([ownLoad, ancestorLoad]);
  }

  /** An ancestor stands in while the tile loads, and above the downloaded level. Siblings share its read. */
  private async loadNearestAncestor(tile: RasterTile): Promise<void> {
    for (const ancestor of listAncestors(tile)) {
      const key = getTileKey(ancestor);
      if (this.images.has(key)) {
        return;
      }
      const read =
        this.ancestorReads.get(key) ??
        this.readStoredTile(ancestor).finally(() =>
          this.ancestorReads.delete(key),
        );
      this.ancestorReads.set(key, read);
      if (await read) {
        return;
      }
    }
  }

  private async readStoredTile(tile: RasterTile): Promise<boolean> {
    return this.storeImage(
      tile,
      await this.reader.getCachedTile(tile.source, tile.z, tile.x, tile.y),
    );
  }

  /** Returns whether there was an image. */
  private storeImage(tile: RasterTile, bytes: Uint8Array | null): boolean {
    if (!bytes || this.isDisposed) {
      return false;
    }
    const key = getTileKey(tile);
    const image = decodeImage(this.skia, bytes);
    this.evictImage(key);
    this.images.set(key, image);
    // With its request gone, the tile loads again if the cache evicts it.
    this.requests.delete(key);
    this.onChange();
    return true;
  }
}
