import {parseGtx} from '@/geodesy/geoid/gtx';

import {createGtx} from '../../../dev/testing/createGtx';
import type {AntennaPosition, HeightSetup} from './reduceHeight';
import {reduceHeight} from './reduceHeight';

const GRID = parseGtx(
  createGtx([
    [45, 45],
    [45, 45],
  ]),
);

function reduceTestHeight(
  position: Partial<AntennaPosition>,
  setup: Partial<HeightSetup> = {},
) {
  return reduceHeight(
    {lon: 14.5, lat: 50.5, alt: 402, geoidSeparationM: 44, ...position},
    {antennaHeightM: 2, altitudeReference: null, geoidGrid: null, ...setup},
  );
}

it('subtracts the antenna height from both heights', () => {
  expect(reduceTestHeight({})).toMatchObject({
    seaLevelHeightM: 400,
    ellipsoidalHeightM: 444,
  });
});

it('replaces the receiver’s geoid with the grid', () => {
  expect(reduceTestHeight({}, {geoidGrid: GRID})).toEqual({
    seaLevelHeightM: 399,
    ellipsoidalHeightM: 444,
    geoidSeparationM: 45,
    source: 'grid',
  });
});

it('gives only the ellipsoidal height outside the grid', () => {
  expect(reduceTestHeight({lat: 52}, {geoidGrid: GRID})).toEqual({
    seaLevelHeightM: null,
    ellipsoidalHeightM: 444,
    geoidSeparationM: null,
    source: 'gridNotApplied',
  });
});

it('uses no other geoid in place of an unreadable grid', () => {
  expect(
    reduceTestHeight({}, {geoidGrid: 'unreadable'}).seaLevelHeightM,
  ).toBeNull();
});

it('converts an ellipsoidal altitude with EGM96', () => {
  // PROJ gives an undulation of 17.162 m at 0°, 0°.
  const height = reduceTestHeight(
    {lon: 0, lat: 0, geoidSeparationM: null},
    {altitudeReference: 'ellipsoidal'},
  );
  expect(height.seaLevelHeightM).toBeCloseTo(400 - 17.162, 2);
});

it('applies the grid instead of EGM96 to an ellipsoidal altitude', () => {
  const height = reduceTestHeight(
    {geoidSeparationM: 0},
    {altitudeReference: 'ellipsoidal', geoidGrid: GRID},
  );
  expect(height.seaLevelHeightM).toBe(355);
});

it('gives no height when the grid cannot replace the receiver’s geoid', () => {
  const height = reduceTestHeight(
    {geoidSeparationM: null},
    {altitudeReference: 'seaLevel', geoidGrid: GRID},
  );
  expect(height).toMatchObject({
    seaLevelHeightM: null,
    source: 'gridNotApplied',
  });
});

it('applies no second geoid to a sea-level altitude without a separation', () => {
  const height = reduceTestHeight(
    {geoidSeparationM: null},
    {altitudeReference: 'seaLevel'},
  );
  expect(height).toMatchObject({
    seaLevelHeightM: 400,
    ellipsoidalHeightM: null,
  });
});

it('prefers a separation to the stored reference', () => {
  const height = reduceTestHeight({}, {altitudeReference: 'ellipsoidal'});
  expect(height.seaLevelHeightM).toBe(400);
});

it.each([null, 0])(
  'gives no height for separation %s until the reference is known',
  geoidSeparationM => {
    expect(reduceTestHeight({geoidSeparationM})).toMatchObject({
      seaLevelHeightM: null,
      source: 'unknown',
    });
  },
);

it('leaves a missing altitude null', () => {
  expect(reduceTestHeight({alt: null}).seaLevelHeightM).toBeNull();
});
