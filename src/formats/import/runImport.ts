import {markProjectEdited} from '@/database/fieldVersions';
import {folderTable} from '@/database/folders';
import {layerTable} from '@/database/layers';
import {getLayerBounds} from '@/database/spatialIndex/queryFeatures';
import {publishStagedFolders} from '@/database/stagedImport';
import type {Bounds} from '@/models/geometry';
import {mergeBounds} from '@/models/geometry';
import type {Layer} from '@/models/layer';
import type {TaskOptions} from '@/models/task';
import {scaleProgress, throwIfCancelled} from '@/models/task';
import {UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import {importMbtiles} from '@/tiles/importMbtiles';
import {createGroundOverlay} from '@/tiles/overlays/createGroundOverlay';

import type {Staging} from './FeatureStager';
import type {ImportProblem} from './ProblemLog';
import {ProblemLog} from './ProblemLog';
import {discardStagedData} from './purgeStagedLayers';
import {StagedFolders} from './StagedFolders';
import type {ImportPlan, RasterGroup} from './stageSource';
import {stageSource} from './stageSource';
import {storeImportedPhotos} from './storeImportedPhotos';

// The rest of the progress bar is for photos.
const FEATURE_PROGRESS_SHARE = 0.95;

export interface ImportedLayer {
  layer: Layer;
  /** Features, or the images of a raster layer. */
  count: number;
}

export interface ImportSummary {
  layers: ImportedLayer[];
  /** Set when the import was one MBTiles file that describes itself as a base map. */
  baseMapName: string | null;
  photoCount: number;
  bounds: Bounds | null;
  problems: ImportProblem[];
}

/** Nothing could be imported; `problems` say why. */
export class EmptyImportError extends UserError {
  constructor(readonly problems: ImportProblem[]) {
    super('importing:errors.nothingToImport');
  }
}

/** Returns null for a base map, which is not a layer and so cannot be staged beside other data. */
async function stageRasters(
  context: StorageContext,
  projectId: string,
  {name, rasters}: RasterGroup,
  isOnlySource: boolean,
  options: TaskOptions,
): Promise<Layer | null> {
  const [first] = rasters;
  if (first.type === 'mbtiles') {
    const role = isOnlySource ? undefined : 'overlay';
    return (
      await importMbtiles(
        context,
        projectId,
        {path: first.path, name, role, isStaged: true},
        options,
      )
    ).layer;
  }
  const images = rasters.flatMap(raster =>
    raster.type === 'overlay' ? raster.image : [],
  );
  return createGroundOverlay(
    context,
    projectId,
    {layer: {name, isStaged: true}, images},
    options,
  );
}

class ImportRun {
  private readonly problemLog = new ProblemLog();
  private readonly rasterLayers: ImportedLayer[] = [];
  private baseMapName: string | null = null;
  private bounds: Bounds | null = null;

  constructor(
    private readonly context: StorageContext,
    private readonly staging: Staging,
  ) {}

  async stage(plans: ImportPlan[], options: TaskOptions): Promise<void> {
    const {context, staging} = this;
    const totalByteCount = plans.reduce(
      (total, plan) => total + plan.preview.source.file.byteCount,
      0,
    );
    let start = 0;
    for (const plan of plans) {
      const {source, layers} = plan.preview;
      const end =
        start +
        (FEATURE_PROGRESS_SHARE * source.file.byteCount) / totalByteCount;
      // Cutting images into pieces takes far longer than reading the KML that lists them.
      const middle = layers.some(layer => layer.kind === 'raster')
        ? start + (end - start) / 10
        : end;
      const reportProblem = this.problemLog.createReporter(source.name);
      const group = await stageSource(
        context,
        staging,
        plan,
        reportProblem,
        scaleProgress(options, start, middle),
      );
      if (group) {
        await this.addRasters(
          group,
          plans.length === 1,
          scaleProgress(options, middle, end),
        );
      }
      start = end;
    }
    await storeImportedPhotos(
      context,
      staging,
      scaleProgress(options, start, 1),
    );
    for (const {layer} of staging.layers) {
      this.bounds = mergeBounds(
        this.bounds,
        await getLayerBounds(context.database, layer.id),
      );
    }
  }

  async publish(): Promise<ImportSummary> {
    const {staging, rasterLayers, baseMapName, bounds} = this;
    const problems = this.problemLog.list();
    if (
      staging.layers.length + rasterLayers.length === 0 &&
      baseMapName === null
    ) {
      throw new EmptyImportError(problems);
    }
    const layers = await this.context.database.write(async transaction => {
      const published: ImportedLayer[] = [];
      for (const stagedLayer of staging.layers) {
        published.push(await stagedLayer.publish(transaction));
      }
      for (const {layer, count} of rasterLayers) {
        published.push({
          layer: await layerTable.update(transaction, layer.id, {
            isStaged: false,
          }),
          count,
        });
      }
      await publishStagedFolders(transaction, staging.folders.createdIds);
      await markProjectEdited(transaction, staging.projectId);
      return published;
    });
    return {
      layers,
      baseMapName,
      photoCount: staging.photos.length,
      bounds,
      problems,
    };
  }

  discard(): Promise<void> {
    const {layers, folders} = this.staging;
    const stagedLayers = [...layers, ...this.rasterLayers].map(
      ({layer}) => layer,
    );
    return discardStagedData(this.context, stagedLayers, folders.createdIds);
  }

  private async addRasters(
    group: RasterGroup,
    isOnlySource: boolean,
    options: TaskOptions,
  ): Promise<void> {
    const layer = await stageRasters(
      this.context,
      this.staging.projectId,
      group,
      isOnlySource,
      options,
    );
    if (layer) {
      this.rasterLayers.push({layer, count: group.rasters.length});
    } else {
      this.baseMapName = group.name;
    }
    this.bounds = group.rasters.reduce(
      (bounds, raster) => mergeBounds(bounds, raster.bounds),
      this.bounds,
    );
  }
}

/** Imports every plan or none: layers stay hidden until one last transaction lists them all. */
export async function runImport(
  context: StorageContext,
  projectId: string,
  plans: ImportPlan[],
  options: TaskOptions = {},
): Promise<ImportSummary> {
  const folders = new StagedFolders(
    projectId,
    await folderTable.list(context.database, projectId),
  );
  const run = new ImportRun(context, {
    projectId,
    layers: [],
    folders,
    photos: [],
  });
  try {
    throwIfCancelled(options.signal);
    await run.stage(plans, options);
    throwIfCancelled(options.signal);
    return await run.publish();
  } catch (error) {
    // On a full disk even deleting can fail. The layers then stay hidden until start-up purges them.
    await Promise.allSettled([run.discard()]);
    throw error;
  }
}
