import fc from 'fast-check';

import type {Bounds, Geometry} from '@/models/geometry';
import {intersectsBox} from '@/models/webMercator';

import type {LayerWithFeatures} from '../../../dev/testing/createLayerWithFeatures';
import {createLayerWithFeatures} from '../../../dev/testing/createLayerWithFeatures';
import type {FeatureChanges} from '../features/editFeatures';
import {updateFeature} from '../features/editFeatures';
import {folderTable} from '../folders';
import {layerTable} from '../layers';
import {getLayerBounds, listVisibleFeaturesInBounds} from './queryFeatures';

const POINT: Geometry = {type: 'Point', coordinates: [14.75, 50.59]};
const AROUND_POINT: Bounds = [14.7, 50.5, 14.8, 50.6];

const boundsArbitrary = fc
  .tuple(
    fc.integer({min: -9000, max: 9000}),
    fc.integer({min: -9000, max: 9000}),
    fc.integer({min: -12, max: 5}),
    fc.integer({min: 0, max: 8}),
  )
  .map(([x, y, sizeExponent, spreadExponent]): Bounds => {
    const [west, south] = [x, y].map(
      value => value / 300 / 2 ** spreadExponent,
    );
    return [west, south, west + 2 ** sizeExponent, south + 2 ** sizeExponent];
  });

async function listNames(
  {database, layer}: LayerWithFeatures,
  bounds: Bounds,
): Promise<string[]> {
  const features = await listVisibleFeaturesInBounds(
    database,
    layer.projectId,
    bounds,
    1000,
  );
  return features.map(feature => feature.name).sort();
}

function editFeature(
  {database, features}: LayerWithFeatures,
  changes: FeatureChanges,
): Promise<unknown> {
  return database.write(transaction =>
    updateFeature(transaction, features[0].id, changes),
  );
}

it('finds the same features as a scan of all boxes, at every size', async () => {
  const boxes = fc.sample(boundsArbitrary, {numRuns: 400, seed: 1});
  const testLayer = await createLayerWithFeatures(
    boxes.map((box, index) => ({
      name: String(index),
      geometry: {
        type: 'LineString',
        coordinates: [box.slice(0, 2), box.slice(2)],
      },
    })),
  );
  await fc.assert(
    fc.asyncProperty(boundsArbitrary, async bounds => {
      const expectedNames = boxes.flatMap((box, index) =>
        intersectsBox(box, bounds) ? String(index) : [],
      );
      expect(await listNames(testLayer, bounds)).toEqual(expectedNames.sort());
    }),
    {seed: 2},
  );
});

it('finds a moved feature only at its new position', async () => {
  const testLayer = await createLayerWithFeatures([
    {name: 'Pole', geometry: POINT},
  ]);
  await editFeature(testLayer, {
    geometry: {type: 'Point', coordinates: [-70, -33]},
  });
  expect(await listNames(testLayer, AROUND_POINT)).toEqual([]);
  expect(await listNames(testLayer, [-71, -34, -69, -32])).toEqual(['Pole']);
});

it('leaves out a deleted feature', async () => {
  const testLayer = await createLayerWithFeatures([{geometry: POINT}]);
  await editFeature(testLayer, {deletedAt: 1});
  expect(await listNames(testLayer, AROUND_POINT)).toEqual([]);
});

it('leaves out the features of a hidden layer', async () => {
  const testLayer = await createLayerWithFeatures([{geometry: POINT}]);
  await testLayer.database.write(transaction =>
    layerTable.update(transaction, testLayer.layer.id, {isVisible: false}),
  );
  expect(await listNames(testLayer, AROUND_POINT)).toEqual([]);
});

it('leaves out a feature whose parent folder is hidden', async () => {
  const testLayer = await createLayerWithFeatures([{geometry: POINT}]);
  const {projectId} = testLayer.layer;
  const folder = await testLayer.database.write(async transaction => {
    const parent = await folderTable.create(transaction, projectId, {
      name: 'Day 1',
      parentId: null,
      isVisible: false,
    });
    return folderTable.create(transaction, projectId, {
      name: 'Morning',
      parentId: parent.id,
      isVisible: true,
    });
  });
  await editFeature(testLayer, {folderId: folder.id});
  expect(await listNames(testLayer, AROUND_POINT)).toEqual([]);
});

it('gives the bounds of all parts of a layer', async () => {
  const {database, layer} = await createLayerWithFeatures([
    {
      geometry: {
        type: 'MultiPoint',
        coordinates: [
          [-180, -33],
          [180, 50.59],
        ],
      },
    },
  ]);
  expect(await getLayerBounds(database, layer.id)).toEqual(
    [-180, -33, 180, 50.59].map(value => expect.closeTo(value, 6)),
  );
});
