import {updateFeature} from '@/database/features/editFeatures';

import {createNodePainter} from '../../../dev/node/createNodePainter';
import {addCleanup} from '../../../dev/testing/cleanup';
import {createLayerWithFeatures} from '../../../dev/testing/createLayerWithFeatures';
import {HeadlessMap} from '../../../dev/testing/HeadlessMap';
import {
  createTestViewport,
  NO_TILES,
  TEST_TILE_SOURCE,
} from '../../../dev/testing/mapImages';
import {waitUntil} from '../../../dev/testing/waitUntil';
import type {Camera} from '../camera';
import {panCamera} from '../camera';

const VIEWPORT = createTestViewport(16, [14.75, 50.59]);
const FRAME_COUNT = 60;
const FRAME_DURATION_MS = 16;

/** Returns a map that has drawn one feature, with its counts at 0 and its timers faked. */
async function createDrawnMap() {
  const {database, layer, features} = await createLayerWithFeatures([
    {name: 'Pole', geometry: {type: 'Point', coordinates: [14.75, 50.59]}},
  ]);
  const map = new HeadlessMap(database, await createNodePainter(), 1);
  addCleanup(async () => map.renderer.dispose());
  map.showLayers([layer]);
  await map.moveTo(VIEWPORT);
  map.sceneCount = 0;
  map.statementCount = 0;
  const renameFeature = () =>
    database.write(transaction =>
      updateFeature(transaction, features[0].id, {name: 'Renamed'}),
    );
  return {map, renameFeature};
}

/** Moves the camera to `getChanges(progress)` at each frame. */
async function playGesture(
  map: HeadlessMap,
  getChanges: (progress: number) => Partial<Camera>,
): Promise<void> {
  jest.useFakeTimers();
  for (let frame = 1; frame <= FRAME_COUNT; frame++) {
    map.renderer.setViewport(
      {...VIEWPORT, ...getChanges(frame / FRAME_COUNT)},
      false,
    );
    await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
  }
  jest.useRealTimers();
}

it.each<[string, (progress: number) => Partial<Camera>]>([
  ['pan', progress => panCamera(VIEWPORT, 100 * progress, 0)],
  ['pinch', progress => ({zoom: VIEWPORT.zoom + 0.45 * progress})],
  ['rotation', progress => ({bearing: progress})],
])(
  'runs no SQL during a %s within the recorded margin',
  async (_name, getChanges) => {
    const {map} = await createDrawnMap();
    await playGesture(map, getChanges);
    expect(map.statementCount).toBe(0);
  },
);

it('records no scene for a pan of 30 points', async () => {
  const {map} = await createDrawnMap();
  await playGesture(map, progress => panCamera(VIEWPORT, 30 * progress, 0));
  expect(map.sceneCount).toBe(0);
});

it('records a scene every 32 points of a longer pan', async () => {
  const {map} = await createDrawnMap();
  await playGesture(map, progress => panCamera(VIEWPORT, 80 * progress, 0));
  expect(map.sceneCount).toBe(2);
});

it('reads nothing for an edit while it is paused', async () => {
  const {map, renameFeature} = await createDrawnMap();
  map.renderer.pause();
  await renameFeature();
  expect(map.statementCount).toBe(0);
});

it('reads the edited layer when the pause ends', async () => {
  const {map, renameFeature} = await createDrawnMap();
  map.renderer.pause();
  await renameFeature();
  await map.moveTo(VIEWPORT);
  expect(map.statementCount).toBeGreaterThan(0);
});

describe('with a tile that has failed', () => {
  // The middle of the only tile at zoom 0.
  const TILE_CENTER = {x: 0.5, y: 0.5};

  async function createFailedMap() {
    const {database} = await createLayerWithFeatures([]);
    const getTile = jest.fn(() => Promise.reject(new Error('HTTP 503')));
    const map = new HeadlessMap(database, await createNodePainter(), 1, {
      ...NO_TILES,
      getTile,
    });
    addCleanup(async () => map.renderer.dispose());
    const source = {...TEST_TILE_SOURCE, maxZoom: 0};
    map.renderer.setContent({baseMap: {source, opacity: 1}, layers: []});
    await map.moveTo({...VIEWPORT, ...TILE_CENTER});
    await waitUntil(() => map.sceneCount === 2);
    return {map, getTile};
  }

  it('requests it again after a tap on its retry icon', async () => {
    const {map, getTile} = await createFailedMap();
    map.renderer.retryTilesAt(TILE_CENTER);
    await waitUntil(() => map.sceneCount > 2);
    expect(getTile).toHaveBeenCalledTimes(2);
  });

  it('leaves a tap beside the icon to the map', async () => {
    const {map} = await createFailedMap();
    const point = panCamera({...VIEWPORT, ...TILE_CENTER}, 40, 0);
    expect(map.renderer.retryTilesAt(point)).toBe(false);
  });
});
