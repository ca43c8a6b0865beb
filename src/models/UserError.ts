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

/** Recognises ENOSPC and SQLITE_FULL by message: the native modules give them no common code. */
export function isStorageFullError(error: unknown): boolean {
  return /ENOSPC|SQLITE_FULL|disk is full|no space left|out of space/i.test(
    String(error),
  );
}
