import type {Transaction} from '@/database/AppDatabase';
import {geoidTable} from '@/database/geoids';
import type {Geoid} from '@/models/geoid';
import {createId} from '@/models/id';
import type {StorageContext} from '@/runtime/AppContext';
import {getProjectDirectory} from '@/runtime/storagePaths';
import type {LocalDocument} from '@/services/DocumentService';
import type {FileService} from '@/services/FileService';

import {readGridFile} from '../readGridFile';
import type {GeoidGrid} from './geoidGrid';
import {parseGtx} from './gtx';

async function readGtxFile(
  files: FileService,
  path: string,
): Promise<GeoidGrid> {
  return parseGtx(await readGridFile(files, path));
}

export function loadGeoidGrid(
  files: FileService,
  {projectId, filePath}: Geoid,
): Promise<GeoidGrid> {
  return readGtxFile(
    files,
    `${getProjectDirectory(files, projectId)}/${filePath}`,
  );
}

export async function removeProjectGeoid(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  for (const {id} of await geoidTable.list(transaction, projectId)) {
    await geoidTable.markDeleted(transaction, id);
  }
}

/** Validates a GTX file, copies it into the project and makes it the project's only geoid. */
export async function importProjectGeoid(
  {database, services: {files}}: StorageContext,
  projectId: string,
  {name, path}: LocalDocument,
): Promise<void> {
  await readGtxFile(files, path);
  const projectDirectory = getProjectDirectory(files, projectId);
  const filePath = `geoids/${createId()}.gtx`;
  await files.makeDirectory(`${projectDirectory}/geoids`);
  try {
    await files.copyFile(path, `${projectDirectory}/${filePath}`);
    await database.write(async transaction => {
      await removeProjectGeoid(transaction, projectId);
      await geoidTable.create(transaction, projectId, {name, filePath});
    });
  } catch (error) {
    await files.remove(`${projectDirectory}/${filePath}`);
    throw error;
  }
}
