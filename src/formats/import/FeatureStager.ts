import type {Transaction} from '@/database/AppDatabase';
import type {StoredFeature} from '@/database/features/readFeatures';
import {insertNumberedFeatures} from '@/database/features/storeFeatures';
import {createLayer} from '@/database/layers';
import {isInAreaOfUse, RANGE_MARGIN_DEG} from '@/geodesy/systemProperties';
import type {Geometry} from '@/models/geometry';
import type {Steps} from '@/models/steps';
import {runStepsInSlices} from '@/models/steps';

import {cleanGeometry} from './cleanGeometry';
import type {ConvertGeometry} from './createGeometryConverter';
import {createGeometryConverter} from './createGeometryConverter';
import type {ReaderOptions, SourceFeature, SourceReader} from './ImportSource';
import type {SourcePreview} from './previewSource';
import type {StagedFolders} from './StagedFolders';
import {StagedLayer} from './StagedLayer';

export interface PendingPhoto {
  featureId: string;
  sourcePath: string;
}

/** Everything that one import has added so far, and has to publish or discard together. */
export interface Staging {
  projectId: string;
  layers: StagedLayer[];
  folders: StagedFolders;
  photos: PendingPhoto[];
}

/** Stores the features of one source in staged layers. */
export class FeatureStager {
  private readonly layersByIndex = new Map<number, StagedLayer>();
  private readonly convertGeometry: ConvertGeometry;

  constructor(
    private readonly staging: Staging,
    private readonly preview: SourcePreview,
    private readonly reader: SourceReader,
    private readonly options: ReaderOptions,
  ) {
    if (!preview.system) {
      throw new Error(
        `The preview of ${preview.source.name} has no coordinate system`,
      );
    }
    this.convertGeometry = createGeometryConverter(
      preview.system,
      preview.heightUnit,
    );
  }

  async addLayer(
    transaction: Transaction,
    layerIndex: number,
  ): Promise<StagedLayer> {
    const {staging, preview} = this;
    const sourceLayer = this.reader.layers[layerIndex];
    const layer = await createLayer(transaction, staging.projectId, {
      name: sourceLayer.name,
      kind: 'mixed',
      sourceSystem: preview.system,
      heightReference: preview.hasHeights
        ? preview.heightReference
        : 'seaLevel',
      sourceHeightUnit: preview.heightUnit,
      isStaged: true,
    });
    const stagedLayer = new StagedLayer(
      layer,
      sourceLayer,
      staging.folders,
      reference => this.findPhoto(reference) !== undefined,
    );
    this.layersByIndex.set(layerIndex, stagedLayer);
    staging.layers.push(stagedLayer);
    return stagedLayer;
  }

  /** Returns the row ID after the last one that it has used. */
  async addFeatures(
    transaction: Transaction,
    sourceFeatures: SourceFeature[],
    firstRowId: number,
  ): Promise<number> {
    const {slicer} = this.options;
    const sources = await runStepsInSlices(
      this.convertGeometries(sourceFeatures),
      slicer,
    );
    const features: StoredFeature[] = [];
    for (const source of sources) {
      const layer =
        this.layersByIndex.get(source.layerIndex) ??
        (await this.addLayer(transaction, source.layerIndex));
      const feature = layer.createFeature(source, firstRowId + features.length);
      features.push(feature);
      if (source.photoReferences?.length) {
        this.addPhotos(feature.id, source.photoReferences);
      }
      if (slicer.isSliceOver()) {
        await slicer.yieldToEventLoop();
      }
    }
    await this.staging.folders.save(transaction);
    await insertNumberedFeatures(transaction, features, slicer);
    return firstRowId + features.length;
  }

  /** Returns the features that are not out of range, with their geometries in WGS84. */
  private *convertGeometries(sources: SourceFeature[]): Steps<SourceFeature[]> {
    const converted: SourceFeature[] = [];
    for (const source of sources) {
      const geometry = source.geometry && cleanGeometry(source.geometry);
      source.geometry = geometry;
      if (
        !geometry ||
        ((yield* this.convertGeometry(geometry)) &&
          !this.isStrayPoint(geometry))
      ) {
        converted.push(source);
      } else {
        this.options.reportProblem('outOfRange', source.number);
      }
      yield;
    }
    return converted;
  }

  /** In a typed table, a point far outside the grid's area is a row of totals or a typing error. */
  private isStrayPoint(geometry: Geometry): boolean {
    const {csvLayout, system, isOutsideAreaOfUse} = this.preview;
    return (
      csvLayout !== null &&
      system !== null &&
      !isOutsideAreaOfUse &&
      geometry.type === 'Point' &&
      !isInAreaOfUse(system, geometry.coordinates, RANGE_MARGIN_DEG)
    );
  }

  private findPhoto(reference: string): string | undefined {
    const {siblings, file} = this.preview.source;
    const photo = siblings.resolvePhoto(file, reference);
    return photo && photo.byteCount > 0 ? photo.path : undefined;
  }

  private addPhotos(featureId: string, references: string[]): void {
    const paths = new Set<string>();
    for (const reference of references) {
      const path = this.findPhoto(reference);
      if (path) {
        paths.add(path);
      } else {
        this.options.reportProblem('missingPhoto', reference);
      }
    }
    paths.forEach(sourcePath =>
      this.staging.photos.push({featureId, sourcePath}),
    );
  }
}
