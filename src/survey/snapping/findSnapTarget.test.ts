import type {Geometry} from '@/models/geometry';

import {findSnapTarget} from './findSnapTarget';

// At the equator 0.00001° is about 1.1 m.
const CORNER = [0.000123456789012, 0, 412.36];
const PARCEL: Geometry = {
  type: 'Polygon',
  coordinates: [[CORNER, [0.001, 0, 413], [0.001, 0.001, 414], CORNER]],
};

it('copies the exact coordinate of a vertex', () => {
  expect(findSnapTarget([PARCEL], [0.00013, 0.00001], 3)).toEqual(CORNER);
});

it('prefers a vertex to a nearer edge', () => {
  expect(findSnapTarget([PARCEL], [0.00014, 0], 3)).toEqual(CORNER);
});

it('snaps to the foot of the perpendicular on an edge', () => {
  expect(findSnapTarget([PARCEL], [0.0005, -0.00001], 3)).toEqual([
    expect.closeTo(0.0005, 12),
    0,
  ]);
});

it('does not snap inside an area, away from its boundary', () => {
  expect(findSnapTarget([PARCEL], [0.0008, 0.0003], 3)).toBeNull();
});
