import i18next from 'i18next';

import type {MessageParameters} from '@/models/UserError';
import {isStorageFullError, UserError} from '@/models/UserError';

import type {MessageKey} from './MessageKey';

/** Translates a key that domain code chose at run time. */
export function translateMessage(
  key: MessageKey,
  parameters: MessageParameters = {},
): string {
  return i18next.t(key as never, {
    replace: parameters,
    count: parameters.count as number | undefined,
  });
}

/** Returns what to tell the user about `error`. An unexpected error is logged, since its text is not shown. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) {
    return translateMessage(error.messageKey, error.parameters);
  }
  if (isStorageFullError(error)) {
    return i18next.t('errors.storageFull');
  }
  console.warn(error);
  return i18next.t('errors.unexpected');
}
