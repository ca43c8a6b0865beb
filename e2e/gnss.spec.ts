import {readFileSync, writeFileSync} from 'node:fs';

import type {Page} from '@playwright/test';

import type {GnssServerInfo} from '../dev/server/gnss/startGnssServers';
import {createGtx} from '../dev/testing/createGtx';
import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  pickFiles,
  receiveSharedFile,
  test,
} from './support/app';
import {
  addSimulatedReceiver,
  connectSimulatedReceiver,
  openGnssTab,
  sendSentences,
  updateGnss,
} from './support/gnss';
import {
  addWaypoint,
  getReadout,
  openMoreItem,
  showFeature,
} from './support/map';

async function openGnssScreen(page: Page): Promise<void> {
  await getButton(page, /^GNSS: /).click();
}

async function readServerInfo(page: Page): Promise<GnssServerInfo> {
  return (await page.request.get('/gnss')).json();
}

async function chooseOption(page: Page, name: string): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('radio', {name, exact: true})
    .click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}

let ggaTimer: NodeJS.Timeout | undefined;

/** Repeats a GGA with a new time each second, in place of the simulated epochs. */
async function streamGga(page: Page, fields: string): Promise<void> {
  await updateGnss(page, {rateHz: 0});
  let epochIndex = 0;
  ggaTimer = setInterval(() => {
    const time = `1200${String(epochIndex++ % 60).padStart(2, '0')}.00`;
    void Promise.allSettled([sendSentences(page, [`GNGGA,${time},${fields}`])]);
  }, 1000);
}

test.beforeEach(({page}) => createProject(page, 'Plot A'));
test.afterEach(() => clearInterval(ggaTimer));

test('acceptance 6: GGA quality 4 reads fixed, with its HDOP and satellite count', async ({
  page,
}) => {
  await connectSimulatedReceiver(page);
  await streamGga(page, '5035.0,N,01445.0,E,4,17,0.82,414.0,M,43.7,M,1.0,0001');
  await expect(
    getButton(page, 'GNSS: Fixed HDOP 0.82 · 17 sats'),
  ).toBeVisible();
});

test('acceptance 7: the caster receives GGA every 10 s and RTCM reaches the receiver', async ({
  page,
}) => {
  const {casterPort, user, password} = await readServerInfo(page);
  const startTimestamp = Date.now();
  const listGgaTimestamps = async () =>
    (await readServerInfo(page)).ggaTimestamps.filter(
      timestamp => timestamp >= startTimestamp,
    );
  await openGnssScreen(page);
  await addSimulatedReceiver(page);
  await openGnssTab(page, 'NTRIP');
  await getButton(page, 'Add a profile').click();
  await getField(page, 'Host').fill('127.0.0.1');
  await getField(page, 'Port').fill(String(casterPort));
  await getField(page, 'Username').fill(user);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Browse mountpoints').click();
  await getButton(page, 'VRS_MSM').click();
  await expect(page.getByRole('switch', {name: 'Send GGA'})).toBeChecked();
  await getButton(page, 'Connect').click();

  await expect(getText(page, 'Connected')).toBeVisible();
  await expect.poll(listGgaTimestamps).toHaveLength(2);
  const [firstTimestamp, secondTimestamp] = await listGgaTimestamps();
  expect(secondTimestamp - firstTimestamp).toBeGreaterThan(8000);
  expect(secondTimestamp - firstTimestamp).toBeLessThan(13_000);
  expect(
    await page.evaluate(
      () => window.simulator.gnss.state.get().correctionByteCount,
    ),
  ).toBeGreaterThan(5000);
});

test('acceptance 8: an average of 30 samples is saved with its deviations', async ({
  page,
}) => {
  await openGnssScreen(page);
  await addSimulatedReceiver(page);
  await updateGnss(page, {rateHz: 0});
  await openGnssTab(page, 'Average');
  await getButton(page, 'Start averaging').click();
  await expect(getButton(page, 'Stop')).toBeDisabled();
  // 50° N 15° E is UTM 33N E 500 000.00, N 5 538 630.70, and 0.00001′ of latitude is 1.854 cm there.
  const samples = [
    '4959.99999,N,01500.0,E,4,17,0.8,401.95',
    '5000.00001,N,01500.0,E,4,17,0.8,402.05',
  ];
  await sendSentences(
    page,
    Array.from(
      {length: 30},
      (_, index) =>
        `GNGGA,1200${index + 10}.00,${samples[index % 2]},M,44.0,M,,`,
    ),
  );
  await expect(getReadout(page, 'Samples', '30')).toBeVisible();
  await getButton(page, 'Use this position').click();
  await getField(page, 'Name').fill('Corner 1');
  await getButton(page, 'Save').click();
  await page.getByRole('tablist').waitFor();
  await getButton(page, 'Back').click();

  await showFeature(page, 'Corner 1');
  await expect(getText(page, /E\s500\s000\.00/)).toBeVisible();
  await expect(getText(page, /N\s5\s538\s630\.70/)).toBeVisible();
  await expect(getText(page, '400.00 m')).toBeVisible();
  await expect(getText(page, 'Fixed · 30 samples')).toBeVisible();
  await expect(
    getText(page, 'SD 1.9 cm horizontal, 5.1 cm vertical'),
  ).toBeVisible();
});

test('shows no data when the link drops, and reconnects by itself', async ({
  page,
}) => {
  await connectSimulatedReceiver(page);
  await updateGnss(page, {isReceiverInRange: false});
  await expect(getButton(page, 'GNSS: No data')).toBeVisible();
  await updateGnss(page, {isReceiverInRange: true});
  await expect(getButton(page, /^GNSS: Fixed/)).toBeVisible();
});

test('explains that a fix is below the project’s minimum quality', async ({
  page,
}) => {
  await openGnssScreen(page);
  await openGnssTab(page, 'Receiver');
  await getButton(page, 'Minimum quality').click();
  await chooseOption(page, 'Fixed');
  await openGnssTab(page, 'Average');
  await expect(
    getText(page, 'This project needs a fix of at least Fixed.'),
  ).toBeVisible();
});

test('asks for the height reference, then applies an imported geoid once', async ({
  page,
}) => {
  const gridPath = test.info().outputPath('national.gtx');
  writeFileSync(
    gridPath,
    createGtx([
      [45, 45],
      [45, 45],
    ]),
  );
  await openGnssScreen(page);
  await addSimulatedReceiver(page);
  await streamGga(page, '5030.0,N,01430.0,E,4,17,0.8,447.0,M,0.0,M,,');
  await getButton(page, 'Choose').click();
  await chooseOption(page, 'Ellipsoid');
  // The question above the rows leaves with the next epoch, which moves them.
  await getText(page, 'Ground above sea level').waitFor();
  await getButton(page, 'Choose').waitFor({state: 'hidden'});
  await getButton(page, 'Geoid').click();
  await pickFiles(page, getButton(page, 'Import a GTX grid'), [gridPath]);
  await expect(getText(page, '400.000 m')).toBeVisible();
});

test('saves the log of a Wi-Fi receiver', async ({page}) => {
  const {wifiReceiverPort} = await readServerInfo(page);
  await openGnssScreen(page);
  await openGnssTab(page, 'Receiver');
  await getButton(page, 'Add a receiver').click();
  await page.getByRole('radio', {name: 'Wi-Fi'}).click();
  await getField(page, 'Host').fill('127.0.0.1');
  await getField(page, 'Port').fill(String(wifiReceiverPort));
  await getButton(page, 'Connect').click();
  await getButton(page, 'Save').click();
  await page.getByRole('heading', {name: 'Fixed'}).waitFor();
  await openGnssTab(page, 'Log');
  await getButton(page, 'Pause').click();
  const path = await receiveSharedFile(page, getButton(page, 'Save to a file'));
  expect(readFileSync(path, 'ascii')).toMatch(/\$GNGGA,.+,E,4,.+\*\w\w\r\n/);
});

test('says when Bluetooth is off, and finds receivers once it is on', async ({
  page,
}) => {
  await updateGnss(page, {isBluetoothOn: false});
  await openGnssScreen(page);
  await openGnssTab(page, 'Receiver');
  await getButton(page, 'Add a receiver').click();
  await expect(getText(page, /^Bluetooth is off/)).toBeVisible();
  await updateGnss(page, {isBluetoothOn: true});
  await getButton(page, 'Scan again').click();
  await expect(getButton(page, 'Rover 1')).toBeVisible();
});

test('corrects the pole height of a recorded point', async ({page}) => {
  await connectSimulatedReceiver(page);
  await addWaypoint(page, 'Corner 1');
  await openMoreItem(page, 'Attribute table');
  await page.getByRole('checkbox', {name: 'Select Corner 1'}).click();
  await getButton(page, 'Pole height').click();
  await getField(page, 'Actual pole height').fill('1.8');
  await getButton(page, 'Correct heights').click();
  await getButton(page, 'Back').click();
  await showFeature(page, 'Corner 1');
  await expect(getText(page, '412.56 m')).toBeVisible();
});

test('keeps a typed pole height when the phone is turned', async ({page}) => {
  const {width, height} = page.viewportSize()!;
  await openGnssScreen(page);
  await getButton(page, 'Antenna height').click();
  await getField(page, 'Pole height').fill('1.85');
  await page.setViewportSize({width: height, height: width});

  await getButton(page, 'Save').click();
  await expect(getText(page, '1.850 m')).toBeVisible();
  await page.setViewportSize({width, height});
});

test('asks before Back discards a running average', async ({page}) => {
  await openGnssScreen(page);
  await openGnssTab(page, 'Average');
  await getButton(page, 'Start averaging').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});
