import type {Feature, FeatureDraft, FeatureFields} from '@/models/feature';
import {createId} from '@/models/id';

import type {Transaction} from '../AppDatabase';
import {FEATURE_FIELD_CODEC, listEditedFields} from '../fieldCodecs';
import {markProjectEdited, recordFieldEdits} from '../fieldVersions';
import type {StoredFeature} from './readFeatures';
import {getFeature, listFeaturesById} from './readFeatures';
import {insertStoredFeatures, replaceStoredFeature} from './storeFeatures';

export type FeatureChanges = Partial<
  FeatureFields & Pick<Feature, 'deletedAt'>
>;

async function applyChanges(
  transaction: Transaction,
  current: StoredFeature,
  changes: FeatureChanges,
): Promise<StoredFeature> {
  const updated = {...current, ...changes, updatedAt: Date.now()};
  const editedFields = listEditedFields(FEATURE_FIELD_CODEC, current, updated);
  if (editedFields.length === 0) {
    return current;
  }
  await replaceStoredFeature(transaction, current, updated);
  await recordFieldEdits(
    transaction,
    current.projectId,
    [current.id],
    editedFields,
  );
  await markProjectEdited(transaction, current.projectId);
  return updated;
}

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
  return applyChanges(transaction, await getFeature(transaction, id), changes);
}

/** Applies the same changes to each feature. `{deletedAt: Date.now()}` deletes and `{deletedAt: null}` restores. */
export async function updateFeatures(
  transaction: Transaction,
  ids: string[],
  changes: FeatureChanges,
): Promise<void> {
  for (const feature of await listFeaturesById(transaction, ids)) {
    await applyChanges(transaction, feature, changes);
  }
}
