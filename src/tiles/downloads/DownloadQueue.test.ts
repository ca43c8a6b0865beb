import {isOnlineAtom} from '@/atoms/network';
import {regionUpdatesAtom} from '@/atoms/tiles';
import {createFeatures} from '@/database/features/editFeatures';
import {createLayer} from '@/database/layers';
import {
  offlineRegionTable,
  updateOfflineRegion,
} from '@/database/offlineRegions';
import type {Bounds, Position} from '@/models/geometry';

import type {TestServer} from '../../../dev/testing/startTestServer';
import type {TileTestContext} from '../../../dev/testing/tileFixtures';
import {
  addTestBaseMap,
  createTileContext,
  runDownload,
  sendTile,
  startDownload,
  startTileManager,
  startTileServer,
  waitForRegion,
} from '../../../dev/testing/tileFixtures';
import {getTileFilePath} from '../TileFiles';
import {isProjectDownloaded} from './isProjectDownloaded';
import {createCorridorRegion} from './regionGeometry';

/** Levels 0 to 3 have 1 + 4 + 16 + 64 tiles. */
const WORLD: Bounds = [-180, -90, 180, 90];

async function setUpDownload() {
  const context = await createTileContext();
  const server = await startTileServer();
  return {context, server, source: await addTestBaseMap(context, server)};
}

function listPaths({requests}: TestServer): (string | undefined)[] {
  return requests.map(request => request.url);
}

/** Answers `tileCount` requests, and resolves when the next four are left hanging. */
function stallAfter(server: TestServer, tileCount: number): Promise<void> {
  return new Promise(resolve => {
    server.handleRequest = (request, response) => {
      if (server.requests.length <= tileCount) {
        sendTile(request, response);
      } else if (server.requests.length === tileCount + 4) {
        resolve();
      }
    };
  });
}

describe('a download', () => {
  it('stores the detail level and all lower levels', async () => {
    const {context, source} = await setUpDownload();
    expect(await runDownload(context, source, WORLD, 3)).toMatchObject({
      state: 'done',
      tilesTotal: 85,
      tilesDone: 85,
      byteCount: 85 * 5008,
    });
  });

  it('makes four requests at a time', async () => {
    const {context, server, source} = await setUpDownload();
    let openCount = 0;
    let maxOpenCount = 0;
    server.handleRequest = (request, response) => {
      maxOpenCount = Math.max(maxOpenCount, ++openCount);
      setTimeout(() => {
        openCount--;
        sendTile(request, response);
      }, 30);
    };
    await runDownload(context, source, WORLD, 3);
    expect(maxOpenCount).toBe(4);
  });

  it('is refused above 200,000 tiles, with the highest level that fits', async () => {
    const {context, source} = await setUpDownload();
    await expect(
      startDownload(context, source, WORLD, 19),
    ).rejects.toMatchObject({
      messageKey: 'downloads:errors.tooManyTiles',
      parameters: {level: 8},
    });
  });

  it('does not fetch a tile that the browsing cache has', async () => {
    const {context, server, source} = await setUpDownload();
    await context.tiles.getTile(source, 1, 0, 0);
    await runDownload(context, source, WORLD, 1);
    expect(server.requests).toHaveLength(5);
  });

  it('fails with the reason after two retries', async () => {
    const {context, server, source} = await setUpDownload();
    server.handleRequest = (_, response) => response.writeHead(500).end();
    const region = await runDownload(context, source, WORLD, 0);
    expect(region.failure).toMatchObject({parameters: {status: 500}});
    expect(server.requests).toHaveLength(3);
  });

  it('stores the other tiles before it fails on one that the server lacks', async () => {
    const {context, server, source} = await setUpDownload();
    server.handleRequest = (request, response) =>
      request.url === '/0/0/0.png'
        ? response.writeHead(404).end()
        : sendTile(request, response);
    expect(await runDownload(context, source, WORLD, 3)).toMatchObject({
      state: 'failed',
      tilesDone: 84,
    });
  });

  it('waits as long as Retry-After says', async () => {
    const {context, server, source} = await setUpDownload();
    const requestTimes: number[] = [];
    server.handleRequest = (request, response) =>
      requestTimes.push(Date.now()) === 1
        ? response.writeHead(429, {'Retry-After': '2'}).end()
        : sendTile(request, response);
    await runDownload(context, source, WORLD, 0);
    expect(requestTimes[1] - requestTimes[0]).toBeGreaterThanOrEqual(2000);
  });

  it('fails with an explanation when the disk fills up', async () => {
    const {context, server, source} = await setUpDownload();
    server.handleRequest = (request, response) => {
      context.storage.isDiskFull = true;
      sendTile(request, response);
    };
    const {id} = await startDownload(context, source, WORLD, 2);
    const failure = await new Promise(resolve =>
      context.store.sub(regionUpdatesAtom, () => {
        const update = context.store.get(regionUpdatesAtom)[id];
        if (update.state === 'failed') {
          resolve(update.failure);
        }
      }),
    );
    expect(failure).toMatchObject({messageKey: 'common:errors.storageFull'});
  });

  it('leaves room for survey data on a nearly full disk', async () => {
    const {context, server, source} = await setUpDownload();
    context.services.files.getFreeByteCount = async () => 10e6;
    const {failure} = await runDownload(context, source, WORLD, 2);
    expect(failure).toMatchObject({messageKey: 'common:errors.storageFull'});
    expect(server.requests).toEqual([]);
  });

  it('waits for a connection instead of failing', async () => {
    const {context, source} = await setUpDownload();
    context.store.set(isOnlineAtom, false);
    const {id} = await startDownload(context, source, WORLD, 1);
    expect((await offlineRegionTable.get(context.database, id)).state).toBe(
      'queued',
    );
    context.store.set(isOnlineAtom, true);
    expect((await waitForRegion(context, id)).state).toBe('done');
  });

  it('fetches only the rest after a pause', async () => {
    const {context, server, source} = await setUpDownload();
    const stall = stallAfter(server, 20);
    const {id} = await startDownload(context, source, WORLD, 3);
    await stall;
    await context.tiles.downloads.pause(id);
    expect(await offlineRegionTable.get(context.database, id)).toMatchObject({
      state: 'paused',
      tilesDone: 20,
    });

    Object.assign(server, {requests: [], handleRequest: sendTile});
    await context.tiles.downloads.resume(id);
    await waitForRegion(context, id);
    expect(server.requests).toHaveLength(65);
  });

  it('resumes after the app was killed, and refetches nothing', async () => {
    const {context, server, source} = await setUpDownload();
    const stall = stallAfter(server, 20);
    const {id} = await startDownload(context, source, WORLD, 3);
    await stall;
    await context.tiles.stop();
    // A killed app leaves the row as it was when the job started.
    await context.database.write(transaction =>
      updateOfflineRegion(transaction, id, {
        state: 'downloading',
        tilesDone: 0,
      }),
    );
    server.requests.splice(20);
    server.handleRequest = sendTile;

    await startTileManager(context);
    expect((await waitForRegion(context, id)).tilesDone).toBe(85);
    expect(new Set(listPaths(server)).size).toBe(server.requests.length);
  });

  it('clears the complete state when its tiles are missing', async () => {
    const {context, source} = await setUpDownload();
    const {id} = await runDownload(context, source, WORLD, 1);
    await context.tiles.files.remove(source.id);
    await context.tiles.stop();
    await startTileManager(context);
    expect(await offlineRegionTable.get(context.database, id)).toMatchObject({
      state: 'paused',
      tilesDone: 0,
    });
  });
});

describe('deleting a region', () => {
  it('keeps the tiles that another region uses', async () => {
    const {context, source} = await setUpDownload();
    const world = await runDownload(context, source, WORLD, 1);
    await runDownload(context, source, [1, 1, 2, 2], 1);
    await context.tiles.downloads.delete(world);
    expect(await context.tiles.getCachedTile(source, 1, 1, 0)).not.toBeNull();
    expect(await context.tiles.getCachedTile(source, 1, 0, 0)).toBeNull();
  });

  it('frees its space on the disk', async () => {
    const {context, source} = await setUpDownload();
    const {files} = context.services;
    const region = await runDownload(context, source, WORLD, 3);
    await context.tiles.downloads.delete(region);
    expect(
      await files.getByteCount(getTileFilePath(files, source.id)),
    ).toBeLessThan(region.byteCount / 10);
  });
});

describe('isProjectDownloaded', () => {
  const route = [
    [14.7, 50.5],
    [14.8, 50.56],
  ];

  async function addPoints(
    {database, projectId}: TileTestContext,
    positions: Position[],
  ) {
    await database.write(async transaction => {
      const layer = await createLayer(transaction, projectId, {
        name: 'Poles',
        kind: 'point',
      });
      await createFeatures(
        transaction,
        projectId,
        positions.map(coordinates => ({
          layerId: layer.id,
          kind: 'waypoint',
          geometry: {type: 'Point', coordinates},
        })),
      );
    });
  }

  it.each([
    [true, 'along a downloaded corridor', route],
    [false, 'beside it', [...route, [14.8, 50.5]]],
    [false, 'that has no features', []],
  ])('is %s for a project %s', async (expected, _, positions) => {
    const {context, source} = await setUpDownload();
    await addPoints(context, positions);
    const geometry = createCorridorRegion([route], 100);
    const {id} = await context.tiles.downloads.add(source, {
      name: 'Line',
      mode: 'corridor',
      geometry,
      maxZoom: 14,
    });
    await waitForRegion(context, id);
    expect(await isProjectDownloaded(context.database, context.projectId)).toBe(
      expected,
    );
  });
});
