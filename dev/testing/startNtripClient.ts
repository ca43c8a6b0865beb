import type {Clock} from '@/gnss/Clock';
import type {LinkStatus} from '@/gnss/link/ReconnectingLink';
import {NtripClient} from '@/gnss/ntrip/NtripClient';
import type {NtripProfileFields} from '@/gnss/ntrip/storeProfile';
import type {TcpService} from '@/services/TcpService';

import {CASTER_LOGIN} from '../server/gnss/mockCaster';

export function createProfileFields(
  fields: Partial<NtripProfileFields> & {port: number},
): NtripProfileFields {
  return {
    ...CASTER_LOGIN,
    host: '127.0.0.1',
    mountpoint: 'VRS_MSM',
    sendGga: true,
    referenceFrame: null,
    ...fields,
  };
}

/** Starts a client that records what it reports. The caller stops it. */
export function startNtripClient(
  tcp: TcpService,
  clock: Clock,
  {password, ...fields}: NtripProfileFields,
) {
  const statuses: LinkStatus[] = [];
  const chunks: Uint8Array[] = [];
  const client = new NtripClient({
    tcp,
    clock,
    profile: {...fields, id: 'profile', updatedAt: 0},
    password,
    onStatus: status => statuses.push(status),
    onCorrections: segments => chunks.push(...segments.map(({bytes}) => bytes)),
  });
  client.start();
  return {
    client,
    getStatus: () => statuses[statuses.length - 1],
    getCorrections: () => Buffer.concat(chunks),
  };
}
