import {readdirSync, readFileSync} from 'node:fs';

import {unzipSync} from 'fflate';
import Papa from 'papaparse';

import {updateFeature} from '@/database/features/editFeatures';
import {findSystemByCode} from '@/geodesy/catalogue';
import {createTransformer} from '@/geodesy/createTransformer';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Geometry} from '@/models/geometry';
import type {Observation} from '@/models/observation';
import {CancellationError} from '@/models/task';

import type {TestLayer} from '../../../dev/testing/createTestLayer';
import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {exportTestLayers} from '../../../dev/testing/exportTestLayers';
import {prepareImport} from '../../../dev/testing/importTestFiles';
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
const FIXED_OBSERVATION: Observation = {
  timestamp: Date.UTC(2027, 0, 10),
  quality: 'fixed',
  horizontalAccuracyM: 0.014,
  verticalAccuracyM: 0.021,
  hdop: 0.6,
  satsUsed: 24,
  ellipsoidalHeightM: 140.5,
  geoidSeparationM: 40.2,
  poleHeightM: 2,
  phaseCenterOffsetM: 0.134,
  receiverName: 'Rover 2',
  correctionSource: 'VRS',
  referenceFrame: null,
  sampleCount: 30,
  horizontalStdDevM: 0.004,
  verticalStdDevM: 0.006,
};

function getSystem(code: string): CoordinateSystem {
  return findSystemByCode(code) as CoordinateSystem;
}

function readCsv(path: string): Record<string, string | number | null>[] {
  const options = {header: true, dynamicTyping: true, skipEmptyLines: true};
  return Papa.parse<Record<string, string | number | null>>(
    readFileSync(path, 'utf8'),
    options,
  ).data;
}

async function exportCsvRows(layer: TestLayer, system?: CoordinateSystem) {
  return readCsv(await exportTestLayers([layer], {format: 'csv', system}));
}

async function setUpLayer(layer: TestLayer) {
  const {context, projectId} = await prepareImport({});
  const {features} = await createTestLayer(context, projectId, layer);
  const request: ExportRequest = {projectId, format: 'csv', name: 'Survey'};
  const exportNames = async (changes: Partial<ExportRequest>) =>
    readCsv((await exportFeatures(context, {...request, ...changes})).path).map(
      row => row.name,
    );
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

describe('grids and heights', () => {
  const importSystem = getSystem('EPSG:31467');
  const changedSystem = {
    ...importSystem,
    definition: importSystem.definition.replace('598.1', '590'),
  };
  const gridCoordinates = [3_513_518.769, 5_404_271.044];
  const geometry: Geometry = {
    type: 'Point',
    coordinates: createTransformer(importSystem).toWgs84(gridCoordinates),
  };

  it('returns an imported point to its coordinates after the datum shift was changed', async () => {
    const [{easting, northing}] = await exportCsvRows(
      {sourceSystem: importSystem, features: [{geometry}]},
      changedSystem,
    );
    expect([easting, northing]).toEqual(
      gridCoordinates.map(value => expect.closeTo(value, 4)),
    );
  });

  it('takes a GNSS point in an imported layer through the current shift', async () => {
    const features = [{geometry, observations: {0: FIXED_OBSERVATION}}];
    const [{easting, northing}] = await exportCsvRows(
      {sourceSystem: importSystem, features},
      changedSystem,
    );
    expect([easting, northing]).toEqual(
      createTransformer(changedSystem).fromWgs84(geometry.coordinates),
    );
  });

  it('writes heights in the feet of a grid, under a header that says so', async () => {
    const [row] = await exportCsvRows(
      {features: [{geometry: {type: 'Point', coordinates: [-74, 40.7, 1200]}}]},
      getSystem('EPSG:2263'),
    );
    expect(row.height_sea_level_ftus).toBeCloseTo(3937, 6);
  });

  it('converts ellipsoidal heights to sea level for GPX', async () => {
    const layer: TestLayer = {
      heightReference: 'ellipsoidal',
      features: [{geometry: {type: 'Point', coordinates: [0, 0, 117.16]}}],
    };
    const gpx = readFileSync(
      await exportTestLayers([layer], {format: 'gpx'}),
      'utf8',
    );
    expect(Number(/<ele>(.*)<\/ele>/.exec(gpx)?.[1])).toBeCloseTo(100, 1);
  });
});

describe('GNSS columns', () => {
  it('describe how a point was measured', async () => {
    const [row] = await exportCsvRows({
      features: [{geometry: POINT, observations: {0: FIXED_OBSERVATION}}],
    });
    expect(row).toMatchObject({
      gnss_fix: 'fixed',
      h_acc_m: 0.014,
      samples: 30,
      antenna_m: 2.134,
      z_sea_m: 100.3,
      z_ellips_m: 140.5,
    });
  });

  it('give the worst vertex of a line', async () => {
    const observations = {
      0: FIXED_OBSERVATION,
      1: {
        ...FIXED_OBSERVATION,
        quality: 'float' as const,
        horizontalAccuracyM: 0.3,
      },
    };
    const [row] = await exportCsvRows({
      features: [{geometry: LINE, observations}],
    });
    expect(row).toMatchObject({gnss_fix: 'float', h_acc_m: 0.3});
  });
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
