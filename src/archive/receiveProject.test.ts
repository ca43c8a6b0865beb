import {listLayers} from '@/database/layers';
import {listProjectSummaries} from '@/database/projects';
import {REPLICATED_TABLES} from '@/database/replication/replicatedTables';
import {listLayerFields} from '@/database/schemas';

import {TestPhone} from '../../dev/testing/TestPhone';
import {addArchiveAsCopy, createProjectFromTemplate} from './receiveProject';

async function createPhotographedProject() {
  const phone = await TestPhone.create();
  const project = await phone.createPoleProject();
  await phone.addPhoto(project.projectId, project.featureIds[0], 'north side');
  return {phone, ...project};
}

it('replicates every table that has the shared columns', async () => {
  const {database} = await TestPhone.create();
  const rows = await database.execute<{name: string}>(
    `SELECT name FROM sqlite_schema AS tables WHERE type = 'table'
     AND (SELECT count(*) FROM pragma_table_info(tables.name) WHERE name IN ('id', 'deletedAt')) = 2`,
  );
  expect(REPLICATED_TABLES.map(table => table.name).sort()).toEqual(
    [...rows.map(row => row.name), 'projects'].sort(),
  );
});

it('gives another phone the same project', async () => {
  const {phone, projectId} = await createPhotographedProject();
  const otherPhone = await phone.handOver(projectId);
  expect(await otherPhone.readContent(projectId)).toEqual(
    await phone.readContent(projectId),
  );
});

it('gives another phone the same photos', async () => {
  const {phone, projectId} = await createPhotographedProject();
  expect(await (await phone.handOver(projectId)).readPhotos(projectId)).toEqual(
    ['north side'],
  );
});

it('shares no other project', async () => {
  const {phone, projectId} = await createPhotographedProject();
  await phone.createPoleProject();
  const {projects} = await phone.unpack(await phone.share(projectId));
  expect(projects).toMatchObject([{id: projectId, featureCount: 3}]);
});

it('gives every entity a new ID when both copies are kept', async () => {
  const {phone, projectId} = await createPhotographedProject();
  const copyId = await addArchiveAsCopy(
    phone,
    await phone.unpack(await phone.share(projectId)),
    'Copy',
  );
  const originalIds = Object.keys(await phone.readContent(projectId));
  const copiedIds = Object.keys(await phone.readContent(copyId));
  expect(new Set([...originalIds, ...copiedIds]).size).toBe(
    2 * originalIds.length,
  );
});

it('gives a kept copy its own photo files', async () => {
  const {phone, projectId} = await createPhotographedProject();
  const copyId = await addArchiveAsCopy(
    phone,
    await phone.unpack(await phone.share(projectId)),
    'Copy',
  );
  expect(await phone.readPhotos(copyId)).toEqual(['north side']);
});

it('starts a new project with the forms of another and none of its features', async () => {
  const {phone, projectId} = await createPhotographedProject();
  const newId = await createProjectFromTemplate(
    phone,
    projectId,
    'South ridge',
  );
  const [layer] = await listLayers(phone.database, newId);
  expect(await listLayerFields(phone.database, layer)).toMatchObject([
    {name: 'material'},
    {name: 'height'},
  ]);
  expect(await listProjectSummaries(phone.database)).toContainEqual(
    expect.objectContaining({name: 'South ridge', featureCount: 0}),
  );
});
