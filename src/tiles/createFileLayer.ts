import type {LayerDraft} from '@/database/layers';
import {createRasterLayer, rasterSourceTable} from '@/database/tileSources';
import {createId} from '@/models/id';
import type {Layer} from '@/models/layer';
import type {EntityFields} from '@/models/sharedEntity';
import type {RasterSource} from '@/models/tileSource';
import type {StorageContext} from '@/runtime/AppContext';
import {
  createTemporaryDirectory,
  getProjectDirectory,
} from '@/runtime/storagePaths';

export type FileLayerDraft = Omit<LayerDraft, 'kind'>;

type FileSourceFields = Omit<
  EntityFields<RasterSource>,
  'layerId' | 'filePath'
>;

/** Creates a raster layer for the file that `writeFile` writes. A failure leaves no file behind. */
export async function createFileLayer(
  {database, services: {files}}: StorageContext,
  projectId: string,
  draft: FileLayerDraft,
  extension: string,
  writeFile: (path: string) => Promise<FileSourceFields>,
): Promise<Layer> {
  const filePath = `raster-${createId()}.${extension}`;
  const projectDirectory = getProjectDirectory(files, projectId);
  const temporaryDirectory = await createTemporaryDirectory(files);
  try {
    const fields = await writeFile(`${temporaryDirectory}/${filePath}`);
    await files.makeDirectory(projectDirectory);
    await files.move(
      `${temporaryDirectory}/${filePath}`,
      `${projectDirectory}/${filePath}`,
    );
    const {layer} = await database.write(transaction =>
      createRasterLayer(
        transaction,
        projectId,
        {...draft, kind: 'raster'},
        {...fields, filePath},
      ),
    );
    return layer;
  } catch (error) {
    await files.remove(`${projectDirectory}/${filePath}`);
    throw error;
  } finally {
    await files.remove(temporaryDirectory);
  }
}

/** Removes the files of a staged layer that is being discarded. */
export async function removeRasterFiles(
  {database, services: {files}}: StorageContext,
  layer: Pick<Layer, 'id' | 'projectId'>,
): Promise<void> {
  const projectDirectory = getProjectDirectory(files, layer.projectId);
  const rasterSources = await rasterSourceTable.list(database, layer.projectId);
  for (const {layerId, filePath} of rasterSources) {
    if (layerId === layer.id && filePath !== null) {
      await files.remove(`${projectDirectory}/${filePath}`);
    }
  }
}
