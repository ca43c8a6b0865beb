export interface ZipEntry {
  path: string;
  isDirectory: boolean;
  /** As the archive declares it, which can be false. */
  byteCount: number;
  compressedByteCount: number;
}

export interface ZipService {
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /** Fails on an entry whose path leaves `outputDirectory`. */
  extract(zipPath: string, outputDirectory: string): Promise<void>;
  /** Entry paths are relative to `sourceDirectory`. */
  compress(sourceDirectory: string, zipPath: string): Promise<void>;
}
