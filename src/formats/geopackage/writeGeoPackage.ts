import {runInTransaction} from '@/database/AppDatabase';
import {insertRows} from '@/database/insertRows';
import {pipelineWrites} from '@/database/pipelineWrites';
import {hasStandardWkt} from '@/geodesy/wkt/writeWkt';
import type {AttributeValue} from '@/models/attributeSchema';
import {createId} from '@/models/id';
import {
  createEmptyBounds,
  extendBounds,
  getViewedBytes,
  listSequences,
} from '@/models/wkbView';
import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

import type {
  ExportColumn,
  ExportFeature,
  ExportFormat,
  ExportJob,
  ExportLayer,
} from '../export/ExportFormat';
import {reportIf, reportRenamedColumns} from '../export/losses';
import {UniqueNames} from '../export/UniqueNames';
import {createCoreTables, insertSystems} from './coreTables';

const SQL_TYPES = {
  text: 'TEXT',
  integer: 'INTEGER',
  decimal: 'REAL',
  date: 'DATE',
  boolean: 'BOOLEAN',
};
const GEOMETRY_HEADER_BYTE_COUNT = 8;
/** "GP", version 0, little-endian without an envelope. */
const GEOMETRY_SIGNATURE = [0x47, 0x50, 0, 1];
const Z_PROHIBITED = 0;
const Z_MANDATORY = 1;
const Z_OPTIONAL = 2;

function quoteIdentifier(name: string): string {
  return `"${name.replace(/"/g, '""')}"`;
}

function cleanIdentifier(name: string): string {
  return name.replace(/\p{Cc}/gu, '_') || '_';
}

/** The key and geometry columns take their names last, so the user's columns keep theirs. */
function listColumnNames(columns: ExportColumn[]): string[] {
  const names = new UniqueNames();
  return [
    ...columns.map(column => cleanIdentifier(column.name)),
    'geom',
    'fid',
  ].map(name => names.claim(name));
}

/** Returns each feature's geometry blob. They share one buffer, since allocating one takes microseconds. */
function encodeGeometries(
  features: ExportFeature[],
  srsId: number,
): (Uint8Array | null)[] {
  const header = new Uint8Array(GEOMETRY_HEADER_BYTE_COUNT);
  header.set(GEOMETRY_SIGNATURE);
  new DataView(header.buffer).setInt32(GEOMETRY_SIGNATURE.length, srsId, true);
  const bytes = new Uint8Array(
    features.reduce(
      (total, {geometry}) =>
        geometry
          ? total + header.length + geometry.end - geometry.start
          : total,
      0,
    ),
  );
  let end = 0;
  return features.map(({geometry}) => {
    if (!geometry) {
      return null;
    }
    const start = end;
    const wkb = getViewedBytes(geometry);
    bytes.set(header, start);
    bytes.set(wkb, start + header.length);
    end += header.length + wkb.length;
    return bytes.subarray(start, end);
  });
}

function encodeValue(
  value: AttributeValue | undefined,
  {type}: ExportColumn,
): SqlValue {
  if (value === undefined) {
    return null;
  }
  return type === 'text' || type === 'date' ? String(value) : Number(value);
}

async function writeTable(
  sql: SqlExecutor,
  job: ExportJob,
  layer: ExportLayer,
  tableName: string,
  srsId: number,
): Promise<void> {
  const {
    columns,
    geometryTypes,
    heightFeatureCount,
    featureCount,
    nullGeometryCount,
  } = layer;
  const names = listColumnNames(columns);
  const quotedNames = names.map(quoteIdentifier);
  const geometryType =
    geometryTypes.length === 1 ? geometryTypes[0].toUpperCase() : 'GEOMETRY';
  const [geometryColumn, keyColumn] = quotedNames.slice(columns.length);
  const definitions = [
    `${keyColumn} INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL`,
    `${geometryColumn} ${geometryType}`,
    ...columns.map(
      (column, index) => `${quotedNames[index]} ${SQL_TYPES[column.type]}`,
    ),
  ];
  await sql.execute(
    `CREATE TABLE ${quoteIdentifier(tableName)} (${definitions.join(', ')})`,
  );

  const bounds = createEmptyBounds();
  await job.readFeatures(layer, features => {
    const blobs = encodeGeometries(features, srsId);
    const rows = features.map((feature, index) => {
      if (feature.geometry) {
        listSequences(feature.geometry).forEach(sequence =>
          extendBounds(bounds, sequence),
        );
      }
      const row = columns.map(column =>
        encodeValue(column.getValue(feature), column),
      );
      row.push(blobs[index]);
      return row;
    });
    return insertRows(
      sql,
      quoteIdentifier(tableName),
      quotedNames.slice(0, -1),
      rows,
    );
  });

  const zRequirement =
    heightFeatureCount === featureCount - nullGeometryCount
      ? Z_MANDATORY
      : Z_OPTIONAL;
  await insertRows(
    sql,
    'gpkg_contents',
    [
      'table_name',
      'data_type',
      'identifier',
      'srs_id',
      'min_x',
      'min_y',
      'max_x',
      'max_y',
    ],
    [
      [
        tableName,
        'features',
        tableName,
        srsId,
        ...bounds.map(value => (Number.isFinite(value) ? value : null)),
      ],
    ],
  );
  await insertRows(
    sql,
    'gpkg_geometry_columns',
    ['table_name', 'column_name', 'geometry_type_name', 'srs_id', 'z', 'm'],
    [
      [
        tableName,
        names[columns.length],
        geometryType,
        srsId,
        heightFeatureCount > 0 ? zRequirement : Z_PROHIBITED,
        0,
      ],
    ],
  );
}

async function writeTables(sql: SqlExecutor, job: ExportJob): Promise<void> {
  const srsId = await insertSystems(sql, job.system);
  const tableNames = new UniqueNames();
  for (const layer of job.layers) {
    const tableName = cleanIdentifier(layer.layer.name).replace(
      /^(gpkg|sqlite|rtree)/i,
      '_$1',
    );
    await writeTable(sql, job, layer, tableNames.claim(tableName), srsId);
  }
}

export const GEOPACKAGE_FORMAT: ExportFormat = {
  title: 'GeoPackage',
  extension: 'gpkg',
  mimeType: 'application/geopackage+sqlite3',
  isWgs84Only: false,
  listLosses: ({columns, partialHeightCount}, {system}) => [
    ...reportRenamedColumns(
      columns,
      listColumnNames(columns).slice(0, columns.length),
    ),
    ...reportIf(partialHeightCount > 0, 'exporting:losses.heightsAsNaN'),
    ...reportIf(!hasStandardWkt(system), 'exporting:losses.customProjection'),
  ],
  async write(job) {
    // Open databases must differ in file name.
    const path = `${job.scratchDirectory}/${createId()}.gpkg`;
    const connection = await job.services.sqlite.open(path);
    try {
      await createCoreTables(connection);
      await runInTransaction(connection, () =>
        pipelineWrites(connection, sql => writeTables(sql, job)),
      );
    } finally {
      await connection.close();
    }
    await job.services.files.move(path, job.outputPath);
  },
};
