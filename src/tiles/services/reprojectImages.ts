import type {Bounds} from '@/models/geometry';
import type {Projection} from '@/models/tileSource';
import {unprojectPoint} from '@/models/webMercator';
import type {GraphicsService} from '@/services/GraphicsService';

import type {TileAddress} from '../tileGrid';
import {
  getTileBounds,
  getTileBoundsM,
  projectToTile,
  TILE_SIZE,
} from '../tileGrid';
import type {ImageMesh} from '../warpImages';
import {drawWarpedImage, encodeImage, renderImage} from '../warpImages';

/** Strips of 8 pixels follow the Mercator latitude scale to a fraction of a pixel at every zoom. */
const STRIP_COUNT = 32;

interface ProjectedImage {
  bytes: Uint8Array;
  /** In the unit of the image's projection. */
  bounds: Bounds;
}

export function getProjectedTileBounds(
  tile: TileAddress,
  projection: Projection,
): Bounds {
  return projection === 'mercator' ? getTileBoundsM(tile) : getTileBounds(tile);
}

function createMesh(
  [left, bottom, right, top]: Bounds,
  projection: Projection,
  tile: TileAddress,
): ImageMesh {
  const [tileLeft, tileBottom, tileRight, tileTop] = getProjectedTileBounds(
    tile,
    projection,
  );
  const unitsPerPixel = (tileRight - tileLeft) / TILE_SIZE;
  const toPixelY = (y: number) =>
    projection === 'mercator'
      ? (tileTop - y) / unitsPerPixel
      : projectToTile([0, y], tile).y;
  const fromPixelY = (pixelY: number) =>
    projection === 'mercator'
      ? tileTop - pixelY * unitsPerPixel
      : unprojectPoint(0, (tile.y + pixelY / TILE_SIZE) / 2 ** tile.z)[1];
  const visibleLeft = Math.max(left, tileLeft);
  const visibleRight = Math.min(right, tileRight);
  const firstPixelY = toPixelY(Math.min(top, tileTop));
  const lastPixelY = toPixelY(Math.max(bottom, tileBottom));
  return {
    columnCount: 1,
    rowCount: projection === 'mercator' ? 1 : STRIP_COUNT,
    getVertex(u, v) {
      const x = visibleLeft + u * (visibleRight - visibleLeft);
      const pixelY = firstPixelY + v * (lastPixelY - firstPixelY);
      return {
        tile: {x: (x - tileLeft) / unitsPerPixel, y: pixelY},
        image: {
          x: (x - left) / (right - left),
          y: (top - fromPixelY(pixelY)) / (top - bottom),
        },
      };
    },
  };
}

/** Joins the images that intersect `tile` into one Web Mercator PNG. */
export async function reprojectImages(
  graphics: GraphicsService,
  images: ProjectedImage[],
  projection: Projection,
  tile: TileAddress,
): Promise<Uint8Array> {
  const skia = await graphics.loadSkia();
  return encodeImage(
    renderImage(skia, TILE_SIZE, TILE_SIZE, canvas => {
      for (const {bytes, bounds} of images) {
        const mesh = createMesh(bounds, projection, tile);
        drawWarpedImage(skia, canvas, bytes, mesh);
      }
    }),
  );
}
