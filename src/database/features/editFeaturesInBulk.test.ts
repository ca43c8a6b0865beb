import {createFormLayer} from '../../../dev/testing/createFormLayer';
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
      editFeaturesInBulk(transaction, ids, () => ({deletedAt})),
    );
  await setDeletedAt(1);
  return {...fixture, setDeletedAt};
}

it('takes deleted features off the map', async () => {
  const {database, layer} = await deleteManyFeatures();
  expect(await getLayerBounds(database, layer.id)).toBeNull();
});

it('restores deleted features exactly', async () => {
  const {features, listFeatures, setDeletedAt} = await deleteManyFeatures();
  await setDeletedAt(null);
  expect(await listFeatures()).toEqual(
    features.map(feature => ({...feature, updatedAt: expect.any(Number)})),
  );
});

it('versions only the edited field of each feature', async () => {
  const {database} = await deleteManyFeatures();
  expect(
    await database.execute(
      'SELECT field, count(*) AS rowCount FROM fieldVersions GROUP BY field',
    ),
  ).toEqual([{field: 'deletedAt', rowCount: 600}]);
});
