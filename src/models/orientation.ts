import {z} from 'zod';

import type {Setting} from '@/database/settings';

/** The values of react-native-screens' `orientation` option; `default` follows the phone. */
const orientationSchema = z.enum(['default', 'portrait_up', 'landscape']);

export type OrientationLock = z.infer<typeof orientationSchema>;

export const ORIENTATION_SETTING: Setting<OrientationLock> = {
  name: 'orientation',
  schema: orientationSchema,
  defaultValue: 'default',
};
