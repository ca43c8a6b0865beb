import type {Feature} from '@/models/feature';
import type {TaskOptions} from '@/models/task';
import {createTimeSlicer} from '@/models/task';

import type {Transaction} from '../AppDatabase';
import {FEATURE_FIELD_CODEC, listEditedFields} from '../fieldCodecs';
import {markProjectEdited, recordFieldEdits} from '../fieldVersions';
import {
  addToSpatialIndex,
  removeFromSpatialIndex,
} from '../spatialIndex/updateSpatialIndex';
import type {StoredFeature} from './readFeatures';
import {listFeaturesById} from './readFeatures';

const BATCH_SIZE = 250;

type BulkChanges = Partial<
  Pick<Feature, 'layerId' | 'folderId' | 'deletedAt' | 'attributes'>
>;

function groupIdsByEditedField(
  previous: StoredFeature[],
  next: StoredFeature[],
): Map<string, string[]> {
  const idsByField = new Map<string, string[]>();
  previous.forEach((feature, index) => {
    for (const field of listEditedFields(
      FEATURE_FIELD_CODEC,
      // The geometry cannot have changed, and comparing it is the slow part.
      {...feature, geometry: null},
      {...next[index], geometry: null},
    )) {
      const ids = idsByField.get(field) ?? [];
      ids.push(feature.id);
      idsByField.set(field, ids);
    }
  });
  return idsByField;
}

async function replaceBatch(
  transaction: Transaction,
  previous: StoredFeature[],
  next: StoredFeature[],
): Promise<void> {
  const rows = next.map(feature => [
    feature.rowId,
    feature.layerId,
    feature.folderId,
    feature.deletedAt,
    JSON.stringify(feature.attributes),
  ]);
  await removeFromSpatialIndex(transaction, previous);
  await transaction.execute(
    `UPDATE features SET updatedAt = ?, layerId = value ->> 1, folderId = value ->> 2,
       deletedAt = value ->> 3, attributes = value ->> 4
     FROM json_each(?) WHERE features.rowId = value ->> 0`,
    [Date.now(), JSON.stringify(rows)],
  );
  await addToSpatialIndex(transaction, next);
  const [{projectId}] = next;
  for (const [field, ids] of groupIdsByEditedField(previous, next)) {
    await recordFieldEdits(transaction, projectId, ids, [field]);
  }
  await markProjectEdited(transaction, projectId);
}

/** A versioned edit of any number of one project's features, a batch to a statement. */
export async function editFeaturesInBulk(
  transaction: Transaction,
  ids: string[],
  getChanges: (feature: StoredFeature) => BulkChanges,
  {signal, onProgress}: TaskOptions = {},
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    const features = await listFeaturesById(
      transaction,
      ids.slice(start, start + BATCH_SIZE),
    );
    if (features.length > 0) {
      await replaceBatch(
        transaction,
        features,
        features.map(feature => ({...feature, ...getChanges(feature)})),
      );
    }
    if (slicer.isSliceOver()) {
      onProgress?.(start / ids.length);
      await slicer.yieldToEventLoop();
    }
  }
}
