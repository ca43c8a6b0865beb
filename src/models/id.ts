import {v4} from 'uuid';

const COUNTER_DIGIT_COUNT = 8;

export function createId(): string {
  return v4();
}

/**
 * Returns a generator of UUIDs that share a random prefix and end in a counter.
 * Ascending IDs append to SQLite's index, and need no random bytes per feature.
 */
export function createIdSequence(): () => string {
  const prefix = createId().slice(0, -COUNTER_DIGIT_COUNT);
  let counter = 0;
  return () =>
    prefix + (counter++).toString(16).padStart(COUNTER_DIGIT_COUNT, '0');
}
