import type {TemporaryStorage} from '../node/openTemporaryStorage';
import {openTemporaryStorage} from '../node/openTemporaryStorage';
import {addCleanup} from './cleanup';

/** An empty database with real files, removed after the test. */
export async function createTestStorage(): Promise<TemporaryStorage> {
  const storage = await openTemporaryStorage();
  addCleanup(storage.dispose);
  return storage;
}
