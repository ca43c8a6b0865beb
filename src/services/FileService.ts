export interface FileEntry {
  name: string;
  path: string;
  isDirectory: boolean;
  byteCount: number;
}

/** Paths are absolute. Bytes cross the native bridge as base64, so move about 1 MB per call. */
export interface FileService {
  readonly documentsDirectory: string;
  /** The only directory that the share sheet can read. The system may empty it. */
  readonly cacheDirectory: string;
  /** Returns the URI with which `Image` and Skia load the file. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  listDirectory(path: string): Promise<FileEntry[]>;
  /** Creates missing parent directories too. */
  makeDirectory(
    path: string,
    options?: {isExcludedFromBackup: boolean},
  ): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer bytes at the end of the file. On Android `offset` must be below 2 GiB. */
  readRange(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Overwrites bytes inside an existing file. */
  writeRange(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Copies one file. Fails if `targetPath` exists. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Renames a file or directory. Fails if `targetPath` exists. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
}
