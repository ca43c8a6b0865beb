import fc from 'fast-check';

import {findInputError, parseInputText, toInputText} from './attributeText';

it.each(['1,5', '1.5', ' 1.5 ', '١٫٥'])('reads %p as one and a half', text => {
  expect(parseInputText('decimal', text)).toBe(1.5);
});

it.each(['3.5', '1,000', '1e3', '12 m', '9007199254740993'])(
  'refuses %p in a whole-number field',
  text => {
    expect(findInputError({type: 'integer', isRequired: false}, text)).toBe(
      'editor:errors.integer',
    );
  },
);

it('refuses a decimal too large to hold', () => {
  expect(parseInputText('decimal', '9'.repeat(400))).toBeNull();
});

it('reads an unanswered boolean as no value, not as false', () => {
  expect(parseInputText('boolean', '')).toBeNull();
});

it('accepts No as the answer to a required boolean', () => {
  expect(
    findInputError({type: 'boolean', isRequired: true}, 'false'),
  ).toBeNull();
});

it('treats spaces as no answer to a required field', () => {
  expect(findInputError({type: 'text', isRequired: true}, '  ')).toBe(
    'editor:errors.required',
  );
});

it('accepts an untouched stored value of another type', () => {
  expect(
    findInputError({type: 'integer', isRequired: true}, 'n/a', 'n/a'),
  ).toBeNull();
});

it('refuses a date that the calendar lacks', () => {
  expect(parseInputText('date', '2027-02-29')).toBeNull();
});

it('reads back the text of any whole number', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), value => {
      expect(parseInputText('integer', toInputText(value))).toBe(value);
    }),
    {seed: 1},
  );
});
