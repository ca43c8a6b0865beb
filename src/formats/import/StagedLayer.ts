import type {Transaction} from '@/database/AppDatabase';
import type {StoredFeature} from '@/database/features/readFeatures';
import {layerTable} from '@/database/layers';
import {schemaTable} from '@/database/schemas';
import {convertAttributeToText} from '@/database/stagedImport';
import type {FeatureKind} from '@/models/feature';
import type {GeometryClass} from '@/models/geometry';
import {getGeometryClass} from '@/models/geometry';
import {createIdSequence} from '@/models/id';
import type {Layer} from '@/models/layer';

import type {SourceFeature, SourceLayer} from './ImportSource';
import {LayerAttributes} from './LayerAttributes';
import {getLayerKind} from './previewLayers';
import type {StagedFolders} from './StagedFolders';

const KINDS_BY_CLASS: Record<GeometryClass, FeatureKind> = {
  point: 'waypoint',
  line: 'route',
  polygon: 'area',
};

/** A hidden layer that an import fills with features. */
export class StagedLayer {
  private readonly attributes: LayerAttributes;
  private readonly classes = new Set<GeometryClass>();
  private readonly createFeatureId = createIdSequence();
  private featureCount = 0;

  constructor(
    readonly layer: Layer,
    private readonly sourceLayer: SourceLayer,
    private readonly folders: StagedFolders,
    hasPhoto: (reference: string) => boolean,
  ) {
    this.attributes = new LayerAttributes(sourceLayer.fieldList, hasPhoto);
  }

  /** `source.geometry` is already in WGS84. */
  createFeature(source: SourceFeature, rowId: number): StoredFeature {
    const {layer} = this;
    const {geometry} = source;
    const attributes = this.attributes.readAttributes(source);
    const geometryClass = geometry && getGeometryClass(geometry);
    if (geometryClass) {
      this.classes.add(geometryClass);
    }
    this.featureCount++;
    return {
      rowId,
      id: this.createFeatureId(),
      projectId: layer.projectId,
      layerId: layer.id,
      folderId: source.folderPath
        ? this.folders.getFolderId(source.folderPath)
        : null,
      createdAt: layer.createdAt,
      updatedAt: layer.createdAt,
      deletedAt: null,
      kind:
        source.kind ??
        KINDS_BY_CLASS[
          geometryClass ?? this.sourceLayer.declared?.geometryClass ?? 'point'
        ],
      name: source.name ?? '',
      note: source.note ?? '',
      icon: null,
      color: source.color ?? null,
      strokeWidth: source.strokeWidth ?? null,
      radiusM: null,
      attributes,
      geometry,
      observations: null,
      vertexTimes: source.vertexTimes ?? null,
    };
  }

  /** Gives the layer its schema and kind, and lists it. An unedited import records no field versions. */
  async publish(
    transaction: Transaction,
  ): Promise<{layer: Layer; count: number}> {
    const {id, projectId, name} = this.layer;
    for (const key of this.attributes.listMixedKeys()) {
      await convertAttributeToText(transaction, id, key);
    }
    const fields = this.attributes.listFields();
    const schema =
      fields.length > 0
        ? await schemaTable.create(transaction, projectId, {name, fields})
        : null;
    const layer: Layer = {
      ...this.layer,
      kind: getLayerKind(
        this.classes,
        this.sourceLayer.declared?.geometryClass,
      ),
      schemaId: schema?.id ?? null,
      isStaged: false,
    };
    await layerTable.rows.update(transaction, layer);
    transaction.reportChange({table: 'features', layerId: id});
    return {layer, count: this.featureCount};
  }
}
