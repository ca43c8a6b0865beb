import {
  fixStateAtom,
  heightSourceAtom,
  latestFixAtom,
  measuredPositionAtom,
  satellitesAtom,
} from '@/atoms/gnss';
import {livePositionAtom} from '@/atoms/livePosition';
import type {Fix, FixQuality, FixState, LivePosition} from '@/models/fix';
import type {MeasuredPosition} from '@/models/observation';
import type {AtomStore} from '@/runtime/AppContext';

import type {Clock} from './Clock';
import type {Measurement} from './measureFix';
import {Watchdog} from './Watchdog';

const NO_DATA_TIMEOUT_MS = 5000;
const MIN_SKY_INTERVAL_MS = 900;

function toLivePosition({
  position,
  observation,
}: MeasuredPosition): LivePosition {
  return {
    timestamp: observation.timestamp,
    lon: position[0],
    lat: position[1],
    groundHeightM: position[2] ?? null,
    groundEllipsoidalHeightM: observation.ellipsoidalHeightM,
    quality: observation.quality,
    horizontalAccuracyM: observation.horizontalAccuracyM,
    verticalAccuracyM: observation.verticalAccuracyM,
    hdop: observation.hdop,
    satsUsed: observation.satsUsed,
    isStale: false,
  };
}

/** Writes each epoch to the atoms that screens read, and withdraws it after 5 s of silence. */
export class PositionPublisher {
  private readonly silenceWatchdog: Watchdog;
  private skyTimestamp = 0;

  constructor(
    private readonly store: AtomStore,
    private readonly clock: Clock,
  ) {
    this.silenceWatchdog = new Watchdog(clock, NO_DATA_TIMEOUT_MS, () =>
      this.withdraw('noData'),
    );
  }

  publish(fix: Fix, measurement: Measurement | null): void {
    const {store} = this;
    this.silenceWatchdog.reset();
    store.set(latestFixAtom, fix);
    store.set(fixStateAtom, fix.quality);
    this.setMeasurement(measurement);
    const now = this.clock.now();
    if (Math.abs(now - this.skyTimestamp) >= MIN_SKY_INTERVAL_MS) {
      this.skyTimestamp = now;
      store.set(satellitesAtom, fix.sats);
    }
  }

  /** Starts the 5 s for a receiver that should answer at once. */
  expectData(): void {
    this.silenceWatchdog.reset();
  }

  withdraw(state: Exclude<FixState, FixQuality>): void {
    this.silenceWatchdog.stop();
    this.skyTimestamp = 0;
    this.store.set(latestFixAtom, null);
    this.store.set(fixStateAtom, state);
    this.store.set(satellitesAtom, []);
    this.setMeasurement(null);
  }

  getCurrentPosition(): MeasuredPosition | null {
    this.silenceWatchdog.checkDeadline();
    return this.store.get(measuredPositionAtom);
  }

  setMeasurement(measurement: Measurement | null): void {
    const {store} = this;
    store.set(measuredPositionAtom, measurement?.measured ?? null);
    store.set(heightSourceAtom, measurement?.heightSource ?? null);
    store.set(livePositionAtom, previous => {
      if (measurement) {
        return toLivePosition(measurement.measured);
      }
      return previous?.isStale === false
        ? {...previous, isStale: true}
        : previous;
    });
  }
}
