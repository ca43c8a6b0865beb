import {localizeSystem} from '@/geodesy/catalogue';
import {
  getLinearUnit,
  isGeographic,
  isInAreaOfUse,
  RANGE_MARGIN_DEG,
  WGS84,
} from '@/geodesy/systemProperties';
import type {
  CoordinateSystem,
  HeightReference,
  HeightUnit,
} from '@/models/coordinateSystem';
import type {Geometry, Position} from '@/models/geometry';
import type {Project} from '@/models/project';
import {runSteps} from '@/models/steps';
import {createTimeSlicer} from '@/models/task';
import {UserError} from '@/models/UserError';

import type {CsvLayout} from '../csv/CsvLayout';
import {hasPositionColumns} from '../csv/CsvLayout';
import {UndecodableTextError} from '../text/UndecodableTextError';
import {createGeometryConverter} from './createGeometryConverter';
import type {ImportSource, SourceChoices, SourceReader} from './ImportSource';
import type {LayerPreview} from './previewLayers';
import {previewLayers} from './previewLayers';
import type {ImportProblem} from './ProblemLog';
import {ProblemLog} from './ProblemLog';
import {listFirstPositions, readSample} from './readSample';

const AREA_MARGIN_DEG = 3;

/** What has to be answered before the source can be imported. */
export type Question =
  | {type: 'encoding'; error: UndecodableTextError}
  | {type: 'columns' | 'system' | 'systemMismatch' | 'axisOrder'};

export interface SourcePreview {
  source: ImportSource;
  choices: SourceChoices;
  /** The first open question; its answer may lead to another. */
  question: Question | null;
  /** Set when the source cannot be read at all. */
  failure: UserError | null;
  layers: LayerPreview[];
  /** False when the sample is only the beginning of the source. */
  isComplete: boolean;
  problems: ImportProblem[];
  system: CoordinateSystem | null;
  canChooseSystem: boolean;
  isOutsideAreaOfUse: boolean;
  encoding: string | null;
  csvLayout: CsvLayout | null;
  hasHeights: boolean;
  heightUnit: HeightUnit;
  heightReference: HeightReference;
}

export interface PreviewOptions {
  projectSystem?: CoordinateSystem;
  signal?: AbortSignal;
}

export function getProjectSystem({
  crsDisplay,
}: Project): CoordinateSystem | undefined {
  return crsDisplay.format === 'grid' ? crsDisplay.system : undefined;
}

/** Returns the positions that `system` can express, in WGS84. */
function convertPositions(
  positions: Position[],
  system: CoordinateSystem,
): Position[] {
  const convert = createGeometryConverter(system, 'metre');
  return positions.flatMap(coordinates => {
    const point: Geometry = {type: 'Point', coordinates};
    return runSteps(convert(point)) ? [point.coordinates] : [];
  });
}

/** Data in the project's own grid takes the project's datum shift, so that its coordinates read back unchanged. */
function chooseDatumShift(
  system: CoordinateSystem,
  position: Position | undefined,
  projectSystem?: CoordinateSystem,
): CoordinateSystem {
  if (system.code !== null && system.code === projectSystem?.code) {
    return projectSystem;
  }
  return position && system !== WGS84
    ? localizeSystem(system, position)
    : system;
}

function proposeHeightReference(
  reader: SourceReader,
  system: CoordinateSystem | null,
  positions: Position[],
): HeightReference {
  // Google Earth and CAD software write 0 where they have no height.
  if (positions.length > 0 && positions.every(position => position[2] === 0)) {
    return 'unknown';
  }
  // Beside degrees, heights are ellipsoidal about as often as not.
  return (
    reader.heightReference ??
    (system && !isGeographic(system) ? 'seaLevel' : 'unknown')
  );
}

function findQuestion(
  {csvLayout}: SourceReader,
  system: CoordinateSystem | null,
  fitsSystem: boolean,
): Question | null {
  if (csvLayout?.firstRow.length === 0) {
    return null;
  }
  if (csvLayout && !hasPositionColumns(csvLayout.columns)) {
    return {type: 'columns'};
  }
  if (!system) {
    return {type: 'system'};
  }
  if (csvLayout?.columns.geometry === null && !csvLayout.axisOrder) {
    return {type: 'axisOrder'};
  }
  return fitsSystem ? null : {type: 'systemMismatch'};
}

async function readPreview(
  source: ImportSource,
  choices: SourceChoices,
  {projectSystem, signal}: PreviewOptions,
): Promise<SourcePreview> {
  const problemLog = new ProblemLog();
  const reportProblem = problemLog.createReporter(source.name);
  const slicer = createTimeSlicer(signal);
  const reader = await source.openReader({
    choices,
    reportProblem,
    isSample: true,
    slicer,
  });
  const sample = await readSample(reader, slicer);
  const positions = listFirstPositions(sample);

  const hasNoGeometry =
    sample.isComplete &&
    positions.length === 0 &&
    !reader.csvLayout?.firstRow.length;
  const canChooseSystem = !reader.isSystemFixed && !hasNoGeometry;
  const statedSystem = canChooseSystem
    ? (choices.system ?? reader.system)
    : (reader.system ?? WGS84);
  const converted = statedSystem
    ? convertPositions(positions, statedSystem)
    : [];
  const system =
    statedSystem && chooseDatumShift(statedSystem, converted[0], projectSystem);
  const countInside = (marginDeg: number) =>
    converted.filter(
      position => system && isInAreaOfUse(system, position, marginDeg),
    ).length;
  // A system that the file itself declares is believed wherever it puts the data.
  const fittingCount =
    statedSystem === reader.system
      ? converted.length
      : countInside(RANGE_MARGIN_DEG);
  const question = findQuestion(
    reader,
    system,
    !canChooseSystem || fittingCount * 2 >= positions.length,
  );

  const heightUnit =
    choices.heightUnit ??
    reader.heightUnit ??
    (system && getLinearUnit(system)) ??
    'metre';
  const convert =
    system && !question ? createGeometryConverter(system, heightUnit) : null;
  return {
    source,
    choices,
    question,
    failure: null,
    layers: await previewLayers(reader, sample, convert, slicer),
    isComplete: sample.isComplete,
    problems: question?.type === 'columns' ? [] : problemLog.list(),
    system,
    canChooseSystem,
    isOutsideAreaOfUse:
      !question && countInside(AREA_MARGIN_DEG) * 2 < converted.length,
    encoding: reader.encoding,
    csvLayout: reader.csvLayout ?? null,
    // A long track ends after the sample does, so an incomplete sample may have heights yet to show.
    hasHeights:
      positions.some(position => position.length > 2) ||
      (positions.length === 0 && !sample.isComplete),
    heightUnit,
    heightReference:
      choices.heightReference ??
      proposeHeightReference(reader, system, positions),
  };
}

/** The preview of a source that `error` keeps from being read. */
export function createBlockedPreview(
  source: ImportSource,
  choices: SourceChoices,
  error: UserError,
): SourcePreview {
  const isEncodingQuestion = error instanceof UndecodableTextError;
  return {
    source,
    choices,
    question: isEncodingQuestion ? {type: 'encoding', error} : null,
    failure: isEncodingQuestion ? null : error,
    layers: [],
    isComplete: false,
    problems: [],
    system: null,
    canChooseSystem: false,
    isOutsideAreaOfUse: false,
    encoding: null,
    csvLayout: null,
    hasHeights: false,
    heightUnit: 'metre',
    heightReference: 'unknown',
  };
}

/** Reads the beginning of `source`, and proposes everything that `choices` leaves open. */
export async function previewSource(
  source: ImportSource,
  choices: SourceChoices,
  options: PreviewOptions = {},
): Promise<SourcePreview> {
  try {
    return await readPreview(source, choices, options);
  } catch (error) {
    if (error instanceof UserError) {
      return createBlockedPreview(source, choices, error);
    }
    throw error;
  }
}
