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
  pickFiles,
  test,
} from './support/app';
import {
  addField,
  getChoice,
  openSchemaEditor,
  takePhoto,
} from './support/forms';
import {showFeature, startWaypoint} from './support/map';

async function startPole(page: Page): Promise<void> {
  await loadSampleProject(page);
  await openProject(page, 'North ridge line');
  await startWaypoint(page);
}

test('acceptance 11: refuses 3.5 in a required whole-number field', async ({
  page,
}) => {
  await createProject(page, 'Plot A');
  await startWaypoint(page);
  await openSchemaEditor(page);
  await addField(page, {
    name: 'Crossarms',
    type: 'Whole number',
    isRequired: true,
  });
  await getButton(page, 'Back').click();

  await getField(page, 'Crossarms').fill('3.5');
  await getButton(page, 'Save').click();
  await expect(
    getText(page, 'Enter a whole number, like 3 or 4.'),
  ).toBeVisible();

  await getField(page, 'Crossarms').fill('3');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Tools')).toBeVisible();
});

test('repeats a pole with the next name and the kept values', async ({
  page,
}) => {
  await startPole(page);
  await getChoice(page, 'Steel').click();
  await getField(page, 'Crossarms').fill('2');
  await getButton(page, 'Save and next').click();

  await getButton(page, 'Record position').click();
  await getButton(page, 'Save and next').click();

  await expect(getText(page, 'P-046 saved')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('P-047');
  await expect(getChoice(page, 'Steel')).toBeChecked();
});

test('restores a half-filled form after a kill in the camera', async ({
  page,
}) => {
  await startPole(page);
  await getField(page, 'Height').fill('11,5');
  await takePhoto(page);

  await openApp(page);
  await openProject(page, 'North ridge line');

  await expect(getField(page, 'Height')).toHaveValue('11,5');
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
});

test('keeps an annotated copy beside the original photo', async ({page}) => {
  await createProject(page, 'Plot A');
  await startWaypoint(page);
  await takePhoto(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Photo 1 of 1').click();
  await getButton(page, 'Annotate').click();
  await page.getByRole('img', {name: 'Photo to draw on'}).click();
  await getButton(page, 'Save').click();
  await getChoice(page, 'Annotated').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Save').click();

  await showFeature(page, 'P-001');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Photo 1 of 1').click();
  await expect(getChoice(page, 'Annotated')).toBeChecked();
  await expect(getChoice(page, 'Original')).toBeVisible();
});

test('offers only the library without the camera permission', async ({
  page,
}) => {
  await page.evaluate(() => {
    const {phone} = window.simulator;
    phone.update({
      permissions: {...phone.get().permissions, camera: 'blocked'},
    });
  });
  await createProject(page, 'Plot A');
  await startWaypoint(page);
  await getButton(page, 'Camera').click();
  await expect(getText(page, 'The camera is not allowed')).toBeVisible();

  await pickFiles(page, getButton(page, 'Choose from library'), [
    'src/photos/fixtures/geotagged.jpg',
  ]);
  await getButton(page, 'Photo 1 of 1').click();
  await expect(getText(page, '4 Jul 2026, 14:30')).toBeVisible();
});

test('says how many values a field holds before deleting it', async ({
  page,
}) => {
  await startPole(page);
  await openSchemaEditor(page);
  await getButton(page, 'Material').click();
  await getButton(page, 'Delete field').click();
  await expect(getText(page, /^5 values will be deleted/)).toBeVisible();

  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Crossarms')).toBeVisible();
  await expect(getButton(page, 'Material')).toBeHidden();
});

test.describe('west of Greenwich', () => {
  isolatedTest.use({timezoneId: 'Pacific/Pago_Pago'});

  isolatedTest('shows a stored date on its own day', async ({page}) => {
    await loadSampleProject(page);
    await openProject(page, 'North ridge line');
    await showFeature(page, 'P-041');
    await getButton(page, 'Edit').click();
    await expect(getButton(page, 'Inspected')).toHaveText('10 Jan 2027');

    await getButton(page, 'Inspected').click();
    await getChoice(page, '1 Jan 2027').click();
    await expect(getButton(page, 'Inspected')).toHaveText('1 Jan 2027');
  });
});
