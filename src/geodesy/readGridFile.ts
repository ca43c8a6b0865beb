import {UserError} from '@/models/UserError';
import type {FileService} from '@/services/FileService';

const MAX_FILE_SIZE_MB = 100;
const READ_BYTE_COUNT = 256 * 1024;

/** Reads a shift or geoid grid into memory, in pieces that do not block the JavaScript thread. */
export async function readGridFile(
  files: FileService,
  path: string,
): Promise<Uint8Array> {
  const byteCount = await files.getByteCount(path);
  if (byteCount > MAX_FILE_SIZE_MB * 1e6) {
    throw new UserError('coordinates:errors.gridTooLarge', {
      limit: MAX_FILE_SIZE_MB,
    });
  }
  const bytes = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount; offset += READ_BYTE_COUNT) {
    bytes.set(await files.readRange(path, offset, READ_BYTE_COUNT), offset);
  }
  return bytes;
}
