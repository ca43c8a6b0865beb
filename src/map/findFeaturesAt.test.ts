import type {TestFeature} from '../../dev/testing/createLayerWithFeatures';
import {createLayerWithFeatures} from '../../dev/testing/createLayerWithFeatures';
import {findFeaturesAt} from './findFeaturesAt';

function createSquare(radiusDeg: number): number[][] {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(corner => corner.map(sign => 10 + sign * radiusDeg));
}

async function findNames(features: TestFeature[]): Promise<string[]> {
  const {database, layer} = await createLayerWithFeatures(features);
  const found = await findFeaturesAt(database, layer.projectId, [10, 10], 20);
  return found.map(feature => feature.name);
}

it('lists a point before the area that it lies in', async () => {
  const names = await findNames([
    {name: 'Pole', geometry: {type: 'Point', coordinates: [10.0001, 10]}},
    {
      name: 'Stand',
      geometry: {type: 'Polygon', coordinates: [createSquare(0.01)]},
    },
  ]);
  expect(names).toEqual(['Pole', 'Stand']);
});

it('finds nothing in the middle of a hole', async () => {
  expect(
    await findNames([
      {
        geometry: {
          type: 'Polygon',
          coordinates: [createSquare(0.01), createSquare(0.005)],
        },
      },
    ]),
  ).toEqual([]);
});

it('finds a line among hundreds whose boxes cover the same point', async () => {
  const rings = Array.from({length: 200}, (_, index): TestFeature => ({
    geometry: {
      type: 'LineString',
      coordinates: createSquare(0.002 + index * 0.0002),
    },
  }));
  const line: TestFeature = {
    name: 'Path',
    geometry: {
      type: 'LineString',
      coordinates: [
        [9.999, 10],
        [10.001, 10],
      ],
    },
  };
  expect(await findNames([...rings, line])).toEqual(['Path']);
});
