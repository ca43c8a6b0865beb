import {sumByteCounts} from '@/models/sumByteCounts';
import {isStorageFullError, UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import type {FileService} from '@/services/FileService';
import type {ZipEntry} from '@/services/ZipService';

type ZipServices = Pick<StorageContext['services'], 'files' | 'zip'>;

const MAX_ENTRY_COUNT = 100_000;
const MAX_EXPANSION_RATIO = 500;
// A small archive may expand by any ratio: a DBF of blank cells does.
const EXPANSION_CHECK_BYTE_COUNT = 100_000_000;
const ESCAPING_PATH = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;

export interface ExtractedFile {
  /** Relative to the archive's root, with `/` separators. */
  name: string;
  path: string;
  byteCount: number;
}

function translateZipError(error: unknown): unknown {
  return isStorageFullError(error)
    ? error
    : new UserError('importing:errors.damagedZip', {}, {cause: error});
}

/** Throws `UserError` if the file is not a readable zip. */
export async function listZipEntries(
  {zip}: ZipServices,
  zipPath: string,
): Promise<ZipEntry[]> {
  try {
    return await zip.listEntries(zipPath);
  } catch (error) {
    throw translateZipError(error);
  }
}

async function checkEntries(
  files: FileService,
  zipPath: string,
  entries: ZipEntry[],
): Promise<void> {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new UserError('importing:limits.entryCount', {
      limit: MAX_ENTRY_COUNT,
    });
  }
  if (entries.some(entry => ESCAPING_PATH.test(entry.path))) {
    throw new UserError('importing:errors.damagedZip');
  }
  const byteCount = sumByteCounts(entries);
  if (
    byteCount > EXPANSION_CHECK_BYTE_COUNT &&
    byteCount > MAX_EXPANSION_RATIO * (await files.getByteCount(zipPath))
  ) {
    throw new UserError('importing:limits.expansionRatio', {
      limit: MAX_EXPANSION_RATIO,
    });
  }
  if (byteCount > (await files.getFreeByteCount())) {
    throw new UserError('common:errors.storageFull');
  }
}

async function listFilesRecursively(
  files: FileService,
  directory: string,
  namePrefix = '',
): Promise<ExtractedFile[]> {
  let found: ExtractedFile[] = [];
  for (const entry of await files.listDirectory(directory)) {
    // Some Windows tools write backslashes, which extract as part of a file's name.
    const name = namePrefix + entry.name.replaceAll('\\', '/');
    if (entry.isDirectory) {
      found = found.concat(
        await listFilesRecursively(files, entry.path, `${name}/`),
      );
    } else {
      found.push({name, path: entry.path, byteCount: entry.byteCount});
    }
  }
  return found;
}

/**
 * Extracts into `outputDirectory`, which must be new or empty, and returns the files in the
 * archive's order. After a failure the directory is removed.
 */
export async function extractZip(
  services: ZipServices,
  zipPath: string,
  outputDirectory: string,
): Promise<ExtractedFile[]> {
  const {files, zip} = services;
  const entries = await listZipEntries(services, zipPath);
  await checkEntries(files, zipPath, entries);
  try {
    await files.makeDirectory(outputDirectory);
    await zip.extract(zipPath, outputDirectory);
    const extracted = await listFilesRecursively(files, outputDirectory);
    // The sizes differ when the archive declares false ones, or one entry overwrote another.
    if (sumByteCounts(extracted) !== sumByteCounts(entries)) {
      throw new Error(
        `Extracted sizes differ from those declared in ${zipPath}`,
      );
    }
    const indexes = new Map(entries.map((entry, index) => [entry.path, index]));
    const getIndex = (file: ExtractedFile) =>
      indexes.get(file.name) ?? entries.length;
    return extracted.sort(
      (first, second) => getIndex(first) - getIndex(second),
    );
  } catch (error) {
    await files.remove(outputDirectory);
    throw translateZipError(error);
  }
}
