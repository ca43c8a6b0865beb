import {projectBounds} from '@/models/webMercator';

import {createTestViewport} from '../../dev/testing/mapImages';
import {
  computeMetersPerPoint,
  convertScreenToWorld,
  convertWorldToScreen,
  fitCamera,
  interpolateCamera,
  pivotCamera,
  projectPosition,
} from './camera';

const PIVOT = {x: 30, y: 170};
const EXPECTED_PIVOT = {
  x: expect.closeTo(PIVOT.x, 3),
  y: expect.closeTo(PIVOT.y, 3),
};

it('has the ground resolution of Web Mercator tiles', () => {
  // 156,543.03 m at zoom 0 on the equator, halved by each level and by a latitude of 60°.
  expect(computeMetersPerPoint(createTestViewport(10, [0, 60]))).toBeCloseTo(
    76.437,
    3,
  );
});

it('keeps the point under the fingers still while zooming and turning at zoom 22', () => {
  const viewport = createTestViewport(21, undefined, 40);
  const touchedPoint = convertScreenToWorld(viewport, PIVOT);
  const moved = {...viewport, ...pivotCamera(viewport, PIVOT, 1, 0.7)};
  expect(convertWorldToScreen(moved, touchedPoint)).toEqual(EXPECTED_PIVOT);
});

it('keeps the tapped point still half-way through a zoom animation', () => {
  const viewport = createTestViewport(15);
  const touchedPoint = convertScreenToWorld(viewport, PIVOT);
  const halfWay = interpolateCamera(
    viewport,
    pivotCamera(viewport, PIVOT, 1, 0),
    0.5,
  );
  expect(convertWorldToScreen({...viewport, ...halfWay}, touchedPoint)).toEqual(
    EXPECTED_PIVOT,
  );
});

it('centres fitted bounds in the area that the insets leave', () => {
  const size = {width: 400, height: 800};
  const camera = fitCamera(projectBounds([14, -1, 16, 1]), size, {bottom: 300});
  expect(
    convertWorldToScreen({...camera, ...size}, projectPosition([15, 0])),
  ).toEqual({x: expect.closeTo(200), y: expect.closeTo(250)});
});

it('fits a single point at a finite zoom', () => {
  expect(
    fitCamera(projectBounds([14, 50, 14, 50]), {width: 400, height: 800}).zoom,
  ).toBe(18);
});
