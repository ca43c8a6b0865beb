import {createId} from '@/models/id';
import {UserError} from '@/models/UserError';
import type {SqlConnection, SqliteService} from '@/services/SqliteService';

import {AppDatabase, runInTransaction} from './AppDatabase';
import {MIGRATIONS} from './migrations';

const DATABASE_VERSION = MIGRATIONS.length;
const PAGE_CACHE_KIB = 32 * 1024;

async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [{user_version: storedVersion}] = await connection.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > DATABASE_VERSION) {
    throw new UserError('common:errors.newerDatabase');
  }
  await connection.execute('PRAGMA journal_mode = WAL');
  // WAL's default, NORMAL, can lose the last commits on power loss.
  await connection.execute('PRAGMA synchronous = FULL');
  await connection.execute('PRAGMA foreign_keys = ON');
  // With the default of 2 MiB, an import writes the same pages of the spatial index again and again.
  await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  for (let version = storedVersion; version < DATABASE_VERSION; version++) {
    await runInTransaction(connection, async () => {
      for (const statement of MIGRATIONS[version]) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

async function ensureDeviceId(connection: SqlConnection): Promise<string> {
  const [device] = await connection.execute<{id: string}>(
    'SELECT id FROM device',
  );
  if (device) {
    return device.id;
  }
  const deviceId = createId();
  await connection.execute('INSERT INTO device (id) VALUES (?)', [deviceId]);
  return deviceId;
}

/** Opens or creates the database at `path` and migrates it to `DATABASE_VERSION`. */
export async function openDatabase(
  sqlite: SqliteService,
  path: string,
): Promise<AppDatabase> {
  const connection = await sqlite.open(path);
  try {
    await migrateDatabase(connection);
    return new AppDatabase(connection, await ensureDeviceId(connection));
  } catch (error) {
    await connection.close();
    throw error;
  }
}
