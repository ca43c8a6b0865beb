import {finishStagedRestore} from '@/archive/restoreBackup';
import type {AppDatabase} from '@/database/AppDatabase';
import {openDatabase} from '@/database/openDatabase';
import {registerShiftGrids} from '@/geodesy/shiftGrids';

import type {StorageContext} from './AppContext';
import {
  getDatabasePath,
  getDataDirectory,
  removeTemporaryFiles,
} from './storagePaths';

/** Swaps in a staged restore, if there is one, and opens the database. */
export async function openStorage(
  services: StorageContext['services'],
): Promise<AppDatabase> {
  const {files, sqlite} = services;
  await finishStagedRestore(files);
  await removeTemporaryFiles(files);
  await files.makeDirectory(getDataDirectory(files));
  const database = await openDatabase(sqlite, getDatabasePath(files));
  try {
    await registerShiftGrids({services, database});
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
