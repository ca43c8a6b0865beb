import type {Transaction} from '@/database/AppDatabase';
import {pipelineWrites} from '@/database/pipelineWrites';
import type {TaskOptions} from '@/models/task';
import {createTimeSlicer} from '@/models/task';
import type {StorageContext} from '@/runtime/AppContext';

import type {Staging} from './FeatureStager';
import {FeatureStager} from './FeatureStager';
import type {SourceRaster} from './ImportSource';
import {checkFeatureCount} from './limits';
import type {SourcePreview} from './previewSource';
import type {ReportProblem} from './ProblemLog';

// A commit waits for the disk, and an open transaction makes every other query wait.
const TRANSACTION_DURATION_MS = 400;

/** A source that has no open question, and the layers of it that the user unticked. */
export interface ImportPlan {
  preview: SourcePreview;
  excludedLayerIndexes: number[];
}

export interface RasterGroup {
  name: string;
  rasters: SourceRaster[];
}

/** Stores the source's features in staged layers. Returns its rasters, which become one layer. */
export async function stageSource(
  {database}: StorageContext,
  staging: Staging,
  {preview, excludedLayerIndexes}: ImportPlan,
  reportProblem: ReportProblem,
  {signal, onProgress}: TaskOptions,
): Promise<RasterGroup | null> {
  const reader = await preview.source.openReader({
    choices: preview.choices,
    reportProblem,
    isSample: false,
    signal,
  });
  const stager = new FeatureStager(staging, preview, reader, reportProblem);
  const isIncluded = ({layerIndex}: {layerIndex: number}) =>
    !excludedLayerIndexes.includes(layerIndex);
  const slicer = createTimeSlicer(signal);
  const rasters: SourceRaster[] = [];
  let featureCount = 0;
  let isLast = false;

  async function stageBatches(transaction: Transaction): Promise<void> {
    const deadline = Date.now() + TRANSACTION_DURATION_MS;
    do {
      const batch = await reader.readBatch();
      isLast = batch.isLast;
      featureCount += batch.features.length;
      checkFeatureCount(featureCount);
      rasters.push(...(batch.rasters ?? []).filter(isIncluded));
      await stager.addFeatures(
        transaction,
        batch.features.filter(isIncluded),
        slicer,
      );
      onProgress?.(batch.fraction);
      if (slicer.isSliceOver()) {
        await slicer.yieldToEventLoop();
      }
    } while (!isLast && Date.now() < deadline);
  }

  if (reader.layers[0].declared) {
    await database.write(transaction => stager.addLayer(transaction, 0));
  }
  while (!isLast) {
    await database.write(transaction =>
      pipelineWrites(transaction, stageBatches),
    );
  }
  return rasters.length > 0
    ? {name: reader.layers[rasters[0].layerIndex].name, rasters}
    : null;
}
