import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {SecretService} from '@/services/SecretService';

const ACCOUNT_NAME = 'backsight';

export function createSecretService(): SecretService {
  return {
    async read(key) {
      const credentials = await getGenericPassword({service: key});
      return credentials ? credentials.password : null;
    },
    async write(key, secret) {
      // NTRIP reconnects while the phone is locked, so "when unlocked" is too strict.
      const result = await setGenericPassword(ACCOUNT_NAME, secret, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`The keychain did not store the secret for key ${key}`);
      }
    },
    async remove(key) {
      await resetGenericPassword({service: key});
    },
  };
}
