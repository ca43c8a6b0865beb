import {
  ACTIVE_NTRIP_PROFILE_ID,
  ntripProfileTable,
} from '@/database/ntripProfiles';
import {writeSetting} from '@/database/settings';
import {createId} from '@/models/id';
import type {NtripProfile} from '@/models/ntripProfile';
import type {SecretService} from '@/services/SecretService';

import type {GnssContext} from '../GnssContext';

export interface NtripProfileFields extends Omit<
  NtripProfile,
  'id' | 'updatedAt'
> {
  password: string;
}

function getPasswordKey(profileId: string): string {
  return `ntrip.${profileId}`;
}

/** Empty when there is none, as after restoring a backup on another phone. */
export async function readNtripPassword(
  secrets: SecretService,
  profileId: string,
): Promise<string> {
  return (await secrets.read(getPasswordKey(profileId))) ?? '';
}

/** Creates the profile, and makes it the active one, when `profileId` is undefined. */
export async function saveNtripProfile(
  {database, services: {secrets}}: GnssContext,
  {password, ...fields}: NtripProfileFields,
  profileId?: string,
): Promise<NtripProfile> {
  const profile = {
    ...fields,
    id: profileId ?? createId(),
    updatedAt: Date.now(),
  };
  const key = getPasswordKey(profile.id);
  await database.write(async transaction => {
    if (profileId) {
      await ntripProfileTable.update(transaction, profile);
    } else {
      await ntripProfileTable.insert(transaction, profile);
      await writeSetting(transaction, ACTIVE_NTRIP_PROFILE_ID, profile.id);
    }
    // The keychain refuses an empty secret.
    await (password === ''
      ? secrets.remove(key)
      : secrets.write(key, password));
  });
  return profile;
}

export function deleteNtripProfile(
  {database, services: {secrets}}: GnssContext,
  profileId: string,
): Promise<void> {
  return database.write(async transaction => {
    await ntripProfileTable.delete(transaction, profileId);
    await secrets.remove(getPasswordKey(profileId));
  });
}
