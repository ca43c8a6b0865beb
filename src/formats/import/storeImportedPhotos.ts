import {photoTable} from '@/database/photos';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';
import {resolvePhotoPath, storePhoto} from '@/photos/storePhoto';
import type {StorageContext} from '@/runtime/AppContext';

import type {Staging} from './FeatureStager';

/** Each copy gets its row at once, because discarding a staged layer finds the files through the rows. */
export async function storeImportedPhotos(
  {database, services: {files}}: StorageContext,
  {projectId, photos}: Staging,
  {signal, onProgress}: TaskOptions,
): Promise<void> {
  for (const [index, {featureId, sourcePath}] of photos.entries()) {
    throwIfCancelled(signal);
    const filePath = await storePhoto(files, projectId, sourcePath);
    try {
      await database.write(transaction =>
        photoTable.create(
          transaction,
          projectId,
          {
            featureId,
            filePath,
            annotatedPath: null,
            takenAt: null,
            lat: null,
            lon: null,
          },
          {isStaged: true},
        ),
      );
    } catch (error) {
      await files.remove(resolvePhotoPath(files, projectId, filePath));
      throw error;
    }
    onProgress?.((index + 1) / photos.length);
  }
}
