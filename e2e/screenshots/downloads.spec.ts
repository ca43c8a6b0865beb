import {getButton, getText, updatePhone} from '../support/app';
import {getChoice} from '../support/forms';
import {openMoreItem} from '../support/map';
import {openNewDownload} from '../support/maps';
import {openSampleMap, pressButtons, test} from './support/capture';

test.beforeEach(({page}) => openSampleMap(page));

test('a corridor', async ({page, capture}) => {
  await openMoreItem(page, 'Offline downloads');
  await capture('empty');
  await pressButtons(page, 'Download a map');
  await getChoice(page, 'Along a route').click();
  await capture('corridor');
  await updatePhone(page, {isOffline: true});
  await pressButtons(page, 'Download');
  await getText(page, 'Waiting for a connection').waitFor();
  await capture('waiting');
  await updatePhone(page, {isOffline: false, isDiskFull: true});
  await getText(page, 'Failed').waitFor();
  await capture('disk-full');
  await updatePhone(page, {isDiskFull: false});
  await pressButtons(page, 'Try again');
  await getText(page, 'Downloaded').waitFor({timeout: 90_000});
  await capture('done');
});

test('too many tiles', async ({page, capture}) => {
  await openNewDownload(page);
  await capture('screen');
  while (!(await getButton(page, /^Use level/).isVisible())) {
    await pressButtons(page, 'Zoom out');
    await page.waitForTimeout(500);
  }
  await capture('too-large');
});
