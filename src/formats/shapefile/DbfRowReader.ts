import type {FieldValues} from '../import/FieldList';
import {FieldList} from '../import/FieldList';
import type {ReaderOptions} from '../import/ImportSource';
import {NON_ASCII_PATTERN} from '../text/encodings';
import {UndecodableTextError} from '../text/UndecodableTextError';
import type {DbfColumn, DbfFile} from './DbfFile';
import {
  decodeCellBytes,
  getColumnType,
  isDeletedRow,
  readCellValue,
} from './dbfValues';

export class DbfRowReader {
  readonly fieldList = new FieldList();
  private readonly columns: DbfColumn[] = [];
  private hasWholeCharacters = false;
  private firstCutCell: Uint8Array | null = null;

  constructor(
    readonly dbf: DbfFile,
    readonly encoding: string,
    private readonly shpPath: string,
    private readonly options: ReaderOptions,
  ) {
    for (const column of dbf.columns) {
      const name = this.decodeCell(column.nameBytes).trim();
      const type = getColumnType(column);
      if (type) {
        this.fieldList.add(name, type);
        this.columns.push(column);
      } else {
        options.reportProblem('binaryValue', name);
      }
    }
  }

  /** A deleted row is null. */
  async readRows(
    startIndex: number,
    rowCount: number,
  ): Promise<(FieldValues | null)[]> {
    const {dbf, columns, decodeCell} = this;
    const {slicer} = this.options;
    const block = await dbf.readBlock(startIndex, rowCount);
    const rows: (FieldValues | null)[] = [];
    for (let index = 0; index < rowCount; index++) {
      const offset = index * dbf.rowByteCount;
      rows.push(
        isDeletedRow(block, offset)
          ? null
          : columns.map(column =>
              readCellValue(block, offset, column, decodeCell),
            ),
      );
      if (slicer.isSliceOver()) {
        await slicer.yieldToEventLoop();
      }
    }
    // Cut characters without a single whole one mean that the encoding is wrong.
    if (
      startIndex + rowCount === dbf.rowCount &&
      this.firstCutCell &&
      !this.hasWholeCharacters
    ) {
      throw new UndecodableTextError(
        this.shpPath,
        this.encoding,
        this.firstCutCell,
      );
    }
    return rows;
  }

  private readonly decodeCell = (bytes: Uint8Array): string => {
    let text = decodeCellBytes(bytes, this.encoding, false);
    if (text === null) {
      this.firstCutCell ??= bytes;
      text = decodeCellBytes(bytes, this.encoding, true);
    }
    if (text === null) {
      throw new UndecodableTextError(this.shpPath, this.encoding, bytes);
    }
    this.hasWholeCharacters ||= NON_ASCII_PATTERN.test(text);
    return text;
  };
}
