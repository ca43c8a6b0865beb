import {parseDecimal} from './parseDecimal';

it.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' -0,25 ', -0.25],
  ['−2', -2],
  ['١٢٫٥', 12.5],
  ['۱۲٫۵', 12.5],
])('reads %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(['', '-', '1,234.5', '1e5', '12 m'])('rejects %j', text => {
  expect(parseDecimal(text)).toBeNull();
});
