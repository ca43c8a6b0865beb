import type {AngleAxis} from '@/geodesy/angleText';
import {parseAngle} from '@/geodesy/angleText';
import type {Position} from '@/models/geometry';

import {listHeadingWords} from '../import/columnNames';
import {parseCoordinateCell} from './cellText';
import type {CsvLayout} from './CsvLayout';

const HEMISPHERES = {
  longitude: {
    negativeWords: ['w', 'west'],
    positiveWords: ['e', 'east'],
    columnHeading: /^(ew|we|lon[a-z]*(hem[a-z]*|dir[a-z]*|ref|ew))$/,
  },
  latitude: {
    negativeWords: ['s', 'south'],
    positiveWords: ['n', 'north'],
    columnHeading: /^(ns|sn|lat[a-z]*(hem[a-z]*|dir[a-z]*|ref|ns))$/,
  },
};
const ANGLE_WORD = /^(lat|lon|lng)/;
const MINUTES_WORD = /^(min|mins|minutes?|minuten|m|mm)$/;
const SECONDS_WORD = /^(sec|secs|seconds?|sek|sekunden|s|ss)$/;
const PACKED_HEADING = /d\.mmss/i;
const PACKED_ANGLE = /^([^.,]+)(?:[.,](\d*))?( ?[NSEW])?$/i;

type Layout = Pick<CsvLayout, 'numberFormat' | 'headings'>;

/** Returns null unless both columns hold a coordinate. */
export type ReadCoordinates = (row: string[]) => Position | null;

/** Returns the number of columns of an angle: 3 for `Lat deg, Lat min, Lat sec`. */
function countAngleColumns(headings: string[], index: number): number {
  const isPart = (offset: number, partWord: RegExp) => {
    const words = listHeadingWords(headings[index + offset] ?? '');
    return (
      words.some(word => partWord.test(word)) &&
      (words.length === 1
        ? words[0].length > 2
        : words.length === 2 && words.some(word => ANGLE_WORD.test(word)))
    );
  };
  const isDegrees = listHeadingWords(headings[index] ?? '').some(word =>
    /^(d|dd|deg|degrees?|grad)$/.test(word),
  );
  if (!isDegrees || !isPart(1, MINUTES_WORD)) {
    return 1;
  }
  return isPart(2, SECONDS_WORD) ? 3 : 2;
}

/** Reads `52.274062` as 52° 27′ 40.62″. A spreadsheet drops the trailing zeros. */
function parsePackedAngle(cell: string, axis: AngleAxis): number | null {
  const match = PACKED_ANGLE.exec(cell);
  if (!match) {
    return null;
  }
  const [, degrees, fraction = '', letter = ''] = match;
  const digits = fraction.padEnd(5, '0');
  return parseAngle(
    `${degrees} ${digits.slice(0, 2)} ${digits.slice(2, 4)}.${digits.slice(4)}${letter}`,
    axis,
  );
}

function createValueReader(
  index: number,
  axis: AngleAxis,
  {headings, numberFormat}: Layout,
): (row: string[]) => number | null {
  const columnCount = countAngleColumns(headings, index);
  if (columnCount > 1) {
    return row => {
      const parts = row.slice(index, index + columnCount);
      // An empty cell would move the seconds into the place of the minutes.
      return parts.includes('') ? null : parseAngle(parts.join(' '), axis);
    };
  }
  return PACKED_HEADING.test(headings[index] ?? '')
    ? row => parsePackedAngle(row[index] ?? '', axis)
    : row => parseCoordinateCell(row[index] ?? '', numberFormat, axis);
}

/** Tests for west or south, by a column such as `N/S` or by a heading such as `Lat (S)`. */
function createNegativeTest(
  index: number,
  axis: AngleAxis,
  headings: string[],
): (row: string[]) => boolean {
  const {negativeWords, positiveWords, columnHeading} = HEMISPHERES[axis];
  const letterIndex = headings.findIndex(
    (heading, otherIndex) =>
      otherIndex !== index &&
      columnHeading.test(listHeadingWords(heading).join('')),
  );
  if (letterIndex >= 0) {
    return row => negativeWords.includes(row[letterIndex]?.toLowerCase());
  }
  // Not split at capitals, so that the S of `GpS` or `DdMmSs` is no word.
  const words = (headings[index] ?? '').toLowerCase().split(/[^a-z]+/);
  const isNegative =
    words.some(word => ANGLE_WORD.test(word)) &&
    words.some(word => negativeWords.includes(word)) &&
    // `N/S`, `D M S` and `W 84` name no hemisphere.
    !words.some(word => word === 'm' || positiveWords.includes(word)) &&
    !/\d/.test(headings[index]);
  return () => isNegative;
}

export function createCoordinateReader(
  {x, y}: {x: number | null; y: number | null},
  layout: Layout,
): ReadCoordinates {
  if (x === null || y === null) {
    return () => null;
  }
  const {headings} = layout;
  const readX = createValueReader(x, 'longitude', layout);
  const readY = createValueReader(y, 'latitude', layout);
  const isWest = createNegativeTest(x, 'longitude', headings);
  const isSouth = createNegativeTest(y, 'latitude', headings);
  const afterX = x + countAngleColumns(headings, x);
  const afterY = y + countAngleColumns(headings, y);
  return row => {
    const xValue = readX(row);
    const yValue = readY(row);
    if (xValue === null || yValue === null) {
      return null;
    }
    if (Math.abs(xValue) > 180 || Math.abs(yValue) > 90) {
      return [xValue, yValue];
    }
    // Letters directly after both coordinates need no heading.
    const hasLetters =
      (row[afterX] === 'E' || row[afterX] === 'W') &&
      (row[afterY] === 'N' || row[afterY] === 'S');
    const isXNegative = hasLetters ? row[afterX] === 'W' : isWest(row);
    const isYNegative = hasLetters ? row[afterY] === 'S' : isSouth(row);
    return [
      isXNegative ? -Math.abs(xValue) : xValue,
      isYNegative ? -Math.abs(yValue) : yValue,
    ];
  };
}
