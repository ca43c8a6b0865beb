import fc from 'fast-check';

import {countUtf8Bytes} from './utf8Length';

it('counts the bytes that Node encodes', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary'}),
      text => countUtf8Bytes(text) === Buffer.byteLength(text),
    ),
    {seed: 1},
  );
});
