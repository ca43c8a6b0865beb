import {WGS84} from '@/geodesy/systemProperties';
import {createId} from '@/models/id';
import {isStorageFullError, UserError} from '@/models/UserError';
import type {SqlConnection, SqlExecutor} from '@/services/SqliteService';
import {readMbtilesSummary} from '@/tiles/mbtiles/readMbtilesSummary';

import {
  listGeoPackageTables,
  openGeoPackageReader,
} from '../geopackage/readGeoPackage';
import {FieldList} from './FieldList';
import type {ImportSource, SourceContext} from './ImportSource';
import {getFileTitle} from './InputFiles';
import type {ReportProblem} from './ProblemLog';

const VECTOR_DATA_TYPES = ['features', 'attributes', 'aspatial'];

/** Reports every failure of the file's own SQL as damage to that file. */
function translateSqlErrors(
  connection: SqlExecutor,
  fileName: string,
): SqlExecutor {
  return {
    async execute(statement, parameters) {
      try {
        return await connection.execute(statement, parameters);
      } catch (error) {
        throw isStorageFullError(error)
          ? error
          : new UserError(
              'importing:errors.truncated',
              {fileName},
              {cause: error},
            );
      }
    },
  };
}

async function createMbtilesSource({
  storage,
  file,
  siblings,
}: SourceContext): Promise<ImportSource> {
  const {bounds} = await readMbtilesSummary(storage, file.path);
  const name = getFileTitle(file);
  return {
    name: file.name,
    format: 'mbtiles',
    file,
    siblings,
    openReader: async () => ({
      layers: [{name, fieldList: new FieldList()}],
      system: WGS84,
      isSystemFixed: true,
      encoding: null,
      readBatch: async () => ({
        features: [],
        rasters: [{type: 'mbtiles', layerIndex: 0, path: file.path, bounds}],
        fraction: 1,
        isLast: true,
      }),
    }),
  };
}

/** Lists the tables of a GeoPackage, or the tiles of an MBTiles file. The caller closes what it finds in `connections`. */
export async function listSqliteSources(
  context: SourceContext,
  connections: Set<SqlConnection>,
  reportProblem: ReportProblem,
): Promise<ImportSource[]> {
  const {storage, file, siblings, workDirectory} = context;
  // SQLite opens files only inside the documents directory, and each under a name of its own.
  const path = `${workDirectory}/${createId()}.sqlite`;
  await storage.services.files.copyFile(file.path, path);
  const connection = await storage.services.sqlite.open(path);
  connections.add(connection);
  const sql = translateSqlErrors(connection, file.name);
  const tables = await sql.execute<{name: string}>(
    'SELECT name FROM sqlite_master',
  );
  const hasTable = (name: string) => tables.some(table => table.name === name);
  if (!hasTable('gpkg_contents')) {
    connections.delete(connection);
    await connection.close();
    await storage.services.files.remove(path);
    if (hasTable('tiles')) {
      return [await createMbtilesSource(context)];
    }
    reportProblem('unsupportedItem', file.name);
    return [];
  }
  return (await listGeoPackageTables(sql)).flatMap(
    (table): ImportSource | [] => {
      if (!VECTOR_DATA_TYPES.includes(table.dataType)) {
        reportProblem('unsupportedItem', table.name);
        return [];
      }
      // QGIS registers the table in which it keeps its styles.
      if (table.name === 'layer_styles') {
        return [];
      }
      return {
        name: table.name,
        format: 'geopackage',
        file,
        siblings,
        openReader: options => openGeoPackageReader(sql, table, options),
      };
    },
  );
}
