import type {Page} from '@playwright/test';

import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  loadSampleProject,
  openProject,
  test,
} from './support/app';
import {countMapPixels} from './support/mapPixels';

const STAND_PURPLE = '#7A3CC8';

async function openSampleMap(page: Page): Promise<void> {
  await loadSampleProject(page);
  await openProject(page, 'North ridge line');
}

async function chooseLayerAction(
  page: Page,
  layerName: string,
  action: string,
): Promise<void> {
  await getButton(page, layerName).click();
  await getButton(page.getByRole('dialog'), action).click();
}

function listLayerNames(page: Page): Promise<string[]> {
  return page
    .getByRole('img', {name: /^Drag to reorder /})
    .evaluateAll(grips =>
      grips
        .sort(
          (first, second) =>
            first.getBoundingClientRect().top -
            second.getBoundingClientRect().top,
        )
        .map(grip => grip.ariaLabel!.replace('Drag to reorder ', '')),
    );
}

test('hiding a layer removes it from the map', async ({page}) => {
  await openSampleMap(page);
  await expect
    .poll(() => countMapPixels(page, STAND_PURPLE))
    .toBeGreaterThan(200);
  await getButton(page, 'Layers').click();
  await page.getByRole('switch', {name: 'Show Stands'}).click();
  await getButton(page, 'Back').click();
  await expect.poll(() => countMapPixels(page, STAND_PURPLE)).toBe(0);
});

test('colour rules from a field reach the legend and the map', async ({
  page,
}) => {
  await openSampleMap(page);
  await getButton(page, 'Layers').click();
  await chooseLayerAction(page, 'Stands', 'Style');
  await page.getByRole('radio', {name: 'Colour rules'}).click();
  await getButton(page, 'Colour by').click();
  await page.getByRole('radio', {name: 'Species'}).click();
  await getButton(page, 'Spruce').click();
  await page.getByRole('radio', {name: 'Pink'}).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Stands')).toContainText('Spruce');
  await chooseLayerAction(page, 'Stands', 'Zoom to layer');
  await expect.poll(() => countMapPixels(page, '#C2237F')).toBeGreaterThan(200);
});

test('a dragged layer keeps its new position', async ({page}) => {
  await openSampleMap(page);
  await getButton(page, 'Layers').click();
  await getButton(page, 'Layer order').click();
  const grip = page.getByRole('img', {name: 'Drag to reorder Stands'});
  // The list ignores a press until it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await grip.hover();
    const {x, y} = (await grip.boundingBox())!;
    await page.mouse.down();
    await expect(async () => {
      await page.mouse.move(x + 24, y + 20);
      await page.mouse.move(x + 24, 110, {steps: 10});
      expect((await listLayerNames(page))[0]).toBe('Stands');
    }).toPass({timeout: 8000});
  }).toPass();
  await page.mouse.up();
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await getButton(page, 'Layer order').click();
  await expect
    .poll(() => listLayerNames(page))
    .toEqual(['Stands', 'Poles', 'Power line']);
});

test('a deleted layer comes back with Undo', async ({page}) => {
  await createProject(page, 'Plot A');
  await getButton(page, 'Layers').click();
  await getButton(page, 'Add layer').click();
  await getButton(page, 'New layer').click();
  await getField(page, 'Layer name').fill('Fences');
  await page.getByRole('radio', {name: 'Lines'}).click();
  await getButton(page, 'Create').click();
  await chooseLayerAction(page, 'Fences', 'Delete layer');
  await expect(getText(page, 'No layers yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Fences')).toBeVisible();
});
