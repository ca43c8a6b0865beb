import type {Geometry} from '@/models/geometry';

import {createUnitFormat} from './createUnitFormat';
import {
  computeDistanceM,
  createCircle,
  expandBounds,
  findNearestPoint,
  measureGeometry,
  solveInverse,
} from './measurement';

const EQUATOR_DEGREE_M = (6_378_137 * Math.PI) / 180;
const ANNULUS: Geometry = {
  type: 'Polygon',
  coordinates: [
    createCircle([0, 0], 100).coordinates[0],
    createCircle([0, 0], 50).coordinates[0],
  ],
};

describe('measurement', () => {
  it('gives a westward bearing as 270°', () => {
    expect(solveInverse([1, 0], [0, 0])).toEqual({
      distanceM: expect.closeTo(EQUATOR_DEGREE_M, 6),
      bearingDeg: 270,
    });
  });

  it.each([0, 52, -84.9])(
    'measures a short step at latitude %d as the geodesic does',
    lat => {
      const from = [15, lat];
      const to = [15.00099, lat + 0.00099];
      expect(computeDistanceM(from, to)).toBeCloseTo(
        solveInverse(from, to).distanceM,
        6,
      );
    },
  );

  it('subtracts a hole that is wound like its outer ring', () => {
    expect(
      measureGeometry(ANNULUS).areaM2 / (Math.PI * (100 ** 2 - 50 ** 2)),
    ).toBeCloseTo(1, 3);
  });

  it('interpolates the nearest point of a line with its height', () => {
    const line: Geometry = {
      type: 'LineString',
      coordinates: [
        [0, 0, 10],
        [0.002, 0, 20],
      ],
    };
    expect(findNearestPoint(line, [0.001, 0.0001]).position).toEqual([
      0.001, 0, 15,
    ]);
  });

  it('finds no distance inside an area', () => {
    expect(
      findNearestPoint(ANNULUS, [75 / EQUATOR_DEGREE_M, 0.00001]).distanceM,
    ).toBe(0);
  });

  it('measures to the edge from inside a hole', () => {
    expect(findNearestPoint(ANNULUS, [0, 0]).distanceM).toBeCloseTo(50, 1);
  });

  it('expands bounds by at least the distance at high latitude', () => {
    const [, , east, north] = expandBounds([15, 78, 15, 78], 1000);
    expect(
      Math.min(
        computeDistanceM([15, 78], [east, 78]),
        computeDistanceM([15, 78], [15, north]),
      ),
    ).toBeGreaterThanOrEqual(1000);
  });
});

describe('createUnitFormat', () => {
  const formatNumber = (value: number, fractionDigitCount: number) =>
    value.toFixed(fractionDigitCount);
  const metric = createUnitFormat(
    {length: 'metre', area: 'hectare'},
    formatNumber,
  );
  const surveyFeet = createUnitFormat(
    {length: 'usSurveyFoot', area: 'acre'},
    formatNumber,
  );

  it.each([
    [metric.formatLength(1.5), '1.50 m'],
    [metric.formatLength(12_400), '12.40 km'],
    [metric.formatArea(14_200), '1.42 ha'],
    [metric.formatAccuracy(0.014), '1.4 cm'],
    [metric.formatBearing(359.97), '000.0°'],
    [surveyFeet.formatHeight(1200), '3937.00 ftUS'],
    [surveyFeet.formatArea(40_468.73), '10.00 ac'],
  ])('writes %s', (actual, expected) => expect(actual).toBe(expected));
});
