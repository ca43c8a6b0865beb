import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

const WRITING_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\b/;

/**
 * Lets `operation` prepare its next rows while SQLite's thread stores the previous ones: a write resolves,
 * without rows, as soon as it has started. Its failure rejects the next statement or this function, so no
 * statement runs after a failed one. `sql` must be in a transaction, and `operation` must await each statement.
 */
export async function pipelineWrites<Sql extends SqlExecutor, Result>(
  sql: Sql,
  operation: (pipelinedSql: Sql) => Promise<Result>,
): Promise<Result> {
  let lastWrite: Promise<unknown> = Promise.resolve();
  let lastWriteSettled: Promise<unknown> = lastWrite;

  async function execute<Row>(
    statement: string,
    parameters?: SqlValue[],
  ): Promise<Row[]> {
    await lastWrite;
    if (!WRITING_STATEMENT.test(statement)) {
      return sql.execute(statement, parameters);
    }
    lastWrite = sql.execute(statement, parameters);
    // Attaching a handler at once keeps a failure from being reported as an unhandled rejection.
    lastWriteSettled = Promise.allSettled([lastWrite]);
    return [];
  }

  try {
    const result = await operation({...sql, execute});
    await lastWrite;
    return result;
  } finally {
    await lastWriteSettled;
  }
}
