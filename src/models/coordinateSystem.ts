import {z} from 'zod';

const datumShiftSchema = z.object({
  /** The EPSG operation's name, or the file name of an NTv2 grid. */
  name: z.string(),
  /** As EPSG states it; null for an NTv2 grid. */
  accuracyM: z.number().nullable(),
});

/**
 * A coordinate system together with the datum operation that relates it to WGS84.
 * It holds all that a readout needs, so that opening a project does not load the catalogue.
 */
export const coordinateSystemSchema = z.object({
  /** For example `EPSG:32633`; null for a custom or unmatched system. */
  code: z.string().nullable(),
  name: z.string(),
  /** A proj4 string, including the datum shift. */
  definition: z.string(),
  /** The EPSG code of the underlying geographic system, for example 4258 for ETRS89. */
  datumCode: z.number().optional(),
  datumShift: datumShiftSchema.optional(),
  /** `[west, south, east, north]` in degrees; west exceeds east across the antimeridian. */
  areaOfUse: z
    .tuple([z.number(), z.number(), z.number(), z.number()])
    .optional(),
  /** The WKT that an unmatched system was read from, which export writes back. */
  sourceWkt: z.string().optional(),
});

export type CoordinateSystem = z.infer<typeof coordinateSystemSchema>;

export const WORLDWIDE_FORMATS = [
  'decimalDegrees',
  'degreesMinutes',
  'dms',
  'utm',
  'mgrs',
] as const;

/** How a project shows and accepts coordinates. */
export const coordinateDisplaySchema = z.union([
  z.object({format: z.enum(WORLDWIDE_FORMATS)}),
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
