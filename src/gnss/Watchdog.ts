import type {Clock} from './Clock';

/** Calls `onTimeout` once `timeoutMs` passes without a `reset`. A reset only moves the deadline, so it is cheap. */
export class Watchdog {
  private deadline = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {}

  reset(): void {
    this.deadline = this.clock.now() + this.timeoutMs;
    this.cancelTimer ??= this.clock.schedule(
      () => this.checkDeadline(),
      this.timeoutMs,
    );
  }

  stop(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  /** Also call it before relying on the timeout: Android pauses timers in the background. */
  checkDeadline(): void {
    if (!this.cancelTimer) {
      return;
    }
    this.stop();
    const remainingMs = this.deadline - this.clock.now();
    // More than timeoutMs remains only after the system clock was set back.
    if (remainingMs <= 0 || remainingMs > this.timeoutMs) {
      this.onTimeout();
    } else {
      this.cancelTimer = this.clock.schedule(
        () => this.checkDeadline(),
        remainingMs,
      );
    }
  }
}
