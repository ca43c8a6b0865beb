export type SqlValue = string | number | null | Uint8Array;

export type SqlRow = Record<string, SqlValue>;

export interface SqlExecutor {
  /** Runs exactly one statement. `Row` is the caller's description of the selected columns. */
  execute<Row = SqlRow>(
    statement: string,
    parameters?: SqlValue[],
  ): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface SqliteService {
  /**
   * Opens or creates a database. `path` is absolute and inside the documents directory.
   * Two open databases cannot have the same file name, even in different directories.
   */
  open(path: string): Promise<SqlConnection>;
}
