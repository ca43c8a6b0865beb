import type {Geometry, Position} from '@/models/geometry';
import {listPositionArrays} from '@/models/geometry';
import type {TimeSlicer} from '@/models/task';

import {cleanGeometry} from './cleanGeometry';
import type {SourceFeature, SourceRaster, SourceReader} from './ImportSource';
import {readBatches} from './readBatches';

// About 800 kB of text. A header that states the count makes a long sample pointless.
const MAX_BATCH_COUNT = 24;
const MAX_COUNTED_BATCH_COUNT = 2;
const MAX_CHECKED_POSITION_COUNT = 200;

export interface Sample {
  features: SourceFeature[];
  rasters: SourceRaster[];
  isComplete: boolean;
}

export async function readSample(
  reader: SourceReader,
  slicer: TimeSlicer,
): Promise<Sample> {
  const {features, rasters, isLast} = await readBatches(reader, slicer, {
    featureCount: Infinity,
    batchCount: reader.layers[0].declared
      ? MAX_COUNTED_BATCH_COUNT
      : MAX_BATCH_COUNT,
  });
  for (const feature of features) {
    feature.geometry &&= cleanGeometry(feature.geometry);
  }
  return {features, rasters, isComplete: isLast};
}

/** Returns the first position of features spread over the sample. */
export function listFirstPositions({features}: Sample): Position[] {
  const geometries = features.flatMap(
    ({geometry}): Geometry | [] => geometry ?? [],
  );
  const step = Math.ceil(geometries.length / MAX_CHECKED_POSITION_COUNT);
  return geometries
    .filter((_, index) => index % step === 0)
    .map(geometry => listPositionArrays(geometry)[0][0]);
}
