import {z} from 'zod';

import type {Setting} from '@/database/settings';

import type {MapViewState} from './types';

const viewSchema = z
  .object({
    center: z.array(z.number()),
    zoom: z.number(),
    bearingDeg: z.number().optional(),
  })
  .nullable();

/** Where the project's map was left; null until it has been moved. */
export function getMapViewSetting(
  projectId: string,
): Setting<MapViewState | null> {
  return {name: 'mapView', projectId, schema: viewSchema, defaultValue: null};
}
