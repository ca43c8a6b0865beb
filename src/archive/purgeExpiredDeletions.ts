import dayjs from 'dayjs';

import {projectTable} from '@/database/projects';
import {clearUndoLog} from '@/database/replication/mergeUndoLog';
import {REPLICATED_TABLES} from '@/database/replication/replicatedTables';
import {listExpiredIds, purgeEntities} from '@/database/replication/tombstones';
import type {StorageContext} from '@/runtime/AppContext';

import {removeRowsAndFiles} from './removeRowsAndFiles';

export const RETENTION_DAY_COUNT = 30;

/** Replaces what was deleted more than `RETENTION_DAY_COUNT` days before `now` with tombstones. */
export async function purgeExpiredDeletions(
  context: StorageContext,
  now = Date.now(),
): Promise<void> {
  const {database} = context;
  const deletedBefore = dayjs(now)
    .subtract(RETENTION_DAY_COUNT, 'day')
    .valueOf();
  for (const {id: projectId} of await projectTable.select(database)) {
    for (const table of REPLICATED_TABLES.filter(
      each => each.name !== projectTable.name,
    )) {
      let ids: string[];
      while (
        (ids = await listExpiredIds(database, projectId, table, deletedBefore))
          .length > 0
      ) {
        await removeRowsAndFiles(context, projectId, async transaction => {
          await purgeEntities(transaction, projectId, table, ids);
          // The states before the last merge may refer to the purged rows.
          await clearUndoLog(transaction, projectId);
        });
      }
    }
  }
}
