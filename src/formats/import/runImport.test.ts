import {readdirSync} from 'node:fs';

import {openDatabase} from '@/database/openDatabase';
import {projectTable} from '@/database/projects';
import {CancellationError} from '@/models/task';
import {openStorage} from '@/runtime/openStorage';
import {getDatabasePath} from '@/runtime/storagePaths';

import {buildPhotoSurvey} from '../../../dev/testing/buildPhotoSurvey';
import type {ImportSetUp} from '../../../dev/testing/importTestFiles';
import {prepareImport} from '../../../dev/testing/importTestFiles';
import {injectFault} from '../../../dev/testing/injectFault';
import {importFiles} from './importFiles';
import {purgeStagedLayers} from './purgeStagedLayers';

/** Counts rows of every kind that an import adds, staged or not, and its files. */
async function countLeftovers({context}: ImportSetUp): Promise<number> {
  const [{rowCount}] = await context.database.execute<{rowCount: number}>(
    `SELECT ${['layers', 'features', 'featureParts', 'folders', 'schemas', 'photos'].map(table => `(SELECT count(*) FROM ${table})`).join(' + ')} AS rowCount`,
  );
  const leftoverFiles = readdirSync(context.storage.documentsDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(
    entry => entry.isFile() && !entry.name.startsWith('backsight.sqlite'),
  );
  return rowCount + leftoverFiles.length;
}

/** Returns the number of leftovers after the next start, or null if the import was published before the kill. */
async function killImport(writeIndex: number): Promise<number | null> {
  const setUp = await prepareImport({'a.zip': buildPhotoSurvey('a.jpg')});
  const {context, projectId, paths} = setUp;
  await context.database.close();
  const injection = injectFault(context.services);
  const {services} = injection;
  const killedDatabase = await openDatabase(
    services.sqlite,
    getDatabasePath(services.files),
  );
  injection.arm('kill', writeIndex);
  await Promise.allSettled([
    importFiles({services, database: killedDatabase}, projectId, paths),
  ]);
  await injection.endProcess();

  const restarted = {...context, database: await openStorage(context.services)};
  await purgeStagedLayers(restarted);
  const [publishedLayer] = await restarted.database.execute(
    'SELECT id FROM layers WHERE NOT isStaged',
  );
  const leftoverCount = await countLeftovers({...setUp, context: restarted});
  await restarted.database.close();
  return publishedLayer ? null : leftoverCount;
}

describe('all or nothing', () => {
  it('keeps nothing when a later file fails beyond its preview', async () => {
    const setUp = await prepareImport({
      'a.zip': buildPhotoSurvey('a.jpg'),
      'b.gpx': `<gpx><wpt lat="1" lon="2"/>${' '.repeat(1_000_000)}<wpt`,
    });
    await expect(
      importFiles(setUp.context, setUp.projectId, setUp.paths),
    ).rejects.toThrow('xmlSyntax');
    expect(await countLeftovers(setUp)).toBe(0);
  });

  it("keeps the project's last-edit time when it fails", async () => {
    const {context, projectId, paths} = await prepareImport({
      'a.zip': buildPhotoSurvey('a.jpg'),
      'b.gpx': `<gpx><wpt lat="1" lon="2"/>${' '.repeat(1_000_000)}<wpt`,
    });
    const before = await projectTable.get(context.database, projectId);
    await expect(importFiles(context, projectId, paths)).rejects.toThrow(
      'xmlSyntax',
    );
    expect(await projectTable.get(context.database, projectId)).toEqual(before);
  });

  it('keeps nothing, photos included, when it is cancelled at the very end', async () => {
    const setUp = await prepareImport({'a.zip': buildPhotoSurvey('a.jpg')});
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: (fraction: number) => fraction === 1 && controller.abort(),
    };
    await expect(
      importFiles(setUp.context, setUp.projectId, setUp.paths, {}, options),
    ).rejects.toThrow(CancellationError);
    expect(await countLeftovers(setUp)).toBe(0);
  });

  it('keeps nothing when the app is killed at any write', async () => {
    let leftoverCount = await killImport(0);
    for (let writeIndex = 1; leftoverCount === 0; writeIndex++) {
      leftoverCount = await killImport(writeIndex);
    }
    expect(leftoverCount).toBeNull();
  });
});
