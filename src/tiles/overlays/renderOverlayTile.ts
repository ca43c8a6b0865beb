import {throwIfCancelled} from '@/models/task';
import type {SkiaApi} from '@/services/GraphicsService';
import type {SqlExecutor} from '@/services/SqliteService';

import type {TileAddress} from '../tileGrid';
import {getTileBounds, projectToTile, TILE_SIZE} from '../tileGrid';
import {createSurface, drawWarpedImage, encodeImage} from '../warpImages';
import {getQuadBounds, listPieceIds, readPiece} from './overlayFile';
import type {Quad} from './overlayPlacement';
import {interpolateQuad} from './overlayPlacement';

/** A piece that spans many degrees needs more rows, since the Mercator scale changes over it. */
function countMeshRows(quad: Quad): number {
  const [, south, , north] = getQuadBounds(quad);
  return Math.max(8, Math.ceil(north - south));
}

/** Resolves null when no piece of the overlay is in the tile. */
export async function renderOverlayTile(
  skia: SkiaApi,
  overlayFile: SqlExecutor,
  tile: TileAddress,
  signal?: AbortSignal,
): Promise<Uint8Array | null> {
  const surface = createSurface(skia, TILE_SIZE, TILE_SIZE);
  try {
    let pieceCount = 0;
    // An overlay on the antimeridian continues into the neighbouring copies of the world.
    for (const worldOffset of [-1, 0, 1]) {
      const worldTile = {...tile, x: tile.x + worldOffset * 2 ** tile.z};
      const bounds = getTileBounds(worldTile);
      for (const pieceId of await listPieceIds(overlayFile, tile.z, bounds)) {
        throwIfCancelled(signal);
        const {bytes, quad, ...options} = await readPiece(overlayFile, pieceId);
        const getVertex = (u: number, v: number) => ({
          image: {x: u, y: v},
          tile: projectToTile(interpolateQuad(quad, u, v), worldTile),
        });
        const mesh = {columnCount: 8, rowCount: countMeshRows(quad), getVertex};
        drawWarpedImage(skia, surface.getCanvas(), bytes, mesh, options);
        pieceCount++;
      }
    }
    return pieceCount > 0 ? encodeImage(surface.makeImageSnapshot()) : null;
  } finally {
    surface.dispose();
  }
}
