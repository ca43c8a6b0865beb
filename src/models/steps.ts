import type {TimeSlicer} from './task';

/**
 * A computation that yields wherever it may be suspended. One geometry can have a million vertices, and a
 * promise for each feature or ring would cost more than the work on a small one.
 */
export type Steps<Result = void> = Generator<void, Result, void>;

/** A loop over vertices yields once in this many, which takes an interpreter a few milliseconds. */
export const VERTICES_PER_STEP = 500;

/** Runs to the end without suspending. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Lets rendering and input run whenever a time slice is over. */
export async function runStepsInSlices<Result>(
  steps: Steps<Result>,
  slicer: TimeSlicer,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
    step = steps.next();
  }
  return step.value;
}
