import {rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import type {Page} from '@playwright/test';

import {
  getButton,
  getField,
  getText,
  loadSampleProject,
  updatePhone,
  openApp,
  openProject,
  pickFiles,
  receiveSharedFile,
} from '../support/app';
import {openArchive, openOtherPhone, shareProject} from '../support/archive';
import {writeInputFiles} from '../support/import';
import {showFeature} from '../support/map';
import {closeSheet, pressButtons, test} from './support/capture';
import {interceptStorage} from './support/interceptStorage';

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

test('start-up', async ({page, capture}) => {
  const projectQuery = /FROM projects ORDER BY updatedAt/;
  const storage = await interceptStorage(page);
  storage.hold(/^openDatabase$/);
  await page.reload();
  await page.locator('svg').waitFor();
  await capture('splash');
  storage.release();
  storage.hold(projectQuery);
  await page.getByRole('progressbar').waitFor();
  await capture('loading');
  storage.fail(projectQuery);
  await openApp(page);
  await getButton(page, 'Try again').waitFor();
  await capture('error');
});

test('list', async ({page, capture}) => {
  await capture('empty');
  await pressButtons(page, 'New project');
  await capture('new');
  const storage = await interceptStorage(page);
  await loadSampleProject(page);
  await capture('list');
  storage.hold(/^compress$/);
  await pressButtons(page, `Share ${PROJECT_NAME}`);
  await capture('share-progress');
  storage.release();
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
  await updatePhone(page, {isDiskFull: true});
  await pressButtons(page, 'Create backup');
  await page.getByRole('alert').waitFor();
  await capture('backup-disk-full');
  await updatePhone(page, {isDiskFull: false});
  const backupPath = await receiveSharedFile(
    page,
    getButton(page, 'Create backup'),
  );
  await pressButtons(page, 'Back');
  await openArchive(page, backupPath);
  await getButton(page, 'Restore this backup').waitFor();
  await getText(page, 'Backup created').waitFor({state: 'hidden'});
  await capture('restore');
  await pressButtons(page, 'Restore this backup');
  await capture('restore-confirm');
  await closeSheet(page);
  await pressButtons(page, 'Back');
  await openArchive(
    page,
    (await writeInputFiles({'notes.txt': 'Pole 41 leans.'}))[0],
  );
  await getButton(page, 'Choose other files').waitFor();
  await capture('archive-error');
  await corruptDatabase(page);
  await openApp(page);
  await capture('recovery');
  await pickFiles(page, getButton(page, 'Restore a backup'), [backupPath]);
  await getButton(page, 'Restore this backup').waitFor();
  await capture('recovery-restore');
  await pressButtons(page, 'Restore this backup', 'Replace and restore');
  await getButton(page, `Open ${PROJECT_NAME}`).waitFor();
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
  await getText(page, 'P-041a saved').waitFor({state: 'hidden'});
  await capture('received-again');
  await pressButtons(page, 'Merge');
  await page.getByRole('radio', {name: 'P-041 replaced'}).waitFor();
  await capture('merge');
});
