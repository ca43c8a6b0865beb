import {readFileSync} from 'node:fs';
import {basename} from 'node:path';

import {strToU8, zipSync} from 'fflate';

import type {Geometry} from '@/models/geometry';

import {buildPhotoSurvey, PHOTO} from '../../../dev/testing/buildPhotoSurvey';
import {createSquare} from '../../../dev/testing/buildShapefile';
import type {TestLayer} from '../../../dev/testing/createTestLayer';
import {exportTestLayers} from '../../../dev/testing/exportTestLayers';
import {
  importTestFiles,
  prepareImport,
} from '../../../dev/testing/importTestFiles';
import type {ExportFormatName} from '../export/exportFormats';
import {importFiles} from './importFiles';

async function exportAndImport(layers: TestLayer[], format: ExportFormatName) {
  const path = await exportTestLayers(layers, {format});
  return importTestFiles({[basename(path)]: readFileSync(path)});
}

describe('formats', () => {
  it('detects the format by content, not by extension', async () => {
    const {features} = await importTestFiles({
      'points.csv': '<gpx><wpt lat="1" lon="2"/></gpx>',
    });
    expect(features).toHaveLength(1);
  });

  it.each([
    ['photo.bin', Uint8Array.of(0, 0, 0, 1), 'unknownFormat'],
    ['empty.csv', '', 'unknownFormat'],
    ['trees.dbf', Uint8Array.of(3), 'missingShp'],
    [
      'points.xlsx',
      zipSync({'[Content_Types].xml': strToU8('<a/>')}),
      'spreadsheet',
    ],
    ['cut.zip', zipSync({a: PHOTO}).subarray(0, 40), 'damagedZip'],
    ['cut.gpkg', 'SQLite format 3\0 and no more', 'truncated'],
    ['empty.kml', '<kml/>', 'nothingToImport'],
  ])('names the cause for %s', async (name, content, errorName) => {
    await expect(importTestFiles({[name]: content})).rejects.toThrow(errorName);
  });

  it('lists a read-me in an archive as skipped', async () => {
    const zip = zipSync({
      'a.csv': strToU8('lon,lat\n1,2'),
      'readme.txt': strToU8('Delivery of 12 May 2024.\nCall 555 1234.'),
    });
    const {summary} = await importTestFiles({'a.zip': zip});
    expect(summary.problems).toMatchObject([
      {reason: 'unsupportedItem', items: ['readme.txt']},
    ]);
  });
});

describe('photos', () => {
  it.each(['photos\\a.jpg', 'survey/Photos/A.JPG', 'C:\\Users\\field\\a.jpg'])(
    'finds %s in the archive',
    async reference => {
      expect(
        (await importTestFiles({'a.zip': buildPhotoSurvey(reference)})).summary
          .photoCount,
      ).toBe(1);
    },
  );

  it('never takes a photo from outside the archive', async () => {
    const setUp = await prepareImport({
      'a.zip': buildPhotoSurvey('../../../../../cache/b.jpg'),
      'b.jpg': PHOTO,
    });
    const summary = await importFiles(
      setUp.context,
      setUp.projectId,
      setUp.paths,
    );
    expect(summary).toMatchObject({
      photoCount: 0,
      problems: [{reason: 'missingPhoto'}],
    });
  });
});

describe.each(['shapefile', 'geopackage', 'csv', 'kml', 'geojson'] as const)(
  'round trip through %s',
  format => {
    it('returns names, notes and typed attributes', async () => {
      const feature = {
        name: '=Ñandú Żółw',
        note: 'a < b & "c"\nsecond line',
        geometry: {
          type: 'Point',
          coordinates: [15.25, -52.5, 54.3],
        } satisfies Geometry,
        values: {
          lot: '007',
          deed: '25.03.2024',
          depth: -1.5,
          count: 3,
          isSound: false,
          checked: '2024-05-14',
        },
      };
      const fields = {
        lot: 'text',
        deed: 'text',
        depth: 'decimal',
        count: 'integer',
        isSound: 'boolean',
        checked: 'date',
      } as const;
      expect(
        (await exportAndImport([{fields, features: [feature]}], format))
          .features,
      ).toMatchObject([feature]);
    });

    it('returns a polygon with its hole', async () => {
      const coordinates = [
        createSquare(0, 0, 3),
        createSquare(1, 1, 1).reverse(),
      ];
      const {features} = await exportAndImport(
        [{features: [{geometry: {type: 'Polygon', coordinates}}]}],
        format,
      );
      expect(features[0].geometry).toEqual({
        type: 'Polygon',
        coordinates: coordinates.map(ring => expect.arrayContaining(ring)),
      });
    });
  },
);

describe.each(['shapefile', 'geopackage', 'kml'] as const)(
  'layers in %s',
  format => {
    it('come back as layers', async () => {
      const features: TestLayer['features'] = [
        {geometry: {type: 'Point', coordinates: [1, 2]}},
      ];
      const {layers} = await exportAndImport(
        [
          {name: 'Poles', features},
          {name: 'Trees', features},
        ],
        format,
      );
      expect(layers.map(layer => layer.name)).toEqual(['Poles', 'Trees']);
    });
  },
);
