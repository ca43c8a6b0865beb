import {computeDistanceM} from '@/geodesy/measurement';
import type {MeasuredPosition} from '@/models/observation';
import type {TrackInterval, TrackPoint} from '@/models/track';

const MAX_GAP_MS = 30_000;
// Epochs of a 1 Hz receiver arrive slightly early as often as late.
const EPOCH_JITTER_MS = 100;

function isIntervalReached(
  previous: MeasuredPosition,
  next: MeasuredPosition,
  interval: TrackInterval,
): boolean {
  if (interval.type === 'distance') {
    return (
      computeDistanceM(previous.position, next.position) >= interval.metres
    );
  }
  const elapsedMs = next.observation.timestamp - previous.observation.timestamp;
  return elapsedMs >= interval.seconds * 1000 - EPOCH_JITTER_MS;
}

/** Chooses the epochs that become track points. */
export class TrackSampler {
  private lastEpoch: MeasuredPosition | null = null;
  private lastSample: MeasuredPosition | null = null;

  /** Returns the points to store. More than 30 s without an epoch starts a new segment. */
  addEpoch(epoch: MeasuredPosition, interval: TrackInterval): TrackPoint[] {
    const gapMs = this.lastEpoch
      ? Math.abs(
          epoch.observation.timestamp - this.lastEpoch.observation.timestamp,
        )
      : 0;
    const points = gapMs > MAX_GAP_MS ? this.endSegment() : [];
    this.lastEpoch = epoch;
    if (
      !this.lastSample ||
      isIntervalReached(this.lastSample, epoch, interval)
    ) {
      points.push({...epoch, startsSegment: this.lastSample === null});
      this.lastSample = epoch;
    }
    return points;
  }

  /** Returns the last epoch if it is not stored yet, so the segment ends where the user stopped. */
  endSegment(): TrackPoint[] {
    const {lastEpoch, lastSample} = this;
    this.lastEpoch = null;
    this.lastSample = null;
    return lastEpoch &&
      lastSample &&
      computeDistanceM(lastSample.position, lastEpoch.position) > 0
      ? [{...lastEpoch, startsSegment: false}]
      : [];
  }
}
