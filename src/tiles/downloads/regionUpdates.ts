import {regionUpdatesAtom} from '@/atoms/tiles';
import {updateOfflineRegion} from '@/database/offlineRegions';
import type {OfflineRegion} from '@/models/offlineRegion';
import {isStorageFullError} from '@/models/UserError';
import type {AppContext} from '@/runtime/AppContext';

import {describeFailure} from './describeFailure';

/** Shows `changes` on top of the stored region, in place of those shown before. */
export function showRegionChanges(
  {store}: AppContext,
  regionId: string,
  changes: Partial<OfflineRegion>,
): void {
  store.set(regionUpdatesAtom, updates => ({...updates, [regionId]: changes}));
}

/** A full disk cannot even store that the region has failed, so that is kept in memory. */
export async function saveRegionChanges(
  context: AppContext,
  regionId: string,
  changes: Partial<OfflineRegion>,
): Promise<void> {
  try {
    await context.database.write(transaction =>
      updateOfflineRegion(transaction, regionId, changes),
    );
    showRegionChanges(context, regionId, {});
  } catch (error) {
    if (!isStorageFullError(error)) {
      throw error;
    }
    showRegionChanges(context, regionId, {
      ...changes,
      state: 'failed',
      failure: describeFailure(error),
    });
  }
}
