import type {OfflineRegion} from '@/models/offlineRegion';
import {isStorageFullError, UserError} from '@/models/UserError';

/** Stores the message's key, not its text, so that it follows a change of language. */
export function describeFailure(error: unknown): OfflineRegion['failure'] {
  if (error instanceof UserError) {
    return {messageKey: error.messageKey, parameters: error.parameters};
  }
  if (isStorageFullError(error)) {
    return {messageKey: 'common:errors.storageFull', parameters: {}};
  }
  console.warn(error);
  return {messageKey: 'common:errors.unexpected', parameters: {}};
}
