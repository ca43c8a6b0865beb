import {createProject, getField, updatePhone} from '../support/app';
import {getChoice} from '../support/forms';

import {closeSheet, openSampleMap, pressButtons, test} from './support/capture';

test.beforeEach(({page}) => openSampleMap(page));

test('layers and styles', async ({page, capture}) => {
  await pressButtons(page, 'Layers');
  await capture('list');
  await pressButtons(page, 'Layer order');
  await capture('order');
  await closeSheet(page);
  await pressButtons(page, 'Poles');
  await capture('actions');
  await pressButtons(page, 'Style');
  await capture('style');
  await getChoice(page, 'Colour rules').click();
  await capture('style-rules');
  await pressButtons(page, 'Yes');
  await capture('style-rule');
  await closeSheet(page);
  await getChoice(page, 'Labels').click();
  await capture('style-labels');
});

test('an empty project', async ({page, capture}) => {
  await pressButtons(page, 'Back');
  await createProject(page, 'Quarry');
  await pressButtons(page, 'Layers');
  await capture('empty');
  await pressButtons(page, 'Add layer');
  await capture('add');
  await pressButtons(page, 'New layer');
  await getField(page, 'Layer name').fill('Faces');
  await capture('new');
});

test('base maps and servers', async ({page, capture}) => {
  await pressButtons(page, 'Layers', 'Add a base map', 'From a tile address');
  await capture('base-map');
  await pressButtons(page, 'Back', 'Options for Satellite', 'Edit');
  await capture('base-map-tested');
  await pressButtons(page, 'Back', 'Add layer', 'Add server');
  await getField(page, 'WMS or WMTS address').fill(
    new URL('/maps/wms', page.url()).href,
  );
  await capture('server');
  await updatePhone(page, {isOffline: true});
  await pressButtons(page, 'Show layers');
  await page.getByRole('alert').waitFor();
  await capture('server-offline');
  await updatePhone(page, {isOffline: false});
  await pressButtons(page, 'Show layers');
  await getField(page, 'Search layers').waitFor();
  await capture('server-layers');
});
