import {z} from 'zod';

/** A coordinate system together with the datum operation that relates it to WGS84. */
export const coordinateSystemSchema = z.object({
  /** For example `EPSG:32633`; null for a custom or unmatched system. */
  code: z.string().nullable(),
  name: z.string(),
  /** A proj4 string or WKT, including the datum shift. */
  definition: z.string(),
});

export type CoordinateSystem = z.infer<typeof coordinateSystemSchema>;

/** How a project shows and accepts coordinates. */
export const coordinateDisplaySchema = z.union([
  z.object({
    format: z.enum(['decimalDegrees', 'degreesMinutes', 'dms', 'utm', 'mgrs']),
  }),
  z.object({format: z.literal('grid'), system: coordinateSystemSchema}),
]);

export type CoordinateDisplay = z.infer<typeof coordinateDisplaySchema>;

export const heightReferenceSchema = z.enum([
  'seaLevel',
  'ellipsoidal',
  'unknown',
]);

export type HeightReference = z.infer<typeof heightReferenceSchema>;

export const heightUnitSchema = z.enum(['metre', 'foot', 'usSurveyFoot']);

export type HeightUnit = z.infer<typeof heightUnitSchema>;
