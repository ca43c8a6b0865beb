import fc from 'fast-check';

import {createRtcmFrame} from '../../../dev/server/gnss/createRtcmFrame';
import {splitBytes} from '../../../dev/testing/splitBytes';
import {RtcmSplitter} from './RtcmSplitter';

// The message 1005 example of the RTCM 10403 standard.
const REFERENCE_FRAME = Buffer.from(
  'd300133ed7d30202980edeef34b4bd62ac0941986f33360b98',
  'hex',
);

function splitChunks(chunks: Uint8Array[]) {
  const splitter = new RtcmSplitter();
  return chunks.flatMap(chunk => splitter.split(chunk));
}

it('recognises the reference frame by its CRC', () => {
  expect(splitChunks([REFERENCE_FRAME])).toEqual([
    {bytes: REFERENCE_FRAME, isFrame: true},
  ]);
});

it('holds back an incomplete frame', () => {
  expect(splitChunks([REFERENCE_FRAME.subarray(0, -1)])).toEqual([]);
});

it('passes on a stream that is not RTCM 3', () => {
  const bytes = Buffer.from('fA@@Y~rtcm2');
  expect(splitChunks([bytes])).toEqual([{bytes, isFrame: false}]);
});

it('keeps every byte and every frame whole at any chunk boundaries', () => {
  const frames = [19, 0x1ff, 1023].map(size => createRtcmFrame(1077, size));
  fc.assert(
    fc.property(
      fc.uint8Array({maxLength: 50}),
      fc.array(fc.integer({min: 1, max: 700}), {minLength: 1}),
      (noise, chunkSizes) => {
        const stream = Buffer.concat(frames.flatMap(frame => [noise, frame]));
        const segments = splitChunks(splitBytes(stream, chunkSizes));
        expect(Buffer.concat(segments.map(({bytes}) => bytes))).toEqual(stream);
        expect(segments.filter(({isFrame}) => isFrame)).toHaveLength(3);
      },
    ),
    {seed: 1, numRuns: 50},
  );
});
