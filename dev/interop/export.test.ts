import {execFileSync} from 'node:child_process';

import type {Feature} from 'geojson';

import type {ExportFormatName} from '@/formats/export/exportFormats';
import {findSystemByCode} from '@/geodesy/catalogue';
import {createCustomSystem} from '@/geodesy/customSystem';
import {computeDistanceM} from '@/geodesy/measurement';
import type {Geometry, Position} from '@/models/geometry';
import {listPositions} from '@/models/geometry';

import type {TestLayer} from '../testing/createTestLayer';
import {exportTestLayers} from '../testing/exportTestLayers';

const OUTER_RING = [
  [15, 52, 1],
  [15.01, 52, 2],
  [15.01, 52.01, 3],
  [15, 52.01, 4],
  [15, 52, 1],
];
const HOLE = [
  [15.002, 52.002, 5],
  [15.002, 52.004, 6],
  [15.004, 52.004, 7],
  [15.002, 52.002, 5],
];
const ISLAND = [
  [16, 52, 1],
  [16.01, 52, 2],
  [16.01, 52.01, 3],
  [16, 52, 1],
];
const POINT: Geometry = {
  type: 'Point',
  coordinates: [15.123456789012, -52.25, 98.5],
};
const LINE: Geometry = {
  type: 'LineString',
  coordinates: [
    [15, 52, 1],
    [15.5, 52.5, -2.25],
  ],
};
const GEOMETRIES: Geometry[] = [
  POINT,
  {type: 'Point', coordinates: [-0.0000001, 51.5]},
  {
    type: 'MultiPoint',
    coordinates: [
      [1, 2, 3],
      [4, 5, 6],
    ],
  },
  LINE,
  {
    type: 'MultiLineString',
    coordinates: [
      [
        [1, 2],
        [3, 4],
      ],
      [
        [5, 6],
        [7, 8],
      ],
    ],
  },
  {type: 'Polygon', coordinates: [OUTER_RING, HOLE]},
  {type: 'MultiPolygon', coordinates: [[OUTER_RING, HOLE], [ISLAND]]},
];
const OWNER = 'Żółw <&> "北京", a;b';
const POLES: TestLayer = {
  name: 'Poles',
  fields: {
    owner: 'text',
    count: 'integer',
    parcel: 'integer',
    value: 'decimal',
    unset: 'decimal',
    visited: 'date',
  },
  features: [
    {
      geometry: POINT,
      name: 'Ñandú Żółw',
      values: {
        owner: OWNER,
        count: -3,
        parcel: 123_456_789_012,
        value: -1234.56789,
        visited: '2027-01-10',
      },
    },
  ],
};
const FULL_FORMATS: ExportFormatName[] = [
  'shapefile',
  'geopackage',
  'csv',
  'kml',
  'kmz',
  'geojson',
];

/** Reads one layer, or all, through ogr2ogr. */
function readWithGdal(path: string, ...options: string[]): Feature<Geometry>[] {
  const csvOptions = [
    'AUTODETECT_TYPE=YES',
    'X_POSSIBLE_NAMES=longitude',
    'Y_POSSIBLE_NAMES=latitude',
    'Z_POSSIBLE_NAMES=height_*',
  ];
  const output = execFileSync(
    'ogr2ogr',
    [
      ...[
        '-f',
        'GeoJSON',
        '/vsistdout/',
        path.endsWith('.zip') ? `/vsizip/${path}` : path,
      ],
      ...(path.endsWith('.csv')
        ? csvOptions.flatMap(option => ['-oo', option])
        : []),
      ...options,
    ],
    {encoding: 'utf8'},
  );
  return JSON.parse(output).features;
}

/** Shapefile winds rings the other way, and the KML driver adds a zero height. */
function normalizePositions(geometry: Geometry): string[] {
  return listPositions(geometry)
    .map(([x, y, z = 0]) => [x, y, z].map(value => value.toFixed(12)).join())
    .sort();
}

describe.each(FULL_FORMATS)('GDAL reading %s', format => {
  it.each(GEOMETRIES)('gets the same $type', async geometry => {
    const [feature] = readWithGdal(
      await exportTestLayers([{features: [{geometry, name: 'A'}]}], {format}),
    );

    expect(feature.geometry.type).toBe(geometry.type);
    expect(normalizePositions(feature.geometry)).toEqual(
      normalizePositions(geometry),
    );
  });

  it('gets the same attributes', async () => {
    const [{properties}] = readWithGdal(
      await exportTestLayers([POLES], {format}),
    );

    expect(properties).toMatchObject({
      owner: OWNER,
      count: -3,
      parcel: 123_456_789_012,
      value: -1234.56789,
    });
    expect(properties?.visited).toBe('2027-01-10');
    expect(properties?.name ?? properties?.Name).toBe('Ñandú Żółw');
    expect(properties?.unset || null).toBeNull();
  });
});

it.each<ExportFormatName>(['geopackage', 'csv', 'geojson'])(
  'GDAL reads a collection from %s',
  async format => {
    const geometry: Geometry = {
      type: 'GeometryCollection',
      geometries: [
        POINT,
        LINE,
        {type: 'MultiPolygon', coordinates: [[OUTER_RING, HOLE], [ISLAND]]},
      ],
    };
    const [feature] = readWithGdal(
      await exportTestLayers([{features: [{geometry, name: 'A'}]}], {format}),
    );

    expect(feature.geometry).toEqual(geometry);
  },
);

describe('GDAL reading gpx', () => {
  it('gets a waypoint with its height and attributes', async () => {
    const [feature] = readWithGdal(
      await exportTestLayers([POLES], {format: 'gpx'}),
      'waypoints',
    );

    expect(feature.geometry).toEqual({
      type: 'Point',
      coordinates: [15.123456789012, -52.25],
    });
    expect(feature.properties).toMatchObject({
      name: 'Ñandú Żółw',
      ele: 98.5,
      backsight_count: -3,
    });
  });

  it('gets the points of a track with their times', async () => {
    const track = {
      geometry: LINE,
      kind: 'track' as const,
      vertexTimes: [Date.UTC(2027, 0, 10, 8), null],
    };
    const points = readWithGdal(
      await exportTestLayers([{features: [track]}], {format: 'gpx'}),
      'track_points',
    );

    expect(
      points.map(({properties}) => [properties?.ele, properties?.time ?? null]),
    ).toEqual([
      [1, expect.stringContaining('2027-01-10T08:00:00')],
      [-2.25, null],
    ]);
  });
});

describe('GDAL reading dxf', () => {
  it.each(GEOMETRIES)('gets the vertices of a $type', async geometry => {
    const features = readWithGdal(
      await exportTestLayers([{features: [{geometry}]}], {format: 'dxf'}),
    );

    expect(
      features.flatMap(feature => normalizePositions(feature.geometry)).sort(),
    ).toEqual(normalizePositions(geometry));
  });

  // CAD programs decode these escapes in a TEXT entity; GDAL 3.6 does so only in MTEXT.
  it('gets a name as a label with Unicode escapes', async () => {
    const features = readWithGdal(
      await exportTestLayers([POLES], {format: 'dxf'}),
    );

    expect(features[1].properties).toMatchObject({
      Layer: 'Poles_LABELS',
      Text: String.raw`\U+00D1and\U+00FA \U+017B\U+00F3\U+0142w`,
    });
  });
});

describe.each<ExportFormatName>(['shapefile', 'geopackage'])(
  'GDAL reprojecting %s',
  format => {
    const measureErrorM = async (
      position: Position,
      system: ReturnType<typeof findSystemByCode>,
    ) => {
      const layer: TestLayer = {
        features: [{geometry: {type: 'Point', coordinates: position}}],
      };
      const path = await exportTestLayers([layer], {
        format,
        system: system ?? undefined,
      });
      const [feature] = readWithGdal(path, '-t_srs', 'EPSG:4326');
      return computeDistanceM(listPositions(feature.geometry)[0], position);
    };

    it.each([
      ['EPSG:27700', [-1.549, 53.8]],
      ['EPSG:2263', [-73.9, 40.7]],
      ['EPSG:2053', [28.9, -26]],
      ['EPSG:5514', [14.4, 50.1]],
      ['EPSG:2180', [19.5, 52]],
    ])('returns from %s to the stored position', async (code, position) => {
      expect(
        await measureErrorM(position, findSystemByCode(code, position)),
      ).toBeLessThan(0.01);
    });

    it.each([
      '+proj=tmerc +lon_0=15 +k=0.9999 +x_0=10000 +y_0=-5000000 +ellps=bessel +towgs84=577,90,463,5.1,1.4,5.2,2.4 +units=us-ft',
      '+proj=utm +zone=33 +datum=WGS84',
      '+proj=lcc +lat_0=50 +lat_1=49 +lat_2=53 +lon_0=14 +ellps=GRS80 +towgs84=0,0,0',
      '+proj=stere +lat_0=50 +lon_0=14 +k=0.99 +ellps=GRS80 +towgs84=0,0,0',
    ])('returns from the custom system %s', async definition => {
      expect(
        await measureErrorM([15.2, 52], createCustomSystem('Site', definition)),
      ).toBeLessThan(0.01);
    });
  },
);
