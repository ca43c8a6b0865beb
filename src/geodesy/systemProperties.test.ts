import type {Bounds} from '@/models/geometry';

import {isInsideArea} from './systemProperties';

const UTM_60S_AREA: Bounds = [174, -80, 180, 0];
const FIJI_AREA: Bounds = [176.81, -20.81, -178.15, -12.42];

it('extends the margin of an area across the antimeridian', () => {
  expect(isInsideArea(UTM_60S_AREA, [-179.9, -17], 1)).toBe(true);
});

it('finds a position in an area that crosses the antimeridian', () => {
  expect(isInsideArea(FIJI_AREA, [-179, -17])).toBe(true);
});

it('leaves the rest of the world outside such an area', () => {
  expect(isInsideArea(FIJI_AREA, [0, -17])).toBe(false);
});
