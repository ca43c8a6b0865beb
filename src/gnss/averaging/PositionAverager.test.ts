import type {Position} from '@/models/geometry';
import type {Observation} from '@/models/observation';

import {createMeasuredPosition} from '../../../dev/testing/createMeasuredPosition';
import type {CaptureRequirements} from '../captureRequirements';
import {PositionAverager} from './PositionAverager';

type Sample = [Position, Partial<Observation>?];

const NO_REQUIREMENTS = {minimumQuality: null, requiredAccuracyM: null};
const FIXED: Sample = [[14, 50, 400]];
const FLOAT: Sample = [[14.00001, 50, 401], {quality: 'float'}];

function repeatSamples(count: number, ...samples: Sample[]): Sample[] {
  return Array.from({length: count}, () => samples).flat();
}

function summarizeSamples(
  samples: Sample[],
  requirements: CaptureRequirements = NO_REQUIREMENTS,
) {
  const averager = new PositionAverager(requirements);
  samples.forEach(([position, overrides], timestamp) =>
    averager.add(createMeasuredPosition(position, {timestamp, ...overrides})),
  );
  const {mean, excludedCount} = averager.summarize();
  return {position: mean?.position, ...mean?.observation, excludedCount};
}

it('gives the mean of the samples', () => {
  const {position} = summarizeSamples(
    repeatSamples(15, [[14, 50, 400]], [[14.000002, 50.000004, 400.1]]),
  );
  expect(position).toEqual(
    [14.000001, 50.000002, 400.05].map(value => expect.closeTo(value, 9)),
  );
});

it('gives sample standard deviations', () => {
  // At the equator 0.000001° is 0.11132 m east and 0.11057 m north.
  const summary = summarizeSamples(
    repeatSamples(15, [[-1e-6, -1e-6, 9.95]], [[1e-6, 1e-6, 10.05]]),
  );
  const besselFactor = Math.sqrt(30 / 29);
  expect(summary).toMatchObject({
    sampleCount: 30,
    horizontalStdDevM: expect.closeTo(0.1569 * besselFactor, 4),
    verticalStdDevM: expect.closeTo(0.05 * besselFactor, 6),
  });
});

it('averages across the antimeridian', () => {
  const {position} = summarizeSamples(
    repeatSamples(5, [[179.999999, -16.8]], [[-179.999997, -16.8]]),
  );
  expect(position).toEqual([expect.closeTo(-179.999999, 9), -16.8]);
});

it('counts a repeated epoch once', () => {
  const samples = repeatSamples(3, [[14, 50], {timestamp: 1}]);
  expect(summarizeSamples(samples).sampleCount).toBe(1);
});

it('drops samples of quality none', () => {
  const samples = repeatSamples(10, FIXED, [[0, 0], {quality: 'none'}]);
  expect(summarizeSamples(samples)).toMatchObject({
    position: FIXED[0],
    sampleCount: 10,
  });
});

it('sets float aside once fixed has 10 samples', () => {
  expect(
    summarizeSamples([
      ...repeatSamples(25, FLOAT),
      ...repeatSamples(10, FIXED),
    ]),
  ).toMatchObject({
    position: FIXED[0],
    quality: 'fixed',
    sampleCount: 10,
    excludedCount: 25,
  });
});

it('uses float while fixed has fewer than 10 samples', () => {
  expect(
    summarizeSamples([...repeatSamples(10, FLOAT), ...repeatSamples(9, FIXED)]),
  ).toMatchObject({
    quality: 'float',
    sampleCount: 10,
    excludedCount: 9,
  });
});

it.each<[string, Partial<CaptureRequirements>, Sample]>([
  ['below the minimum quality', {minimumQuality: 'fixed'}, FLOAT],
  ['less accurate than required', {requiredAccuracyM: 0.01}, FIXED],
  [
    'of unknown accuracy when one is required',
    {requiredAccuracyM: 1},
    [[14, 50], {horizontalAccuracyM: null}],
  ],
])('sets aside samples %s', (_name, requirements, sample) => {
  expect(
    summarizeSamples(repeatSamples(12, sample), {
      ...NO_REQUIREMENTS,
      ...requirements,
    }),
  ).toEqual({position: undefined, excludedCount: 12});
});

it('sets earlier samples aside when the pole height changes', () => {
  const samples = [
    ...repeatSamples(12, FIXED),
    ...repeatSamples(3, [[14, 50, 400.2], {poleHeightM: 1.8}]),
  ];
  expect(summarizeSamples(samples)).toMatchObject({
    sampleCount: 3,
    excludedCount: 12,
  });
});
