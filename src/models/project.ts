import {z} from 'zod';

import {coordinateDisplaySchema} from './coordinateSystem';
import {fixQualitySchema} from './fix';

export const PROJECT_NAME_MAX_LENGTH = 80;

export const projectSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(PROJECT_NAME_MAX_LENGTH),
  createdAt: z.number(),
  /** Time of the last edit to anything in the project. */
  updatedAt: z.number(),
  crsDisplay: coordinateDisplaySchema,
  /** A fix below this quality cannot be recorded. */
  minimumQuality: fixQualitySchema.nullable(),
  /** A fix whose horizontal accuracy is worse than this, or unknown, cannot be recorded. */
  requiredAccuracyM: z.number().positive().nullable(),
});

export type Project = z.infer<typeof projectSchema>;
