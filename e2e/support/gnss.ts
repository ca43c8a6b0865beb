import type {Page} from '@playwright/test';

import type {GnssState} from '../../dev/standIns/gnss/createGnssSimulator';
import type {GroundPosition} from '../../dev/standIns/gnss/simulatedNmea';
import {formatSentence} from '../../src/gnss/nmea/framing';
import {getButton, getField} from './app';

/** `heightM` is the ground's, above sea level. The selected receiver sends an epoch at once. */
export async function setPosition(
  page: Page,
  position: Partial<GroundPosition>,
): Promise<void> {
  await page.evaluate(
    changes => window.simulator.gnss.setPosition(changes),
    position,
  );
}

export async function updateGnss(
  page: Page,
  changes: Partial<GnssState>,
): Promise<void> {
  await page.evaluate(
    state => window.simulator.gnss.state.update(state),
    changes,
  );
}

/** Makes the connected external receiver send these sentence bodies, each with its checksum. */
export async function sendSentences(
  page: Page,
  bodies: string[],
): Promise<void> {
  await page.evaluate(
    text => window.simulator.gnss.sendBytes(new TextEncoder().encode(text)),
    bodies.map(body => `${formatSentence(body)}\r\n`).join(''),
  );
}

export async function openGnssTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name, exact: true}).click();
}

/** From the GNSS screen, adds a simulated receiver on its 2 m pole. */
export async function addSimulatedReceiver(
  page: Page,
  name = 'Rover 2',
): Promise<void> {
  await openGnssTab(page, 'Receiver');
  await getButton(page, 'Add a receiver').click();
  await getButton(page.getByRole('dialog'), name).click();
  await getField(page, 'Pole height').fill('2');
  await getButton(page, 'Save').click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}

/** From a screen with the fix badge, connects a receiver with an RTK fix and returns to that screen. */
export async function connectSimulatedReceiver(page: Page): Promise<void> {
  await getButton(page, /^GNSS: /).click();
  await addSimulatedReceiver(page);
  await getButton(page, 'Back').click();
  await getButton(page, /^GNSS: Fixed/).waitFor();
}
