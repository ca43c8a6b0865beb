import {parseTcpAddress} from '@/components/fields/TcpAddressFields';
import {ntripProfileTable} from '@/database/ntripProfiles';
import type {NtripProfileFields} from '@/gnss/ntrip/storeProfile';
import {readNtripPassword} from '@/gnss/ntrip/storeProfile';
import type {AppContext} from '@/runtime/AppContext';

export interface ProfileValues extends Omit<NtripProfileFields, 'port'> {
  port: string;
}

const NEW_PROFILE_VALUES: ProfileValues = {
  host: '',
  port: '2101',
  mountpoint: '',
  user: '',
  password: '',
  sendGga: false,
  referenceFrame: null,
};

export async function readProfileValues(
  {database, services}: AppContext,
  profileId: string | undefined,
): Promise<ProfileValues> {
  if (profileId === undefined) {
    return NEW_PROFILE_VALUES;
  }
  const {host, port, mountpoint, user, sendGga, referenceFrame} =
    await ntripProfileTable.get(database, profileId);
  return {
    host,
    port: String(port),
    mountpoint,
    user,
    password: await readNtripPassword(services.secrets, profileId),
    sendGga,
    referenceFrame,
  };
}

/** Providers often print a mountpoint with its leading slash. */
export function normalizeMountpoint(text: string): string {
  return text.trim().replace(/^\//, '');
}

export function parseProfileValues(values: ProfileValues): NtripProfileFields {
  return {
    ...values,
    ...parseTcpAddress(values),
    mountpoint: normalizeMountpoint(values.mountpoint),
    user: values.user.trim(),
  };
}
