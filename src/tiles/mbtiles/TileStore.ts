import pLimit from 'p-limit';

import {runInTransaction} from '@/database/AppDatabase';
import {detectImageFormat} from '@/models/imageFormat';
import type {RegionProgress} from '@/models/offlineRegion';
import type {
  SqlConnection,
  SqlExecutor,
  SqlRow,
  SqlValue,
} from '@/services/SqliteService';

import type {TileSpan} from '../downloads/tileCoverage';
import type {TileAddress} from '../tileGrid';
import {flipRow} from '../tileGrid';
import {listTileKeyParameters, TILE_KEY_CONDITION} from './readMbtilesTile';
import {IS_BROWSED_TILE, TILE_KEY} from './storeSchema';

export interface StoredTile {
  bytes: Uint8Array;
  fetchedAt: number;
}

/** The browsing cache's tiles of one minute. */
export interface CacheBucket {
  /** All its tiles were fetched before this time. */
  endTime: number;
  byteCount: number;
}

/** The MBTiles file that holds one source's browsed and downloaded tiles. */
export class TileStore implements SqlExecutor {
  private readonly enqueue = pLimit(1);
  private hasFormat = false;

  constructor(private readonly connection: SqlConnection) {}

  execute<Row = SqlRow>(
    statement: string,
    parameters?: SqlValue[],
  ): Promise<Row[]> {
    return this.enqueue(() =>
      this.connection.execute<Row>(statement, parameters),
    );
  }

  async readTile(tile: TileAddress): Promise<StoredTile | null> {
    const [row] = await this.execute<StoredTile>(
      `SELECT tile_data AS bytes, fetched_at AS fetchedAt FROM tiles WHERE ${TILE_KEY_CONDITION}`,
      listTileKeyParameters(tile),
    );
    return row ?? null;
  }

  async writeTile(tile: TileAddress, bytes: Uint8Array): Promise<void> {
    if (!this.hasFormat) {
      await this.execute(
        "INSERT OR IGNORE INTO metadata (name, value) VALUES ('format', ?)",
        [detectImageFormat(bytes)],
      );
      this.hasFormat = true;
    }
    await this.execute(
      `INSERT OR REPLACE INTO tiles (${TILE_KEY}, fetched_at, byte_count, tile_data) VALUES (?, ?, ?, ?, ?, ?)`,
      [...listTileKeyParameters(tile), Date.now(), bytes.length, bytes],
    );
  }

  /** Lists the region's tiles, which protects them from eviction. Repeating it changes nothing. */
  async addRegion(regionId: string, spans: TileSpan[]): Promise<void> {
    const rows = spans.map(({z, y, minX, maxX}) => [
      z,
      minX,
      flipRow(y, z),
      maxX,
    ]);
    await this.execute(
      `WITH RECURSIVE cells (${TILE_KEY}, last_column) AS (
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)
         UNION ALL
         SELECT zoom_level, tile_column + 1, tile_row, last_column FROM cells WHERE tile_column < last_column
       )
       INSERT OR IGNORE INTO region_tiles (${TILE_KEY}, region_id) SELECT ${TILE_KEY}, ? FROM cells`,
      [JSON.stringify(rows), regionId],
    );
  }

  /** Records that the source has no tile there, so that no download asks again. */
  async markEmpty(tile: TileAddress): Promise<void> {
    await this.execute(
      `UPDATE region_tiles SET is_empty = 1 WHERE ${TILE_KEY_CONDITION}`,
      listTileKeyParameters(tile),
    );
  }

  /** Returns the next tiles that the region still lacks, lowest zoom first. */
  async listMissingTiles(
    regionId: string,
    afterTile: TileAddress | undefined,
    limit: number,
  ): Promise<TileAddress[]> {
    const rows = await this.execute<{z: number; x: number; row: number}>(
      `SELECT zoom_level AS z, tile_column AS x, tile_row AS row
       FROM region_tiles LEFT JOIN tiles USING (${TILE_KEY})
       WHERE region_id = ? AND (${TILE_KEY}) > (?, ?, ?) AND tiles.rowid IS NULL AND NOT is_empty
       ORDER BY ${TILE_KEY} LIMIT ?`,
      [
        regionId,
        ...(afterTile ? listTileKeyParameters(afterTile) : [-1, 0, 0]),
        limit,
      ],
    );
    return rows.map(({z, x, row}) => ({z, x, y: flipRow(row, z)}));
  }

  async readRegionProgress(regionId: string): Promise<RegionProgress> {
    const [progress] = await this.execute<RegionProgress>(
      `SELECT count(*) AS tilesDone, coalesce(sum(byte_count), 0) AS byteCount
       FROM region_tiles LEFT JOIN tiles USING (${TILE_KEY})
       WHERE region_id = ? AND (is_empty OR byte_count IS NOT NULL)`,
      [regionId],
    );
    return progress;
  }

  /** Deletes the region's tiles, except those that another region lists. */
  async deleteRegion(regionId: string): Promise<void> {
    await this.enqueue(() =>
      runInTransaction(this.connection, async () => {
        await this.connection.execute(
          `DELETE FROM tiles WHERE (${TILE_KEY}) IN (
             SELECT ${TILE_KEY} FROM region_tiles GROUP BY ${TILE_KEY} HAVING min(region_id = ?)
           )`,
          [regionId],
        );
        await this.connection.execute(
          'DELETE FROM region_tiles WHERE region_id = ?',
          [regionId],
        );
      }),
    );
    await this.releaseSpace();
  }

  listCacheBuckets(): Promise<CacheBucket[]> {
    return this.execute<CacheBucket>(
      `SELECT max(fetched_at) + 1 AS endTime, sum(byte_count) AS byteCount
       FROM tiles INDEXED BY tiles_by_age WHERE ${IS_BROWSED_TILE} GROUP BY fetched_at / 60000`,
    );
  }

  /** Deletes the tiles fetched before `time` that belong to no region. */
  async evictTiles(time = Number.MAX_SAFE_INTEGER): Promise<void> {
    await this.execute(
      `DELETE FROM tiles WHERE fetched_at < ? AND ${IS_BROWSED_TILE}`,
      [time],
    );
    await this.releaseSpace();
  }

  /** Returns the mean size of the most recent tiles, or null when there are none. */
  async readMeanByteCount(): Promise<number | null> {
    const [{meanByteCount}] = await this.execute<{
      meanByteCount: number | null;
    }>(
      `SELECT avg(byte_count) AS meanByteCount
       FROM (SELECT byte_count FROM tiles ORDER BY fetched_at DESC LIMIT 500)`,
    );
    return meanByteCount;
  }

  close(): Promise<void> {
    return this.enqueue(() => this.connection.close());
  }

  // auto_vacuum shortens the file only when the write-ahead log is checkpointed.
  private async releaseSpace(): Promise<void> {
    await this.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}
