import {z} from 'zod';

/** Columns of every entity that travels in a project archive. Times are Unix milliseconds. */
export const sharedEntitySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
  /** Deletion is an edit of this field, so it can be undone and merged. */
  deletedAt: z.number().nullable(),
});

export type SharedEntity = z.infer<typeof sharedEntitySchema>;

/** The fields that a caller supplies to create or change an entity. */
export type EntityFields<Entity> = Omit<Entity, keyof SharedEntity>;
