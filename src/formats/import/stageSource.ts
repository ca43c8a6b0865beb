import type {Transaction} from '@/database/AppDatabase';
import {getNextRowId} from '@/database/features/storeFeatures';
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
import {readBatches} from './readBatches';

// A commit waits for the disk and writes every page that the transaction has touched, so few commits are
// fastest. But an open transaction makes every other query wait.
const CONTENDED_TRANSACTION_MS = 300;
const MAX_TRANSACTION_MS = 4000;

// Enough features to make up for the fixed cost of their statements.
const STORED_BATCH_LIMITS = {featureCount: 750, batchCount: 6};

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
  const slicer = createTimeSlicer(signal);
  const options = {
    choices: preview.choices,
    reportProblem,
    isSample: false,
    slicer,
  };
  const reader = await preview.source.openReader(options);
  const stager = new FeatureStager(staging, preview, reader, options);
  const isIncluded = ({layerIndex}: {layerIndex: number}) =>
    !excludedLayerIndexes.includes(layerIndex);
  const rasters: SourceRaster[] = [];
  let featureCount = 0;
  let isLast = false;

  async function stageBatches(transaction: Transaction): Promise<void> {
    const startTime = Date.now();
    const isCommitDue = () =>
      Date.now() - startTime >=
      (database.hasWaitingOperations
        ? CONTENDED_TRANSACTION_MS
        : MAX_TRANSACTION_MS);
    let nextRowId = await getNextRowId(transaction);
    do {
      const batch = await readBatches(reader, slicer, STORED_BATCH_LIMITS);
      isLast = batch.isLast;
      featureCount += batch.features.length;
      checkFeatureCount(featureCount);
      rasters.push(...batch.rasters.filter(isIncluded));
      nextRowId = await stager.addFeatures(
        transaction,
        batch.features.filter(isIncluded),
        nextRowId,
      );
      onProgress?.(batch.fraction);
    } while (!isLast && !isCommitDue());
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
