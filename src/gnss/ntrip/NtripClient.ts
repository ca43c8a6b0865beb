import {Buffer} from 'buffer';

import type {NtripProfile} from '@/models/ntripProfile';
import type {LinkListener} from '@/services/ByteLink';
import type {TcpService} from '@/services/TcpService';

import type {Clock} from '../Clock';
import {LinkError} from '../link/LinkError';
import type {LinkStatus} from '../link/ReconnectingLink';
import {ReconnectingLink} from '../link/ReconnectingLink';
import type {CorrectionSegment} from '../rtcm/RtcmSplitter';
import {RtcmSplitter} from '../rtcm/RtcmSplitter';
import type {ResponseKind} from './NtripResponseReader';
import {NtripResponseReader} from './NtripResponseReader';
import {createNtripRequest} from './request';

const GGA_INTERVAL_MS = 10_000;
const STALL_TIMEOUT_MS = 20_000;
const MAX_RETRY_DELAY_MS = 60_000;
const RATE_WINDOW_MS = 5000;

export interface CorrectionTraffic {
  bytesPerSecond: number;
  /** When correction bytes last arrived; null before any has. */
  latestTimestamp: number | null;
}

interface NtripClientOptions {
  tcp: TcpService;
  clock: Clock;
  profile: NtripProfile;
  password: string;
  onStatus(status: LinkStatus): void;
  onCorrections(segments: CorrectionSegment[]): void;
}

/** One correction stream from a caster, with the GGA uplink. */
export class NtripClient {
  private readonly link: ReconnectingLink;
  private reader = this.createReader();
  private gga: string | null = null;
  /** Null while no stream is accepted. */
  private nextGgaTimestamp: number | null = null;
  private cancelGgaTimer: (() => void) | null = null;
  private recentChunks: {timestamp: number; byteCount: number}[] = [];

  constructor(private readonly options: NtripClientOptions) {
    const {clock, profile, password, onStatus} = options;
    const request = createNtripRequest(
      {...profile, password},
      profile.mountpoint,
    );
    this.link = new ReconnectingLink({
      clock,
      stallTimeoutMs: STALL_TIMEOUT_MS,
      maxRetryDelayMs: MAX_RETRY_DELAY_MS,
      open: listener => this.connect(listener),
      onOpen: () => this.link.write(request),
      onData: bytes => this.reader.write(bytes),
      onStatus: status => {
        this.stopUplink();
        onStatus(status);
      },
    });
  }

  start(): void {
    this.link.start();
  }

  retryNow(): void {
    this.link.retryNow();
  }

  stop(): void {
    this.stopUplink();
    this.link.stop();
  }

  /** Each epoch also drives the uplink, because Android can pause timers with the screen off. */
  updateGga(gga: string): void {
    this.gga = gga;
    this.sendGgaIfDue();
  }

  getTraffic(): CorrectionTraffic {
    const minTimestamp = this.options.clock.now() - RATE_WINDOW_MS;
    const byteCount = this.recentChunks
      .filter(chunk => chunk.timestamp > minTimestamp)
      .reduce((sum, chunk) => sum + chunk.byteCount, 0);
    return {
      bytesPerSecond: (byteCount * 1000) / RATE_WINDOW_MS,
      latestTimestamp: this.recentChunks.at(-1)?.timestamp ?? null,
    };
  }

  private connect(listener: LinkListener) {
    const {host, port} = this.options.profile;
    this.reader = this.createReader();
    return this.options.tcp.connect({host, port}, listener);
  }

  private createReader(): NtripResponseReader {
    const splitter = new RtcmSplitter();
    return new NtripResponseReader({
      onAccepted: kind => this.handleAccepted(kind),
      onBody: bytes => {
        this.recordTraffic(bytes.length);
        this.link.reportPayload();
        this.options.onCorrections(splitter.split(bytes));
      },
    });
  }

  private handleAccepted(kind: ResponseKind): void {
    if (kind === 'sourcetable') {
      throw new LinkError('unknownMountpoint');
    }
    this.options.onStatus({phase: 'connected'});
    if (this.options.profile.sendGga) {
      this.nextGgaTimestamp = 0;
      this.sendGgaIfDue();
    }
  }

  private recordTraffic(byteCount: number): void {
    const timestamp = this.options.clock.now();
    this.recentChunks = this.recentChunks.filter(
      chunk => chunk.timestamp > timestamp - RATE_WINDOW_MS,
    );
    this.recentChunks.push({timestamp, byteCount});
  }

  private sendGgaIfDue(): void {
    if (
      this.nextGgaTimestamp !== null &&
      this.options.clock.now() >= this.nextGgaTimestamp
    ) {
      this.sendGga();
    }
  }

  private sendGga(): void {
    if (this.gga === null) {
      return;
    }
    const {clock} = this.options;
    this.stopUplink();
    this.nextGgaTimestamp = clock.now() + GGA_INTERVAL_MS;
    this.cancelGgaTimer = clock.schedule(() => this.sendGga(), GGA_INTERVAL_MS);
    void this.link.write(Buffer.from(`${this.gga}\r\n`));
  }

  private stopUplink(): void {
    this.cancelGgaTimer?.();
    this.cancelGgaTimer = null;
    this.nextGgaTimestamp = null;
  }
}
