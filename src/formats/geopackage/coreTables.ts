import {insertRows} from '@/database/insertRows';
import {WGS84} from '@/geodesy/systemProperties';
import {writeWkt} from '@/geodesy/wkt/writeWkt';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {SqlExecutor} from '@/services/SqliteService';

// OGC GeoPackage 1.2. The file is temporary until it is complete, so it needs no journal.
const SETUP_STATEMENTS = [
  'PRAGMA application_id = 0x47504B47',
  'PRAGMA user_version = 10200',
  'PRAGMA journal_mode = OFF',
  'PRAGMA synchronous = OFF',
  `CREATE TABLE gpkg_spatial_ref_sys (srs_name TEXT NOT NULL, srs_id INTEGER NOT NULL PRIMARY KEY,
    organization TEXT NOT NULL, organization_coordsys_id INTEGER NOT NULL, definition TEXT NOT NULL, description TEXT)`,
  `CREATE TABLE gpkg_contents (table_name TEXT NOT NULL PRIMARY KEY, data_type TEXT NOT NULL, identifier TEXT UNIQUE,
    description TEXT DEFAULT '', last_change DATETIME NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ','now')),
    min_x DOUBLE, min_y DOUBLE, max_x DOUBLE, max_y DOUBLE, srs_id INTEGER REFERENCES gpkg_spatial_ref_sys (srs_id))`,
  `CREATE TABLE gpkg_geometry_columns (table_name TEXT NOT NULL UNIQUE REFERENCES gpkg_contents (table_name),
    column_name TEXT NOT NULL, geometry_type_name TEXT NOT NULL,
    srs_id INTEGER NOT NULL REFERENCES gpkg_spatial_ref_sys (srs_id), z TINYINT NOT NULL, m TINYINT NOT NULL,
    PRIMARY KEY (table_name, column_name))`,
];
const WGS84_SRS_ID = 4326;
const CUSTOM_SRS_ID = 100_000;

/** Turns an empty database into an empty GeoPackage. Call it outside a transaction. */
export async function createCoreTables(sql: SqlExecutor): Promise<void> {
  for (const statement of SETUP_STATEMENTS) {
    await sql.execute(statement);
  }
}

/** Inserts `system` and the three that the standard requires. Returns the `srs_id` of `system`. */
export async function insertSystems(
  sql: SqlExecutor,
  system: CoordinateSystem,
): Promise<number> {
  const srsId = system.code ? Number(system.code.split(':')[1]) : CUSTOM_SRS_ID;
  await insertRows(
    sql,
    'gpkg_spatial_ref_sys',
    [
      'srs_name',
      'srs_id',
      'organization',
      'organization_coordsys_id',
      'definition',
    ],
    [
      ['Undefined Cartesian SRS', -1, 'NONE', -1, 'undefined'],
      ['Undefined geographic SRS', 0, 'NONE', 0, 'undefined'],
      [WGS84.name, WGS84_SRS_ID, 'EPSG', WGS84_SRS_ID, writeWkt(WGS84)],
      ...(srsId === WGS84_SRS_ID
        ? []
        : [
            [
              system.name,
              srsId,
              system.code ? 'EPSG' : 'NONE',
              srsId,
              writeWkt(system),
            ],
          ]),
    ],
  );
  return srsId;
}
