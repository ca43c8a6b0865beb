import type {PhotoFile} from '@/database/features/exportQuery';
import {listPhotoFiles} from '@/database/features/exportQuery';
import {readLayerStatistics} from '@/database/features/exportStatistics';
import type {FeatureSelection} from '@/database/features/featureFilter';
import {folderTable} from '@/database/folders';
import {listLayers} from '@/database/layers';
import {listLayerFields} from '@/database/schemas';
import {getLinearUnit, isSameGrid, WGS84} from '@/geodesy/systemProperties';
import type {CoordinateSystem, HeightUnit} from '@/models/coordinateSystem';
import type {Layer} from '@/models/layer';
import {isFeatureLayer} from '@/models/layer';
import {createTimeSlicer} from '@/models/task';
import {GEOMETRY_TYPES} from '@/models/wkb';
import type {StorageContext} from '@/runtime/AppContext';
import {getProjectDirectory} from '@/runtime/storagePaths';
import {listFolderTree} from '@/survey/forms/folderTree';

import type {ExportLayer, ExportPhoto, ExportPlan} from './ExportFormat';
import type {ExportFormatName} from './exportFormats';
import {EXPORT_FORMATS} from './exportFormats';
import {listColumns} from './listColumns';

export const PHOTO_DIRECTORY_NAME = 'photos';

/** Which features to export. A feature must meet every condition that is present. */
export interface ExportSelection extends FeatureSelection {
  projectId: string;
  layerIds?: string[];
}

export interface ExportOptions {
  format: ExportFormatName;
  /** The file's name without extension. */
  name: string;
  /** WGS84 by default, and always for a format that allows nothing else. */
  system?: CoordinateSystem;
}

/** What the selection holds, whatever the format. */
export interface ExportContents extends Pick<
  ExportPlan,
  'folders' | 'featureCount'
> {
  layers: Omit<ExportLayer, 'heightUnit'>[];
}

async function collectPhotos(
  {services: {files}}: StorageContext,
  projectId: string,
  photoFiles: PhotoFile[],
  createLinkPath: (filePath: string) => string,
): Promise<Pick<ExportLayer, 'photosByRowId' | 'missingPhotoCount'>> {
  const photosByRowId = new Map<number, ExportPhoto[]>();
  const slicer = createTimeSlicer();
  let missingPhotoCount = 0;
  for (const {featureRowId, path} of photoFiles) {
    const sourcePath = `${getProjectDirectory(files, projectId)}/${path}`;
    if (await files.exists(sourcePath)) {
      const photos = photosByRowId.get(featureRowId) ?? [];
      photos.push({sourcePath, linkPath: createLinkPath(path)});
      photosByRowId.set(featureRowId, photos);
    } else {
      missingPhotoCount++;
    }
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return {photosByRowId, missingPhotoCount};
}

export async function readExportContents(
  context: StorageContext,
  {projectId, layerIds, folderIds, featureIds, changedSince}: ExportSelection,
): Promise<ExportContents> {
  const {database} = context;
  const folders = listFolderTree(await folderTable.list(database, projectId));
  const contents: ExportContents = {layers: [], folders, featureCount: 0};
  let photoCount = 0;
  // Numbered names are short, so that many links fit a DBF column.
  const createLinkPath = (path: string) =>
    `${PHOTO_DIRECTORY_NAME}/${++photoCount}${/\.\w+$/.exec(path)?.[0] ?? ''}`;
  const layers = (await listLayers(database, projectId)).filter(
    layer => isFeatureLayer(layer) && (layerIds?.includes(layer.id) ?? true),
  );
  const selection = {folderIds, featureIds, changedSince};
  const photoFilesByLayerId = new Map<string, PhotoFile[]>(
    layers.map(layer => [layer.id, []]),
  );
  for (const file of await listPhotoFiles(
    database,
    [...photoFilesByLayerId.keys()],
    selection,
  )) {
    photoFilesByLayerId.get(file.layerId)?.push(file);
  }
  for (const layer of layers) {
    const filter = {...selection, layerId: layer.id};
    const fields = await listLayerFields(database, layer);
    const nameField = fields.find(field => field.name.toLowerCase() === 'name');
    const statistics = await readLayerStatistics(
      database,
      filter,
      nameField?.key,
    );
    if (statistics.featureCount > 0) {
      contents.featureCount += statistics.featureCount;
      contents.layers.push({
        ...statistics,
        ...(await collectPhotos(
          context,
          projectId,
          photoFilesByLayerId.get(layer.id) ?? [],
          createLinkPath,
        )),
        layer,
        filter,
        geometryTypes: statistics.geometryTypeCodes.map(
          code => GEOMETRY_TYPES[code - 1],
        ),
        columns: listColumns(fields, statistics, folders),
      });
    }
  }
  return contents;
}

/** A layer returns to its own system in its own height unit. Otherwise heights follow the grid's unit. */
function chooseHeightUnit(
  {sourceSystem, sourceHeightUnit}: Layer,
  system: CoordinateSystem,
): HeightUnit {
  return sourceSystem && isSameGrid(sourceSystem, system)
    ? sourceHeightUnit
    : (getLinearUnit(system) ?? 'metre');
}

export function planExport(
  contents: ExportContents,
  options: ExportOptions,
): ExportPlan {
  const {isWgs84Only} = EXPORT_FORMATS[options.format];
  const system = isWgs84Only ? WGS84 : (options.system ?? WGS84);
  return {
    ...contents,
    name: options.name,
    system,
    layers: contents.layers.map(layer => ({
      ...layer,
      heightUnit: isWgs84Only ? 'metre' : chooseHeightUnit(layer.layer, system),
    })),
  };
}

export function listPhotos(
  layer: Pick<ExportLayer, 'photosByRowId'>,
): ExportPhoto[] {
  return [...layer.photosByRowId.values()].flat();
}
