import {readFileSync} from 'node:fs';

import type {Point} from 'geojson';

import {findSystemByCode} from '@/geodesy/catalogue';
import {createTransformer} from '@/geodesy/createTransformer';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Geometry} from '@/models/geometry';
import type {Observation} from '@/models/observation';

import type {TestLayer} from '../../../dev/testing/createTestLayer';
import {exportTestLayers} from '../../../dev/testing/exportTestLayers';
import {readExportedCsv} from '../../../dev/testing/readExportedCsv';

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

async function exportCsvRows(layer: TestLayer, system?: CoordinateSystem) {
  return readExportedCsv(
    await exportTestLayers([layer], {format: 'csv', system}),
  );
}

describe('grids and heights', () => {
  const importSystem = getSystem('EPSG:31467');
  const changedSystem = {
    ...importSystem,
    definition: importSystem.definition.replace('598.1', '590'),
  };
  const gridCoordinates = [3_513_518.769, 5_404_271.044];
  const geometry: Point = {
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

  it('keeps a ring closed whose first vertex was measured by GNSS', async () => {
    const [x, y] = geometry.coordinates;
    const ring = [
      [x, y],
      [x + 0.001, y],
      [x, y + 0.001],
      [x, y],
    ];
    const [{WKT}] = await exportCsvRows(
      {
        sourceSystem: importSystem,
        features: [
          {
            geometry: {type: 'Polygon', coordinates: [ring]},
            observations: {0: FIXED_OBSERVATION},
          },
        ],
      },
      changedSystem,
    );
    const vertices = String(WKT).match(/[\d.]+ [\d.]+/g);
    expect(vertices?.[3]).toBe(
      createTransformer(changedSystem).fromWgs84([x, y]).join(' '),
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
