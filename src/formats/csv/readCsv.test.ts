import {Buffer} from 'node:buffer';

import fc from 'fast-check';

import {findSystemByCode} from '@/geodesy/catalogue';

import {importTestFiles} from '../../../dev/testing/importTestFiles';
import type {ImportAnswers} from '../import/importFiles';

const UTM_33N = findSystemByCode('EPSG:32633')!;
// 501234.567 E, 5812345.678 N in UTM 33N, by PROJ.
const EXPECTED_POSITION = [
  expect.closeTo(15.018170713, 8),
  expect.closeTo(52.461283755, 8),
];

function importCsv(content: string | Uint8Array, answers?: ImportAnswers) {
  return importTestFiles({'points.csv': content}, answers);
}

async function readCoordinates(
  content: string | Uint8Array,
  answers?: ImportAnswers,
) {
  const [{geometry}] = (await importCsv(content, answers)).features;
  return geometry?.type === 'Point' ? geometry.coordinates : geometry;
}

describe('layouts', () => {
  it.each([
    [
      'semicolons and decimal commas',
      'Nr;Rechtswert;Hochwert\r\n1;501234,567;5812345,678\r\n;;\r\n',
    ],
    [
      'tabs and headings in an unknown language',
      'Pkt\tAaa\tBbb\n1\t501234.567\t5812345.678',
    ],
    [
      'aligned spaces',
      '1   501234.567  5812345.678  iron pin\n2   501234.567  5812345.678  oak',
    ],
    [
      'title rows',
      'Job,12,2024\n\nPoint,Northing (m),Easting (m)\n1,5812345.678,501234.567',
    ],
    [
      'title rows and no header',
      'Job,12,2024\n1,501234.567,5812345.678\n2,501234.567,5812345.678',
    ],
    ['thousands separators', 'id,E,N\n1,"501,234.567","5,812,345.678"'],
    ["Excel's separator hint", 'sep=|\nid|x|y\n1|501234.567|5812345.678'],
    ['the northing first and no header', 'STN1,5812345.678,501234.567'],
    ['X as the northing', 'id,X,Y\n1,5812345.678,501234.567'],
    [
      'headings that are the wrong way round',
      'id,Easting,Northing\n1,5812345.678,501234.567',
    ],
    [
      'UTF-16',
      Buffer.from('\ufeffid\tE\tN\n1\t501234.567\t5812345.678', 'utf16le'),
    ],
  ])('reads a file with %s', async (_description, content) => {
    expect(await readCoordinates(content, {system: UTM_33N})).toEqual(
      EXPECTED_POSITION,
    );
  });

  it('reads degrees, minutes and seconds as WGS84', async () => {
    expect(await readCoordinates('lat,lon\n33° 51′ 54″ S,-0 30 00')).toEqual([
      -0.5,
      expect.closeTo(-33.865, 9),
    ]);
  });

  it('settles the axis order from hemisphere letters', async () => {
    expect(await readCoordinates('A,N 47 30 00,E 8 15 00')).toEqual([
      8.25, 47.5,
    ]);
  });

  it.each([
    ['columns', 'lat,N/S,lon,E/W\n33.5,S,70.25,W'],
    ['headings', 'Lat (S),Longitude W\n33.5,70.25'],
  ])('takes the hemispheres from their %s', async (_description, content) => {
    expect(await readCoordinates(content)).toEqual([-70.25, -33.5]);
  });

  it('reads a quoted cell after a comma and a space', async () => {
    const {features} = await importCsv('lon, lat, code\n1.5, 2.5, "MH, SAN"');
    expect(features[0].values.code).toBe('MH, SAN');
  });

  it('reads MGRS as the centre of its cell', async () => {
    expect(await readCoordinates('Name,Grid\nA,33U WU 01234 12345')).toEqual([
      expect.closeTo(15.018169726, 7),
      expect.closeTo(52.461282155, 7),
    ]);
  });

  it('reads WKT whose heights have no Z tag', async () => {
    expect(await readCoordinates('wkt\nPOINT(15 52 54.3)')).toEqual([
      15, 52, 54.3,
    ]);
  });

  it('reads the rows around one that spans many chunks', async () => {
    const note = 'a\n'.repeat(200_000).trim();
    const {features} = await importCsv(
      `lon,lat,note\n1,2,first\n1,2,"${note}"\n1,2,last`,
    );
    expect(features.map(feature => feature.note)).toEqual([
      'first',
      note,
      'last',
    ]);
  });

  it('skips and reports a row whose SRID is not that of the first', async () => {
    const {summary} = await importCsv(
      'wkt,name\n"SRID=32633;POINT(501234 5812345)",a\n"SRID=32634;POINT(501234 5812345)",b',
    );
    expect(summary.problems).toMatchObject([
      {reason: 'damagedGeometry', items: ['3']},
    ]);
  });

  it('converts the heights of a grid in US survey feet', async () => {
    const system = findSystemByCode('EPSG:2263')!;
    expect(
      await readCoordinates('1,223557.530,992448.752,3937,CP1', {system}),
    ).toContainEqual(expect.closeTo(1200, 9));
  });
});

describe('questions', () => {
  it('asks for the system of grid coordinates', async () => {
    await expect(importCsv('id,E,N\n1,501234.567,5812345.678')).rejects.toThrow(
      'questions.system',
    );
  });

  it('asks for the axis order when both orders are inside the area of use', async () => {
    const system = findSystemByCode('EPSG:27700')!;
    await expect(
      importCsv('1,429873.664,433972.283', {system}),
    ).rejects.toThrow('questions.axisOrder');
  });

  it('does not take a width and a length for degrees beside grid columns', async () => {
    await expect(
      importCsv('Breite;Länge;Rechtswert;Hochwert\n2,5;4,5;501234,5;5812345,6'),
    ).rejects.toThrow('questions.system');
  });

  it('asks again when the chosen system puts the rows far outside its area', async () => {
    const system = findSystemByCode('EPSG:5514')!;
    await expect(
      importCsv('E;N\n742900,1;1043100,5', {system}),
    ).rejects.toThrow('systemMismatch');
  });

  it('asks for the columns when none holds coordinates', async () => {
    await expect(importCsv('tree,age\noak,old')).rejects.toThrow(
      'questions.columns',
    );
  });

  it('applies the answered encoding to text that fails only after the preview', async () => {
    const content = Buffer.from(
      `lon,lat,Code\n${`1,2,${'x'.repeat(900)}\n`.repeat(1000)}1,2,Süd`,
      'latin1',
    );
    const {features} = await importCsv(content, {encoding: 'windows-1252'});
    expect(features.at(-1)?.values.Code).toBe('Süd');
  });
});

describe('cells', () => {
  it.each(['0001', '1E5', '0012.10', '12-3', '+420123', '9007199254740993'])(
    'keeps %s as text',
    async cell => {
      const {features} = await importCsv(
        `name,lon,lat,value\n${cell},1.5,2.5,${cell}`,
      );
      expect(features[0]).toMatchObject({name: cell, values: {value: cell}});
    },
  );

  it('types each column by its values', async () => {
    const {layers} = await importCsv(
      'lon,lat,a,b,c,d\n1.5,2.5,1,1,2024-05-14,TRUE\n1.5,2.5,2,1.5,,false',
    );
    expect(layers[0].fields.map(field => field.type)).toEqual([
      'integer',
      'decimal',
      'date',
      'boolean',
    ]);
  });

  it('keeps the spelling of numbers in a column that turns out to be text', async () => {
    const {features} = await importCsv(
      `lon,lat,lot\n${'1.5,2.5,12.10\n'.repeat(12_000)}1.5,2.5,12/a`,
    );
    expect(features[0].values.lot).toBe('12.10');
  });

  it('reads an empty height as missing, not as 0', async () => {
    expect(await readCoordinates('lon,lat,elevation\n1,2,')).toEqual([1, 2]);
  });

  it('lists invalid rows by their spreadsheet number', async () => {
    const {summary} = await importCsv('lon,lat\n1,2\n\nx,2\n3,4\n5,\n6,7');
    expect(summary.problems).toMatchObject([
      {reason: 'badRow', items: ['4', '6']},
    ]);
  });

  it('skips a row in another UTM zone', async () => {
    const {summary} = await importCsv(
      'Zone,E,N\n33U,501234,5812345\n34U,501234,5812345',
      {system: UTM_33N},
    );
    expect(summary.problems).toMatchObject([
      {reason: 'otherZone', items: ['3']},
    ]);
  });

  it('skips a row of totals', async () => {
    const {summary} = await importCsv(
      'id,lon,lat\na,1.5,2.5\nb,1.5,2.5\nTotal,3,5',
    );
    expect(summary.problems).toMatchObject([{reason: 'badRow', items: ['4']}]);
  });

  it("skips a row far outside the grid's area", async () => {
    const {summary} = await importCsv(
      'E,N\n501234,5812345\n501234,5812345\n5012340,5812345',
      {system: UTM_33N},
    );
    expect(summary.problems).toMatchObject([
      {reason: 'outOfRange', items: ['4']},
    ]);
  });

  it('skips a row whose extra cell may have shifted the others', async () => {
    const {summary} = await importCsv(
      'id,lon,lat\na,1.5,2.5\nb,1,5,2.5\nc,1.5,2.5',
    );
    expect(summary.problems).toMatchObject([
      {reason: 'extraCells', items: ['3']},
    ]);
  });

  it('refuses a stray quote instead of losing the rows after it', async () => {
    await expect(
      importCsv('lon,lat,code\n1,2,a\n1,2,"b\n3,4,c'),
    ).rejects.toThrow('badQuote {"number":3}');
  });

  it('reads the same cells wherever a chunk ends', async () => {
    const row = '1.5,2.5,"ż ""a""\r\nb"\r\n';
    await fc.assert(
      fc.asyncProperty(fc.nat(row.length), async shift => {
        const {features} = await importCsv(
          `lon,lat,code\r\n1.5,2.5,${'x'.repeat(32_700 + shift)}\r\n${row.repeat(4)}`,
        );
        expect(features.slice(1).map(({values}) => values.code)).toEqual(
          new Array(4).fill('ż "a"\nb'),
        );
      }),
      {seed: 1, numRuns: 25},
    );
  });
});
