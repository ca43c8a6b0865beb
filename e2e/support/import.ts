import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import type {Page} from '@playwright/test';

import {getButton, getText, pickFiles, test} from './app';
import {openMoreItem} from './map';

/** Writes files, given as contents by name, into the test's output directory. */
export async function writeInputFiles(
  files: Record<string, string | Uint8Array>,
): Promise<string[]> {
  const directory = test.info().outputPath(crypto.randomUUID());
  await mkdir(directory, {recursive: true});
  return Promise.all(
    Object.entries(files).map(async ([name, content]) => {
      await writeFile(join(directory, name), content);
      return join(directory, name);
    }),
  );
}

/** From the map, opens the files in the Import screen. */
export async function previewFiles(page: Page, paths: string[]): Promise<void> {
  await openMoreItem(page, 'Import');
  await pickFiles(page, getButton(page, 'Choose files'), paths);
}

/** From the preview, imports the ticked layers and waits for the summary. */
export async function confirmImport(page: Page): Promise<void> {
  await getButton(page, /^Import \d+ layers?$/).click();
  await getText(page, 'Import complete').waitFor();
}

export async function showImportOnMap(page: Page): Promise<void> {
  await getButton(page, 'Show on map').click();
  await getButton(page, 'Tools').waitFor();
}

/** From the map, imports the files with the preview's proposals and returns to the map. */
export async function importFiles(page: Page, paths: string[]): Promise<void> {
  await previewFiles(page, paths);
  await confirmImport(page);
  await showImportOnMap(page);
}
