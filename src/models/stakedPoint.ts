import {z} from 'zod';

import {heightReferenceSchema} from './coordinateSystem';
import {sharedEntitySchema} from './sharedEntity';

/**
 * Links a measured point to the design position that it set out. The differences are computed from the two,
 * so they follow a later correction of the pole height.
 */
export const stakedPointSchema = sharedEntitySchema.extend({
  /** The measured point. */
  featureId: z.string(),
  /** Null for typed coordinates. */
  designFeatureId: z.string().nullable(),
  /** Null for typed coordinates and for a point along a line. */
  designVertexIndex: z.number().nullable(),
  designPosition: z.array(z.number()).min(2).max(3),
  /** Of the height in `designPosition`. */
  heightReference: heightReferenceSchema,
  chainageM: z.number().nullable(),
  /** Positive to the right of the line. */
  offsetM: z.number().nullable(),
  toleranceM: z.number(),
});

export type StakedPoint = z.infer<typeof stakedPointSchema>;
