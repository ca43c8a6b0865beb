import {readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';

import {strToU8, zipSync} from 'fflate';

import {projectTable} from '@/database/projects';
import type {Geometry} from '@/models/geometry';
import {CancellationError} from '@/models/task';

import {
  buildShapefile,
  createSquare,
} from '../../../dev/testing/buildShapefile';
import type {TestLayer} from '../../../dev/testing/createTestLayer';
import {exportTestLayers} from '../../../dev/testing/exportTestLayers';
import type {ImportSetUp} from '../../../dev/testing/importTestFiles';
import {
  importTestFiles,
  prepareImport,
} from '../../../dev/testing/importTestFiles';
import type {ExportFormatName} from '../export/exportFormats';
import {importFiles} from './importFiles';

const PHOTO = strToU8('photo');

function buildPhotoSurvey(reference: string): Uint8Array {
  const records = [{parts: [[[1, 2]]], cells: [reference, 'North']}];
  return zipSync({
    ...buildShapefile('survey/trees', {
      columns: [
        ['PHOTO', 'C', 80],
        ['folder', 'C', 5],
      ],
      records,
    }),
    'survey/Photos/A.JPG': PHOTO,
  });
}

/** Counts rows of every kind that an import adds, staged or not, and its files. */
async function countLeftovers({context}: ImportSetUp): Promise<number> {
  const [{rowCount}] = await context.database.execute<{rowCount: number}>(
    `SELECT ${['layers', 'features', 'folders', 'schemas', 'photos'].map(table => `(SELECT count(*) FROM ${table})`).join(' + ')} AS rowCount`,
  );
  const leftoverFiles = readdirSync(context.storage.documentsDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(
    entry => entry.isFile() && !entry.name.startsWith('backsight.sqlite'),
  );
  return rowCount + leftoverFiles.length;
}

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

describe('all or nothing', () => {
  it('keeps nothing when a later file fails beyond its preview', async () => {
    const setUp = await prepareImport({
      'a.zip': buildPhotoSurvey('a.jpg'),
      'b.gpx': `<gpx><wpt lat="1" lon="2"/>${' '.repeat(1_000_000)}<wpt`,
    });
    await expect(
      importFiles(setUp.context, setUp.projectId, setUp.paths),
    ).rejects.toThrow('xmlSyntax');
    expect(await countLeftovers(setUp)).toBe(0);
  });

  it("keeps the project's last-edit time when it fails", async () => {
    const {context, projectId, paths} = await prepareImport({
      'a.zip': buildPhotoSurvey('a.jpg'),
      'b.gpx': `<gpx><wpt lat="1" lon="2"/>${' '.repeat(1_000_000)}<wpt`,
    });
    const before = await projectTable.get(context.database, projectId);
    await expect(importFiles(context, projectId, paths)).rejects.toThrow(
      'xmlSyntax',
    );
    expect(await projectTable.get(context.database, projectId)).toEqual(before);
  });

  it('keeps nothing, photos included, when it is cancelled at the very end', async () => {
    const setUp = await prepareImport({'a.zip': buildPhotoSurvey('a.jpg')});
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: (fraction: number) => fraction === 1 && controller.abort(),
    };
    await expect(
      importFiles(setUp.context, setUp.projectId, setUp.paths, {}, options),
    ).rejects.toThrow(CancellationError);
    expect(await countLeftovers(setUp)).toBe(0);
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
