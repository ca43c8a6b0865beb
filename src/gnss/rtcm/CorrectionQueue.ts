import {Buffer} from 'buffer';

import type {Clock} from '../Clock';
import type {CorrectionSegment} from './RtcmSplitter';

const MAX_QUEUED_BYTE_COUNT = 64 * 1024;
const MAX_SEGMENT_AGE_MS = 5000;
/** Frames are joined up to this size, which a slow BLE link writes in about half a second. */
const BATCH_BYTE_COUNT = 1024;

/** Writes corrections to a receiver in order. When the link is too slow, the oldest whole frames are dropped. */
export class CorrectionQueue {
  private entries: {bytes: Uint8Array; timestamp: number}[] = [];
  private queuedByteCount = 0;
  private isWriting = false;

  /** `write` must not reject. */
  constructor(
    private readonly clock: Clock,
    private readonly write: (bytes: Uint8Array) => Promise<void>,
  ) {}

  add(segments: CorrectionSegment[]): void {
    const timestamp = this.clock.now();
    for (const {bytes} of segments) {
      this.entries.push({bytes, timestamp});
      this.queuedByteCount += bytes.length;
    }
    this.dropStaleEntries();
    if (!this.isWriting) {
      void this.drain();
    }
  }

  private async drain(): Promise<void> {
    this.isWriting = true;
    while (this.entries.length > 0) {
      await this.write(this.takeBatch());
      this.dropStaleEntries();
    }
    this.isWriting = false;
  }

  private takeBatch(): Uint8Array {
    const remainingByteCount = this.queuedByteCount - BATCH_BYTE_COUNT;
    const batch: Uint8Array[] = [];
    while (
      this.entries.length > 0 &&
      this.queuedByteCount > remainingByteCount
    ) {
      batch.push(this.takeOldest());
    }
    return Buffer.concat(batch);
  }

  private dropStaleEntries(): void {
    const minTimestamp = this.clock.now() - MAX_SEGMENT_AGE_MS;
    while (
      this.queuedByteCount > MAX_QUEUED_BYTE_COUNT ||
      (this.entries.length > 0 && this.entries[0].timestamp < minTimestamp)
    ) {
      this.takeOldest();
    }
  }

  private takeOldest(): Uint8Array {
    const {bytes} = this.entries.shift()!;
    this.queuedByteCount -= bytes.length;
    return bytes;
  }
}
