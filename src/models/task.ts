const TIME_SLICE_MS = 15;

/** Options of any long-running job. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class CancellationError extends Error {
  constructor() {
    super('The task was cancelled');
    this.name = 'CancellationError';
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancellationError();
  }
}

export interface TimeSlicer {
  isSliceOver(): boolean;
  /** Lets rendering and input run, then throws `CancellationError` if the signal has aborted. */
  yieldToEventLoop(): Promise<void>;
}

/** Use in a loop: `if (slicer.isSliceOver()) await slicer.yieldToEventLoop()`. */
export function createTimeSlicer(
  signal?: AbortSignal,
  sliceMs = TIME_SLICE_MS,
): TimeSlicer {
  let deadline = Date.now() + sliceMs;
  return {
    isSliceOver: () => Date.now() >= deadline,
    async yieldToEventLoop() {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      throwIfCancelled(signal);
      deadline = Date.now() + sliceMs;
    },
  };
}

/** Returns the options for one step of a task, which covers the progress from `start` to `end`. */
export function scaleProgress(
  {signal, onProgress}: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal,
    onProgress: fraction => onProgress?.(start + fraction * (end - start)),
  };
}

/** Like `items.map`, but lets rendering and input run whenever a time slice is over. */
export async function mapInSlices<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const slicer = createTimeSlicer();
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(mapItem(items[index]));
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return results;
}
