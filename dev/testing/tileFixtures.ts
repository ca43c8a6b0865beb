import type {IncomingMessage, ServerResponse} from 'node:http';

import {offlineRegionTable} from '@/database/offlineRegions';
import {createProject} from '@/database/projects';
import type {Bounds} from '@/models/geometry';
import type {OfflineRegion} from '@/models/offlineRegion';
import type {TileSource} from '@/models/tileSource';
import {createBaseMapSource} from '@/models/tileSource';
import type {Login} from '@/tiles/credentials';
import {NO_LOGIN} from '@/tiles/credentials';
import {createBoundsRegion} from '@/tiles/downloads/regionGeometry';
import {saveBaseMap} from '@/tiles/editBaseMaps';
import {addServerLayers, connectServer} from '@/tiles/services/connectServer';
import {TileManager} from '@/tiles/TileManager';

import {addCleanup} from './cleanup';
import type {TestContext} from './createTestContext';
import {createTestContext} from './createTestContext';
import type {TestServer} from './startTestServer';
import {startTestServer} from './startTestServer';

export interface TileTestContext extends TestContext {
  tiles: TileManager;
  projectId: string;
}

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** A PNG signature and the tile's path. It cannot be decoded. */
export function createTileBytes(path: string): Uint8Array {
  return new Uint8Array(
    Buffer.concat([PNG_SIGNATURE, Buffer.from(path.padEnd(5000))]),
  );
}

export function sendTile(
  request: IncomingMessage,
  response: ServerResponse,
): void {
  response.end(createTileBytes(request.url ?? ''));
}

export function startTileServer(): Promise<TestServer> {
  return startTestServer(sendTile);
}

export async function startTileManager(
  context: TestContext,
): Promise<TileManager> {
  const tiles = new TileManager(context);
  await tiles.start();
  addCleanup(() => tiles.stop());
  return tiles;
}

/** An app with one project and a running `TileManager`. */
export async function createTileContext(): Promise<TileTestContext> {
  const context = await createTestContext();
  const project = await context.database.write(transaction =>
    createProject(transaction, 'Plot A'),
  );
  return {
    ...context,
    projectId: project.id,
    tiles: await startTileManager(context),
  };
}

export async function addTestBaseMap(
  context: TileTestContext,
  server: TestServer,
  login: Login = NO_LOGIN,
): Promise<TileSource> {
  const urlTemplate = `${server.url}/{z}/{x}/{y}.png`;
  const draft = {
    name: 'Topographic',
    urlTemplate,
    attribution: '',
    maxZoom: 19,
    login,
  };
  return createBaseMapSource(
    await saveBaseMap(context, context.projectId, draft),
  );
}

export async function addTestService(
  context: TileTestContext,
  url: string,
  layerName: string,
): Promise<TileSource> {
  const server = await connectServer(
    {http: context.services.http, credentials: null},
    url,
  );
  const layers = server.layers.filter(({name}) => name === layerName);
  const [source] = await addServerLayers(
    context,
    context.projectId,
    server,
    layers,
  );
  return source;
}

export function startDownload(
  {tiles}: TileTestContext,
  source: TileSource,
  bounds: Bounds,
  maxZoom: number,
): Promise<OfflineRegion> {
  const geometry = createBoundsRegion(bounds);
  return tiles.downloads.add(source, {
    name: 'Area',
    mode: 'screen',
    geometry,
    maxZoom,
  });
}

/** Resolves with the region once it is in one of `states`. */
export function waitForRegion(
  {database}: TestContext,
  regionId: string,
  states: OfflineRegion['state'][] = ['done', 'failed'],
): Promise<OfflineRegion> {
  return new Promise((resolve, reject) => {
    const checkRegion = () =>
      offlineRegionTable.get(database, regionId).then(region => {
        if (states.includes(region.state)) {
          unsubscribe();
          resolve(region);
        }
      }, reject);
    const unsubscribe = database.subscribe(checkRegion);
    void checkRegion();
  });
}

/** Resolves with the region once it is done or has failed. */
export async function runDownload(
  ...parameters: Parameters<typeof startDownload>
): Promise<OfflineRegion> {
  const {id} = await startDownload(...parameters);
  return waitForRegion(parameters[0], id);
}
