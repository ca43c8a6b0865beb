import {z} from 'zod';

import {fixQualitySchema} from './fix';
import type {Position} from './geometry';

/** How one vertex was measured by GNSS. */
export const observationSchema = z.object({
  timestamp: z.number(),
  quality: fixQualitySchema,
  horizontalAccuracyM: z.number().nullable(),
  verticalAccuracyM: z.number().nullable(),
  hdop: z.number().nullable(),
  satsUsed: z.number().nullable(),
  /** Of the ground point. */
  ellipsoidalHeightM: z.number().nullable(),
  geoidSeparationM: z.number().nullable(),
  poleHeightM: z.number(),
  phaseCenterOffsetM: z.number(),
  /** Null for the phone's own receiver. */
  receiverName: z.string().nullable(),
  /** The NTRIP mountpoint. */
  correctionSource: z.string().nullable(),
  /** The caster's reference frame, for example `ETRS89`; null means WGS84. */
  referenceFrame: z.string().nullable(),
  sampleCount: z.number(),
  horizontalStdDevM: z.number().nullable(),
  verticalStdDevM: z.number().nullable(),
});

export type Observation = z.infer<typeof observationSchema>;

/** Observations by `vertexIndex` (see `listPositions`). A vertex placed by hand has no entry. */
export type VertexObservations = Record<number, Observation>;

/** A position ready to store: its height is the ground height above sea level. */
export interface MeasuredPosition {
  position: Position;
  observation: Observation;
}
