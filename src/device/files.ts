import * as fs from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';

import type {FileService} from '@/services/FileService';

import {convertPathToFileUri} from './fileUri';

// Android overwrites the target of a copy or move, and iOS refuses to.
async function assertMissing(path: string): Promise<void> {
  if (await fs.exists(path)) {
    throw new Error(`EEXIST: targetPath ${path} already exists`);
  }
}

async function getByteCount(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

export function createFileService(): FileService {
  return {
    documentsDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: fs.CachesDirectoryPath,
    getUri: convertPathToFileUri,
    exists: fs.exists,
    getByteCount,
    listDirectory: async path =>
      (await fs.readDir(path)).map(item => ({
        name: item.name,
        path: `${path}/${item.name}`,
        isDirectory: item.isDirectory(),
        byteCount: item.size,
      })),
    makeDirectory: (path, options) =>
      fs.mkdir(
        path,
        options && {NSURLIsExcludedFromBackupKey: options.isExcludedFromBackup},
      ),
    readFile: async path => fromBase64(await fs.readFile(path, 'base64')),
    async readRange(path, offset, byteCount) {
      // On Android a read at the end of the file throws; on iOS a length of 0 reads everything.
      const length = Math.min(byteCount, (await getByteCount(path)) - offset);
      return length > 0
        ? fromBase64(await fs.read(path, length, offset, 'base64'))
        : new Uint8Array(0);
    },
    writeFile: (path, bytes) => fs.writeFile(path, toBase64(bytes), 'base64'),
    appendFile: (path, bytes) => fs.appendFile(path, toBase64(bytes), 'base64'),
    writeRange: (path, offset, bytes) =>
      fs.write(path, toBase64(bytes), offset, 'base64'),
    async copyFile(sourcePath, targetPath) {
      await assertMissing(targetPath);
      await fs.copyFile(sourcePath, targetPath);
    },
    async move(sourcePath, targetPath) {
      await assertMissing(targetPath);
      await fs.moveFile(sourcePath, targetPath);
    },
    async remove(path) {
      if (await fs.exists(path)) {
        await fs.unlink(path);
      }
    },
    computeSha256: path => fs.hash(path, 'sha256'),
    getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,
  };
}
