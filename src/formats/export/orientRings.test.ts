import type {Position} from '@/models/geometry';
import {encodeWkb} from '@/models/wkb';
import {createWkbView, readPositions} from '@/models/wkbView';

import {orientRings} from './orientRings';

const CLOCKWISE_RING = [
  [0, 0, 1],
  [0, 1, 2],
  [1, 1],
  [1, 0, 4],
  [0, 0, 1],
];
const COUNTER_CLOCKWISE_RING = [...CLOCKWISE_RING].reverse();

function orient(
  coordinates: Position[][],
  outerDirection: Parameters<typeof orientRings>[1],
): Position[][] {
  const wkb = encodeWkb({type: 'Polygon', coordinates});
  const {sequences} = createWkbView(new DataView(wkb.buffer), wkb.byteOffset);
  orientRings(sequences, outerDirection);
  return sequences.map(readPositions);
}

it('reverses a hole that winds like its outer ring', () => {
  expect(orient([CLOCKWISE_RING, CLOCKWISE_RING], 'clockwise')).toEqual([
    CLOCKWISE_RING,
    COUNTER_CLOCKWISE_RING,
  ]);
});

it('reverses an outer ring that winds the other way', () => {
  expect(orient([CLOCKWISE_RING], 'counterClockwise')).toEqual([
    COUNTER_CLOCKWISE_RING,
  ]);
});
