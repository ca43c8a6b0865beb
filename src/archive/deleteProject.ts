import {projectTable} from '@/database/projects';
import {REPLICATED_TABLES} from '@/database/replication/replicatedTables';
import type {StorageContext} from '@/runtime/AppContext';

import {
  markDirectoryPending,
  removePendingDirectories,
} from './pendingDirectories';

export async function deleteProject(
  context: StorageContext,
  projectId: string,
): Promise<void> {
  const {database} = context;
  await database.runExclusiveJob(async () => {
    await database.write(async transaction => {
      await projectTable.delete(transaction, projectId);
      REPLICATED_TABLES.forEach(table =>
        transaction.reportChange({table: table.name}),
      );
      await markDirectoryPending(transaction, projectId);
    });
    await removePendingDirectories(context);
  });
}
