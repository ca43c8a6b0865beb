import {MANIFEST_NAME} from '@/archive/manifest';
import type {StorageContext} from '@/runtime/AppContext';

import {listZipEntries} from './extractZip';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function hasZipSignature(head: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => head[index] === byte);
}

/** True for a project archive or a backup, false for GIS data. Throws `UserError` for a damaged zip. */
export async function isProjectArchive(
  services: StorageContext['services'],
  path: string,
): Promise<boolean> {
  const head = await services.files.readRange(path, 0, ZIP_SIGNATURE.length);
  if (!hasZipSignature(head)) {
    return false;
  }
  const entries = await listZipEntries(services, path);
  return entries.some(entry => entry.path === MANIFEST_NAME);
}
