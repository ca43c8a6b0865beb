import {parseDecimal} from './parseDecimal';

test.each([
  ['Arabic digits', '١٢٫٥', 12.5],
  ['Persian digits', '۱۲٫۵', 12.5],
  ['an Arabic comma as the decimal mark', '١٢،٥', 12.5],
  ['a decimal comma', '12,5', 12.5],
])('reads %s', (_, text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['ar-EG', 'fa', 'de', 'sv'])(
  'reads back a negative number that was formatted for %s',
  languageTag => {
    expect(parseDecimal((-12.5).toLocaleString(languageTag))).toBe(-12.5);
  },
);

test('rejects a number with both a thousands separator and a decimal mark', () => {
  expect(parseDecimal('1,234.5')).toBeNull();
});
