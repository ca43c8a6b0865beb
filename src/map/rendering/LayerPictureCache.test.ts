import {createFeatures, updateFeature} from '@/database/features/editFeatures';
import {createLayer} from '@/database/layers';
import type {Layer} from '@/models/layer';
import type {SqlExecutor} from '@/services/SqliteService';

import {createNodePainter} from '../../../dev/node/createNodePainter';
import {addCleanup} from '../../../dev/testing/cleanup';
import {createLayerWithFeatures} from '../../../dev/testing/createLayerWithFeatures';
import {
  createTestViewport,
  getPositionAt,
} from '../../../dev/testing/mapImages';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {panCamera} from '../camera';
import {LayerPictureCache} from './LayerPictureCache';

const VIEWPORT = createTestViewport(16, [14.75, 50.59]);

/** Returns a cache that has recorded a layer with one feature in view and one far away. */
async function createRecordedCache() {
  const {database, layer, features} = await createLayerWithFeatures([
    {name: 'Near', geometry: {type: 'Point', coordinates: [14.75, 50.59]}},
    {name: 'Far', geometry: {type: 'Point', coordinates: [15.75, 50.59]}},
  ]);
  const statements: string[] = [];
  const sql: SqlExecutor = {
    execute(statement, parameters) {
      statements.push(statement);
      return database.execute(statement, parameters);
    },
  };
  let notifyChange = () => {};
  const waitForChange = () =>
    new Promise<void>(resolve => (notifyChange = resolve));
  const context = {sql, painter: await createNodePainter(), pixelRatio: 1};
  const cache = new LayerPictureCache(
    context,
    () => setImmediate(notifyChange),
    error => {
      throw error;
    },
  );
  addCleanup(async () => cache.dispose());
  database.subscribe(changes => cache.invalidate(changes));
  cache.setLayers([{layer, hiddenFolderIds: [], hiddenRowId: null}]);
  cache.setViewport(VIEWPORT, true);
  await waitForChange();
  statements.length = 0;
  return {
    cache,
    statements,
    waitForChange,
    listLabels: () =>
      cache.getPicture(layer.id)?.symbols.map(symbol => symbol.label),
    renameFeature: (index: number, name: string) =>
      database.write(transaction =>
        updateFeature(transaction, features[index].id, {name}),
      ),
  };
}

it('runs no SQL for a pan within the recorded margin', async () => {
  const {cache, statements} = await createRecordedCache();
  cache.setViewport({...VIEWPORT, ...panCamera(VIEWPORT, 80, -80)}, true);
  expect(statements).toEqual([]);
});

it('runs no SQL for an edit outside the recorded area', async () => {
  const {statements, renameFeature} = await createRecordedCache();
  await renameFeature(1, 'Renamed');
  expect(statements).toEqual([]);
});

it('records the layer again after an edit in view', async () => {
  const {waitForChange, listLabels, renameFeature} =
    await createRecordedCache();
  await Promise.all([waitForChange(), renameFeature(0, 'Renamed')]);
  expect(listLabels()).toEqual(['Renamed']);
});

it('records the layer again when the view leaves the recorded area', async () => {
  const {cache, waitForChange, listLabels} = await createRecordedCache();
  cache.setViewport(createTestViewport(16, [15.75, 50.59]), false);
  await waitForChange();
  expect(listLabels()).toEqual(['Far']);
});

describe('with two layers that together have too many markers', () => {
  const POINT_COUNT = 120;

  async function createCrowdedCache() {
    const features = Array.from({length: POINT_COUNT}, (_, index) => ({
      kind: 'waypoint' as const,
      geometry: {
        type: 'Point' as const,
        coordinates: getPositionAt(VIEWPORT, index, 100),
      },
    }));
    const {database, layer: lowerLayer} =
      await createLayerWithFeatures(features);
    const {projectId} = lowerLayer;
    const upperLayer = await database.write(async transaction => {
      const layer = await createLayer(transaction, projectId, {
        name: 'Upper',
        kind: 'point',
      });
      await createFeatures(
        transaction,
        projectId,
        features.map(feature => ({...feature, layerId: layer.id})),
      );
      return layer;
    });
    const context = {
      sql: database,
      painter: await createNodePainter(),
      pixelRatio: 1,
    };
    const cache = new LayerPictureCache(
      context,
      () => {},
      error => {
        throw error;
      },
    );
    addCleanup(async () => cache.dispose());
    cache.setViewport(VIEWPORT, true);
    const countSymbols = async (layers: Layer[]) => {
      cache.setLayers(
        layers.map(layer => ({layer, hiddenFolderIds: [], hiddenRowId: null})),
      );
      await waitUntil(() => cache.isIdle());
      return layers.map(layer => cache.getPicture(layer.id)?.symbols.length);
    };
    return {upperLayer, lowerLayer, countSymbols};
  }

  it('gives markers to the upper layer only', async () => {
    const {upperLayer, lowerLayer, countSymbols} = await createCrowdedCache();
    expect(await countSymbols([upperLayer, lowerLayer])).toEqual([
      POINT_COUNT,
      0,
    ]);
  });

  it('gives markers to the lower layer once the upper one is hidden', async () => {
    const {upperLayer, lowerLayer, countSymbols} = await createCrowdedCache();
    await countSymbols([upperLayer, lowerLayer]);
    expect(await countSymbols([lowerLayer])).toEqual([POINT_COUNT]);
  });
});
