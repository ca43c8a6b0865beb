// A spreadsheet runs a cell as a formula when it starts with one of these characters, also after spaces.
// Text that already starts with apostrophes gets one more, so that unescaping is exact.
const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@])/;

/** Keeps a text from being run as a formula, by an apostrophe in front. Numbers need no escaping. */
function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}

/** Returns a cell of a comma-separated file (RFC 4180). A missing value is an empty cell. */
export function escapeCell(
  value: string | number | boolean | null | undefined,
): string {
  if (typeof value !== 'string') {
    return String(value ?? '');
  }
  const text = escapeFormula(value);
  // Semicolons and tabs are quoted too, since a spreadsheet may split on them.
  return /[",;\t\r\n]|^\s|\s$/.test(text)
    ? `"${text.replace(/"/g, '""')}"`
    : text;
}
