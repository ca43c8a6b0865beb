import {getField} from '../support/app';
import {getChoice} from '../support/forms';
import {connectSimulatedReceiver} from '../support/gnss';
import {openMoreItem, openTool} from '../support/map';
import {movePole, pickFeature, updateSurvey} from '../support/stakeout';
import {openSampleMap, pressButtons, test} from './support/capture';

test.beforeEach(({page}) => openSampleMap(page, 'Plot A'));

test('stakeout and offset', async ({page, capture}) => {
  await connectSimulatedReceiver(page);
  await openTool(page, 'Stakeout');
  await capture('stakeout-start');
  await pressButtons(page, 'Design corners');
  await movePole(page, 11.74, 8.67);
  await capture('stakeout-near');
  await movePole(page, 12, 9.01, 413.5);
  await capture('stakeout-on-target');
  await pressButtons(page, 'Save as staked');
  await capture('stakeout-far');
  await pressButtons(page, 'Stakeout list');
  await capture('stakeout-list');
  await pressButtons(page, 'Back', 'Offset');
  await capture('offset');
});

test('field aids', async ({page, capture}) => {
  await openMoreItem(page, 'Compass and AR');
  await pressButtons(page, 'Choose a target');
  await pickFeature(page, 'Corner 6');
  await capture('compass');
  await getChoice(page, 'AR camera').click();
  await updateSurvey(page, {tiltDeg: 90, magneticHeadingDeg: 345});
  await capture('ar');
  await pressButtons(page, 'Back');
  await openMoreItem(page, 'Weather');
  await capture('weather-empty');
  await pressButtons(page, 'Add a forecast server');
  await getField(page, 'Forecast URL').fill(
    new URL('/weather', page.url()).href,
  );
  await pressButtons(page, 'Save');
  await capture('weather');
  await pressButtons(page, 'Back');
  await openMoreItem(page, 'Alerts');
  await capture('alerts-empty');
  await pressButtons(page, 'Add an alert');
  await pickFeature(page, 'Corner 3');
  await getField(page, 'Distance').fill('50');
  await capture('alert-new');
  await pressButtons(page, 'Save');
  await capture('alerts');
  await movePole(page, 100, 18);
  await capture('alert-raised');
});
