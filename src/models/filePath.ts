export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function removeExtension(path: string): string {
  return path.replace(/\.[^./]*$/, '');
}

/** Lower case, without the dot. */
export function getExtension(path: string): string {
  return path.slice(removeExtension(path).length + 1).toLowerCase();
}
