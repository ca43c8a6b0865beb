import type {Fix, FixQuality} from '@/models/fix';

import {formatSentence, SentenceFramer} from './framing';
import type {Gga, Gst, NmeaMessage, Rmc, Vtg} from './parseNmeaSentence';
import {parseNmeaSentence} from './parseNmeaSentence';
import {SkyView} from './SkyView';

const DAY_MS = 86_400_000;
/** Many receivers cap GGA's satellite count here, as NMEA did before version 4. */
const CAPPED_SATELLITE_COUNT = 12;
/** GST often arrives once a second while positions arrive faster. */
const MAX_ACCURACY_AGE_MS = 2000;

interface Epoch {
  timeOfDayMs: number | null;
  gga?: Gga;
  rmc?: Rmc;
  vtg?: Vtg;
  gst?: Gst;
  gsaHdop?: number | null;
  usedKeys?: Set<string>;
}

export interface NmeaListener {
  /** Every sentence with a valid checksum, supported or not. */
  onSentence?(sentence: string): void;
  /** `gpgga` is the epoch's GGA with the GP talker, which every caster accepts; null without a measured position. */
  onFix(fix: Fix, gpgga: string | null): void;
}

/** Turns a receiver's byte stream into one `Fix` per epoch, whatever the order of an epoch's sentences. */
export class NmeaDecoder {
  private readonly framer = new SentenceFramer(sentence =>
    this.handleSentence(sentence),
  );
  private readonly skyView = new SkyView();
  private epoch: Epoch = {timeOfDayMs: null};
  private hasSeenGga = false;
  private emittedTimeOfDayMs: number | null = null;
  private emittedQuality: FixQuality = 'none';
  private usedKeys = new Set<string>();
  private accuracy: {gst: Gst; quality: FixQuality} | null = null;
  /** The latest instant with a date from RMC. */
  private datedTimestamp: number | null = null;

  constructor(
    private readonly listener: NmeaListener,
    private readonly getNow: () => number = Date.now,
  ) {}

  write(bytes: Uint8Array): void {
    this.framer.write(bytes);
  }

  /** Ends the current epoch without waiting for the next one. Call it when the stream pauses or ends. */
  flush(): void {
    if (this.epoch.gga || (this.epoch.rmc && !this.hasSeenGga)) {
      this.finishEpoch();
    }
  }

  private handleSentence(sentence: string): void {
    this.listener.onSentence?.(sentence);
    const message = parseNmeaSentence(sentence);
    if (message) {
      this.addMessage(message);
    }
  }

  private addMessage(message: NmeaMessage): void {
    switch (message.type) {
      case 'GGA':
        this.enterEpoch(message, this.epoch.gga).gga ??= message;
        this.hasSeenGga = true;
        break;
      case 'RMC':
        this.enterEpoch(message, this.epoch.rmc).rmc ??= message;
        break;
      case 'GST':
        this.addGst(message);
        break;
      case 'VTG':
        this.epoch.vtg = message;
        break;
      case 'GSA': {
        const usedKeys = (this.epoch.usedKeys ??= new Set());
        message.satelliteKeys.forEach(key => usedKeys.add(key));
        this.epoch.gsaHdop ??= message.hdop;
        break;
      }
      case 'GSV':
        this.skyView.add(message);
        break;
    }
  }

  /** A GST that lags its position describes the epoch that was emitted last. */
  private addGst(gst: Gst): void {
    if (gst.timeOfDayMs === this.emittedTimeOfDayMs) {
      this.accuracy = {gst, quality: this.emittedQuality};
    } else {
      this.enterEpoch(gst, undefined).gst = gst;
    }
  }

  /** A new time starts a new epoch. Before the receiver knows the time, a repeated sentence type does. */
  private enterEpoch(
    {timeOfDayMs}: Gga | Rmc | Gst,
    earlierMessage: Gga | Rmc | undefined,
  ): Epoch {
    const isNewEpoch =
      timeOfDayMs === null || this.epoch.timeOfDayMs === null
        ? earlierMessage !== undefined
        : timeOfDayMs !== this.epoch.timeOfDayMs;
    if (isNewEpoch) {
      this.finishEpoch();
    }
    this.epoch.timeOfDayMs ??= timeOfDayMs;
    return this.epoch;
  }

  private finishEpoch(): void {
    const epoch = this.epoch;
    const {timeOfDayMs, gga, rmc} = epoch;
    this.epoch = {timeOfDayMs: null};
    this.usedKeys = epoch.usedKeys ?? this.usedKeys;
    // RMC has no height, so it gives the position only for a receiver that sends no GGA.
    const source = gga ?? (this.hasSeenGga ? undefined : rmc);
    const isRepeated =
      timeOfDayMs !== null && timeOfDayMs === this.emittedTimeOfDayMs;
    if (!source || isRepeated) {
      return;
    }
    const fix = this.createFix(epoch, source);
    this.emittedTimeOfDayMs = timeOfDayMs;
    this.emittedQuality = fix.quality;
    this.listener.onFix(
      fix,
      gga && fix.quality !== 'none'
        ? formatSentence(['GPGGA', ...gga.fields.slice(1)].join())
        : null,
    );
  }

  private createFix(epoch: Epoch, source: Gga | Rmc): Fix {
    const {gga, rmc, vtg} = epoch;
    const timestamp = this.resolveTimestamp(epoch);
    const quality = rmc?.isUnmeasured ? 'none' : source.quality;
    const gst = this.findAccuracy(epoch, quality);
    const gsaCount = epoch.usedKeys?.size ?? null;
    const ggaCount = gga?.satsUsed ?? null;
    return {
      timestamp,
      lat: source.lat,
      lon: source.lon,
      alt: gga?.alt ?? null,
      geoidSeparationM: gga?.geoidSeparationM ?? null,
      quality,
      horizontalAccuracyM: gst?.horizontalAccuracyM ?? null,
      verticalAccuracyM: gst?.verticalAccuracyM ?? null,
      hdop: gga ? gga.hdop : (epoch.gsaHdop ?? null),
      satsUsed:
        ggaCount === CAPPED_SATELLITE_COUNT
          ? Math.max(ggaCount, gsaCount ?? 0)
          : gga
            ? ggaCount
            : gsaCount,
      correctionAgeS: gga?.correctionAgeS ?? null,
      speedMps: rmc?.speedMps ?? vtg?.speedMps ?? null,
      courseDeg: rmc?.courseDeg ?? vtg?.courseDeg ?? null,
      sats: this.skyView.listSatellites(timestamp, this.usedKeys),
    };
  }

  /** An earlier GST still applies while it is recent and the quality has not changed. */
  private findAccuracy(epoch: Epoch, quality: FixQuality): Gst | null {
    if (epoch.gst) {
      this.accuracy = {gst: epoch.gst, quality};
    }
    const gst = this.accuracy?.quality === quality ? this.accuracy.gst : null;
    if (!gst || gst.timeOfDayMs === null || epoch.timeOfDayMs === null) {
      return null;
    }
    const ageMs = (epoch.timeOfDayMs - gst.timeOfDayMs + DAY_MS) % DAY_MS;
    return ageMs <= MAX_ACCURACY_AGE_MS ? gst : null;
  }

  /** GGA has no date, so it takes the day that puts it nearest to the last RMC, or else to the phone's clock. */
  private resolveTimestamp({timeOfDayMs, rmc}: Epoch): number {
    const nearbyTimestamp = this.datedTimestamp ?? this.getNow();
    if (timeOfDayMs === null) {
      return nearbyTimestamp;
    }
    if (rmc?.midnightTimestamp) {
      this.datedTimestamp = rmc.midnightTimestamp + timeOfDayMs;
      return this.datedTimestamp;
    }
    const dayIndex = Math.round((nearbyTimestamp - timeOfDayMs) / DAY_MS);
    return dayIndex * DAY_MS + timeOfDayMs;
  }
}
