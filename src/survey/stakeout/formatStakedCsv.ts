import {
  AXIS_HEADERS,
  BYTE_ORDER_MARK,
  LINE_END,
  UNIT_SUFFIXES,
} from '@/formats/csv/conventions';
import {escapeCell} from '@/formats/csv/escapeCell';
import {convertToGrid} from '@/geodesy/coordinateText';
import {getAxisLetters, isGeographic} from '@/geodesy/systemProperties';
import {METRES_PER_UNIT} from '@/geodesy/units';
import {getUtmSystem, getUtmZone} from '@/geodesy/utm';
import type {
  CoordinateDisplay,
  CoordinateSystem,
  HeightUnit,
} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';
import {createTimeSlicer} from '@/models/task';

import {getGroundHeightM} from './guidance';
import type {StakedResult} from './stakedResult';

const REFERENCE_NAMES = {
  seaLevel: 'sea level',
  ellipsoidal: 'ellipsoid',
};

type Cell = string | number | null | undefined;
type Column = [header: string, getCell: (result: StakedResult) => Cell];

const getDesign = (result: StakedResult) => result.designPosition;
const getStaked = ({ground}: StakedResult) => [ground.lon, ground.lat];

function roundNumber(value: number | null | undefined, digitCount: number) {
  return typeof value === 'number' ? Number(value.toFixed(digitCount)) : null;
}

/** A project without a grid of its own reports in the UTM zone of its first point. */
function chooseGrid(
  display: CoordinateDisplay,
  position: Position,
): CoordinateSystem {
  return display.format === 'grid' && !isGeographic(display.system)
    ? display.system
    : getUtmSystem(getUtmZone(position));
}

function listPositionColumns(
  prefix: string,
  grid: CoordinateSystem,
  getPosition: (result: StakedResult) => Position,
): Column[] {
  return [
    ...getAxisLetters(grid).map((letter, index): Column => [
      `${prefix}_${AXIS_HEADERS[letter]}`,
      result =>
        roundNumber(convertToGrid(getPosition(result), grid)?.[index], 3),
    ]),
    [`${prefix}_latitude`, result => roundNumber(getPosition(result)[1], 9)],
    [`${prefix}_longitude`, result => roundNumber(getPosition(result)[0], 9)],
  ];
}

/** Staked minus design along the grid's axes, which are rotated against true north. */
function listGridDeltaColumns(grid: CoordinateSystem): Column[] {
  return getAxisLetters(grid).map((letter, index): Column => [
    `delta_${AXIS_HEADERS[letter]}`,
    result => {
      const design = convertToGrid(getDesign(result), grid);
      const staked = convertToGrid(getStaked(result), grid);
      return design && staked && roundNumber(staked[index] - design[index], 3);
    },
  ]);
}

/** The two heights of a row share one reference: the design's, or sea level when that is unknown. */
function getRowReference({heightReference}: StakedResult) {
  return heightReference === 'unknown' ? 'seaLevel' : heightReference;
}

function listColumns(grid: CoordinateSystem, unit: HeightUnit): Column[] {
  const createLengthColumn = (
    name: string,
    getLengthM: (result: StakedResult) => number | null | undefined,
  ): Column => [
    `${name}_${UNIT_SUFFIXES[unit]}`,
    result => {
      const lengthM = getLengthM(result) ?? null;
      return lengthM === null
        ? null
        : roundNumber(lengthM / METRES_PER_UNIT[unit], 3);
    },
  ];
  return [
    ['name', result => result.name],
    ['time', result => new Date(result.createdAt).toISOString()],
    ['grid', () => grid.name],
    ...listPositionColumns('design', grid, getDesign),
    ...listPositionColumns('staked', grid, getStaked),
    ...listGridDeltaColumns(grid),
    ['height_reference', result => REFERENCE_NAMES[getRowReference(result)]],
    createLengthColumn('design_height', result =>
      result.heightReference === 'unknown' ? null : result.designPosition[2],
    ),
    createLengthColumn('staked_height', result =>
      getGroundHeightM(result.ground, getRowReference(result)),
    ),
    createLengthColumn('delta_true_north', result => result.deltaNorthM),
    createLengthColumn('delta_true_east', result => result.deltaEastM),
    createLengthColumn('distance', result => result.distanceM),
    createLengthColumn('fill', result => result.cutFillM),
    createLengthColumn('chainage', result => result.chainageM),
    createLengthColumn('offset_right', result => result.offsetM),
    createLengthColumn('tolerance', result => result.toleranceM),
    ['within_tolerance', result => (result.isWithinTolerance ? 'yes' : 'no')],
    ['fix', result => result.observation?.quality],
    createLengthColumn(
      'accuracy',
      result => result.observation?.horizontalAccuracyM,
    ),
  ];
}

/** `results` must not be empty. Grid coordinates are in the grid's unit, and other lengths in `unit`. */
export async function formatStakedCsv(
  results: StakedResult[],
  display: CoordinateDisplay,
  unit: HeightUnit,
): Promise<string> {
  const columns = listColumns(
    chooseGrid(display, results[0].designPosition),
    unit,
  );
  const formatLine = (cells: Cell[]) =>
    cells.map(escapeCell).join(',') + LINE_END;
  const slicer = createTimeSlicer();
  const lines = [formatLine(columns.map(([header]) => header))];
  for (const result of results) {
    lines.push(formatLine(columns.map(([, getCell]) => getCell(result))));
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return BYTE_ORDER_MARK + lines.join('');
}
