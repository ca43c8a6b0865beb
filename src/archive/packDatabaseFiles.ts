import type {StorageContext} from '@/runtime/AppContext';
import {
  createShareDirectory,
  getDatabasePath,
  getDataDirectory,
} from '@/runtime/storagePaths';

import {copyTreeFiles} from './fileTrees';

/** Zips a database that cannot be opened together with its write-ahead log, which may hold the latest work. */
export async function packDatabaseFiles({
  files,
  zip,
}: StorageContext['services']): Promise<string> {
  const shareDirectory = await createShareDirectory(files);
  const databaseFiles = (await files.listDirectory(getDataDirectory(files)))
    .filter(entry => entry.path.startsWith(getDatabasePath(files)))
    .map(({name, byteCount}) => ({path: name, byteCount}));
  await copyTreeFiles(
    files,
    databaseFiles,
    getDataDirectory(files),
    `${shareDirectory}/database`,
  );
  const zipPath = `${shareDirectory}/Backsight data.zip`;
  await zip.compress(`${shareDirectory}/database`, zipPath);
  return zipPath;
}
