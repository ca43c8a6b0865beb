import {getButton, getText, pickFiles, updatePhone} from '../support/app';
import {chooseOption} from '../support/export';
import {confirmImport, writeInputFiles} from '../support/import';
import {openMoreItem} from '../support/map';
import {closeSheet, openSampleMap, pressButtons, test} from './support/capture';
import {interceptStorage} from './support/interceptStorage';

test('import', async ({page, capture}) => {
  const [damagedPath, gridPath, degreesPath] = await writeInputFiles({
    'walk.gpx': '<gpx>\n<wpt lat="1"',
    'design.csv': 'name,easting,northing\nA,482310,5604118\nB,482350,5604160',
    'gates.csv': 'name,lon,lat\nGate 1,14.7501,50.5887\nGate 2,14.7512,50.5893',
  });
  const storage = await interceptStorage(page);
  await openSampleMap(page);
  await openMoreItem(page, 'Import');
  await capture('import');
  await pickFiles(page, getButton(page, 'Choose files'), [damagedPath]);
  await getButton(page, 'Choose other files').waitFor();
  await capture('import-error');
  await pickFiles(page, getButton(page, 'Choose other files'), [gridPath]);
  await getButton(page, 'Choose coordinate system').waitFor();
  await capture('import-question');
  await pressButtons(page, 'Back');
  await openMoreItem(page, 'Import');
  storage.hold(/^readRange$/);
  await pickFiles(page, getButton(page, 'Choose files'), [degreesPath]);
  await getButton(page, 'Cancel').waitFor();
  await capture('import-reading');
  storage.release();
  await getButton(page, 'Import 1 layer').waitFor();
  await capture('import-preview');
  await updatePhone(page, {isDiskFull: true});
  await pressButtons(page, 'Import 1 layer');
  await page.getByRole('alert').waitFor();
  await capture('import-disk-full');
  await updatePhone(page, {isDiskFull: false});
  await confirmImport(page);
  await capture('import-summary');
});

test('export', async ({page, capture}) => {
  const storage = await interceptStorage(page);
  await openSampleMap(page);
  await openMoreItem(page, 'Export');
  await chooseOption(page, 'Format', 'GPX');
  await capture('export');
  await pressButtons(page, /limits? of GPX/);
  await capture('export-limits');
  await closeSheet(page);
  storage.hold(/^(write|append)File$/);
  await pressButtons(page, 'Export 8 features');
  await capture('export-progress');
  storage.release();
  await getText(page, /is ready$/).waitFor();
  await capture('export-done');
});
