import type {TileSource} from '@/models/tileSource';
import type {Box} from '@/models/webMercator';
import {intersectsBox, projectBounds} from '@/models/webMercator';
import type {TileAddress} from '@/tiles/tileGrid';

import type {Frame} from './frame';

const MAX_ANCESTOR_DEPTH = 10;
/** Zoomed out beyond a source's lowest level, it is drawn only while it needs no more tiles than this. */
const MAX_TILE_COUNT = 100;

export interface RasterTile extends TileAddress {
  source: TileSource;
  /** -1 or 1 for a tile that is drawn one world west or east, across the antimeridian. */
  wrap: number;
}

export function getTileKey({source, z, x, y}: RasterTile): string {
  return `${source.id}/${source.revision}/${z}/${x}/${y}`;
}

/** In world coordinates. */
export function getTileBox({z, x, y, wrap}: RasterTile): Box {
  const size = 2 ** -z;
  return [x * size + wrap, y * size, (x + 1) * size + wrap, (y + 1) * size];
}

/** Parent first. */
export function listAncestors(tile: RasterTile): RasterTile[] {
  const count = Math.min(MAX_ANCESTOR_DEPTH, tile.z - tile.source.minZoom);
  return Array.from({length: count}, (_, index) => {
    const depth = index + 1;
    return {...tile, z: tile.z - depth, x: tile.x >> depth, y: tile.y >> depth};
  });
}

export function listChildTiles(tile: RasterTile): RasterTile[] {
  return [0, 1, 2, 3].map(index => ({
    ...tile,
    z: tile.z + 1,
    x: tile.x * 2 + (index & 1),
    y: tile.y * 2 + (index >> 1),
  }));
}

function listCoveredBoxes({bounds}: TileSource, frameBox: Box): Box[] {
  if (!bounds) {
    return [frameBox];
  }
  const [minX, minY, maxX, maxY] = projectBounds(bounds);
  return [-1, 0, 1]
    .map((shift): Box => [minX + shift, minY, maxX + shift, maxY])
    .filter(box => intersectsBox(box, frameBox))
    .map(box => [
      Math.max(box[0], frameBox[0]),
      Math.max(box[1], frameBox[1]),
      Math.min(box[2], frameBox[2]),
      Math.min(box[3], frameBox[3]),
    ]);
}

/** Returns the source's tiles in the frame, from its centre outwards. */
export function listRasterTiles(
  source: TileSource,
  frame: Frame,
): RasterTile[] {
  const z = Math.max(
    source.minZoom,
    Math.min(source.maxZoom, Math.round(frame.zoom)),
  );
  const tileCount = 2 ** z;
  const tiles: RasterTile[] = [];
  for (const box of listCoveredBoxes(source, frame.box)) {
    const firstColumn = Math.floor(box[0] * tileCount);
    const endColumn = Math.ceil(box[2] * tileCount);
    const firstRow = Math.max(0, Math.floor(box[1] * tileCount));
    const endRow = Math.min(tileCount, Math.ceil(box[3] * tileCount));
    if (
      z > Math.round(frame.zoom) &&
      (endColumn - firstColumn) * (endRow - firstRow) > MAX_TILE_COUNT
    ) {
      return [];
    }
    for (let y = firstRow; y < endRow; y++) {
      for (let column = firstColumn; column < endColumn; column++) {
        const wrap = Math.floor(column / tileCount);
        tiles.push({source, z, x: column - wrap * tileCount, y, wrap});
      }
    }
  }
  const getCenterDistance = (tile: RasterTile) => {
    const box = getTileBox(tile);
    return Math.hypot(
      box[0] + box[2] - frame.box[0] - frame.box[2],
      box[1] + box[3] - frame.box[1] - frame.box[3],
    );
  };
  return tiles.sort(
    (first, second) => getCenterDistance(first) - getCenterDistance(second),
  );
}
