import {encodeImage, renderImage} from '@/tiles/warpImages';

import {createNodeGraphics} from '../../../dev/node/nodeGraphics';
import {TEST_TILE_SOURCE} from '../../../dev/testing/mapImages';
import type {TileReader} from './RasterTileCache';
import {RasterTileCache} from './RasterTileCache';

const TILE = {source: TEST_TILE_SOURCE, z: 10, x: 553, y: 344, wrap: 0};

let cache: RasterTileCache;

async function requestTile(getTile: TileReader['getTile']): Promise<void> {
  const skia = await createNodeGraphics().loadSkia();
  jest.useFakeTimers();
  cache = new RasterTileCache(
    skia,
    {getTile, getCachedTile: async () => null},
    () => {},
  );
  cache.setVisibleTiles([TILE]);
}

afterEach(() => {
  cache.dispose();
  jest.useRealTimers();
});

it('cancels the request of a tile that left the screen', async () => {
  let requestSignal: AbortSignal | undefined;
  await requestTile((_source, _z, _x, _y, signal) => {
    requestSignal = signal;
    return new Promise(() => {});
  });
  cache.setVisibleTiles([]);
  expect(requestSignal?.aborted).toBe(true);
});

it('offers a retry after 15 s without an answer, and not before', async () => {
  await requestTile(() => new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(14_999);
  expect(cache.needsRetry(TILE)).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(cache.needsRetry(TILE)).toBe(true);
});

it('offers no retry where the source has no tile', async () => {
  await requestTile(async () => null);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(cache.needsRetry(TILE)).toBe(false);
});

it('requests a failed tile again only after a retry', async () => {
  const getTile = jest.fn(() => Promise.reject(new Error('HTTP 500')));
  await requestTile(getTile);
  await cache.waitForRequests();
  cache.setVisibleTiles([TILE]);
  expect(getTile).toHaveBeenCalledTimes(1);
  cache.retry();
  cache.setVisibleTiles([TILE]);
  expect(getTile).toHaveBeenCalledTimes(2);
});

describe('with 300 tiles loaded', () => {
  const tiles = Array.from({length: 300}, (_, x) => ({...TILE, x}));
  const countImages = () => tiles.filter(tile => cache.getImage(tile)).length;

  beforeEach(async () => {
    const skia = await createNodeGraphics().loadSkia();
    const bytes = encodeImage(renderImage(skia, 1, 1, () => {}));
    await requestTile(async () => bytes);
    cache.setVisibleTiles(tiles);
    await cache.waitForRequests();
  });

  it('keeps all that are on screen', () => {
    cache.setVisibleTiles(tiles);
    expect(countImages()).toBe(300);
  });

  it('keeps 192 of those that left the screen', () => {
    cache.setVisibleTiles([]);
    expect(countImages()).toBe(192);
  });
});
