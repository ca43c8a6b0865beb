import type {Receiver} from '@/models/receiver';

import type {Clock} from '../Clock';
import type {GnssContext} from '../GnssContext';
import type {LinkStatus} from '../link/ReconnectingLink';
import {ReconnectingLink} from '../link/ReconnectingLink';
import type {NmeaListener} from '../nmea/NmeaDecoder';
import {NmeaDecoder} from '../nmea/NmeaDecoder';
import {CorrectionQueue} from '../rtcm/CorrectionQueue';
import type {CorrectionSegment} from '../rtcm/RtcmSplitter';
import {Watchdog} from '../Watchdog';
import {openReceiverLink} from './openReceiverLink';

/** A pause this long ends an epoch. It exceeds the gaps that BLE leaves inside one. */
const EPOCH_PAUSE_MS = 150;
const STALL_TIMEOUT_MS = 30_000;
const MAX_RETRY_DELAY_MS = 8000;

interface ExternalReceiverListener extends NmeaListener {
  onStatus(status: LinkStatus): void;
}

/** The connection to one external receiver: NMEA in, corrections out. */
export class ExternalReceiver {
  private readonly link: ReconnectingLink;
  private readonly pauseWatchdog: Watchdog;
  private readonly corrections: CorrectionQueue;
  private allowSuspension: (() => void) | null = null;

  constructor(
    private readonly services: GnssContext['services'],
    clock: Clock,
    receiver: Receiver,
    listener: ExternalReceiverListener,
  ) {
    const decoder = new NmeaDecoder(listener, () => clock.now());
    this.pauseWatchdog = new Watchdog(clock, EPOCH_PAUSE_MS, () =>
      decoder.flush(),
    );
    this.corrections = new CorrectionQueue(clock, bytes =>
      this.link.write(bytes),
    );
    this.link = new ReconnectingLink({
      clock,
      stallTimeoutMs: STALL_TIMEOUT_MS,
      maxRetryDelayMs: MAX_RETRY_DELAY_MS,
      open: linkListener =>
        openReceiverLink(services, clock, receiver, linkListener),
      onOpen: () => listener.onStatus({phase: 'connected'}),
      onStatus: listener.onStatus,
      onData: bytes => {
        this.link.reportPayload();
        decoder.write(bytes);
        this.pauseWatchdog.reset();
      },
    });
  }

  start(): void {
    this.allowSuspension = this.services.location.preventSuspension();
    this.link.start();
  }

  retryNow(): void {
    this.link.retryNow();
  }

  stop(): void {
    this.pauseWatchdog.stop();
    this.link.stop();
    this.allowSuspension?.();
  }

  sendCorrections(segments: CorrectionSegment[]): void {
    this.corrections.add(segments);
  }
}
