import type {Transaction} from './AppDatabase';
import {layerTable, listLayers} from './layers';

/** Moves a layer to `index` in the project's drawing order, where 0 is the bottom. */
export async function moveLayer(
  transaction: Transaction,
  projectId: string,
  layerId: string,
  index: number,
): Promise<void> {
  const layers = await listLayers(transaction, projectId);
  const reordered = layers.filter(layer => layer.id !== layerId);
  reordered.splice(index, 0, ...layers.filter(layer => layer.id === layerId));
  for (const [position, layer] of reordered.entries()) {
    if (layer.sortOrder !== position + 1) {
      await layerTable.update(transaction, layer.id, {sortOrder: position + 1});
    }
  }
}
