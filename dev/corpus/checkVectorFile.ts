import assert from 'node:assert/strict';

import type {ImportAnswers} from '@/formats/import/importFiles';
import {measureGeometry} from '@/geodesy/measurement';
import type {Bounds, Position} from '@/models/geometry';
import {hasHeights, listPositions} from '@/models/geometry';

import type {ReadLayer} from '../node/readImportedLayers';
import {
  assertBounds,
  assertNear,
  assertValues,
  collectGeometries,
  countContents,
  importCorpusFile,
} from './importChecks';

const AREA_TOLERANCE = 1e-4;
const FIELD_TYPES_BY_GDAL_TYPE: Record<string, string> = {
  String: 'text',
  Integer: 'integer',
  Integer64: 'integer',
  Real: 'decimal',
  Date: 'date',
  Boolean: 'boolean',
};

export interface ExpectedLayer {
  name: string;
  encoding?: string | null;
  is_encoding_declared?: boolean;
  feature_count: number;
  null_geometry_count: number;
  geometry_types: Record<string, number>;
  has_z: boolean;
  part_count: number;
  vertex_count: number;
  hole_count: number;
  crs: {epsg: number | null} | null;
  bbox_native: Bounds | null;
  bbox_wgs84: Bounds | null;
  tolerance_m?: number;
  geodesic_area_m2?: number;
  field_names: string[];
  field_types: string[];
  first_feature: {
    coordinate: Position | null;
    coordinate_wgs84: Position | null;
    attributes: Record<string, unknown>;
  };
  non_ascii_sample?: {feature_index: number; field: string; value: string};
}

function checkGeometry(
  {features, sourceSystem}: ReadLayer,
  expected: ExpectedLayer,
): void {
  const toleranceM = expected.tolerance_m ?? 0.05;
  const collection = collectGeometries(features);
  const typeCounts: Record<string, number> = {};
  for (const {type} of features.flatMap(feature => feature.geometry ?? [])) {
    typeCounts[type] = (typeCounts[type] ?? 0) + 1;
  }
  assert.deepEqual(countContents(features), {
    featureCount: expected.feature_count,
    nullGeometryCount: expected.null_geometry_count,
    partCount: expected.part_count,
    vertexCount: expected.vertex_count,
    holeCount: expected.hole_count,
  });
  assert.deepEqual(typeCounts, expected.geometry_types);
  assert.equal(hasHeights(collection), expected.has_z);
  assertBounds(
    features,
    expected.bbox_wgs84 ?? expected.bbox_native,
    toleranceM,
  );
  if (expected.crs?.epsg) {
    assert.equal(sourceSystem?.code, `EPSG:${expected.crs.epsg}`);
  }
  const {coordinate, coordinate_wgs84} = expected.first_feature;
  if (coordinate) {
    const [position] = listPositions(collection);
    assertNear(position, coordinate_wgs84 ?? coordinate, toleranceM);
    assert.equal(position[2], coordinate[2]);
  }
  if (expected.geodesic_area_m2) {
    const {areaM2} = measureGeometry(collection);
    assert.ok(
      Math.abs(areaM2 / expected.geodesic_area_m2 - 1) < AREA_TOLERANCE,
      `areaM2 is ${areaM2}`,
    );
  }
}

function checkAttributes(
  {fields, features}: ReadLayer,
  expected: ExpectedLayer,
): void {
  // GDAL makes a numeric GeoJSON id its feature ID, where the app keeps it as a field.
  const isFeatureId = (name: string) =>
    name === 'id' && !expected.field_names.includes(name);
  assert.deepEqual(
    fields
      .filter(({name}) => !isFeatureId(name))
      .map(({name, type}) => [name, type]),
    expected.field_names
      .map((name, index) => [
        name,
        FIELD_TYPES_BY_GDAL_TYPE[expected.field_types[index]],
      ])
      .filter(([name]) => name !== 'name'),
  );
  assertValues(features[0], expected.first_feature.attributes);
  const sample = expected.non_ascii_sample;
  if (sample) {
    assertValues(features[sample.feature_index], {
      [sample.field]: sample.value,
    });
  }
}

/** Compares the import of a shapefile, GeoJSON or GeoPackage file with what GDAL reads. */
export async function checkVectorFile(
  path: string,
  expected: {layers: ExpectedLayer[]},
  answers?: ImportAnswers,
): Promise<void> {
  const {layers} = await importCorpusFile(path, answers);
  const listNames = (items: {name: string}[]) =>
    items.map(item => item.name).sort();
  assert.deepEqual(listNames(layers), listNames(expected.layers));
  for (const expectedLayer of expected.layers) {
    const [layer] = layers.filter(({name}) => name === expectedLayer.name);
    checkGeometry(layer, expectedLayer);
    checkAttributes(layer, expectedLayer);
  }
}
