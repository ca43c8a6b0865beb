import type {LayerDraft} from '@/database/layers';
import {createLayer} from '@/database/layers';
import {createProject} from '@/database/projects';

import {createTestContext} from '../../../dev/testing/createTestContext';
import type {CaptureTarget} from './activeLayers';
import {ensureCaptureLayer, setActiveLayer} from './ensureCaptureLayer';

async function createProjectWithPoles(poleFields: Partial<LayerDraft> = {}) {
  const {database} = await createTestContext();
  const {id: projectId} = await database.write(async transaction => {
    const project = await createProject(transaction, 'Plot A');
    const {id} = await createLayer(transaction, project.id, {
      name: 'Poles',
      kind: 'point',
      ...poleFields,
    });
    await setActiveLayer(transaction, project.id, 'point', id);
    return project;
  });
  return (target: CaptureTarget) =>
    database.write(transaction =>
      ensureCaptureLayer(transaction, projectId, target),
    );
}

it('returns the chosen layer', async () => {
  const ensureLayer = await createProjectWithPoles();
  expect(await ensureLayer('point')).toMatchObject({name: 'Poles'});
});

it('creates a layer when the chosen one is locked', async () => {
  const ensureLayer = await createProjectWithPoles({isLocked: true});
  expect(await ensureLayer('point')).toMatchObject({name: 'Waypoints'});
});

it('shows the chosen layer when it is hidden', async () => {
  const ensureLayer = await createProjectWithPoles({isVisible: false});
  expect(await ensureLayer('point')).toMatchObject({isVisible: true});
});

it('does not put a route into the layer of tracks', async () => {
  const ensureLayer = await createProjectWithPoles();
  await ensureLayer('track');
  expect(await ensureLayer('line')).toMatchObject({name: 'Routes'});
});
