import type {SqlExecutor} from '@/services/SqliteService';

/** The name under which an archive's connection reads the phone's own database. */
export const LOCAL_DATABASE = 'phone';

/** Runs `operation` with the database at `path` attached as `LOCAL_DATABASE`. WAL lets it read while the app writes. */
export async function withLocalDatabase<Result>(
  archive: SqlExecutor,
  path: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  await archive.execute(`ATTACH ? AS ${LOCAL_DATABASE}`, [path]);
  try {
    return await operation();
  } finally {
    await archive.execute(`DETACH ${LOCAL_DATABASE}`);
  }
}
