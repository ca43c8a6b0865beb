import type {Page} from '@playwright/test';

import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  loadSampleProject,
  openApp,
  openProject,
  test,
} from './support/app';
import {takePhoto} from './support/forms';
import {setPosition} from './support/gnss';
import {
  dragOnMap,
  getReadout,
  openTool,
  saveFeature,
  showFeature,
  tapMap,
  typeVertex,
  waitForPosition,
} from './support/map';

// At latitude 50.59° a meridian arc of 0.001° is 111.24 m.
const START_LAT = 50.588698834;

async function openEmptyMap(page: Page): Promise<void> {
  await createProject(page, 'Plot A');
  await waitForPosition(page);
}

async function restartApp(page: Page): Promise<void> {
  await openApp(page);
  await openProject(page, 'Plot A');
}

/** The Snap chip changes after its own write, which is queued behind the drawing's. */
async function waitForQueuedWrites(page: Page): Promise<void> {
  await page.getByRole('checkbox', {name: 'Snap'}).click();
  await page.getByRole('checkbox', {name: 'Snap', checked: false}).waitFor();
}

/** Takes metres east and north of UTM 33N E 482 300, N 5 604 100, where the grid is 0.04% short. */
async function typeVertices(page: Page, offsets: number[][]): Promise<void> {
  for (const [eastM, northM, heightM] of offsets) {
    await typeVertex(page, [482_300 + eastM, 5_604_100 + northM, heightM]);
  }
}

async function walkNorth(page: Page, stepIndexes: number[]): Promise<void> {
  for (const stepIndex of stepIndexes) {
    await setPosition(page, {
      lat: START_LAT + stepIndex * 0.001,
      heightM: 412.36 + stepIndex * 10,
    });
  }
}

test('subtracts a hole from an area', async ({page}) => {
  await openEmptyMap(page);
  await openTool(page, 'Area');
  await typeVertices(page, [
    [0, 0],
    [200, 0],
    [0, 200],
  ]);
  await getButton(page, 'Add hole').click();
  await typeVertices(page, [
    [10, 10],
    [110, 10],
    [10, 60],
  ]);
  await getButton(page, 'Finish').click();
  await saveFeature(page, 'Stand 1');
  await showFeature(page, 'Stand 1');
  await expect(getReadout(page, 'Area', '1.75 ha')).toBeVisible();
});

test('points out a self-intersecting area before it is saved', async ({
  page,
}) => {
  await openEmptyMap(page);
  await openTool(page, 'Area');
  await typeVertices(page, [
    [0, 0],
    [50, 0],
    [0, 50],
    [50, 50],
  ]);
  await getButton(page, 'Finish').click();
  await expect(page.getByRole('dialog')).toContainText('crosses itself');
});

test('brings back a shape after a kill while its form is open', async ({
  page,
}) => {
  await openEmptyMap(page);
  await openTool(page, 'Route');
  await typeVertices(page, [
    [0, 0],
    [300, 0],
  ]);
  await getButton(page, 'Finish').click();
  // The photo appears after its write, which is queued behind the form's.
  await takePhoto(page);
  await restartApp(page);
  await saveFeature(page, 'Access road');
  await showFeature(page, 'Access road');
  await expect(getReadout(page, 'Length', '300.1 m')).toBeVisible();
});

test('brings back a half-walked route after a kill', async ({page}) => {
  await openEmptyMap(page);
  await openTool(page, 'Route');
  await page.getByRole('checkbox', {name: 'Walk'}).click();
  await getButton(page, 'Start walking').click();
  await getReadout(page, 'Points', '1').waitFor();
  await walkNorth(page, [1, 2]);
  await getReadout(page, 'Points', '3').waitFor();
  await waitForQueuedWrites(page);
  await restartApp(page);
  await expect(getReadout(page, 'Length', '222.5 m')).toBeVisible();
});

test('measures with the ruler from the position to a typed point', async ({
  page,
}) => {
  await openEmptyMap(page);
  await openTool(page, 'Ruler');
  await getButton(page, 'My position').click();
  await typeVertices(page, [[40.42, 58.07]]);
  await expect(getReadout(page, 'Length', '50.02 m')).toBeVisible();
});

test('shows a slope once both heights are known', async ({page}) => {
  await openEmptyMap(page);
  await openTool(page, 'Slope route');
  await typeVertices(page, [
    [0, 0, 400],
    [100, 0],
  ]);
  await expect(getReadout(page, 'Last segment', '–')).toBeVisible();
  await getButton(page, 'Height').click();
  await getField(page, 'Height above sea level').fill('412,5');
  await getButton(page, 'Done').click();
  await expect(
    page.getByRole('img', {name: 'Height profile: +12.5%'}),
  ).toBeVisible();
});

test('saves a circle with a typed radius', async ({page}) => {
  await openEmptyMap(page);
  await openTool(page, 'Circle');
  await getButton(page, 'Set centre').click();
  await getButton(page, 'Radius').click();
  await getField(page, 'Radius').fill('100');
  await getButton(page, 'Done').click();
  await getButton(page, 'Finish').click();
  await saveFeature(page, 'Plot 7');
  await showFeature(page, 'Plot 7');
  await expect(getReadout(page, 'Area', '3.14 ha')).toBeVisible();
});

test('saves a sketch without its erased stroke', async ({page}) => {
  await openEmptyMap(page);
  await openTool(page, 'Sketch');
  await dragOnMap(page, [
    [-120, 0],
    [-60, 40],
  ]);
  await page.getByRole('radio', {name: 'Thick line'}).click();
  await dragOnMap(page, [
    [0, 0],
    [60, 0],
  ]);
  await page.getByRole('checkbox', {name: 'Eraser'}).click();
  await dragOnMap(page, [
    [30, -40],
    [30, 40],
  ]);
  await getButton(page, 'Save').click();
  await getButton(page, 'Tools').waitFor();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Open Plot A')).toContainText('1 feature');
});

test('snaps a tapped waypoint to a design corner', async ({page}) => {
  await loadSampleProject(page);
  await openProject(page, 'Plot A');
  await showFeature(page, 'Corner 2');
  const coordinates = await getText(page, /^E\s482/).innerText();
  await getButton(page, 'Close').click();
  await openTool(page, 'Waypoint');
  await getText(page, coordinates).waitFor();
  await tapMap(page, [6, -6]);
  await saveFeature(page, 'Peg');
  await showFeature(page, 'Peg');
  await expect(getText(page, coordinates)).toBeVisible();
});

test('deletes and moves vertices of a stored route', async ({page}) => {
  await openEmptyMap(page);
  await openTool(page, 'Route');
  await typeVertices(page, [
    [0, 0],
    [100, 0],
    [100, 100],
  ]);
  await getButton(page, 'Finish').click();
  await saveFeature(page, 'Fence');
  await showFeature(page, 'Fence');
  await getButton(page, 'Actions for Fence').click();
  await getButton(page, 'Edit geometry').click();
  await getButton(page, 'Edit points').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Edit points').click();
  await typeVertices(page, [[500, 0]]);
  await getButton(page, 'Save').click();
  await getButton(page, 'Actions for Fence').waitFor();
  await expect(getReadout(page, 'Length', '500.2 m')).toBeVisible();
});

test('continues a track after a kill, without the gap', async ({page}) => {
  await openEmptyMap(page);
  await getButton(page, 'Track').click();
  await getButton(page, 'Start track').click();
  await getText(page, '1 point').waitFor();
  await walkNorth(page, [1, 2]);
  await getReadout(page, 'Ascent', '20 m').waitFor();
  await restartApp(page);
  await waitForPosition(page);
  await getButton(page, 'Recording').click();
  await getText(page, '4 points').waitFor();
  await walkNorth(page, [1]);
  await getText(page, '5 points').waitFor();
  await getButton(page, 'Finish').click();
  await saveFeature(page, 'Morning walk');
  await showFeature(page, 'Morning walk');
  await expect(getReadout(page, 'Length', '333.7 m')).toBeVisible();
});
