import {getParentDirectory} from '@/models/filePath';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';
import type {FileService} from '@/services/FileService';

export interface TreeFile {
  /** Relative to the tree's root. */
  path: string;
  byteCount: number;
}

/** Lists every file under `directory`; a missing directory has none. */
export async function listTreeFiles(
  files: FileService,
  directory: string,
): Promise<TreeFile[]> {
  const treeFiles: TreeFile[] = [];
  const pendingDirectories = (await files.exists(directory)) ? [directory] : [];
  for (const currentDirectory of pendingDirectories) {
    for (const {path, isDirectory, byteCount} of await files.listDirectory(
      currentDirectory,
    )) {
      if (isDirectory) {
        pendingDirectories.push(path);
      } else {
        treeFiles.push({path: path.slice(directory.length + 1), byteCount});
      }
    }
  }
  return treeFiles;
}

/** Keeps the files that are one of `paths` or inside one of them. */
export function filterTreeFiles(
  treeFiles: TreeFile[],
  paths: string[],
): TreeFile[] {
  const pathSet = new Set(paths);
  return treeFiles.filter(({path}) =>
    path
      .split('/')
      .some((_, index, segments) =>
        pathSet.has(segments.slice(0, index + 1).join('/')),
      ),
  );
}

export async function copyTreeFiles(
  files: FileService,
  treeFiles: TreeFile[],
  sourceDirectory: string,
  targetDirectory: string,
  {signal, onProgress}: TaskOptions = {},
): Promise<void> {
  for (const [index, {path}] of treeFiles.entries()) {
    throwIfCancelled(signal);
    const targetPath = `${targetDirectory}/${path}`;
    await files.makeDirectory(getParentDirectory(targetPath));
    await files.copyFile(`${sourceDirectory}/${path}`, targetPath);
    onProgress?.((index + 1) / treeFiles.length);
  }
}
