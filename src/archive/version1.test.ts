import {copyFileSync} from 'node:fs';

import {listProjectSummaries} from '@/database/projects';
import {listVisibleFeaturesInBounds} from '@/database/spatialIndex/queryFeatures';
import {openStorage} from '@/runtime/openStorage';
import {getDatabasePath} from '@/runtime/storagePaths';

import {addCleanup} from '../../dev/testing/cleanup';
import {TestPhone} from '../../dev/testing/TestPhone';
import {stageRestore} from './restoreBackup';

// The fixtures were written by version 1.0.0 and never change.
const FIXTURE_DIRECTORY = `${__dirname}/fixtures/version1`;

async function restartPhone({services}: TestPhone): Promise<TestPhone> {
  const database = await openStorage(services);
  addCleanup(() => database.close());
  return new TestPhone({services, database});
}

async function openDatabaseFixture(): Promise<TestPhone> {
  const phone = await TestPhone.create();
  const {files} = phone.services;
  await phone.database.close();
  await files.remove(getDatabasePath(files));
  await files.remove(`${getDatabasePath(files)}-wal`);
  await files.remove(`${getDatabasePath(files)}-shm`);
  copyFileSync(`${FIXTURE_DIRECTORY}/database.sqlite`, getDatabasePath(files));
  return restartPhone(phone);
}

async function openProjectFixture(): Promise<TestPhone> {
  const phone = await TestPhone.create();
  await phone.merge(`${FIXTURE_DIRECTORY}/project.backsight`);
  return phone;
}

async function openBackupFixture(): Promise<TestPhone> {
  const phone = await TestPhone.create();
  await stageRestore(
    phone.services,
    await phone.unpack(`${FIXTURE_DIRECTORY}/backup.backsight`),
  );
  await phone.database.close();
  return restartPhone(phone);
}

it.each([
  ['database', openDatabaseFixture],
  ['project archive', openProjectFixture],
  ['backup', openBackupFixture],
])('shows the features of a version 1 %s', async (_format, openFixture) => {
  const {database} = await openFixture();
  const [project] = await listProjectSummaries(database);
  const features = await listVisibleFeaturesInBounds(
    database,
    project.id,
    [14, 50.4, 14.1, 50.6],
    10,
  );
  expect(
    features.sort((first, second) => first.name.localeCompare(second.name)),
  ).toMatchObject([
    {
      name: 'P-1',
      attributes: {material: 'steel', height: '9'},
      geometry: {coordinates: [14.001, 50.5, 400]},
    },
    {
      name: 'P-2',
      attributes: {material: 'wood'},
      geometry: {coordinates: [14.002, 50.5, 400]},
    },
  ]);
});

it.each([
  ['project archive', openProjectFixture],
  ['backup', openBackupFixture],
])('has the photo of a version 1 %s', async (_format, openFixture) => {
  const phone = await openFixture();
  const [project] = await listProjectSummaries(phone.database);
  expect(await phone.readPhotos(project.id)).toEqual(['north side']);
});
