import fc from 'fast-check';

import {UserError} from '@/models/UserError';

import {handleMapRequest} from '../../../dev/server/maps/handleMapRequest';
import {
  createWmsCapabilities,
  createWmtsCapabilities,
} from '../../../dev/server/maps/serviceCapabilities';
import {ZONE_CORNER} from '../../../dev/server/maps/serviceLayers';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {
  addTestService,
  createTileContext,
  runDownload,
} from '../../../dev/testing/tileFixtures';
import {
  listDiagonalNeighbours,
  QUADRANT_NAMES,
  readMapColors,
} from '../../../dev/testing/tilePixels';
import {createCredentials} from '../credentials';
import {addServerLayers, connectServer} from './connectServer';
import {listServerLayers} from './listServerLayers';
import {parseCapabilities} from './parseCapabilities';

const ADDRESSES = {
  'WMS 1.1.1': '/maps/wms?service=WMS&version=1.1.1&request=GetCapabilities',
  'WMS 1.3.0': '/maps/wms',
  'WMTS KVP': '/maps/wmts',
  'WMTS REST': '/maps/wmts/1.0.0/WMTSCapabilities.xml',
};

async function setUpServer() {
  const context = await createTileContext();
  const server = await startTestServer(handleMapRequest);
  return {
    context,
    server,
    access: {http: context.services.http, credentials: null},
  };
}

describe.each(Object.entries(ADDRESSES))('%s', (_, path) => {
  it.each([1, 17])(
    'draws an EPSG:4326 layer in the right position at zoom %i',
    async zoom => {
      const {context, server} = await setUpServer();
      const source = await addTestService(context, server.url + path, 'zones');
      const positions = listDiagonalNeighbours(ZONE_CORNER, zoom, 2);
      expect(
        await readMapColors(context.tiles, source, positions, zoom),
      ).toEqual(QUADRANT_NAMES);
    },
  );

  it('downloads a Web Mercator layer with one request a tile', async () => {
    const {context, server} = await setUpServer();
    const source = await addTestService(context, server.url + path, 'parcels');
    server.requests = [];
    const region = await runDownload(
      context,
      source,
      [14.75, 50.59, 14.7501, 50.5901],
      6,
    );
    expect(region).toMatchObject({state: 'done', tilesDone: 7});
    expect(server.requests).toHaveLength(7);
  });

  it('treats an XML exception with status 200 as an error', async () => {
    const {context, server} = await setUpServer();
    const source = await addTestService(
      context,
      server.url + path,
      'pipelines',
    );
    await expect(context.tiles.getTile(source, 1, 0, 0)).rejects.toMatchObject({
      parameters: {reason: 'The layer is being updated.'},
    });
  });
});

describe('connectServer', () => {
  it('says why a layer cannot be drawn', async () => {
    const {server, access} = await setUpServer();
    const {layers} = await connectServer(access, `${server.url}/maps/wms`);
    expect(layers.find(({name}) => name === 'geology')?.drawing).toMatchObject({
      messageKey: 'baseMaps:server.unsupportedCrs',
      parameters: {codes: 'EPSG:27700'},
    });
  });

  it('keeps the key of a pasted GetMap address in its requests', async () => {
    const {context, server} = await setUpServer();
    const url = `${server.url}/maps/wms?key=k1&request=GetMap&layers=zones&bbox=0,0,1,1`;
    await context.tiles.getTile(
      await addTestService(context, url, 'parcels'),
      1,
      0,
      0,
    );
    const query = new URL(server.url + server.requests.at(-1)!.url)
      .searchParams;
    expect([
      query.get('key'),
      query.get('LAYERS'),
      query.get('layers'),
    ]).toEqual(['k1', 'parcels', null]);
  });

  it('refuses a web page', async () => {
    const {server, access} = await setUpServer();
    server.handleRequest = (_, response) =>
      response.end('<!doctype html><p>Welcome');
    await expect(connectServer(access, server.url)).rejects.toThrow(
      'notCapabilities',
    );
  });

  it('sends no login to another address that the capabilities name', async () => {
    const {context, server, access} = await setUpServer();
    const tileServer = await startTestServer(handleMapRequest);
    const tileUrl = `${tileServer.url.replace('127.0.0.1', 'localhost')}/maps`;
    server.handleRequest = (_, response) =>
      response.end(createWmtsCapabilities(tileUrl, 'REST'));
    const credentials = createCredentials(
      {username: 'ana', password: 'secret'},
      server.url,
    );
    const mapServer = await connectServer({...access, credentials}, server.url);
    const [source] = await addServerLayers(
      context,
      context.projectId,
      mapServer,
      mapServer.layers,
    );

    await context.tiles.getTile(source, 1, 0, 0);
    expect(server.requests[0].headers.authorization).toBeDefined();
    expect(tileServer.requests[0].headers.authorization).toBeUndefined();
  });
});

describe('parseCapabilities', () => {
  const document = createWmsCapabilities('http://internal.test', '1.3.0');

  it('uses the entered address where the server advertises an internal host', async () => {
    const capabilities = await parseCapabilities(Buffer.from(document));
    const [{drawing}] = await listServerLayers(
      capabilities,
      'https://public.test/ows',
    );
    expect(drawing).toMatchObject({
      definition: {url: 'https://public.test/ows'},
    });
  });

  it('decodes the encoding that the document declares', async () => {
    const text = document
      .replace('UTF-8', 'ISO-8859-1')
      .replace('Pipelines', 'Gewässer');
    const {layers} = await parseCapabilities(Buffer.from(text, 'latin1'));
    expect(layers[2].title).toBe('Gewässer');
  });

  it('refuses a document that is cut off anywhere', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(document.length - 1), async length => {
        await expect(
          parseCapabilities(Buffer.from(document.slice(0, length))),
        ).rejects.toThrow(UserError);
      }),
      {seed: 6},
    );
  });
});
