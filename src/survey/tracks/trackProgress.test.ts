import type {Position} from '@/models/geometry';

import {createMeasuredPosition} from '../../../dev/testing/createMeasuredPosition';
import {addTrackPoint, EMPTY_PROGRESS} from './trackProgress';

const METRE_DEG = 1 / 111_319.490793;

function measureSegments(...segments: Position[][]) {
  return segments
    .flatMap(positions =>
      positions.map((position, index) => ({
        ...createMeasuredPosition(position, {verticalAccuracyM: 3}),
        startsSegment: index === 0,
      })),
    )
    .reduce(addTrackPoint, EMPTY_PROGRESS);
}

function measureAscentM(heightsM: number[]): number | null {
  return measureSegments(heightsM.map(heightM => [0, 0, heightM])).ascentM;
}

it('leaves a gap out of the distance', () => {
  const {distanceM} = measureSegments(
    [
      [0, 0],
      [10 * METRE_DEG, 0],
    ],
    [
      [500 * METRE_DEG, 0],
      [520 * METRE_DEG, 0],
    ],
  );
  expect(distanceM).toBeCloseTo(30, 5);
});

it('measures the whole of a long track', () => {
  const positions = Array.from({length: 501}, (_, index) => [
    index * METRE_DEG,
    0,
  ]);
  expect(measureSegments(positions).distanceM).toBeCloseTo(500, 4);
});

it('adds up climbs and ignores descents', () => {
  expect(measureAscentM([100, 110, 104, 109])).toBe(15);
});

it('ignores noise within the vertical accuracy', () => {
  expect(measureAscentM([100, 102, 99, 101, 100])).toBe(0);
});

it('has no ascent without heights', () => {
  expect(
    measureSegments([
      [0, 0],
      [METRE_DEG, 0],
    ]).ascentM,
  ).toBeNull();
});
