import {removePendingDirectories} from '@/archive/pendingDirectories';
import {purgeExpiredDeletions} from '@/archive/purgeExpiredDeletions';
import {finishStagedRestore} from '@/archive/restoreBackup';
import type {AppDatabase} from '@/database/AppDatabase';
import {openDatabase} from '@/database/openDatabase';
import {purgeStagedLayers} from '@/formats/import/purgeStagedLayers';
import {registerShiftGrids} from '@/geodesy/shiftGrids';
import {isStorageFullError} from '@/models/UserError';

import type {StorageContext} from './AppContext';
import {
  getDatabasePath,
  getDataDirectory,
  removeTemporaryFiles,
} from './storagePaths';

/** On a full disk the clean-up waits for a later start, so that the user can still reach the data. */
async function cleanUpStorage(context: StorageContext): Promise<void> {
  try {
    await purgeStagedLayers(context);
    await removePendingDirectories(context);
    await purgeExpiredDeletions(context);
  } catch (error) {
    if (!isStorageFullError(error)) {
      throw error;
    }
  }
}

/** Finishes or discards whatever a killed app left half done, and opens the database. */
export async function openStorage(
  services: StorageContext['services'],
): Promise<AppDatabase> {
  const {files, sqlite} = services;
  await finishStagedRestore(files);
  await removeTemporaryFiles(files);
  await files.makeDirectory(getDataDirectory(files));
  const database = await openDatabase(sqlite, getDatabasePath(files));
  try {
    await cleanUpStorage({services, database});
    await registerShiftGrids({services, database});
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
