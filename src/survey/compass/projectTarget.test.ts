import {computeFocalLength, projectTarget} from './projectTarget';
import type {ScreenAxes} from './screenAxes';

const FACING_NORTH: ScreenAxes = {
  right: [1, 0, 0],
  top: [0, 0, 1],
  camera: [0, 1, 0],
};
const VIEW = {width: 400, height: 600, focalLength: 500, margin: 20};

it('centres a target that is straight ahead', () => {
  expect(projectTarget(FACING_NORTH, 0, VIEW)).toEqual({
    x: 200,
    y: 300,
    edgeAngleDeg: null,
  });
});

it('shifts a target by the focal length times the tangent of its angle', () => {
  expect(projectTarget(FACING_NORTH, 10, VIEW).x).toBeCloseTo(288.16);
});

it.each([
  {bearingDeg: 60, x: 380, edgeAngleDeg: 90},
  {bearingDeg: 300, x: 20, edgeAngleDeg: -90},
  {bearingDeg: 175, x: 380, edgeAngleDeg: 90},
  {bearingDeg: 185, x: 20, edgeAngleDeg: -90},
])('points from the edge at a target on $bearingDeg°', expected => {
  const placement = projectTarget(FACING_NORTH, expected.bearingDeg, VIEW);
  expect(placement.x).toBeCloseTo(expected.x);
  expect(placement.edgeAngleDeg).toBeCloseTo(expected.edgeAngleDeg);
});

it('points up while the camera looks at the ground', () => {
  const flat: ScreenAxes = {
    right: [1, 0, 0],
    top: [0, 1, 0],
    camera: [0, 0, -1],
  };
  expect(projectTarget(flat, 0, VIEW)).toEqual({
    x: 200,
    y: 20,
    edgeAngleDeg: 0,
  });
});

it('lengthens the focal length for a view that crops the long side', () => {
  expect(computeFocalLength({width: 300, height: 300}, 90, 4 / 3)).toBeCloseTo(
    200,
  );
});
