import {z} from 'zod';

import {sharedEntitySchema} from './sharedEntity';

export const folderSchema = sharedEntitySchema.extend({
  name: z.string(),
  parentId: z.string().nullable(),
  /** A hidden folder also hides its descendants. */
  isVisible: z.boolean(),
});

export type Folder = z.infer<typeof folderSchema>;
