import {mkdirSync} from 'node:fs';
import {resolve, sep} from 'node:path';

/** The directory that stands in for one phone's storage. */
export class NodeStorage {
  readonly rootDirectory: string;
  readonly documentsDirectory: string;
  readonly cacheDirectory: string;
  isDiskFull = false;

  constructor(rootDirectory: string) {
    this.rootDirectory = resolve(rootDirectory);
    this.documentsDirectory = `${this.rootDirectory}/documents`;
    this.cacheDirectory = `${this.rootDirectory}/cache`;
    mkdirSync(this.documentsDirectory, {recursive: true});
    mkdirSync(this.cacheDirectory, {recursive: true});
  }

  /** Like a phone's sandbox, refuses a path outside the app's directories. */
  resolveReadable(path: string): string {
    const resolvedPath = resolve(path);
    if (!resolvedPath.startsWith(this.rootDirectory + sep)) {
      throw new Error(`EACCES: path ${path} is outside ${this.rootDirectory}`);
    }
    return resolvedPath;
  }

  resolveWritable(path: string): string {
    if (this.isDiskFull) {
      throw new Error(`ENOSPC: no space left on device, write ${path}`);
    }
    return this.resolveReadable(path);
  }
}
