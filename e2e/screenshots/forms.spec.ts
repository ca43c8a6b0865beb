import {getField, updatePhone} from '../support/app';
import {getChoice, takePhoto} from '../support/forms';
import {openMoreItem, startWaypoint} from '../support/map';
import {closeSheet, openSampleMap, pressButtons, test} from './support/capture';

test.beforeEach(({page}) => openSampleMap(page));

test('editor', async ({page, capture}) => {
  await startWaypoint(page);
  await getChoice(page, 'Wood').click();
  await getField(page, 'Crossarms').fill('3');
  await capture('editor');
  await getField(page, 'Crossarms').fill('3.5');
  await pressButtons(page, 'Save');
  await capture('editor-error');
  for (const [stateName, buttonName] of [
    ['position', 'Position and measurements'],
    ['date', 'Inspected'],
    ['symbol', 'Icon and colour'],
  ]) {
    await pressButtons(page, buttonName);
    await capture(stateName);
    await closeSheet(page);
  }
  await takePhoto(page);
  await capture('camera');
  await pressButtons(page, 'Done', 'Photo 1 of 1');
  await capture('photo');
  await pressButtons(page, 'Annotate');
  await getChoice(page, 'Yellow').click();
  await getChoice(page, 'Text').click();
  await page.getByRole('img', {name: 'Photo to draw on'}).click();
  await getField(page, 'Text').fill('Cracked');
  await pressButtons(page, 'Add');
  await capture('annotate');
  await pressButtons(page, 'Save');
  await getChoice(page, 'Original').waitFor();
  await capture('photo-annotated');
  await pressButtons(page, 'Back');
  await getField(page, 'Crossarms').fill('3');
  await updatePhone(page, {isDiskFull: true});
  await pressButtons(page, 'Save');
  await capture('save-failed');
  await updatePhone(page, {isDiskFull: false});
  await pressButtons(page, 'Save and next');
  await capture('next');
});

test('folders', async ({page, capture}) => {
  await openMoreItem(page, 'Folders');
  await capture('folders-empty');
  await pressButtons(page, 'New folder');
  await getField(page, 'Folder name').fill('Week 2');
  await pressButtons(page, 'Create');
  await capture('folders');
});
