import type {Steps} from './steps';
import {runSteps, runStepsInSlices} from './steps';
import type {TimeSlicer} from './task';

function* recordNumbers(events: unknown[]): Steps<string> {
  for (const number of [1, 2]) {
    events.push(number);
    yield;
  }
  return 'result';
}

it('returns the result after the last step', () => {
  expect(runSteps(recordNumbers([]))).toBe('result');
});

it('suspends between steps when the time slice is over', async () => {
  const events: unknown[] = [];
  const slicer: TimeSlicer = {
    isSliceOver: () => true,
    async yieldToEventLoop() {
      events.push('suspended');
    },
  };
  await runStepsInSlices(recordNumbers(events), slicer);
  expect(events).toEqual([1, 'suspended', 2, 'suspended']);
});
