import type {AttributeValue} from '@/models/attributeSchema';
import type {Bounds, Geometry, GeometryClass} from '@/models/geometry';
import {
  getGeometryClass,
  listPositionArrays,
  mergeBounds,
} from '@/models/geometry';
import type {Layer} from '@/models/layer';
import type {Steps} from '@/models/steps';
import {runStepsInSlices} from '@/models/steps';
import type {TimeSlicer} from '@/models/task';

import type {ConvertGeometry} from './createGeometryConverter';
import type {SourceFeature, SourceReader} from './ImportSource';
import type {Sample} from './readSample';

const PREVIEW_ROW_COUNT = 4;
const MAX_DRAWN_FEATURE_COUNT = 500;
const MAX_DRAWN_VERTEX_COUNT = 20_000;

export interface LayerPreview {
  /** An index into `SourceReader.layers`. */
  layerIndex: number;
  name: string;
  kind: Layer['kind'];
  /** Features, or the images of a raster layer. */
  count: number;
  isCountExact: boolean;
  fieldNames: string[];
  firstRows: {name?: string; values: (AttributeValue | undefined)[]}[];
  /** Some of the features, in WGS84. */
  geometries: Geometry[];
  rasterBounds: Bounds | null;
}

export function getLayerKind(
  classes: Set<GeometryClass>,
  declaredClass?: GeometryClass | null,
): Layer['kind'] {
  if (classes.size === 0) {
    return declaredClass ?? 'mixed';
  }
  return classes.size === 1 ? [...classes][0] : 'mixed';
}

function* convertForDrawing(
  features: SourceFeature[],
  convert: ConvertGeometry,
): Steps<Geometry[]> {
  const step = Math.ceil(features.length / MAX_DRAWN_FEATURE_COUNT);
  const geometries: Geometry[] = [];
  let vertexCount = 0;
  for (
    let index = 0;
    index < features.length && vertexCount < MAX_DRAWN_VERTEX_COUNT;
    index += step
  ) {
    const {geometry} = features[index];
    if (geometry && (yield* convert(geometry))) {
      geometries.push(geometry);
      vertexCount += listPositionArrays(geometry).reduce(
        (total, positions) => total + positions.length,
        0,
      );
    }
    yield;
  }
  return geometries;
}

/** Leaves out the layers of which the sample shows nothing. Without `convert` there is nothing to draw. */
export async function previewLayers(
  reader: SourceReader,
  sample: Sample,
  convert: ConvertGeometry | null,
  slicer: TimeSlicer,
): Promise<LayerPreview[]> {
  const previews: LayerPreview[] = [];
  for (const [
    layerIndex,
    {name, fieldList, declared},
  ] of reader.layers.entries()) {
    const features = sample.features.filter(
      feature => feature.layerIndex === layerIndex,
    );
    const rasters = sample.rasters.filter(
      raster => raster.layerIndex === layerIndex,
    );
    const count =
      declared && !sample.isComplete
        ? declared.featureCount
        : features.length + rasters.length;
    const classes = new Set(
      features.flatMap(({geometry}) =>
        geometry ? getGeometryClass(geometry) : [],
      ),
    );
    if (declared || count > 0) {
      previews.push({
        layerIndex,
        name,
        kind:
          rasters.length > 0
            ? 'raster'
            : getLayerKind(classes, declared?.geometryClass),
        count,
        isCountExact: sample.isComplete || declared !== undefined,
        fieldNames: fieldList.fields.map(field => field.name),
        firstRows: features
          .slice(0, PREVIEW_ROW_COUNT)
          .map(feature => ({name: feature.name, values: feature.values})),
        geometries: convert
          ? await runStepsInSlices(convertForDrawing(features, convert), slicer)
          : [],
        rasterBounds: rasters.reduce<Bounds | null>(
          (bounds, raster) => mergeBounds(bounds, raster.bounds),
          null,
        ),
      });
    }
  }
  return previews;
}
