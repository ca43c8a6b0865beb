import {projectTable} from '@/database/projects';
import {getRetentionStart} from '@/database/recentlyDeleted';
import {
  findExpiredBatch,
  purgeExpiredBatch,
} from '@/database/replication/expiredRows';
import {throwIfCancelled} from '@/models/task';
import type {StorageContext} from '@/runtime/AppContext';

import {removeRowsAndFiles} from './removeRowsAndFiles';

/**
 * Replaces what has left "Recently deleted" by `now` with tombstones. Each batch is a transaction of
 * its own, so other queries run in between, and the next call continues an interrupted one.
 */
export async function purgeExpiredDeletions(
  context: StorageContext,
  now = Date.now(),
  signal?: AbortSignal,
): Promise<void> {
  const {database} = context;
  const deletedBefore = getRetentionStart(now);
  for (const {id: projectId} of await projectTable.select(database)) {
    while (await findExpiredBatch(database, projectId, deletedBefore)) {
      throwIfCancelled(signal);
      await removeRowsAndFiles(context, projectId, transaction =>
        purgeExpiredBatch(transaction, projectId, deletedBefore),
      );
    }
  }
}
