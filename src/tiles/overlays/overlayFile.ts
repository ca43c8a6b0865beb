import {computeBounds} from '@/models/geometry';
import type {Bounds} from '@/models/geometry';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Quad} from './overlayPlacement';

/** A small part of an overlay image at one resolution. */
interface OverlayPiece {
  quad: Quad;
  minZoom: number;
  maxZoom: number;
  drawOrder: number;
  opacity: number;
  /** True for a super-overlay's image, which replaces the coarser images under it. */
  replacesPixels: boolean;
  bytes: Uint8Array;
}

interface PieceRow {
  quad: string;
  opacity: number;
  replacesPixels: number;
  bytes: Uint8Array;
}

export function getQuadBounds(quad: Quad): Bounds {
  return computeBounds({type: 'MultiPoint', coordinates: quad})!;
}

export async function createOverlayTables(sql: SqlExecutor): Promise<void> {
  await sql.execute(
    `CREATE TABLE pieces (
      minZoom INTEGER, maxZoom INTEGER, west REAL, south REAL, east REAL, north REAL,
      drawOrder REAL, opacity REAL, replacesPixels INTEGER, quad TEXT, bytes BLOB
    )`,
  );
  await sql.execute(
    'CREATE INDEX piecesByExtent ON pieces (minZoom, maxZoom, west, south, east, north)',
  );
}

export async function insertPiece(
  sql: SqlExecutor,
  piece: OverlayPiece,
): Promise<void> {
  await sql.execute(
    'INSERT INTO pieces VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
    [
      piece.minZoom,
      piece.maxZoom,
      ...getQuadBounds(piece.quad),
      piece.drawOrder,
      piece.opacity,
      Number(piece.replacesPixels),
      JSON.stringify(piece.quad),
      piece.bytes,
    ],
  );
}

/** Returns the IDs of the pieces that are drawn in `bounds` at `zoom`, in drawing order. */
export async function listPieceIds(
  sql: SqlExecutor,
  zoom: number,
  [west, south, east, north]: Bounds,
): Promise<number[]> {
  const rows = await sql.execute<{id: number}>(
    `SELECT rowid AS id FROM pieces
     WHERE minZoom <= ? AND maxZoom >= ? AND west < ? AND east > ? AND south < ? AND north > ?
     ORDER BY drawOrder, minZoom, rowid`,
    [zoom, zoom, east, west, north, south],
  );
  return rows.map(row => row.id);
}

export async function readPiece(
  sql: SqlExecutor,
  pieceId: number,
): Promise<Pick<OverlayPiece, keyof PieceRow>> {
  const [row] = await sql.execute<PieceRow>(
    'SELECT quad, opacity, replacesPixels, bytes FROM pieces WHERE rowid = ?',
    [pieceId],
  );
  return {
    ...row,
    quad: JSON.parse(row.quad),
    replacesPixels: row.replacesPixels === 1,
  };
}
