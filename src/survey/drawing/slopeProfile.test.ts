import {computeProfile, computeSlopePercent} from './slopeProfile';

// One degree of the equator is 2π × 6,378,137 m / 360.
const HUNDRED_METRES_DEG = 100 / 111_319.490793;

it('divides the rise by the horizontal distance', () => {
  expect(
    computeSlopePercent([0, 0, 400], [HUNDRED_METRES_DEG, 0, 388]),
  ).toBeCloseTo(-12, 6);
});

it('gives no slope on either side of a missing height', () => {
  const profile = computeProfile([
    [0, 0, 400],
    [HUNDRED_METRES_DEG, 0],
    [2 * HUNDRED_METRES_DEG, 0, 410],
  ]);
  expect(profile.map(point => point.slopePercent)).toEqual([null, null, null]);
});

it('treats a height of 0 as a height', () => {
  expect(
    computeSlopePercent([0, 0, 0], [HUNDRED_METRES_DEG, 0, 5]),
  ).toBeCloseTo(5, 6);
});
