import {getField} from '../support/app';
import {openMoreItem} from '../support/map';
import {closeSheet, openSampleMap, pressButtons, test} from './support/capture';

test('settings', async ({page, capture}) => {
  await openSampleMap(page);
  await openMoreItem(page, 'Settings');
  await capture('main');
  await pressButtons(page, 'Language');
  await capture('language');
  await closeSheet(page);
  await pressButtons(page, 'Orientation');
  await capture('orientation');
  await closeSheet(page);
  await pressButtons(page, 'Storage');
  await capture('storage');
  await pressButtons(page, 'Back', 'About');
  await capture('about');
  await pressButtons(page, 'Back', 'Coordinate system');
  await capture('coordinates');
  await pressButtons(page, 'Find a national grid');
  await capture('catalogue');
  await closeSheet(page);
  await pressButtons(page, 'Enter a proj4 definition');
  await getField(page, 'proj4 definition').fill('+proj=utm +ellps=bessel');
  await pressButtons(page, 'Test');
  await capture('definition-error');
  await getField(page, 'proj4 definition').fill(
    '+proj=utm +zone=33 +ellps=bessel',
  );
  await pressButtons(page, 'Test');
  await capture('definition-tested');
  await pressButtons(page, 'Save');
  await capture('grid');
});
