import {z} from 'zod';

import type {MeasuredPosition} from './observation';

export const trackIntervalSchema = z.union([
  z.object({type: z.literal('time'), seconds: z.number().positive()}),
  z.object({type: z.literal('distance'), metres: z.number().positive()}),
]);

export type TrackInterval = z.infer<typeof trackIntervalSchema>;

/** A track that is being recorded. It becomes a feature when it is finished. */
export const trackRecordingSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  startedAt: z.number(),
  /** When this row was last written. */
  updatedAt: z.number(),
  /** Recording time up to `updatedAt`, without pauses. */
  elapsedMs: z.number(),
  isPaused: z.boolean(),
  interval: trackIntervalSchema,
});

export type TrackRecording = z.infer<typeof trackRecordingSchema>;

export interface TrackPoint extends MeasuredPosition {
  /** True for the first point, and for the first after a pause or a gap. */
  startsSegment: boolean;
}
