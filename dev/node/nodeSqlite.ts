import {basename} from 'node:path';

import Database from 'libsql';

import type {
  SqlConnection,
  SqliteService,
  SqlValue,
} from '@/services/SqliteService';

import type {NodeStorage} from './NodeStorage';

// nitro-sqlite is compiled without the math functions, full-text search and R*Tree.
const UNAVAILABLE_FEATURE =
  /\b(a?(sin|cos|tan)h?|atan2|ceil(ing)?|degrees|exp|floor|ln|log(2|10)?|mod|pi|pow(er)?|radians|sqrt|trunc)\s*\(|\busing\s+(fts\d|rtree)/i;
const QUOTED_TEXT = /'[^']*'|"[^"]*"/g;
const GROWING_STATEMENT = /^\s*(INSERT|UPDATE|REPLACE|CREATE|VACUUM)\b/i;

function assertRunsOnDevice(statement: string): void {
  const code = statement.replace(QUOTED_TEXT, '');
  if (/;\s*\S/.test(code) && !/^\s*CREATE TRIGGER/i.test(code)) {
    throw new Error(
      `nitro-sqlite runs only the first statement of: ${statement}`,
    );
  }
  const unavailableFeature = UNAVAILABLE_FEATURE.exec(code);
  if (unavailableFeature) {
    throw new Error(`nitro-sqlite does not include ${unavailableFeature[0]}`);
  }
}

// nitro-sqlite binds whole numbers as integers; libsql does so only for a BigInt.
function toLibsqlValue(value: SqlValue | undefined): SqlValue | bigint {
  if (value === undefined || typeof value === 'boolean') {
    throw new TypeError(
      `An SQL parameter must be a SqlValue, received ${value}`,
    );
  }
  return Number.isSafeInteger(value) ? BigInt(value as number) : value;
}

function wrapBlobs(row: unknown): unknown {
  const columns = row as Record<string, unknown>;
  for (const column in columns) {
    const value = columns[column];
    if (typeof value === 'object' && value !== null) {
      columns[column] = new Uint8Array(value as ArrayBuffer);
    }
  }
  return row;
}

/** Real SQLite on real files, restricted to what nitro-sqlite accepts. */
export function createNodeSqlite(storage: NodeStorage): SqliteService {
  const openNames = new Set<string>();

  async function openConnection(path: string): Promise<SqlConnection> {
    const name = basename(path);
    if (
      !storage
        .resolveReadable(path)
        .startsWith(`${storage.documentsDirectory}/`)
    ) {
      throw new Error(
        `nitro-sqlite opens only files in the documents directory, received ${path}`,
      );
    }
    if (openNames.has(name)) {
      throw new Error(`Database ${name} is already open`);
    }
    const database = new Database(path);
    database.exec('PRAGMA foreign_keys = OFF');
    database.exec('PRAGMA temp_store = MEMORY');
    openNames.add(name);
    let isOpen = true;
    return {
      async execute<Row>(statement: string, parameters: SqlValue[] = []) {
        if (!isOpen) {
          throw new Error(`Database ${name} is not open`);
        }
        assertRunsOnDevice(statement);
        if (storage.isDiskFull && GROWING_STATEMENT.test(statement)) {
          throw new Error('SQLITE_FULL: database or disk is full');
        }
        return database
          .prepare(statement)
          .all(parameters.map(toLibsqlValue))
          .map(wrapBlobs) as Row[];
      },
      async close() {
        isOpen = false;
        openNames.delete(name);
        // libsql keeps the file open until its statements are garbage-collected, so do what
        // sqlite3_close does. Each step fails harmlessly without a transaction or a valid file.
        await Promise.allSettled(
          ['ROLLBACK', 'PRAGMA wal_checkpoint(TRUNCATE)'].map(async statement =>
            database.exec(statement),
          ),
        );
        database.close();
      },
    };
  }

  return {open: openConnection};
}
