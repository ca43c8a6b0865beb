import type {SqlValue} from '@/services/SqliteService';

// JSON.stringify escapes half a surrogate pair like this, and SQLite would decode it to invalid UTF-8.
const ESCAPED_SURROGATE_PREFIX = '\\ud';

interface RowQuery {
  query: string;
  parameters: SqlValue[];
}

function formatList(count: number, item: string): string {
  return new Array(count).fill(item).join(',');
}

function selectBoundRows(
  rows: SqlValue[][],
  columnIndexes: number[],
): RowQuery {
  const parameters: SqlValue[] = [];
  for (const row of rows) {
    for (let position = 0; position < columnIndexes.length; position++) {
      parameters.push(row[columnIndexes[position]]);
    }
  }
  const rowPlaceholder = `(${formatList(columnIndexes.length, '?')})`;
  return {
    query: `VALUES ${formatList(rows.length, rowPlaceholder)}`,
    parameters,
  };
}

/** Returns null unless every row has a blob with content in that column. */
function joinBlobs(rows: SqlValue[][], columnIndex: number): Uint8Array | null {
  let byteCount = 0;
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const value = rows[rowIndex][columnIndex];
    if (!(value instanceof Uint8Array) || value.length === 0) {
      return null;
    }
    byteCount += value.length;
  }
  const joined = new Uint8Array(byteCount);
  for (let rowIndex = 0, offset = 0; rowIndex < rows.length; rowIndex++) {
    const blob = rows[rowIndex][columnIndex] as Uint8Array;
    joined.set(blob, offset);
    offset += blob.length;
  }
  return joined;
}

/** Adds one item to each of `jsonRows`. Returns false if JSON cannot carry one of the values exactly. */
function appendValues(
  jsonRows: unknown[][],
  rows: SqlValue[][],
  columnIndex: number,
): boolean {
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const value = rows[rowIndex][columnIndex];
    // SQLite does not round every decimal text to the nearest double.
    if (
      typeof value !== 'string' &&
      value !== null &&
      !Number.isSafeInteger(value)
    ) {
      return false;
    }
    jsonRows[rowIndex].push(value);
  }
  return true;
}

/** Adds two items to each of `jsonRows`: the arguments with which `substr` finds its blob among the joined ones. */
function appendBlobRanges(
  jsonRows: unknown[][],
  rows: SqlValue[][],
  columnIndex: number,
): void {
  for (let rowIndex = 0, start = 1; rowIndex < rows.length; rowIndex++) {
    const {length} = rows[rowIndex][columnIndex] as Uint8Array;
    jsonRows[rowIndex].push(start, length);
    start += length;
  }
}

/** Passes all rows as one JSON text, and all blobs of a column as one blob. */
function selectPackedRows(
  rows: SqlValue[][],
  columnIndexes: number[],
): RowQuery | null {
  const jsonRows = rows.map((): unknown[] => []);
  const expressions: string[] = [];
  const blobs: Uint8Array[] = [];
  const selectItem = (index: number) => `items ->> '$[${index}]'`;
  for (const columnIndex of columnIndexes) {
    const itemIndex = jsonRows[0].length;
    const blob = joinBlobs(rows, columnIndex);
    if (blob) {
      appendBlobRanges(jsonRows, rows, columnIndex);
      blobs.push(blob);
      expressions.push(
        `substr(?, ${selectItem(itemIndex)}, ${selectItem(itemIndex + 1)})`,
      );
    } else if (appendValues(jsonRows, rows, columnIndex)) {
      expressions.push(selectItem(itemIndex));
    } else {
      return null;
    }
  }
  const json = JSON.stringify(jsonRows);
  // The OFFSET keeps SQLite from flattening the subquery, which would parse a row again for each column.
  return json.includes(ESCAPED_SURROGATE_PREFIX)
    ? null
    : {
        query: `SELECT ${expressions.join(',')} FROM (SELECT jsonb(value) AS items FROM json_each(?) LIMIT -1 OFFSET 0)`,
        parameters: [...blobs, json],
      };
}

/**
 * Returns a query whose result is those columns of `rows`, which must not be empty. Each parameter costs a
 * native conversion and a part of the compiled statement, so rows are packed wherever that is exact.
 */
export function selectRows(
  rows: SqlValue[][],
  columnIndexes: number[],
): RowQuery {
  return (
    selectPackedRows(rows, columnIndexes) ??
    selectBoundRows(rows, columnIndexes)
  );
}
