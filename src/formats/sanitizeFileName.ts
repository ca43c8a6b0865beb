import {truncateUtf8} from './utf8Length';

const MAX_BYTE_COUNT = 120;
const FORBIDDEN_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069<>:"/\\|?*#%]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Turns a user's text into one path segment, without extension, that is valid on phones and on Windows. */
export function sanitizeFileName(name: string): string {
  const safeName = truncateUtf8(
    name.replace(FORBIDDEN_CHARACTERS, '_'),
    MAX_BYTE_COUNT,
  ).replace(/^[.\s]+|[.\s]+$/g, '');
  return safeName === '' || WINDOWS_DEVICE_NAME.test(safeName)
    ? `_${safeName}`
    : safeName;
}
