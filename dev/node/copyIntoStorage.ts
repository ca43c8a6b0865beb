import {copyFileSync, mkdtempSync, readdirSync} from 'node:fs';
import {basename, dirname, extname, join} from 'node:path';

import type {NodeStorage} from './NodeStorage';

function getStem(path: string): string {
  return basename(path, extname(path)).toLowerCase();
}

function listShapefileParts(shpPath: string): string[] {
  return readdirSync(dirname(shpPath))
    .filter(
      name =>
        getStem(name) === getStem(shpPath) &&
        /\.(shp|shx|dbf|prj|cpg)$/i.test(name),
    )
    .map(name => join(dirname(shpPath), name));
}

/** Copies a file into the cache directory as the picker would, a .shp with its sidecars. Returns the copies' paths. */
export function copyIntoStorage(
  storage: NodeStorage,
  inputPath: string,
): string[] {
  const directory = mkdtempSync(`${storage.cacheDirectory}/picked-`);
  const parts = /\.shp$/i.test(inputPath) ? listShapefileParts(inputPath) : [];
  return (parts.length > 0 ? parts : [inputPath]).map(path => {
    const copyPath = join(directory, basename(path));
    copyFileSync(path, copyPath);
    return copyPath;
  });
}
