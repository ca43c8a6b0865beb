import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

const WRITING_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\b/;
// Storing one batch of features takes up to this many statements.
const MAX_QUEUED_WRITE_COUNT = 4;

/**
 * Lets `operation` prepare its next rows while SQLite's thread stores the previous ones: a write resolves,
 * without rows, as soon as it is queued. Its failure rejects a later statement or this function, and no
 * statement runs after a failed one. `sql` must be in a transaction, and `operation` must await each statement.
 */
export async function pipelineWrites<Sql extends SqlExecutor, Result>(
  sql: Sql,
  operation: (pipelinedSql: Sql) => Promise<Result>,
): Promise<Result> {
  const queuedWrites: Promise<unknown>[] = [];
  let lastWrite: Promise<unknown> = Promise.resolve();
  let lastWriteSettled: Promise<unknown> = lastWrite;

  async function execute<Row>(
    statement: string,
    parameters?: SqlValue[],
  ): Promise<Row[]> {
    if (!WRITING_STATEMENT.test(statement)) {
      await lastWrite;
      return sql.execute(statement, parameters);
    }
    lastWrite = lastWrite.then(() => sql.execute(statement, parameters));
    // Attaching a handler at once keeps a failure from being reported as an unhandled rejection.
    lastWriteSettled = Promise.allSettled([lastWrite]);
    if (queuedWrites.push(lastWrite) > MAX_QUEUED_WRITE_COUNT) {
      await queuedWrites.shift();
    }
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
