import dayjs from 'dayjs';
import {z} from 'zod';

import {snapshotDatabase} from '@/database/maintenance';
import type {Setting} from '@/database/settings';
import {writeSetting} from '@/database/settings';
import type {TaskOptions} from '@/models/task';
import type {StorageContext} from '@/runtime/AppContext';
import {getDatabasePath, getDataDirectory} from '@/runtime/storagePaths';

import {copyTreeFiles, listTreeFiles, sumByteCounts} from './fileTrees';
import {DATABASE_NAME} from './manifest';
import {packArchive} from './packArchive';
import {withStagedDatabase} from './withStagedDatabase';

/** When a backup was last handed to the share sheet. */
export const LAST_BACKUP_SETTING: Setting<number | null> = {
  name: 'lastBackupAt',
  schema: z.number().nullable(),
  defaultValue: null,
};

/** The size of the database and of the projects' files. */
export async function measureSurveyByteCount({
  services: {files},
}: StorageContext): Promise<number> {
  const treeFiles = await listTreeFiles(
    files,
    `${getDataDirectory(files)}/projects`,
  );
  return (
    sumByteCounts(treeFiles) +
    (await files.getByteCount(getDatabasePath(files)))
  );
}

/** Returns the path of a file that holds everything on this phone except passwords. */
export async function createBackup(
  context: StorageContext,
  options: TaskOptions = {},
): Promise<string> {
  const {database, services} = context;
  const {files} = services;
  const projectsDirectory = `${getDataDirectory(files)}/projects`;
  // A file is stored before its row and never changes, so copying after the snapshot finds all that it refers to.
  const stageContent = async (directory: string, stepOptions: TaskOptions) => {
    await snapshotDatabase(database, `${directory}/${DATABASE_NAME}`);
    await withStagedDatabase(services, directory, snapshot =>
      snapshot.write(transaction =>
        writeSetting(transaction, LAST_BACKUP_SETTING, Date.now()),
      ),
    );
    const treeFiles = await listTreeFiles(files, projectsDirectory);
    await copyTreeFiles(
      files,
      treeFiles,
      projectsDirectory,
      `${directory}/projects`,
      stepOptions,
    );
  };
  const name = `Backsight backup ${dayjs().format('YYYY-MM-DD HHmm')}`;
  const byteCount = await measureSurveyByteCount(context);
  return packArchive(
    services,
    {kind: 'backup', name, byteCount, stageContent},
    options,
  );
}
