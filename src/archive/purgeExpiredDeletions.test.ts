import dayjs from 'dayjs';

import {createFeatures} from '@/database/features/editFeatures';
import {layerTable} from '@/database/layers';
import {listDeletedItems} from '@/database/recentlyDeleted';
import {insertStagedFolder, listStagedFolderIds} from '@/database/stagedImport';
import {createId} from '@/models/id';
import {CancellationError} from '@/models/task';
import {getProjectDirectory} from '@/runtime/storagePaths';
import {cleanUpStorage} from '@/runtime/StorageCleaner';

import {TestPhone} from '../../dev/testing/TestPhone';
import {listTreeFiles} from './fileTrees';
import {purgeExpiredDeletions} from './purgeExpiredDeletions';

const FEATURE_COUNT = 1200;

async function createDeletedLayer(ageDayCount: number) {
  const phone = await TestPhone.create();
  const {projectId, layerId, featureIds} = await phone.createPoleProject();
  await phone.addPhoto(projectId, featureIds[0], 'north side');
  await phone.write(async transaction => {
    await createFeatures(
      transaction,
      projectId,
      Array.from({length: FEATURE_COUNT - featureIds.length}, () => ({
        layerId,
        kind: 'waypoint',
        geometry: null,
      })),
    );
    await layerTable.update(transaction, layerId, {
      deletedAt: dayjs().subtract(ageDayCount, 'day').valueOf(),
    });
  });
  return {phone, projectId};
}

async function countFeatures({database}: TestPhone): Promise<number> {
  return (await database.execute('SELECT id FROM features')).length;
}

async function purgeFirstBatch(phone: TestPhone, now: number): Promise<void> {
  const abortController = new AbortController();
  phone.database.subscribe(() => abortController.abort());
  await expect(
    purgeExpiredDeletions(phone, now, abortController.signal),
  ).rejects.toThrow(CancellationError);
}

it('keeps a layer that was deleted 29 days ago', async () => {
  const {phone} = await createDeletedLayer(29);
  await purgeExpiredDeletions(phone);
  expect(await countFeatures(phone)).toBe(FEATURE_COUNT);
});

it('removes the photo files of a layer that was deleted 31 days ago', async () => {
  const {phone, projectId} = await createDeletedLayer(31);
  const {files} = phone.services;
  await purgeExpiredDeletions(phone);
  expect(
    await listTreeFiles(files, getProjectDirectory(files, projectId)),
  ).toEqual([]);
});

it('does not get the photo files of a purged layer back from an older archive', async () => {
  const phone = await TestPhone.create();
  const {files} = phone.services;
  const {projectId, layerId, featureIds} = await phone.createPoleProject();
  await phone.addPhoto(projectId, featureIds[0], 'north side');
  const archivePath = await phone.share(projectId);
  await phone.write(transaction =>
    layerTable.markDeleted(transaction, layerId),
  );
  await purgeExpiredDeletions(phone, dayjs().add(1, 'year').valueOf());
  await phone.merge(archivePath);
  expect(
    await listTreeFiles(files, getProjectDirectory(files, projectId)),
  ).toEqual([]);
});

it('continues a purge that was interrupted', async () => {
  const {phone} = await createDeletedLayer(31);
  await purgeFirstBatch(phone, Date.now());
  expect(await countFeatures(phone)).toBeGreaterThan(0);
  await purgeExpiredDeletions(phone);
  expect(await countFeatures(phone)).toBe(0);
});

it('does not offer a partly purged layer for restoring after the clock is set back', async () => {
  const {phone, projectId} = await createDeletedLayer(1);
  await purgeFirstBatch(phone, dayjs().add(1, 'year').valueOf());
  expect(await listDeletedItems(phone.database, projectId, 10)).toEqual([]);
});

it('leaves the folders of a running import alone', async () => {
  const phone = await TestPhone.create();
  const {projectId} = await phone.createPoleProject();
  const id = createId();
  await phone.write(transaction =>
    insertStagedFolder(transaction, {
      id,
      projectId,
      name: 'Day 1',
      parentId: null,
      isVisible: true,
      createdAt: Date.now(),
      updatedAt: Date.now(),
    }),
  );
  await purgeExpiredDeletions(phone);
  expect(await listStagedFolderIds(phone.database)).toEqual([id]);
});

it('shares no partly purged layer while the clean-up runs', async () => {
  const {phone, projectId} = await createDeletedLayer(31);
  const [, receiver] = await Promise.all([
    cleanUpStorage(phone),
    phone.handOver(projectId),
  ]);
  expect(await countFeatures(receiver)).toBe(0);
});
