import {createTestStorage} from '../../../dev/testing/createTestStorage';
import {createLayer} from '../layers';
import {createProject, listProjectSummaries} from '../projects';
import {createFeatures, updateFeature} from './editFeatures';
import {getFeature} from './readFeatures';

async function createPole() {
  const {database} = await createTestStorage();
  const [pole] = await database.write(async transaction => {
    const project = await createProject(transaction, 'Plot A');
    const layer = await createLayer(transaction, project.id, {
      name: 'Poles',
      kind: 'point',
    });
    return createFeatures(transaction, project.id, [
      {
        layerId: layer.id,
        kind: 'waypoint',
        geometry: {type: 'Point', coordinates: [14.123456789012, 50.5, 412.36]},
        attributes: {material: 'wood', height: 9},
      },
    ]);
  });
  return {database, pole};
}

it('reads a feature back as it was stored', async () => {
  const {database, pole} = await createPole();
  expect(await getFeature(database, pole.id)).toEqual(pole);
});

it('counts the edits of each attribute separately', async () => {
  const {database, pole} = await createPole();
  for (const height of [10, 11]) {
    await database.write(transaction =>
      updateFeature(transaction, pole.id, {
        attributes: {material: 'wood', height},
      }),
    );
  }
  expect(
    await database.execute('SELECT field, vector FROM fieldVersions'),
  ).toEqual([
    {
      field: 'attributes.height',
      vector: JSON.stringify({[database.deviceId]: 2}),
    },
  ]);
});

it('leaves a deleted feature out of the project count', async () => {
  const {database, pole} = await createPole();
  await database.write(transaction =>
    updateFeature(transaction, pole.id, {deletedAt: Date.now()}),
  );
  expect(await listProjectSummaries(database)).toMatchObject([
    {featureCount: 0},
  ]);
});

it('rolls an edit back when its transaction fails', async () => {
  const {database, pole} = await createPole();
  const write = database.write(async transaction => {
    await updateFeature(transaction, pole.id, {name: 'P-042'});
    throw new Error('Interrupted');
  });
  await expect(write).rejects.toThrow('Interrupted');
  expect(await getFeature(database, pole.id)).toEqual(pole);
});
