import fc from 'fast-check';

import {importTestFiles} from '../../../dev/testing/importTestFiles';
import {FeatureSplitter} from './FeatureSplitter';

const POINT = {type: 'Point', coordinates: [1, 2]};

function createFeature(properties: object, geometry: object | null = POINT) {
  return {type: 'Feature', properties, geometry};
}

function importCollection(features: object[], members = {}) {
  return importTestFiles({
    'a.json': JSON.stringify({type: 'FeatureCollection', features, ...members}),
  });
}

describe('FeatureSplitter', () => {
  const features = fc.array(
    fc
      .dictionary(
        fc.string(),
        fc.string({
          unit: fc.constantFrom('{', '}', '"', '\\', 'features', 'ż'),
        }),
      )
      .map(createFeature),
    {maxLength: 4},
  );

  it('finds the same features wherever the text is split', () => {
    fc.assert(
      fc.property(features, fc.nat(), (expected, position) => {
        const text = JSON.stringify(
          {bbox: [1, 2], features: expected, crs: {a: {}}},
          null,
          1,
        );
        const index = position % text.length;
        const splitter = new FeatureSplitter();
        const items = [
          ...splitter.write(text.slice(0, index)),
          ...splitter.write(text.slice(index)),
        ];
        expect(items.slice(0, -1)).toEqual(expected);
      }),
      {seed: 1},
    );
  });

  it('rejects every truncation', () => {
    fc.assert(
      fc.property(features, fc.nat(), (members, position) => {
        const text = JSON.stringify({features: members});
        const splitter = new FeatureSplitter();
        splitter.write(text.slice(0, 1 + (position % (text.length - 1))));
        expect(() => splitter.close()).toThrow('jsonSyntax');
      }),
      {seed: 1},
    );
  });
});

describe('GeoJSON import', () => {
  it('reads one feature per line', async () => {
    const line = JSON.stringify(createFeature({}));
    expect(
      (await importTestFiles({'a.geojsonl': `${line}\n${line}\n`})).features,
    ).toHaveLength(2);
  });

  it('follows a crs member that comes after the features', async () => {
    const crs = {
      type: 'name',
      properties: {name: 'urn:ogc:def:crs:EPSG::32633'},
    };
    const {features} = await importCollection(
      [createFeature({}, {type: 'Point', coordinates: [500000, 0]})],
      {crs},
    );
    expect(features[0].geometry).toMatchObject({
      coordinates: [expect.closeTo(15, 9), expect.closeTo(0, 9)],
    });
  });

  it('asks for the system of grid coordinates without a crs member', async () => {
    const feature = createFeature(
      {},
      {type: 'Point', coordinates: [500000, 5812345]},
    );
    await expect(importCollection([feature])).rejects.toThrow('systemMismatch');
  });

  it('makes a property text when its values differ in type', async () => {
    const {features} = await importCollection(
      [1.5, true, 'a', {b: [1]}].map(value => createFeature({value})),
    );
    expect(features.map(({values}) => values.value)).toEqual([
      '1.5',
      'true',
      'a',
      '{"b":[1]}',
    ]);
  });

  it('keeps every digit of a long integer', async () => {
    const {features} = await importTestFiles({
      'a.json':
        '{"type":"Feature","geometry":null,"properties":{"osm":9007199254740993}}',
    });
    expect(features[0].values.osm).toBe('9007199254740993');
  });

  it("reads Python's NaN as an unanswered value", async () => {
    const {features} = await importTestFiles({
      'a.json':
        '{"type":"Feature","geometry":null,"properties":{"a": NaN,"b":": NaN,"}}',
    });
    expect(features[0].values).toEqual({a: null, b: ': NaN,'});
  });

  it('reports a feature whose coordinates do not match its type', async () => {
    const {summary} = await importCollection([
      createFeature({}),
      createFeature({}, {...POINT, type: 'Polygon'}),
    ]);
    expect(summary.problems).toMatchObject([
      {reason: 'damagedGeometry', items: ['2']},
    ]);
  });

  it('refuses JSON that is not GeoJSON', async () => {
    await expect(importTestFiles({'a.json': '{"version": 1}'})).rejects.toThrow(
      'notGeoJson',
    );
  });
});

it('skips a geometry in another coordinate system than the file', async () => {
  const createPoint = (name: string) =>
    createFeature({}, {...POINT, crs: {type: 'name', properties: {name}}});
  const {summary} = await importCollection([
    createPoint('EPSG:4326'),
    createPoint('EPSG:3857'),
  ]);
  expect(summary.problems).toMatchObject([
    {reason: 'damagedGeometry', items: ['2']},
  ]);
});
