import {getBaseName, removeExtension} from '@/models/filePath';

import type {ExtractedFile} from '../extractZip';

/** A picked file or an archive member. `name` is its path within the pick or the archive. */
export type InputFile = ExtractedFile;

export function getFileTitle(file: InputFile): string {
  return removeExtension(getBaseName(file.name));
}

export function isRemoteReference(reference: string): boolean {
  return /^(https?|ftp):\/\//i.test(reference);
}

// Windows and macOS ignore letter case, and macOS stores names decomposed.
function foldName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

function resolveDotSegments(path: string): string {
  const segments: string[] = [];
  for (const segment of path.split('/')) {
    if (segment === '..' && segments.length > 0 && segments.at(-1) !== '..') {
      segments.pop();
    } else if (segment !== '.' && segment !== '') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

function decodePercentEscapes(reference: string): string {
  try {
    return decodeURIComponent(reference);
  } catch {
    // A literal percent sign, as in `slope 5%.jpg`.
    return reference;
  }
}

/** The files of one pick or archive. A reference resolves only to one of them, so none can leave it. */
export class InputFiles {
  private readonly filesByName = new Map<string, InputFile>();
  /** Null where several files share the base name. */
  private readonly filesByBaseName = new Map<string, InputFile | null>();

  constructor(readonly all: InputFile[]) {
    for (const file of all) {
      const name = foldName(file.name);
      const baseName = getBaseName(name);
      const isShared = this.filesByBaseName.has(baseName);
      this.filesByName.set(name, file);
      this.filesByBaseName.set(baseName, isShared ? null : file);
    }
  }

  findSidecar(file: InputFile, extension: string): InputFile | undefined {
    return this.find(`${removeExtension(file.name)}.${extension}`);
  }

  /** Resolves a path or relative URL against the directory of `referrer`, then against the root. */
  resolve(referrer: InputFile, reference: string): InputFile | undefined {
    if (isRemoteReference(reference)) {
      return undefined;
    }
    const path = reference.replaceAll('\\', '/');
    const spellings = [path, decodePercentEscapes(path)];
    return [
      ...spellings.map(spelling => `${referrer.name}/../${spelling}`),
      ...spellings,
    ]
      .map(candidate => this.find(resolveDotSegments(candidate)))
      .find(Boolean);
  }

  /** Also finds a photo by its name alone where that is unique, if its path was absolute or it was picked loose. */
  resolvePhoto(referrer: InputFile, reference: string): InputFile | undefined {
    const resolved = this.resolve(referrer, reference);
    if (resolved || isRemoteReference(reference)) {
      return resolved;
    }
    const baseName = getBaseName(reference.replaceAll('\\', '/'));
    const namesake = this.filesByBaseName.get(foldName(baseName));
    const isPathUninformative =
      baseName === reference || /^([/\\]|[a-z]+:)/i.test(reference);
    return namesake && (isPathUninformative || !namesake.name.includes('/'))
      ? namesake
      : undefined;
  }

  private find(name: string): InputFile | undefined {
    return this.filesByName.get(foldName(name));
  }
}
