import type {AttributeValue} from '@/models/attributeSchema';
import {clamp} from '@/models/clamp';
import {UserError} from '@/models/UserError';

import type {ExportColumn, ExportFeature} from '../export/ExportFormat';
import type {OutputFile} from '../export/OutputFile';
import {encodeUtf8} from '../export/OutputFile';
import {UniqueNames} from '../export/UniqueNames';
import {countUtf8Bytes, truncateUtf8} from '../utf8Length';
import {DBF_HEADER_TERMINATOR} from './fileLayout';
import {MAX_FILE_BYTE_COUNT} from './ShpWriter';

export const MAX_COLUMN_COUNT = 255;
export const MAX_TEXT_BYTE_COUNT = 254;
const MAX_NAME_BYTE_COUNT = 10;
const BLOCK_BYTE_COUNT = 32;
const DBASE_III = 0x03;
const END_OF_FILE = 0x1a;
/** Readers take up to 9 digits as a 32-bit integer. */
const MIN_INTEGER_WIDTH = 9;
const DECIMAL_WIDTH = 24;
const DECIMAL_PLACE_COUNT = 15;

interface DbfLayout {
  typeLetter: string;
  width: number;
  decimalCount?: number;
  /** Returns text of exactly `width` bytes. */
  formatValue(value: AttributeValue): string;
}

function formatText(text: string, width: number): string {
  const byteCount = countUtf8Bytes(text);
  return byteCount > width
    ? formatText(truncateUtf8(text, width), width)
    : text + ' '.repeat(width - byteCount);
}

function formatNumber(value: AttributeValue, width: number): string {
  const text = String(value);
  return (text.length > width ? Number(value).toExponential() : text).padStart(
    width,
  );
}

function chooseLayout({type, maxByteCount}: ExportColumn): DbfLayout {
  switch (type) {
    case 'integer': {
      const width = Math.max(maxByteCount, MIN_INTEGER_WIDTH);
      return {
        typeLetter: 'N',
        width,
        formatValue: value => formatNumber(value, width),
      };
    }
    case 'decimal':
      return {
        typeLetter: 'N',
        width: DECIMAL_WIDTH,
        decimalCount: DECIMAL_PLACE_COUNT,
        formatValue: value => formatNumber(value, DECIMAL_WIDTH),
      };
    case 'date':
      return {
        typeLetter: 'D',
        width: 8,
        formatValue: value => formatText(String(value).replaceAll('-', ''), 8),
      };
    case 'boolean':
      return {
        typeLetter: 'L',
        width: 1,
        formatValue: value => (value ? 'T' : 'F'),
      };
    case 'text': {
      const width = clamp(maxByteCount, 1, MAX_TEXT_BYTE_COUNT);
      return {
        typeLetter: 'C',
        width,
        formatValue: value => formatText(String(value), width),
      };
    }
  }
}

/** Cuts names to 10 bytes on a character boundary. A name that fits is never displaced by a cut one. */
export function listDbfNames(columns: ExportColumn[]): string[] {
  const uniqueNames = new UniqueNames({maxByteCount: MAX_NAME_BYTE_COUNT});
  const names = columns.map(({name}) => name.replace(/\p{Cc}/gu, '_') || '_');
  const fittingNames = names.map(name =>
    countUtf8Bytes(name) <= MAX_NAME_BYTE_COUNT
      ? uniqueNames.claim(name)
      : null,
  );
  return names.map(
    (name, index) => fittingNames[index] ?? uniqueNames.claim(name),
  );
}

/** Writes a dBASE III table in UTF-8. A missing value is blank. */
export class DbfWriter {
  private readonly layouts: DbfLayout[];
  private readonly recordByteCount: number;
  private recordCount = 0;

  constructor(
    private readonly file: OutputFile,
    private readonly columns: ExportColumn[],
  ) {
    this.layouts = columns.map(chooseLayout);
    this.recordByteCount = this.layouts.reduce(
      (total, {width}) => total + width,
      1,
    );
  }

  begin(): Promise<void> {
    return this.file.write(this.encodeHeader());
  }

  async writeRecords(features: ExportFeature[]): Promise<void> {
    const {columns, layouts} = this;
    this.recordCount += features.length;
    if (this.recordCount * this.recordByteCount > MAX_FILE_BYTE_COUNT) {
      throw new UserError('exporting:errors.shapefileTooLarge');
    }
    const blanks = layouts.map(({width}) => ' '.repeat(width));
    let text = '';
    for (const feature of features) {
      // A space marks the record as not deleted.
      text += ' ';
      for (let index = 0; index < columns.length; index++) {
        const value = columns[index].getValue(feature);
        text +=
          value === undefined
            ? blanks[index]
            : layouts[index].formatValue(value);
      }
    }
    await this.file.write(encodeUtf8(text));
  }

  async finish(): Promise<void> {
    await this.file.write(Uint8Array.of(END_OF_FILE));
    await this.file.overwriteHeader(this.encodeHeader());
  }

  private encodeHeader(): Uint8Array {
    const bytes = new Uint8Array(
      BLOCK_BYTE_COUNT * (this.columns.length + 1) + 1,
    );
    const view = new DataView(bytes.buffer);
    const today = new Date();
    bytes.set([
      DBASE_III,
      today.getFullYear() - 1900,
      today.getMonth() + 1,
      today.getDate(),
    ]);
    view.setUint32(4, this.recordCount, true);
    view.setUint16(8, bytes.length, true);
    view.setUint16(10, this.recordByteCount, true);
    listDbfNames(this.columns).forEach((name, index) => {
      const offset = BLOCK_BYTE_COUNT * (index + 1);
      const {typeLetter, width, decimalCount = 0} = this.layouts[index];
      bytes.set(encodeUtf8(name), offset);
      bytes.set(
        [typeLetter.charCodeAt(0), 0, 0, 0, 0, width, decimalCount],
        offset + 11,
      );
    });
    bytes[bytes.length - 1] = DBF_HEADER_TERMINATOR;
    return bytes;
  }
}
