import type {SqlExecutor} from '@/services/SqliteService';

import {REPLICATED_TABLES} from './replicatedTables';

/** Returns the files and directories that the project's rows refer to, relative to the project directory. */
export async function listReferencedPaths(
  sql: SqlExecutor,
  projectId: string,
): Promise<string[]> {
  const paths = new Set<string>();
  for (const table of REPLICATED_TABLES) {
    if (table.listFilePaths) {
      const rows = await sql.execute<{id: string}>(
        `SELECT id FROM ${table.name} WHERE ${table.getProjectCondition('main')}`,
        [projectId],
      );
      const entities = await table.read(
        sql,
        rows.map(row => row.id),
      );
      entities.flatMap(table.listFilePaths).forEach(path => paths.add(path));
    }
  }
  return [...paths];
}
