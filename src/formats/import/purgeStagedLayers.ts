import type {AppDatabase} from '@/database/AppDatabase';
import {layerTable} from '@/database/layers';
import {
  deleteStagedFeatures,
  deleteStagedFolders,
  listLayerPhotos,
  listStagedFolderIds,
  listStagedLayers,
} from '@/database/stagedImport';
import type {Layer} from '@/models/layer';
import {resolvePhotoPath} from '@/photos/storePhoto';
import type {StorageContext} from '@/runtime/AppContext';
import {removeRasterFiles} from '@/tiles/createFileLayer';

// Deleting a large layer in one transaction would make every query wait for seconds.
const FEATURES_PER_TRANSACTION = 5000;

async function deleteLayer(
  database: AppDatabase,
  layerId: string,
): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await database.write(transaction =>
      deleteStagedFeatures(transaction, layerId, FEATURES_PER_TRANSACTION),
    );
  } while (deletedCount === FEATURES_PER_TRANSACTION);
  await database.write(transaction =>
    layerTable.rows.delete(transaction, layerId),
  );
}

/** Removes staged layers with their features and photos, and staged folders. */
export async function discardStagedData(
  context: StorageContext,
  layers: Layer[],
  folderIds: string[],
): Promise<void> {
  const {database} = context;
  const {files} = context.services;
  for (const layer of layers) {
    for (const photo of await listLayerPhotos(database, layer.id)) {
      await files.remove(
        resolvePhotoPath(files, photo.projectId, photo.filePath),
      );
    }
    await removeRasterFiles(context, layer);
    await deleteLayer(database, layer.id);
  }
  if (folderIds.length > 0) {
    await database.write(transaction =>
      deleteStagedFolders(transaction, folderIds),
    );
  }
}

/** Removes what an import left behind when the app was killed during it. */
export async function purgeStagedLayers(
  context: StorageContext,
): Promise<void> {
  const {database} = context;
  await discardStagedData(
    context,
    await listStagedLayers(database),
    await listStagedFolderIds(database),
  );
}
