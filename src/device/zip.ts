import {BEST_SPEED, listContents, unzip, zip} from 'react-native-zip-archive';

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
    async compress(sourceDirectory, zipPath) {
      await zip(sourceDirectory, zipPath, BEST_SPEED);
    },
  };
}
