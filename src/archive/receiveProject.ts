import type {AppDatabase} from '@/database/AppDatabase';
import {
  assignNewIds,
  copyProjectRows,
  removeSurveyedRows,
} from '@/database/replication/copyProjectRows';
import {listReferencedPaths} from '@/database/replication/projectFiles';
import type {TaskOptions} from '@/models/task';
import type {StorageContext} from '@/runtime/AppContext';
import {
  createTemporaryDirectory,
  getDatabasePath,
  getProjectDirectory,
} from '@/runtime/storagePaths';
import type {FileService} from '@/services/FileService';

import type {TreeFile} from './fileTrees';
import {
  copyTreeFiles,
  filterTreeFiles,
  getParentDirectory,
  listTreeFiles,
} from './fileTrees';
import type {MergeChoices} from './merge/applyMerge';
import {applyMerge} from './merge/applyMerge';
import type {MergePreview} from './merge/previewMerge';
import {previewMerge} from './merge/previewMerge';
import {
  markDirectoryPending,
  removePendingDirectories,
} from './pendingDirectories';
import {scaleProgress} from './scaleProgress';
import type {UnpackedArchive} from './unpackArchive';
import {withStagedDatabase} from './withStagedDatabase';

interface ProjectSource {
  archive: AppDatabase;
  projectId: string;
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

/** The files arrive before the rows are committed, so no row ever refers to a missing file. */
async function storeProject(
  context: StorageContext,
  {archive, projectId, filesDirectory}: ProjectSource,
  choices: MergeChoices,
  options: TaskOptions,
): Promise<void> {
  const {
    database,
    services: {files},
  } = context;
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
    const sources = {
      projectId,
      archive,
      localDatabasePath: getDatabasePath(files),
    };
    await database.write(transaction =>
      applyMerge(transaction, sources, choices, scaleProgress(options, 0.2, 1)),
    );
  } catch (error) {
    for (const {path} of newFiles) {
      await files.remove(`${projectDirectory}/${path}`);
    }
    throw error;
  }
  await removePendingDirectories(context);
}

function getFilesDirectory({directory, projects}: UnpackedArchive): string {
  return `${directory}/projects/${projects[0].id}`;
}

export function previewArchiveMerge(
  {database, services}: StorageContext,
  unpacked: UnpackedArchive,
  options: TaskOptions = {},
): Promise<MergePreview> {
  const projectId = unpacked.projects[0].id;
  return withStagedDatabase(services, unpacked.directory, archive =>
    previewMerge(
      {
        projectId,
        archive,
        local: database,
        localDatabasePath: getDatabasePath(services.files),
      },
      options,
    ),
  );
}

/** Adds the archive's project, or merges it into the phone's copy. Returns the project's ID. */
export function mergeArchive(
  context: StorageContext,
  unpacked: UnpackedArchive,
  choices: MergeChoices,
  options: TaskOptions = {},
): Promise<string> {
  const projectId = unpacked.projects[0].id;
  return withStagedDatabase(
    context.services,
    unpacked.directory,
    async archive => {
      await storeProject(
        context,
        {archive, projectId, filesDirectory: getFilesDirectory(unpacked)},
        choices,
        options,
      );
      return projectId;
    },
  );
}

/** Adds the archive's project under new IDs and returns its ID. Afterwards `unpacked` can no longer be merged. */
export function addArchiveAsCopy(
  context: StorageContext,
  unpacked: UnpackedArchive,
  name: string,
  options: TaskOptions = {},
): Promise<string> {
  return withStagedDatabase(
    context.services,
    unpacked.directory,
    async archive => {
      const projectId = await assignNewIds(archive, name);
      await storeProject(
        context,
        {archive, projectId, filesDirectory: getFilesDirectory(unpacked)},
        {},
        options,
      );
      return projectId;
    },
  );
}

/** Creates a project with the layers, forms, styles and base maps of another, without its features. Returns its ID. */
export async function createProjectFromTemplate(
  context: StorageContext,
  templateId: string,
  name: string,
): Promise<string> {
  const {files} = context.services;
  const directory = await createTemporaryDirectory(files);
  try {
    return await withStagedDatabase(
      context.services,
      directory,
      async archive => {
        await copyProjectRows(archive, getDatabasePath(files), templateId);
        await removeSurveyedRows(archive);
        const projectId = await assignNewIds(archive, name);
        await storeProject(
          context,
          {
            archive,
            projectId,
            filesDirectory: getProjectDirectory(files, templateId),
          },
          {},
          {},
        );
        return projectId;
      },
    );
  } finally {
    await files.remove(directory);
  }
}
