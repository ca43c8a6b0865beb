import {z} from 'zod';

import type {Transaction} from '@/database/AppDatabase';
import {createFeatures, updateFeature} from '@/database/features/editFeatures';
import type {StoredFeature} from '@/database/features/readFeatures';
import {getFeature, listFeaturesById} from '@/database/features/readFeatures';
import {layerTable, listLayers} from '@/database/layers';
import {listLayerFields} from '@/database/schemas';
import type {Setting} from '@/database/settings';
import {readSetting, writeSetting} from '@/database/settings';
import type {PhotoOwner} from '@/photos/photoEdits';
import {
  applyPhotoEdits,
  clearPhotoEdits,
  listPhotoEdits,
} from '@/photos/photoEdits';
import {resolvePhotoPath} from '@/photos/storePhoto';
import type {StorageContext} from '@/runtime/AppContext';
import type {SqlExecutor} from '@/services/SqliteService';

import type {FormEdits} from './formEdits';
import {formEditsSchema, hasFormEdits, toFeatureChanges} from './formEdits';
import type {NewFeature} from './newFeature';
import {getLastValuesSetting} from './newFeature';

export interface OpenForm extends PhotoOwner {
  /** Null when the form edits a stored feature. */
  newFeature: NewFeature | null;
  edits: FormEdits;
}

const storedEditsSchema = z
  .object({featureId: z.string(), edits: formEditsSchema})
  .nullable();

function getEditsSetting(
  projectId: string,
): Setting<z.infer<typeof storedEditsSchema>> {
  return {
    name: 'formEdits',
    projectId,
    schema: storedEditsSchema,
    defaultValue: null,
  };
}

// Apart from the edits, so that a keystroke does not rewrite a long geometry.
function getNewFeatureSetting(projectId: string): Setting<NewFeature | null> {
  return {
    name: 'formNewFeature',
    projectId,
    schema: z.custom<NewFeature | null>(value => typeof value === 'object'),
    defaultValue: null,
  };
}

export function storeFormEdits(
  transaction: Transaction,
  {projectId, featureId}: PhotoOwner,
  edits: FormEdits,
): Promise<void> {
  return writeSetting(transaction, getEditsSetting(projectId), {
    featureId,
    edits,
  });
}

export async function storeOpenForm(
  transaction: Transaction,
  form: OpenForm,
): Promise<void> {
  await storeFormEdits(transaction, form, form.edits);
  await writeSetting(
    transaction,
    getNewFeatureSetting(form.projectId),
    form.newFeature,
  );
}

/** Returns the form that was open when the app was killed, if it held unsaved work that can still be saved. */
export async function findInterruptedForm(
  sql: SqlExecutor,
  projectId: string,
): Promise<OpenForm | null> {
  const stored = await readSetting(sql, getEditsSetting(projectId));
  if (!stored) {
    return null;
  }
  const newFeature = await readSetting(sql, getNewFeatureSetting(projectId));
  const form = {...stored, projectId, newFeature};
  const [storedFeature] = await listFeaturesById(sql, [form.featureId]);
  const feature =
    storedFeature?.deletedAt === null ? storedFeature : newFeature;
  const layers = await listLayers(sql, projectId);
  const layer = layers.find(({id}) => id === feature?.layerId);
  if (!feature || !layer || (layer.isLocked && !newFeature)) {
    return null;
  }
  const hasUnsavedWork =
    Boolean(newFeature?.geometry) ||
    hasFormEdits(feature, form.edits) ||
    (await listPhotoEdits(sql, form)).length > 0;
  return hasUnsavedWork ? form : null;
}

/** Runs `write` and forgets the form in one transaction, then removes the photo files that it left unlinked. */
async function closeForm<Result>(
  {database, services: {files}}: StorageContext,
  owner: PhotoOwner,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const {projectId} = owner;
  let unlinkedPaths: string[] = [];
  const result = await database.write(async transaction => {
    const writeResult = await write(transaction);
    await writeSetting(transaction, getEditsSetting(projectId), null);
    await writeSetting(transaction, getNewFeatureSetting(projectId), null);
    unlinkedPaths = await clearPhotoEdits(transaction, owner);
    return writeResult;
  });
  for (const path of unlinkedPaths) {
    await files.remove(resolvePhotoPath(files, projectId, path));
  }
  return result;
}

async function writeFeature(
  transaction: Transaction,
  {projectId, featureId, newFeature, edits}: OpenForm,
): Promise<StoredFeature> {
  const feature = newFeature ?? (await getFeature(transaction, featureId));
  const layer = await layerTable.rows.get(transaction, feature.layerId);
  const fields = await listLayerFields(transaction, layer);
  const changes = toFeatureChanges(feature, fields, edits);
  if (!newFeature) {
    return updateFeature(transaction, featureId, changes);
  }
  const [created] = await createFeatures(transaction, projectId, [
    {...newFeature, ...changes},
  ]);
  await writeSetting(
    transaction,
    getLastValuesSetting(projectId, layer.id),
    created,
  );
  return created;
}

export function saveForm(
  context: StorageContext,
  form: OpenForm,
): Promise<StoredFeature> {
  return closeForm(context, form, async transaction => {
    const feature = await writeFeature(transaction, form);
    await applyPhotoEdits(transaction, form);
    return feature;
  });
}

export function discardForm(
  context: StorageContext,
  owner: PhotoOwner,
): Promise<void> {
  return closeForm(context, owner, async () => {});
}
