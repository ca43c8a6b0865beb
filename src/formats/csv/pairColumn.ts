import {estimateCoordinate, isCoordinateText, isDegreeText} from './cellText';
import {isGeometryText} from './geometryText';
import {GRID_MAGNITUDE, listNamedPairs} from './proposeColumns';

const DECIMAL_PAIR =
  /^[([]?\s*([+-]?\d+\.\d+)°?\s*,\s*([+-]?\d+\.\d+)°?\s*[)\]]?$/;
const HEMISPHERE_PAIR = /^(\d[^NSEW]*[NS])[\s,]+(\d[^NSEW]*[EW])$/;

/** Returns the two coordinates in a cell such as `52.4612, 15.0181` or `52°27′N 15°01′E`. */
export function matchCoordinatePair(cell = ''): string[] | null {
  const pair = (DECIMAL_PAIR.exec(cell) ?? HEMISPHERE_PAIR.exec(cell))?.slice(
    1,
  );
  return pair?.every(isCoordinateText) ? pair : null;
}

function hasOtherPosition(row: string[]): boolean {
  const coordinateCells = row.filter(
    cell =>
      isDegreeText(cell) ||
      Math.abs(estimateCoordinate(cell) ?? 0) > GRID_MAGNITUDE,
  );
  return coordinateCells.length >= 2 || row.some(isGeometryText);
}

/** Returns the column that holds both coordinates, unless other columns hold the position. */
export function findPairIndex(rows: string[][]): number | null {
  const pairRows = rows.filter(row => row.some(matchCoordinatePair));
  if (
    pairRows.length === 0 ||
    rows.filter(hasOtherPosition).length * 2 > pairRows.length ||
    rows.some(row => listNamedPairs(row).length > 0)
  ) {
    return null;
  }
  return pairRows[0].findIndex(matchCoordinatePair);
}

/** Makes two cells of the one at `pairIndex`. A heading goes into both, and a lone number into one. */
export function splitPairCell(
  row: string[],
  pairIndex: number | null,
): string[] {
  if (pairIndex === null || pairIndex >= row.length) {
    return row;
  }
  const cell = row[pairIndex];
  return [
    ...row.slice(0, pairIndex),
    ...(matchCoordinatePair(cell) ?? [
      cell,
      isCoordinateText(cell) ? '' : cell,
    ]),
    ...row.slice(pairIndex + 1),
  ];
}

/** Names the two halves. Unless the heading gives their order, they are X and Y, which leaves it open. */
export function namePairHeadings(
  headings: string[],
  pairIndex: number,
): string[] {
  const heading = headings[pairIndex];
  let names = ['X', 'Y'];
  if (/lat.*(lon|lng)/i.test(heading)) {
    names = ['Lat', 'Lon'];
  } else if (/(lon|lng).*lat/i.test(heading)) {
    names = ['Lon', 'Lat'];
  }
  return headings.map((other, index) => names[index - pairIndex] ?? other);
}
