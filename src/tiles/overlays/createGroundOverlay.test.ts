import {listLayers} from '@/database/layers';
import {readProjectSources} from '@/database/tileSources';
import {solveDirect} from '@/geodesy/measurement';
import {createId} from '@/models/id';
import type {TileSource} from '@/models/tileSource';

import type {TileTestContext} from '../../../dev/testing/tileFixtures';
import {createTileContext} from '../../../dev/testing/tileFixtures';
import {
  listDiagonalNeighbours,
  QUADRANT_NAMES,
  readMapColors,
  readMapPixel,
} from '../../../dev/testing/tilePixels';
import {encodeImage, renderImage} from '../warpImages';
import type {GroundOverlayImage} from './createGroundOverlay';
import {createGroundOverlay} from './createGroundOverlay';

const CENTER = [15, 60];
/** About 1,115 m square. */
const PLACEMENT = {
  bounds: [14.99, 59.995, 15.01, 60.005],
  rotationDeg: 0,
} satisfies GroundOverlayImage['placement'];
const QUADRANT_COLORS = ['red', 'lime', 'blue', 'yellow'];

async function writeImage(
  {services: {files, graphics}}: TileTestContext,
  {size = 64, colors = QUADRANT_COLORS} = {},
): Promise<string> {
  const skia = await graphics.loadSkia();
  const half = size / 2;
  const image = renderImage(skia, size, size, canvas =>
    colors.forEach((color, index) => {
      const paint = skia.Paint();
      paint.setColor(skia.Color(color));
      canvas.drawRect(
        skia.XYWHRect((index % 2) * half, (index >> 1) * half, half, half),
        paint,
      );
    }),
  );
  const path = `${files.cacheDirectory}/${createId()}`;
  await files.writeFile(path, encodeImage(image));
  return path;
}

async function addOverlay(
  context: TileTestContext,
  ...images: (Partial<GroundOverlayImage> & {path: string})[]
): Promise<TileSource> {
  const layer = await createGroundOverlay(context, context.projectId, {
    layer: {name: 'Site plan'},
    images: images.map(image => ({
      placement: PLACEMENT,
      drawOrder: 0,
      opacity: 1,
      minLodPixels: null,
      ...image,
    })),
  });
  const sources = await readProjectSources(context.database, context.projectId);
  return sources.sourcesByLayerId[layer.id];
}

it('rotates an overlay counter-clockwise about its centre', async () => {
  const context = await createTileContext();
  const path = await writeImage(context, {size: 512});
  const source = await addOverlay(context, {
    path,
    placement: {...PLACEMENT, rotationDeg: 30},
  });
  // The line between red and green pointed north, and now points to 330°. The corners are 788 m away.
  const positions = [
    solveDirect(CENTER, 328, 400),
    solveDirect(CENTER, 332, 400),
    solveDirect(CENTER, 15, 770),
    solveDirect(CENTER, 15, 810),
    solveDirect(CENTER, 60, 580),
  ];
  expect(await readMapColors(context.tiles, source, positions, 15)).toEqual([
    'red',
    'green',
    'green',
    'none',
    'none',
  ]);
});

it('puts the corners of an image at those of a LatLonQuad', async () => {
  const context = await createTileContext();
  const quad = [
    [8.5, 47.3],
    [8.56, 47.31],
    [8.55, 47.35],
    [8.51, 47.34],
  ];
  const source = await addOverlay(context, {
    path: await writeImage(context, {size: 512}),
    placement: {quad},
  });
  const nearCorners = [
    [8.502, 47.302],
    [8.558, 47.311],
    [8.549, 47.348],
    [8.512, 47.339],
    [8.502, 47.339],
  ];
  expect(await readMapColors(context.tiles, source, nearCorners, 13)).toEqual([
    'blue',
    'yellow',
    'green',
    'red',
    'none',
  ]);
});

it('draws an overlay on both sides of the antimeridian', async () => {
  const context = await createTileContext();
  const placement = {
    bounds: [179, -18, -179, -16],
    rotationDeg: 0,
  } satisfies GroundOverlayImage['placement'];
  const source = await addOverlay(context, {
    path: await writeImage(context),
    placement,
  });
  expect(
    await readMapColors(
      context.tiles,
      source,
      [
        [179.5, -16.5],
        [-179.5, -16.5],
      ],
      5,
    ),
  ).toEqual(['red', 'green']);
});

it("applies the image's opacity", async () => {
  const context = await createTileContext();
  const source = await addOverlay(context, {
    path: await writeImage(context),
    opacity: 0.6,
  });
  expect(
    await readMapPixel(context.tiles, source, [14.995, 60.002], 12),
  ).toEqual([255, 0, 0, 153]);
});

it("shows a super-overlay's detail only from its level of detail", async () => {
  const context = await createTileContext();
  const source = await addOverlay(
    context,
    {
      path: await writeImage(context, {size: 256, colors: ['red']}),
      minLodPixels: 128,
    },
    {
      path: await writeImage(context, {size: 256, colors: ['blue']}),
      placement: {bounds: [14.99, 60, 15, 60.005], rotationDeg: 0},
      drawOrder: 1,
      minLodPixels: 128,
    },
  );
  const readColor = (zoom: number) =>
    readMapColors(context.tiles, source, [[14.9925, 60.004]], zoom);
  expect([await readColor(12), await readColor(15)]).toEqual([
    ['red'],
    ['blue'],
  ]);
});

it('draws an image that was cut into pieces at every zoom', async () => {
  const context = await createTileContext();
  const source = await addOverlay(context, {
    path: await writeImage(context, {size: 1100}),
  });
  for (let zoom = 12; zoom <= 17; zoom++) {
    const positions = listDiagonalNeighbours(CENTER, zoom, 3);
    expect(await readMapColors(context.tiles, source, positions, zoom)).toEqual(
      QUADRANT_NAMES,
    );
  }
});

it('adds no layer for a damaged image', async () => {
  const context = await createTileContext();
  const path = `${context.services.files.cacheDirectory}/damaged.png`;
  await context.services.files.writeFile(path, new Uint8Array(100));
  await expect(addOverlay(context, {path})).rejects.toThrow('damagedImage');
  expect(await listLayers(context.database, context.projectId)).toEqual([]);
});
