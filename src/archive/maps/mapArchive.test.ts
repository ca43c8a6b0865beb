import {offlineRegionTable} from '@/database/offlineRegions';
import {
  baseMapTable,
  listBaseMaps,
  readProjectSources,
  selectBaseMap,
} from '@/database/tileSources';
import {createId} from '@/models/id';
import type {BaseMap} from '@/models/tileSource';
import {createBaseMapSource} from '@/models/tileSource';

import {TestPhone} from '../../../dev/testing/TestPhone';
import {createBackup} from '../createBackup';
import {createProjectArchive} from '../createProjectArchive';

const DOWNLOADED_TILE = {z: 1, x: 1, y: 0};
const BROWSED_TILE = {z: 1, x: 0, y: 0};
const PNG_SIGNATURE = new Uint8Array([
  0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a,
]);

async function addBaseMap(phone: TestPhone, name: string): Promise<BaseMap> {
  const baseMap: BaseMap = {
    id: createId(),
    name,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    attribution: '',
    minZoom: 0,
    maxZoom: 19,
    bounds: null,
    definition: {
      type: 'xyz',
      urlTemplate: `https://tiles.example/${name}/{z}/{x}/{y}.png`,
    },
  };
  await phone.write(transaction => baseMapTable.insert(transaction, baseMap));
  return baseMap;
}

async function createProjectWithRegion() {
  const phone = await TestPhone.create();
  const {projectId} = await phone.createPoleProject();
  await addBaseMap(phone, 'topographic');
  const baseMap = await addBaseMap(phone, 'satellite');
  const source = createBaseMapSource(baseMap);
  const regionId = createId();
  const store = await phone.tiles.files.openStore(source);
  await store.addRegion(regionId, [{z: 1, y: 0, minX: 1, maxX: 1}]);
  await store.writeTile(DOWNLOADED_TILE, PNG_SIGNATURE);
  await store.writeTile(BROWSED_TILE, PNG_SIGNATURE);
  await phone.write(async transaction => {
    await selectBaseMap(transaction, projectId, baseMap.id);
    await offlineRegionTable.insert(transaction, {
      id: regionId,
      createdAt: 0,
      name: 'Ridge',
      mode: 'screen',
      geometry: {
        type: 'MultiPolygon',
        coordinates: [
          [
            [
              [13, 50],
              [15, 50],
              [15, 51],
              [13, 50],
            ],
          ],
        ],
      },
      sourceId: baseMap.id,
      maxZoom: 1,
      tilesTotal: 1,
      tilesDone: 1,
      byteCount: PNG_SIGNATURE.length,
      state: 'done',
      failure: null,
    });
  });
  return {phone, projectId, source};
}

it('shows the same base map on the receiving phone', async () => {
  const {phone, projectId} = await createProjectWithRegion();
  const {baseMap} = await readProjectSources(
    (await phone.handOver(projectId)).database,
    projectId,
  );
  expect(baseMap?.source.name).toBe('satellite');
});

it('does not add a base map whose address the phone already has', async () => {
  const {phone, projectId} = await createProjectWithRegion();
  const otherPhone = await TestPhone.create();
  await addBaseMap(otherPhone, 'satellite');
  await otherPhone.merge(await phone.share(projectId));
  expect(await listBaseMaps(otherPhone.database)).toHaveLength(1);
});

it('leaves out a base map that the project does not use', async () => {
  const {phone, projectId} = await createProjectWithRegion();
  expect(
    await listBaseMaps((await phone.handOver(projectId)).database),
  ).toMatchObject([{name: 'satellite'}]);
});

it('brings the downloaded tiles on request, without the browsing cache', async () => {
  const {phone, projectId, source} = await createProjectWithRegion();
  const otherPhone = await TestPhone.create();
  await otherPhone.merge(
    await createProjectArchive(phone, projectId, {includesTiles: true}),
  );
  const store = await otherPhone.tiles.files.openStore(source);
  expect([
    await store.readTile(DOWNLOADED_TILE),
    await store.readTile(BROWSED_TILE),
  ]).toMatchObject([{bytes: PNG_SIGNATURE}, null]);
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with includesTiles %s, a backup has %i tile files',
  async (includesTiles, expectedCount) => {
    const {phone} = await createProjectWithRegion();
    const {manifest} = await phone.unpack(
      await createBackup(phone, {includesTiles}),
    );
    expect(
      manifest.files.filter(file => file.path.startsWith('tiles/')),
    ).toHaveLength(expectedCount);
  },
);
