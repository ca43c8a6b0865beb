import {chooseZipMethod} from '@/formats/chooseZipMethod';
import {sanitizeFileName} from '@/formats/sanitizeFileName';
import type {TaskOptions} from '@/models/task';
import {scaleProgress, throwIfCancelled} from '@/models/task';
import {UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import {
  createShareDirectory,
  createTemporaryDirectory,
} from '@/runtime/storagePaths';
import type {FileService} from '@/services/FileService';

import type {TreeFile} from './fileTrees';
import {listTreeFiles} from './fileTrees';
import type {Manifest} from './manifest';
import {ARCHIVE_EXTENSION, FORMAT_VERSION, MANIFEST_NAME} from './manifest';

interface ArchiveRequest extends Pick<Manifest, 'kind' | 'logins'> {
  name: string;
  /** About how much `stageContent` writes. */
  byteCount: number;
  stageContent: (directory: string, options: TaskOptions) => Promise<void>;
}

async function writeManifest(
  files: FileService,
  directory: string,
  treeFiles: TreeFile[],
  {kind, logins}: ArchiveRequest,
  {signal, onProgress}: TaskOptions,
): Promise<void> {
  const manifest: Manifest = {
    application: 'Backsight',
    formatVersion: FORMAT_VERSION,
    kind,
    createdAt: Date.now(),
    logins,
    files: [],
  };
  for (const file of treeFiles) {
    throwIfCancelled(signal);
    manifest.files.push({
      ...file,
      sha256: await files.computeSha256(`${directory}/${file.path}`),
    });
    onProgress?.(manifest.files.length / treeFiles.length);
  }
  await files.writeFile(
    `${directory}/${MANIFEST_NAME}`,
    new TextEncoder().encode(JSON.stringify(manifest)),
  );
}

/** Stages the content, adds the manifest and zips both. Returns the path of a file that can be shared. */
export async function packArchive(
  {database, services: {files, zip}}: StorageContext,
  request: ArchiveRequest,
  options: TaskOptions,
): Promise<string> {
  const {name, byteCount, stageContent} = request;
  // The staged copy and the zip exist at the same time.
  if (2 * byteCount > (await files.getFreeByteCount())) {
    throw new UserError('common:errors.storageFull');
  }
  const stagingDirectory = await createTemporaryDirectory(files);
  const shareDirectory = await createShareDirectory(files);
  try {
    await database.runExclusiveJob(() =>
      stageContent(stagingDirectory, scaleProgress(options, 0, 0.4)),
    );
    const treeFiles = await listTreeFiles(files, stagingDirectory);
    await writeManifest(
      files,
      stagingDirectory,
      treeFiles,
      request,
      scaleProgress(options, 0.4, 0.7),
    );
    const path = `${shareDirectory}/${sanitizeFileName(name)}.${ARCHIVE_EXTENSION}`;
    await zip.compress(stagingDirectory, path, chooseZipMethod(treeFiles));
    throwIfCancelled(options.signal);
    return path;
  } catch (error) {
    await files.remove(shareDirectory);
    throw error;
  } finally {
    await files.remove(stagingDirectory);
  }
}
