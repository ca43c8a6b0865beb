import i18next from 'i18next';

const ARABIC_LETTER = /[\u0620-\u064a\u066e-\u06d3]/;
const SEPARATOR = ' · ';
const RIGHT_TO_LEFT_MARK = '\u200f';
/** A middle dot looks like the Arabic and Persian zero. The mark keeps the next item's number from joining a Latin item. */
const RIGHT_TO_LEFT_SEPARATOR = `، ${RIGHT_TO_LEFT_MARK}`;

/**
 * A paragraph takes its direction from its first letter, so an Arabic or Persian sentence that starts
 * with a Latin name would be laid out from the left. Returns `text` with a mark that prevents this,
 * and with each `SEPARATOR` replaced.
 */
export function markRightToLeft(text: string): string {
  return ARABIC_LETTER.test(text) && i18next.dir() === 'rtl'
    ? RIGHT_TO_LEFT_MARK + text.replaceAll(SEPARATOR, RIGHT_TO_LEFT_SEPARATOR)
    : text;
}
