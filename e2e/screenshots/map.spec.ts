import {getButton, getField} from '../support/app';
import {connectSimulatedReceiver} from '../support/gnss';
import type {MapOffset} from '../support/map';
import {dragOnMap, openTool, showFeature, tapMap} from '../support/map';
import {movePole} from '../support/stakeout';
import {closeSheet, openSampleMap, pressButtons, test} from './support/capture';

const CORNERS: MapOffset[] = [
  [-120, -50],
  [20, -100],
  [120, -30],
  [70, 90],
];
/** Two taps within this time would be a double tap, which zooms. */
const TAP_INTERVAL_MS = 700;

/** The app takes an epoch as complete after a pause in its sentences. */
const EPOCH_DELAY_MS = 300;

test.beforeEach(async ({page}) => {
  await openSampleMap(page);
  await connectSimulatedReceiver(page);
});

test('browsing', async ({page, capture}) => {
  await capture('main');
  await pressButtons(page, 'Tools');
  await capture('tools');
  await closeSheet(page);
  await pressButtons(page, 'More');
  await capture('more');
  await closeSheet(page);
  await pressButtons(page, 'Search the map');
  await capture('search-empty');
  const searchField = getField(page, 'Name, value or coordinates');
  await searchField.fill('wood');
  await capture('search');
  await searchField.fill('50.5892, 14.7505');
  await pressButtons(page, 'Go to coordinates');
  await capture('coordinates');
  await pressButtons(page, 'Back', /^Active layer/);
  await capture('active-layer');
  await closeSheet(page);
  await showFeature(page, 'Stand 14');
  await capture('feature-area');
  await showFeature(page, 'P-043');
  await capture('feature');
  await pressButtons(page, 'Actions for P-043', 'Delete');
  await capture('undo');
});

test('drawing', async ({page, capture}) => {
  await openTool(page, 'Area');
  for (const corner of CORNERS) {
    await page.waitForTimeout(TAP_INTERVAL_MS);
    await tapMap(page, corner);
  }
  await capture('area');
  await pressButtons(page, 'Show all');
  await capture('area-actions');
  await pressButtons(page, 'Edit points');
  await capture('vertex');
  await pressButtons(page, 'Done');
  await pressButtons(page, 'Type');
  await capture('type-coordinates');
  await closeSheet(page);
  await pressButtons(page, 'Back');
  await capture('discard');
  await pressButtons(page, 'Discard');
  await openTool(page, 'Slope route');
  for (const [index, heightM] of [412, 418, 416, 424].entries()) {
    await movePole(page, index * 30 - 60, 60 + index * 20, heightM);
    await page.waitForTimeout(EPOCH_DELAY_MS);
    await pressButtons(page, 'My position');
  }
  await capture('slope');
  await pressButtons(page, 'Back', 'Discard');
  await openTool(page, 'Circle');
  await capture('circle');
  await pressButtons(page, 'Back');
  await openTool(page, 'Sketch');
  await dragOnMap(page, CORNERS);
  await capture('sketch');
});

test('track', async ({page, capture}) => {
  await pressButtons(page, 'Track');
  await capture('track-new');
  await pressButtons(page, 'Start track');
  await getButton(page, 'Pause').waitFor();
  for (const northM of [0, 30, 55]) {
    await movePole(page, northM / 2, northM);
    await page.waitForTimeout(EPOCH_DELAY_MS);
  }
  await capture('track');
  await pressButtons(page, 'Pause', 'Close');
  await capture('track-paused');
});
