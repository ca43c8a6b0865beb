import type {Geometry, Position} from '@/models/geometry';
import type {LayerStyle} from '@/models/layerStyle';
import {encodeImage, renderImage} from '@/tiles/warpImages';

import {createNodePainter} from '../../../dev/node/createNodePainter';
import type {TestFeature} from '../../../dev/testing/createLayerWithFeatures';
import {createLayerWithFeatures} from '../../../dev/testing/createLayerWithFeatures';
import {
  createTestViewport,
  getPositionAt,
  NO_TILES,
  readColors,
  TEST_TILE_SOURCE,
} from '../../../dev/testing/mapImages';
import type {Viewport} from '../camera';
import type {MapShape} from '../types';
import type {Painter} from './Painter';
import type {TileReader} from './RasterTileCache';
import {renderMapImage} from './renderMapImage';

const BLUE = '#0000FF';
const RED = '#FF0000';

let painter: Painter;

beforeAll(async () => {
  painter = await createNodePainter();
});

async function renderFeatures(
  viewport: Viewport,
  features: TestFeature[],
  style?: Partial<LayerStyle>,
): Promise<string[][]> {
  const {database, layer} = await createLayerWithFeatures(features, style);
  const layers = [
    {opacity: 1, request: {layer, hiddenFolderIds: [], hiddenRowId: null}},
  ];
  const context = {sql: database, painter, pixelRatio: 1, tiles: NO_TILES};
  const {image} = await renderMapImage(context, viewport, {
    baseMap: null,
    layers,
    shapes: [],
  });
  return readColors(image);
}

/** Takes screen coordinates. */
function createRing(
  viewport: Viewport,
  left: number,
  top: number,
  right: number,
  bottom: number,
): Position[] {
  const corners = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ];
  return corners.map(([x, y]) => getPositionAt(viewport, x, y));
}

function createPoint(viewport: Viewport, x: number, y: number): Geometry {
  return {type: 'Point', coordinates: getPositionAt(viewport, x, y)};
}

function countColor(colors: string[][], color: string): number {
  return colors.flat().filter(candidate => candidate === color).length;
}

function countDarkPixels(colors: string[][]): number {
  return colors.flat().filter(color => /^#([0-5].){3}$/.test(color)).length;
}

it('leaves a hole empty, even one that winds like its outer ring', async () => {
  const viewport = createTestViewport(16);
  const coordinates = [
    createRing(viewport, 20, 20, 180, 180),
    createRing(viewport, 70, 70, 130, 130),
  ];
  const colors = await renderFeatures(viewport, [
    {geometry: {type: 'Polygon', coordinates}},
  ]);
  expect(colors[40][40]).toBe(BLUE);
  expect(colors[100][100]).not.toBe(BLUE);
});

it('draws the edge of a polygon 200 km wide within a point of its position at zoom 22', async () => {
  const viewport = createTestViewport(22);
  const coordinates = [createRing(viewport, 120, -4e6, 8e6, 4e6)];
  const colors = await renderFeatures(viewport, [
    {geometry: {type: 'Polygon', coordinates}},
  ]);
  // The stroke is 2 points wide, so it starts 1 point before the edge.
  expect(Math.abs(colors[100].indexOf(BLUE) - 119)).toBeLessThanOrEqual(1);
});

it('covers the area of features that are each smaller than a pixel', async () => {
  const viewport = createTestViewport(11);
  const features = Array.from({length: 1600}, (_, index): TestFeature => {
    const x = 80 + (index % 40);
    const y = 80 + Math.floor(index / 40);
    return {
      geometry: {
        type: 'Polygon',
        coordinates: [createRing(viewport, x + 0.1, y + 0.1, x + 0.9, y + 0.9)],
      },
    };
  });
  expect(countColor(await renderFeatures(viewport, features), BLUE)).toBe(
    40 * 40,
  );
});

it('fills the overlap of two polygons in a dense layer', async () => {
  const viewport = createTestViewport(16);
  const zigzag = Array.from({length: 5000}, (_, index) =>
    getPositionAt(viewport, index / 25, 190 + (index % 2) * 5),
  );
  const colors = await renderFeatures(viewport, [
    {geometry: {type: 'LineString', coordinates: zigzag}},
    {
      geometry: {
        type: 'Polygon',
        coordinates: [createRing(viewport, 20, 20, 120, 120)],
      },
    },
    {
      geometry: {
        type: 'Polygon',
        coordinates: [createRing(viewport, 80, 80, 180, 180).reverse()],
      },
    },
  ]);
  expect(colors[100][100]).toBe(BLUE);
});

it('colours a feature by the rule that matches its attribute', async () => {
  const viewport = createTestViewport(16);
  const colors = await renderFeatures(
    viewport,
    [
      {geometry: createPoint(viewport, 50, 100), attributes: {repair: true}},
      {geometry: createPoint(viewport, 100, 100), attributes: {repair: false}},
      {geometry: createPoint(viewport, 150, 100)},
    ],
    {
      colorRules: {
        type: 'value',
        fieldKey: 'repair',
        rules: [{value: true, color: RED}],
      },
    },
  );
  expect([colors[100][50], colors[100][100], colors[100][150]]).toEqual([
    RED,
    BLUE,
    BLUE,
  ]);
});

it("prefers a feature's own colour to the layer's", async () => {
  const viewport = createTestViewport(16);
  const colors = await renderFeatures(viewport, [
    {geometry: createPoint(viewport, 100, 100), color: RED},
  ]);
  expect(colors[100][100]).toBe(RED);
});

it('draws a feature from the far side of the antimeridian', async () => {
  const viewport = createTestViewport(16, [179.9995, -16.8]);
  const colors = await renderFeatures(viewport, [
    {geometry: {type: 'Point', coordinates: [-179.9995, -16.8]}},
  ]);
  // 0.001° is 46.6 points at zoom 16.
  expect(colors[100][146]).toBe(BLUE);
});

it('shows what lies to the east at the top when the bearing is 90°', async () => {
  const eastPoint = createPoint(createTestViewport(16), 160, 100);
  const colors = await renderFeatures(createTestViewport(16, undefined, 90), [
    {geometry: eastPoint},
  ]);
  expect(colors[40][100]).toBe(BLUE);
});

it('draws the label of only one of two features at the same position', async () => {
  const viewport = createTestViewport(16);
  const geometry = createPoint(viewport, 100, 100);
  const oneLabel = await renderFeatures(viewport, [{geometry, name: 'Żółw'}]);
  const twoLabels = await renderFeatures(viewport, [
    {geometry, name: 'Иванов'},
    {geometry, name: 'Żółw'},
  ]);
  expect(countDarkPixels(oneLabel)).toBeGreaterThan(30);
  expect(countDarkPixels(twoLabels)).toBe(countDarkPixels(oneLabel));
});

it.each([
  ['the Sahara', [3, 27], false],
  ['Siberia', [100, 62], false],
  ['Chukotka, east of the antimeridian', [-177, 67.3], false],
  ['Antarctica', [-100, -80], false],
  ['the Atlantic', [-43, 27], true],
  ['the Pacific', [-170, 27], true],
])(
  'tells land from sea in %s without a base map',
  async (_name, center, isSea) => {
    const color = (
      await renderFeatures(createTestViewport(5, center), [])
    )[100][100];
    const isBluish = color.slice(5) > color.slice(1, 3);
    expect(isBluish).toBe(isSea);
  },
);

it('scales a stored ancestor when a tile fails', async () => {
  const {database} = await createLayerWithFeatures([]);
  const redTile = encodeImage(
    renderImage(painter.skia, 256, 256, canvas =>
      canvas.clear(painter.skia.Color(RED)),
    ),
  );
  const tiles: TileReader = {
    getTile: () => Promise.reject(new Error('HTTP 503')),
    getCachedTile: async (_source, z) => (z === 13 ? redTile : null),
  };
  const {image} = await renderMapImage(
    {sql: database, painter, pixelRatio: 1, tiles},
    createTestViewport(17),
    {
      baseMap: {source: TEST_TILE_SOURCE, opacity: 1},
      layers: [],
      shapes: [],
    },
  );
  expect(countColor(readColors(image), RED)).toBe(200 * 200);
});

it('leaves no halo across the joint of two shapes', async () => {
  const {database} = await createLayerWithFeatures([]);
  const viewport = createTestViewport(16);
  const shapes = [20, 100].map((x): MapShape => ({
    id: String(x),
    geometry: {
      type: 'LineString',
      coordinates: [
        getPositionAt(viewport, x, 100),
        getPositionAt(viewport, x + 80, 100),
      ],
    },
    style: {color: RED, width: 4},
  }));
  const {image} = await renderMapImage(
    {sql: database, painter, pixelRatio: 1, tiles: NO_TILES},
    viewport,
    {baseMap: null, layers: [], shapes},
  );
  expect(new Set(readColors(image)[100].slice(90, 110))).toEqual(
    new Set([RED]),
  );
});
