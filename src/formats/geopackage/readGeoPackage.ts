import {findSystemByCode, preloadCatalogue} from '@/geodesy/catalogue';
import type {AttributeValue, FieldType} from '@/models/attributeSchema';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {GeometryClass} from '@/models/geometry';
import type {Steps} from '@/models/steps';
import {runStepsInSlices} from '@/models/steps';
import type {SqlExecutor, SqlRow, SqlValue} from '@/services/SqliteService';

import {FieldList} from '../import/FieldList';
import {identifyDeclaredSystem} from '../import/identifyDeclaredSystem';
import type {
  ReaderOptions,
  SourceFeature,
  SourceReader,
} from '../import/ImportSource';
import {checkFeatureCount} from '../import/limits';
import {reportDamagedGeometry} from '../import/reportDamagedGeometry';
import {decodeGeometryBlob} from './decodeGeometryBlob';

const FIRST_BATCH_ROW_COUNT = 8;
const MAX_BATCH_ROW_COUNT = 1000;
const BATCH_BYTE_COUNT = 262_144;

export interface GeoPackageTable {
  name: string;
  dataType: string;
  geometryColumn: string | null;
  geometryType: string | null;
  /** 0 when M values are prohibited. */
  measureFlag: number | null;
  organization: string | null;
  organizationId: number | null;
  definition: string | null;
}

interface TableColumn {
  name: string;
  type: string;
  pk: number;
}

export async function listGeoPackageTables(
  sql: SqlExecutor,
): Promise<GeoPackageTable[]> {
  const [hasGeometryColumns] = await sql.execute(
    "SELECT 1 FROM sqlite_master WHERE name = 'gpkg_geometry_columns'",
  );
  const geometryColumns = hasGeometryColumns
    ? 'gpkg_geometry_columns'
    : '(SELECT NULL AS table_name, NULL AS column_name, NULL AS geometry_type_name, NULL AS srs_id, NULL AS m)';
  return sql.execute<GeoPackageTable>(
    `SELECT contents.table_name AS name, data_type AS dataType, column_name AS geometryColumn,
       geometry_type_name AS geometryType, m AS measureFlag,
       organization, organization_coordsys_id AS organizationId, definition
     FROM gpkg_contents AS contents
     LEFT JOIN ${geometryColumns} AS geometries ON lower(geometries.table_name) = lower(contents.table_name)
     LEFT JOIN gpkg_spatial_ref_sys AS systems ON systems.srs_id = geometries.srs_id
     ORDER BY column_name IS NULL, contents.rowid`,
  );
}

function quoteIdentifier(name: string): string {
  // Backticks, because SQLite may read an unknown name in double quotes as a string.
  return `\`${name.replaceAll('`', '``')}\``;
}

function parseFieldType(sqlType: string): FieldType {
  if (/^bool/i.test(sqlType)) {
    return 'boolean';
  }
  if (/int/i.test(sqlType)) {
    return 'integer';
  }
  if (/real|float|double|numeric/i.test(sqlType)) {
    return 'decimal';
  }
  return /^date$/i.test(sqlType) ? 'date' : 'text';
}

function parseGeometryClass(geometryType: string | null): GeometryClass | null {
  const baseType = /POINT|LINESTRING|POLYGON/.exec(
    geometryType?.toUpperCase() ?? '',
  )?.[0];
  const classes: Record<string, GeometryClass> = {
    POINT: 'point',
    LINESTRING: 'line',
    POLYGON: 'polygon',
  };
  return baseType ? classes[baseType] : null;
}

function readSystem({
  organization,
  organizationId,
  definition,
}: GeoPackageTable): CoordinateSystem | null {
  // IDs 0 and -1 are the specification's "undefined" systems.
  if (
    organizationId === null ||
    (organizationId <= 0 && !/^(PROJ|COMP)/.test(definition ?? ''))
  ) {
    return null;
  }
  const catalogued =
    organization?.toUpperCase() === 'EPSG'
      ? findSystemByCode(`EPSG:${organizationId}`)
      : null;
  return catalogued ?? identifyDeclaredSystem(definition ?? '');
}

/** Integers arrive in JavaScript as doubles, so one that a double cannot hold is read as text. */
function selectExactValue({name}: TableColumn, index: number): string {
  const column = quoteIdentifier(name);
  const limit = Number.MAX_SAFE_INTEGER;
  return `iif(typeof(${column}) = 'integer' AND ${column} NOT BETWEEN -${limit} AND ${limit}, CAST(${column} AS TEXT), ${column}) AS c${index}`;
}

export async function openGeoPackageReader(
  sql: SqlExecutor,
  table: GeoPackageTable,
  {reportProblem, slicer}: ReaderOptions,
): Promise<SourceReader> {
  if (table.measureFlag) {
    reportProblem('unstoredDetail', 'M');
  }
  const tableName = quoteIdentifier(table.name);
  const allColumns = await sql.execute<TableColumn>(
    'SELECT name, type, pk FROM pragma_table_info(?)',
    [table.name],
  );
  const keyColumns = allColumns.filter(column => column.pk > 0);
  // A view has no key, and is paged by offset.
  const key =
    keyColumns.length === 1 && /^integer$/i.test(keyColumns[0].type)
      ? keyColumns[0]
      : null;
  const columns = allColumns.filter(
    column =>
      column.name.toLowerCase() !== table.geometryColumn?.toLowerCase() &&
      !(column === key && /^(ogc_)?fid$/i.test(column.name)),
  );
  const types = columns.map(column => parseFieldType(column.type));
  const fieldList = new FieldList();
  columns.forEach((column, index) => fieldList.add(column.name, types[index]));
  const [{featureCount}] = await sql.execute<{featureCount: number}>(
    `SELECT count(*) AS featureCount FROM ${tableName}`,
  );
  checkFeatureCount(featureCount);
  await preloadCatalogue();

  const keyName = key ? quoteIdentifier(key.name) : 'NULL';
  const selection = [
    `CAST(${keyName} AS TEXT) AS rowKey`,
    `${table.geometryColumn ? quoteIdentifier(table.geometryColumn) : 'NULL'} AS geometry`,
    ...columns.map(selectExactValue),
  ].join(', ');
  let lastKey: SqlValue = null;
  let readCount = 0;
  let batchRowCount = FIRST_BATCH_ROW_COUNT;

  function selectNextRows(): Promise<SqlRow[]> {
    const select = `SELECT ${selection} FROM ${tableName}`;
    const order = key ? `ORDER BY ${tableName}.${keyName}` : '';
    return lastKey === null
      ? sql.execute(`${select} ${order} LIMIT ? OFFSET ?`, [
          batchRowCount,
          readCount,
        ])
      : sql.execute(
          `${select} WHERE ${tableName}.${keyName} > CAST(? AS INTEGER) ${order} LIMIT ?`,
          [lastKey, batchRowCount],
        );
  }

  function readValue(row: SqlRow, index: number): AttributeValue | undefined {
    const value = row[`c${index}`];
    if (value !== null && typeof value === 'object') {
      reportProblem('binaryValue', columns[index].name);
      return undefined;
    }
    return types[index] === 'boolean' && (value === 0 || value === 1)
      ? value === 1
      : (value ?? undefined);
  }

  function* readFeatures(rows: SqlRow[]): Steps<SourceFeature[]> {
    const features: SourceFeature[] = [];
    for (const row of rows) {
      const number = ++readCount;
      lastKey = row.rowKey;
      try {
        const values = columns.map((_, index) => readValue(row, index));
        const geometry = yield* decodeGeometryBlob(row.geometry);
        features.push({layerIndex: 0, number, geometry, values});
      } catch (error) {
        reportDamagedGeometry(error, reportProblem, number);
      }
      yield;
    }
    return features;
  }

  return {
    layers: [
      {
        name: table.name,
        fieldList,
        declared: {
          featureCount,
          geometryClass: parseGeometryClass(table.geometryType),
        },
      },
    ],
    system: readSystem(table),
    isSystemFixed: table.geometryColumn === null,
    encoding: null,
    async readBatch() {
      const rows = await selectNextRows();
      const features = await runStepsInSlices(readFeatures(rows), slicer);
      const byteCount = rows.reduce(
        (total, {geometry}) =>
          total + (geometry instanceof Uint8Array ? geometry.length : 0),
        1,
      );
      const isLast = rows.length < batchRowCount;
      batchRowCount = Math.min(
        MAX_BATCH_ROW_COUNT,
        Math.ceil((rows.length * BATCH_BYTE_COUNT) / byteCount),
      );
      return {
        features,
        isLast,
        fraction: isLast ? 1 : readCount / featureCount,
      };
    },
  };
}
