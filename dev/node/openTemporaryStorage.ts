import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {openDatabase} from '@/database/openDatabase';
import type {StorageContext} from '@/runtime/AppContext';
import {getDatabasePath, getDataDirectory} from '@/runtime/storagePaths';

import {createStorageServices} from './createStorageServices';
import {NodeStorage} from './NodeStorage';

export interface TemporaryStorage extends StorageContext {
  storage: NodeStorage;
  /** Closes the database and removes every file. */
  dispose(): Promise<void>;
}

/** Opens an empty app database in a new temporary directory. */
export async function openTemporaryStorage(): Promise<TemporaryStorage> {
  const storage = new NodeStorage(mkdtempSync(join(tmpdir(), 'backsight-')));
  const services = createStorageServices(storage);
  await services.files.makeDirectory(getDataDirectory(services.files));
  const database = await openDatabase(
    services.sqlite,
    getDatabasePath(services.files),
  );
  return {
    storage,
    services,
    database,
    async dispose() {
      await database.close();
      rmSync(storage.rootDirectory, {recursive: true, force: true});
    },
  };
}
