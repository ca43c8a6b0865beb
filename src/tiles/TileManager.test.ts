import {tileErrorsAtom} from '@/atoms/tiles';
import {writeSetting} from '@/database/settings';
import {baseMapTable} from '@/database/tileSources';
import {CancellationError} from '@/models/task';
import {createBaseMapSource} from '@/models/tileSource';

import {
  addTestBaseMap,
  createTileBytes,
  createTileContext,
  runDownload,
  startTileServer,
} from '../../dev/testing/tileFixtures';
import {CACHE_LIMIT_SETTING} from './BrowsingCache';
import {NO_LOGIN} from './credentials';
import {deleteBaseMap, saveBaseMap} from './editBaseMaps';
import {getTileFilePath} from './TileFiles';

const LOGIN = {username: 'ana', password: 'correct-horse'};

async function setUpBaseMap(login = NO_LOGIN) {
  const context = await createTileContext();
  const server = await startTileServer();
  const source = await addTestBaseMap(context, server, login);
  return {context, server, source, tiles: context.tiles};
}

describe('getTile', () => {
  it('asks the server only once for a tile', async () => {
    const {server, source, tiles} = await setUpBaseMap();
    await tiles.getTile(source, 3, 4, 2);
    expect(await tiles.getTile(source, 3, 4, 2)).toEqual(
      createTileBytes('/3/4/2.png'),
    );
    expect(server.requests).toHaveLength(1);
  });

  it('has no tile above the maximum zoom', async () => {
    const {source, tiles} = await setUpBaseMap();
    expect(await tiles.getTile(source, 20, 0, 0)).toBeNull();
  });

  it('never caches a reply that is not an image', async () => {
    const {server, source, tiles} = await setUpBaseMap();
    server.handleRequest = (_, response) =>
      response
        .writeHead(200, {'Content-Type': 'image/png'})
        .end('<html>Sign in</html>');
    await expect(tiles.getTile(source, 1, 0, 0)).rejects.toThrow('notAnImage');
    expect(await tiles.getCachedTile(source, 1, 0, 0)).toBeNull();
  });

  it('keeps an outdated tile and reports the error when the server refuses it', async () => {
    const {context, server, source, tiles} = await setUpBaseMap();
    await tiles.getTile(source, 1, 0, 0);
    await (
      await tiles.files.openStore(source)
    ).execute('UPDATE tiles SET fetched_at = 0');
    server.handleRequest = (_, response) => response.writeHead(503).end();
    const errorReport = new Promise(resolve =>
      context.store.sub(tileErrorsAtom, () => resolve(null)),
    );

    expect(await tiles.getTile(source, 1, 0, 0)).toEqual(
      createTileBytes('/1/0/0.png'),
    );
    await errorReport;
    expect(context.store.get(tileErrorsAtom)[source.id]).toMatchObject({
      status: 503,
    });
    expect(await tiles.getCachedTile(source, 1, 0, 0)).not.toBeNull();
  });

  it('clears the error once a tile arrives', async () => {
    const {context, server, source, tiles} = await setUpBaseMap();
    const {handleRequest} = server;
    server.handleRequest = (_, response) => response.writeHead(500).end();
    await expect(tiles.getTile(source, 1, 0, 0)).rejects.toThrow(
      'errors.status',
    );
    server.handleRequest = handleRequest;
    await tiles.getTile(source, 1, 0, 0);
    expect(context.store.get(tileErrorsAtom)).toEqual({});
  });

  it('cancels a request without reporting an error', async () => {
    const {context, server, source, tiles} = await setUpBaseMap();
    const controller = new AbortController();
    server.handleRequest = () => controller.abort();
    await expect(
      tiles.getTile(source, 1, 0, 0, controller.signal),
    ).rejects.toThrow(CancellationError);
    expect(context.store.get(tileErrorsAtom)).toEqual({});
  });

  it('still shows tiles on a full disk', async () => {
    const {context, source, tiles} = await setUpBaseMap();
    context.storage.isDiskFull = true;
    expect(await tiles.getTile(source, 1, 0, 0)).toEqual(
      createTileBytes('/1/0/0.png'),
    );
  });
});

describe('the browsing cache', () => {
  async function fillCache(limit: number) {
    const setup = await setUpBaseMap();
    const {context, source, tiles} = setup;
    await runDownload(context, source, [1, 1, 2, 2], 1);
    for (let x = 0; x < 8; x++) {
      await tiles.getTile(source, 5, x, 0);
    }
    const store = await tiles.files.openStore(source);
    await store.execute(
      'UPDATE tiles SET fetched_at = (zoom_level + tile_column) * 3600000',
    );
    await context.database.write(transaction =>
      writeSetting(transaction, CACHE_LIMIT_SETTING, limit),
    );
    await tiles.cache.trim();
    return setup;
  }

  it('keeps the newest tiles that fit its limit', async () => {
    const {source, tiles} = await fillCache(16_000);
    const cachedTiles = await Promise.all(
      [4, 5, 6, 7].map(x => tiles.getCachedTile(source, 5, x, 0)),
    );
    expect(cachedTiles.map(Boolean)).toEqual([false, true, true, true]);
  });

  it("never evicts a region's tiles", async () => {
    const {source, tiles} = await fillCache(1);
    expect(await tiles.cache.readByteCount()).toBe(0);
    expect(await tiles.getCachedTile(source, 1, 1, 0)).not.toBeNull();
  });

  it('drops the tiles of the old address when a base map is edited', async () => {
    const {context, server, source, tiles} = await setUpBaseMap();
    await tiles.getTile(source, 1, 0, 0);
    const existing = await baseMapTable.get(context.database, source.id);
    const draft = {
      ...existing,
      urlTemplate: `${server.url}/new/{z}/{x}/{y}`,
      login: NO_LOGIN,
    };
    const edited = createBaseMapSource(
      await saveBaseMap(context, context.projectId, draft, existing),
    );
    expect(await tiles.getTile(edited, 1, 0, 0)).toEqual(
      createTileBytes('/new/1/0/0'),
    );
  });
});

describe('a login', () => {
  it('goes to its server', async () => {
    const {server, source, tiles} = await setUpBaseMap(LOGIN);
    await tiles.getTile(source, 1, 0, 0);
    expect(server.requests[0].headers.authorization).toBe(
      `Basic ${btoa('ana:correct-horse')}`,
    );
  });

  it('does not follow an address that was changed elsewhere', async () => {
    const {source, tiles} = await setUpBaseMap(LOGIN);
    const otherServer = await startTileServer();
    const definition = {
      type: 'xyz',
      urlTemplate: `${otherServer.url}/{z}/{x}/{y}`,
    } as const;
    await tiles.getTile({...source, definition}, 1, 0, 0);
    expect(otherServer.requests[0].headers.authorization).toBeUndefined();
  });

  it('is not in the database, even when it was part of the address', async () => {
    const context = await createTileContext();
    const urlTemplate = 'https://ana:correct-horse@tiles.test/{z}/{x}/{y}';
    const draft = {
      name: 'Ortho',
      urlTemplate,
      attribution: '',
      maxZoom: 19,
      login: LOGIN,
    };
    await saveBaseMap(context, context.projectId, draft);
    const rows = await context.database.execute(
      'SELECT * FROM baseMaps, settings',
    );
    expect(JSON.stringify(rows)).not.toContain(LOGIN.password);
  });
});

it('deletes the regions, file and login of a base map with it', async () => {
  const {context, source} = await setUpBaseMap(LOGIN);
  const {files, secrets} = context.services;
  await runDownload(context, source, [1, 1, 2, 2], 1);
  await deleteBaseMap(context, source.id);
  expect(
    await context.database.execute('SELECT id FROM offlineRegions'),
  ).toEqual([]);
  expect(await files.exists(getTileFilePath(files, source.id))).toBe(false);
  expect(await secrets.read(`tileSource.${source.id}`)).toBeNull();
});
