import {readFileSync} from 'node:fs';

import type {Page} from '@playwright/test';
import {unzipSync} from 'fflate';

import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  openProject,
  receiveSharedFile,
  test,
} from './support/app';
import {openArchive, shareProject} from './support/archive';
import {takePhoto} from './support/forms';
import {
  addWaypoint,
  openMoreItem,
  saveFeature,
  showFeature,
  startWaypoint,
} from './support/map';

const PROJECT_NAMES = ['Plot A', 'Plot B'];

async function readSharedPhotos(
  page: Page,
  projectName: string,
): Promise<Uint8Array[]> {
  const archive = readFileSync(await shareProject(page, projectName));
  return Object.values(
    unzipSync(archive, {filter: entry => entry.name.includes('/photos/')}),
  );
}

async function openWaypointStyle(page: Page): Promise<void> {
  await getButton(page, 'Layers').click();
  await getButton(page, 'Waypoints').click();
  await getButton(page, 'Style').click();
}

async function deleteProject(page: Page, name: string): Promise<void> {
  await getButton(page, `Actions for ${name}`).click();
  await getButton(page, 'Delete').click();
  await getField(page, 'Project name').fill(name);
  await getButton(page, 'Delete project').click();
  await getButton(page, `Open ${name}`).waitFor({state: 'hidden'});
}

test('acceptance 12: a backup brings back every project, photo and style', async ({
  page,
}) => {
  test.slow();
  await createProject(page, 'Plot B');
  await getButton(page, 'Back').click();
  await createProject(page, 'Plot A');
  await startWaypoint(page);
  await takePhoto(page);
  await getButton(page, 'Done').click();
  await saveFeature(page, 'Gate');
  await openWaypointStyle(page);
  await page.getByRole('radio', {name: 'Brown'}).first().click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Add layer').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  const expectedPhotos = await readSharedPhotos(page, 'Plot A');
  expect(expectedPhotos).toHaveLength(1);

  await getButton(page, 'Back up').click();
  const backupPath = await receiveSharedFile(
    page,
    getButton(page, 'Create backup'),
  );
  await getButton(page, 'Back').click();
  for (const name of PROJECT_NAMES) {
    await deleteProject(page, name);
  }
  await openArchive(page, backupPath);
  await getButton(page, 'Restore this backup').click();
  await getButton(page, 'Replace and restore').click();

  for (const name of PROJECT_NAMES) {
    await expect(getButton(page, `Open ${name}`)).toBeVisible();
  }
  expect(await readSharedPhotos(page, 'Plot A')).toEqual(expectedPhotos);
  await openProject(page, 'Plot A');
  await openWaypointStyle(page);
  await expect(page.getByRole('radio', {name: 'Brown'}).first()).toBeChecked();
});

test('restores a feature from Recently deleted', async ({page}) => {
  await createProject(page, 'Plot A');
  await addWaypoint(page, 'Gate');
  await showFeature(page, 'Gate');
  await getButton(page, 'Actions for Gate').click();
  await getButton(page, 'Delete').click();
  await openMoreItem(page, 'Recently deleted');
  await getButton(page, 'Restore').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, /^1 feature · /)).toBeVisible();
});
