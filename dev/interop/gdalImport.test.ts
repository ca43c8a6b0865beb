import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

import {listPositions} from '@/models/geometry';

import {importTestFiles, prepareImport} from '../testing/importTestFiles';

/** Has GDAL write `csv`, whose first column is WKT in WGS84, as a GeoPackage, and imports that. */
async function importGeoPackage(csv: string, ...gdalOptions: string[]) {
  const {paths} = await prepareImport({'source.csv': csv});
  const outputPath = `${paths[0]}.gpkg`;
  const openOptions = [
    '-oo',
    'KEEP_GEOM_COLUMNS=NO',
    '-oo',
    'AUTODETECT_TYPE=YES',
  ];
  execFileSync('ogr2ogr', [
    ...openOptions,
    '-s_srs',
    'EPSG:4326',
    '-t_srs',
    'EPSG:4326',
    ...gdalOptions,
    outputPath,
    paths[0],
  ]);
  return importTestFiles({'data.gpkg': readFileSync(outputPath)});
}

describe('a GeoPackage written by GDAL', () => {
  it('keeps every digit of a 64-bit integer', async () => {
    const {features} = await importGeoPackage(
      'WKT,parcel\nPOINT(1 2),9007199254740993',
    );
    expect(features[0].values.parcel).toBe('9007199254740993');
  });

  it('is read completely across batches', async () => {
    const {features} = await importGeoPackage(
      `WKT,a\n${'POINT(1 2),1\n'.repeat(1000)}`,
    );
    expect(features).toHaveLength(1000);
  });

  it('has its arcs traced along their circle', async () => {
    const {features} = await importGeoPackage(
      'WKT,a\n"MULTISURFACE(((5 5,6 5,6 6,5 5)),CURVEPOLYGON(COMPOUNDCURVE(CIRCULARSTRING(-1 0,0 1,1 0),(1 0,-1 0))))",1',
    );
    const arc = listPositions(features[0].geometry!).slice(4);
    expect(arc.length).toBeGreaterThan(180);
    expect(
      arc.filter(([x, y]) => Math.abs(Math.hypot(x, y) - 1) > 1e-12 || y < 0),
    ).toEqual([]);
  });
});
