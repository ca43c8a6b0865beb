import type {SqlExecutor} from '@/services/SqliteService';

import type {TileAddress} from '../tileGrid';
import {flipRow} from '../tileGrid';

export const TILE_KEY_CONDITION =
  'zoom_level = ? AND tile_column = ? AND tile_row = ?';

/** Returns the parameters of `TILE_KEY_CONDITION`. */
export function listTileKeyParameters({z, x, y}: TileAddress): number[] {
  return [z, x, flipRow(y, z)];
}

export async function readMbtilesTile(
  sql: SqlExecutor,
  tile: TileAddress,
): Promise<Uint8Array | null> {
  const [row] = await sql.execute<{bytes: Uint8Array}>(
    `SELECT tile_data AS bytes FROM tiles WHERE ${TILE_KEY_CONDITION}`,
    listTileKeyParameters(tile),
  );
  return row?.bytes ?? null;
}
