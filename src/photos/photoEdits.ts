import {z} from 'zod';

import type {Transaction} from '@/database/AppDatabase';
import {listFeaturePhotos, photoTable} from '@/database/photos';
import type {Setting} from '@/database/settings';
import {readSetting, writeSetting} from '@/database/settings';
import {photoSchema} from '@/models/photo';
import type {SqlExecutor} from '@/services/SqliteService';

const formPhotoSchema = photoSchema.omit({
  projectId: true,
  createdAt: true,
  updatedAt: true,
  deletedAt: true,
});

/** A photo as a form shows it, stored or not. */
export type FormPhoto = z.infer<typeof formPhotoSchema>;

const photoEditSchema = z.object({
  photo: formPhotoSchema,
  isRemoved: z.boolean(),
  /** Files made since the form opened. Those that end up unlinked are removed when it closes. */
  createdPaths: z.array(z.string()),
});

type PhotoEdit = z.infer<typeof photoEditSchema>;

export interface PhotoOwner {
  projectId: string;
  featureId: string;
}

/** The unsaved photo changes of the open form. The camera, viewer and annotation screens write here. */
export function getPhotoEditsSetting(projectId: string): Setting<PhotoEdit[]> {
  return {
    name: 'photoEdits',
    projectId,
    schema: z.array(photoEditSchema),
    defaultValue: [],
  };
}

export async function listPhotoEdits(
  sql: SqlExecutor,
  {projectId, featureId}: PhotoOwner,
): Promise<PhotoEdit[]> {
  const edits = await readSetting(sql, getPhotoEditsSetting(projectId));
  return edits.filter(edit => edit.photo.featureId === featureId);
}

/** Returns the feature's photos with the unsaved changes applied. */
export async function listFormPhotos(
  sql: SqlExecutor,
  owner: PhotoOwner,
): Promise<FormPhoto[]> {
  const storedPhotos = await listFeaturePhotos(sql, [owner.featureId]);
  const photosById = new Map<string, FormPhoto>(
    storedPhotos.map(photo => [photo.id, photo]),
  );
  for (const {photo, isRemoved} of await listPhotoEdits(sql, owner)) {
    if (isRemoved) {
      photosById.delete(photo.id);
    } else {
      photosById.set(photo.id, photo);
    }
  }
  return [...photosById.values()];
}

/** Adds, changes or removes a photo in the open form. */
export async function recordPhotoEdit(
  transaction: Transaction,
  projectId: string,
  photo: FormPhoto,
  {isRemoved = false, createdPath}: {isRemoved?: boolean; createdPath?: string},
): Promise<void> {
  const setting = getPhotoEditsSetting(projectId);
  const edits = await readSetting(transaction, setting);
  const editsById = new Map(edits.map(edit => [edit.photo.id, edit]));
  const earlierPaths = editsById.get(photo.id)?.createdPaths ?? [];
  editsById.set(photo.id, {
    photo,
    isRemoved,
    createdPaths: earlierPaths.concat(createdPath ?? []),
  });
  await writeSetting(transaction, setting, [...editsById.values()]);
}

/** Links the form's photos to its feature, which must be stored. */
export async function applyPhotoEdits(
  transaction: Transaction,
  owner: PhotoOwner,
): Promise<void> {
  for (const {photo, isRemoved} of await listPhotoEdits(transaction, owner)) {
    const {id, ...fields} = photo;
    const isStored = (await photoTable.rows.find(transaction, id)) !== null;
    if (isStored && isRemoved) {
      await photoTable.markDeleted(transaction, id);
    } else if (isStored) {
      await photoTable.update(transaction, id, {
        annotatedPath: photo.annotatedPath,
      });
    } else if (!isRemoved) {
      await photoTable.create(transaction, owner.projectId, fields);
    }
  }
}

/** Forgets the form's photo changes. Returns the files that it created and no photo links to. */
export async function clearPhotoEdits(
  transaction: Transaction,
  owner: PhotoOwner,
): Promise<string[]> {
  const ownEdits = await listPhotoEdits(transaction, owner);
  if (ownEdits.length === 0) {
    return [];
  }
  const setting = getPhotoEditsSetting(owner.projectId);
  const edits = await readSetting(transaction, setting);
  await writeSetting(
    transaction,
    setting,
    edits.filter(edit => edit.photo.featureId !== owner.featureId),
  );
  const photos = await listFeaturePhotos(transaction, [owner.featureId]);
  const linkedPaths = photos.flatMap(photo => [
    photo.filePath,
    photo.annotatedPath,
  ]);
  return ownEdits
    .flatMap(edit => edit.createdPaths)
    .filter(path => !linkedPaths.includes(path));
}
