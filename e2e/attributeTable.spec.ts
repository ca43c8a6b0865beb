import type {Page} from '@playwright/test';

import {
  expect,
  getButton,
  getField,
  getText,
  loadSampleProject,
  openProject,
  test,
} from './support/app';
import {getChoice, getRowNames} from './support/forms';
import {openMoreItem} from './support/map';

function selectRow(page: Page, name: string): Promise<void> {
  return page.getByRole('checkbox', {name: `Select ${name}`}).click();
}

test.beforeEach(async ({page}) => {
  await loadSampleProject(page);
  await openProject(page, 'North ridge line');
  await openMoreItem(page, 'Attribute table');
});

test('finds a feature by filter and sort, and jumps to it', async ({page}) => {
  await getButton(page, 'Add filter').click();
  await getButton(page, 'Field').click();
  await getChoice(page, 'Height').click();
  await getField(page, 'From').fill('11,5');
  await getButton(page, 'Apply').click();
  await expect(getText(page, '2 of 5 features')).toBeVisible();

  await getButton(page, 'Sort by Height').click();
  await getButton(page, 'Sort by Height').click();
  await expect(getRowNames(page)).toHaveText(['P-044', 'P-043']);

  await getButton(page, 'Show P-043').click();
  await expect(getButton(page, 'Stake out')).toBeVisible();
  await expect(getText(page, 'P-043')).toBeVisible();
});

test('undoes the deletion of the selected rows', async ({page}) => {
  await selectRow(page, 'P-042');
  await selectRow(page, 'P-043');
  await getButton(page, 'Delete').click();
  await expect(getRowNames(page)).toHaveText(['P-040', 'P-041', 'P-044']);

  await getButton(page, 'Undo').click();
  await expect(getRowNames(page)).toHaveCount(5);
});

test('moves the selected rows into a new folder', async ({page}) => {
  await selectRow(page, 'P-042');
  await selectRow(page, 'P-043');
  await getButton(page, 'Move').click();
  await getButton(page, 'To a folder').click();
  await getButton(page, 'New folder').click();
  await getField(page, 'Folder name').fill('Repairs');
  await getButton(page, 'Create').click();
  await getChoice(page, 'Repairs').click();
  await getText(page, '2 features moved').waitFor();

  await getButton(page, 'Back').click();
  await openMoreItem(page, 'Folders');
  await expect(getText(page, '2 features')).toBeVisible();
});
