import type {FixQuality} from '@/models/fix';
import {FIX_QUALITIES} from '@/models/fix';
import type {MeasuredPosition, Observation} from '@/models/observation';

import type {CaptureRequirements} from '../captureRequirements';
import {meetsCaptureRequirements} from '../captureRequirements';
import type {PlanOffset} from './SampleGroup';
import {SampleGroup} from './SampleGroup';

export const MIN_SAMPLE_COUNT = 10;

export interface AveragingSummary {
  /** The mean so far; it can be stored once its `sampleCount` reaches `MIN_SAMPLE_COUNT`. */
  mean: MeasuredPosition | null;
  /** Samples of another quality, and samples below the project's requirements. */
  excludedCount: number;
  /** The most recent samples, relative to the mean. */
  offsets: PlanOffset[];
}

/** One stored observation cannot describe samples from two setups, so a change sets the earlier samples aside. */
function getSetupKey(observation: Observation): string {
  const {receiverName, poleHeightM, phaseCenterOffsetM} = observation;
  return [receiverName, poleHeightM, phaseCenterOffsetM].join();
}

/** Averages each fix quality separately, so that float never dilutes fixed. */
export class PositionAverager {
  private readonly groups = new Map<FixQuality, SampleGroup>();
  private totalCount = 0;
  private setupKey = '';
  private latestTimestamp: number | null = null;

  constructor(private readonly requirements: CaptureRequirements) {}

  add(sample: MeasuredPosition): void {
    const {timestamp, quality} = sample.observation;
    if (quality === 'none' || timestamp === this.latestTimestamp) {
      return;
    }
    this.latestTimestamp = timestamp;
    this.totalCount++;
    const setupKey = getSetupKey(sample.observation);
    if (setupKey !== this.setupKey) {
      this.setupKey = setupKey;
      this.groups.clear();
    }
    if (meetsCaptureRequirements(sample.observation, this.requirements)) {
      const group = this.groups.get(quality) ?? new SampleGroup(sample);
      this.groups.set(quality, group);
      group.add(sample);
    }
  }

  /** The number of samples in the mean. */
  get sampleCount(): number {
    return this.selectGroup()?.sampleCount ?? 0;
  }

  summarize(): AveragingSummary {
    const group = this.selectGroup();
    return {
      mean: group?.computeMean() ?? null,
      excludedCount: this.totalCount - this.sampleCount,
      offsets: group?.listOffsetsFromMean() ?? [],
    };
  }

  /** The best quality that has enough samples; until one has, the best that has any. */
  private selectGroup(): SampleGroup | undefined {
    const groups = FIX_QUALITIES.flatMap(
      quality => this.groups.get(quality) ?? [],
    ).reverse();
    return (
      groups.find(group => group.sampleCount >= MIN_SAMPLE_COUNT) ?? groups[0]
    );
  }
}
