import type {SqlExecutor} from '@/services/SqliteService';

/** Writes a consistent, compact copy to `path`, which must not exist. */
export async function snapshotDatabase(
  sql: SqlExecutor,
  path: string,
): Promise<void> {
  await sql.execute('VACUUM INTO ?', [path]);
}

export async function isDatabaseIntact(sql: SqlExecutor): Promise<boolean> {
  const [{integrity_check: result}] = await sql.execute(
    'PRAGMA integrity_check(1)',
  );
  return (
    result === 'ok' &&
    (await sql.execute('PRAGMA foreign_key_check')).length === 0
  );
}

/** Moves the write-ahead log into the database, which is then one file. */
export async function leaveWalMode(sql: SqlExecutor): Promise<void> {
  await sql.execute('PRAGMA journal_mode = DELETE');
}

/** The next `openDatabase` assigns a new ID, so a restored copy never repeats the original's edit counters. */
export async function removeDeviceIdentity(sql: SqlExecutor): Promise<void> {
  await sql.execute('DELETE FROM device');
  await sql.execute('DELETE FROM lastMerges');
}

/** Returns the size of the project's features, without indexes. */
export async function measureFeatureByteCount(
  sql: SqlExecutor,
  projectId: string,
): Promise<number> {
  const [{byteCount}] = await sql.execute<{byteCount: number}>(
    `SELECT total(length(features.id) + length(features.name) + length(note) + length(attributes) + coalesce(length(wkb), 0)) AS byteCount
     FROM features JOIN layers ON layers.id = layerId LEFT JOIN featureGeometries USING (rowId)
     WHERE projectId = ?`,
    [projectId],
  );
  return byteCount;
}
