import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import type {QueryResultRow, SQLiteValue} from 'react-native-nitro-sqlite';
import {open} from 'react-native-nitro-sqlite';

import {getBaseName, getParentDirectory} from '@/models/filePath';
import type {
  SqlConnection,
  SqliteService,
  SqlValue,
} from '@/services/SqliteService';

// nitro-sqlite binds a whole ArrayBuffer, so a view of part of one is copied first.
function toNativeValue(value: SqlValue): SQLiteValue {
  if (!(value instanceof Uint8Array)) {
    return value;
  }
  const isWholeBuffer = value.byteLength === value.buffer.byteLength;
  return (isWholeBuffer ? value : new Uint8Array(value)).buffer as ArrayBuffer;
}

function wrapBlobs(row: Record<string, SQLiteValue | Uint8Array>): unknown {
  for (const column in row) {
    const value = row[column];
    if (value instanceof ArrayBuffer) {
      row[column] = new Uint8Array(value);
    }
  }
  return row;
}

async function openConnection(path: string): Promise<SqlConnection> {
  const database = open({
    name: getBaseName(path),
    location: getParentDirectory(path).slice(DocumentDirectoryPath.length + 1),
  });
  // Android has no temporary directory in which SQLite could spill a large sort.
  database.execute('PRAGMA temp_store = MEMORY');
  // close() throws while a statement is queued, and statements finish in order.
  let lastStatement: Promise<unknown> = Promise.resolve();
  return {
    async execute<Row>(statement: string, parameters: SqlValue[] = []) {
      const result = database.executeAsync<QueryResultRow>(
        statement,
        parameters.map(toNativeValue),
      );
      lastStatement = result;
      return (await result).rows._array.map(wrapBlobs) as Row[];
    },
    async close() {
      await Promise.allSettled([lastStatement]);
      database.close();
    },
  };
}

export function createSqliteService(): SqliteService {
  return {open: openConnection};
}
