import pLimit from 'p-limit';

import {isOnlineAtom} from '@/atoms/network';
import {regionUpdatesAtom} from '@/atoms/tiles';
import {
  listOfflineRegions,
  offlineRegionTable,
} from '@/database/offlineRegions';
import {findTileSource} from '@/database/tileSources';
import {createId} from '@/models/id';
import type {OfflineRegion, RegionProgress} from '@/models/offlineRegion';
import {CancellationError} from '@/models/task';
import type {TileSource} from '@/models/tileSource';
import {UserError} from '@/models/UserError';
import type {AppContext} from '@/runtime/AppContext';

import {readCredentials} from '../credentials';
import type {TileFiles} from '../TileFiles';
import {describeFailure} from './describeFailure';
import {RegionDownload} from './RegionDownload';
import {saveRegionChanges, showRegionChanges} from './regionUpdates';
import {countTilesByLevel, MAX_DOWNLOAD_TILE_COUNT} from './tileCoverage';

const PROGRESS_INTERVAL_MS = 200;

type RegionDraft = Pick<
  OfflineRegion,
  'name' | 'mode' | 'geometry' | 'maxZoom'
>;

interface ActiveJob {
  regionId: string;
  download: RegionDownload;
  completion: Promise<void>;
}

/** Downloads the queued regions one after another, oldest first, while the phone is online. */
export class DownloadQueue {
  /** Commands run one at a time, so that none sees a job half started or half stopped. */
  private readonly enqueue = pLimit(1);
  private activeJob: ActiveJob | null = null;
  private stopWatchingNetwork: (() => void) | null = null;

  constructor(
    private readonly context: AppContext,
    private readonly tileFiles: TileFiles,
  ) {}

  async start(): Promise<void> {
    const storedIds = await this.tileFiles.listSourceIds();
    for (const region of await listOfflineRegions(this.context.database)) {
      const isWaiting = ['queued', 'downloading'].includes(region.state);
      if (region.tilesDone > 0 && !storedIds.includes(region.sourceId)) {
        // A backup or an archive brought the region without its tiles.
        await saveRegionChanges(this.context, region.id, {
          state: isWaiting ? 'queued' : 'paused',
          tilesDone: 0,
          byteCount: 0,
        });
      } else if (region.state === 'downloading') {
        // Counting the tiles that it stored before the kill can take seconds, so the first screen does not wait.
        this.runCommand(() => this.finishRun(region, {state: 'queued'})).catch(
          console.warn,
        );
      }
    }
    this.stopWatchingNetwork = this.context.store.sub(isOnlineAtom, () =>
      this.scheduleNextJob(),
    );
    this.scheduleNextJob();
  }

  stop(): Promise<void> {
    this.stopWatchingNetwork?.();
    this.stopWatchingNetwork = null;
    return this.enqueue(() => this.interruptJob(this.activeJob?.regionId));
  }

  /** Rejects with a `UserError`, before any request, when the region has too many tiles. */
  async add(source: TileSource, draft: RegionDraft): Promise<OfflineRegion> {
    const maxZoom = Math.min(draft.maxZoom, source.maxZoom);
    const tileCounts = countTilesByLevel(draft.geometry, source.minZoom);
    if (maxZoom >= tileCounts.length) {
      throw new UserError('downloads:errors.tooManyTiles', {
        limit: MAX_DOWNLOAD_TILE_COUNT,
        level: tileCounts.length - 1,
      });
    }
    const region: OfflineRegion = {
      ...draft,
      id: createId(),
      createdAt: Date.now(),
      sourceId: source.id,
      maxZoom,
      tilesTotal: tileCounts[maxZoom],
      tilesDone: 0,
      byteCount: 0,
      state: 'queued',
      failure: null,
    };
    await this.runCommand(() =>
      this.context.database.write(transaction =>
        offlineRegionTable.insert(transaction, region),
      ),
    );
    return region;
  }

  pause(regionId: string): Promise<void> {
    return this.runCommand(async () => {
      await this.interruptJob(regionId);
      const region = await offlineRegionTable.get(
        this.context.database,
        regionId,
      );
      if (region.state === 'queued') {
        await saveRegionChanges(this.context, regionId, {state: 'paused'});
      }
    });
  }

  /** Continues a paused or failed region. */
  resume(regionId: string): Promise<void> {
    return this.runCommand(async () => {
      await this.interruptJob(regionId);
      await saveRegionChanges(this.context, regionId, {
        state: 'queued',
        failure: null,
      });
    });
  }

  /** Frees the tiles that no other region uses. */
  delete({id, sourceId}: OfflineRegion): Promise<void> {
    const {database} = this.context;
    return this.runCommand(async () => {
      await this.interruptJob(id);
      const source = await findTileSource(database, sourceId);
      if (source) {
        await (await this.tileFiles.openStore(source)).deleteRegion(id);
      }
      await database.write(transaction =>
        offlineRegionTable.delete(transaction, id),
      );
    });
  }

  private runCommand(command: () => Promise<void>): Promise<void> {
    return this.enqueue(command).finally(() => this.scheduleNextJob());
  }

  private async interruptJob(regionId: string | undefined): Promise<void> {
    const job = this.activeJob;
    if (job && job.regionId === regionId) {
      job.download.cancel();
      await job.completion;
    }
  }

  // Only a failure to write the region's state reaches the log. Every other error is that state.
  private scheduleNextJob(): void {
    this.enqueue(() => this.startNextJob()).catch(console.warn);
  }

  private async startNextJob(): Promise<void> {
    const {database, store} = this.context;
    if (
      this.activeJob ||
      !this.stopWatchingNetwork ||
      !store.get(isOnlineAtom)
    ) {
      return;
    }
    const regions = await listOfflineRegions(database);
    const updates = store.get(regionUpdatesAtom);
    const region = regions.find(
      ({id, state}) => (updates[id]?.state ?? state) === 'queued',
    );
    if (!region) {
      return;
    }
    try {
      const download = await this.createDownload(region);
      await saveRegionChanges(this.context, region.id, {state: 'downloading'});
      const completion = this.runJob(region, download).catch(console.warn);
      this.activeJob = {regionId: region.id, download, completion};
    } catch (error) {
      await saveRegionChanges(
        this.context,
        region.id,
        this.describeOutcome(error),
      );
      this.scheduleNextJob();
    }
  }

  private async createDownload(region: OfflineRegion): Promise<RegionDownload> {
    const {services} = this.context;
    const source = await this.getSource(region);
    let reportTime = 0;
    const onProgress = (progress: RegionProgress) => {
      if (Date.now() - reportTime >= PROGRESS_INTERVAL_MS) {
        reportTime = Date.now();
        showRegionChanges(this.context, region.id, progress);
      }
    };
    return new RegionDownload({
      region,
      source,
      store: await this.tileFiles.openStore(source),
      credentials: await readCredentials(services.secrets, source.id),
      services,
      onProgress,
    });
  }

  private async runJob(
    region: OfflineRegion,
    download: RegionDownload,
  ): Promise<void> {
    try {
      const outcome = await download.run().then(
        () => ({state: 'done'}) as const,
        error => this.describeOutcome(error),
      );
      await this.finishRun(region, outcome);
    } finally {
      this.activeJob = null;
      this.scheduleNextJob();
    }
  }

  private describeOutcome(error: unknown): Partial<OfflineRegion> {
    const isInterrupted =
      error instanceof CancellationError ||
      !this.context.store.get(isOnlineAtom);
    return isInterrupted
      ? {state: 'queued'}
      : {state: 'failed', failure: describeFailure(error)};
  }

  private async finishRun(
    region: OfflineRegion,
    outcome: Partial<OfflineRegion>,
  ): Promise<void> {
    const store = await this.tileFiles.openStore(await this.getSource(region));
    const progress = await store.readRegionProgress(region.id);
    await saveRegionChanges(this.context, region.id, {...progress, ...outcome});
  }

  private async getSource({sourceId}: OfflineRegion): Promise<TileSource> {
    const source = await findTileSource(this.context.database, sourceId);
    if (!source) {
      throw new Error(`No tile source has id ${sourceId}`);
    }
    return source;
  }
}
