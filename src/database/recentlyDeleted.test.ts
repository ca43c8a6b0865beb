import {createFormLayer} from '../../dev/testing/createFormLayer';
import {editFeaturesInBulk} from './features/editFeaturesInBulk';
import {listDeletedItems, restoreDeletedItem} from './recentlyDeleted';

/** A is deleted first, then B and C together. */
async function deleteInTwoSteps() {
  const fixture = await createFormLayer(
    [],
    ['A', 'B', 'C'].map(name => ({name})),
  );
  const {database, projectId, features} = fixture;
  const [firstId, ...otherIds] = features.map(feature => feature.id);
  await database.write(async transaction => {
    await editFeaturesInBulk(transaction, [firstId], {
      deletedAt: Date.now() - 60_000,
    });
    await editFeaturesInBulk(transaction, otherIds, {deletedAt: Date.now()});
  });
  return {...fixture, items: await listDeletedItems(database, projectId, 10)};
}

it('lists the features that were deleted together as one item', async () => {
  const {items} = await deleteInTwoSteps();
  expect(items).toMatchObject([
    {name: 'B', featureCount: 2},
    {name: 'A', featureCount: 1},
  ]);
});

it('restores all features of an item and no others', async () => {
  const {database, items, listFeatures} = await deleteInTwoSteps();
  await database.write(transaction =>
    restoreDeletedItem(transaction, items[0]),
  );
  expect(await listFeatures()).toMatchObject([{name: 'B'}, {name: 'C'}]);
});
