import type {AttributeValue} from '@/models/attributeSchema';
import {FIX_QUALITIES} from '@/models/fix';
import type {Observation} from '@/models/observation';
import type {TimeSlicer} from '@/models/task';

import type {ExportColumn, ExportFeature} from './ExportFormat';

const TEXT_BYTE_COUNT = 100;
const INTEGER_BYTE_COUNT = 9;

type Summarize = (
  observations: Observation[],
  feature: ExportFeature,
) => AttributeValue | null | undefined;

/** To 0.1 mm, which hides the rounding error of sums. */
function roundMetres(valueM: number): number {
  return Math.round(valueM * 10_000) / 10_000;
}

/** The worst value over a feature's measured vertices; unknown if any vertex lacks it. */
function summarizeWorst(
  pickWorse: (first: number, second: number) => number,
  read: (observation: Observation) => number | null,
): Summarize {
  return observations => {
    const worst = observations.reduce(
      (value, observation) => pickWorse(value, read(observation) ?? NaN),
      read(observations[0]) ?? NaN,
    );
    return Number.isNaN(worst) ? null : roundMetres(worst);
  };
}

/** The value that all measured vertices share, if they do. */
function summarizeShared(
  read: (observation: Observation) => AttributeValue | null,
): Summarize {
  return observations => {
    const value = read(observations[0]);
    return observations.every(observation => read(observation) === value)
      ? value
      : null;
  };
}

// Names fit the 10 bytes of a DBF column.
const SUMMARIES: [
  name: string,
  type: ExportColumn['type'],
  summarize: Summarize,
][] = [
  [
    'gnss_fix',
    'text',
    observations =>
      FIX_QUALITIES.find(quality =>
        observations.some(observation => observation.quality === quality),
      ),
  ],
  ['gnss_time', 'text', ([{timestamp}]) => new Date(timestamp).toISOString()],
  [
    'h_acc_m',
    'decimal',
    summarizeWorst(Math.max, ({horizontalAccuracyM}) => horizontalAccuracyM),
  ],
  [
    'v_acc_m',
    'decimal',
    summarizeWorst(Math.max, ({verticalAccuracyM}) => verticalAccuracyM),
  ],
  ['gnss_hdop', 'decimal', summarizeWorst(Math.max, ({hdop}) => hdop)],
  ['gnss_sats', 'integer', summarizeWorst(Math.min, ({satsUsed}) => satsUsed)],
  [
    'samples',
    'integer',
    summarizeWorst(Math.min, ({sampleCount}) => sampleCount),
  ],
  [
    'h_sd_m',
    'decimal',
    summarizeWorst(Math.max, ({horizontalStdDevM}) => horizontalStdDevM),
  ],
  [
    'v_sd_m',
    'decimal',
    summarizeWorst(Math.max, ({verticalStdDevM}) => verticalStdDevM),
  ],
  [
    'antenna_m',
    'decimal',
    summarizeShared(({poleHeightM, phaseCenterOffsetM}) =>
      roundMetres(poleHeightM + phaseCenterOffsetM),
    ),
  ],
  [
    'z_sea_m',
    'decimal',
    ([{ellipsoidalHeightM, geoidSeparationM}], {geometry}) =>
      geometry?.type === 'Point' &&
      ellipsoidalHeightM !== null &&
      geoidSeparationM !== null
        ? roundMetres(ellipsoidalHeightM - geoidSeparationM)
        : null,
  ],
  [
    'z_ellips_m',
    'decimal',
    ([{ellipsoidalHeightM}], {geometry}) =>
      geometry?.type === 'Point' && ellipsoidalHeightM !== null
        ? roundMetres(ellipsoidalHeightM)
        : null,
  ],
  ['receiver', 'text', summarizeShared(({receiverName}) => receiverName)],
  [
    'mountpoint',
    'text',
    summarizeShared(({correctionSource}) => correctionSource),
  ],
  ['ref_frame', 'text', summarizeShared(({referenceFrame}) => referenceFrame)],
];

/** Returns the values of `OBSERVATION_COLUMNS`. A line or an area reports its worst vertex. */
export async function summarizeMeasurements(
  feature: ExportFeature,
  slicer: TimeSlicer,
): Promise<ExportFeature['measurements']> {
  const observations = Object.values(feature.observations ?? {});
  if (observations.length === 0) {
    return undefined;
  }
  const values: (AttributeValue | undefined)[] = [];
  for (const [, , summarize] of SUMMARIES) {
    values.push(summarize(observations, feature) ?? undefined);
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return values;
}

/** How a feature was measured by GNSS. */
export const OBSERVATION_COLUMNS: ExportColumn[] = SUMMARIES.map(
  ([name, type], index) => ({
    name,
    type,
    role: 'measurement',
    maxByteCount: type === 'text' ? TEXT_BYTE_COUNT : INTEGER_BYTE_COUNT,
    getValue: ({measurements}) => measurements?.[index],
  }),
);

export const RADIUS_COLUMN: ExportColumn = {
  name: 'radius_m',
  type: 'decimal',
  role: 'measurement',
  maxByteCount: INTEGER_BYTE_COUNT,
  getValue: ({radiusM}) => radiusM ?? undefined,
};
