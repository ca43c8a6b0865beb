import {Buffer} from 'buffer';

/** Returns the longest prefix of `text` that ends on a character boundary and fits `maxByteCount` in UTF-8. */
export function truncateUtf8(text: string, maxByteCount: number): string {
  let byteCount = 0;
  let length = 0;
  for (const character of text) {
    byteCount += Buffer.byteLength(character);
    if (byteCount > maxByteCount) {
      break;
    }
    length += character.length;
  }
  return text.slice(0, length);
}
