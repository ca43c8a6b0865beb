import {createId} from '@/models/id';
import type {FileService} from '@/services/FileService';

/** Holds everything that a backup holds, so a restore swaps this one directory. */
export function getDataDirectory(files: FileService): string {
  return `${files.documentsDirectory}/data`;
}

export function getDatabasePath(files: FileService): string {
  return `${getDataDirectory(files)}/backsight.sqlite`;
}

/** Holds the project's photos, overlay images and grids. Stored paths are relative to it. */
export function getProjectDirectory(
  files: FileService,
  projectId: string,
): string {
  return `${getDataDirectory(files)}/projects/${projectId}`;
}

export function getTilesDirectory(files: FileService): string {
  return `${getDataDirectory(files)}/tiles`;
}

// Inside the documents directory, because SQLite opens files only there.
function getTemporaryRoot(files: FileService): string {
  return `${files.documentsDirectory}/temporary`;
}

function getShareRoot(files: FileService): string {
  return `${files.cacheDirectory}/share`;
}

async function createUniqueDirectory(
  files: FileService,
  parentDirectory: string,
): Promise<string> {
  const directory = `${parentDirectory}/${createId()}`;
  await files.makeDirectory(directory, {isExcludedFromBackup: true});
  return directory;
}

/** The caller removes the directory; one that a killed app left behind is removed at start-up. */
export function createTemporaryDirectory(files: FileService): Promise<string> {
  return createUniqueDirectory(files, getTemporaryRoot(files));
}

/** For files given to the share sheet. They stay until the next start-up, since the receiver reads them later. */
export function createShareDirectory(files: FileService): Promise<string> {
  return createUniqueDirectory(files, getShareRoot(files));
}

export async function removeTemporaryFiles(files: FileService): Promise<void> {
  await files.remove(getTemporaryRoot(files));
  await files.remove(getShareRoot(files));
}
