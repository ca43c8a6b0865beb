import type {SqlExecutor} from '@/services/SqliteService';

import {REPLICATED_TABLES} from './replicatedTables';

const PATH_QUERIES = REPLICATED_TABLES.flatMap(table =>
  table.pathColumns.map(
    column => `SELECT CAST(${column} AS TEXT) AS path FROM ${table.name}
      WHERE ${table.getProjectCondition('main')} AND ${column} IS NOT NULL`,
  ),
);

/** Returns the files and directories that the project's rows refer to, relative to the project directory. */
export async function listReferencedPaths(
  sql: SqlExecutor,
  projectId: string,
): Promise<string[]> {
  const [{paths}] = await sql.execute<{paths: string}>(
    `SELECT json_group_array(path) AS paths FROM (${PATH_QUERIES.join(' UNION ')})`,
    [projectId],
  );
  return JSON.parse(paths);
}
