import type {TimeSlicer} from '@/models/task';

import type {SourceBatch, SourceReader} from './ImportSource';

interface BatchLimits {
  featureCount: number;
  batchCount: number;
}

/** Joins the next batches, until the source ends or one of `limits` is reached. */
export async function readBatches(
  reader: SourceReader,
  slicer: TimeSlicer,
  limits: BatchLimits,
): Promise<Required<SourceBatch>> {
  const joined: Required<SourceBatch> = {
    features: [],
    rasters: [],
    fraction: 0,
    isLast: false,
  };
  for (
    let batchCount = 0;
    !joined.isLast &&
    batchCount < limits.batchCount &&
    joined.features.length < limits.featureCount;
    batchCount++
  ) {
    const {features, rasters = [], fraction, isLast} = await reader.readBatch();
    joined.features = joined.features.concat(features);
    joined.rasters = joined.rasters.concat(rasters);
    joined.fraction = fraction;
    joined.isLast = isLast;
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return joined;
}
