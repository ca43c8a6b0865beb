import type {Page} from '@playwright/test';

import {
  expect,
  getButton,
  getField,
  getText,
  loadSampleProject,
  openProject,
  test,
  updatePhone,
} from './support/app';
import {openMoreItem} from './support/map';
import {
  movePole,
  pickFeature,
  readSurvey,
  updateSurvey,
} from './support/stakeout';

async function openSampleScreen(page: Page, item: string) {
  await loadSampleProject(page);
  await openProject(page, 'Plot A');
  await openMoreItem(page, item);
}

test('acceptance 10: a 50 m alert fires once and does not repeat inside', async ({
  page,
}) => {
  await openSampleScreen(page, 'Alerts');
  await getButton(page, 'Add an alert').click();
  await pickFeature(page, 'Corner 3');
  await getField(page, 'Distance').fill('50');
  await getButton(page, 'Save').click();
  const walkTo = async (distanceM: number) => {
    await movePole(page, 118 - distanceM, 18);
    await expect(
      getText(page, `Within 50 m · ${distanceM} m away`),
    ).toBeVisible();
  };
  await walkTo(60);
  await walkTo(45);
  await expect(getText(page, 'You are within 50 m.')).toBeVisible();
  await getButton(page, 'Dismiss alert').click();

  await walkTo(10);
  await walkTo(48);
  await expect(getButton(page, 'Dismiss alert')).toBeHidden();
  expect((await readSurvey(page)).soundCounts.alert).toBe(1);
});

test('AR marks the target only while the camera faces it', async ({page}) => {
  await openSampleScreen(page, 'Compass and AR');
  await getButton(page, 'Choose a target').click();
  await pickFeature(page, 'Corner 6');
  await page.getByRole('radio', {name: 'AR camera'}).click();

  await updateSurvey(page, {tiltDeg: 90, magneticHeadingDeg: 355});
  await expect(page.getByRole('img', {name: /^Corner 6$/})).toBeVisible();
  await updateSurvey(page, {magneticHeadingDeg: 120});
  await expect(page.getByLabel('Corner 6 is out of view')).toBeVisible();
});

test('without the camera permission the dial remains', async ({page}) => {
  await updatePhone(page, {
    permissions: {
      location: 'granted',
      bluetooth: 'granted',
      notifications: 'granted',
      camera: 'blocked',
    },
  });
  await openSampleScreen(page, 'Compass and AR');
  await page.getByRole('radio', {name: 'AR camera'}).click();

  await expect(getButton(page, 'Allow the camera')).toBeVisible();
  await expect(page.getByLabel(/^Heading \d+° true$/)).toBeVisible();
});

test('the weather keeps the last forecast when offline', async ({page}) => {
  await openSampleScreen(page, 'Weather');
  await getButton(page, 'Add a forecast server').click();
  await getField(page, 'Forecast URL').fill(
    new URL('/weather', page.url()).href,
  );
  await getButton(page, 'Save').click();
  await expect(getText(page, '14°C')).toBeVisible();

  await updatePhone(page, {isOffline: true});
  await getButton(page, 'Refresh').click();
  await expect(getText(page, 'Showing the last forecast')).toBeVisible();
  await expect(getText(page, '14°C')).toBeVisible();
});
