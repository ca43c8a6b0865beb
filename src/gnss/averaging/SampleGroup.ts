import {solveInverse, wrapLongitude} from '@/geodesy/measurement';
import {toRadians} from '@/models/angles';
import type {MeasuredPosition} from '@/models/observation';

import {RunningStatistic} from './RunningStatistic';

const MAX_PLOTTED_SAMPLE_COUNT = 200;

export interface PlanOffset {
  eastM: number;
  northM: number;
}

/** The samples of one fix quality. */
export class SampleGroup {
  /** Relative to the first sample, which keeps the mean correct across the antimeridian. */
  private readonly lonOffset = new RunningStatistic();
  private readonly lat = new RunningStatistic();
  private readonly east = new RunningStatistic();
  private readonly north = new RunningStatistic();
  private readonly height = new RunningStatistic();
  private readonly ellipsoidalHeight = new RunningStatistic();
  private readonly horizontalAccuracy = new RunningStatistic();
  private readonly verticalAccuracy = new RunningStatistic();
  private readonly hdop = new RunningStatistic();
  private readonly recentOffsets: PlanOffset[] = [];
  private latestSample: MeasuredPosition;

  constructor(private readonly firstSample: MeasuredPosition) {
    this.latestSample = firstSample;
  }

  get sampleCount(): number {
    return this.lat.count;
  }

  add(sample: MeasuredPosition): void {
    const {position, observation} = sample;
    const origin = this.firstSample.position;
    const {distanceM, bearingDeg} = solveInverse(origin, position);
    const eastM = distanceM * Math.sin(toRadians(bearingDeg));
    const northM = distanceM * Math.cos(toRadians(bearingDeg));
    this.lonOffset.add(wrapLongitude(position[0] - origin[0]));
    this.lat.add(position[1]);
    this.east.add(eastM);
    this.north.add(northM);
    this.height.add(position[2] ?? null);
    this.ellipsoidalHeight.add(observation.ellipsoidalHeightM);
    this.horizontalAccuracy.add(observation.horizontalAccuracyM);
    this.verticalAccuracy.add(observation.verticalAccuracyM);
    this.hdop.add(observation.hdop);
    this.recentOffsets.push({eastM, northM});
    if (this.recentOffsets.length > MAX_PLOTTED_SAMPLE_COUNT) {
      this.recentOffsets.shift();
    }
    this.latestSample = sample;
  }

  computeMean(): MeasuredPosition {
    const lon = wrapLongitude(
      this.firstSample.position[0] + this.lonOffset.mean!,
    );
    const lat = this.lat.mean!;
    const heightM = this.height.mean;
    const eastStdDevM = this.east.stdDev;
    return {
      position: heightM === null ? [lon, lat] : [lon, lat, heightM],
      observation: {
        ...this.latestSample.observation,
        ellipsoidalHeightM: this.ellipsoidalHeight.mean,
        horizontalAccuracyM: this.horizontalAccuracy.mean,
        verticalAccuracyM: this.verticalAccuracy.mean,
        hdop: this.hdop.mean,
        sampleCount: this.sampleCount,
        horizontalStdDevM:
          eastStdDevM === null
            ? null
            : Math.hypot(eastStdDevM, this.north.stdDev!),
        verticalStdDevM: this.height.stdDev,
      },
    };
  }

  listOffsetsFromMean(): PlanOffset[] {
    return this.recentOffsets.map(({eastM, northM}) => ({
      eastM: eastM - this.east.mean!,
      northM: northM - this.north.mean!,
    }));
  }
}
