import {getButton, getField, updatePhone} from '../support/app';
import {getChoice} from '../support/forms';
import {openMoreItem} from '../support/map';
import {openSampleMap, pressButtons, test} from './support/capture';

test.beforeEach(({page}) => openSampleMap(page));

test('layers and base maps', async ({page, capture}) => {
  await pressButtons(page, 'Layers');
  await capture('list');
  await pressButtons(page, 'Poles');
  await capture('actions');
  await pressButtons(page, 'Style');
  await capture('style');
  await getChoice(page, 'Colour rules').click();
  await capture('style-rules');
  await getChoice(page, 'Labels').click();
  await capture('style-labels');
  await pressButtons(page, 'Back', 'Add a base map', 'From a tile address');
  await capture('base-map');
  await pressButtons(page, 'Back', 'Add layer', 'Add server');
  await getField(page, 'WMS or WMTS address').fill(
    new URL('/maps/wms', page.url()).href,
  );
  await capture('server');
  await pressButtons(page, 'Show layers');
  await getField(page, 'Search layers').waitFor();
  await capture('server-layers');
});

test('downloads', async ({page, capture}) => {
  await openMoreItem(page, 'Offline downloads');
  await capture('downloads-empty');
  await pressButtons(page, 'Download a map');
  await getChoice(page, 'Along a route').click();
  await capture('download-corridor');
  await updatePhone(page, {isOffline: true});
  await pressButtons(page, 'Download');
  await getButton(page, 'Pause').waitFor();
  await capture('downloads-waiting');
});
