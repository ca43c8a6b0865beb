import {readFileSync} from 'node:fs';

import Papa from 'papaparse';

type CsvRow = Record<string, string | number | null>;

/** Returns the rows by heading, read by a parser that shares no code with the writer. */
export function readExportedCsv(path: string): CsvRow[] {
  const options = {header: true, dynamicTyping: true, skipEmptyLines: true};
  return Papa.parse<CsvRow>(readFileSync(path, 'utf8'), options).data;
}
