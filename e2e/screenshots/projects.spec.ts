import {rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import type {Page} from '@playwright/test';

import {
  getButton,
  getField,
  loadSampleProject,
  openApp,
  openProject,
  pickFiles,
  receiveSharedFile,
} from '../support/app';
import {openArchive, openOtherPhone, shareProject} from '../support/archive';
import {writeInputFiles} from '../support/import';
import {showFeature} from '../support/map';
import {closeSheet, pressButtons, test} from './support/capture';

const PROJECT_NAME = 'North ridge line';

async function renamePole(page: Page, newName: string): Promise<void> {
  await showFeature(page, 'P-041');
  await pressButtons(page, 'Edit');
  await getField(page, 'Name').fill(newName);
  await pressButtons(page, 'Save');
  await getButton(page, `Actions for ${newName}`).waitFor();
  await pressButtons(page, 'Close', 'Back');
}

async function corruptDatabase(page: Page): Promise<void> {
  const phoneId = await page.evaluate(() => localStorage.getItem('phoneId'));
  await page.goto('about:blank');
  const path = join(
    process.env.PREVIEW_DATA_DIRECTORY ?? 'test-results/phones',
    `${phoneId}/documents/data/backsight.sqlite`,
  );
  await rm(`${path}-wal`, {force: true});
  await writeFile(path, 'not a database'.repeat(1000));
}

test('list', async ({page, capture}) => {
  await capture('empty');
  await pressButtons(page, 'New project');
  await capture('new');
  await loadSampleProject(page);
  await capture('list');
  await pressButtons(page, 'Actions for Plot A');
  await capture('actions');
  await pressButtons(page, 'Delete');
  await getField(page, 'Project name').waitFor();
  await capture('delete');
  await closeSheet(page);
  await pressButtons(page, 'Search projects');
  await getField(page, 'Search projects').fill('quarry');
  await capture('no-match');
});

test('backup and recovery', async ({page, capture}) => {
  await loadSampleProject(page);
  await pressButtons(page, 'Back up');
  await capture('backup');
  const backupPath = await receiveSharedFile(
    page,
    getButton(page, 'Create backup'),
  );
  await pressButtons(page, 'Back');
  await openArchive(page, backupPath);
  await getButton(page, 'Restore this backup').waitFor();
  await capture('restore');
  await pressButtons(page, 'Restore this backup');
  await capture('restore-confirm');
  await closeSheet(page);
  await pressButtons(page, 'Back');
  await openArchive(
    page,
    (await writeInputFiles({'notes.txt': 'Pole 41 leans.'}))[0],
  );
  await getButton(page, 'Close').waitFor();
  await capture('archive-error');
  await corruptDatabase(page);
  await openApp(page);
  await capture('recovery');
  await pickFiles(page, getButton(page, 'Restore a backup'), [backupPath]);
  await getButton(page, 'Restore this backup').waitFor();
  await capture('recovery-restore');
});

test('sharing and merging', async ({page, browser, capture}) => {
  const office = await openOtherPhone(browser);
  await loadSampleProject(office);
  await openArchive(page, await shareProject(office, PROJECT_NAME));
  await openProject(office, PROJECT_NAME);
  await renamePole(office, 'P-041 replaced');
  const editedPath = await shareProject(office, PROJECT_NAME);
  await office.context().close();
  await capture('received');
  await pressButtons(page, 'Add to my projects');
  await renamePole(page, 'P-041a');
  await openArchive(page, editedPath);
  await getButton(page, 'Merge').waitFor();
  await capture('received-again');
  await pressButtons(page, 'Merge');
  await page.getByRole('radio', {name: 'P-041 replaced'}).waitFor();
  await capture('merge');
});
