import {createFormLayer} from '../../../dev/testing/createFormLayer';
import {createLayer} from '../layers';
import {getLayerBounds} from '../spatialIndex/queryFeatures';
import {editFeaturesInBulk} from './editFeaturesInBulk';

async function deleteManyFeatures() {
  const fixture = await createFormLayer(
    [],
    new Array(600).fill({attributes: {a: 0.30000000000000004, b: 'Ż"\\'}}),
  );
  const ids = fixture.features.map(feature => feature.id);
  const setDeletedAt = (deletedAt: number | null) =>
    fixture.database.write(transaction =>
      editFeaturesInBulk(transaction, ids, {deletedAt}),
    );
  await setDeletedAt(1);
  return {...fixture, setDeletedAt};
}

it('takes deleted features off the map', async () => {
  const {database, layer} = await deleteManyFeatures();
  expect(await getLayerBounds(database, layer.id)).toBeNull();
});

it('puts restored features back on the map', async () => {
  const {database, layer, setDeletedAt} = await deleteManyFeatures();
  await setDeletedAt(null);
  expect(await getLayerBounds(database, layer.id)).not.toBeNull();
});

it('draws moved features in their new layer only', async () => {
  const {database, projectId, layer, features} = await createFormLayer(
    [],
    [{}],
  );
  const expectedBounds = await getLayerBounds(database, layer.id);
  const {id: layerId} = await database.write(transaction =>
    createLayer(transaction, projectId, {name: 'Masts', kind: 'point'}),
  );
  await database.write(transaction =>
    editFeaturesInBulk(transaction, [features[0].id], {layerId}),
  );
  expect(await getLayerBounds(database, layer.id)).toBeNull();
  expect(await getLayerBounds(database, layerId)).toEqual(expectedBounds);
});

it('restores deleted features exactly', async () => {
  const {features, listFeatures, setDeletedAt} = await deleteManyFeatures();
  await setDeletedAt(null);
  expect(await listFeatures()).toEqual(
    features.map(feature => ({...feature, updatedAt: expect.any(Number)})),
  );
});

it('keeps the other attributes exactly when it rewrites one', async () => {
  const attributes = {a: 0.30000000000000004, b: 'Ż"\\', c: 1};
  const {database, features, listFeatures} = await createFormLayer(
    [],
    [{attributes}],
  );
  await database.write(transaction =>
    editFeaturesInBulk(transaction, [features[0].id], {
      mapAttributes: previous => ({...previous, c: 2}),
    }),
  );
  expect(await listFeatures()).toMatchObject([
    {attributes: {...attributes, c: 2}},
  ]);
});

it('versions only the edited field of each feature', async () => {
  const {database} = await deleteManyFeatures();
  expect(
    await database.execute(
      'SELECT field, count(*) AS rowCount FROM fieldVersions GROUP BY field',
    ),
  ).toEqual([{field: 'deletedAt', rowCount: 600}]);
});
