import {
  BEST_SPEED,
  listContents,
  NO_COMPRESSION,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type {ZipService} from '@/services/ZipService';

export function createZipService(): ZipService {
  return {
    listEntries: async zipPath =>
      (await listContents(zipPath)).map(entry => ({
        path: entry.path,
        isDirectory: entry.isDirectory,
        byteCount: entry.size,
        compressedByteCount: entry.compressedSize,
      })),
    async extract(zipPath, outputDirectory) {
      await unzip(zipPath, outputDirectory);
    },
    async compress(sourceDirectory, zipPath, method) {
      await zip(
        sourceDirectory,
        zipPath,
        method === 'store' ? NO_COMPRESSION : BEST_SPEED,
      );
    },
  };
}
