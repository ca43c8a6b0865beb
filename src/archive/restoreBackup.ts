import {removeDeviceIdentity} from '@/database/maintenance';
import type {StorageContext} from '@/runtime/AppContext';
import {getDataDirectory} from '@/runtime/storagePaths';
import type {FileService} from '@/services/FileService';

import {MANIFEST_NAME} from './manifest';
import type {UnpackedArchive} from './unpackArchive';
import {withStagedDatabase} from './withStagedDatabase';

function getRestoredDirectory(files: FileService): string {
  return `${files.documentsDirectory}/restored-data`;
}

/**
 * Commits to the restore with one rename. Before it the old data stays; after it
 * the next start swaps the backup in, however often that start is interrupted.
 */
export async function stageRestore(
  services: StorageContext['services'],
  {directory}: UnpackedArchive,
): Promise<void> {
  const {files} = services;
  await withStagedDatabase(services, directory, removeDeviceIdentity);
  await files.remove(`${directory}/${MANIFEST_NAME}`);
  await files.move(directory, getRestoredDirectory(files));
}

/** Runs at start-up, while no database is open. */
export async function finishStagedRestore(files: FileService): Promise<void> {
  const restoredDirectory = getRestoredDirectory(files);
  if (await files.exists(restoredDirectory)) {
    await files.remove(getDataDirectory(files));
    await files.move(restoredDirectory, getDataDirectory(files));
    // The directory was created as a temporary one, which iOS leaves out of its own backups.
    await files.makeDirectory(getDataDirectory(files), {
      isExcludedFromBackup: false,
    });
  }
}
