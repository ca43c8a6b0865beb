import {getButton, pickFiles} from '../support/app';
import {chooseOption} from '../support/export';
import {
  confirmImport,
  showImportOnMap,
  writeInputFiles,
} from '../support/import';
import {openMoreItem} from '../support/map';
import {openSampleMap, pressButtons, test} from './support/capture';

test('import and export', async ({page, capture}) => {
  const [damagedPath, gridPath, degreesPath] = await writeInputFiles({
    'walk.gpx': '<gpx>\n<wpt lat="1"',
    'design.csv': 'name,easting,northing\nA,482310,5604118\nB,482350,5604160',
    'gates.csv': 'name,lon,lat\nGate 1,14.7501,50.5887\nGate 2,14.7512,50.5893',
  });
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
  await pickFiles(page, getButton(page, 'Choose files'), [degreesPath]);
  await getButton(page, 'Import 1 layer').waitFor();
  await capture('import-preview');
  await confirmImport(page);
  await capture('import-summary');
  await showImportOnMap(page);
  await openMoreItem(page, 'Export');
  await chooseOption(page, 'Format', 'GPX');
  await capture('export');
  await pressButtons(page, /limits? of GPX/);
  await capture('export-limits');
});
