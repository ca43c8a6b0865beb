import type {Bounds} from '@/models/geometry';
import {mergeBounds} from '@/models/geometry';
import {createId} from '@/models/id';
import {detectImageFormat} from '@/models/imageFormat';
import {MAX_TILE_ZOOM} from '@/models/tileSource';
import {isStorageFullError, UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import {createTemporaryDirectory} from '@/runtime/storagePaths';
import type {SqlExecutor, SqliteService} from '@/services/SqliteService';

import {flipRow, getTileBounds} from '../tileGrid';

export type MbtilesRole = 'baseMap' | 'overlay';

export interface MbtilesSummary {
  /** Empty when the file has none. */
  name: string;
  tileCount: number;
  role: MbtilesRole;
  attribution: string;
  minZoom: number;
  maxZoom: number;
  bounds: Bounds | null;
}

/** Files often have no `bounds` or `maxzoom`, or wrong ones, so the tiles are asked instead. */
async function readExtent(
  sql: SqlExecutor,
): Promise<Omit<MbtilesSummary, 'name' | 'role' | 'attribution'>> {
  const levels = await sql.execute<Record<string, number>>(
    `SELECT zoom_level AS z, count(*) AS tileCount, min(tile_column) AS minX, max(tile_column) AS maxX,
       min(tile_row) AS minRow, max(tile_row) AS maxRow
     FROM tiles WHERE zoom_level BETWEEN 0 AND ? GROUP BY zoom_level ORDER BY zoom_level`,
    [MAX_TILE_ZOOM],
  );
  const {z, minX, maxX, minRow, maxRow} = levels[levels.length - 1];
  return {
    tileCount: levels.reduce((sum, level) => sum + level.tileCount, 0),
    minZoom: levels[0].z,
    maxZoom: z,
    bounds: mergeBounds(
      getTileBounds({z, x: minX, y: flipRow(minRow, z)}),
      getTileBounds({z, x: maxX, y: flipRow(maxRow, z)}),
    ),
  };
}

async function summarizeTables(sql: SqlExecutor): Promise<MbtilesSummary> {
  const [firstTile] = await sql.execute<{bytes: Uint8Array}>(
    'SELECT tile_data AS bytes FROM tiles LIMIT 1',
  );
  if (!firstTile || !detectImageFormat(firstTile.bytes)) {
    throw new UserError('baseMaps:errors.noRasterTiles');
  }
  const rows = await sql.execute<{name: string; value: string}>(
    'SELECT name, CAST(value AS TEXT) AS value FROM metadata WHERE value IS NOT NULL',
  );
  const metadata = new Map(rows.map(row => [row.name, row.value]));
  return {
    ...(await readExtent(sql)),
    name: metadata.get('name') ?? '',
    role: metadata.get('type') === 'overlay' ? 'overlay' : 'baseMap',
    // The specification allows HTML here.
    attribution: (metadata.get('attribution') ?? '')
      .replace(/<[^>]*>/g, '')
      .replace(/&copy;/g, '©')
      .trim(),
  };
}

async function summarizeFile(
  sqlite: SqliteService,
  path: string,
): Promise<MbtilesSummary> {
  try {
    const connection = await sqlite.open(path);
    try {
      // Without a write-ahead log the file stays one file, which an archive can copy.
      await connection.execute('PRAGMA journal_mode = DELETE');
      return await summarizeTables(connection);
    } finally {
      await connection.close();
    }
  } catch (error) {
    throw error instanceof UserError || isStorageFullError(error)
      ? error
      : new UserError('baseMaps:errors.notMbtiles', {}, {cause: error});
  }
}

/** SQLite opens files only in the documents directory, so the file is read from a temporary copy there. */
export async function inspectMbtilesCopy<Result>(
  {services: {files, sqlite}}: StorageContext,
  path: string,
  consumeCopy: (summary: MbtilesSummary, copyPath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(files);
  const copyPath = `${directory}/${createId()}.mbtiles`;
  try {
    await files.copyFile(path, copyPath);
    return await consumeCopy(await summarizeFile(sqlite, copyPath), copyPath);
  } finally {
    await files.remove(directory);
  }
}

/** Rejects with a `UserError` unless `path` is a raster MBTiles file. */
export function readMbtilesSummary(
  context: StorageContext,
  path: string,
): Promise<MbtilesSummary> {
  return inspectMbtilesCopy(context, path, async summary => summary);
}
