import type {Fix, Satellite} from '@/models/fix';
import type {
  LocationReading,
  LocationService,
} from '@/services/LocationService';

import type {Clock} from '../Clock';
import {SentenceFramer} from '../nmea/framing';
import {parseNmeaSentence} from '../nmea/parseNmeaSentence';
import {Watchdog} from '../Watchdog';

const RESTART_DELAY_MS = 5000;

export interface PhoneReceiverListener {
  onFix(fix: Fix): void;
  onSatellites(satellites: Satellite[]): void;
  onSentence(sentence: string): void;
  onFailure(reason: 'locationDenied' | 'locationOff'): void;
}

/** Joins the platform's positions with the satellites and HDOP that Android reports separately. */
export class PhoneReceiver {
  private readonly framer = new SentenceFramer(sentence =>
    this.handleSentence(sentence),
  );
  /** A watch that began while location was off never resumes on Android, so it is restarted. */
  private readonly restartWatchdog: Watchdog;
  private stopWatching: (() => void) | null = null;
  private satellites: Satellite[] = [];
  private hdop: number | null = null;

  constructor(
    private readonly location: LocationService,
    clock: Clock,
    private readonly listener: PhoneReceiverListener,
  ) {
    this.restartWatchdog = new Watchdog(clock, RESTART_DELAY_MS, () =>
      this.start(),
    );
  }

  start(): void {
    this.stop();
    this.stopWatching = this.location.watch({
      onReading: reading => this.handleReading(reading),
      onNmea: bytes => this.framer.write(bytes),
      onSatellites: satellites => {
        this.satellites = satellites;
        this.listener.onSatellites(satellites);
      },
      onFailure: reason => {
        this.restartWatchdog.reset();
        this.listener.onFailure(reason);
      },
    });
  }

  stop(): void {
    this.restartWatchdog.stop();
    this.stopWatching?.();
    this.stopWatching = null;
  }

  private handleSentence(sentence: string): void {
    this.listener.onSentence(sentence);
    const message = parseNmeaSentence(sentence);
    if (message?.type === 'GGA') {
      this.hdop = message.hdop;
    }
  }

  private handleReading({
    altitudeM,
    isMocked,
    ...reading
  }: LocationReading): void {
    this.restartWatchdog.stop();
    const sats = this.satellites;
    this.listener.onFix({
      ...reading,
      alt: altitudeM,
      geoidSeparationM: null,
      quality: isMocked ? 'none' : 'single',
      hdop: this.hdop,
      satsUsed: sats.length > 0 ? sats.filter(({used}) => used).length : null,
      correctionAgeS: null,
      sats,
    });
  }
}
