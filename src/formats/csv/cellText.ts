import {parseAngle} from '@/geodesy/angleText';
import type {AngleAxis} from '@/geodesy/angleText';
import {normalizeDigits} from '@/models/parseDecimal';

export interface NumberFormat {
  decimalMark: '.' | ',';
  /** True if the other mark is seen to separate thousands. */
  hasGrouping: boolean;
}

const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
// Spaces and apostrophes, which can only separate thousands.
const SPACED_GROUPS = /^[+-]?\d{1,3}([\s'’]\d{3})+([.,]\d+)?$/;
const MARKED_GROUPS =
  /^[+-]?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const SINGLE_MARK = /^[+-]?\d*[.,]\d+$/;

/** Infers the format from the cells that hold coordinates or heights. */
export function detectNumberFormat(
  cells: string[],
  defaultMark: '.' | ',',
): NumberFormat {
  const grouped = cells.find(
    cell => MARKED_GROUPS.test(cell) && !SINGLE_MARK.test(cell),
  );
  if (grouped) {
    return {
      decimalMark: /[.,]/.exec(grouped)?.[0] === ',' ? '.' : ',',
      hasGrouping: true,
    };
  }
  const countCells = (mark: string) =>
    cells.filter(cell => cell.includes(mark)).length;
  const otherMark = defaultMark === '.' ? ',' : '.';
  return {
    decimalMark:
      countCells(otherMark) > countCells(defaultMark) ? otherMark : defaultMark,
    hasGrouping: false,
  };
}

/** Returns null for other text, and for `1,234` in a file of decimal points, which could be either number. */
export function parseCellNumber(
  cell: string,
  {decimalMark, hasGrouping}: NumberFormat,
): number | null {
  const otherMark = decimalMark === '.' ? ',' : '.';
  const usualText = decimalMark === '.' ? cell : cell.replace(',', '.');
  if (!cell.includes(otherMark) && PLAIN_NUMBER.test(usualText)) {
    return Number(usualText);
  }
  let text = normalizeDigits(cell.normalize('NFKC')).replace(/\s*m$/, '');
  if (SPACED_GROUPS.test(text)) {
    text = text.replace(/[\s'’]/g, '');
  } else if (MARKED_GROUPS.exec(text)?.[1] === otherMark) {
    if (!hasGrouping && SINGLE_MARK.test(text)) {
      return null;
    }
    text = text.replaceAll(otherMark, '');
  }
  text = text.replace(',', '.');
  return PLAIN_NUMBER.test(text) ? Number(text) : null;
}

/** A number, or an angle in any notation. */
export function parseCoordinateCell(
  cell: string,
  format: NumberFormat,
  axis?: AngleAxis,
): number | null {
  return (
    parseCellNumber(cell, format) ??
    (axis && SINGLE_MARK.test(cell) ? null : parseAngle(cell, axis))
  );
}

/** True for text that could be a coordinate, whatever the file's number format. */
export function isCoordinateText(cell: string): boolean {
  return estimateCoordinate(cell) !== null;
}

export function estimateCoordinate(cell = ''): number | null {
  const decimalMark = cell.lastIndexOf(',') > cell.lastIndexOf('.') ? ',' : '.';
  return (
    parseCoordinateCell(cell, {decimalMark, hasGrouping: true}) ??
    parseCellNumber(cell, {
      decimalMark: decimalMark === '.' ? ',' : '.',
      hasGrouping: true,
    })
  );
}

/**
 * Returns the number in an attribute cell only if nothing of the text is lost by it,
 * so `0001`, `1E5` and `+420123456` stay text.
 */
export function parseAttributeNumber(
  cell: string,
  format: NumberFormat,
): number | null {
  const isLossless = /^[-−]?(0|[1-9][\d\s.,']*|0[.,]\d+)$/.test(cell);
  const hasForeignMark =
    !format.hasGrouping &&
    /[\s']/.test(cell) === false &&
    cell.includes(format.decimalMark === '.' ? ',' : '.');
  const value =
    isLossless && !hasForeignMark ? parseCellNumber(cell, format) : null;
  return value !== null && Math.abs(value) <= Number.MAX_SAFE_INTEGER
    ? value
    : null;
}

/** True for an angle with minutes or a hemisphere, and for a small number finer than a local grid's millimetres. */
export function isDegreeText(cell: string): boolean {
  const value = estimateCoordinate(cell);
  return (
    value !== null &&
    Math.abs(value) <= 180 &&
    (/[.,]\d{5}/.test(cell) || !/^[+-]?[\d.,]+$/.test(cell))
  );
}
