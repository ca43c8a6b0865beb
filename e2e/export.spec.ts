import {readFileSync} from 'node:fs';

import {
  createProject,
  expect,
  getButton,
  getText,
  loadSampleProject,
  openProject,
  test,
  updatePhone,
} from './support/app';
import {chooseOption, exportProject} from './support/export';
import {openMoreItem} from './support/map';

test('an empty project says what to do before exporting', async ({page}) => {
  await createProject(page, 'Plot A');
  await openMoreItem(page, 'Export');
  await expect(getText(page, 'Nothing to export yet')).toBeVisible();
});

test.describe('with the sample project', () => {
  test.beforeEach(async ({page}) => {
    await loadSampleProject(page);
    await openProject(page, 'North ridge line');
    await openMoreItem(page, 'Export');
  });

  test('one layer is shared as CSV in the project’s grid', async ({page}) => {
    await page.getByRole('checkbox', {name: 'All'}).click();
    await page.getByRole('checkbox', {name: 'Poles'}).click();
    await chooseOption(page, 'Coordinate system', 'WGS 84 / UTM zone 33N');

    const path = await exportProject(page, 'CSV');

    expect(readFileSync(path, 'utf8')).toMatch(
      /^\ufeffname,easting,northing,height_sea_level_m,.*\r\nP-\d+,48\d{4}/,
    );
  });

  test('what a format cannot hold is listed before export', async ({page}) => {
    await chooseOption(page, 'Format', 'GPX');
    await getButton(page, /limits? of GPX/).click();
    await expect(getText(page, 'Areas become their outlines.')).toBeVisible();
  });

  test('a full disk is explained', async ({page}) => {
    await updatePhone(page, {isDiskFull: true});
    await getButton(page, /^Export \d+ features$/).click();
    await expect(page.getByRole('alert')).toContainText('storage is full');
  });
});
