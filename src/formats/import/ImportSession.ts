import {getExtension} from '@/models/filePath';
import {UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import {createTemporaryDirectory} from '@/runtime/storagePaths';
import type {LocalDocument} from '@/services/DocumentService';

import type {ImportSource} from './ImportSource';
import type {ImportProblem} from './ProblemLog';
import {SHAPEFILE_PART_EXTENSIONS, SourceFinder} from './SourceFinder';

/** The sources in the files that the user picked. `close` removes its temporary files. */
export interface ImportSession {
  sources: ImportSource[];
  /** Files and tables that are no source. */
  problems: ImportProblem[];
  close(): Promise<void>;
}

function createNoSourceError(problems: ImportProblem[]): UserError {
  const extensions = problems.flatMap(problem =>
    problem.items.map(getExtension),
  );
  if (
    extensions.some(extension =>
      ['shp', ...SHAPEFILE_PART_EXTENSIONS].includes(extension),
    )
  ) {
    return new UserError('importing:errors.missingShp');
  }
  const hasSpreadsheet = extensions.some(extension =>
    ['xls', 'xlsx', 'ods'].includes(extension),
  );
  return new UserError(
    hasSpreadsheet
      ? 'importing:errors.spreadsheet'
      : 'importing:errors.unknownFormat',
  );
}

/** Unpacks the documents and finds the sources in them. Throws `UserError` if there is none. */
export async function openImportSession(
  storage: StorageContext,
  documents: LocalDocument[],
  signal?: AbortSignal,
): Promise<ImportSession> {
  const {files} = storage.services;
  const workDirectory = await createTemporaryDirectory(files);
  const finder = new SourceFinder(storage, workDirectory, signal);
  const close = async () => {
    for (const connection of finder.connections) {
      await connection.close();
    }
    await files.remove(workDirectory);
  };
  try {
    const pickedFiles = await Promise.all(
      documents.map(async document => ({
        ...document,
        byteCount: await files.getByteCount(document.path),
      })),
    );
    await finder.addGroup(pickedFiles, null, 0);
    const problems = finder.problemLog.list();
    if (finder.sources.length === 0) {
      throw createNoSourceError(problems);
    }
    return {sources: finder.sources, problems, close};
  } catch (error) {
    await close();
    throw error;
  }
}
