/** Turns CRLF and CR into LF. */
export function normalizeLineBreaks(text: string): string {
  return text.includes('\r')
    ? text.replaceAll('\r\n', '\n').replaceAll('\r', '\n')
    : text;
}
