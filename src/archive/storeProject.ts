import type {AppDatabase} from '@/database/AppDatabase';
import {pipelineWrites} from '@/database/pipelineWrites';
import {listReferencedPaths} from '@/database/replication/projectFiles';
import {registerShiftGrids} from '@/geodesy/shiftGrids';
import {getParentDirectory} from '@/models/filePath';
import type {TaskOptions} from '@/models/task';
import {scaleProgress} from '@/models/task';
import {
  createTemporaryDirectory,
  getDatabasePath,
  getProjectDirectory,
} from '@/runtime/storagePaths';
import type {FileService} from '@/services/FileService';

import type {TreeFile} from './fileTrees';
import {copyTreeFiles, filterTreeFiles, listTreeFiles} from './fileTrees';
import type {MapSource, ReceivingContext} from './maps/receiveMaps';
import {receiveMaps} from './maps/receiveMaps';
import type {MergeChoices} from './merge/applyMerge';
import {applyMerge} from './merge/applyMerge';
import {
  markDirectoryPending,
  removePendingDirectories,
} from './pendingDirectories';

interface ProjectSource extends MapSource {
  archive: AppDatabase;
  filesDirectory: string;
}

/** Each file is copied aside and then renamed, so a kill cannot leave half of it under its final name. */
async function addFiles(
  files: FileService,
  treeFiles: TreeFile[],
  sourceDirectory: string,
  targetDirectory: string,
  options: TaskOptions,
): Promise<void> {
  const stagingDirectory = await createTemporaryDirectory(files);
  try {
    await copyTreeFiles(
      files,
      treeFiles,
      sourceDirectory,
      stagingDirectory,
      options,
    );
    for (const {path} of treeFiles) {
      await files.makeDirectory(
        getParentDirectory(`${targetDirectory}/${path}`),
      );
      await files.move(
        `${stagingDirectory}/${path}`,
        `${targetDirectory}/${path}`,
      );
    }
  } finally {
    await files.remove(stagingDirectory);
  }
}

/** Adds or merges a project. Its files arrive before its rows are committed, so no row refers to a missing file. */
export async function storeProject(
  context: ReceivingContext,
  source: ProjectSource,
  choices: MergeChoices,
  options: TaskOptions,
): Promise<void> {
  const {
    database,
    services: {files},
  } = context;
  const {archive, projectId, filesDirectory} = source;
  const projectDirectory = getProjectDirectory(files, projectId);
  const existingPaths = new Set(
    (await listTreeFiles(files, projectDirectory)).map(file => file.path),
  );
  const newFiles = filterTreeFiles(
    await listTreeFiles(files, filesDirectory),
    await listReferencedPaths(archive, projectId),
  ).filter(file => !existingPaths.has(file.path));

  await database.write(transaction =>
    markDirectoryPending(transaction, projectId),
  );
  try {
    await addFiles(
      files,
      newFiles,
      filesDirectory,
      projectDirectory,
      scaleProgress(options, 0, 0.2),
    );
    const storeMapRows = await receiveMaps(context, source, options);
    await database.write(async transaction => {
      const sources = {
        projectId,
        archive,
        localDatabasePath: getDatabasePath(files),
      };
      await pipelineWrites(transaction, pipelined =>
        applyMerge(pipelined, sources, choices, scaleProgress(options, 0.2, 1)),
      );
      await storeMapRows(transaction);
    });
  } finally {
    // A failed merge refers to none of the new files, and a successful one not to those of purged rows.
    const referencedFiles = new Set(
      filterTreeFiles(newFiles, await listReferencedPaths(database, projectId)),
    );
    for (const {path} of newFiles.filter(file => !referencedFiles.has(file))) {
      await files.remove(`${projectDirectory}/${path}`);
    }
  }
  await registerShiftGrids(context);
  await removePendingDirectories(context);
}
