import type {AppDatabase} from '@/database/AppDatabase';
import {
  assignNewIds,
  copyTemplateRows,
} from '@/database/replication/copyProjectRows';
import type {TaskOptions} from '@/models/task';
import type {StorageContext} from '@/runtime/AppContext';
import {
  createTemporaryDirectory,
  getDatabasePath,
  getProjectDirectory,
} from '@/runtime/storagePaths';

import {selectProjectMaps, storeMapRows} from './maps/packMaps';
import type {ReceivingContext} from './maps/receiveMaps';
import type {MergeChoices} from './merge/applyMerge';
import type {MergePreview} from './merge/previewMerge';
import {previewMerge} from './merge/previewMerge';
import {storeProject} from './storeProject';
import type {UnpackedArchive} from './unpackArchive';
import {withStagedDatabase} from './withStagedDatabase';

interface ArchivedProject {
  directory: string;
  filesDirectory: string;
  archivedProjectId: string;
}

function locateProject({
  directory,
  projects: [{id}],
}: UnpackedArchive): ArchivedProject {
  return {
    directory,
    filesDirectory: `${directory}/projects/${id}`,
    archivedProjectId: id,
  };
}

/** No purge changes the phone's rows or files during `operation`. */
function withArchiveDatabase<Result>(
  {database, services}: StorageContext,
  directory: string,
  operation: (archive: AppDatabase) => Promise<Result>,
): Promise<Result> {
  return database.runExclusiveJob(() =>
    withStagedDatabase(services, directory, operation),
  );
}

async function storeCopy(
  context: ReceivingContext,
  archive: AppDatabase,
  project: ArchivedProject,
  name: string,
  options: TaskOptions,
): Promise<string> {
  const getLocalEntityId = await assignNewIds(archive, name);
  const projectId = getLocalEntityId(project.archivedProjectId);
  await storeProject(
    context,
    {...project, archive, projectId, getLocalEntityId},
    {},
    options,
  );
  return projectId;
}

export function previewArchiveMerge(
  context: StorageContext,
  unpacked: UnpackedArchive,
  options: TaskOptions = {},
): Promise<MergePreview> {
  const projectId = unpacked.projects[0].id;
  return withArchiveDatabase(context, unpacked.directory, archive =>
    previewMerge(
      {
        projectId,
        archive,
        local: context.database,
        localDatabasePath: getDatabasePath(context.services.files),
      },
      options,
    ),
  );
}

/** Adds the archive's project, or merges it into the phone's copy. Returns the project's ID. */
export function mergeArchive(
  context: ReceivingContext,
  unpacked: UnpackedArchive,
  choices: MergeChoices,
  options: TaskOptions = {},
): Promise<string> {
  const project = locateProject(unpacked);
  const projectId = project.archivedProjectId;
  return withArchiveDatabase(context, unpacked.directory, async archive => {
    await storeProject(
      context,
      {...project, archive, projectId, getLocalEntityId: id => id},
      choices,
      options,
    );
    return projectId;
  });
}

/** Adds the archive's project under new IDs and returns its ID. Afterwards `unpacked` can no longer be merged. */
export function addArchiveAsCopy(
  context: ReceivingContext,
  unpacked: UnpackedArchive,
  name: string,
  options: TaskOptions = {},
): Promise<string> {
  return withArchiveDatabase(context, unpacked.directory, archive =>
    storeCopy(context, archive, locateProject(unpacked), name, options),
  );
}

/** Creates a project with the layers, forms, styles and base map of another, without its features. Returns its ID. */
export async function createProjectFromTemplate(
  context: ReceivingContext,
  templateId: string,
  name: string,
): Promise<string> {
  const {database, services} = context;
  const directory = await createTemporaryDirectory(services.files);
  const filesDirectory = getProjectDirectory(services.files, templateId);
  try {
    return await withArchiveDatabase(context, directory, async archive => {
      await copyTemplateRows(
        archive,
        getDatabasePath(services.files),
        templateId,
      );
      const maps = {
        ...(await selectProjectMaps(database, templateId, true)),
        regions: [],
      };
      await archive.write(transaction =>
        storeMapRows(transaction, database, templateId, maps),
      );
      return storeCopy(
        context,
        archive,
        {directory, filesDirectory, archivedProjectId: templateId},
        name,
        {},
      );
    });
  } finally {
    await services.files.remove(directory);
  }
}
