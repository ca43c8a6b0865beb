import {z} from 'zod';

import {sharedEntitySchema} from './sharedEntity';

export const MIN_ALERT_RADIUS_M = 1;
export const MAX_ALERT_RADIUS_M = 10_000;

export const alertSchema = sharedEntitySchema.extend({
  featureId: z.string(),
  radiusM: z.number().min(MIN_ALERT_RADIUS_M).max(MAX_ALERT_RADIUS_M),
  isActive: z.boolean(),
});

export type Alert = z.infer<typeof alertSchema>;
