import {readFileSync} from 'node:fs';
import {basename} from 'node:path';

import fc from 'fast-check';

import {folderTable} from '@/database/folders';
import {listFeaturePhotos, photoTable} from '@/database/photos';
import type {Geometry, Position} from '@/models/geometry';
import {listPositions} from '@/models/geometry';
import {getProjectDirectory} from '@/runtime/storagePaths';

import type {TestLayer} from '../../../dev/testing/createTestLayer';
import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {createTestProject} from '../../../dev/testing/createTestProject';
import {exportTestLayers} from '../../../dev/testing/exportTestLayers';
import {importTestFiles} from '../../../dev/testing/importTestFiles';
import {exportFeatures} from './exportFeatures';
import type {ExportFormatName} from './exportFormats';

const POINT: Geometry = {type: 'Point', coordinates: [15, 52]};
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 0, 0xff, 0xd9]);
const READABLE_FORMATS: ExportFormatName[] = [
  'shapefile',
  'geopackage',
  'csv',
  'kml',
  'kmz',
  'gpx',
  'geojson',
];

const positions: fc.Arbitrary<Position> = fc
  .tuple(
    fc.integer({min: -1.79e9, max: 1.79e9}),
    fc.integer({min: -8.9e8, max: 8.9e8}),
    fc.integer({min: -4e5, max: 9e6}),
  )
  .map(([x, y, z]) => [x / 1e7, y / 1e7, z / 1e3]);
const texts = fc
  .string({unit: fc.constantFrom(...`aŻ北😀<>&"',;=+-@\\`), minLength: 1})
  .map(text => `${text}x`);

function importFile(path: string) {
  return importTestFiles({[basename(path)]: readFileSync(path)});
}

async function roundTrip(layer: TestLayer, format: ExportFormatName) {
  return (await importFile(await exportTestLayers([layer], {format}))).features;
}

describe.each(READABLE_FORMATS)('%s export, imported again', format => {
  it('has the same points, names, notes and attributes', async () => {
    const records = fc.sample(fc.tuple(positions, texts, texts, texts), {
      seed: 1,
      numRuns: 100,
    });
    const features = await roundTrip(
      {
        fields: {owner: 'text'},
        features: records.map(([coordinates, name, note, owner]) => ({
          geometry: {type: 'Point', coordinates},
          name,
          note,
          values: {owner},
        })),
      },
      format,
    );

    expect(
      features.map(({geometry, name, note, values}) => [
        geometry && listPositions(geometry)[0],
        name,
        note,
        values.owner,
      ]),
    ).toEqual(records);
  });

  it('has the same lines', async () => {
    const lines = fc.sample(
      fc.uniqueArray(positions, {minLength: 2, selector: String}),
      {seed: 1, numRuns: 50},
    );
    const geometries = lines.map((coordinates): Geometry => ({
      type: 'LineString',
      coordinates,
    }));

    const features = await roundTrip(
      {features: geometries.map(geometry => ({geometry}))},
      format,
    );

    expect(features.map(feature => feature.geometry)).toEqual(geometries);
  });

  it('has the same line of 2,500 vertices', async () => {
    const geometry: Geometry = {
      type: 'LineString',
      coordinates: Array.from({length: 2500}, (_, index) => [
        15 + index / 1e4,
        52,
        index,
      ]),
    };
    const [feature] = await roundTrip({features: [{geometry}]}, format);
    expect(feature.geometry).toEqual(geometry);
  });

  it('has no height where there was none', async () => {
    const geometries: Geometry[] = [
      POINT,
      {type: 'Point', coordinates: [15, 52, 0]},
    ];
    const features = await roundTrip(
      {features: geometries.map(geometry => ({geometry}))},
      format,
    );
    expect(new Set(features.map(feature => feature.geometry))).toEqual(
      new Set(geometries),
    );
  });
});

it.each<ExportFormatName>(['kml', 'gpx'])(
  '%s keeps the times of a track',
  async format => {
    const vertexTimes = Array.from({length: 1500}, (_, second) =>
      Date.UTC(2027, 0, 10, 9, 0, second),
    );
    const geometry: Geometry = {
      type: 'LineString',
      coordinates: vertexTimes.map((_, index) => [15 + index / 1e4, 52, 1]),
    };
    const [track] = await roundTrip(
      {features: [{kind: 'track', geometry, vertexTimes}]},
      format,
    );
    expect(track.vertexTimes).toEqual(vertexTimes);
  },
);

it.each<ExportFormatName>(['shapefile', 'kmz'])(
  '%s brings back all 30 photos of a feature',
  async format => {
    const {context, projectId} = await createTestProject();
    const {
      database,
      services: {files},
    } = context;
    const {features} = await createTestLayer(context, projectId, {
      features: [{geometry: POINT}],
    });
    await files.makeDirectory(getProjectDirectory(files, projectId));
    for (let index = 0; index < 30; index++) {
      const filePath = `${index}.jpg`;
      await files.writeFile(
        `${getProjectDirectory(files, projectId)}/${filePath}`,
        JPEG_BYTES,
      );
      const photo = {
        featureId: features[0].id,
        filePath,
        annotatedPath: null,
        takenAt: null,
        lat: null,
        lon: null,
      };
      await database.write(transaction =>
        photoTable.create(transaction, projectId, photo),
      );
    }

    const imported = await importFile(
      (await exportFeatures(context, {projectId, format, name: 'Photos'})).path,
    );

    expect(
      await listFeaturePhotos(imported.context.database, [
        imported.features[0].id,
      ]),
    ).toHaveLength(30);
  },
);

it.each<ExportFormatName>(['shapefile', 'kml', 'csv'])(
  '%s brings back nested folders',
  async format => {
    const {context, projectId} = await createTestProject();
    const folderId = await context.database.write(async transaction => {
      const parent = await folderTable.create(transaction, projectId, {
        name: 'North',
        parentId: null,
        isVisible: true,
      });
      return (
        await folderTable.create(transaction, projectId, {
          name: 'Day 1',
          parentId: parent.id,
          isVisible: true,
        })
      ).id;
    });
    await createTestLayer(context, projectId, {
      features: [{geometry: POINT, folderId}, {geometry: POINT}],
    });

    const imported = await importFile(
      (await exportFeatures(context, {projectId, format, name: 'Folders'}))
        .path,
    );

    const folders = await folderTable.list(
      imported.context.database,
      imported.projectId,
    );
    expect(folders.map(({name, parentId}) => [name, parentId])).toEqual([
      ['North', null],
      ['Day 1', folders[0].id],
    ]);
  },
);
