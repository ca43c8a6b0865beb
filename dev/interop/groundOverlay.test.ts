import {execFileSync} from 'node:child_process';

import {readProjectSources} from '@/database/tileSources';
import {createGroundOverlay} from '@/tiles/overlays/createGroundOverlay';

import {createTileContext} from '../testing/tileFixtures';
import {readMapColors} from '../testing/tilePixels';

/** The decoded image takes 256 MB. A second full-size copy would pass this limit. */
const MAX_HEAP_BYTE_COUNT = 500e6;

it('imports and draws an 8,000-pixel image with one decoded copy in memory', async () => {
  const context = await createTileContext();
  const path = `${context.services.files.cacheDirectory}/ortho.jpg`;
  execFileSync('gdal_create', [
    ...'-of JPEG -outsize 8000 8000 -bands 3 -burn 0 -burn 255 -burn 0'.split(
      ' ',
    ),
    path,
  ]);
  const layer = await createGroundOverlay(context, context.projectId, {
    layer: {name: 'Orthophoto'},
    images: [
      {
        path,
        placement: {bounds: [14.99, 59.995, 15.01, 60.005], rotationDeg: 0},
        drawOrder: 0,
        opacity: 1,
        minLodPixels: null,
      },
    ],
  });
  const {sourcesByLayerId} = await readProjectSources(
    context.database,
    context.projectId,
  );
  const corners = [
    [14.9905, 60.0045],
    [15.0095, 59.9955],
  ];
  for (const zoom of [13, 17, 20]) {
    expect(
      await readMapColors(
        context.tiles,
        sourcesByLayerId[layer.id],
        corners,
        zoom,
      ),
    ).toEqual(['green', 'green']);
  }
  // WebAssembly memory never shrinks, so its size is Skia's peak.
  const allocation = globalThis.CanvasKit.Malloc(Uint8Array, 1);
  expect(allocation.toTypedArray().buffer.byteLength).toBeLessThan(
    MAX_HEAP_BYTE_COUNT,
  );
});
