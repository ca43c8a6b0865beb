import {z} from 'zod';

import type {Setting} from '@/database/settings';
import type {GeometryClass} from '@/models/geometry';
import type {Layer} from '@/models/layer';

/** Tracks and sketches have layers of their own, because they are saved without a form. */
const captureTargetSchema = z.enum([
  'point',
  'line',
  'polygon',
  'track',
  'sketch',
]);

export type CaptureTarget = z.infer<typeof captureTargetSchema>;

/** A layer that has one role is never the default layer of another. */
const layerRoleSchema = z.enum([...captureTargetSchema.options, 'staked']);

export type LayerRole = z.infer<typeof layerRoleSchema>;

const activeLayerIdsSchema = z.partialRecord(layerRoleSchema, z.string());

type ActiveLayerIds = z.infer<typeof activeLayerIdsSchema>;

export function getActiveLayersSetting(
  projectId: string,
): Setting<ActiveLayerIds> {
  return {
    name: 'activeLayers',
    projectId,
    schema: activeLayerIdsSchema,
    defaultValue: {},
  };
}

export function getTargetGeometryClass(target: CaptureTarget): GeometryClass {
  return target === 'track' || target === 'sketch' ? 'line' : target;
}

/** Captured heights are above sea level, so a layer of ellipsoidal heights accepts no new features. */
export function acceptsCapture(layer: Layer, target: CaptureTarget): boolean {
  return (
    !layer.isLocked &&
    layer.heightReference !== 'ellipsoidal' &&
    (layer.kind === getTargetGeometryClass(target) || layer.kind === 'mixed')
  );
}

/**
 * Returns the chosen layer or, without one, the topmost layer that was created in the app.
 * An imported layer receives features only after the user has chosen it.
 */
export function findActiveLayer(
  layers: Layer[],
  activeLayerIds: ActiveLayerIds,
  target: CaptureTarget,
): Layer | null {
  const candidates = layers.filter(layer => acceptsCapture(layer, target));
  const chosenLayer = candidates.find(({id}) => id === activeLayerIds[target]);
  const defaultLayers = candidates.filter(
    layer =>
      layer.kind === target &&
      layer.sourceSystem === null &&
      !Object.values(activeLayerIds).includes(layer.id),
  );
  return chosenLayer ?? defaultLayers.at(-1) ?? null;
}
