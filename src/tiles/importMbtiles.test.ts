import {readProjectSources} from '@/database/tileSources';

import type {TileTestContext} from '../../dev/testing/tileFixtures';
import {
  createTileBytes,
  createTileContext,
} from '../../dev/testing/tileFixtures';
import {importMbtiles} from './importMbtiles';

const TILE_BYTES = createTileBytes('north-east');

/** Writes a file with one tile, the north-east quarter of the world. */
async function writeMbtiles(
  {services}: TileTestContext,
  type: string,
  bytes = TILE_BYTES,
): Promise<string> {
  const path = `${services.files.documentsDirectory}/input.mbtiles`;
  const file = await services.sqlite.open(path);
  await file.execute(
    "CREATE TABLE metadata AS SELECT 'type' AS name, ? AS value",
    [type],
  );
  await file.execute(
    'CREATE TABLE tiles AS SELECT 1 AS zoom_level, 1 AS tile_column, 1 AS tile_row, ? AS tile_data',
    [bytes],
  );
  await file.close();
  return path;
}

it('makes a base layer the base map, with rows counted from the south', async () => {
  const context = await createTileContext();
  await importMbtiles(context, context.projectId, {
    path: await writeMbtiles(context, 'baselayer'),
    name: 'Ortho',
  });
  const {baseMap} = await readProjectSources(
    context.database,
    context.projectId,
  );
  expect(await context.tiles.getTile(baseMap!.source, 1, 1, 0)).toEqual(
    TILE_BYTES,
  );
});

it('makes an overlay a layer with the bounds of its tiles', async () => {
  const context = await createTileContext();
  const path = await writeMbtiles(context, 'overlay');
  const {layer} = await importMbtiles(context, context.projectId, {
    path,
    name: 'Lakes',
  });
  const {sourcesByLayerId} = await readProjectSources(
    context.database,
    context.projectId,
  );
  expect(sourcesByLayerId[layer!.id].bounds).toEqual([
    0,
    0,
    180,
    expect.closeTo(85.0511, 4),
  ]);
});

it('refuses vector tiles', async () => {
  const context = await createTileContext();
  const path = await writeMbtiles(
    context,
    'baselayer',
    new Uint8Array([0x1f, 0x8b, 8, 0]),
  );
  await expect(
    importMbtiles(context, context.projectId, {path, name: 'Streets'}),
  ).rejects.toThrow('noRasterTiles');
});

it('refuses a file that is not a database', async () => {
  const context = await createTileContext();
  const path = `${context.services.files.cacheDirectory}/photo.mbtiles`;
  await context.services.files.writeFile(path, TILE_BYTES);
  await expect(
    importMbtiles(context, context.projectId, {path, name: 'Photo'}),
  ).rejects.toThrow('notMbtiles');
});
