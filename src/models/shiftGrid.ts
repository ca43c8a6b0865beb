import {z} from 'zod';

import {sharedEntitySchema} from './sharedEntity';

/** An imported NTv2 file. It stays with its project, since a layer that was imported through it is exported through it. */
export const shiftGridSchema = sharedEntitySchema.extend({
  name: z.string(),
  /** The value of `+nadgrids` that refers to the grid. It is derived from the content, so devices agree on it. */
  key: z.string(),
  /** Relative to the project directory. */
  filePath: z.string(),
});

export type ShiftGrid = z.infer<typeof shiftGridSchema>;
