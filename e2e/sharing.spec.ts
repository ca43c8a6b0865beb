import {writeFileSync} from 'node:fs';

import type {Page} from '@playwright/test';

import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  test,
} from './support/app';
import {openArchive, openOtherPhone, shareProject} from './support/archive';
import {writeInputFiles} from './support/import';
import {addWaypoint, showFeature} from './support/map';

async function renameFeature(
  page: Page,
  name: string,
  newName: string,
): Promise<void> {
  await showFeature(page, name);
  await getButton(page, 'Edit').click();
  await getField(page, 'Name').fill(newName);
  await getButton(page, 'Save').click();
  await getButton(page, 'Close').click();
}

test('merges two crews’ work back into the office’s project', async ({
  page,
  browser,
}) => {
  test.slow();
  await createProject(page, 'Plot A');
  await addWaypoint(page, 'Gate');
  await getButton(page, 'Back').click();
  const officePath = await shareProject(page, 'Plot A');

  const crewPaths: string[] = [];
  for (const crewName of ['East', 'West']) {
    const crew = await openOtherPhone(browser);
    await openArchive(crew, officePath);
    await getButton(crew, 'Add to my projects').click();
    await addWaypoint(crew, `${crewName} peg`);
    await renameFeature(crew, 'Gate', `${crewName} gate`);
    await getButton(crew, 'Back').click();
    crewPaths.push(await shareProject(crew, 'Plot A'));
    await crew.context().close();
  }

  await openArchive(page, crewPaths[0]);
  await getButton(page, 'Merge').click();
  await expect(getText(page, 'East peg')).toBeVisible();
  await getButton(page, 'Merge').click();
  await getButton(page, 'Tools').waitFor();
  await getButton(page, 'Back').click();

  await openArchive(page, crewPaths[1]);
  await getButton(page, 'Merge').click();
  await page.getByRole('radio', {name: 'West gate'}).click();
  await getButton(page, 'Merge').click();
  await getButton(page, 'Tools').waitFor();
  await showFeature(page, 'West gate');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, /^3 features/)).toBeVisible();
});

test('names a file that is not a project or backup', async ({page}) => {
  const path = test.info().outputPath('notes.txt');
  writeFileSync(path, 'Pole 41 leans.');
  await openArchive(page, path);
  await expect(
    getText(page, '“notes.txt” is not a Backsight project or backup.'),
  ).toBeVisible();
});

test('passes a data file that was opened as a project to Import', async ({
  page,
}) => {
  const [path] = await writeInputFiles({
    'gates.csv': 'name,lon,lat\nGate 1,14.75,50.58',
  });
  await openArchive(page, path);
  await getButton(page, 'Import it as a layer').click();
  await expect(getText(page, 'Import into which project?')).toBeVisible();
});
