import {layerTable} from '@/database/layers';
import {
  deleteStagedFolders,
  listLayerPhotos,
  listStagedFolderIds,
  listStagedLayers,
} from '@/database/stagedImport';
import type {Layer} from '@/models/layer';
import {resolvePhotoPath} from '@/photos/storePhoto';
import type {StorageContext} from '@/runtime/AppContext';
import {removeRasterFiles} from '@/tiles/createFileLayer';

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
    await database.write(transaction =>
      layerTable.rows.delete(transaction, layer.id),
    );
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
