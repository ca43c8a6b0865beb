import type {Transaction} from '@/database/AppDatabase';
import {photoTable} from '@/database/photos';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';
import {copyPhoto, createPhotoPath} from '@/photos/storePhoto';
import type {StorageContext} from '@/runtime/AppContext';

import type {PendingPhoto, Staging} from './FeatureStager';

const PHOTOS_PER_TRANSACTION = 200;

interface PlannedPhoto extends PendingPhoto {
  filePath: string;
}

async function insertPhotoRows(
  transaction: Transaction,
  projectId: string,
  photos: PlannedPhoto[],
): Promise<void> {
  for (const {featureId, filePath} of photos) {
    await photoTable.create(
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
    );
  }
}

/** A row is committed before its file exists, because discarding a staged layer finds the files through the rows. */
export async function storeImportedPhotos(
  {database, services: {files}}: StorageContext,
  {projectId, photos}: Staging,
  {signal, onProgress}: TaskOptions,
): Promise<void> {
  let copiedCount = 0;
  while (copiedCount < photos.length) {
    const batch = photos
      .slice(copiedCount, copiedCount + PHOTOS_PER_TRANSACTION)
      .map(photo => ({...photo, filePath: createPhotoPath(photo.sourcePath)}));
    await database.write(transaction =>
      insertPhotoRows(transaction, projectId, batch),
    );
    for (const {sourcePath, filePath} of batch) {
      throwIfCancelled(signal);
      await copyPhoto(files, projectId, sourcePath, filePath);
      onProgress?.(++copiedCount / photos.length);
    }
  }
}
