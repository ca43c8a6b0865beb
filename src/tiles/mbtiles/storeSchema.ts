import type {SqlExecutor} from '@/services/SqliteService';

export const TILE_KEY = 'zoom_level, tile_column, tile_row';

/** True for a row of `tiles` that belongs to no region. */
export const IS_BROWSED_TILE = `NOT EXISTS (
  SELECT 1 FROM region_tiles WHERE (${TILE_KEY}) = (tiles.zoom_level, tiles.tile_column, tiles.tile_row)
)`;

// MBTiles 1.3, with two more columns in `tiles` and one more table. Other readers ignore them.
const SCHEMA_STATEMENTS = [
  'PRAGMA auto_vacuum = FULL',
  'CREATE TABLE IF NOT EXISTS metadata (name TEXT PRIMARY KEY, value TEXT)',
  `CREATE TABLE IF NOT EXISTS tiles (
    zoom_level INTEGER NOT NULL,
    tile_column INTEGER NOT NULL,
    tile_row INTEGER NOT NULL,
    fetched_at INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    tile_data BLOB NOT NULL,
    UNIQUE (${TILE_KEY})
  )`,
  `CREATE INDEX IF NOT EXISTS tiles_by_age ON tiles (fetched_at, byte_count, ${TILE_KEY})`,
  `CREATE TABLE IF NOT EXISTS region_tiles (
    zoom_level INTEGER NOT NULL,
    tile_column INTEGER NOT NULL,
    tile_row INTEGER NOT NULL,
    region_id TEXT NOT NULL,
    is_empty INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (${TILE_KEY}, region_id)
  ) WITHOUT ROWID`,
  'PRAGMA user_version = 1',
];

/** Writes nothing to a complete file, so tiles stay readable on a full disk. */
export async function prepareTileStore(
  sql: SqlExecutor,
  name: string,
): Promise<void> {
  const [{user_version: version}] = await sql.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  if (version === 0) {
    for (const statement of SCHEMA_STATEMENTS) {
      await sql.execute(statement);
    }
    await sql.execute(
      "INSERT OR IGNORE INTO metadata (name, value) VALUES ('name', ?)",
      [name],
    );
  }
  await sql.execute('PRAGMA journal_mode = WAL');
  // A tile that a power loss undoes is fetched again, so commits need not wait for the disk.
  await sql.execute('PRAGMA synchronous = NORMAL');
}
