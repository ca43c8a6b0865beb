import {validate as isUuid} from 'uuid';

import type {AppDatabase} from '@/database/AppDatabase';
import {countFeaturesByLayer, listLayers} from '@/database/layers';
import {isDatabaseIntact} from '@/database/maintenance';
import type {ProjectSummary} from '@/database/projects';
import {listProjectSummaries} from '@/database/projects';
import {listReferencedPaths} from '@/database/replication/projectFiles';
import {extractZip} from '@/formats/extractZip';
import {isProjectArchive} from '@/formats/isProjectArchive';
import type {Layer} from '@/models/layer';
import type {TaskOptions} from '@/models/task';
import {
  CancellationError,
  scaleProgress,
  throwIfCancelled,
} from '@/models/task';
import {isStorageFullError, UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import {createTemporaryDirectory} from '@/runtime/storagePaths';
import type {LocalDocument} from '@/services/DocumentService';
import type {FileService} from '@/services/FileService';

import type {Manifest} from './manifest';
import {
  DATABASE_NAME,
  FORMAT_VERSION,
  MANIFEST_NAME,
  manifestHeaderSchema,
  manifestSchema,
} from './manifest';
import {withStagedDatabase} from './withStagedDatabase';

type Services = StorageContext['services'];

/** A verified archive in a temporary directory, which the caller removes. */
export interface UnpackedArchive {
  directory: string;
  manifest: Manifest;
  projects: ProjectSummary[];
  /** Of a shared project, in drawing order. Empty for a backup. */
  layers: (Layer & {featureCount: number})[];
}

const ESCAPING_PATH = /^[/\\]|(^|[/\\])\.\.([/\\]|$)|^$/;

function assertValid(isValid: boolean, description: string): void {
  if (!isValid) {
    throw new Error(`Invalid archive: ${description}`);
  }
}

async function readManifest(
  files: FileService,
  directory: string,
  name: string,
): Promise<Manifest> {
  const json = JSON.parse(
    new TextDecoder().decode(
      await files.readFile(`${directory}/${MANIFEST_NAME}`),
    ),
  );
  const header = manifestHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new UserError('archive:errors.foreign', {name});
  }
  if (header.data.formatVersion > FORMAT_VERSION) {
    throw new UserError('archive:errors.newer', {name});
  }
  return manifestSchema.parse(json);
}

async function verifyChecksums(
  files: FileService,
  directory: string,
  manifest: Manifest,
  extractedPaths: string[],
  {signal, onProgress}: TaskOptions,
): Promise<void> {
  const checksums = new Map(
    manifest.files.map(file => [file.path, file.sha256]),
  );
  const contentPaths = extractedPaths.filter(path => path !== MANIFEST_NAME);
  assertValid(
    contentPaths.length === checksums.size && checksums.has(DATABASE_NAME),
    'files are missing',
  );
  for (const [index, path] of contentPaths.entries()) {
    throwIfCancelled(signal);
    assertValid(
      (await files.computeSha256(`${directory}/${path}`)) ===
        checksums.get(path),
      `checksum of ${path}`,
    );
    onProgress?.((index + 1) / contentPaths.length);
  }
}

/** Project IDs and stored paths become parts of file paths, so none may leave its directory. */
async function verifyDatabase(
  database: AppDatabase,
  kind: Manifest['kind'],
): Promise<ProjectSummary[]> {
  assertValid(await isDatabaseIntact(database), 'database integrity');
  const projects = await listProjectSummaries(database);
  assertValid(
    kind === 'backup' || projects.length === 1,
    `${projects.length} projects`,
  );
  for (const {id} of projects) {
    assertValid(isUuid(id), `project id ${id}`);
    const paths = await listReferencedPaths(database, id);
    assertValid(
      !paths.some(path => ESCAPING_PATH.test(path)),
      'a stored path leaves its project',
    );
  }
  return projects;
}

async function listCountedLayers(
  database: AppDatabase,
  projectId: string,
): Promise<UnpackedArchive['layers']> {
  const featureCounts = await countFeaturesByLayer(database, projectId);
  return (await listLayers(database, projectId)).map(layer => ({
    ...layer,
    featureCount: featureCounts[layer.id],
  }));
}

function translateError(error: unknown, name: string): unknown {
  const messageKey = error instanceof UserError ? error.messageKey : null;
  if (messageKey === 'common:errors.newerDatabase') {
    return new UserError('archive:errors.newer', {name});
  }
  const isExplained =
    messageKey !== null && messageKey !== 'importing:errors.damagedZip';
  return isExplained ||
    error instanceof CancellationError ||
    isStorageFullError(error)
    ? error
    : new UserError('archive:errors.damaged', {name}, {cause: error});
}

/** Extracts a project archive or a backup, and checks its version, checksums and database. */
export async function unpackArchive(
  services: Services,
  {name, path}: LocalDocument,
  options: TaskOptions = {},
): Promise<UnpackedArchive> {
  const {files} = services;
  const directory = await createTemporaryDirectory(files);
  try {
    if (!(await isProjectArchive(services, path))) {
      throw new UserError('archive:errors.foreign', {name});
    }
    const extractedPaths = (await extractZip(services, path, directory)).map(
      file => file.name,
    );
    const manifest = await readManifest(files, directory, name);
    await verifyChecksums(
      files,
      directory,
      manifest,
      extractedPaths,
      scaleProgress(options, 0.4, 0.9),
    );
    const contents = await withStagedDatabase(
      services,
      directory,
      async database => {
        const projects = await verifyDatabase(database, manifest.kind);
        const layers =
          manifest.kind === 'project'
            ? await listCountedLayers(database, projects[0].id)
            : [];
        return {projects, layers};
      },
    );
    throwIfCancelled(options.signal);
    return {directory, manifest, ...contents};
  } catch (error) {
    await files.remove(directory);
    throw translateError(error, name);
  }
}
