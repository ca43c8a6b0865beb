import {localizeSystem} from '@/geodesy/catalogue';
import {
  getLinearUnit,
  isGeographic,
  isInAreaOfUse,
  WGS84,
} from '@/geodesy/systemProperties';
import type {
  CoordinateSystem,
  HeightReference,
  HeightUnit,
} from '@/models/coordinateSystem';
import type {Geometry, Position} from '@/models/geometry';
import {listPositionArrays} from '@/models/geometry';
import type {Project} from '@/models/project';
import type {TimeSlicer} from '@/models/task';
import {createTimeSlicer} from '@/models/task';
import {UserError} from '@/models/UserError';

import type {CsvLayout} from '../csv/CsvLayout';
import {hasPositionColumns} from '../csv/CsvLayout';
import {UndecodableTextError} from '../text/UndecodableTextError';
import {cleanGeometry} from './cleanGeometry';
import {createGeometryConverter} from './createGeometryConverter';
import type {
  ImportSource,
  SourceChoices,
  SourceFeature,
  SourceRaster,
  SourceReader,
} from './ImportSource';
import type {LayerPreview} from './previewLayers';
import {previewLayers} from './previewLayers';
import type {ImportProblem} from './ProblemLog';
import {ProblemLog} from './ProblemLog';

// About 800 kB of text. A header that states the count makes a long sample pointless.
const MAX_BATCH_COUNT = 24;
const MAX_COUNTED_BATCH_COUNT = 4;
const MAX_CHECKED_POSITION_COUNT = 200;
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

export interface Sample {
  features: SourceFeature[];
  rasters: SourceRaster[];
  isComplete: boolean;
}

async function readSample(
  reader: SourceReader,
  slicer: TimeSlicer,
): Promise<Sample> {
  const sample: Sample = {features: [], rasters: [], isComplete: false};
  const maxBatchCount = reader.layers[0].declared
    ? MAX_COUNTED_BATCH_COUNT
    : MAX_BATCH_COUNT;
  for (let count = 0; count < maxBatchCount && !sample.isComplete; count++) {
    const {features, rasters = [], isLast} = await reader.readBatch();
    for (const feature of features) {
      feature.geometry &&= cleanGeometry(feature.geometry);
      sample.features.push(feature);
    }
    sample.rasters.push(...rasters);
    sample.isComplete = isLast;
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return sample;
}

function listFirstPositions({features}: Sample): Position[] {
  const geometries = features.flatMap(
    ({geometry}): Geometry | [] => geometry ?? [],
  );
  const step = Math.ceil(geometries.length / MAX_CHECKED_POSITION_COUNT);
  return geometries
    .filter((_, index) => index % step === 0)
    .map(geometry => listPositionArrays(geometry)[0][0]);
}

/** Returns the positions that `system` can express, in WGS84. */
function convertPositions(
  positions: Position[],
  system: CoordinateSystem,
): Position[] {
  const convert = createGeometryConverter(system, 'metre');
  return positions.flatMap(coordinates => {
    const point = convert({type: 'Point', coordinates});
    return point?.type === 'Point' ? [point.coordinates] : [];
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
  const reader = await source.openReader({
    choices,
    reportProblem,
    isSample: true,
    signal,
  });
  const slicer = createTimeSlicer(signal);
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
  const fitsSystem =
    !canChooseSystem || converted.length * 2 >= positions.length;
  const question = findQuestion(reader, system, fitsSystem);
  const outsideCount = converted.filter(
    position => system && !isInAreaOfUse(system, position, AREA_MARGIN_DEG),
  ).length;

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
    isOutsideAreaOfUse: !question && outsideCount * 2 > converted.length,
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
