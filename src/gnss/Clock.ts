/** Time and timers, which tests replace to run backoff and timeouts without waiting. */
export interface Clock {
  now(): number;
  /** Returns the function that cancels the call. */
  schedule(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
