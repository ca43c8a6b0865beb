import {createHash} from 'node:crypto';
import {constants, createReadStream, existsSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {pathToFileURL} from 'node:url';

import type {FileService} from '@/services/FileService';

import type {NodeStorage} from './NodeStorage';

const ANDROID_MAX_READ_OFFSET = 2 ** 31 - 1;

async function withFileHandle<Result>(
  path: string,
  flags: string,
  operation: (handle: fs.FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = await fs.open(path, flags);
  try {
    return await operation(handle);
  } finally {
    await handle.close();
  }
}

export function createNodeFiles(storage: NodeStorage): FileService {
  const getByteCount = async (path: string) =>
    (await fs.stat(storage.resolveReadable(path))).size;
  return {
    documentsDirectory: storage.documentsDirectory,
    cacheDirectory: storage.cacheDirectory,
    getUri: path => pathToFileURL(path).href,
    exists: async path => existsSync(storage.resolveReadable(path)),
    getByteCount,
    async listDirectory(path) {
      const entries = await fs.readdir(storage.resolveReadable(path), {
        withFileTypes: true,
      });
      return Promise.all(
        entries.map(async entry => ({
          name: entry.name,
          path: `${path}/${entry.name}`,
          isDirectory: entry.isDirectory(),
          byteCount: await getByteCount(`${path}/${entry.name}`),
        })),
      );
    },
    async makeDirectory(path) {
      await fs.mkdir(storage.resolveReadable(path), {recursive: true});
    },
    readFile: async path =>
      new Uint8Array(await fs.readFile(storage.resolveReadable(path))),
    async readRange(path, offset, byteCount) {
      if (offset > ANDROID_MAX_READ_OFFSET) {
        throw new RangeError(`offset must be below 2 GiB, received ${offset}`);
      }
      const remainingByteCount = Math.max(
        0,
        (await getByteCount(path)) - offset,
      );
      const bytes = new Uint8Array(Math.min(byteCount, remainingByteCount));
      await withFileHandle(path, 'r', handle =>
        handle.read(bytes, 0, bytes.length, offset),
      );
      return bytes;
    },
    writeFile: async (path, bytes) =>
      fs.writeFile(storage.resolveWritable(path), bytes),
    appendFile: async (path, bytes) =>
      fs.appendFile(storage.resolveWritable(path), bytes),
    async writeRange(path, offset, bytes) {
      await withFileHandle(storage.resolveWritable(path), 'r+', handle =>
        handle.write(bytes, 0, bytes.length, offset),
      );
    },
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFile(
        storage.resolveReadable(sourcePath),
        storage.resolveWritable(targetPath),
        constants.COPYFILE_EXCL,
      ),
    async move(sourcePath, targetPath) {
      if (existsSync(storage.resolveReadable(targetPath))) {
        throw new Error(`EEXIST: targetPath ${targetPath} already exists`);
      }
      await fs.rename(storage.resolveReadable(sourcePath), targetPath);
    },
    remove: async path =>
      fs.rm(storage.resolveReadable(path), {recursive: true, force: true}),
    async computeSha256(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(storage.resolveReadable(path)), hash);
      return hash.digest('hex');
    },
    async getFreeByteCount() {
      const {bavail, bsize} = await fs.statfs(storage.rootDirectory);
      return storage.isDiskFull ? 0 : bavail * bsize;
    },
  };
}
