import {removePendingDirectories} from '@/archive/pendingDirectories';
import {purgeExpiredDeletions} from '@/archive/purgeExpiredDeletions';
import {purgeStagedLayers} from '@/formats/import/purgeStagedLayers';
import {CancellationError} from '@/models/task';

import type {Controller, StorageContext} from './AppContext';

/** Discards what a killed app left half done, and what has left "Recently deleted". */
export function cleanUpStorage(
  context: StorageContext,
  signal?: AbortSignal,
): Promise<void> {
  return context.database.runExclusiveJob(async () => {
    // This comes first, so that it lists the staged layers before a new import can add one.
    await purgeStagedLayers(context);
    await removePendingDirectories(context);
    await purgeExpiredDeletions(context, Date.now(), signal);
  });
}

/** Cleans up behind the first screen. After a failure, such as a full disk, the next start continues. */
export class StorageCleaner implements Controller {
  private readonly abortController = new AbortController();
  private completion = Promise.resolve();

  constructor(private readonly context: StorageContext) {}

  async start(): Promise<void> {
    this.completion = cleanUpStorage(
      this.context,
      this.abortController.signal,
    ).catch((error: unknown) => {
      if (!(error instanceof CancellationError)) {
        console.warn(error);
      }
    });
  }

  stop(): Promise<void> {
    this.abortController.abort();
    return this.completion;
  }
}
