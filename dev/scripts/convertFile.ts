import {copyFileSync} from 'node:fs';
import {basename, extname, resolve} from 'node:path';
import {parseArgs} from 'node:util';

import {createProject} from '@/database/projects';
import {exportFeatures} from '@/formats/export/exportFeatures';
import type {ExportFormatName} from '@/formats/export/exportFormats';
import {
  EXPORT_FORMAT_NAMES,
  EXPORT_FORMATS,
} from '@/formats/export/exportFormats';
import {describeProblem} from '@/formats/import/describeProblem';
import type {ImportAnswers} from '@/formats/import/importFiles';
import {importFiles} from '@/formats/import/importFiles';
import type {ImportProblem} from '@/formats/import/ProblemLog';
import {EmptyImportError} from '@/formats/import/runImport';
import {parseEncodingName} from '@/formats/text/encodings';
import {findSystemByCode} from '@/geodesy/catalogue';
import {describeError} from '@/locales/translateMessage';
import {initializeTranslations} from '@/locales/translations';
import {UserError} from '@/models/UserError';

import {copyIntoStorage} from '../node/copyIntoStorage';
import {openTemporaryStorage} from '../node/openTemporaryStorage';

const USAGE =
  'Usage: npm run -s convert-file -- INPUT OUTPUT [--crs EPSG:n] [--encoding NAME] [--axis-order xy|yx]';
const OPTIONS_BY_QUESTION: Record<string, string | undefined> = {
  'importing:questions.system': '--crs EPSG:n',
  'importing:questions.systemMismatch': '--crs EPSG:n',
  'importing:questions.encoding': '--encoding NAME',
  'importing:questions.axisOrder':
    '--axis-order xy (easting first) or yx (northing first)',
};

function parseAnswers(options: {
  crs?: string;
  encoding?: string;
  'axis-order'?: string;
}): ImportAnswers {
  const system =
    options.crs === undefined ? undefined : findSystemByCode(options.crs);
  const encoding =
    options.encoding === undefined
      ? undefined
      : parseEncodingName(options.encoding);
  const axisOrder = options['axis-order'];
  if (system === null) {
    throw new Error(`--crs ${options.crs} is not in the EPSG catalogue`);
  }
  if (encoding === null) {
    throw new Error(`--encoding ${options.encoding} is not a known encoding`);
  }
  if (axisOrder !== undefined && axisOrder !== 'xy' && axisOrder !== 'yx') {
    throw new Error(`--axis-order must be xy or yx, received ${axisOrder}`);
  }
  return {system, encoding, axisOrder};
}

function findOutputFormat(outputPath: string): ExportFormatName {
  const getExtension = (name: ExportFormatName) =>
    `.${EXPORT_FORMATS[name].zipExtension ?? EXPORT_FORMATS[name].extension}`;
  const format = EXPORT_FORMAT_NAMES.find(
    name => getExtension(name) === extname(outputPath).toLowerCase(),
  );
  if (!format) {
    throw new Error(
      `OUTPUT must end in one of ${EXPORT_FORMAT_NAMES.map(getExtension).join(' ')} (.zip holds shapefiles)`,
    );
  }
  return format;
}

function printProblems(problems: ImportProblem[]): void {
  for (const {reason, details} of problems.map(describeProblem)) {
    console.error(`Skipped: ${reason} (${details})`);
  }
}

async function convertFile(): Promise<void> {
  await initializeTranslations();
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      crs: {type: 'string'},
      encoding: {type: 'string'},
      'axis-order': {type: 'string'},
    },
  });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
  const [inputPath, outputPath] = positionals.map(path =>
    resolve(process.env.INIT_CWD ?? '', path),
  );
  const format = findOutputFormat(outputPath);
  const answers = parseAnswers(values);
  const context = await openTemporaryStorage();
  try {
    const project = await context.database.write(transaction =>
      createProject(transaction, 'Conversion'),
    );
    const summary = await importFiles(
      context,
      project.id,
      copyIntoStorage(context.storage, inputPath),
      answers,
    );
    printProblems(summary.problems);
    if (summary.layers.every(({layer}) => layer.kind === 'raster')) {
      throw new Error(
        `${inputPath} holds only raster images, which no export format carries`,
      );
    }
    const name = basename(outputPath, extname(outputPath));
    const {path} = await exportFeatures(context, {
      projectId: project.id,
      name,
      format,
    });
    copyFileSync(path, outputPath);
  } finally {
    await context.dispose();
  }
}

convertFile().catch(error => {
  if (error instanceof UserError) {
    const option = OPTIONS_BY_QUESTION[error.messageKey];
    console.error(describeError(error) + (option ? ` Pass ${option}.` : ''));
  } else {
    console.error(error.message);
  }
  printProblems(error instanceof EmptyImportError ? error.problems : []);
  process.exitCode = 1;
});
