import type {ByteLink, LinkListener} from '@/services/ByteLink';

import type {Clock} from '../Clock';
import {Watchdog} from '../Watchdog';
import type {LinkFailure} from './LinkError';
import {LinkError, toLinkError} from './LinkError';

const FIRST_RETRY_DELAY_MS = 2000;

export type LinkStatus =
  | {phase: 'connecting' | 'connected'}
  | {phase: 'waiting'; failure: LinkFailure; retryTimestamp: number};

interface ReconnectingLinkOptions {
  clock: Clock;
  /** A link that delivers no payload for this long is closed and retried. */
  stallTimeoutMs: number;
  maxRetryDelayMs: number;
  /** Called for each attempt. `onData` may arrive before the promise resolves. */
  open(listener: LinkListener): Promise<ByteLink>;
  onOpen?(): void;
  /** May throw a `LinkError`, which fails the attempt. */
  onData(bytes: Uint8Array): void;
  onStatus(status: LinkStatus): void;
}

/** Keeps one link open, and retries after 2, 4, 8 … seconds. */
export class ReconnectingLink {
  private readonly stallWatchdog: Watchdog;
  /** Events of any other attempt are ignored. */
  private attemptId = 0;
  private link: ByteLink | null = null;
  private cancelRetry: (() => void) | null = null;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(private readonly options: ReconnectingLinkOptions) {
    this.stallWatchdog = new Watchdog(
      options.clock,
      options.stallTimeoutMs,
      () => this.scheduleRetry('stalled'),
    );
  }

  start(): void {
    this.stop();
    const attemptId = this.attemptId;
    this.options.onStatus({phase: 'connecting'});
    this.openLink(attemptId).catch(error => this.failAttempt(attemptId, error));
  }

  /** Skips the rest of the delay before the next attempt. */
  retryNow(): void {
    if (this.cancelRetry) {
      this.start();
    }
  }

  stop(): void {
    this.attemptId++;
    this.stallWatchdog.stop();
    this.cancelRetry?.();
    this.cancelRetry = null;
    this.link?.close();
    this.link = null;
  }

  /** Useful data has arrived: postpones the stall timeout and resets the backoff. */
  reportPayload(): void {
    this.stallWatchdog.reset();
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  /** Drops the bytes while the link is down. A failed write ends the attempt. */
  async write(bytes: Uint8Array): Promise<void> {
    const attemptId = this.attemptId;
    try {
      await this.link?.write(bytes);
    } catch (error) {
      this.failAttempt(attemptId, new LinkError('closed', error));
    }
  }

  private async openLink(attemptId: number): Promise<void> {
    const link = await this.options.open({
      onData: bytes => this.handleData(attemptId, bytes),
      onClose: () => this.failAttempt(attemptId, new LinkError('closed')),
    });
    if (attemptId !== this.attemptId) {
      link.close();
      return;
    }
    this.link = link;
    this.stallWatchdog.reset();
    this.options.onOpen?.();
  }

  private handleData(attemptId: number, bytes: Uint8Array): void {
    if (attemptId !== this.attemptId) {
      return;
    }
    try {
      this.options.onData(bytes);
    } catch (error) {
      if (!(error instanceof LinkError)) {
        throw error;
      }
      this.scheduleRetry(error.failure);
    }
  }

  private failAttempt(attemptId: number, error: unknown): void {
    if (attemptId === this.attemptId) {
      this.scheduleRetry(toLinkError(error).failure);
    }
  }

  private scheduleRetry(failure: LinkFailure): void {
    const {clock, maxRetryDelayMs, onStatus} = this.options;
    const delayMs = this.retryDelayMs;
    this.stop();
    this.retryDelayMs = Math.min(delayMs * 2, maxRetryDelayMs);
    this.cancelRetry = clock.schedule(() => this.start(), delayMs);
    onStatus({
      phase: 'waiting',
      failure,
      retryTimestamp: clock.now() + delayMs,
    });
  }
}
