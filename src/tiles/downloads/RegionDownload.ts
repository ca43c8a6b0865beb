import pLimit from 'p-limit';

import type {OfflineRegion, RegionProgress} from '@/models/offlineRegion';
import {CancellationError, throwIfCancelled} from '@/models/task';
import type {TileSource} from '@/models/tileSource';
import {UserError} from '@/models/UserError';
import type {DeviceServices} from '@/services/DeviceServices';

import type {Credentials} from '../credentials';
import {fetchRemoteTile} from '../fetchRemoteTile';
import type {TileStore} from '../mbtiles/TileStore';
import {requestImage, StatusError} from '../serverRequests';
import type {TileAddress} from '../tileGrid';
import {listTileSpans, projectArea} from './tileCoverage';

const REQUEST_LIMIT = 4;
/** More tiles than requests are in progress, so that storing a tile leaves no request slot idle. */
const WORKER_COUNT = 2 * REQUEST_LIMIT;
const RETRY_DELAYS_MS = [250, 1000];
const MAX_RETRY_AFTER_MS = 5 * 60_000;
const PAGE_SIZE = 500;
/** Left free, so that a download never keeps survey data from being saved. */
const RESERVED_BYTE_COUNT = 150e6;
const MAX_CONSECUTIVE_NOT_FOUND_COUNT = 50;

interface DownloadJob {
  region: OfflineRegion;
  source: TileSource;
  store: TileStore;
  credentials: Credentials | null;
  services: Pick<DeviceServices, 'http' | 'graphics' | 'files'>;
  onProgress: (progress: RegionProgress) => void;
}

function isNotFoundError(error: unknown): boolean {
  return error instanceof StatusError && error.status === 404;
}

/** One run of a region's download. It fetches only the tiles that the store lacks. */
export class RegionDownload {
  private readonly abortController = new AbortController();
  private readonly limitRequests = pLimit(REQUEST_LIMIT);
  private progress: RegionProgress = {tilesDone: 0, byteCount: 0};
  /** Set by `Retry-After`, which holds back every request. */
  private resumeTime = 0;
  private notFoundCount = 0;
  private consecutiveNotFoundCount = 0;

  constructor(private readonly job: DownloadJob) {}

  /** Makes `run` reject with `CancellationError`. */
  cancel(): void {
    this.abortController.abort();
  }

  async run(): Promise<void> {
    const {region, source, store, services} = this.job;
    const area = projectArea(region.geometry);
    for (let z = source.minZoom; z <= region.maxZoom; z++) {
      throwIfCancelled(this.abortController.signal);
      await store.addRegion(region.id, listTileSpans(area, z));
    }
    this.reportProgress(await store.readRegionProgress(region.id));
    let tiles = await store.listMissingTiles(region.id, undefined, PAGE_SIZE);
    while (tiles.length > 0) {
      if ((await services.files.getFreeByteCount()) < RESERVED_BYTE_COUNT) {
        throw new UserError('common:errors.storageFull');
      }
      await this.downloadPage(tiles);
      tiles = await store.listMissingTiles(region.id, tiles.at(-1), PAGE_SIZE);
    }
    if (this.notFoundCount > 0) {
      throw new UserError('downloads:errors.notFound', {
        count: this.notFoundCount,
      });
    }
  }

  /** Settles only after every worker has stopped, with the first error. */
  private async downloadPage(tiles: TileAddress[]): Promise<void> {
    const errors: unknown[] = [];
    let nextIndex = 0;
    const runWorker = async () => {
      try {
        while (nextIndex < tiles.length) {
          await this.downloadTile(tiles[nextIndex++]);
        }
      } catch (error) {
        errors.push(error);
        this.cancel();
      }
    };
    await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private async downloadTile(tile: TileAddress): Promise<void> {
    const {source, store, services} = this.job;
    try {
      const bytes = await fetchRemoteTile(
        source,
        tile,
        url => this.limitRequests(() => this.requestWithRetries(url)),
        services.graphics,
      );
      await (bytes ? store.writeTile(tile, bytes) : store.markEmpty(tile));
      this.consecutiveNotFoundCount = 0;
      this.reportProgress({
        tilesDone: this.progress.tilesDone + 1,
        byteCount: this.progress.byteCount + (bytes?.length ?? 0),
      });
    } catch (error) {
      // A gap in the server's coverage fails the region only after the rest is stored.
      if (
        !isNotFoundError(error) ||
        ++this.consecutiveNotFoundCount > MAX_CONSECUTIVE_NOT_FOUND_COUNT
      ) {
        throw error;
      }
      this.notFoundCount++;
    }
  }

  private async requestWithRetries(url: string): Promise<Uint8Array | null> {
    const {services, credentials} = this.job;
    const {signal} = this.abortController;
    for (let retryCount = 0; ; retryCount++) {
      while (Date.now() < this.resumeTime) {
        await this.wait(this.resumeTime - Date.now());
      }
      throwIfCancelled(signal);
      try {
        const access = {http: services.http, credentials, signal};
        return await requestImage(access, url);
      } catch (error) {
        this.honourRetryAfter(error);
        if (retryCount === RETRY_DELAYS_MS.length) {
          throw error;
        }
        await this.wait(
          isNotFoundError(error) ? 0 : RETRY_DELAYS_MS[retryCount],
        );
      }
    }
  }

  private honourRetryAfter(error: unknown): void {
    if (!(error instanceof StatusError) || error.retryAfterMs === null) {
      return;
    }
    if (error.retryAfterMs > MAX_RETRY_AFTER_MS) {
      throw new UserError('downloads:errors.busy', {
        minutes: Math.ceil(error.retryAfterMs / 60_000),
      });
    }
    this.resumeTime = Math.max(
      this.resumeTime,
      Date.now() + error.retryAfterMs,
    );
  }

  private wait(delayMs: number): Promise<void> {
    const {signal} = this.abortController;
    throwIfCancelled(signal);
    return new Promise((resolve, reject) => {
      const handleAbort = () => {
        clearTimeout(timer);
        reject(new CancellationError());
      };
      const timer = setTimeout(() => {
        signal.removeEventListener('abort', handleAbort);
        resolve();
      }, delayMs);
      signal.addEventListener('abort', handleAbort);
    });
  }

  private reportProgress(progress: RegionProgress): void {
    this.progress = progress;
    this.job.onProgress(progress);
  }
}
