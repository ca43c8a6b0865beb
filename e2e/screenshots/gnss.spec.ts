import {
  createProject,
  getButton,
  getField,
  getText,
  updatePhone,
} from '../support/app';
import {addSimulatedReceiver, openGnssTab, updateGnss} from '../support/gnss';
import {closeSheet, pressButtons, test} from './support/capture';

test.beforeEach(async ({page}) => {
  await createProject(page, 'Plot A');
  await pressButtons(page, /^GNSS: /);
});

test('receiver', async ({page, capture}) => {
  await openGnssTab(page, 'Receiver');
  await pressButtons(page, 'Add a receiver');
  await capture('scan');
  await closeSheet(page);
  await addSimulatedReceiver(page);
  await capture('receiver');
  for (const tabName of ['Log', 'Sky']) {
    await openGnssTab(page, tabName);
    await capture(tabName.toLowerCase());
  }
  await pressButtons(page, 'Antenna height');
  await capture('antenna');
  await closeSheet(page);
  await updateGnss(page, {isReceiverInRange: false});
  await getText(page, 'No data').waitFor();
  await capture('link-lost');
});

test('averaging', async ({page, capture}) => {
  await addSimulatedReceiver(page);
  await updateGnss(page, {hasNoise: true});
  await openGnssTab(page, 'Average');
  await capture('average');
  await pressButtons(page, 'Start averaging');
  await capture('averaging');
  await getButton(page, 'Use this position').waitFor();
  await capture('averaged');
});

test('corrections', async ({page, capture}) => {
  const {casterPort, user, password} = await (
    await page.request.get('/gnss')
  ).json();
  await addSimulatedReceiver(page);
  await openGnssTab(page, 'NTRIP');
  await capture('ntrip-empty');
  await pressButtons(page, 'Add a profile');
  await pressButtons(page, 'Connect');
  await capture('ntrip-invalid');
  await pressButtons(page, 'Back', 'Add a profile');
  await getField(page, 'Host').fill('127.0.0.1');
  await getField(page, 'Port').fill(String(casterPort));
  await getField(page, 'Username').fill(user);
  await getField(page, 'Password').fill('mistyped');
  await capture('ntrip-profile');
  await updatePhone(page, {isOffline: true});
  await pressButtons(page, 'Browse mountpoints');
  await capture('mountpoints-offline');
  await updatePhone(page, {isOffline: false});
  await pressButtons(page, 'Try again');
  await getButton(page, 'VRS_MSM').waitFor();
  await capture('mountpoints');
  await pressButtons(page, 'VRS_MSM', 'Connect');
  await getText(page, /^The caster refused/).waitFor();
  await capture('ntrip-refused');
  await pressButtons(page, 'Edit VRS_MSM');
  await getField(page, 'Password').fill(password);
  await pressButtons(page, 'Save');
  await getText(page, 'Connected').waitFor();
  await capture('ntrip');
  await updatePhone(page, {isOffline: true});
  await capture('ntrip-offline');
});
