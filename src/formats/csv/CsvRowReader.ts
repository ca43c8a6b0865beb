import Papa from 'papaparse';

import {UserError} from '@/models/UserError';

import {checkRecordSize} from '../import/limits';
import {normalizeLineBreaks} from '../text/normalizeLineBreaks';
import type {TextChunkReader} from '../text/TextChunkReader';

// DOS ends a text file with Ctrl-Z.
const END_OF_FILE_MARK = '\x1a';
// Parsing a long unfinished row again for each piece would take quadratic time.
const REPARSE_GROWTH_FACTOR = 1.25;

export function isBlankRow(row: string[]): boolean {
  return row.every(cell => cell === '');
}

/** Parses the complete rows of `text`. Cells are trimmed, and a run of spaces is one delimiter. */
export function parseRows(
  text: string,
  delimiter: string,
  isComplete: boolean,
): {rows: string[][]; restText: string; badQuoteIndex: number | null} {
  const parser = new Papa.Parser({delimiter, newline: '\n'});
  const {data, errors, meta}: Papa.ParseResult<string[]> = parser.parse(
    text,
    0,
    !isComplete,
  );
  const rows = data.map(row => row.map(cell => cell.trim()));
  return {
    rows:
      delimiter === ' '
        ? rows.map(row => row.filter(cell => cell !== ''))
        : rows,
    restText: isComplete ? '' : text.slice(meta.cursor),
    badQuoteIndex:
      errors.find(error => (error.row ?? 0) < data.length)?.row ?? null,
  };
}

/** Reads the rows of a delimited file in pieces. */
export class CsvRowReader {
  /** The index of the next row. */
  rowIndex = 0;
  private restText = '';
  private minParsedLength = 0;
  private heldLineBreak = '';

  constructor(
    readonly chunks: TextChunkReader,
    private readonly delimiter: string,
  ) {}

  async readRows(): Promise<string[][]> {
    let piece = this.heldLineBreak + (await this.chunks.readChunk());
    const {isAtEnd} = this.chunks;
    // The LF of a CRLF may be in the next piece.
    this.heldLineBreak = !isAtEnd && piece.endsWith('\r') ? '\r' : '';
    if (this.heldLineBreak !== '' || piece.endsWith(END_OF_FILE_MARK)) {
      piece = piece.slice(0, -1);
    }
    const text = this.restText + normalizeLineBreaks(piece);
    if (!isAtEnd && text.length < this.minParsedLength) {
      this.restText = text;
      return [];
    }
    const {rows, restText, badQuoteIndex} = parseRows(
      text,
      this.delimiter,
      isAtEnd,
    );
    // A stray quote swallows the rows after it, so it cannot be treated as one bad row.
    if (badQuoteIndex !== null) {
      throw new UserError('importing:errors.badQuote', {
        number: this.rowIndex + badQuoteIndex + 1,
      });
    }
    checkRecordSize(restText.length);
    this.restText = restText;
    this.minParsedLength = restText.length * REPARSE_GROWTH_FACTOR;
    this.rowIndex += rows.length;
    return rows;
  }
}
