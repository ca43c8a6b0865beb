import {createId} from '@/models/id';
import type {StorageContext} from '@/runtime/AppContext';

import type {FormPhoto, PhotoOwner} from './photoEdits';
import {recordPhotoEdit} from './photoEdits';
import type {PhotoMetadata} from './readPhotoMetadata';
import {resolvePhotoPath, storePhoto} from './storePhoto';

/** Moves a temporary file into the project and records the photo that `createPhoto` makes of its path. */
export async function attachPhotoFile(
  {database, services: {files}}: StorageContext,
  projectId: string,
  temporaryPath: string,
  createPhoto: (storedPath: string) => FormPhoto,
): Promise<void> {
  const createdPath = await storePhoto(files, projectId, temporaryPath);
  try {
    await database.write(transaction =>
      recordPhotoEdit(transaction, projectId, createPhoto(createdPath), {
        createdPath,
      }),
    );
  } catch (error) {
    await files.remove(resolvePhotoPath(files, projectId, createdPath));
    throw error;
  }
  await files.remove(temporaryPath);
}

/** Adds a temporary file from the camera or the library to the open form. */
export function addFormPhoto(
  context: StorageContext,
  {projectId, featureId}: PhotoOwner,
  temporaryPath: string,
  metadata: PhotoMetadata,
): Promise<void> {
  return attachPhotoFile(context, projectId, temporaryPath, filePath => ({
    id: createId(),
    featureId,
    filePath,
    annotatedPath: null,
    ...metadata,
  }));
}
