import dayjs from 'dayjs';
import {z} from 'zod';

import type {Transaction} from '@/database/AppDatabase';
import {snapshotDatabase} from '@/database/maintenance';
import type {Setting} from '@/database/settings';
import {writeSetting} from '@/database/settings';
import {baseMapTable} from '@/database/tileSources';
import {sumByteCounts} from '@/models/sumByteCounts';
import type {TaskOptions} from '@/models/task';
import {scaleProgress} from '@/models/task';
import type {StorageContext} from '@/runtime/AppContext';
import {getDatabasePath, getDataDirectory} from '@/runtime/storagePaths';

import {copyTreeFiles, listTreeFiles} from './fileTrees';
import type {Manifest} from './manifest';
import {DATABASE_NAME} from './manifest';
import type {MapSelection} from './maps/packMaps';
import {
  isImportedFile,
  measureMapByteCount,
  packTiles,
  selectAllMaps,
} from './maps/packMaps';
import {packArchive} from './packArchive';
import {withStagedDatabase} from './withStagedDatabase';

/** When a backup was last handed to the share sheet. */
export const LAST_BACKUP_SETTING: Setting<number | null> = {
  name: 'lastBackupAt',
  schema: z.number().nullable(),
  defaultValue: null,
};

export interface BackupSizes {
  /** The database and the projects' files. */
  surveyByteCount: number;
  tileByteCount: number;
}

interface BackupOptions extends TaskOptions {
  includesTiles?: boolean;
  logins?: Manifest['logins'];
}

export async function measureBackup(
  context: StorageContext,
): Promise<BackupSizes> {
  const {files} = context.services;
  const projectFiles = await listTreeFiles(
    files,
    `${getDataDirectory(files)}/projects`,
  );
  const databaseFiles = (
    await files.listDirectory(getDataDirectory(files))
  ).filter(entry => entry.path.startsWith(getDatabasePath(files)));
  return {
    surveyByteCount: sumByteCounts([...projectFiles, ...databaseFiles]),
    tileByteCount: await measureMapByteCount(
      context,
      await selectAllMaps(context.database),
    ),
  };
}

/** Returns the maps to pack. Without tiles, the regions stay listed so that they can be downloaded again. */
async function prepareSnapshot(
  snapshot: Transaction,
  includesTiles: boolean,
): Promise<MapSelection> {
  await writeSetting(snapshot, LAST_BACKUP_SETTING, Date.now());
  const maps = await selectAllMaps(snapshot);
  if (includesTiles) {
    return maps;
  }
  for (const {id} of maps.baseMaps.filter(isImportedFile)) {
    await baseMapTable.delete(snapshot, id);
  }
  return {baseMaps: [], regions: []};
}

/** Returns the path of a file that holds everything on this phone except passwords and the browsing cache. */
export async function createBackup(
  context: StorageContext,
  {includesTiles = true, logins = [], ...options}: BackupOptions = {},
): Promise<string> {
  const {database, services} = context;
  const {files} = services;
  const projectsDirectory = `${getDataDirectory(files)}/projects`;
  // A file is stored before its row and never changes, so copying after the snapshot finds all that it refers to.
  const stageContent = async (directory: string, stepOptions: TaskOptions) => {
    await snapshotDatabase(database, `${directory}/${DATABASE_NAME}`);
    const maps = await withStagedDatabase(services, directory, snapshot =>
      snapshot.write(transaction =>
        prepareSnapshot(transaction, includesTiles),
      ),
    );
    const treeFiles = await listTreeFiles(files, projectsDirectory);
    await copyTreeFiles(
      files,
      treeFiles,
      projectsDirectory,
      `${directory}/projects`,
      scaleProgress(stepOptions, 0, 0.7),
    );
    await packTiles(
      context,
      maps,
      directory,
      scaleProgress(stepOptions, 0.7, 1),
    );
  };
  const name = `Backsight backup ${dayjs().format('YYYY-MM-DD HHmm')}`;
  const {surveyByteCount, tileByteCount} = await measureBackup(context);
  const byteCount = surveyByteCount + (includesTiles ? tileByteCount : 0);
  return packArchive(
    context,
    {kind: 'backup', name, logins, byteCount, stageContent},
    options,
  );
}
