import type {AppDatabase} from '@/database/AppDatabase';
import {leaveWalMode} from '@/database/maintenance';
import {openDatabase} from '@/database/openDatabase';
import {createId} from '@/models/id';
import type {StorageContext} from '@/runtime/AppContext';

import {DATABASE_NAME} from './manifest';

/**
 * Opens, or creates, and migrates the database in `directory` for the duration of `operation`.
 * Meanwhile it has a unique name, because the app's own database is open under the usual one.
 */
export async function withStagedDatabase<Result>(
  {files, sqlite}: StorageContext['services'],
  directory: string,
  operation: (database: AppDatabase) => Promise<Result>,
): Promise<Result> {
  const storedPath = `${directory}/${DATABASE_NAME}`;
  const openPath = `${directory}/${createId()}.sqlite`;
  if (await files.exists(storedPath)) {
    await files.move(storedPath, openPath);
  }
  const database = await openDatabase(sqlite, openPath);
  try {
    return await operation(database);
  } finally {
    await leaveWalMode(database).finally(() => database.close());
    await files.move(openPath, storedPath);
  }
}
