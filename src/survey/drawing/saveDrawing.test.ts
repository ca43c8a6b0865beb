import {createFeatures} from '@/database/features/editFeatures';
import {getFeature} from '@/database/features/readFeatures';
import type {LayerDraft} from '@/database/layers';
import {createLayer} from '@/database/layers';
import {createProject} from '@/database/projects';
import {createCircle} from '@/geodesy/measurement';
import type {FeatureDraft} from '@/models/feature';

import {createMeasuredPosition} from '../../../dev/testing/createMeasuredPosition';
import {createTestStorage} from '../../../dev/testing/createTestStorage';
import {createDrawingFromFeature} from './drawing';
import {appendVertex} from './editShape';
import {saveEditedGeometry} from './saveDrawing';
import type {Shape} from './shape';
import {getCircleCenter} from './tools/circleTool';

const MEASURED = createMeasuredPosition([3, 0, 400]);
const TRACK: Omit<FeatureDraft, 'layerId'> = {
  kind: 'track',
  geometry: {
    type: 'LineString',
    coordinates: [
      [1, 0],
      [2, 0],
    ],
  },
  vertexTimes: [1000, 2000],
};

async function storeFeature(
  draft: Omit<FeatureDraft, 'layerId'>,
  layerFields: Partial<LayerDraft> = {},
) {
  const {database} = await createTestStorage();
  const [feature] = await database.write(async transaction => {
    const project = await createProject(transaction, 'Plot A');
    const layer = await createLayer(transaction, project.id, {
      name: 'Survey',
      kind: 'mixed',
      ...layerFields,
    });
    return createFeatures(transaction, project.id, [
      {...draft, layerId: layer.id},
    ]);
  });
  const saveEdit = async (editShape: (shape: Shape) => Shape) => {
    const drawing = createDrawingFromFeature(feature, 'seaLevel');
    await database.write(transaction =>
      saveEditedGeometry(transaction, {
        ...drawing,
        shape: editShape(drawing.shape),
      }),
    );
    return getFeature(database, feature.id);
  };
  return {feature, saveEdit};
}

it('leaves an unedited polygon with a hole and observations unchanged', async () => {
  const {feature, saveEdit} = await storeFeature({
    kind: 'area',
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [0, 0],
          [9, 0],
          [9, 9],
          [0, 0],
        ],
        [
          [5, 1],
          [7, 3, 400],
          [7, 1],
          [5, 1],
        ],
      ],
    },
    observations: {5: MEASURED.observation},
  });
  expect(await saveEdit(shape => shape)).toEqual(feature);
});

it('keeps the times of an extended track', async () => {
  const {saveEdit} = await storeFeature(TRACK);
  const saved = await saveEdit(shape => appendVertex(shape, MEASURED));
  expect(saved.vertexTimes).toEqual([1000, 2000, null]);
});

it('stores the ellipsoidal height in a layer of ellipsoidal heights', async () => {
  const {saveEdit} = await storeFeature(TRACK, {
    heightReference: 'ellipsoidal',
  });
  const saved = await saveEdit(shape => appendVertex(shape, MEASURED));
  expect(saved.geometry).toHaveProperty('coordinates.2', [3, 0, 444]);
});

it('refuses to edit a feature of a locked layer', async () => {
  const {saveEdit} = await storeFeature(TRACK, {isLocked: true});
  await expect(
    saveEdit(shape => appendVertex(shape, MEASURED)),
  ).rejects.toThrow('layerLocked');
});

it('recovers the centre of a stored circle', async () => {
  const {feature} = await storeFeature({
    kind: 'circle',
    geometry: createCircle([14.75, 50.59], 250),
    radiusM: 250,
  });
  expect(
    getCircleCenter(createDrawingFromFeature(feature, 'seaLevel').shape),
  ).toEqual([expect.closeTo(14.75, 9), expect.closeTo(50.59, 9)]);
});
