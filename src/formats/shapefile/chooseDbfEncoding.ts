import type {ReaderOptions} from '../import/ImportSource';
import {NON_ASCII_PATTERN, UTF_8} from '../text/encodings';
import {UndecodableTextError} from '../text/UndecodableTextError';
import type {DbfFile} from './DbfFile';
import {
  decodeCellBytes,
  getColumnType,
  isDeletedRow,
  readCellText,
} from './dbfValues';
import {findLanguageDriverEncoding} from './languageDrivers';

const SAMPLE_BLOCK_COUNT = 4;

/** Returns the bytes of a cell that shows that the text is not UTF-8, or null if it is. */
async function findNonUtf8Cell(
  dbf: DbfFile,
  {isSample, slicer}: ReaderOptions,
): Promise<Uint8Array | null> {
  const textColumns = dbf.columns.filter(
    column => getColumnType(column) === 'text',
  );
  const rowCount = isSample
    ? Math.min(dbf.rowCount, SAMPLE_BLOCK_COUNT * dbf.maxBlockRowCount)
    : dbf.rowCount;
  const found: {invalid?: Uint8Array; cut?: Uint8Array; hasValid?: boolean} =
    {};
  const inspectCell = (bytes: Uint8Array) => {
    const text = decodeCellBytes(bytes, UTF_8, true);
    if (text === null) {
      found.invalid ??= bytes;
    } else if (NON_ASCII_PATTERN.test(text)) {
      found.hasValid = true;
    } else if (decodeCellBytes(bytes, UTF_8, false) === null) {
      found.cut ??= bytes;
    }
    return '';
  };
  dbf.columns.forEach(column => inspectCell(column.nameBytes));
  for (
    let start = 0;
    start < rowCount && !found.invalid;
    start += dbf.maxBlockRowCount
  ) {
    const block = await dbf.readBlock(start, dbf.maxBlockRowCount);
    for (
      let offset = 0;
      offset < block.bytes.length;
      offset += dbf.rowByteCount
    ) {
      if (!isDeletedRow(block, offset)) {
        textColumns.forEach(column =>
          readCellText(block, offset + column.offset, column, inspectCell),
        );
      }
      if (slicer.isSliceOver()) {
        await slicer.yieldToEventLoop();
      }
    }
  }
  // Latin-1 "café" also looks like UTF-8 cut inside a character, so a cut counts only beside whole ones.
  return found.invalid ?? (found.hasValid ? null : (found.cut ?? null));
}

/** For a DBF without a .cpg: UTF-8 if the text is valid UTF-8, else what the language driver byte names. */
export async function chooseDbfEncoding(
  dbf: DbfFile,
  shpPath: string,
  options: ReaderOptions,
): Promise<string> {
  const nonUtf8Cell = await findNonUtf8Cell(dbf, options);
  if (!nonUtf8Cell) {
    return UTF_8;
  }
  const encoding = findLanguageDriverEncoding(dbf.languageDriverId);
  if (!encoding) {
    throw new UndecodableTextError(shpPath, UTF_8, nonUtf8Cell);
  }
  return encoding;
}
