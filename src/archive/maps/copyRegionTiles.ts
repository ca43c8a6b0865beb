import type {SqlExecutor} from '@/services/SqliteService';
import {TILE_KEY} from '@/tiles/mbtiles/storeSchema';

/** Copies one region's tiles from the tile store at `sourcePath` into `target`, without passing them through JavaScript. */
export async function copyRegionTiles(
  target: SqlExecutor,
  sourcePath: string,
  sourceRegionId: string,
  targetRegionId = sourceRegionId,
): Promise<void> {
  await target.execute('ATTACH ? AS source', [sourcePath]);
  try {
    await target.execute(
      'INSERT OR IGNORE INTO main.metadata SELECT name, value FROM source.metadata',
    );
    await target.execute(
      `INSERT OR IGNORE INTO main.region_tiles (${TILE_KEY}, region_id, is_empty)
       SELECT ${TILE_KEY}, ?, is_empty FROM source.region_tiles WHERE region_id = ?`,
      [targetRegionId, sourceRegionId],
    );
    await target.execute(
      `INSERT OR IGNORE INTO main.tiles
       SELECT tiles.* FROM source.tiles JOIN source.region_tiles USING (${TILE_KEY}) WHERE region_id = ?`,
      [sourceRegionId],
    );
  } finally {
    await target.execute('DETACH source');
  }
}
