import fc from 'fast-check';

import {createGtx} from '../../../dev/testing/createGtx';
import {interpolateUndulationM} from './geoidGrid';
import {parseGtx} from './gtx';

const GTX = createGtx([
  [40, 42, -88.8888],
  [44, 50, 46],
]);

it.each([
  ['the south-west node', 14, 50, 40],
  ['a node on the north edge', 14, 51, 44],
  ['the middle of a cell', 14.5, 50.5, 44],
  ['a cell with a missing node', 15.5, 50.5, null],
  ['a position west of the grid', 13.9, 50.5, null],
  ['a position north of the grid', 14.5, 51.1, null],
])('interpolates %s', (_name, lon, lat, expectedUndulationM) => {
  expect(interpolateUndulationM(parseGtx(GTX), lon, lat)).toBe(
    expectedUndulationM,
  );
});

it('reads a grid whose longitudes run from 0° to 360°', () => {
  const bytes = Buffer.from(GTX);
  bytes.writeDoubleBE(250, 8);
  expect(interpolateUndulationM(parseGtx(bytes), -109.5, 50)).toBe(41);
});

it('refuses a truncated file', () => {
  fc.assert(
    fc.property(fc.nat(GTX.length - 1), length => {
      expect(() => parseGtx(GTX.subarray(0, length))).toThrow('geoid.invalid');
    }),
    {seed: 1},
  );
});
