import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

import {selectRows} from './selectRows';

// Below SQLITE_MAX_VARIABLE_NUMBER (32,766), and few enough to prepare within one time slice.
const MAX_VALUE_COUNT = 16_000;

function hasOneValue(rows: SqlValue[][], columnIndex: number): boolean {
  const value = rows[0][columnIndex];
  const rowCount = rows.length;
  let rowIndex = 1;
  while (rowIndex < rowCount && rows[rowIndex][columnIndex] === value) {
    rowIndex++;
  }
  return rowIndex === rowCount;
}

/** Passing values is most of a statement's cost, so one that all rows share is passed once. */
function insertBatch(
  sql: SqlExecutor,
  table: string,
  columns: readonly string[],
  rows: SqlValue[][],
  conflictClause: string,
): Promise<unknown> {
  const allIndexes = columns.map((_, index) => index);
  // A query needs at least one column, so the first is never shared.
  const sharedIndexes = allIndexes.filter(
    index => index > 0 && hasOneValue(rows, index),
  );
  const ownIndexes = allIndexes.filter(index => !sharedIndexes.includes(index));
  const {query, parameters} = selectRows(rows, ownIndexes);
  const columnList = [...sharedIndexes, ...ownIndexes]
    .map(index => columns[index])
    .join(',');
  // Without a WHERE clause, SQLite would take the ON of `conflictClause` for that of a join.
  return sql.execute(
    `INSERT INTO ${table} (${columnList})
     SELECT ${'?,'.repeat(sharedIndexes.length)} * FROM (${query}) WHERE true ${conflictClause}`,
    sharedIndexes.map(index => rows[0][index]).concat(parameters),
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
  const rowsPerStatement = Math.floor(MAX_VALUE_COUNT / columns.length);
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
