import i18next from 'i18next';

import type {Transaction} from '@/database/AppDatabase';
import {createLayer, layerTable, listLayers} from '@/database/layers';
import {readSetting, writeSetting} from '@/database/settings';
import type {Layer} from '@/models/layer';

import type {CaptureTarget, LayerRole} from './activeLayers';
import {
  findActiveLayer,
  getActiveLayersSetting,
  getTargetGeometryClass,
} from './activeLayers';

export async function setActiveLayer(
  transaction: Transaction,
  projectId: string,
  role: LayerRole,
  layerId: string,
): Promise<void> {
  const setting = getActiveLayersSetting(projectId);
  const layerIds = await readSetting(transaction, setting);
  await writeSetting(transaction, setting, {...layerIds, [role]: layerId});
}

/** Returns the layer that receives new features of `target`. It is created if missing, and shown if hidden. */
export async function ensureCaptureLayer(
  transaction: Transaction,
  projectId: string,
  target: CaptureTarget,
  defaultName: string = i18next.t(`map:defaultLayerNames.${target}`),
): Promise<Layer> {
  const layer =
    findActiveLayer(
      await listLayers(transaction, projectId),
      await readSetting(transaction, getActiveLayersSetting(projectId)),
      target,
    ) ??
    (await createLayer(transaction, projectId, {
      name: defaultName,
      kind: getTargetGeometryClass(target),
    }));
  await setActiveLayer(transaction, projectId, target, layer.id);
  return layer.isVisible
    ? layer
    : layerTable.update(transaction, layer.id, {isVisible: true});
}
