import assert from 'node:assert/strict';
import {join} from 'node:path';

import {measureGeometry} from '@/geodesy/measurement';
import type {Bounds, Position} from '@/models/geometry';
import {listGeometryParts, listPositions} from '@/models/geometry';

import type {ReadFeature, ReadLayer} from '../../node/readImportedLayers';
import type {CorpusCheck} from '../checkCorpus';
import {
  assertBounds,
  assertValues,
  collectGeometries,
  countContents,
  importCorpusFile,
  listFileChecks,
} from '../importChecks';

interface ExpectedLayer {
  name: string;
  feature_count: number;
  null_geometry_count: number;
  part_count: number;
  vertex_count: number;
  bbox_wgs84: Bounds;
  first_feature: {name: string};
  first_point: {
    coordinate_wgs84: Position;
    attributes: {ele?: number; time?: string; desc?: string};
  };
  geodesic_length_m?: number;
  segment_point_counts?: number[][];
}

function checkFirstPoint(
  features: ReadFeature[],
  {coordinate_wgs84, attributes}: ExpectedLayer['first_point'],
): void {
  const [feature] = features.filter(({geometry}) => geometry);
  const {ele, time, desc, ...values} = attributes;
  assert.deepEqual(
    listPositions(collectGeometries(features))[0],
    coordinate_wgs84.concat(ele ?? []),
  );
  const expectedTime = time === undefined ? null : Date.parse(time);
  if (feature.kind === 'waypoint') {
    assert.equal(
      feature.values.time ? Date.parse(String(feature.values.time)) : null,
      expectedTime,
    );
    assert.equal(feature.note, desc ?? '');
    assertValues(feature, values);
  } else {
    assert.equal(feature.vertexTimes?.[0] ?? null, expectedTime);
  }
}

function checkLayer({features}: ReadLayer, expected: ExpectedLayer): void {
  assert.deepEqual(countContents(features), {
    featureCount: expected.feature_count,
    nullGeometryCount: expected.null_geometry_count,
    partCount: expected.part_count,
    vertexCount: expected.vertex_count,
    holeCount: 0,
  });
  assertBounds(features, expected.bbox_wgs84, 0.01);
  assert.equal(features[0].name, expected.first_feature.name);
  checkFirstPoint(features, expected.first_point);
  const collection = collectGeometries(features);
  const {lengthM} = measureGeometry(collection);
  assert.ok(
    Math.abs(lengthM - (expected.geodesic_length_m ?? 0)) < 0.01,
    `lengthM is ${lengthM}`,
  );
  if (expected.segment_point_counts) {
    assert.deepEqual(
      listGeometryParts(collection).lines.map(line => line.length),
      expected.segment_point_counts.flat().filter(count => count > 0),
    );
  }
}

async function checkGpx(
  path: string,
  expected: {layers: ExpectedLayer[]},
): Promise<void> {
  const {layers} = await importCorpusFile(path);
  assert.equal(layers.length, expected.layers.length);
  for (const expectedLayer of expected.layers) {
    checkLayer(
      layers.filter(({name}) => name.endsWith(` ${expectedLayer.name}`))[0],
      expectedLayer,
    );
  }
}

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  return listFileChecks(join(corpusDirectory, 'gpx'), checkGpx);
}
