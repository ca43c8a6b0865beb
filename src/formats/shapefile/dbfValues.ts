import type {AttributeValue, FieldType} from '@/models/attributeSchema';
import {createDataView} from '@/models/createDataView';
import {isIsoDate} from '@/models/isIsoDate';

import {parseNumberOrKeep} from '../import/FieldList';
import {
  decodeText,
  hasDecodingErrors,
  REPLACEMENT_CHARACTER,
} from '../text/encodings';
import type {DbfBlock, DbfColumn} from './DbfFile';
import {cutAtZeroByte} from './DbfFile';

const DELETED_FLAG = 0x2a;
// ArcGIS and GDAL read a wider column as a double.
const MAX_INTEGER_WIDTH = 18;
// Zero bytes and non-ASCII bytes.
const NEEDS_DECODING = /[^\t-~]/;
const TYPES_BY_LETTER: Record<string, FieldType | undefined> = {
  C: 'text',
  V: 'text',
  N: 'decimal',
  F: 'decimal',
  I: 'integer',
  D: 'date',
  L: 'boolean',
};

export type DecodeCell = (bytes: Uint8Array) => string;

export function isDeletedRow(block: DbfBlock, rowOffset: number): boolean {
  return block.bytes[rowOffset] === DELETED_FLAG;
}

/** Returns null for a memo or binary column, whose content is not text in the DBF. */
export function getColumnType({
  type,
  decimalCount,
  byteCount,
}: DbfColumn): FieldType | null {
  return type === 'N' && decimalCount === 0 && byteCount <= MAX_INTEGER_WIDTH
    ? 'integer'
    : (TYPES_BY_LETTER[type] ?? null);
}

/**
 * Returns null if the bytes are invalid in `encoding`. Writers cut text at the column's width even
 * inside a character, and `allowsCut` drops that incomplete character.
 */
export function decodeCellBytes(
  bytes: Uint8Array,
  encoding: string,
  allowsCut: boolean,
): string | null {
  const text = decodeText(bytes, encoding);
  const isCut =
    allowsCut &&
    text.indexOf(REPLACEMENT_CHARACTER) === text.length - 1 &&
    isMultiByte(encoding);
  if (isCut) {
    return text.slice(0, -1);
  }
  return hasDecodingErrors(text, bytes, encoding) ? null : text;
}

function isMultiByte(encoding: string): boolean {
  return /^(utf|gb|big5|shift|euc)/.test(encoding);
}

export function readCellText(
  block: DbfBlock,
  start: number,
  {byteCount}: DbfColumn,
  decodeCell: DecodeCell,
): string {
  const text = block.binaryText.slice(start, start + byteCount).trim();
  return NEEDS_DECODING.test(text)
    ? decodeCell(
        cutAtZeroByte(block.bytes.subarray(start, start + byteCount)),
      ).trim()
    : text;
}

function parseDate(text: string): string | undefined {
  const isoText = `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`;
  if (isIsoDate(isoText)) {
    return isoText;
  }
  return Number(text) === 0 ? undefined : text;
}

function parseLogical(text: string): boolean | undefined {
  return text === '?' ? undefined : 'TY1'.includes(text[0].toUpperCase());
}

/** Returns undefined for an empty cell. A cell that does not fit its type is kept as text. */
export function readCellValue(
  block: DbfBlock,
  rowOffset: number,
  column: DbfColumn,
  decodeCell: DecodeCell,
): AttributeValue | undefined {
  const start = rowOffset + column.offset;
  if (column.type === 'I' && column.byteCount === 4) {
    return createDataView(block.bytes).getInt32(start, true);
  }
  const text = readCellText(block, start, column, decodeCell);
  if (text === '') {
    return undefined;
  }
  switch (column.type) {
    case 'N':
    case 'F':
    case 'I':
      // Asterisks are shapelib's null, and dBASE's overflow.
      return text[0] === '*'
        ? undefined
        : parseNumberOrKeep(text.replace(',', '.'));
    case 'D':
      return parseDate(text);
    case 'L':
      return parseLogical(text);
    default:
      return text;
  }
}
