import {ntripStatusAtom} from '@/atoms/gnss';
import type {NtripProfile} from '@/models/ntripProfile';

import type {Clock} from '../Clock';
import type {GnssContext} from '../GnssContext';
import type {CorrectionSegment} from '../rtcm/RtcmSplitter';
import type {CorrectionTraffic} from './NtripClient';
import {NtripClient} from './NtripClient';
import {readNtripPassword} from './storeProfile';

/** A receiver holds its RTK solution on old corrections for up to about a minute. */
const CORRECTION_LIFETIME_MS = 120_000;

/** Runs the single NTRIP stream of the active profile. */
export class CorrectionService {
  private client: NtripClient | null = null;
  private profileKey = '';
  private gga: string | null = null;
  private latestDelivery: {profile: NtripProfile; timestamp: number} | null =
    null;

  constructor(
    private readonly context: GnssContext,
    private readonly clock: Clock,
    private readonly onCorrections: (segments: CorrectionSegment[]) => void,
  ) {}

  /** Calls must not overlap. An unchanged profile keeps its stream. */
  async setProfile(profile: NtripProfile | null): Promise<void> {
    const profileKey = profile ? JSON.stringify(profile) : '';
    if (profileKey === this.profileKey) {
      return;
    }
    const {services, store} = this.context;
    this.client?.stop();
    this.client = null;
    this.profileKey = '';
    store.set(ntripStatusAtom, null);
    if (!profile) {
      return;
    }
    this.client = new NtripClient({
      tcp: services.tcp,
      clock: this.clock,
      profile,
      password: await readNtripPassword(services.secrets, profile.id),
      onStatus: status => store.set(ntripStatusAtom, status),
      onCorrections: segments => {
        this.latestDelivery = {profile, timestamp: this.clock.now()};
        this.onCorrections(segments);
      },
    });
    this.profileKey = profileKey;
    this.updateGga(this.gga);
    this.client.start();
  }

  updateGga(gga: string | null): void {
    this.gga = gga;
    if (gga) {
      this.client?.updateGga(gga);
    }
  }

  retryNow(): void {
    this.client?.retryNow();
  }

  getTraffic(): CorrectionTraffic | null {
    return this.client?.getTraffic() ?? null;
  }

  /** The profile whose corrections the receiver can still be using, also just after its stream has ended. */
  getEffectiveProfile(): NtripProfile | null {
    const delivery = this.latestDelivery;
    return delivery &&
      this.clock.now() - delivery.timestamp < CORRECTION_LIFETIME_MS
      ? delivery.profile
      : null;
  }
}
