import type {Position} from '@/models/geometry';
import {runSteps} from '@/models/steps';

import {createSquare} from '../../../dev/testing/buildShapefile';
import {groupRings} from './groupRings';

/** A circle of radius 100 around the origin, with enough vertices for several chains. */
function createLongRing(): Position[] {
  const vertexCount = 3000;
  const ring = Array.from({length: vertexCount}, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    return [100 * Math.cos(angleRad), 100 * Math.sin(angleRad)];
  });
  return [...ring, ring[0]];
}

it.each([
  [0, 98],
  [-69, -69],
  [98, 0],
])('takes a ring at %d, %d, just inside a long one, for its hole', (x, y) => {
  const rings = [createLongRing(), createSquare(x, y, 1)];
  expect(runSteps(groupRings(rings))).toEqual({
    type: 'Polygon',
    coordinates: rings,
  });
});

it('keeps a ring separate that is only inside the bounds of a long one', () => {
  const rings = [createLongRing(), createSquare(72, 72, 1)];
  expect(runSteps(groupRings(rings)).type).toBe('MultiPolygon');
});

it('makes an island in a hole a polygon of its own', () => {
  const [island, hole, outer] = [
    createSquare(2, 2, 1),
    createSquare(1, 1, 3),
    createSquare(0, 0, 5),
  ];
  expect(runSteps(groupRings([island, hole, outer]))).toEqual({
    type: 'MultiPolygon',
    coordinates: [[island], [outer, hole]],
  });
});
