import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

import {findSystemByCode} from '@/geodesy/catalogue';
import {createTransformer} from '@/geodesy/createTransformer';
import {createCustomSystem} from '@/geodesy/customSystem';
import {identifySystem} from '@/geodesy/identifySystem';
import {computeDistanceM} from '@/geodesy/measurement';
import {Ntv2Grid, registerGrid} from '@/geodesy/ntv2';
import {getAreaCenter} from '@/geodesy/systemProperties';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

/** One system for each projection method, unit and axis convention. */
const CODES = [
  2053, 2056, 2100, 2154, 2263, 3031, 3035, 3068, 3375, 3395, 3413, 3857, 4267,
  5070, 5513, 5514, 5880, 23030, 23700, 27200, 27572, 28407, 28992, 29873,
  31370, 31467, 32661,
];

function readGdalWkt(code: number, dialect: string): string {
  return execFileSync('gdalsrsinfo', ['-o', dialect, `EPSG:${code}`], {
    encoding: 'utf8',
  });
}

function projectWithGdal(
  position: Position,
  source: string,
  target: string,
): Position {
  const output = execFileSync(
    'gdaltransform',
    ['-s_srs', source, '-t_srs', target, '-output_xy'],
    {
      input: position.join(' '),
      encoding: 'utf8',
    },
  );
  return output.trim().split(' ').map(Number);
}

describe.each(['wkt_esri', 'wkt1', 'wkt2'])(
  'identifySystem on GDAL’s %s',
  dialect => {
    it.each(CODES)(
      'locates EPSG:%d as the catalogue does, also without its name and code',
      code => {
        const expectedSystem = findSystemByCode(
          `EPSG:${code}`,
        ) as CoordinateSystem;
        const position = getAreaCenter(
          expectedSystem.areaOfUse ?? [0, 0, 0, 0],
        );
        const wkt = readGdalWkt(code, dialect)
          .replace(/(PROJCS|PROJCRS)\["[^"]*"/, '$1["unnamed"')
          .replace(/,\s*(AUTHORITY|ID)\[[^\]]*\]\]\s*$/, ']');

        const located = createTransformer(identifySystem(wkt)).toWgs84(
          createTransformer(expectedSystem).fromWgs84(position),
        );

        expect(computeDistanceM(located, position)).toBeLessThan(0.01);
      },
    );
  },
);

it.each([
  [
    'BETA2007.gsb',
    '+proj=tmerc +lon_0=9 +x_0=3500000 +ellps=bessel',
    [9.1829, 48.7758],
  ],
  [
    'nzgd2kgrid0005.gsb',
    '+proj=nzmg +lat_0=-41 +lon_0=173 +x_0=2510000 +y_0=6023150 +ellps=intl',
    [174.77, -41.29],
  ],
  [
    'ntf_r93.gsb',
    '+proj=lcc +lat_1=46.8 +lat_0=46.8 +k_0=0.99987742 +x_0=600000 +y_0=2200000 +ellps=clrk80ign +pm=paris',
    [-1.55, 47.22],
  ],
])(
  'shifts through %s to the millimetre that PROJ does',
  (fileName, projection, position) => {
    registerGrid(
      fileName,
      new Ntv2Grid(readFileSync(`/usr/share/proj/${fileName}`)),
    );
    const definition = `${projection} +nadgrids=${fileName}`;
    const [expectedX, expectedY] = projectWithGdal(
      position,
      'EPSG:4326',
      definition,
    );

    const [x, y] = createTransformer(
      createCustomSystem('Grid', definition),
    ).fromWgs84(position);

    expect(Math.hypot(x - expectedX, y - expectedY)).toBeLessThan(0.001);
  },
);
