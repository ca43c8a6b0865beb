import {ntripProfileTable} from '@/database/ntripProfiles';
import {createId} from '@/models/id';
import type {NtripProfile} from '@/models/ntripProfile';
import type {AppContext} from '@/runtime/AppContext';
import type {SecretService} from '@/services/SecretService';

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

/** Creates the profile when `profileId` is undefined. */
export async function saveNtripProfile(
  {database, services: {secrets}}: AppContext,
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
    await (profileId
      ? ntripProfileTable.update(transaction, profile)
      : ntripProfileTable.insert(transaction, profile));
    // The keychain refuses an empty secret.
    await (password === ''
      ? secrets.remove(key)
      : secrets.write(key, password));
  });
  return profile;
}

export function deleteNtripProfile(
  {database, services: {secrets}}: AppContext,
  profileId: string,
): Promise<void> {
  return database.write(async transaction => {
    await ntripProfileTable.delete(transaction, profileId);
    await secrets.remove(getPasswordKey(profileId));
  });
}
