import type {Steps} from '@/models/steps';

import {estimateCoordinate, isCoordinateText} from './cellText';
import {DELIMITERS} from './CsvLayout';
import {isBlankRow, parseRows} from './CsvRowReader';
import {isGeometryText} from './geometryText';
import {
  findPairIndex,
  matchCoordinatePair,
  namePairHeadings,
  splitPairCell,
} from './pairColumn';
import {listNamedPairs, proposeColumns} from './proposeColumns';

const SAMPLE_ROW_COUNT = 100;
const MAX_TITLE_CELL_RATIO = 10;

export interface CsvTable {
  delimiter: string;
  headerIndex: number | null;
  firstDataIndex: number;
  pairIndex: number | null;
  /** One for each column; empty where it has none. */
  headings: string[];
  dataRows: string[][];
}

function isPositionRow(row: string[]): boolean {
  let coordinateCount = 0;
  return row.some(
    cell =>
      isGeometryText(cell) ||
      matchCoordinatePair(cell) !== null ||
      (isCoordinateText(cell) && ++coordinateCount === 2),
  );
}

function readSampleRows(
  text: string,
  delimiter: string,
  isComplete: boolean,
): string[][] {
  return parseRows(text, delimiter, isComplete).rows.slice(0, SAMPLE_ROW_COUNT);
}

/** Takes the first delimiter that finds positions in most of the rows in which any does, preferably with their headings. */
function* detectDelimiter(text: string, isComplete: boolean): Steps<string> {
  // Excel's hint.
  const declared = /^"?sep=(.)"?\n/i.exec(text)?.[1];
  if (declared) {
    return declared;
  }
  const allCounts = [];
  for (const delimiter of DELIMITERS) {
    const rows = readSampleRows(text, delimiter, isComplete);
    const splitRows = rows.filter(row => row.length > 1);
    allCounts.push({
      delimiter,
      positionCount: splitRows.filter(isPositionRow).length,
      splitCount: splitRows.length,
      hasHeader: splitRows.some(row => listNamedPairs(row).length > 0),
    });
    yield;
  }
  const counts = allCounts.filter(
    ({delimiter}) =>
      delimiter !== ' ' ||
      !text.split('\n', SAMPLE_ROW_COUNT).some(isGeometryText),
  );
  const bestCount = Math.max(...counts.map(count => count.positionCount));
  const candidates = counts.filter(({positionCount, splitCount}) =>
    bestCount > 0 ? positionCount * 2 > bestCount : splitCount > 1,
  );
  const best =
    candidates.find(
      ({delimiter, hasHeader}) => hasHeader && delimiter !== ' ',
    ) ?? candidates[0];
  return best?.delimiter ?? ',';
}

/** A quote counts only directly after a delimiter, so in `1, 2, "a, b"` the space belongs to it. */
function includeSpace(delimiter: string, text: string): string {
  const isAlwaysSpaced = text
    .split(delimiter)
    .slice(1)
    .every(piece => /^( |\n|$)/.test(piece));
  return delimiter !== ' ' && isAlwaysSpaced && text.includes(`${delimiter} "`)
    ? `${delimiter} `
    : delimiter;
}

/** Skips title rows that happen to hold two numbers, such as `Job,12,2024`. */
function findFirstDataIndex(rows: string[][]): number {
  const positionRows = rows.filter(isPositionRow);
  const {x, y, geometry} = proposeColumns([], positionRows, false).columns;
  const isTypicalCell = (row: string[], index: number) => {
    const value = estimateCoordinate(row[index]);
    const typical =
      estimateCoordinate(
        positionRows[Math.floor(positionRows.length / 2)][index],
      ) ?? 0;
    return (
      value !== null &&
      (Math.abs(typical) <= 360 ||
        Math.abs(value) * MAX_TITLE_CELL_RATIO > Math.abs(typical))
    );
  };
  return rows.findIndex(row =>
    x === null || y === null
      ? geometry !== null && isGeometryText(row[geometry] ?? '')
      : isTypicalCell(row, x) && isTypicalCell(row, y),
  );
}

function countCells(row: string[]): number {
  return row.filter(cell => cell !== '').length;
}

/** Returns the last row above the data that has no numbers and about as many cells as the data. */
function findUnnamedHeaderIndex(
  rows: string[][],
  firstDataIndex: number,
): number {
  const minCellCount = Math.min(
    countCells(rows[firstDataIndex]),
    Math.max(2, countCells(rows[firstDataIndex]) - 1),
  );
  return rows
    .slice(0, firstDataIndex)
    .map(row => countCells(row) >= minCellCount && !row.some(isCoordinateText))
    .lastIndexOf(true);
}

/** Finds the table in the first part of a file: its delimiter, its header if any, and where its data starts. */
export function* detectTable(
  text: string,
  isComplete: boolean,
  chosenDelimiter?: string,
): Steps<CsvTable> {
  const delimiter = includeSpace(
    chosenDelimiter ?? (yield* detectDelimiter(text, isComplete)),
    text,
  );
  const fileRows = readSampleRows(text, delimiter, isComplete);
  const pairIndex = findPairIndex(fileRows);
  yield;
  const rows = fileRows.map(row => splitPairCell(row, pairIndex));
  let firstDataIndex = findFirstDataIndex(rows);
  yield;
  const rowsAbove = firstDataIndex < 0 ? rows : rows.slice(0, firstDataIndex);
  let headerIndex = rowsAbove.findIndex(row => listNamedPairs(row).length > 0);
  if (headerIndex < 0) {
    headerIndex =
      firstDataIndex < 0
        ? rows.findIndex(row => !isBlankRow(row))
        : findUnnamedHeaderIndex(rows, firstDataIndex);
  }
  if (headerIndex >= 0 || firstDataIndex < 0) {
    firstDataIndex = headerIndex + 1;
  }
  const dataRows = rows.slice(firstDataIndex).filter(row => !isBlankRow(row));
  const lengths = dataRows.map(row => row.length);
  // With spaces as the delimiter, the last column takes the rest of the line.
  const columnCount =
    delimiter === ' ' ? countSpacedColumns(dataRows) : Math.max(0, ...lengths);
  let headings = rows[headerIndex] ?? new Array(columnCount).fill('');
  if (pairIndex !== null) {
    headings = namePairHeadings(headings, pairIndex);
  } else if (delimiter === ' ' && headings.length > columnCount) {
    const headerLine = text.split('\n', headerIndex + 1)[headerIndex];
    headings = joinSpacedHeadings(headerLine, headings, columnCount);
  }
  return {
    delimiter,
    pairIndex,
    headerIndex: headerIndex < 0 ? null : headerIndex,
    firstDataIndex,
    headings,
    dataRows,
  };
}

/** Keeps `Point ID` and `Northing (m)` together, whose `words` would each take a column. */
function joinSpacedHeadings(
  headerLine: string,
  words: string[],
  columnCount: number,
): string[] {
  const alignedHeadings = headerLine.trim().split(/ {2,}/);
  if (!headerLine.includes('"') && alignedHeadings.length >= columnCount) {
    return alignedHeadings;
  }
  return words
    .join('\t')
    .replace(/\t(?=[([])/g, ' ')
    .replace(/^(point|pt|punkt)\t(?=(id|no|nr|number|name|#)\.?\t)/i, '$1 ')
    .replace(/^(#|\/\/)\t(?=(point|pt|id|name|x|y)\b)/i, '')
    .split('\t');
}

/** The columns up to the last numeric one of the shortest row, and one for a description. */
function countSpacedColumns(rows: string[][]): number {
  const lengths = rows.filter(isPositionRow).map(row => {
    const textIndex = row.findIndex(
      (cell, index) => index > 1 && !isCoordinateText(cell),
    );
    return textIndex < 0 ? row.length : textIndex + 1;
  });
  return Math.max(0, ...lengths);
}
