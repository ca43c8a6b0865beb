import fc from 'fast-check';
import Papa from 'papaparse';

import {escapeCell, unescapeFormula} from './escapeCell';

describe('escapeCell', () => {
  it.each(['=1+1', '+49', '-cmd', '@SUM(A1)', ' =1'])(
    'keeps the text %s from being a formula',
    text => {
      expect(escapeCell(text)).toBe(`'${text}`);
    },
  );

  it('leaves a negative number a number', () => {
    expect(escapeCell(-12.5)).toBe('-12.5');
  });

  it('is undone by parsing and unescaping', () => {
    const texts = fc.string({unit: fc.constantFrom(...`'"=-+@,;\t\n aż`)});
    fc.assert(
      fc.property(texts, text => {
        const {data} = Papa.parse<string[]>(`${escapeCell(text)},end`, {
          delimiter: ',',
          newline: '\r\n',
        });
        expect(unescapeFormula(data[0][0])).toBe(text);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
