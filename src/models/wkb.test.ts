import fc from 'fast-check';

import type {Geometry} from './geometry';
import {decodeWkb} from './decodeWkb';
import {encodeWkb} from './wkb';

const RUN_OPTIONS = {seed: 2};

const listOf = <Item>(item: fc.Arbitrary<Item>) =>
  fc.array(item, {minLength: 1, maxLength: 4});
const position = fc.array(fc.double({noNaN: true}), {
  minLength: 2,
  maxLength: 3,
});
const simpleGeometry: fc.Arbitrary<Geometry> = fc.oneof(
  position.map(coordinates => ({type: 'Point' as const, coordinates})),
  listOf(position).map(coordinates => ({
    type: 'MultiPoint' as const,
    coordinates,
  })),
  listOf(position).map(coordinates => ({
    type: 'LineString' as const,
    coordinates,
  })),
  listOf(listOf(position)).map(coordinates => ({
    type: 'MultiLineString' as const,
    coordinates,
  })),
  listOf(listOf(position)).map(coordinates => ({
    type: 'Polygon' as const,
    coordinates,
  })),
  listOf(listOf(listOf(position))).map(coordinates => ({
    type: 'MultiPolygon' as const,
    coordinates,
  })),
);
const anyGeometry = fc.oneof(
  simpleGeometry,
  listOf(simpleGeometry).map((geometries): Geometry => ({
    type: 'GeometryCollection',
    geometries,
  })),
);

it('reads a big-endian point', () => {
  const bytes = Buffer.from(
    '000000000140000000000000004010000000000000',
    'hex',
  );
  expect(decodeWkb(bytes)).toEqual({type: 'Point', coordinates: [2, 4]});
});

it('returns every geometry unchanged, also where only some positions have a height', () => {
  fc.assert(
    fc.property(anyGeometry, geometry => {
      expect(decodeWkb(encodeWkb(geometry))).toEqual(geometry);
    }),
    RUN_OPTIONS,
  );
});

it('rejects truncated input', () => {
  fc.assert(
    fc.property(anyGeometry, fc.nat(), (geometry, cutIndex) => {
      const bytes = encodeWkb(geometry);
      expect(() =>
        decodeWkb(bytes.subarray(0, cutIndex % bytes.length)),
      ).toThrow();
    }),
    RUN_OPTIONS,
  );
});
