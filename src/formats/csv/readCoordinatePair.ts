import type {Position} from '@/models/geometry';

import {parseCoordinateCell} from './cellText';
import type {CsvLayout} from './CsvLayout';

const WEST_HEADING = /^lon\w*[ (°[]+(W|west)[)\]]?$/i;
const SOUTH_HEADING = /^lat\w*[ (°[]+(S|south)[)\]]?$/i;

/** Takes the sign from a heading such as `Lat (S)`, or from hemisphere columns after both coordinates. */
function applyHemispheres(
  [lon, lat]: Position,
  row: string[],
  x: number,
  y: number,
  headings: string[],
): Position {
  const hasLetterColumns =
    (row[x + 1] === 'E' || row[x + 1] === 'W') &&
    (row[y + 1] === 'N' || row[y + 1] === 'S');
  const isWest = hasLetterColumns
    ? row[x + 1] === 'W'
    : WEST_HEADING.test(headings[x]);
  const isSouth = hasLetterColumns
    ? row[y + 1] === 'S'
    : SOUTH_HEADING.test(headings[y]);
  return [isWest ? -Math.abs(lon) : lon, isSouth ? -Math.abs(lat) : lat];
}

/** Returns null unless both columns hold a coordinate. */
export function readCoordinatePair(
  row: string[],
  {x, y}: {x: number | null; y: number | null},
  {numberFormat, headings}: Pick<CsvLayout, 'numberFormat' | 'headings'>,
): Position | null {
  if (x === null || y === null) {
    return null;
  }
  const xValue = parseCoordinateCell(row[x] ?? '', numberFormat, 'longitude');
  const yValue = parseCoordinateCell(row[y] ?? '', numberFormat, 'latitude');
  if (xValue === null || yValue === null) {
    return null;
  }
  const isAngle = Math.abs(xValue) <= 180 && Math.abs(yValue) <= 90;
  return isAngle
    ? applyHemispheres([xValue, yValue], row, x, y, headings)
    : [xValue, yValue];
}
