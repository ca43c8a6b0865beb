const EASTERN_DIGIT = /[٠-٩۰-۹]/g;
const DIRECTION_MARK = /[\u061c\u200e\u200f\u2066-\u2069]/g;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Rewrites Arabic and Persian digits, their decimal mark and comma, and the Unicode minus as ASCII, and drops bidirectional marks. */
export function normalizeDigits(text: string): string {
  return text
    .replace(DIRECTION_MARK, '')
    .replace(EASTERN_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/−/g, '-');
}

/** Parses a typed number. A comma is a decimal mark, never a thousands separator. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeDigits(text).trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
