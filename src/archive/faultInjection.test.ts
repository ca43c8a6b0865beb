import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {isDatabaseIntact} from '@/database/maintenance';
import {layerTable} from '@/database/layers';
import {listProjectSummaries} from '@/database/projects';
import {importFiles} from '@/formats/import/importFiles';
import {openStorage} from '@/runtime/openStorage';
import {cleanUpStorage} from '@/runtime/StorageCleaner';

import {createStorageServices} from '../../dev/node/createStorageServices';
import {NodeStorage} from '../../dev/node/NodeStorage';
import {addCleanup} from '../../dev/testing/cleanup';
import type {FaultType} from '../../dev/testing/injectFault';
import {FAULT_TYPES, injectFault} from '../../dev/testing/injectFault';
import type {PoleProject} from '../../dev/testing/TestPhone';
import {TestPhone} from '../../dev/testing/TestPhone';
import {createBackup} from './createBackup';
import {deleteProject} from './deleteProject';
import {mergeArchive} from './receiveProject';
import {finishStagedRestore, stageRestore} from './restoreBackup';

/** Prepares on the phone, and returns the operation whose writes are made to fail. */
type Operation = (phone: TestPhone) => Promise<() => Promise<unknown>>;

type Scenario = (
  project: PoleProject,
  original: TestPhone,
) => Promise<Operation>;

const SCENARIOS: Record<string, Scenario> = {
  save: async project => async phone => () =>
    phone.editFeature(project.featureIds[0], {name: 'P-1a', note: 'leaning'}),
  'photo attach':
    async ({projectId, featureIds}) =>
    async phone =>
    () =>
      phone.addPhoto(projectId, featureIds[1], 'east side'),
  import: async project => async phone => {
    const path = `${phone.services.files.cacheDirectory}/pegs.csv`;
    await phone.services.files.writeFile(
      path,
      Buffer.from('name,lat,lon\nPeg 1,50.5,14.1\nPeg 2,50.6,14.2\n'),
    );
    return () => importFiles(phone, project.projectId, [path]);
  },
  async merge(project, original) {
    const crew = await original.handOver(project.projectId);
    await crew.addPhoto(
      project.projectId,
      await crew.addFeature(project, 'P-4'),
      'west side',
    );
    await crew.editFeature(project.featureIds[0], {note: 'rotten'});
    const archivePath = await crew.share(project.projectId);
    return async phone => {
      const archive = await phone.unpack(archivePath);
      return () => mergeArchive(phone, archive, {});
    };
  },
  backup: async () => async phone => () => createBackup(phone),
  async restore() {
    const otherPhone = await TestPhone.create();
    const {projectId, featureIds} = await otherPhone.createPoleProject();
    await otherPhone.addPhoto(projectId, featureIds[0], 'from the backup');
    const backupPath = await createBackup(otherPhone);
    return async phone => {
      const backup = await phone.unpack(backupPath);
      return async () => {
        await stageRestore(phone.services, backup);
        await phone.database.close();
        await finishStagedRestore(phone.services.files);
      };
    };
  },
  purge: async project => async phone => {
    await phone.write(transaction =>
      layerTable.update(transaction, project.layerId, {
        deletedAt: Date.UTC(2020, 0, 1),
      }),
    );
    return () => cleanUpStorage(phone);
  },
  delete: async project => async phone => () =>
    deleteProject(phone, project.projectId),
};

/** Opens the storage as a new start of the app does. Throws if a photo's file is missing. */
async function readStateAfterRestart(rootDirectory: string): Promise<unknown> {
  const services = createStorageServices(new NodeStorage(rootDirectory));
  const phone = new TestPhone({
    services,
    database: await openStorage(services),
  });
  await cleanUpStorage(phone);
  const state: unknown[] = [await isDatabaseIntact(phone.database)];
  for (const {id, featureCount} of await listProjectSummaries(phone.database)) {
    const names = await phone.database.execute(
      'SELECT name, note FROM features ORDER BY name',
    );
    state.push(id, featureCount, names, await phone.readPhotos(id));
  }
  await phone.database.close();
  return state;
}

/** Runs the operation on a copy of `original`'s storage, failing the write at `writeIndex`. */
async function runWithFault(
  original: TestPhone,
  operation: Operation,
  type: FaultType,
  writeIndex: number,
) {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'backsight-'));
  addCleanup(() => rmSync(rootDirectory, {recursive: true}));
  cpSync(
    original.services.files.documentsDirectory,
    join(rootDirectory, 'documents'),
    {recursive: true},
  );
  const injection = injectFault(
    createStorageServices(new NodeStorage(rootDirectory)),
  );
  const {services} = injection;
  const runOperation = await operation(
    new TestPhone({services, database: await openStorage(services)}),
  );
  injection.arm(type, writeIndex);
  const [{status}] = await Promise.allSettled([runOperation()]);
  await injection.endProcess();
  return {
    status,
    hasFired: injection.hasFired(),
    state: await readStateAfterRestart(rootDirectory),
  };
}

describe.each(Object.entries(SCENARIOS))('%s', (_name, createOperation) => {
  it.each(FAULT_TYPES)(
    'leaves the data as before or as after when any write meets a fault of type %s',
    async type => {
      const original = await TestPhone.create();
      const project = await original.createPoleProject();
      await original.addPhoto(
        project.projectId,
        project.featureIds[0],
        'north side',
      );
      const operation = await createOperation(project, original);
      const before = await runWithFault(
        original,
        async () => async () => {},
        type,
        Infinity,
      );
      const after = await runWithFault(original, operation, type, Infinity);
      expect(after.status).toBe('fulfilled');

      let result;
      let writeIndex = 0;
      do {
        result = await runWithFault(original, operation, type, writeIndex++);
        const allowedStates =
          result.status === 'fulfilled'
            ? [after.state]
            : [before.state, after.state];
        expect(allowedStates).toContainEqual(result.state);
      } while (result.hasFired);
      expect(writeIndex).toBeGreaterThan(1);
    },
  );
});
