import fc from 'fast-check';

import {
  computeDistanceM,
  solveDirect,
  solveInverse,
} from '@/geodesy/measurement';

import {computeModelField} from '../compass/magneticField';
import {convertToTrueBearingDeg} from './convertToTrueBearing';
import {intersectBearings, intersectDistances} from './intersections';
import {parseBearingDeg} from './offsetForm';

const FIRST = [15.0181, 52.4612];
const SECOND = solveDirect(FIRST, 90, 40);
const MILLIMETRE_M = 0.001;

const createRange = (min: number, max: number) =>
  fc.double({min, max, noNaN: true});

/** Two bases and a point to the right of their baseline. */
const triangleArbitrary = fc
  .record({
    lon: createRange(-180, 180),
    lat: createRange(-80, 80),
    bearingDeg: createRange(0, 360),
    baselineM: createRange(1, 10_000),
    angleDeg: createRange(10, 170),
    lengthRatio: createRange(0.1, 1),
  })
  .map(({lon, lat, bearingDeg, baselineM, angleDeg, lengthRatio}) => ({
    bases: [[lon, lat], solveDirect([lon, lat], bearingDeg, baselineM)],
    expected: solveDirect(
      [lon, lat],
      bearingDeg + angleDeg,
      baselineM * lengthRatio,
    ),
  }));

describe('intersectDistances', () => {
  const intersect = (firstM: number, secondM: number, side: 'left' | 'right') =>
    intersectDistances(
      {position: FIRST, distanceM: firstM},
      {position: SECOND, distanceM: secondM},
      side,
    );

  it('recovers any point from its geodesic distances to 1 mm', () => {
    fc.assert(
      fc.property(triangleArbitrary, ({bases, expected}) => {
        const [first, second] = bases.map(position => ({
          position,
          ...solveInverse(position, expected),
        }));
        expect(
          computeDistanceM(
            intersectDistances(first, second, 'right'),
            expected,
          ),
        ).toBeLessThan(MILLIMETRE_M);
      }),
      {seed: 7},
    );
  });

  it('puts the left solution of a 3-4-5 triangle due north of an eastward baseline', () => {
    expect(
      computeDistanceM(intersect(30, 50, 'left'), solveDirect(FIRST, 0, 30)),
    ).toBeLessThan(MILLIMETRE_M);
  });

  it('finds a point on the baseline', () => {
    expect(
      computeDistanceM(intersect(15, 25, 'left'), solveDirect(FIRST, 90, 15)),
    ).toBeLessThan(MILLIMETRE_M);
  });

  it.each([
    [10, 20],
    [100, 20],
  ])('refuses %d m and %d m from bases 40 m apart', (firstM, secondM) => {
    expect(() => intersect(firstM, secondM, 'left')).toThrow(
      'distancesDoNotMeet',
    );
  });

  it('refuses two bases at the same position', () => {
    const circle = {position: FIRST, distanceM: 5};
    expect(() => intersectDistances(circle, circle, 'left')).toThrow(
      'sameBase',
    );
  });
});

describe('intersectBearings', () => {
  it('recovers any point from its geodesic bearings to 1 mm', () => {
    fc.assert(
      fc.property(triangleArbitrary, ({bases, expected}) => {
        const [first, second] = bases.map(position => ({
          position,
          ...solveInverse(position, expected),
        }));
        expect(
          computeDistanceM(intersectBearings(first, second), expected),
        ).toBeLessThan(MILLIMETRE_M);
      }),
      {seed: 7},
    );
  });

  it.each([
    {name: 'parallel', firstDeg: 0, secondDeg: 0},
    {name: 'diverging', firstDeg: 340, secondDeg: 20},
    {name: 'on opposite sides', firstDeg: 45, secondDeg: 225},
  ])('refuses bearings that are $name', ({firstDeg, secondDeg}) => {
    expect(() =>
      intersectBearings(
        {position: FIRST, bearingDeg: firstDeg},
        {position: SECOND, bearingDeg: secondDeg},
      ),
    ).toThrow('bearingsDoNotMeet');
  });
});

describe('convertToTrueBearingDeg', () => {
  it('adds the convergence to a grid bearing', () => {
    // PROJ gives a meridian convergence of 1.532348° here.
    expect(
      convertToTrueBearingDeg(90, 'grid', [17, 50], {format: 'utm'}),
    ).toBeCloseTo(91.5323, 3);
  });

  it('adds the declination to a magnetic bearing', () => {
    expect(
      convertToTrueBearingDeg(90, 'magnetic', FIRST, {format: 'utm'}),
    ).toBeCloseTo(90 + computeModelField(FIRST).declinationDeg, 1);
  });

  it('refuses a grid bearing in a project without a grid', () => {
    expect(() =>
      convertToTrueBearingDeg(90, 'grid', FIRST, {format: 'dms'}),
    ).toThrow('noGrid');
  });
});

it.each([
  ['217,5', 217.5],
  ['38 15 00', 38.25],
  ['361', null],
  ['-1', null],
  ['45E', null],
  ['', null],
])('parses the bearing "%s" as %s', (text, expectedDeg) => {
  expect(parseBearingDeg(text)).toBe(expectedDeg);
});
