import {getButton, getField, getText} from '../support/app';
import {getChoice} from '../support/forms';
import {openMoreItem} from '../support/map';
import {closeSheet, openSampleMap, pressButtons, test} from './support/capture';

test.beforeEach(({page}) => openSampleMap(page));

test('form', async ({page, capture}) => {
  await pressButtons(page, 'Layers', 'Power line', 'Form');
  await capture('form-empty');
  await pressButtons(page, 'Back', 'Poles', 'Form');
  await capture('form');
  await pressButtons(page, 'Material');
  await capture('field');
  await getChoice(page, 'Whole number').click();
  await pressButtons(page, 'Save');
  await getButton(page, 'Change type').waitFor();
  await capture('field-type-change');
});

test('table and deleted features', async ({page, capture}) => {
  await openMoreItem(page, 'Recently deleted');
  await capture('deleted-empty');
  await pressButtons(page, 'Back');
  await openMoreItem(page, 'Attribute table');
  await getButton(page, 'Sort by Name').waitFor();
  await capture('table');
  await getField(page, 'Search').fill('quarry');
  await getText(page, 'No features match').waitFor();
  await capture('table-no-match');
  await pressButtons(page, 'Show all', 'Add filter', 'Field');
  await getChoice(page, 'Height').click();
  await getField(page, 'From').fill('9');
  await capture('table-filter');
  await pressButtons(page, 'Apply');
  await page.getByRole('checkbox', {name: 'Select P-042'}).click();
  await capture('table-selected');
  await pressButtons(page, 'Move');
  await capture('table-move');
  await closeSheet(page);
  await page.getByRole('checkbox', {name: 'Select P-043'}).click();
  await pressButtons(page, 'Delete', 'Back');
  await openMoreItem(page, 'Recently deleted');
  await getButton(page, 'Undo').waitFor({state: 'hidden'});
  await capture('deleted');
});
