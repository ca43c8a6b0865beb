import {writeFileSync} from 'node:fs';

import type {Page} from '@playwright/test';

import {createNtv2File} from '../dev/testing/createNtv2File';
import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  pickFiles,
  test,
} from './support/app';
import {chooseOption} from './support/export';
import {setPosition} from './support/gnss';
import {openMoreItem, waitForPosition} from './support/map';

async function openSettingsAt(
  page: Page,
  lon: number,
  lat: number,
): Promise<void> {
  await setPosition(page, {lon, lat, heightM: 304.8});
  await createProject(page, 'Plot A');
  await waitForPosition(page);
  await openMoreItem(page, 'Settings');
}

test('the map shows the chosen national grid and units', async ({page}) => {
  await openSettingsAt(page, -1.549, 53.8008);
  await chooseOption(page, 'Length', 'Feet');
  await getButton(page, 'Coordinate system').click();
  await getButton(page, 'Find a national grid').click();
  await getButton(page, 'OSGB36 / British National Grid').click();
  await expect(getText(page, 'Accurate to about 2 m.')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'E 429 802.15 N 433 927.36')).toBeVisible();
  await expect(getText(page, '1,000.00 ft')).toBeVisible();
});

test('a custom definition is tested, saved and given an NTv2 grid', async ({
  page,
}) => {
  const gridPath = test.info().outputPath('site.gsb');
  writeFileSync(
    gridPath,
    createNtv2File([
      {
        bounds: [6, 47, 15, 55],
        eastShiftArcSeconds: 36,
        northShiftArcSeconds: 0,
      },
    ]),
  );
  await openSettingsAt(page, 9.01, 50);
  await getButton(page, 'Coordinate system').click();
  await getButton(page, 'Enter a proj4 definition').click();

  await getField(page, 'proj4 definition').fill('+proj=utm +ellps=bessel');
  await getButton(page, 'Test').click();
  await expect(getText(page, 'The definition needs +zone.')).toBeVisible();

  await getField(page, 'proj4 definition').fill(
    '+proj=utm +zone=32 +ellps=bessel',
  );
  await getButton(page, 'Test').click();
  await expect(getText(page, 'The definition works')).toBeVisible();
  await getButton(page, 'Save').click();

  await pickFiles(page, getButton(page, 'Import an NTv2 grid'), [gridPath]);
  await expect(page.getByRole('group', {name: 'Your position'})).toContainText(
    /E\s500\s000\.00/,
  );
});
