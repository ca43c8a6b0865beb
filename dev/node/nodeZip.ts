import {on} from 'node:events';
import {createWriteStream} from 'node:fs';
import {mkdir, readdir, stat} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';

import yauzl from 'yauzl';
import yazl from 'yazl';

import type {ZipEntry, ZipService} from '@/services/ZipService';

import type {NodeStorage} from './NodeStorage';

const openZipFile = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open);

/** yauzl rejects an entry whose path is absolute or contains `..`, as the phone's library does. */
async function visitEntries(
  zipPath: string,
  visitEntry: (
    entry: ZipEntry,
    openStream: () => Promise<Readable>,
  ) => Promise<void> | void,
): Promise<void> {
  const zipFile = await openZipFile(zipPath, {
    lazyEntries: true,
    autoClose: false,
  });
  const openStream = promisify<yauzl.Entry, Readable>(
    zipFile.openReadStream.bind(zipFile),
  );
  try {
    const events = on(zipFile, 'entry', {close: ['end']});
    zipFile.readEntry();
    for await (const [entry] of events as AsyncIterable<[yauzl.Entry]>) {
      await visitEntry(
        {
          path: entry.fileName,
          isDirectory: entry.fileName.endsWith('/'),
          byteCount: entry.uncompressedSize,
          compressedByteCount: entry.compressedSize,
        },
        () => openStream(entry),
      );
      zipFile.readEntry();
    }
  } finally {
    zipFile.close();
  }
}

export function createNodeZip(storage: NodeStorage): ZipService {
  return {
    async listEntries(zipPath) {
      const entries: ZipEntry[] = [];
      await visitEntries(storage.resolveReadable(zipPath), entry => {
        entries.push(entry);
      });
      return entries;
    },
    extract: async (zipPath, outputDirectory) =>
      visitEntries(
        storage.resolveReadable(zipPath),
        async (entry, openStream) => {
          const outputPath = storage.resolveWritable(
            join(outputDirectory, entry.path),
          );
          await mkdir(entry.isDirectory ? outputPath : dirname(outputPath), {
            recursive: true,
          });
          if (!entry.isDirectory) {
            await pipeline(await openStream(), createWriteStream(outputPath));
          }
        },
      ),
    async compress(sourceDirectory, zipPath, method) {
      const compressionLevel = method === 'store' ? 0 : 1;
      const outputPath = storage.resolveWritable(zipPath);
      const zipFile = new yazl.ZipFile();
      const entryPaths = await readdir(
        storage.resolveReadable(sourceDirectory),
        {recursive: true},
      );
      for (const entryPath of entryPaths.sort()) {
        const sourcePath = join(sourceDirectory, entryPath);
        if ((await stat(sourcePath)).isFile()) {
          zipFile.addFile(sourcePath, entryPath, {compressionLevel});
        }
      }
      zipFile.end();
      await pipeline(zipFile.outputStream, createWriteStream(outputPath));
    },
  };
}
