import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

// Far below SQLITE_MAX_VARIABLE_NUMBER (32,766): binding one statement blocks the JavaScript thread.
const MAX_PARAMETER_COUNT = 8000;

/** Inserts with multi-row statements. `table` and `columns` are identifiers from code, never user text. */
export async function insertRows(
  sql: SqlExecutor,
  table: string,
  columns: readonly string[],
  rows: SqlValue[][],
  conflictClause = '',
): Promise<void> {
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;
  const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    const batch = rows.slice(start, start + rowsPerStatement);
    const placeholders = new Array(batch.length).fill(rowPlaceholder).join(',');
    await sql.execute(
      `INSERT INTO ${table} (${columns.join(',')}) VALUES ${placeholders} ${conflictClause}`,
      ([] as SqlValue[]).concat(...batch),
    );
  }
}
