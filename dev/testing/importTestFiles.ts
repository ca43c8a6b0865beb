import {strToU8} from 'fflate';

import type {ImportAnswers} from '@/formats/import/importFiles';
import {importFiles} from '@/formats/import/importFiles';

import type {TemporaryStorage} from '../node/openTemporaryStorage';
import type {ReadLayer} from '../node/readImportedLayers';
import {readImportedLayers} from '../node/readImportedLayers';
import type {TestShapefile} from './buildShapefile';
import {buildShapefile} from './buildShapefile';
import {createTestProject} from './createTestProject';

/** File contents by name. */
export type TestFiles = Record<string, string | Uint8Array>;

export interface ImportSetUp {
  context: TemporaryStorage;
  projectId: string;
  paths: string[];
}

/** An empty project, and the files in the cache directory as if they had been picked. */
export async function prepareImport(
  testFiles: TestFiles,
): Promise<ImportSetUp> {
  const {context, projectId} = await createTestProject('Test');
  const {files} = context.services;
  const paths: string[] = [];
  for (const [name, content] of Object.entries(testFiles)) {
    const path = `${files.cacheDirectory}/${name}`;
    await files.writeFile(
      path,
      typeof content === 'string' ? strToU8(content) : content,
    );
    paths.push(path);
  }
  return {context, projectId, paths};
}

/** Imports the files into an empty project, and reads back what the database holds. */
export async function importTestFiles(
  testFiles: TestFiles,
  answers?: ImportAnswers,
) {
  const {context, projectId, paths} = await prepareImport(testFiles);
  const summary = await importFiles(context, projectId, paths, answers);
  const layers: ReadLayer[] = await readImportedLayers(
    context.database,
    projectId,
  );
  return {
    context,
    projectId,
    summary,
    layers,
    features: layers.flatMap(layer => layer.features),
  };
}

export function importShapefile(shapefile: TestShapefile) {
  return importTestFiles(buildShapefile('layer', shapefile));
}
