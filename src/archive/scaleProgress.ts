import type {TaskOptions} from '@/models/task';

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
