import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';

import {
  expect,
  getButton,
  getField,
  getText,
  loadSampleProject,
  openProject,
  receiveSharedFile,
  test,
} from './support/app';
import {connectSimulatedReceiver} from './support/gnss';
import {openTool, saveFeature} from './support/map';
import {movePole, pickFeature} from './support/stakeout';

async function openSampleTool(page: Page, project: string, tool: string) {
  await loadSampleProject(page);
  await openProject(page, project);
  await openTool(page, tool);
}

test('acceptance 9: a 100 m target over 98.5 m ground shows fill 1.50 m', async ({
  page,
}) => {
  await openSampleTool(page, 'Plot A', 'Stakeout');
  await getButton(page, 'Design corners').click();
  await movePole(page, 10, 9, 98.5);
  await getButton(page, /^Fill: /).click();
  await getField(page, 'Target height').fill('100');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Fill: 1.50 m')).toBeVisible();
});

test('a phone fix on the peg is not on target', async ({page}) => {
  await openSampleTool(page, 'Plot A', 'Stakeout');
  await getButton(page, 'Design corners').click();
  await movePole(page, 12, 9);

  await expect(getText(page, /the fix is not accurate/)).toBeVisible();
  await expect(getText(page, 'On target')).toBeHidden();
});

test('a staked peg advances the list and reaches the CSV', async ({page}) => {
  await openSampleTool(page, 'Plot A', 'Stakeout');
  await getButton(page, 'Design corners').click();
  await connectSimulatedReceiver(page);
  await movePole(page, 12, 9.02, 413);
  await expect(getText(page, 'On target')).toBeVisible();
  await getButton(page, 'Save as staked').click();
  await expect(getText(page, '2 of 6 · 1 staked')).toBeVisible();

  await getButton(page, 'Stakeout list').click();
  await expect(getText(page, '1 of 6 staked')).toBeVisible();
  const path = await receiveSharedFile(page, getButton(page, 'Export as CSV'));
  expect(await readFile(path, 'utf8')).toMatch(
    /Corner 1,.*,sea level,413.5,413,0.02,0,0.02,0.5,/,
  );
});

test('a line shows chainage, offset and interpolated fill', async ({page}) => {
  await openSampleTool(page, 'Plot A', 'Stakeout');
  await getButton(page, 'A point, line or area').click();
  await pickFeature(page, '412/1');
  await page.getByRole('radio', {name: 'The line'}).click();
  // 2 m to the left of the middle of the first edge, from (12, 9, 413.5) to (68, 16, 413.9).
  await movePole(page, 39.752, 14.4846, 413);

  await expect(page.getByLabel('Chainage: 28.22 m')).toBeVisible();
  await expect(page.getByLabel('Left of line: 2.00 m')).toBeVisible();
  await expect(getButton(page, 'Fill: 0.70 m')).toBeVisible();
});

test('an offset from my position creates a point', async ({page}) => {
  await openSampleTool(page, 'Plot A', 'Offset point');
  await movePole(page, 0, 0);
  await getButton(page, 'Base A').click();
  await getButton(page, 'My position').click();
  await getField(page, 'Distance from A').fill('10');
  await getField(page, 'Bearing from A').fill('90');
  await page.getByRole('radio', {name: 'Grid'}).click();
  await expect(
    getText(page, /E\s482\s320\.00\s+N\s5\s604\s118\.00/),
  ).toBeVisible();

  await getButton(page, 'Create point').click();
  await saveFeature(page, 'Hidden corner');
  await getButton(page, 'Back').click();
  await expect(getText(page, /^9 features/)).toBeVisible();
});
