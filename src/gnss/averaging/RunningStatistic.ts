/** The mean and sample standard deviation in constant memory, by Welford's algorithm. */
export class RunningStatistic {
  count = 0;
  private runningMean = 0;
  private squaredDeviationSum = 0;

  /** Ignores null. */
  add(value: number | null): void {
    if (value === null) {
      return;
    }
    const deviation = value - this.runningMean;
    this.count++;
    this.runningMean += deviation / this.count;
    this.squaredDeviationSum += deviation * (value - this.runningMean);
  }

  get mean(): number | null {
    return this.count > 0 ? this.runningMean : null;
  }

  get stdDev(): number | null {
    return this.count > 1
      ? Math.sqrt(this.squaredDeviationSum / (this.count - 1))
      : null;
  }
}
