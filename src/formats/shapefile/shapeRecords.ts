import {createDataView} from '@/models/createDataView';
import {UserError} from '@/models/UserError';
import type {FileService} from '@/services/FileService';

import type {InputFile} from '../import/InputFiles';
import {checkRecordSize} from '../import/limits';
import {
  INDEX_ENTRY_BYTE_COUNT,
  RECORD_HEADER_BYTE_COUNT,
  SHP_HEADER_BYTE_COUNT,
} from './fileLayout';

const SHAPE_TYPE_BYTE_COUNT = 4;
// About 16,000 vertices.
const MAX_SPAN_BYTE_COUNT = 262_144;

export function countIndexedRecords(shx: InputFile): number {
  const entriesByteCount = Math.max(0, shx.byteCount - SHP_HEADER_BYTE_COUNT);
  return Math.floor(entriesByteCount / INDEX_ENTRY_BYTE_COUNT);
}

/** Writes the index that a .shp without its .shx implies. Throws unless the records follow each other without gaps. */
export async function rebuildShapeIndex(
  files: FileService,
  shp: InputFile,
  path: string,
): Promise<InputFile> {
  await files.writeFile(path, new Uint8Array(SHP_HEADER_BYTE_COUNT));
  let offset = SHP_HEADER_BYTE_COUNT;
  let previousNumber: number | null = null;
  while (offset + RECORD_HEADER_BYTE_COUNT <= shp.byteCount) {
    const spanOffset = offset;
    const span = createDataView(
      await files.readRange(shp.path, spanOffset, MAX_SPAN_BYTE_COUNT),
    );
    const entries = new DataView(new ArrayBuffer(span.byteLength));
    let entryOffset = 0;
    while (offset - spanOffset + RECORD_HEADER_BYTE_COUNT <= span.byteLength) {
      const recordNumber = span.getUint32(offset - spanOffset);
      const wordCount = span.getUint32(offset - spanOffset + 4);
      if (previousNumber !== null && recordNumber !== previousNumber + 1) {
        throw new UserError('importing:errors.missingShx');
      }
      previousNumber = recordNumber;
      entries.setUint32(entryOffset, offset / 2);
      entries.setUint32(entryOffset + 4, wordCount);
      entryOffset += INDEX_ENTRY_BYTE_COUNT;
      offset += RECORD_HEADER_BYTE_COUNT + wordCount * 2;
    }
    await files.appendFile(
      path,
      new Uint8Array(entries.buffer, 0, entryOffset),
    );
  }
  return {name: shp.name, path, byteCount: await files.getByteCount(path)};
}

/** True if the record's own header gives the length that is left of the file. */
async function endsWithFile(
  files: FileService,
  shp: InputFile,
  offset: number,
): Promise<boolean> {
  const contentByteCount = shp.byteCount - offset - RECORD_HEADER_BYTE_COUNT;
  if (contentByteCount <= 0) {
    return false;
  }
  const header = await files.readRange(
    shp.path,
    offset,
    RECORD_HEADER_BYTE_COUNT,
  );
  return createDataView(header).getUint32(4) * 2 === contentByteCount;
}

/**
 * Returns the contents, from the shape type on, of between 1 and `maxCount` records. They are
 * located through the .shx, because an edited .shp has gaps and records out of order.
 */
export async function readShapeRecords(
  files: FileService,
  {shp, shx}: {shp: InputFile; shx: InputFile},
  startIndex: number,
  maxCount: number,
): Promise<Uint8Array[]> {
  const index = createDataView(
    await files.readRange(
      shx.path,
      SHP_HEADER_BYTE_COUNT + startIndex * INDEX_ENTRY_BYTE_COUNT,
      maxCount * INDEX_ENTRY_BYTE_COUNT,
    ),
  );
  const ranges: ({start: number; end: number} | null)[] = [];
  let spanStart = Infinity;
  let spanEnd = 0;
  for (let entry = 0; entry < maxCount; entry++) {
    const offset = index.getUint32(entry * INDEX_ENTRY_BYTE_COUNT) * 2;
    const byteCount = index.getUint32(entry * INDEX_ENTRY_BYTE_COUNT + 4) * 2;
    if (byteCount < SHAPE_TYPE_BYTE_COUNT) {
      ranges.push(null);
      continue;
    }
    const start = offset + RECORD_HEADER_BYTE_COUNT;
    const end = start + byteCount;
    // Some writers count the record header in the index's length, so the last record seems to overrun.
    const isComplete =
      end <= shp.byteCount || (await endsWithFile(files, shp, offset));
    if (offset < SHP_HEADER_BYTE_COUNT || !isComplete) {
      throw new UserError('importing:errors.truncated', {fileName: shp.name});
    }
    checkRecordSize(byteCount);
    if (
      spanEnd > 0 &&
      Math.max(spanEnd, end) - Math.min(spanStart, start) > MAX_SPAN_BYTE_COUNT
    ) {
      break;
    }
    spanStart = Math.min(spanStart, start);
    spanEnd = Math.max(spanEnd, end);
    ranges.push({start, end});
  }
  const nullShape = new Uint8Array(SHAPE_TYPE_BYTE_COUNT);
  const span =
    spanEnd > 0
      ? await files.readRange(shp.path, spanStart, spanEnd - spanStart)
      : nullShape;
  return ranges.map(range =>
    range
      ? span.subarray(range.start - spanStart, range.end - spanStart)
      : nullShape,
  );
}
