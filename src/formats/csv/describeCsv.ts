import {findSystemByCode} from '@/geodesy/catalogue';
import {convertFromGrid} from '@/geodesy/coordinateText';
import {isGeographic, isInAreaOfUse, WGS84} from '@/geodesy/systemProperties';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import type {SourceChoices} from '../import/ImportSource';
import {detectNumberFormat, estimateCoordinate, isDegreeText} from './cellText';
import {createCoordinateReader} from './createCoordinateReader';
import type {AxisOrder, ColumnMapping, CsvLayout} from './CsvLayout';
import type {CsvTable} from './detectTable';
import {isWktText, readSystemCode} from './geometryText';
import type {ColumnProposal} from './proposeColumns';
import {proposeColumns} from './proposeColumns';

// The strict margin settles more files; the wide one allows for grids used beyond their stated area.
const STRICT_MARGIN_DEG = 0.1;
const WIDE_MARGIN_DEG = 3;

export interface CsvDescription {
  layout: CsvLayout;
  /** What the columns imply. */
  system: CoordinateSystem | null;
  isSystemFixed: boolean;
}

function listCells(rows: string[][], indexes: (number | null)[]): string[] {
  return rows
    .flatMap(row =>
      indexes.map(index => (index === null ? '' : (row[index] ?? ''))),
    )
    .filter(cell => cell !== '');
}

function inferSystem(
  {columns, naming}: ColumnProposal,
  rows: string[][],
  pairIndex: number | null,
): CoordinateSystem | null {
  if (columns.geometry !== null) {
    const [firstCell = ''] = listCells(rows, [columns.geometry]);
    const code = readSystemCode(firstCell);
    return code ? findSystemByCode(code) : WGS84;
  }
  const cells = listCells(rows, [columns.x, columns.y]);
  // Nobody writes a local grid as `52.46, 15.01` in one cell.
  const isPairCell =
    pairIndex !== null && [columns.x, columns.y].includes(pairIndex);
  const degreeCells = cells.filter(cell =>
    isPairCell
      ? Math.abs(estimateCoordinate(cell) ?? Infinity) <= 180
      : isDegreeText(cell),
  );
  return naming === 'geographic' || degreeCells.length * 2 > cells.length
    ? WGS84
    : null;
}

function fitsAreaOfUse(
  positions: (Position | null)[],
  system: CoordinateSystem,
  marginDeg: number,
): boolean {
  const insideCount = positions.filter(coordinates => {
    const position = coordinates && convertFromGrid(coordinates, system);
    return position && isInAreaOfUse(system, position, marginDeg);
  }).length;
  return insideCount * 2 > positions.length;
}

/** Returns the one order that puts the rows inside the system's area of use, or null. */
function findFittingOrder(
  readPositions: (order: AxisOrder) => (Position | null)[],
  system: CoordinateSystem,
  marginDeg: number,
): AxisOrder | null {
  const orders = (['xy', 'yx'] as const).filter(order =>
    fitsAreaOfUse(readPositions(order), system, marginDeg),
  );
  return orders.length === 1 ? orders[0] : null;
}

function applyAxisOrder<Pair extends {x: number; y: number}>(
  pair: Pair,
  order: AxisOrder,
): Pair {
  return pair.x < pair.y === (order === 'xy')
    ? pair
    : {...pair, x: pair.y, y: pair.x};
}

function chooseAxisOrder(
  pair: {x: number; y: number},
  isNamed: boolean,
  readPositions: (order: AxisOrder) => (Position | null)[],
  system: CoordinateSystem | null,
): AxisOrder | null {
  const wideOrder =
    system && findFittingOrder(readPositions, system, WIDE_MARGIN_DEG);
  if (isNamed) {
    return wideOrder ?? (pair.x < pair.y ? 'xy' : 'yx');
  }
  return (
    wideOrder ??
    (system && findFittingOrder(readPositions, system, STRICT_MARGIN_DEG))
  );
}

/** Combines what the table shows with the user's choices. */
export function describeCsv(
  {dataRows, ...table}: CsvTable,
  choices: SourceChoices,
): CsvDescription {
  const prefersGrid =
    choices.system !== undefined && !isGeographic(choices.system);
  const proposal = proposeColumns(table.headings, dataRows, prefersGrid);
  let columns: ColumnMapping = {...proposal.columns, ...choices.columns};
  const {x, y, z, geometry} = columns;
  const isPairChosen = choices.columns?.x !== undefined;
  const isPairProposed = [x, y].every(
    index => index === proposal.columns.x || index === proposal.columns.y,
  );
  const numberFormat = detectNumberFormat(
    listCells(dataRows, [x, y, z]),
    table.delimiter === ';' ? ',' : '.',
  );
  const system = inferSystem(
    {columns, naming: isPairProposed ? proposal.naming : 'unknown'},
    dataRows,
    table.pairIndex,
  );

  let axisOrder: AxisOrder | null = null;
  if (geometry === null && x !== null && y !== null) {
    const readPositions = (order: AxisOrder) => {
      const pair = applyAxisOrder({x, y}, order);
      return dataRows.map(
        createCoordinateReader(pair, {numberFormat, headings: table.headings}),
      );
    };
    const isNamed = isPairChosen || proposal.naming !== 'unknown';
    const checkedSystem = isPairChosen ? null : (choices.system ?? system);
    axisOrder =
      choices.axisOrder ??
      chooseAxisOrder({x, y}, isNamed, readPositions, checkedSystem);
    columns = {...columns, ...(axisOrder && applyAxisOrder({x, y}, axisOrder))};
  }
  return {
    layout: {
      ...table,
      numberFormat,
      columns,
      axisOrder,
      firstRow: dataRows[0] ?? [],
    },
    system,
    isSystemFixed:
      geometry !== null && !listCells(dataRows, [geometry]).some(isWktText),
  };
}
