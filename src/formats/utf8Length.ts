import {NON_ASCII_PATTERN} from './text/encodings';

/** Encoding the text to measure it allocates a buffer, and a DBF measures every value. */
export function countUtf8Bytes(text: string): number {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.length;
  }
  let byteCount = 0;
  for (let index = 0; index < text.length; index++) {
    const codePoint = text.codePointAt(index) as number;
    if (codePoint > 0xffff) {
      byteCount += 4;
      index++;
    } else if (codePoint > 0x7ff) {
      byteCount += 3;
    } else {
      byteCount += codePoint > 0x7f ? 2 : 1;
    }
  }
  return byteCount;
}

/** Returns the longest prefix of `text` that ends on a character boundary and fits `maxByteCount` in UTF-8. */
export function truncateUtf8(text: string, maxByteCount: number): string {
  let byteCount = 0;
  let length = 0;
  for (const character of text) {
    byteCount += countUtf8Bytes(character);
    if (byteCount > maxByteCount) {
      break;
    }
    length += character.length;
  }
  return text.slice(0, length);
}
