import {createId} from '@/models/id';
import {UserError} from '@/models/UserError';
import {getProjectDirectory} from '@/runtime/storagePaths';
import type {FileService} from '@/services/FileService';

const PHOTOS_DIRECTORY = 'photos';

export function resolvePhotoPath(
  files: FileService,
  projectId: string,
  relativePath: string,
): string {
  return `${getProjectDirectory(files, projectId)}/${relativePath}`;
}

/** Returns a new value for `Photo.filePath`, with the extension of `sourcePath`. */
export function createPhotoPath(sourcePath: string): string {
  const extension = /\.([a-z0-9]{1,5})$/i.exec(sourcePath)?.[1] ?? 'jpg';
  return `${PHOTOS_DIRECTORY}/${createId()}.${extension.toLowerCase()}`;
}

/** Copies a file to `relativePath` in the project and verifies the copy. */
export async function copyPhoto(
  files: FileService,
  projectId: string,
  sourcePath: string,
  relativePath: string,
): Promise<void> {
  const targetPath = resolvePhotoPath(files, projectId, relativePath);
  await files.makeDirectory(
    resolvePhotoPath(files, projectId, PHOTOS_DIRECTORY),
  );
  try {
    await files.copyFile(sourcePath, targetPath);
    if (
      (await files.getByteCount(targetPath)) === 0 ||
      (await files.computeSha256(targetPath)) !==
        (await files.computeSha256(sourcePath))
    ) {
      throw new UserError('photos:errors.copyFailed');
    }
  } catch (error) {
    await files.remove(targetPath);
    throw error;
  }
}

/** Copies a file into the project under a new name. Returns its path for `Photo.filePath`. */
export async function storePhoto(
  files: FileService,
  projectId: string,
  sourcePath: string,
): Promise<string> {
  const relativePath = createPhotoPath(sourcePath);
  await copyPhoto(files, projectId, sourcePath, relativePath);
  return relativePath;
}
