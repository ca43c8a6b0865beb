import fc from 'fast-check';

import {allocateBytes} from './allocateBytes';

const byteCountsArbitrary = fc.array(fc.nat(10_000), {minLength: 20});

it('never hands out the same byte twice', () => {
  fc.assert(
    fc.property(byteCountsArbitrary, byteCounts => {
      for (const byteCount of byteCounts) {
        const bytes = allocateBytes(byteCount);
        expect(bytes.includes(1)).toBe(false);
        bytes.fill(1);
      }
    }),
    {seed: 1, numRuns: 10},
  );
});

it('aligns an allocation after one of odd length', () => {
  allocateBytes(21);
  expect(allocateBytes(8).byteOffset % 8).toBe(0);
});
