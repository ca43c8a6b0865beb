import fc from 'fast-check';

import {createRtcmFrame} from '../../../dev/server/gnss/createRtcmFrame';
import {splitBytes} from '../../../dev/testing/splitBytes';
import {NtripResponseReader} from './NtripResponseReader';

const FRAME = createRtcmFrame(1077, 250);
const BODY = FRAME.toString('latin1');

function readResponse(text: string, chunkSizes = [text.length]) {
  const kinds: string[] = [];
  const chunks: Uint8Array[] = [];
  const reader = new NtripResponseReader({
    onAccepted: kind => kinds.push(kind),
    onBody: bytes => chunks.push(bytes),
  });
  splitBytes(Buffer.from(text, 'latin1'), chunkSizes).forEach(chunk =>
    reader.write(chunk),
  );
  return {kinds, body: Buffer.concat(chunks)};
}

it.each([
  ['ICY with one line break', `ICY 200 OK\r\n${BODY}`],
  ['ICY with a blank line', `ICY 200 OK\r\n\r\n${BODY}`],
  ['ICY with headers', `ICY 200 OK\r\nServer: Caster/1.0\r\n\r\n${BODY}`],
  ['HTTP', `HTTP/1.1 200 OK\r\nContent-Type: gnss/data\r\n\r\n${BODY}`],
  [
    'chunked HTTP',
    'HTTP/1.1 200 OK\r\ntransfer-encoding: Chunked\r\n\r\n' +
      `A;ext=1\r\n${BODY.slice(0, 10)}\r\nf6\r\n${BODY.slice(10)}\r\n0\r\n\r\n`,
  ],
])('reads the stream after %s at any chunk boundaries', (_name, text) => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 1, max: 60}), {minLength: 1}),
      chunkSizes => {
        expect(readResponse(text, chunkSizes)).toEqual({
          kinds: ['stream'],
          body: FRAME,
        });
      },
    ),
    {seed: 1, numRuns: 30},
  );
});

it.each([
  'SOURCETABLE 200 OK\r\nServer: Caster\r\n\r\n',
  'HTTP/1.1 200 OK\r\nContent-Type: gnss/sourcetable\r\n\r\n',
])('recognises a sourcetable in %j', text => {
  expect(readResponse(text).kinds).toEqual(['sourcetable']);
});

it.each([
  ['HTTP/1.0 401 Unauthorized\r\n', 'unauthorized'],
  ['ERROR - Bad Password\r\n', 'unauthorized'],
  ['HTTP/1.1 404 Not Found\r\n', 'unknownMountpoint'],
  ['HTTP/1.1 503 Busy\r\n', 'refused'],
  ['SSH-2.0-OpenSSH\r\n', 'invalidResponse'],
  ['HTTP/1.1 200 OK\r\nContent-Type: text/html\r\n', 'invalidResponse'],
  [
    'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\nz\r\n',
    'invalidResponse',
  ],
])('fails on %j as %s', (text, expectedFailure) => {
  expect(() => readResponse(text)).toThrow(`gnss:failures.${expectedFailure}`);
});

it('refuses a status line that never ends', () => {
  expect(() => readResponse('x'.repeat(9000))).toThrow('invalidResponse');
});
