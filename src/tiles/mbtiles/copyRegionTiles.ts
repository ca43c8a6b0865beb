import type {SqlExecutor, SqliteService} from '@/services/SqliteService';

import {createStoreTables, TILE_KEY} from './storeSchema';

const IS_LISTED_REGION = 'region_id IN (SELECT value FROM json_each(?))';

/** Adds regions of the store at `sourcePath` to the store `target`, which keeps the tiles that it has. */
export async function copyRegionTiles(
  target: SqlExecutor,
  sourcePath: string,
  regionIds: string[],
): Promise<void> {
  const parameters = [JSON.stringify(regionIds)];
  await target.execute('ATTACH DATABASE ? AS source', [sourcePath]);
  try {
    await target.execute(
      'INSERT OR IGNORE INTO main.metadata SELECT name, value FROM source.metadata',
    );
    await target.execute(
      `INSERT OR IGNORE INTO main.region_tiles
       SELECT ${TILE_KEY}, region_id, is_empty FROM source.region_tiles WHERE ${IS_LISTED_REGION}`,
      parameters,
    );
    await target.execute(
      `INSERT OR IGNORE INTO main.tiles
       SELECT ${TILE_KEY}, fetched_at, byte_count, tile_data FROM source.tiles
       WHERE (${TILE_KEY}) IN (SELECT ${TILE_KEY} FROM source.region_tiles WHERE ${IS_LISTED_REGION})`,
      parameters,
    );
  } finally {
    await target.execute('DETACH DATABASE source');
  }
}

/** Creates a store at `path` that holds only the given regions, as a single closed file. */
export async function writeRegionFile(
  sqlite: SqliteService,
  path: string,
  sourcePath: string,
  regionIds: string[],
): Promise<void> {
  const connection = await sqlite.open(path);
  try {
    await createStoreTables(connection);
    await copyRegionTiles(connection, sourcePath, regionIds);
  } finally {
    await connection.close();
  }
}
