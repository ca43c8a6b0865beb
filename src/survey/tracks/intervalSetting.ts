import type {Setting} from '@/database/settings';
import type {TrackInterval} from '@/models/track';
import {trackIntervalSchema} from '@/models/track';

/** The interval last chosen for a track or a walked shape. */
export const INTERVAL_SETTING: Setting<TrackInterval> = {
  name: 'trackInterval',
  schema: trackIntervalSchema,
  defaultValue: {type: 'distance', metres: 5},
};
