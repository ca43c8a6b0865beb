import type {Feature, FeatureDraft, FeatureFields} from '@/models/feature';
import {createId} from '@/models/id';

import type {Transaction} from '../AppDatabase';
import {FEATURE_FIELD_CODEC, listEditedFields} from '../fieldCodecs';
import {markProjectEdited, recordFieldEdits} from '../fieldVersions';
import type {StoredFeature} from './readFeatures';
import {getFeature} from './readFeatures';
import {insertStoredFeatures, replaceStoredFeatures} from './storeFeatures';

export type FeatureChanges = Partial<
  FeatureFields & Pick<Feature, 'deletedAt'>
>;

export async function createFeatures(
  transaction: Transaction,
  projectId: string,
  drafts: FeatureDraft[],
): Promise<StoredFeature[]> {
  const now = Date.now();
  const features = drafts.map((draft): Feature => ({
    id: draft.id ?? createId(),
    projectId,
    layerId: draft.layerId,
    folderId: draft.folderId ?? null,
    createdAt: draft.createdAt ?? now,
    updatedAt: now,
    deletedAt: null,
    kind: draft.kind,
    name: draft.name ?? '',
    note: draft.note ?? '',
    icon: draft.icon ?? null,
    color: draft.color ?? null,
    strokeWidth: draft.strokeWidth ?? null,
    radiusM: draft.radiusM ?? null,
    attributes: draft.attributes ?? {},
    geometry: draft.geometry,
    observations: draft.observations ?? null,
    vertexTimes: draft.vertexTimes ?? null,
  }));
  await markProjectEdited(transaction, projectId);
  return insertStoredFeatures(transaction, features);
}

/** `changes.attributes` replaces all attributes; only the values that differ count as edited. */
export async function updateFeature(
  transaction: Transaction,
  id: string,
  changes: FeatureChanges,
): Promise<StoredFeature> {
  const previous = await getFeature(transaction, id);
  const next = {...previous, ...changes, updatedAt: Date.now()};
  const editedFields = listEditedFields(FEATURE_FIELD_CODEC, previous, next);
  if (editedFields.length === 0) {
    return previous;
  }
  await replaceStoredFeatures(transaction, [{previous, next}]);
  await recordFieldEdits(transaction, next.projectId, [id], editedFields);
  await markProjectEdited(transaction, next.projectId);
  return next;
}
