import {createFeatures} from '@/database/features/editFeatures';
import {getFeature} from '@/database/features/readFeatures';
import {createLayer} from '@/database/layers';
import {createProject} from '@/database/projects';
import {listPositions} from '@/models/geometry';

import {createMeasuredPosition} from '../../../dev/testing/createMeasuredPosition';
import {createTestStorage} from '../../../dev/testing/createTestStorage';
import {correctPoleHeight} from './correctPoleHeight';

const RING = [
  [14, 50, 400],
  [14.1, 50, 410],
  [14, 50.1, 420],
  [14, 50, 400],
];

/** An area whose first two vertices were measured on a 2 m pole, and whose third was placed by hand. */
async function createMeasuredArea() {
  const {database} = await createTestStorage();
  const [{id}] = await database.write(async transaction => {
    const project = await createProject(transaction, 'Plot A');
    const layer = await createLayer(transaction, project.id, {
      name: 'Areas',
      kind: 'polygon',
    });
    return createFeatures(transaction, project.id, [
      {
        layerId: layer.id,
        kind: 'area',
        geometry: {type: 'Polygon', coordinates: [RING]},
        observations: {
          0: createMeasuredPosition(RING[0]).observation,
          1: createMeasuredPosition(RING[1]).observation,
        },
      },
    ]);
  });
  const readFeature = () => getFeature(database, id);
  return {
    database,
    readFeature,
    correctTo: (poleHeightM: number) =>
      database.write(transaction =>
        correctPoleHeight(transaction, [id], poleHeightM),
      ),
    readHeightsM: async () =>
      listPositions((await readFeature()).geometry!).map(
        position => position[2],
      ),
  };
}

it('moves measured vertices only, and keeps the ring closed', async () => {
  const {correctTo, readHeightsM} = await createMeasuredArea();
  await correctTo(1.5);
  expect(await readHeightsM()).toEqual([400.5, 410.5, 420, 400.5]);
});

it('stores the new pole height and ellipsoidal height', async () => {
  const {correctTo, readFeature} = await createMeasuredArea();
  await correctTo(1.5);
  expect((await readFeature()).observations?.[0]).toMatchObject({
    poleHeightM: 1.5,
    ellipsoidalHeightM: 444.5,
  });
});

it('changes nothing when the same correction is applied again', async () => {
  const {correctTo, readHeightsM} = await createMeasuredArea();
  await correctTo(1.5);
  await correctTo(1.5);
  expect(await readHeightsM()).toEqual([400.5, 410.5, 420, 400.5]);
});

it('can be undone', async () => {
  const {database, correctTo, readHeightsM} = await createMeasuredArea();
  await database.write(await correctTo(1.5));
  expect(await readHeightsM()).toEqual([400, 410, 420, 400]);
});
