import type {SkImage} from '@shopify/react-native-skia';

import type {Viewport} from '@/map/camera';
import {
  convertScreenToWorld,
  convertViewToCamera,
  unprojectWrapped,
} from '@/map/camera';
import type {TileReader} from '@/map/rendering/RasterTileCache';
import type {Position} from '@/models/geometry';
import type {TileSource} from '@/models/tileSource';

export const NO_TILES: TileReader = {
  getTile: async () => null,
  getCachedTile: async () => null,
};

export const TEST_TILE_SOURCE: TileSource = {
  id: 'test',
  name: 'Test',
  attribution: '',
  minZoom: 0,
  maxZoom: 19,
  bounds: null,
  revision: 1,
  definition: {type: 'xyz', urlTemplate: 'http://127.0.0.1/{z}/{x}/{y}.png'},
  projectFile: null,
};

/** 200 points square. */
export function createTestViewport(
  zoom: number,
  center = [14.75, 50.59],
  bearingDeg = 0,
): Viewport {
  return {
    ...convertViewToCamera({center, zoom, bearingDeg}),
    width: 200,
    height: 200,
  };
}

export function getPositionAt(
  viewport: Viewport,
  x: number,
  y: number,
): Position {
  return unprojectWrapped(convertScreenToWorld(viewport, {x, y}));
}

/** Returns `#RRGGBB` for each pixel, by row and then column, and disposes of `image`. */
export function readColors(image: SkImage): string[][] {
  const bytes = Buffer.from(image.readPixels() as Uint8Array);
  const width = image.width();
  const rows = Array.from({length: image.height()}, (_row, y) =>
    Array.from({length: width}, (_column, x) => {
      const offset = (y * width + x) * 4;
      return `#${bytes.toString('hex', offset, offset + 3).toUpperCase()}`;
    }),
  );
  image.dispose();
  return rows;
}
