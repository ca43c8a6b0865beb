import {getButton, getField, updatePhone} from '../support/app';
import {getChoice} from '../support/forms';
import {connectSimulatedReceiver} from '../support/gnss';
import {openMoreItem, openTool, showFeature} from '../support/map';
import {movePole, pickFeature, updateSurvey} from '../support/stakeout';
import {closeSheet, openSampleMap, pressButtons, test} from './support/capture';

test.beforeEach(({page}) => openSampleMap(page, 'Plot A'));

test('stakeout', async ({page, capture}) => {
  await connectSimulatedReceiver(page);
  await openTool(page, 'Stakeout');
  await capture('stakeout-start');
  await pressButtons(page, 'Design corners');
  await movePole(page, 11.74, 8.67);
  await capture('stakeout-near');
  for (const [stateName, buttonName] of [
    ['stakeout-options', 'Stakeout options'],
    ['stakeout-height', 'Fill: 1.50 m'],
    ['stakeout-outside', 'Save as staked'],
  ]) {
    await pressButtons(page, buttonName);
    await capture(stateName);
    await closeSheet(page);
  }
  await movePole(page, 12, 9.01, 413.5);
  await capture('stakeout-on-target');
  await pressButtons(page, 'Save as staked');
  await capture('stakeout-far');
  await pressButtons(page, 'Stakeout list');
  await getButton(page, 'Undo').waitFor({state: 'hidden'});
  await capture('stakeout-list');
  await getChoice(page, 'Staked points').click();
  await capture('stakeout-staked');
  await pressButtons(
    page,
    'Back',
    'Stakeout options',
    'Stake out something else',
    'A point, line or area',
  );
  await capture('stakeout-picker');
  await pickFeature(page, '412/1');
  await getChoice(page, 'The line').click();
  await movePole(page, 30, 12);
  await capture('stakeout-line');
});

test('offset', async ({page, capture}) => {
  await showFeature(page, 'Corner 2');
  await pressButtons(page, 'Offset');
  await capture('offset');
  await getField(page, 'Distance from A').fill('12.5');
  await getField(page, 'Bearing from A').fill('48');
  await capture('offset-result');
  await getChoice(page, 'Two distances').click();
  await pressButtons(page, 'Base B', 'My position');
  await getField(page, 'Distance from B').fill('5');
  await capture('offset-error');
});

test('compass', async ({page, capture}) => {
  await openMoreItem(page, 'Compass and AR');
  await pressButtons(page, 'Choose a target');
  await pickFeature(page, 'Corner 6');
  await capture('compass');
  await getChoice(page, 'AR camera').click();
  await updateSurvey(page, {tiltDeg: 90, magneticHeadingDeg: 345});
  await capture('ar');
});

test('weather', async ({page, capture}) => {
  await openMoreItem(page, 'Weather');
  await capture('weather-empty');
  await updatePhone(page, {isOffline: true});
  await pressButtons(page, 'Add a forecast server');
  await getField(page, 'Forecast URL').fill(
    new URL('/weather', page.url()).href,
  );
  await pressButtons(page, 'Save');
  await capture('weather-unavailable');
  await updatePhone(page, {isOffline: false});
  await pressButtons(page, 'Try again');
  await capture('weather');
  await updatePhone(page, {isOffline: true});
  await pressButtons(page, 'Refresh');
  await capture('weather-stored');
});

test('alerts', async ({page, capture}) => {
  await openMoreItem(page, 'Alerts');
  await capture('alerts-empty');
  await pressButtons(page, 'Add an alert');
  await pickFeature(page, 'Corner 3');
  await getField(page, 'Distance').fill('50');
  await capture('alert-new');
  await pressButtons(page, 'Save');
  await capture('alerts');
  await pressButtons(page, 'Back');
  await movePole(page, 100, 18);
  await capture('alert-raised');
});
