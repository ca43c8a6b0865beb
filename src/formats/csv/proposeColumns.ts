import type {HeadingKind} from '../import/columnNames';
import {
  createHeadingFinder,
  findHeading,
  listHeadingWords,
  namesOtherQuantity,
} from '../import/columnNames';
import {estimateCoordinate, isCoordinateText, isDegreeText} from './cellText';
import type {ColumnMapping} from './CsvLayout';
import {isGeometryText} from './geometryText';

// Grid coordinates are above this; point numbers and heights are rarely.
export const GRID_MAGNITUDE = 10_000;
const FRACTION_SCORE = 2;
const MAGNITUDE_SCORE = 3;

export interface ColumnProposal {
  columns: ColumnMapping;
  /** What the headings say. Neither X nor Y says which is the northing, since countries differ. */
  naming: 'geographic' | 'grid' | 'unknown';
}

type NamedPair = {x: number; y: number; naming: ColumnProposal['naming']};

const PAIR_HEADINGS: [HeadingKind, HeadingKind, ColumnProposal['naming']][] = [
  ['longitude', 'latitude', 'geographic'],
  ['easting', 'northing', 'grid'],
  ['x', 'y', 'unknown'],
];

const PAIR_WORDS: [RegExp, RegExp, ColumnProposal['naming']][] = [
  [/^(longitude|long?|lng)$/, /^(latitude|lat)$/, 'geographic'],
  [/^easting$/, /^northing$/, 'grid'],
];

function blankOtherQuantities(headings: string[]): string[] {
  return headings.map(heading => (namesOtherQuantity(heading) ? '' : heading));
}

/** Finds headings that name a coordinate among other words, such as `stop_lat` and `Site Easting`. */
function listQualifiedPairs(headings: string[]): NamedPair[] {
  const headingWords = blankOtherQuantities(headings).map(listHeadingWords);
  const findWord = (pattern: RegExp) =>
    headingWords.findIndex(words => words.some(word => pattern.test(word)));
  return PAIR_WORDS.flatMap(([xWord, yWord, naming]) => {
    const x = findWord(xWord);
    const y = findWord(yWord);
    return x < 0 || y < 0 || x === y ? [] : {x, y, naming};
  });
}

export function listNamedPairs(allHeadings: string[]): NamedPair[] {
  const findIndex = createHeadingFinder(blankOtherQuantities(allHeadings));
  return PAIR_HEADINGS.flatMap(([xKind, yKind, naming]) => {
    const x = findIndex(xKind);
    const y = findIndex(yKind);
    return x === null || y === null ? [] : {x, y, naming};
  });
}

function matchesMajorityOfCells(
  rows: string[][],
  index: number,
  isMatch: (cell: string) => boolean,
): boolean {
  const cells = rows.map(row => row[index] ?? '').filter(cell => cell !== '');
  return cells.filter(isMatch).length * 2 > cells.length;
}

function listColumnIndexes(rows: string[][]): number[] {
  const columnCount = Math.max(0, ...rows.map(row => row.length));
  return Array.from({length: columnCount}, (_, index) => index);
}

/** Finds the adjacent columns that look most like coordinates, as in PNEZD, PENZD and XYZ files. */
function findUnnamedPair(rows: string[][]): NamedPair | undefined {
  const scoreColumn = (index: number) => {
    if (!matchesMajorityOfCells(rows, index, isCoordinateText)) {
      return -Infinity;
    }
    const hasFraction = rows.some(
      row => !Number.isInteger(estimateCoordinate(row[index]) ?? 0),
    );
    const isLarge = matchesMajorityOfCells(
      rows,
      index,
      cell => Math.abs(estimateCoordinate(cell) ?? 0) > GRID_MAGNITUDE,
    );
    return (hasFraction ? FRACTION_SCORE : 0) + (isLarge ? MAGNITUDE_SCORE : 0);
  };
  const scores = listColumnIndexes(rows).map(scoreColumn);
  const pairScores = scores
    .slice(1)
    .map((score, index) => Math.min(score, scores[index]));
  const bestScore = Math.max(...pairScores);
  // Of three large whole numbers, the first is the point number.
  const hasLargePointNumber = [bestScore, pairScores[0], pairScores[1]].every(
    score => score === MAGNITUDE_SCORE,
  );
  const x = hasLargePointNumber ? 1 : pairScores.indexOf(bestScore);
  return bestScore >= 0 ? {x, y: x + 1, naming: 'unknown'} : undefined;
}

/** Prefers a column with values: a receiver without a geoid leaves `Elevation` empty beside `Ellipsoidal height`. */
function findHeightColumn(
  allHeadings: string[],
  rows: string[][],
): number | null {
  const headings = blankOtherQuantities(allHeadings);
  const filledHeadings = headings.map((heading, index) =>
    rows.some(row => row[index]) ? heading : '',
  );
  return (
    findHeading(filledHeadings, 'height') ?? findHeading(headings, 'height')
  );
}

/** A file with both kinds of coordinates gives its longitude and latitude, unless `prefersGrid`. */
export function proposeColumns(
  headings: string[],
  rows: string[][],
  prefersGrid: boolean,
): ColumnProposal {
  const indexes = listColumnIndexes(rows);
  const exactPairs = listNamedPairs(headings);
  const namedPairs = (
    exactPairs.length > 0 ? exactPairs : listQualifiedPairs(headings)
  ).filter(
    ({x, y}) =>
      matchesMajorityOfCells(rows, x, isCoordinateText) &&
      matchesMajorityOfCells(rows, y, isCoordinateText),
  );
  // Beside a grid pair, small numbers under Breite and Länge are a width and a length.
  const namedPair =
    namedPairs.find(
      ({naming, x}) =>
        naming !== 'geographic' ||
        (!prefersGrid && matchesMajorityOfCells(rows, x, isDegreeText)),
    ) ?? namedPairs[0];
  const geometryIndexes = indexes.filter(index =>
    matchesMajorityOfCells(rows, index, isGeometryText),
  );
  // WKT holds more than a pair of coordinates does; an MGRS reference holds less.
  const geometry = geometryIndexes.find(
    index => !namedPair || rows.some(row => row[index]?.includes('(')),
  );
  const pair =
    geometry === undefined ? (namedPair ?? findUnnamedPair(rows)) : undefined;

  let z = pair ? findHeightColumn(headings, rows) : null;
  if (
    pair &&
    !namedPair &&
    z === null &&
    !namesOtherQuantity(headings[pair.y + 1] ?? '') &&
    matchesMajorityOfCells(rows, pair.y + 1, isCoordinateText)
  ) {
    z = pair.y + 1;
  }
  const firstPositionIndex =
    geometry ?? Math.min(pair?.x ?? 0, pair?.y ?? 0, z ?? Infinity);
  const leadingIndex = indexes.find(
    index => index < firstPositionIndex && rows.some(row => row[index]),
  );
  return {
    columns: {
      name:
        findHeading(headings, 'name') ??
        findHeading(headings, 'pointId') ??
        leadingIndex ??
        null,
      x: pair?.x ?? null,
      y: pair?.y ?? null,
      z,
      geometry: geometry ?? null,
    },
    naming: pair?.naming ?? 'unknown',
  };
}
