import {FEATURE_COLORS} from '@/constants/theme';
import type {LayerPreview} from '@/formats/import/previewLayers';
import type {SourcePreview} from '@/formats/import/previewSource';
import type {ImportPlan} from '@/formats/import/stageSource';

import {listLayerIndexes} from './includedLayers';

/** One row of the checklist, and one colour on the preview map. */
export interface PreviewRow {
  key: string;
  planIndex: number;
  layerIndex: number;
  preview: SourcePreview;
  /** Missing while the source shows no layer yet. */
  layer: LayerPreview | undefined;
  color: string;
  isIncluded: boolean;
}

export function listPreviewRows(plans: ImportPlan[]): PreviewRow[] {
  return plans
    .flatMap(({preview, excludedLayerIndexes}, planIndex) =>
      listLayerIndexes(preview).map(layerIndex => ({
        key: `${planIndex}/${layerIndex}`,
        planIndex,
        layerIndex,
        preview,
        layer: preview.layers.find(layer => layer.layerIndex === layerIndex),
        isIncluded:
          !preview.failure && !excludedLayerIndexes.includes(layerIndex),
      })),
    )
    .map((row, index) => ({
      ...row,
      color: FEATURE_COLORS[index % FEATURE_COLORS.length],
    }));
}
