import i18next from 'i18next';

const ARABIC_LETTER = /[\u0620-\u064a\u066e-\u06d3]/;
const SEPARATOR = ' · ';
const RIGHT_TO_LEFT_MARK = '\u200f';

/**
 * A paragraph takes its direction from its first letter, so an Arabic or Persian sentence that starts
 * with a Latin name would be laid out from the left. Returns `text` with a mark that prevents this.
 * A mark after each `SEPARATOR` keeps the next item's number from joining a Latin item before it.
 */
export function markRightToLeft(text: string): string {
  return text.search(ARABIC_LETTER) > 0 && i18next.dir() === 'rtl'
    ? RIGHT_TO_LEFT_MARK +
        text.replaceAll(SEPARATOR, SEPARATOR + RIGHT_TO_LEFT_MARK)
    : text;
}
