import type {StorageContext} from '@/runtime/AppContext';
import {projectTable} from '@/database/projects';
import {getProjectDirectory} from '@/runtime/storagePaths';

export async function deleteProject(
  {database, services: {files}}: StorageContext,
  projectId: string,
): Promise<void> {
  await database.write(transaction =>
    projectTable.delete(transaction, projectId),
  );
  await files.remove(getProjectDirectory(files, projectId));
}
