import type {Position} from '@/models/geometry';

import type {UtmCoordinates} from './utm';
import {convertFromUtm, convertToUtm, UPS_ZONE} from './utm';

// NGA.SIG.0012. The mgrs package has no polar zones and accepts a square outside its latitude band.

const SQUARE_SIZE_M = 100_000;
const MAX_DIGIT_COUNT = 5;
const BAND_HEIGHT_DEG = 8;
/** A grid row is not a parallel, so the edge of a square slopes by up to this much. */
const BAND_TOLERANCE_DEG = 0.1;
/** A polar square may reach this far beyond its zone. */
const POLAR_TOLERANCE_DEG = 1.3;
export const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
const COLUMN_LETTER_SETS = ['ABCDEFGH', 'JKLMNPQR', 'STUVWXYZ'];
const ROW_LETTERS = 'ABCDEFGHJKLMNPQRSTUV';
const POLAR_BANDS: Record<
  string,
  {columnLetters: string; firstColumn: number; firstRow: number}
> = {
  A: {columnLetters: 'JKLPQRSTUXYZ', firstColumn: 8, firstRow: 8},
  B: {columnLetters: 'ABCFGHJKLPQR', firstColumn: 20, firstRow: 8},
  Y: {columnLetters: 'RSTUXYZ', firstColumn: 13, firstRow: 13},
  Z: {columnLetters: 'ABCFGHJ', firstColumn: 20, firstRow: 13},
};
const POLAR_ROW_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const MGRS_PATTERN = /^(\d{0,2})([A-Z])([A-Z])([A-Z])((?:\d\d){0,5})$/;

function getRowOffset(zone: number): number {
  return zone % 2 === 0 ? 5 : 0;
}

function formatSquare(
  {zone, isNorth}: UtmCoordinates,
  lat: number,
  column: number,
  row: number,
): string {
  if (zone === UPS_ZONE) {
    const band = (isNorth ? 'YZ' : 'AB')[
      column < POLAR_BANDS.B.firstColumn ? 0 : 1
    ];
    const {columnLetters, firstColumn, firstRow} = POLAR_BANDS[band];
    return `${band} ${columnLetters[column - firstColumn]}${POLAR_ROW_LETTERS[row - firstRow]}`;
  }
  const band =
    BAND_LETTERS[
      Math.min(
        Math.floor((lat + 80) / BAND_HEIGHT_DEG),
        BAND_LETTERS.length - 1,
      )
    ];
  const columnLetter = COLUMN_LETTER_SETS[(zone - 1) % 3][column - 1];
  const rowLetter =
    ROW_LETTERS[(row + getRowOffset(zone)) % ROW_LETTERS.length];
  return `${String(zone).padStart(2, '0')}${band} ${columnLetter}${rowLetter}`;
}

/** Returns for example "33U WU 00000 12336". Digits are truncated, not rounded. */
export function formatMgrs(
  position: Position,
  digitCount = MAX_DIGIT_COUNT,
): string {
  const utm = convertToUtm(position);
  // The micrometre keeps a position on a grid line from falling into the previous square by rounding error.
  const [eastingM, northingM] = [utm.eastingM, utm.northingM].map(valueM =>
    Math.floor(valueM + 1e-6),
  );
  const formatDigits = (valueM: number) =>
    String(valueM % SQUARE_SIZE_M)
      .padStart(MAX_DIGIT_COUNT, '0')
      .slice(0, digitCount);
  const square = formatSquare(
    utm,
    position[1],
    Math.floor(eastingM / SQUARE_SIZE_M),
    Math.floor(northingM / SQUARE_SIZE_M),
  );
  return `${square} ${formatDigits(eastingM)} ${formatDigits(northingM)}`;
}

interface MgrsReference {
  band: string;
  columnLetter: string;
  rowLetter: string;
  /** Within the square. */
  eastingM: number;
  northingM: number;
}

function locatePolarReference(reference: MgrsReference): Position | null {
  const polarBand = POLAR_BANDS[reference.band];
  const columnIndex =
    polarBand?.columnLetters.indexOf(reference.columnLetter) ?? -1;
  const rowIndex = POLAR_ROW_LETTERS.indexOf(reference.rowLetter);
  if (columnIndex < 0 || rowIndex < 0) {
    return null;
  }
  const position = convertFromUtm({
    zone: UPS_ZONE,
    isNorth: reference.band >= 'Y',
    eastingM:
      (polarBand.firstColumn + columnIndex) * SQUARE_SIZE_M +
      reference.eastingM,
    northingM:
      (polarBand.firstRow + rowIndex) * SQUARE_SIZE_M + reference.northingM,
  });
  return position[1] > 84 - POLAR_TOLERANCE_DEG ||
    position[1] < -80 + POLAR_TOLERANCE_DEG
    ? position
    : null;
}

function locateZoneReference(
  zone: number,
  reference: MgrsReference,
): Position | null {
  const bandIndex = BAND_LETTERS.indexOf(reference.band);
  const columnIndex =
    COLUMN_LETTER_SETS[(zone - 1) % 3]?.indexOf(reference.columnLetter) ?? -1;
  const rowIndex = ROW_LETTERS.indexOf(reference.rowLetter);
  if (zone > 60 || bandIndex < 0 || columnIndex < 0 || rowIndex < 0) {
    return null;
  }
  const south = bandIndex * BAND_HEIGHT_DEG - 80;
  const north = reference.band === 'X' ? 84 : south + BAND_HEIGHT_DEG;
  // Row letters repeat every 2,000 km; the latitude band selects the repetition.
  const firstRow =
    (rowIndex + ROW_LETTERS.length - getRowOffset(zone)) % ROW_LETTERS.length;
  const locate = (northingM: number) =>
    convertFromUtm({
      zone,
      isNorth: south >= 0,
      eastingM: (columnIndex + 1) * SQUARE_SIZE_M + reference.eastingM,
      northingM,
    });
  for (let row = firstRow; row < 100; row += ROW_LETTERS.length) {
    const [, squareSouth] = locate(row * SQUARE_SIZE_M);
    const [, squareNorth] = locate((row + 1) * SQUARE_SIZE_M);
    if (
      squareNorth > south - BAND_TOLERANCE_DEG &&
      squareSouth < north + BAND_TOLERANCE_DEG
    ) {
      return locate(row * SQUARE_SIZE_M + reference.northingM);
    }
  }
  return null;
}

/** Returns the centre of the referenced cell, or null for text that is no valid reference. */
export function parseMgrs(text: string): Position | null {
  const groups = /\D(\d+)\s+(\d+)\s*$/.exec(text);
  const match = MGRS_PATTERN.exec(text.replace(/\s/g, '').toUpperCase());
  if (!match || (groups && groups[1].length !== groups[2].length)) {
    return null;
  }
  const [, zoneText, band, columnLetter, rowLetter, digits] = match;
  const digitCount = digits.length / 2;
  const cellSizeM = SQUARE_SIZE_M / 10 ** digitCount;
  const reference = {
    band,
    columnLetter,
    rowLetter,
    eastingM: (Number(digits.slice(0, digitCount)) + 0.5) * cellSizeM,
    northingM: (Number(digits.slice(digitCount)) + 0.5) * cellSizeM,
  };
  if (zoneText === '') {
    return digitCount > 0 ? locatePolarReference(reference) : null;
  }
  return locateZoneReference(Number(zoneText), reference);
}
