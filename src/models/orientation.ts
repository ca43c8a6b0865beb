import {z} from 'zod';

import type {Setting} from '@/database/settings';

/** The values of react-native-screens' `orientation` option; `default` follows the phone. */
const orientationSchema = z.enum(['default', 'portrait_up', 'landscape']);

export const ORIENTATION_SETTING: Setting<z.infer<typeof orientationSchema>> = {
  name: 'orientation',
  schema: orientationSchema,
  defaultValue: 'default',
};
