import {setImmediate} from 'node:timers/promises';

import {ManualClock} from '../../../dev/testing/ManualClock';
import {CorrectionQueue} from './CorrectionQueue';

const FRAME_BYTE_COUNT = 1024;

/** A queue whose link takes nothing after the first write until `resumeLink` is called. */
function createBlockedQueue() {
  const clock = new ManualClock();
  const writes: Uint8Array[] = [];
  let unblock = () => {};
  const blocked = new Promise<void>(resolve => {
    unblock = resolve;
  });
  const queue = new CorrectionQueue(clock, bytes => {
    writes.push(bytes);
    return blocked;
  });
  return {
    clock,
    addFrames: (...ids: number[]) =>
      queue.add(ids.map(id => ({bytes: createFrame(id), isFrame: true}))),
    async resumeLink() {
      unblock();
      await setImmediate();
      return Buffer.concat(writes);
    },
  };
}

function createFrame(id: number): Buffer {
  return Buffer.alloc(FRAME_BYTE_COUNT, id);
}

function joinFrames(ids: number[]): Buffer {
  return Buffer.concat(ids.map(createFrame));
}

it('writes waiting frames in order', async () => {
  const {addFrames, resumeLink} = createBlockedQueue();
  addFrames(1, 2);
  addFrames(3);
  expect(await resumeLink()).toEqual(joinFrames([1, 2, 3]));
});

it('drops whole frames that have waited more than 5 s', async () => {
  const {clock, addFrames, resumeLink} = createBlockedQueue();
  addFrames(1, 2);
  clock.advance(5001);
  addFrames(3);
  expect(await resumeLink()).toEqual(joinFrames([1, 3]));
});

it('drops the oldest frames beyond 64 KiB', async () => {
  const {addFrames, resumeLink} = createBlockedQueue();
  const ids = Array.from({length: 70}, (_, index) => index + 2);
  addFrames(1);
  addFrames(...ids);
  const expectedBytes = joinFrames([1, ...ids.slice(-64)]);
  expect((await resumeLink()).equals(expectedBytes)).toBe(true);
});
