export interface ZipEntry {
  path: string;
  isDirectory: boolean;
  /** As the archive declares it, which can be false. */
  byteCount: number;
  compressedByteCount: number;
}

/** `store` does not compress, which is faster for photos, tiles and coordinates. */
export type ZipMethod = 'deflate' | 'store';

export interface ZipService {
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /** Fails on an entry whose path leaves `outputDirectory`. */
  extract(zipPath: string, outputDirectory: string): Promise<void>;
  /** Entry paths are relative to `sourceDirectory`. The default `method` is `deflate`. */
  compress(
    sourceDirectory: string,
    zipPath: string,
    method?: ZipMethod,
  ): Promise<void>;
}
