// Matches & < > " and what XML forbids. One character class is the fastest test on an interpreter.
// XML 1.0 cannot hold control characters other than tab and line ends, not even as references.
const SPECIAL_CHARACTER = /[^ !#-%'-;=?-\ufffd]/;
const SPECIAL_CHARACTERS = new RegExp(SPECIAL_CHARACTER, 'g');
const REPLACEMENTS: Record<string, string | undefined> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** For element text and double-quoted attributes. A character that XML forbids becomes U+FFFD. */
export function escapeXml(text: string): string {
  return SPECIAL_CHARACTER.test(text)
    ? text.replace(
        SPECIAL_CHARACTERS,
        character => REPLACEMENTS[character] ?? '\ufffd',
      )
    : text;
}

/** Returns nothing for empty text. */
export function formatXmlElement(name: string, text: string): string {
  return text === '' ? '' : `<${name}>${escapeXml(text)}</${name}>`;
}
