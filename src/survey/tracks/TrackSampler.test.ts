import type {TrackInterval} from '@/models/track';

import {createMeasuredPosition} from '../../../dev/testing/createMeasuredPosition';
import {TrackSampler} from './TrackSampler';

const METRE_DEG = 1 / 111_319.490793;

/** Walks east at 1 m/s, and returns the sampled seconds by segment. */
function sampleWalk(seconds: number[], interval: TrackInterval): number[][] {
  const sampler = new TrackSampler();
  const points = seconds.flatMap(second =>
    sampler.addEpoch(
      createMeasuredPosition([second * METRE_DEG, 0], {
        timestamp: second * 1000,
      }),
      interval,
    ),
  );
  const segments: number[][] = [];
  for (const {startsSegment, observation} of points) {
    if (startsSegment) {
      segments.push([]);
    }
    segments[segments.length - 1].push(observation.timestamp / 1000);
  }
  return segments;
}

it('samples by time', () => {
  expect(sampleWalk([0, 1, 2, 3, 4], {type: 'time', seconds: 2})).toEqual([
    [0, 2, 4],
  ]);
});

it('samples by distance', () => {
  expect(
    sampleWalk([0, 1, 2, 3, 4, 5, 6], {type: 'distance', metres: 2.5}),
  ).toEqual([[0, 3, 6]]);
});

it('ends a segment at the last epoch before a gap', () => {
  expect(sampleWalk([0, 5, 7, 60, 65], {type: 'time', seconds: 5})).toEqual([
    [0, 5, 7],
    [60, 65],
  ]);
});

it('does not take a long interval for a gap', () => {
  expect(sampleWalk([0, 20, 40, 60], {type: 'time', seconds: 60})).toEqual([
    [0, 60],
  ]);
});
