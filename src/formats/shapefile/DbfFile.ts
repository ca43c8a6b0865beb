import {createDataView} from '@/models/createDataView';
import {UserError} from '@/models/UserError';
import type {FileService} from '@/services/FileService';

import type {InputFile} from '../import/InputFiles';
import {decodeBinaryString} from '../text/encodings';
import {DBF_HEADER_TERMINATOR} from './fileLayout';

const HEADER_BYTE_COUNT = 32;
const DESCRIPTOR_BYTE_COUNT = 32;
const NAME_BYTE_COUNT = 11;
const MAX_BLOCK_BYTE_COUNT = 262_144;

export interface DbfColumn {
  nameBytes: Uint8Array;
  /** The dBASE type letter. */
  type: string;
  /** From the start of the row. */
  offset: number;
  byteCount: number;
  decimalCount: number;
}

/** Consecutive rows, as bytes and as a string of one character per byte. */
export interface DbfBlock {
  bytes: Uint8Array;
  binaryText: string;
}

export interface DbfFile {
  columns: DbfColumn[];
  rowCount: number;
  rowByteCount: number;
  /** How many rows to ask `readBlock` for at most. */
  maxBlockRowCount: number;
  languageDriverId: number;
  readBlock(startIndex: number, rowCount: number): Promise<DbfBlock>;
}

export function cutAtZeroByte(bytes: Uint8Array): Uint8Array {
  const end = bytes.indexOf(0);
  return end < 0 ? bytes : bytes.subarray(0, end);
}

function parseColumns(header: Uint8Array, rowByteCount: number): DbfColumn[] {
  const descriptors: Uint8Array[] = [];
  for (
    let start = HEADER_BYTE_COUNT;
    start + DESCRIPTOR_BYTE_COUNT <= header.length &&
    header[start] !== DBF_HEADER_TERMINATOR;
    start += DESCRIPTOR_BYTE_COUNT
  ) {
    descriptors.push(header.subarray(start, start + DESCRIPTOR_BYTE_COUNT));
  }
  const getType = (descriptor: Uint8Array) =>
    String.fromCharCode(descriptor[11]).toUpperCase();
  // Clipper keeps the high byte of a text column's width in its decimal count.
  const getLongWidth = (descriptor: Uint8Array) =>
    descriptor[16] + (getType(descriptor) === 'C' ? descriptor[17] * 256 : 0);
  const hasLongWidths =
    descriptors.reduce(
      (total, descriptor) => total + getLongWidth(descriptor),
      1,
    ) === rowByteCount;
  let offset = 1;
  return descriptors.map(descriptor => {
    const column = {
      nameBytes: cutAtZeroByte(descriptor.subarray(0, NAME_BYTE_COUNT)),
      type: getType(descriptor),
      offset,
      byteCount: hasLongWidths ? getLongWidth(descriptor) : descriptor[16],
      decimalCount: descriptor[17],
    };
    offset += column.byteCount;
    return column;
  });
}

/** shpjs's own DBF reader returns deleted rows, and on Hermes decodes only UTF-8. */
export async function openDbfFile(
  files: FileService,
  file: InputFile,
): Promise<DbfFile> {
  const truncationError = new UserError('importing:errors.truncated', {
    fileName: file.name,
  });
  if (file.byteCount < HEADER_BYTE_COUNT) {
    throw truncationError;
  }
  const view = createDataView(
    await files.readRange(file.path, 0, HEADER_BYTE_COUNT),
  );
  const rowCount = view.getUint32(4, true);
  const rowsOffset = view.getUint16(8, true);
  const rowByteCount = view.getUint16(10, true);
  const columns = parseColumns(
    await files.readRange(file.path, 0, rowsOffset),
    rowByteCount,
  );
  if (
    rowsOffset < HEADER_BYTE_COUNT ||
    rowsOffset + rowCount * rowByteCount > file.byteCount ||
    columns.some(column => column.offset + column.byteCount > rowByteCount)
  ) {
    throw truncationError;
  }
  return {
    columns,
    rowCount,
    rowByteCount,
    maxBlockRowCount: Math.floor(
      MAX_BLOCK_BYTE_COUNT / Math.max(1, rowByteCount),
    ),
    languageDriverId: view.getUint8(29),
    async readBlock(startIndex, blockRowCount) {
      const bytes = await files.readRange(
        file.path,
        rowsOffset + startIndex * rowByteCount,
        Math.min(blockRowCount, rowCount - startIndex) * rowByteCount,
      );
      return {bytes, binaryText: decodeBinaryString(bytes)};
    },
  };
}
