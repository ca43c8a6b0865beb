import {measureFeatureByteCount} from '@/database/maintenance';
import {projectTable} from '@/database/projects';
import {copyProjectRows} from '@/database/replication/copyProjectRows';
import {listReferencedPaths} from '@/database/replication/projectFiles';
import {sumByteCounts} from '@/models/sumByteCounts';
import type {TaskOptions} from '@/models/task';
import {scaleProgress} from '@/models/task';
import type {StorageContext} from '@/runtime/AppContext';
import {getDatabasePath, getProjectDirectory} from '@/runtime/storagePaths';

import {copyTreeFiles, filterTreeFiles, listTreeFiles} from './fileTrees';
import {
  measureMapByteCount,
  packTiles,
  selectProjectMaps,
  storeMapRows,
} from './maps/packMaps';
import {packArchive} from './packArchive';
import {withStagedDatabase} from './withStagedDatabase';

export async function measureProjectByteCount(
  {database, services}: StorageContext,
  projectId: string,
): Promise<number> {
  const treeFiles = await listTreeFiles(
    services.files,
    getProjectDirectory(services.files, projectId),
  );
  return (
    sumByteCounts(treeFiles) +
    (await measureFeatureByteCount(database, projectId))
  );
}

/** Returns the path of a file that holds the whole project. Passwords are in the keychain, so never in it. */
export async function createProjectArchive(
  context: StorageContext,
  projectId: string,
  {
    includesTiles = false,
    ...options
  }: TaskOptions & {includesTiles?: boolean} = {},
): Promise<string> {
  const {database, services} = context;
  const {files} = services;
  const projectDirectory = getProjectDirectory(files, projectId);
  const maps = await selectProjectMaps(database, projectId, includesTiles);
  const stageContent = async (directory: string, stepOptions: TaskOptions) => {
    const referencedPaths = await withStagedDatabase(
      services,
      directory,
      async archive => {
        await copyProjectRows(archive, getDatabasePath(files), projectId);
        await archive.write(transaction =>
          storeMapRows(transaction, database, projectId, maps),
        );
        return listReferencedPaths(archive, projectId);
      },
    );
    const treeFiles = filterTreeFiles(
      await listTreeFiles(files, projectDirectory),
      referencedPaths,
    );
    const targetDirectory = `${directory}/projects/${projectId}`;
    await copyTreeFiles(
      files,
      treeFiles,
      projectDirectory,
      targetDirectory,
      scaleProgress(stepOptions, 0, 0.7),
    );
    await packTiles(
      context,
      maps,
      directory,
      scaleProgress(stepOptions, 0.7, 1),
    );
  };
  const {name} = await projectTable.get(database, projectId);
  const byteCount =
    (await measureProjectByteCount(context, projectId)) +
    (await measureMapByteCount(context, maps));
  return packArchive(
    context,
    {kind: 'project', name, logins: [], byteCount, stageContent},
    options,
  );
}
