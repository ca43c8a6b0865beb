import pLimit from 'p-limit';

import type {Bounds} from '@/models/geometry';
import type {
  SqlConnection,
  SqlExecutor,
  SqlRow,
  SqlValue,
} from '@/services/SqliteService';

export interface DatabaseChange {
  table: string;
  /** Set for a change to features. */
  layerId?: string;
  /** The area whose drawing changed. Absent means the whole layer. */
  bounds?: Bounds;
}

export interface Transaction extends SqlExecutor {
  /** The ID under which this device's edits are versioned. */
  readonly deviceId: string;
  /** Subscribers receive the change after the commit. */
  reportChange(change: DatabaseChange): void;
}

type ChangeListener = (changes: DatabaseChange[]) => void;

/** Serialises reads and transactions on one connection, so a read never sees uncommitted rows. */
export class AppDatabase implements SqlExecutor {
  private readonly enqueue = pLimit(1);
  private readonly enqueueJob = pLimit(1);
  private readonly listeners = new Set<ChangeListener>();

  constructor(
    private readonly connection: SqlConnection,
    readonly deviceId: string,
  ) {}

  /** True while a query or transaction waits for the running one. */
  get hasWaitingOperations(): boolean {
    return this.enqueue.pendingCount > 0;
  }

  execute<Row = SqlRow>(
    statement: string,
    parameters?: SqlValue[],
  ): Promise<Row[]> {
    return this.enqueue(() =>
      this.connection.execute<Row>(statement, parameters),
    );
  }

  /** Runs `operation` atomically. Inside it use `transaction` only: awaiting `execute` would deadlock. */
  async write<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changes: DatabaseChange[] = [];
    const transaction: Transaction = {
      deviceId: this.deviceId,
      execute: (statement, parameters) =>
        this.connection.execute(statement, parameters),
      reportChange: change => changes.push(change),
    };
    const result = await this.enqueue(() =>
      runInTransaction(this.connection, () => operation(transaction)),
    );
    if (changes.length > 0) {
      this.listeners.forEach(listener => listener(changes));
    }
    return result;
  }

  /**
   * Runs one job at a time of those that change or copy rows and their files in several steps, such as a
   * purge, a merge or a backup. Reads and writes go on meanwhile. Starting a job inside another would deadlock.
   */
  runExclusiveJob<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.enqueueJob(job);
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.enqueue(() => this.connection.close());
  }
}

/** The caller must be the only user of `connection` until the returned promise settles. */
export async function runInTransaction<Result>(
  connection: SqlExecutor,
  operation: () => Promise<Result>,
  mode: 'IMMEDIATE' | 'DEFERRED' = 'IMMEDIATE',
): Promise<Result> {
  await connection.execute(`BEGIN ${mode}`);
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
