import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';

import type {Position} from '@/models/geometry';
import {readProjectSources} from '@/database/tileSources';
import {importMbtiles} from '@/tiles/importMbtiles';
import {getTileFilePath} from '@/tiles/TileFiles';

import {
  addTestService,
  createTileContext,
  runDownload,
} from '../testing/tileFixtures';
import {listDiagonalNeighbours, readMapColors} from '../testing/tilePixels';

const MAP_FILE = `MAP EXTENT 495000 5535000 505000 5545000 PROJECTION "init=epsg:32633" END
  WEB METADATA "wms_enable_request" "*" "wms_srs" "EPSG:3857 EPSG:4326" END END
  LAYER NAME "ortho" TYPE RASTER STATUS ON DATA "ortho.tif" PROJECTION "init=epsg:32633" END END END`;

/** The colours around the north-west corner of the green raster. */
const CORNER_COLORS = ['none', 'none', 'none', 'green'];

const directory = mkdtempSync(join(tmpdir(), 'backsight-mapproxy-'));
const processGroupIds: number[] = [];
const serverUrls: Record<string, string> = {};
let corner: Position;

function runTool(command: string, input?: string): string {
  const [name, ...parameters] = command.split(' ');
  return execFileSync(name, parameters, {
    cwd: directory,
    input,
    encoding: 'utf8',
  });
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitForServer(url: string): Promise<string> {
  const deadline = Date.now() + 60_000;
  while ((await Promise.allSettled([fetch(url)]))[0].status === 'rejected') {
    if (Date.now() > deadline) {
      throw new Error(`MapProxy did not start at ${url}`);
    }
    await setTimeout(200);
  }
  return url;
}

/** Starts a MapProxy that offers the raster only in `crs`. */
async function startMapProxy(crs: string, grid: object): Promise<string> {
  const port = await findFreePort();
  const configuration = {
    services: {wms: {srs: [crs]}, wmts: {kvp: true, restful: true}},
    layers: [{name: 'ortho', title: 'Ortho', sources: ['tiles']}],
    grids: {tileGrid: grid},
    caches: {
      tiles: {
        grids: ['tileGrid'],
        sources: ['raster'],
        disable_storage: true,
        meta_size: [1, 1],
      },
    },
    sources: {
      raster: {
        type: 'mapserver',
        req: {layers: 'ortho', map: 'ortho.map', transparent: true},
        mapserver: {binary: runTool('which mapserv').trim(), working_dir: '.'},
      },
    },
  };
  writeFileSync(join(directory, `${port}.yaml`), JSON.stringify(configuration));
  const server = spawn(
    'mapproxy-util',
    ['serve-develop', '-b', `127.0.0.1:${port}`, `${port}.yaml`],
    {
      cwd: directory,
      detached: true,
      stdio: 'ignore',
      env: {
        ...process.env,
        MAPSERVER_CONFIG_FILE: join(directory, 'mapserver.conf'),
      },
    },
  );
  processGroupIds.push(server.pid!);
  return waitForServer(`http://127.0.0.1:${port}`);
}

beforeAll(async () => {
  runTool(
    'gdal_create -of GTiff -outsize 512 512 -bands 3 -burn 40 -burn 160 -burn 90 -a_srs EPSG:32633 -a_ullr 495000 5545000 505000 5535000 ortho.tif',
  );
  corner = runTool(
    'gdaltransform -s_srs EPSG:32633 -t_srs EPSG:4326 -output_xy',
    '495000 5545000',
  )
    .split(' ')
    .map(Number);
  writeFileSync(join(directory, 'ortho.map'), MAP_FILE);
  writeFileSync(
    join(directory, 'mapserver.conf'),
    'CONFIG ENV MS_MAP_PATTERN "ortho.map$" END END',
  );
  serverUrls['EPSG:3857'] = await startMapProxy('EPSG:3857', {
    base: 'GLOBAL_WEBMERCATOR',
  });
  serverUrls['EPSG:4326'] = await startMapProxy('EPSG:4326', {
    base: 'GLOBAL_GEODETIC',
    origin: 'nw',
  });
});

afterAll(() => {
  // MapProxy forks, so its whole process group is stopped.
  processGroupIds.forEach(id => process.kill(-id));
  rmSync(directory, {recursive: true});
});

describe.each(['EPSG:3857', 'EPSG:4326'])('MapProxy in %s', crs => {
  it.each([
    '/service?VERSION=1.1.1',
    '/service?VERSION=1.3.0',
    '/service?SERVICE=WMTS',
    '/wmts/1.0.0/WMTSCapabilities.xml',
  ])('is drawn in the right position from %s', async path => {
    const context = await createTileContext();
    const source = await addTestService(
      context,
      serverUrls[crs] + path,
      'ortho',
    );
    for (const zoom of [9, 13]) {
      const positions = listDiagonalNeighbours(corner, zoom, 4);
      expect(
        await readMapColors(context.tiles, source, positions, zoom),
      ).toEqual(CORNER_COLORS);
    }
  });
});

it('downloads an MBTiles file that GDAL reads in the right position', async () => {
  const context = await createTileContext();
  const source = await addTestService(
    context,
    `${serverUrls['EPSG:3857']}/service`,
    'ortho',
  );
  const [west, north] = corner;
  await runDownload(
    context,
    source,
    [west - 0.01, north - 0.01, west + 0.01, north + 0.01],
    12,
  );
  await context.tiles.stop();
  const path = getTileFilePath(context.services.files, source.id);
  const [outside, , , inside] = listDiagonalNeighbours(corner, 12, 3).map(
    position =>
      runTool(`gdallocationinfo -valonly -wgs84 ${path} ${position.join(' ')}`)
        .trim()
        .split('\n')
        .map(Number),
  );
  expect([outside[3], inside]).toEqual([0, [40, 160, 90, 255]]);
});

it('imports an MBTiles file that GDAL wrote', async () => {
  const context = await createTileContext();
  const path = `${context.services.files.cacheDirectory}/ortho.mbtiles`;
  runTool(`gdal_translate -q -of MBTiles ortho.tif ${path}`);
  await importMbtiles(context, context.projectId, {
    path,
    name: 'Ortho',
    role: 'baseMap',
  });
  const {source} = (
    await readProjectSources(context.database, context.projectId)
  ).baseMap!;
  const positions = listDiagonalNeighbours(corner, source.maxZoom, 3);
  expect(
    await readMapColors(context.tiles, source, positions, source.maxZoom),
  ).toEqual(CORNER_COLORS);
});
