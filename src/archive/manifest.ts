import {z} from 'zod';

export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'backsight.json';
export const DATABASE_NAME = 'backsight.sqlite';
export const ARCHIVE_EXTENSION = 'backsight';
export const ARCHIVE_MIME_TYPE = 'application/octet-stream';

/** The part of the manifest that every format version has. */
export const manifestHeaderSchema = z.object({
  application: z.literal('Backsight'),
  formatVersion: z.number(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  kind: z.enum(['project', 'backup']),
  createdAt: z.number(),
  /** What had a password when the backup was made. */
  logins: z.array(
    z.object({
      type: z.enum(['ntrip', 'tileSource']),
      id: z.string(),
      name: z.string(),
    }),
  ),
  files: z.array(
    z.object({path: z.string(), byteCount: z.number(), sha256: z.string()}),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;
