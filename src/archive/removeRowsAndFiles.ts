import type {Transaction} from '@/database/AppDatabase';
import {listReferencedPaths} from '@/database/replication/projectFiles';
import type {StorageContext} from '@/runtime/AppContext';
import {getProjectDirectory} from '@/runtime/storagePaths';

/** Commits `removeRows`, then removes the project's files that no row refers to any more. */
export async function removeRowsAndFiles(
  {database, services: {files}}: StorageContext,
  projectId: string,
  removeRows: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const releasedPaths = await database.write(async transaction => {
    const pathsBefore = await listReferencedPaths(transaction, projectId);
    await removeRows(transaction);
    const pathsAfter = new Set(
      await listReferencedPaths(transaction, projectId),
    );
    return pathsBefore.filter(path => !pathsAfter.has(path));
  });
  for (const path of releasedPaths) {
    await files.remove(`${getProjectDirectory(files, projectId)}/${path}`);
  }
}
