import {listProjectSummaries} from '@/database/projects';
import {openStorage} from '@/runtime/openStorage';

import {addCleanup} from '../../dev/testing/cleanup';
import {TestPhone} from '../../dev/testing/TestPhone';
import {createBackup} from './createBackup';
import {stageRestore} from './restoreBackup';

async function restoreOnPhone(
  phone: TestPhone,
  backupPath: string,
): Promise<TestPhone> {
  await stageRestore(phone.services, await phone.unpack(backupPath));
  await phone.database.close();
  const database = await openStorage(phone.services);
  addCleanup(() => database.close());
  return new TestPhone({services: phone.services, database});
}

it('replaces the phone’s projects with those of the backup', async () => {
  const [phone, otherPhone] = [
    await TestPhone.create(),
    await TestPhone.create(),
  ];
  const {projectId} = await phone.createPoleProject();
  await otherPhone.createPoleProject();
  const restored = await restoreOnPhone(otherPhone, await createBackup(phone));
  expect(await listProjectSummaries(restored.database)).toMatchObject([
    {id: projectId, featureCount: 3},
  ]);
});

it('gives the restored phone a new device ID', async () => {
  const phone = await TestPhone.create();
  const restored = await restoreOnPhone(phone, await createBackup(phone));
  expect(restored.database.deviceId).not.toBe(phone.database.deviceId);
});

it('holds whole transactions only, while features are being recorded', async () => {
  const phone = await TestPhone.create();
  const project = await phone.createPoleProject();
  const [backupPath] = await Promise.all([
    createBackup(phone),
    ...Array.from({length: 50}, (_, index) =>
      phone.addFeature(project, `T-${index}`),
    ),
  ]);
  const restored = await restoreOnPhone(await TestPhone.create(), backupPath);
  expect(
    await restored.database.execute(
      'SELECT id FROM features WHERE rowId NOT IN (SELECT rowId FROM featureGeometries)',
    ),
  ).toEqual([]);
});
