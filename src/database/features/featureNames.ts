import type {SqlExecutor} from '@/services/SqliteService';

const RECENT_FEATURE_COUNT = 100;

/** Returns the newest name that ends in a digit, among the layer's recent features. */
export async function findLastNumberedName(
  sql: SqlExecutor,
  layerId: string,
): Promise<string | null> {
  const rows = await sql.execute<{name: string}>(
    'SELECT name FROM features WHERE layerId = ? AND deletedAt IS NULL ORDER BY rowId DESC LIMIT ?',
    [layerId, RECENT_FEATURE_COUNT],
  );
  return rows.find(({name}) => /\d$/.test(name))?.name ?? null;
}

export async function isNameUsed(
  sql: SqlExecutor,
  layerId: string,
  name: string,
): Promise<boolean> {
  const rows = await sql.execute(
    'SELECT 1 FROM features WHERE layerId = ? AND deletedAt IS NULL AND name = ? LIMIT 1',
    [layerId, name],
  );
  return rows.length > 0;
}

/** Returns the highest number that follows `prefix` in a name of the layer. */
export async function findHighestNameNumber(
  sql: SqlExecutor,
  layerId: string,
  prefix: string,
): Promise<number> {
  const [{highestNumber}] = await sql.execute<{highestNumber: number | null}>(
    `SELECT max(CAST(substr(name, length(?2) + 1) AS REAL)) AS highestNumber FROM features
     WHERE layerId = ?1 AND deletedAt IS NULL AND substr(name, 1, length(?2)) = ?2
       AND substr(name, length(?2) + 1) NOT GLOB '*[^0-9]*'`,
    [layerId, prefix],
  );
  return highestNumber ?? 0;
}
