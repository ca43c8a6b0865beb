import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';
import {unzipSync, zipSync} from 'fflate';

import {
  buildShapefile,
  createSquare,
  ESRI_PRJ,
  SHAPE_TYPES,
} from '../dev/testing/buildShapefile';
import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  pickFiles,
  test,
} from './support/app';
import {exportProject} from './support/export';
import {
  confirmImport,
  importFiles,
  previewFiles,
  showImportOnMap,
  writeInputFiles,
} from './support/import';
import {getReadout, openMoreItem, showFeature, tapMap} from './support/map';

const TREE_NAME = 'Ñandú Żółw';

const TREES = buildShapefile('survey/trees', {
  prj: ESRI_PRJ.utm33n,
  cpg: 'UTF-8',
  columns: [['NAME', 'C', 40]],
  records: [{parts: [[[501234.567, 5812345.678]]], cells: [TREE_NAME]}],
});

// 200 m square with a 100 m hole: 3 ha on the grid, centred on the tree.
const STANDS = buildShapefile('survey/boundaries/stands', {
  prj: ESRI_PRJ.utm33n,
  shapeType: SHAPE_TYPES.polygon,
  columns: [['NAME', 'C', 40]],
  records: [
    {
      parts: [
        createSquare(501134.567, 5812245.678, 200),
        createSquare(501184.567, 5812295.678, 100).reverse(),
      ],
      cells: ['Stand 7'],
    },
  ],
});

async function previewInNewProject(
  page: Page,
  files: Record<string, string | Uint8Array>,
): Promise<void> {
  await createProject(page, 'Forest');
  await previewFiles(page, await writeInputFiles(files));
}

async function importAndExport(
  page: Page,
  files: Record<string, Uint8Array>,
  format: string,
): Promise<string> {
  await createProject(page, 'Forest');
  await importFiles(
    page,
    await writeInputFiles({'survey.zip': zipSync(files)}),
  );
  await openMoreItem(page, 'Export');
  return exportProject(page, format);
}

async function chooseSystem(
  page: Page,
  code: string,
  name: string,
): Promise<void> {
  await getButton(page, 'Choose coordinate system').click();
  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .or(page.getByRole('searchbox'))
    .fill(code);
  await getButton(page.getByRole('dialog'), name).click();
}

test('acceptance 3: a zip of two UTM 33N shapefiles becomes two layers at the expected position', async ({
  page,
}) => {
  await previewInNewProject(page, {
    'survey.zip': zipSync({...TREES, ...STANDS}),
  });
  await expect(getText(page, 'WGS 84 / UTM zone 33N')).toBeVisible();
  await confirmImport(page);
  await showImportOnMap(page);

  // PROJ gives these degrees for the tree.
  await getButton(page, 'Search the map').click();
  await getField(page, 'Name, value or coordinates').fill(
    '52.461283755, 15.018170713',
  );
  await getButton(page.getByRole('dialog'), /^Go to/).click();
  await expect(async () => {
    await tapMap(page, [0, 0]);
    await expect(getButton(page, `Actions for ${TREE_NAME}`)).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
  await getButton(page, 'Close').click();
  await getButton(page, 'Layers').click();
  await expect(getText(page, 'trees')).toBeVisible();
  await expect(getText(page, 'stands')).toBeVisible();
});

test('acceptance 4: a name with accents returns unchanged in the exported DBF', async ({
  page,
}) => {
  const members = unzipSync(
    await readFile(await importAndExport(page, TREES, 'Shapefile')),
  );

  const dbf = Buffer.from(members['trees.dbf']);
  const rowsOffset = dbf.readUInt16LE(8);
  const firstColumnWidth = dbf[32 + 16];
  expect(
    dbf
      .toString('utf8', rowsOffset + 1, rowsOffset + 1 + firstColumnWidth)
      .trimEnd(),
  ).toBe(TREE_NAME);
});

test('acceptance 5: a polygon keeps its hole and area through KML', async ({
  page,
}) => {
  const kmlPath = await importAndExport(page, STANDS, 'KML');
  await page.reload();
  await createProject(page, 'Copy');
  await importFiles(page, [kmlPath]);

  await showFeature(page, 'Stand 7');
  await expect(getReadout(page, 'Area', '3.00 ha')).toBeVisible();
});

test('a CSV is imported after its encoding, system and axis order are answered', async ({
  page,
}) => {
  const content = Buffer.from(
    '1;429873,664;433972,283;58,3;Gebäude\r\n2;x;y;1;Zaun\r\n3;429612,315;433938,585;62,4;Mauer',
    'latin1',
  );
  await previewInNewProject(page, {'points.txt': content});

  await getButton(page, 'Choose encoding').click();
  await page
    .getByRole('radio', {name: 'Western European (WINDOWS-1252)'})
    .click();
  await chooseSystem(page, '27700', 'OSGB36 / British National Grid');
  await expect(getButton(page, 'Import 1 layer')).toBeDisabled();
  await getButton(page, /^Easting 429873,664/).click();
  await expect(getText(page, 'Gebäude')).toBeVisible();
  await confirmImport(page);

  await expect(getText(page, '2 features')).toBeVisible();
  await expect(getText(page, 'points.txt: 2')).toBeVisible();
});

test('an unticked layer is left out', async ({page}) => {
  await previewInNewProject(page, {
    'survey.zip': zipSync({...TREES, ...STANDS}),
  });
  await page.getByRole('checkbox', {name: 'stands'}).click();
  await confirmImport(page);

  await expect(getText(page, 'trees')).toBeVisible();
  await expect(getText(page, 'stands')).toHaveCount(0);
});

test('a damaged file names the cause, and another file can be chosen', async ({
  page,
}) => {
  await previewInNewProject(page, {'walk.gpx': '<gpx>\n<wpt lat="1"'});
  await expect(
    getText(page, 'The XML is damaged or cut short at line 2.'),
  ).toBeVisible();

  const paths = await writeInputFiles({
    'walk.gpx': '<gpx><wpt lat="1" lon="2"/></gpx>',
  });
  await pickFiles(page, getButton(page, 'Choose other files'), paths);
  await expect(getButton(page, 'Import 1 layer')).toBeEnabled();
});
