import {z} from 'zod';

import {sharedEntitySchema} from './sharedEntity';

/** Paths are relative to the project directory. A stored file is never overwritten. */
export const photoSchema = sharedEntitySchema.extend({
  featureId: z.string(),
  filePath: z.string(),
  annotatedPath: z.string().nullable(),
  takenAt: z.number().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
});

export type Photo = z.infer<typeof photoSchema>;
