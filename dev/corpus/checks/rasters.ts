import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {copyFileSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';

import {createProject} from '@/database/projects';
import {readProjectSources} from '@/database/tileSources';
import {importFiles} from '@/formats/import/importFiles';
import type {Position} from '@/models/geometry';
import type {TileSource} from '@/models/tileSource';
import {readMbtilesTile} from '@/tiles/mbtiles/readMbtilesTile';
import {renderOverlayTile} from '@/tiles/overlays/renderOverlayTile';
import {TileFiles} from '@/tiles/TileFiles';
import type {TileManager} from '@/tiles/TileManager';

import {openTemporaryStorage} from '../../node/openTemporaryStorage';
import {
  listDiagonalNeighbours,
  QUADRANT_NAMES,
  readMapColors,
  readMapPixel,
} from '../../testing/tilePixels';
import type {CorpusCheck} from '../checkCorpus';

type TileReader = Pick<TileManager, 'getTile'>;

interface ExpectedMbtiles {
  tile_count_by_zoom: Record<string, number>;
  sample_tile: {z: number; x: number; xyz_y: number; sha256: string};
}

interface ExpectedOverlay {
  archive_member: string | null;
  color: string | null;
  bounds?: number[];
  quad?: Position[];
  rotation?: number;
}

interface ExpectedKml {
  note?: string;
  ground_overlays: ExpectedOverlay[];
}

/** Imports the file as the Import screen does, and hands its one raster source to `checkSource`. */
async function importRaster(
  corpusPath: string,
  checkSource: (tiles: TileReader, source: TileSource) => Promise<void>,
): Promise<void> {
  const context = await openTemporaryStorage();
  const {database, services} = context;
  const tileFiles = new TileFiles(services);
  try {
    const path = join(services.files.cacheDirectory, basename(corpusPath));
    copyFileSync(corpusPath, path);
    const {id} = await database.write(transaction =>
      createProject(transaction, 'Corpus'),
    );
    await importFiles(context, id, [path]);
    const {baseMaps, sourcesByLayerId} = await readProjectSources(database, id);
    const sources = [...baseMaps, ...Object.values(sourcesByLayerId)];
    assert.equal(sources.length, 1);
    const file = await tileFiles.openImportedFile(sources[0]);
    const skia = await services.graphics.loadSkia();
    const getTile: TileReader['getTile'] = ({definition}, z, x, y) =>
      definition.type === 'mbtiles'
        ? readMbtilesTile(file, {z, x, y})
        : renderOverlayTile(skia, file, {z, x, y});
    await checkSource({getTile}, sources[0]);
  } finally {
    await tileFiles.close();
    await context.dispose();
  }
}

function checkMbtiles(path: string, expected: ExpectedMbtiles): Promise<void> {
  return importRaster(path, async (tiles, source) => {
    const {z, x, xyz_y: y, sha256} = expected.sample_tile;
    const bytes = await tiles.getTile(source, z, x, y);
    assert.equal(createHash('sha256').update(bytes!).digest('hex'), sha256);
    const zooms = Object.keys(expected.tile_count_by_zoom).map(Number);
    assert.deepEqual(
      [source.minZoom, source.maxZoom],
      [Math.min(...zooms), Math.max(...zooms)],
    );
  });
}

function getCenter({quad, bounds = []}: ExpectedOverlay): Position {
  const corners = quad ?? [bounds.slice(0, 2), bounds.slice(2)];
  return [0, 1].map(
    axis =>
      corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length,
  );
}

/** The test images have four coloured quadrants. Turned by less than 45°, they keep their diagonals. */
function checkOverlay(
  path: string,
  {note, ground_overlays: [overlay]}: ExpectedKml,
): Promise<void> {
  return importRaster(path, async (tiles, source) => {
    for (const zoom of [source.maxZoom - 3, source.maxZoom]) {
      const positions = listDiagonalNeighbours(getCenter(overlay), zoom, 8);
      const [, , , alpha] = await readMapPixel(
        tiles,
        source,
        positions[0],
        zoom,
      );
      assert.equal(alpha, parseInt((overlay.color ?? 'ff').slice(0, 2), 16));
      if (note?.includes('quadrants')) {
        assert.deepEqual(
          await readMapColors(tiles, source, positions, zoom),
          QUADRANT_NAMES,
        );
      }
    }
  });
}

function readExpected<Expected>(directory: string): [string, Expected][] {
  return Object.entries(
    JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8')),
  );
}

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  const mbtilesDirectory = join(corpusDirectory, 'mbtiles');
  const kmlDirectory = join(corpusDirectory, 'kml');
  return [
    ...readExpected<ExpectedMbtiles>(mbtilesDirectory).map(
      ([name, expected]) => ({
        name,
        run: () => checkMbtiles(join(mbtilesDirectory, name), expected),
      }),
    ),
    ...readExpected<ExpectedKml>(kmlDirectory)
      .filter(([, expected]) => expected.ground_overlays[0]?.archive_member)
      .map(([name, expected]) => ({
        name,
        run: () => checkOverlay(join(kmlDirectory, name), expected),
      })),
  ];
}
