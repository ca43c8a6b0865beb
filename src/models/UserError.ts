import type {MessageKey} from '@/locales/MessageKey';

export type MessageParameters = Record<string, string | number>;

/** A failure that the user can act on. Screens show the translation of `messageKey`. */
export class UserError extends Error {
  constructor(
    readonly messageKey: MessageKey,
    readonly parameters: MessageParameters = {},
    readonly options: {cause?: unknown} = {},
  ) {
    super(`${messageKey} ${JSON.stringify(parameters)}`);
    this.name = 'UserError';
  }
}

const STORAGE_FULL_MESSAGE =
  /ENOSPC|SQLITE_FULL|disk is full|no space left|out of space/i;
/** NSFileWriteOutOfSpaceError. iOS translates its message. */
const IOS_STORAGE_FULL_CODE = 'NSCocoaErrorDomain:640';

/** The native modules give a full disk no common code. */
export function isStorageFullError(error: unknown): boolean {
  return (
    STORAGE_FULL_MESSAGE.test(String(error)) ||
    (error instanceof Error &&
      'code' in error &&
      error.code === IOS_STORAGE_FULL_CODE)
  );
}
