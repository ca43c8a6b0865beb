import {updateFeature} from '@/database/features/editFeatures';
import type {SqlExecutor} from '@/services/SqliteService';

import {createNodePainter} from '../../../dev/node/createNodePainter';
import {addCleanup} from '../../../dev/testing/cleanup';
import {createLayerWithFeatures} from '../../../dev/testing/createLayerWithFeatures';
import {createTestViewport} from '../../../dev/testing/mapImages';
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
