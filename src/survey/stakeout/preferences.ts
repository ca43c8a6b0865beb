import {z} from 'zod';

import type {Setting} from '@/database/settings';

export const MIN_TOLERANCE_M = 0.001;
export const MAX_TOLERANCE_M = 100;

const preferencesSchema = z.object({
  toleranceM: z.number().min(MIN_TOLERANCE_M).max(MAX_TOLERANCE_M),
  order: z.enum(['listed', 'nearest']),
  directions: z.enum(['northEast', 'forwardRight']),
  hasSound: z.boolean(),
  hasVibration: z.boolean(),
});

export type StakeoutPreferences = z.infer<typeof preferencesSchema>;

export const STAKEOUT_PREFERENCES_SETTING: Setting<StakeoutPreferences> = {
  name: 'stakeoutPreferences',
  schema: preferencesSchema,
  defaultValue: {
    toleranceM: 0.05,
    order: 'listed',
    directions: 'northEast',
    hasSound: true,
    hasVibration: true,
  },
};
