import {projectTable} from '@/database/projects';
import {getBaseName} from '@/models/filePath';
import type {TaskOptions} from '@/models/task';
import {UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';

import {UndecodableTextError} from '../text/UndecodableTextError';
import {openImportSession} from './ImportSession';
import type {ImportSource, SourceChoices} from './ImportSource';
import type {PreviewOptions, SourcePreview} from './previewSource';
import {getProjectSystem, previewSource} from './previewSource';
import type {ImportSummary} from './runImport';
import {runImport} from './runImport';

export type ImportAnswers = Pick<
  SourceChoices,
  'system' | 'encoding' | 'axisOrder'
>;

/** An answer also replaces a guess, but never a .prj that fits or text that is valid Unicode. */
function selectAnswers(
  preview: SourcePreview,
  answers: ImportAnswers,
): SourceChoices {
  const {question, encoding, source} = preview;
  const needsSystem =
    question?.type === 'system' || question?.type === 'systemMismatch';
  const isSystemGuessed =
    source.format === 'csv' || source.format === 'geojson';
  const needsEncoding =
    question?.type === 'encoding' ||
    (encoding !== null && !encoding.startsWith('utf'));
  return {
    system: needsSystem || isSystemGuessed ? answers.system : undefined,
    encoding: needsEncoding ? answers.encoding : undefined,
    axisOrder: question?.type === 'axisOrder' ? answers.axisOrder : undefined,
  };
}

async function previewWithAnswers(
  source: ImportSource,
  choices: SourceChoices,
  answers: ImportAnswers,
  options: PreviewOptions,
): Promise<SourcePreview> {
  const preview = await previewSource(source, choices, options);
  const newAnswers = Object.entries(selectAnswers(preview, answers)).filter(
    ([name, answer]) => answer !== undefined && !(name in choices),
  );
  if (newAnswers.length > 0) {
    return previewWithAnswers(
      source,
      {...choices, ...Object.fromEntries(newAnswers)},
      answers,
      options,
    );
  }
  const {question, failure} = preview;
  if (failure) {
    throw failure;
  }
  if (question) {
    throw question.type === 'encoding'
      ? question.error
      : new UserError(`importing:questions.${question.type}`);
  }
  return preview;
}

/**
 * Imports every layer with the preview's proposals, for scripts, tests and benchmarks.
 * Throws the `UserError` of a question that `answers` leaves open.
 */
export async function importFiles(
  context: StorageContext,
  projectId: string,
  paths: string[],
  answers: ImportAnswers = {},
  options: TaskOptions = {},
): Promise<ImportSummary> {
  const {signal} = options;
  const projectSystem = getProjectSystem(
    await projectTable.get(context.database, projectId),
  );
  const session = await openImportSession(
    context,
    paths.map(path => ({name: getBaseName(path), path})),
    signal,
  );

  async function importSources(
    undecodablePaths: string[],
  ): Promise<ImportSummary> {
    const plans = [];
    for (const source of session.sources) {
      const choices = undecodablePaths.includes(source.file.path)
        ? {encoding: answers.encoding}
        : {};
      const preview = await previewWithAnswers(source, choices, answers, {
        projectSystem,
        signal,
      });
      plans.push({preview, excludedLayerIndexes: []});
    }
    try {
      return await runImport(context, projectId, plans, options);
    } catch (error) {
      // Text beyond the preview's sample can raise the encoding question only now.
      if (
        error instanceof UndecodableTextError &&
        answers.encoding &&
        !undecodablePaths.includes(error.filePath)
      ) {
        return importSources([...undecodablePaths, error.filePath]);
      }
      throw error;
    }
  }

  try {
    const summary = await importSources([]);
    return {...summary, problems: [...session.problems, ...summary.problems]};
  } finally {
    await session.close();
  }
}
