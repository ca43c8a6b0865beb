import assert from 'node:assert/strict';
import {join} from 'node:path';

import {openImportSession} from '@/formats/import/ImportSession';
import type {SourceRaster} from '@/formats/import/ImportSource';
import {ProblemLog} from '@/formats/import/ProblemLog';
import type {Bounds, Position} from '@/models/geometry';
import {listPositions} from '@/models/geometry';
import {createTimeSlicer} from '@/models/task';

import {copyIntoStorage} from '../../node/copyIntoStorage';
import {openTemporaryStorage} from '../../node/openTemporaryStorage';
import type {ReadLayer} from '../../node/readImportedLayers';
import type {CorpusCheck} from '../checkCorpus';
import {
  assertBounds,
  assertValues,
  collectGeometries,
  countContents,
  importCorpusFile,
  listFileChecks,
} from '../importChecks';

interface ExpectedOverlay {
  href: string;
  archive_member: string | null;
  color: string | null;
  draw_order: number;
  bounds?: Bounds;
  rotation?: number;
  quad?: Position[];
}

interface ExpectedFile {
  placemark_count: number;
  null_geometry_count: number;
  part_types: Record<string, number>;
  vertex_count: number;
  hole_count: number;
  bbox_wgs84: Bounds | null;
  field_names: string[];
  folders: {path: string[]; placemark_count: number}[];
  first_feature: {
    placemark_index: number;
    name: string | null;
    coordinate_wgs84: Position;
    attributes: Record<string, unknown>;
  } | null;
  first_styled_feature: {
    placemark_index: number;
    line_color?: string;
    line_width?: number;
  } | null;
  ground_overlays: ExpectedOverlay[];
}

function checkPlacemarks(
  {features, fields}: ReadLayer,
  expected: ExpectedFile,
): void {
  assert.deepEqual(countContents(features), {
    featureCount: expected.placemark_count,
    nullGeometryCount: expected.null_geometry_count,
    partCount: Object.values(expected.part_types).reduce(
      (total, count) => total + count,
      0,
    ),
    vertexCount: expected.vertex_count,
    holeCount: expected.hole_count,
  });
  assertBounds(features, expected.bbox_wgs84, 0.01);
  for (const name of expected.field_names) {
    assert.ok(
      fields.some(field => field.name === name),
      `Field ${name} is missing`,
    );
  }
  for (const {path, placemark_count} of expected.folders) {
    const members = features.filter(
      ({folderPath}) => folderPath.join('/') === path.join('/'),
    );
    assert.equal(
      members.length,
      placemark_count,
      `Folder [${path}] has ${members.length} placemarks`,
    );
  }
  if (expected.first_feature) {
    const {placemark_index, name, coordinate_wgs84, attributes} =
      expected.first_feature;
    assertValues(features[placemark_index], {name, ...attributes});
    assert.deepEqual(
      listPositions(collectGeometries(features))[0],
      coordinate_wgs84,
    );
  }
  const style = expected.first_styled_feature;
  if (style?.line_color) {
    const [, blue, green, red] =
      style.line_color.toUpperCase().match(/../g) ?? [];
    const {color, strokeWidth} = features[style.placemark_index];
    assert.deepEqual(
      [color, strokeWidth],
      [`#${red}${green}${blue}`, style.line_width],
    );
  }
}

/** The placement of each image is checked where the reader hands it over, since the layer keeps only pieces. */
async function checkOverlays(
  path: string,
  expectedOverlays: ExpectedOverlay[],
): Promise<void> {
  const context = await openTemporaryStorage();
  const problemLog = new ProblemLog();
  const rasters: SourceRaster[] = [];
  try {
    const [copyPath] = copyIntoStorage(context.storage, path);
    const {sources} = await openImportSession(context, [
      {name: path, path: copyPath},
    ]);
    const reader = await sources[0].openReader({
      choices: {},
      reportProblem: problemLog.createReporter(path),
      isSample: false,
      slicer: createTimeSlicer(),
    });
    for (let isLast = false; !isLast;) {
      const batch = await reader.readBatch();
      rasters.push(...(batch.rasters ?? []));
      isLast = batch.isLast;
    }
  } finally {
    await context.dispose();
  }
  const images = rasters.flatMap(raster =>
    raster.type === 'overlay' ? raster.image : [],
  );
  const missingHrefs =
    problemLog.list().find(({reason}) => reason === 'missingOverlay')?.items ??
    [];
  assert.equal(images.length + missingHrefs.length, expectedOverlays.length);
  for (const {
    href,
    archive_member,
    color,
    draw_order,
    bounds,
    rotation,
    quad,
  } of expectedOverlays) {
    if (archive_member === null) {
      assert.ok(missingHrefs.includes(href), `${href} is not reported`);
      continue;
    }
    const image = images.find(candidate =>
      candidate.path.endsWith(`/${archive_member}`),
    );
    assert.deepEqual(
      image?.placement,
      quad ? {quad} : {bounds, rotationDeg: rotation},
    );
    assert.equal(image?.drawOrder, draw_order);
    assert.equal(
      image?.opacity,
      parseInt((color ?? 'ff').slice(0, 2), 16) / 255,
    );
  }
}

async function checkKml(path: string, expected: ExpectedFile): Promise<void> {
  await checkOverlays(path, expected.ground_overlays);
  const imageCount = expected.ground_overlays.filter(
    overlay => overlay.archive_member,
  ).length;
  if (expected.placemark_count + imageCount === 0) {
    await assert.rejects(importCorpusFile(path), /nothingToImport/);
    return;
  }
  const {layers, summary} = await importCorpusFile(path);
  assert.equal(
    summary.layers.find(({layer}) => layer.kind === 'raster')?.count ?? 0,
    imageCount,
  );
  if (expected.placemark_count > 0) {
    checkPlacemarks(layers[0], expected);
  }
}

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  return listFileChecks(join(corpusDirectory, 'kml'), checkKml);
}
