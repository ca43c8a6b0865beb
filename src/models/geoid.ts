import {z} from 'zod';

import {sharedEntitySchema} from './sharedEntity';

/** A GTX grid that replaces the receiver's geoid in one project. */
export const geoidSchema = sharedEntitySchema.extend({
  name: z.string(),
  /** Relative to the project directory. */
  filePath: z.string(),
});

export type Geoid = z.infer<typeof geoidSchema>;
