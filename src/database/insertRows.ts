import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

// Far below SQLITE_MAX_VARIABLE_NUMBER (32,766): binding one statement blocks the JavaScript thread.
const MAX_PARAMETER_COUNT = 8000;

function hasOneValue(rows: SqlValue[][], columnIndex: number): boolean {
  const value = rows[0][columnIndex];
  let rowIndex = 1;
  while (rowIndex < rows.length && rows[rowIndex][columnIndex] === value) {
    rowIndex++;
  }
  return rowIndex === rows.length;
}

function formatPlaceholders(count: number, placeholder = '?'): string {
  return new Array(count).fill(placeholder).join(',');
}

/** Parameters are most of a statement's cost, so a value that all rows share is bound once. */
function insertBatch(
  sql: SqlExecutor,
  table: string,
  columns: readonly string[],
  rows: SqlValue[][],
  conflictClause: string,
): Promise<unknown> {
  const allIndexes = columns.map((_, index) => index);
  // VALUES needs at least one column, so the first is never shared.
  const sharedIndexes = allIndexes.filter(
    index => index > 0 && hasOneValue(rows, index),
  );
  const ownIndexes = allIndexes.filter(index => !sharedIndexes.includes(index));
  const parameters = sharedIndexes.map(index => rows[0][index]);
  for (const row of rows) {
    for (let position = 0; position < ownIndexes.length; position++) {
      parameters.push(row[ownIndexes[position]]);
    }
  }
  const columnList = [...sharedIndexes, ...ownIndexes]
    .map(index => columns[index])
    .join(',');
  const values = formatPlaceholders(
    rows.length,
    `(${formatPlaceholders(ownIndexes.length)})`,
  );
  // Without a WHERE clause, SQLite would take the ON of `conflictClause` for that of a join.
  return sql.execute(
    `INSERT INTO ${table} (${columnList})
     SELECT ${'?,'.repeat(sharedIndexes.length)} * FROM (VALUES ${values}) WHERE true ${conflictClause}`,
    parameters,
  );
}

/** Inserts with multi-row statements. `table` and `columns` are identifiers from code, never user text. */
export async function insertRows(
  sql: SqlExecutor,
  table: string,
  columns: readonly string[],
  rows: SqlValue[][],
  conflictClause = '',
): Promise<void> {
  const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    await insertBatch(
      sql,
      table,
      columns,
      rows.slice(start, start + rowsPerStatement),
      conflictClause,
    );
  }
}
