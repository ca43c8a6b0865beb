import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {createProject} from '@/database/projects';
import type {ImportAnswers} from '@/formats/import/importFiles';
import {importFiles} from '@/formats/import/importFiles';
import type {ImportSummary} from '@/formats/import/runImport';
import {computeDistanceM} from '@/geodesy/measurement';
import type {Bounds, Geometry, Position} from '@/models/geometry';
import {
  computeBounds,
  listGeometryParts,
  listPositions,
} from '@/models/geometry';

import {copyIntoStorage} from '../node/copyIntoStorage';
import {openTemporaryStorage} from '../node/openTemporaryStorage';
import type {ReadFeature, ReadLayer} from '../node/readImportedLayers';
import {readImportedLayers} from '../node/readImportedLayers';
import type {CorpusCheck} from './checkCorpus';

/** Returns one check for each file in the directory's expected.json. */
export function listFileChecks<Expected>(
  directory: string,
  checkFile: (path: string, expected: Expected) => Promise<void>,
): CorpusCheck[] {
  const expectedByName: Record<string, Expected> = JSON.parse(
    readFileSync(join(directory, 'expected.json'), 'utf8'),
  );
  return Object.entries(expectedByName).map(([name, expected]) => ({
    name,
    run: () => checkFile(join(directory, name), expected),
  }));
}

export async function importCorpusFile(
  path: string,
  answers?: ImportAnswers,
): Promise<{summary: ImportSummary; layers: ReadLayer[]}> {
  const context = await openTemporaryStorage();
  try {
    const project = await context.database.write(transaction =>
      createProject(transaction, 'Corpus'),
    );
    const summary = await importFiles(
      context,
      project.id,
      copyIntoStorage(context.storage, path),
      answers,
    );
    return {
      summary,
      layers: await readImportedLayers(context.database, project.id),
    };
  } finally {
    await context.dispose();
  }
}

/** All the features' geometries as one. */
export function collectGeometries(features: ReadFeature[]): Geometry {
  return {
    type: 'GeometryCollection',
    geometries: features.flatMap(feature => feature.geometry ?? []),
  };
}

export function countContents(features: ReadFeature[]) {
  const collection = collectGeometries(features);
  const {points, lines, polygons} = listGeometryParts(collection);
  return {
    featureCount: features.length,
    nullGeometryCount: features.filter(feature => !feature.geometry).length,
    partCount: points.length + lines.length + polygons.length,
    vertexCount: listPositions(collection).length,
    holeCount: polygons.reduce((total, rings) => total + rings.length - 1, 0),
  };
}

export function assertNear(
  actual: Position,
  expected: Position,
  toleranceM: number,
): void {
  const distanceM = computeDistanceM(actual, expected);
  assert.ok(
    distanceM <= toleranceM,
    `[${actual}] is ${distanceM} m from [${expected}]`,
  );
}

export function assertBounds(
  features: ReadFeature[],
  expected: Bounds | null,
  toleranceM: number,
): void {
  const bounds = computeBounds(collectGeometries(features));
  if (!bounds || !expected) {
    assert.deepEqual(bounds, expected);
    return;
  }
  assertNear(bounds.slice(0, 2), expected.slice(0, 2), toleranceM);
  assertNear(bounds.slice(2), expected.slice(2), toleranceM);
}

/** A column called exactly `name` becomes the feature's name, and empty text is an unanswered field. */
export function assertValues(
  feature: ReadFeature,
  expected: Record<string, unknown>,
): void {
  const values = {name: feature.name || null, ...feature.values} as Record<
    string,
    unknown
  >;
  for (const [name, value] of Object.entries(expected)) {
    assert.equal(
      values[name],
      value === '' ? null : value,
      `${name} is ${values[name]}, expected ${value}`,
    );
  }
}
