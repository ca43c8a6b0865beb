import type {Page} from '@playwright/test';

import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  isolatedTest,
  loadSampleProject,
  openApp,
  openProject,
  test,
  updatePhone,
} from './support/app';
import type {MapOffset} from './support/map';
import {addWaypoint, openMoreItem, tapMap} from './support/map';
import {measureMapPixels} from './support/mapPixels';
import {chooseDownloadSource, openNewDownload} from './support/maps';

const CORNERS: MapOffset[] = [
  [-120, -120],
  [100, -120],
  [-40, 100],
];
const DOWNLOAD_TIMEOUT = {timeout: 60_000};

/** Imagery is dark and has less blue than green. The outline map under it is pale. */
const isImagery = (_: number, green: number, blue: number) =>
  green < 190 && blue < green - 10;
const isOutline = (red: number, green: number, blue: number) =>
  Math.hypot(red - 11, green - 79, blue - 108) < 20;
const isParcelLine = (red: number, green: number, blue: number) =>
  red > green + 60 && blue > green + 20;

function getServerUrl(page: Page, path: string): string {
  return `${new URL(page.url()).origin}/maps/${path}`;
}

test('acceptance 2: a region downloaded at detail 16 renders offline after a reload, with its outline', async ({
  page,
}) => {
  await createProject(page, 'Plot A');
  await addWaypoint(page, 'Corner');
  await openNewDownload(page);
  // Satellite has never been on the map, so none of its tiles come from the browsing cache.
  await chooseDownloadSource(page, 'Satellite');
  await expect(getText(page, '16 · 1.5 m per pixel')).toBeVisible();
  await getButton(page, 'Download').click();
  await expect(getText(page, 'Downloaded')).toBeVisible(DOWNLOAD_TIMEOUT);

  await updatePhone(page, {isOffline: true});
  await openApp(page);
  await expect(getText(page, 'Offline')).toBeVisible();
  await openProject(page, 'Plot A');
  await getButton(page, 'Layers').click();
  await page.getByRole('radio', {name: 'Satellite'}).click();
  await getButton(page, 'Back').click();
  // The scale bar reads 50 m at zoom 17, where the map was left, and 100 m at zoom 16.
  await getText(page, '50 m').waitFor();
  await getButton(page, 'Zoom out').click();
  await getText(page, '100 m').waitFor();

  await expect(getButton(page, 'No connection')).toBeVisible();
  await expect
    .poll(() => measureMapPixels(page, isImagery))
    .toBeGreaterThan(0.9);
  await expect
    .poll(() => measureMapPixels(page, isOutline))
    .toBeGreaterThan(0.001);
});

test('a corridor waits for a connection and downloads after a restart', async ({
  page,
}) => {
  await loadSampleProject(page);
  await openProject(page, 'North ridge line');
  await updatePhone(page, {isOffline: true});
  await openNewDownload(page);
  await page.getByRole('radio', {name: 'Along a route'}).click();
  await expect(getText(page, '22 kV North ridge').last()).toBeVisible();
  await getButton(page, 'Download').click();
  await expect(getText(page, 'Waiting for a connection')).toBeVisible();

  await openApp(page);
  await updatePhone(page, {isOffline: false});
  await openProject(page, 'North ridge line');
  await openMoreItem(page, 'Offline downloads');
  await expect(getText(page, 'Downloaded')).toBeVisible(DOWNLOAD_TIMEOUT);
});

test('a drawn area can be paused, renamed and deleted', async ({page}) => {
  await createProject(page, 'Plot A');
  await addWaypoint(page, 'Corner');
  await updatePhone(page, {isOffline: true});
  await openNewDownload(page);
  await page.getByRole('radio', {name: 'Drawn area'}).click();
  for (const [index, corner] of CORNERS.entries()) {
    await expect(getButton(page, 'Download')).toBeDisabled();
    await tapMap(page, corner);
    await getText(page, new RegExp(`^${index + 1} corner`)).waitFor();
  }
  await getButton(page, 'Download').click();

  await getButton(page, 'Pause').click();
  await expect(getText(page, 'Paused')).toBeVisible();
  await getButton(page, 'Options for Area 1').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Name').fill('Quarry');
  await getButton(page, 'Save').click();
  await getButton(page, 'Options for Quarry').click();
  await getButton(page, 'Delete').click();
  await getText(page, 'Delete Quarry?').waitFor();
  await getButton(page, 'Delete').last().click();
  await expect(getText(page, 'Take the map with you')).toBeVisible();
});

test('a pasted tile address is tested and becomes the base map', async ({
  page,
}) => {
  await createProject(page, 'Plot A');
  await getButton(page, 'Layers').click();
  await getButton(page, 'Add a base map').click();
  await getButton(page, 'From a tile address').click();
  await getField(page, 'Tile address').fill(
    getServerUrl(page, 'satellite/{z}/{x}/{y}.jpg'),
  );
  await expect(getText(page, 'The address works')).toBeVisible();
  await getField(page, 'Name').fill('Ortho');
  await getField(page, 'Attribution').fill('© County survey');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('radio', {name: 'Ortho'})).toBeChecked();
  await getButton(page, 'Back').click();
  await expect(getText(page, '© County survey')).toBeVisible();
});

test('a WMS layer is found by search and drawn on the map', async ({page}) => {
  await createProject(page, 'Plot A');
  await addWaypoint(page, 'Corner');
  await getButton(page, 'Layers').click();
  await getButton(page, 'Add layer').click();
  await getButton(page, 'Add server').click();
  await getField(page, 'WMS or WMTS address').fill(getServerUrl(page, 'wms'));
  await getButton(page, 'Show layers').click();
  await expect(getText(page, /offered only in EPSG:27700/)).toBeVisible();
  await page.getByRole('textbox', {name: 'Search layers'}).fill('cadas');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Add 1 layer').click();

  await getButton(page, 'Add layer').waitFor();
  await getButton(page, 'Back').click();
  await expect
    .poll(() => measureMapPixels(page, isParcelLine))
    .toBeGreaterThan(0.003);
});

isolatedTest(
  'a screen download follows the map when it is resized',
  async ({page}) => {
    await loadSampleProject(page);
    await openProject(page, 'North ridge line');
    await openNewDownload(page);
    const tileCount = getText(page, /^\d+ tiles$/);
    const phoneText = await tileCount.innerText();

    await page.setViewportSize({width: 1180, height: 820});
    await expect(tileCount).not.toHaveText(phoneText);
  },
);

test('Back from a server’s layers returns to its typed address', async ({
  page,
}) => {
  const address = new URL('/maps/wms', page.url()).href;
  await createProject(page, 'Plot A');
  await getButton(page, 'Layers').click();
  await getButton(page, 'Add layer').click();
  await getButton(page, 'Add server').click();
  await getField(page, 'WMS or WMTS address').fill(address);
  await getButton(page, 'Show layers').click();
  await getField(page, 'Search layers').waitFor();
  await getButton(page, 'Back').click();
  await expect(getField(page, 'WMS or WMTS address')).toHaveValue(address);
});
