import {z} from 'zod';

import {
  coordinateSystemSchema,
  heightReferenceSchema,
  heightUnitSchema,
} from './coordinateSystem';
import {layerStyleSchema} from './layerStyle';
import {sharedEntitySchema} from './sharedEntity';

export const layerSchema = sharedEntitySchema.extend({
  name: z.string(),
  kind: z.enum(['point', 'line', 'polygon', 'mixed', 'raster', 'wms']),
  schemaId: z.string().nullable(),
  style: layerStyleSchema,
  isVisible: z.boolean(),
  isLocked: z.boolean(),
  /** Layers draw in ascending order, so the highest is on top. */
  sortOrder: z.number(),
  opacity: z.number().min(0).max(1),
  /** The system and datum operation that the layer was imported with; null for a captured layer. */
  sourceSystem: coordinateSystemSchema.nullable(),
  heightReference: heightReferenceSchema,
  /** The unit of the imported heights. Stored heights are always metres. */
  sourceHeightUnit: heightUnitSchema,
  /** True while an import fills the layer. A staged layer is not listed, and is purged at start-up. */
  isStaged: z.boolean(),
});

export type Layer = z.infer<typeof layerSchema>;

export function isFeatureLayer(layer: Layer): boolean {
  return layer.kind !== 'raster' && layer.kind !== 'wms';
}
