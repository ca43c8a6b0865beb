import {z} from 'zod';

import type {Transaction} from '@/database/AppDatabase';
import {projectTable} from '@/database/projects';
import type {Setting} from '@/database/settings';
import {readSetting, writeSetting} from '@/database/settings';
import type {StorageContext} from '@/runtime/AppContext';
import {getProjectDirectory} from '@/runtime/storagePaths';

// Only a listed directory is ever removed, so a lost database cannot cost the photos as well.
const PENDING_PROJECT_IDS: Setting<string[]> = {
  name: 'pendingProjectDirectories',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Notes that the project's directory may be left without a project, if the app is killed now. */
export async function markDirectoryPending(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  const projectIds = await readSetting(transaction, PENDING_PROJECT_IDS);
  await writeSetting(transaction, PENDING_PROJECT_IDS, [
    ...projectIds,
    projectId,
  ]);
}

/** Removes each pending directory whose project does not exist. */
export async function removePendingDirectories({
  database,
  services: {files},
}: StorageContext): Promise<void> {
  const projectIds = await readSetting(database, PENDING_PROJECT_IDS);
  for (const projectId of projectIds) {
    if (!(await projectTable.find(database, projectId))) {
      await files.remove(getProjectDirectory(files, projectId));
    }
  }
  if (projectIds.length > 0) {
    await database.write(transaction =>
      writeSetting(transaction, PENDING_PROJECT_IDS, []),
    );
  }
}
