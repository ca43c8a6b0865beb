import {formatDuration} from './formatDuration';

it.each([
  [4999, '0:04'],
  [3_599_000, '59:59'],
  [3_725_000, '1:02:05'],
])('writes %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
