import type {SkImage} from '@shopify/react-native-skia';

import type {Position} from '@/models/geometry';

import {createNodePainter} from '../../../dev/node/createNodePainter';
import type {TestFeature} from '../../../dev/testing/createLayerWithFeatures';
import {createLayerWithFeatures} from '../../../dev/testing/createLayerWithFeatures';
import {
  createTestViewport,
  getPositionAt,
  NO_TILES,
} from '../../../dev/testing/mapImages';
import type {Point} from '../camera';
import {getHaloOptions} from './drawRings';
import {createScaledSurface} from './images';
import type {Painter, PaintOptions} from './Painter';
import {renderMapImage} from './renderMapImage';

const BLUE = '#0000FF';
const VIEWPORT = createTestViewport(12);

let painter: Painter;

beforeAll(async () => {
  painter = await createNodePainter();
});

/** Returns whether each pixel is nearer to blue than to white, and disposes of `image`. */
function readBluePixels(image: SkImage): boolean[] {
  const bytes = image.readPixels() as Uint8Array;
  image.dispose();
  return Array.from(
    {length: bytes.length / 4},
    (_, index) => bytes[index * 4] < 128,
  );
}

async function renderLayer(
  rings: Point[][],
  isClosed: boolean,
  pixelRatio: number,
): Promise<boolean[]> {
  const features = rings.map((ring): TestFeature => {
    const positions: Position[] = ring.map(({x, y}) =>
      getPositionAt(VIEWPORT, x, y),
    );
    return {
      geometry: isClosed
        ? {type: 'Polygon', coordinates: [[...positions, positions[0]]]}
        : {type: 'LineString', coordinates: positions},
    };
  });
  const {database, layer} = await createLayerWithFeatures(features);
  const request = {layer, hiddenFolderIds: [], hiddenRowId: null};
  const {image} = await renderMapImage(
    {sql: database, painter, pixelRatio, tiles: NO_TILES},
    VIEWPORT,
    {baseMap: null, layers: [{opacity: 1, request}], shapes: []},
  );
  return readBluePixels(image);
}

/** Hands Skia every vertex, and draws with anti-aliasing and round joins. */
function renderUnsimplified(
  rings: Point[][],
  isClosed: boolean,
  pixelRatio: number,
  paints: PaintOptions[],
): boolean[] {
  const surface = createScaledSurface(painter.skia, VIEWPORT, pixelRatio);
  const canvas = surface.getCanvas();
  canvas.clear(painter.skia.Color('white'));
  const paths = rings.map(ring => painter.skia.Path.Polygon(ring, isClosed));
  for (const options of paints) {
    paths.forEach(path => canvas.drawPath(path, painter.getPaint(options)));
  }
  const image = surface.makeImageSnapshot();
  [surface, ...paths].forEach(object => object.dispose());
  return readBluePixels(image);
}

/** Returns the differing pixels as a fraction of the blue pixels of the unsimplified render. */
async function measureDifference(
  rings: Point[][],
  isClosed: boolean,
  pixelRatio: number,
  paints: PaintOptions[],
): Promise<number> {
  const actual = await renderLayer(rings, isClosed, pixelRatio);
  const expected = renderUnsimplified(rings, isClosed, pixelRatio, paints);
  const differingCount = actual.filter(
    (isBlue, index) => isBlue !== expected[index],
  ).length;
  return differingCount / expected.filter(Boolean).length;
}

function createLobedRing(
  center: Point,
  radius: number,
  lobeCount: number,
  vertexCount: number,
): Point[] {
  return Array.from({length: vertexCount}, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const distance = radius * (1 + (5 / 26) * Math.sin(lobeCount * angle));
    return {
      x: center.x + distance * Math.cos(angle),
      y: center.y + distance * Math.sin(angle),
    };
  });
}

const FULL_PAINTS = [{color: BLUE}, getHaloOptions(2), {color: BLUE, width: 2}];

it('draws a simplified outline with 98% of the pixels of the unsimplified one', async () => {
  const ring = createLobedRing({x: 100, y: 100}, 26, 7, 5000);
  expect(await measureDifference([ring], true, 1, FULL_PAINTS)).toBeLessThan(
    0.02,
  );
});

it('draws the corners and the halo of a parcel with 99% of the pixels', async () => {
  const ring = createLobedRing({x: 100, y: 100}, 40, 5, 13);
  expect(await measureDifference([ring], true, 3, FULL_PAINTS)).toBeLessThan(
    0.01,
  );
});

it('draws a dense layer of small polygons with 90% of the pixels', async () => {
  const rings = Array.from({length: 625}, (_, index) =>
    createLobedRing(
      {x: 4 + (index % 25) * 8, y: 4 + Math.floor(index / 25) * 8},
      3.4,
      3 + (index % 4),
      8 + (index % 16),
    ),
  );
  const paints = [{color: BLUE}, {color: BLUE, width: 1 / 3}];
  expect(await measureDifference(rings, true, 3, paints)).toBeLessThan(0.1);
});

it('draws a dense layer of thin lines with 90% of the pixels', async () => {
  const lines = Array.from({length: 30}, (_line, lineIndex) =>
    Array.from({length: 600}, (_vertex, index) => ({
      x: index * 0.4 - 20,
      y: 10 + lineIndex * 6 + 4 * Math.sin(index / 17 + lineIndex / 5),
    })),
  );
  const paints = [{color: BLUE, width: 1}];
  expect(await measureDifference(lines, false, 3, paints)).toBeLessThan(0.1);
});
