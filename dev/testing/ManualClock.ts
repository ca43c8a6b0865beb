import type {Clock} from '@/gnss/Clock';

interface Timer {
  timestamp: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
  private timestamp = Date.UTC(2027, 0, 10, 9);
  private readonly timers = new Set<Timer>();

  now(): number {
    return this.timestamp;
  }

  schedule(callback: () => void, delayMs: number): () => void {
    const timer = {timestamp: this.timestamp + delayMs, callback};
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Runs the timers that fall due, in order. */
  advance(durationMs: number): void {
    const endTimestamp = this.timestamp + durationMs;
    let timer = this.findNextTimer();
    while (timer && timer.timestamp <= endTimestamp) {
      this.timers.delete(timer);
      this.timestamp = Math.max(this.timestamp, timer.timestamp);
      timer.callback();
      timer = this.findNextTimer();
    }
    this.timestamp = endTimestamp;
  }

  /** Time passes and no timer runs, as on Android with the screen off. */
  advanceWithoutTimers(durationMs: number): void {
    this.timestamp += durationMs;
  }

  private findNextTimer(): Timer | undefined {
    return [...this.timers].sort(
      (first, second) => first.timestamp - second.timestamp,
    )[0];
  }
}
