import {readdirSync, readFileSync} from 'node:fs';

import {unzipSync} from 'fflate';

import {updateFeature} from '@/database/features/editFeatures';
import type {Geometry} from '@/models/geometry';
import {CancellationError} from '@/models/task';

import type {TestLayer} from '../../../dev/testing/createTestLayer';
import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {createTestProject} from '../../../dev/testing/createTestProject';
import {exportTestLayers} from '../../../dev/testing/exportTestLayers';
import {readExportedCsv} from '../../../dev/testing/readExportedCsv';
import {describeExportLosses} from './describeExportLosses';
import type {ExportRequest} from './exportFeatures';
import {exportFeatures} from './exportFeatures';
import type {ExportFormatName} from './exportFormats';
import {planExport, readExportContents} from './planExport';

const POINT: Geometry = {type: 'Point', coordinates: [15, 52]};
const LINE: Geometry = {
  type: 'LineString',
  coordinates: [
    [15, 52],
    [16, 52],
  ],
};
async function setUpLayer(layer: TestLayer) {
  const {context, projectId} = await createTestProject();
  const {features} = await createTestLayer(context, projectId, layer);
  const request: ExportRequest = {projectId, format: 'csv', name: 'Survey'};
  const exportNames = async (changes: Partial<ExportRequest>) =>
    readExportedCsv(
      (await exportFeatures(context, {...request, ...changes})).path,
    ).map(row => row.name);
  return {context, request, features, exportNames};
}

async function listLossMessages(
  layer: TestLayer,
  format: ExportFormatName,
): Promise<string[]> {
  const {context, request} = await setUpLayer(layer);
  const plan = planExport(await readExportContents(context, request), {
    ...request,
    format,
  });
  return describeExportLosses(plan, format).map(loss => loss.message);
}

describe('selection', () => {
  const layer = {features: ['A', 'B'].map(name => ({name, geometry: POINT}))};

  it('leaves out deleted features', async () => {
    const {context, features, exportNames} = await setUpLayer(layer);
    await context.database.write(transaction =>
      updateFeature(transaction, features[0].id, {deletedAt: 1}),
    );
    expect(await exportNames({})).toEqual(['B']);
  });

  it('takes only the given features', async () => {
    const {features, exportNames} = await setUpLayer(layer);
    expect(await exportNames({featureIds: [features[1].id]})).toEqual(['B']);
  });

  it('takes only what changed since a time', async () => {
    const {context, exportNames} = await setUpLayer(layer);
    await context.database.execute(
      "UPDATE features SET updatedAt = 1000 WHERE name = 'A'",
    );
    expect(await exportNames({changedSince: 2000})).toEqual(['B']);
  });

  it('refuses an empty selection', async () => {
    const {exportNames} = await setUpLayer(layer);
    await expect(exportNames({layerIds: []})).rejects.toThrow(
      'nothingSelected',
    );
  });

  it('keeps every feature in order across pages and batches', async () => {
    const names = Array.from({length: 5401}, (_, index) => `P${index}`);
    const {exportNames} = await setUpLayer({
      features: names.map(name => ({name, geometry: POINT})),
    });
    expect(await exportNames({})).toEqual(names);
  });
});

it('leaves no file after a cancellation', async () => {
  const {context, request} = await setUpLayer({
    features: Array.from({length: 1000}, () => ({geometry: POINT})),
  });
  const {documentsDirectory, cacheDirectory} = context.services.files;
  const controller = new AbortController();

  const result = exportFeatures(
    context,
    {...request, format: 'geopackage'},
    {signal: controller.signal, onProgress: () => controller.abort()},
  );

  await expect(result).rejects.toThrow(CancellationError);
  expect([
    ...readdirSync(`${documentsDirectory}/temporary`),
    ...readdirSync(cacheDirectory),
  ]).toEqual([]);
});

it('rejects when a write fails behind the next batch', async () => {
  const {context, request} = await setUpLayer({
    features: Array.from({length: 1500}, () => ({
      geometry: POINT,
      note: 'x'.repeat(2000),
    })),
  });
  const appendFile = () => Promise.reject(new Error('ENOSPC'));
  const services = {
    ...context.services,
    files: {...context.services.files, appendFile},
  };
  await expect(exportFeatures({...context, services}, request)).rejects.toThrow(
    'ENOSPC',
  );
});

it('writes a name only once when a field holds it', async () => {
  const layer: TestLayer = {
    fields: {NAME: 'text'},
    features: [{geometry: POINT, name: 'A', values: {NAME: 'A'}}],
  };
  expect(
    readExportedCsv(await exportTestLayers([layer], {format: 'csv'})),
  ).toEqual([{longitude: 15, latitude: 52, NAME: 'A'}]);
});

describe('shapefile', () => {
  it('has one set of five files for each geometry type', async () => {
    const path = await exportTestLayers(
      [{name: '../Site', features: [{geometry: POINT}, {geometry: LINE}]}],
      {format: 'shapefile'},
    );
    expect(Object.keys(unzipSync(readFileSync(path))).sort()).toEqual(
      ['_Site_lines', '_Site_points'].flatMap(name =>
        ['cpg', 'dbf', 'prj', 'shp', 'shx'].map(
          extension => `${name}.${extension}`,
        ),
      ),
    );
  });

  it('reports names cut on a character boundary, with suffixes for clashes', async () => {
    const fields = {
      inspection_date: 'date',
      inspection_result: 'text',
      aźźźźź: 'text',
    } as const;
    expect(
      await listLossMessages(
        {fields, features: [{geometry: POINT}]},
        'shapefile',
      ),
    ).toEqual([
      'Columns are renamed: inspection_date → inspection, inspection_result → inspecti_1, aźźźźź → aźźźź.',
    ]);
  });

  it('reports a note that is too long in bytes', async () => {
    expect(
      await listLossMessages(
        {features: [{geometry: POINT, note: 'ż'.repeat(128)}]},
        'shapefile',
      ),
    ).toEqual(['Text beyond 254 bytes is cut in: note.']);
  });
});

it('writes points without a height to a shapefile of their own', async () => {
  const features = [
    {geometry: POINT},
    {geometry: {...POINT, coordinates: [15, 52, 100]}},
  ];
  const path = await exportTestLayers([{name: 'Pegs', features}], {
    format: 'shapefile',
  });
  const entries = unzipSync(readFileSync(path));
  const readShapeType = (name: string) =>
    Buffer.from(entries[name]).readInt32LE(32);
  // 11 is PointZ and 1 is Point.
  expect(['Pegs.shp', 'Pegs_2d.shp'].map(readShapeType)).toEqual([11, 1]);
});

it('reports a line with a missing height for CSV', async () => {
  const geometry: Geometry = {
    type: 'LineString',
    coordinates: [
      [15, 52, 1],
      [16, 52],
    ],
  };
  expect(await listLossMessages({features: [{geometry}]}, 'csv')).toEqual([
    expect.stringContaining('without heights'),
  ]);
});

it('keeps a value that no longer fits its field’s type', async () => {
  const layer: TestLayer = {
    fields: {count: 'integer'},
    features: [{geometry: POINT, values: {count: 'about three'}}],
  };
  const entries = unzipSync(
    readFileSync(await exportTestLayers([layer], {format: 'shapefile'})),
  );
  expect(Buffer.from(entries['Layer.dbf']).toString()).toContain('about three');
});

it('keeps quotes in a GeoPackage’s table and column names as text', async () => {
  const layer: TestLayer = {
    name: 'a"; DROP TABLE x',
    fields: {'b" (?)': 'text'},
    features: [{geometry: POINT}],
  };
  const file = readFileSync(
    await exportTestLayers([layer], {format: 'geopackage'}),
    'latin1',
  );
  expect(file).toMatch(
    /CREATE TABLE "a""; DROP TABLE x" \(.*"b"" \(\?\)" TEXT\)/,
  );
});
