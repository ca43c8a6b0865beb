import {z} from 'zod';

import type {MessageKey} from '@/locales/MessageKey';

const positionSchema = z.array(z.number()).min(2);

export const offlineRegionSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  createdAt: z.number(),
  name: z.string().min(1),
  mode: z.enum(['screen', 'polygon', 'corridor']),
  /** Longitudes are continuous, so they pass 180 across the antimeridian. */
  geometry: z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(z.array(positionSchema))),
  }),
  /** A base map or a service. */
  sourceId: z.string().regex(/^[\w-]+$/),
  maxZoom: z.int(),
  tilesTotal: z.int(),
  tilesDone: z.int(),
  byteCount: z.int(),
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed']),
  failure: z
    .object({
      messageKey: z.custom<MessageKey>(key => typeof key === 'string'),
      parameters: z.record(z.string(), z.union([z.string(), z.number()])),
    })
    .nullable(),
});

export type OfflineRegion = z.infer<typeof offlineRegionSchema>;

export type RegionGeometry = OfflineRegion['geometry'];

export type RegionProgress = Pick<OfflineRegion, 'tilesDone' | 'byteCount'>;
