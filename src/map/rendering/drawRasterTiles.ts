import type {SkCanvas, SkRect} from '@shopify/react-native-skia';

import {CLIP_INTERSECT} from '@/services/skiaConstants';

import type {Frame} from './frame';
import {drawImageInRect} from './images';
import type {Painter} from './Painter';
import type {RasterTileCache} from './RasterTileCache';
import type {RasterTile} from './rasterTiles';
import {getTileBox, listAncestors, listChildTiles} from './rasterTiles';

function getTileRect(tile: RasterTile, {box, scale}: Frame): SkRect {
  const [minX, minY, maxX, maxY] = getTileBox(tile);
  return {
    x: (minX - box[0]) * scale,
    y: (minY - box[1]) * scale,
    width: (maxX - minX) * scale,
    height: (maxY - minY) * scale,
  };
}

/** Returns the tile if it is loaded, else its nearest loaded ancestor, else its loaded children. */
function listStandIns(tile: RasterTile, cache: RasterTileCache): RasterTile[] {
  const isLoaded = (candidate: RasterTile) =>
    cache.getImage(candidate) !== undefined;
  if (isLoaded(tile)) {
    return [tile];
  }
  const ancestor = listAncestors(tile).find(isLoaded);
  const children = listChildTiles(tile).filter(isLoaded);
  return ancestor && children.length < 4 ? [ancestor] : children;
}

/** Draws in the frame's coordinates. */
export function drawRasterTiles(
  canvas: SkCanvas,
  painter: Painter,
  frame: Frame,
  tiles: RasterTile[],
  cache: RasterTileCache,
): void {
  for (const tile of tiles) {
    for (const standIn of listStandIns(tile, cache)) {
      const image = cache.getImage(standIn);
      canvas.save();
      if (standIn.z < tile.z) {
        canvas.clipRect(getTileRect(tile, frame), CLIP_INTERSECT, false);
      }
      if (image) {
        drawImageInRect(canvas, painter, image, getTileRect(standIn, frame));
      }
      canvas.restore();
    }
  }
}
