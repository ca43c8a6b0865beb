import type {SourcePreview} from '@/formats/import/previewSource';
import type {ImportPlan} from '@/formats/import/stageSource';

/** A source without layers is listed as one row, under this index. */
const WHOLE_SOURCE_INDEX = -1;

export function listLayerIndexes({layers}: SourcePreview): number[] {
  return layers.length > 0
    ? layers.map(layer => layer.layerIndex)
    : [WHOLE_SOURCE_INDEX];
}

export function countIncludedLayers({
  preview,
  excludedLayerIndexes,
}: ImportPlan): number {
  return preview.failure
    ? 0
    : listLayerIndexes(preview).filter(
        index => !excludedLayerIndexes.includes(index),
      ).length;
}
