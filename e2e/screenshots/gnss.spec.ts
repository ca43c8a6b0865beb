import {createProject, getButton, getField, getText} from '../support/app';
import {addSimulatedReceiver, openGnssTab, updateGnss} from '../support/gnss';
import {closeSheet, pressButtons, test} from './support/capture';

test('gnss', async ({page, capture}) => {
  await createProject(page, 'Plot A');
  await pressButtons(page, /^GNSS: /);
  await openGnssTab(page, 'Receiver');
  await pressButtons(page, 'Add a receiver');
  await capture('scan');
  await closeSheet(page);
  await addSimulatedReceiver(page);
  await capture('receiver');
  for (const tabName of ['Sky', 'Log', 'Average']) {
    await openGnssTab(page, tabName);
    await capture(tabName.toLowerCase());
  }
  await pressButtons(page, 'Start averaging');
  await capture('averaging');
  await openGnssTab(page, 'NTRIP');
  await capture('ntrip-empty');
  const {casterPort, user, password} = await (
    await page.request.get('/gnss')
  ).json();
  await pressButtons(page, 'Add a profile');
  await getField(page, 'Host').fill('127.0.0.1');
  await getField(page, 'Port').fill(String(casterPort));
  await getField(page, 'Username').fill(user);
  await getField(page, 'Password').fill(password);
  await capture('ntrip-profile');
  await pressButtons(page, 'Browse mountpoints');
  await getButton(page, 'VRS_MSM').waitFor();
  await capture('mountpoints');
  await pressButtons(page, 'VRS_MSM', 'Connect');
  await capture('ntrip');
  await updateGnss(page, {isReceiverInRange: false});
  await openGnssTab(page, 'Sky');
  await getText(page, 'No data').waitFor();
  await capture('link-lost');
});
