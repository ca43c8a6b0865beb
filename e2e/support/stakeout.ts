import type {Page} from '@playwright/test';

import type {SurveyState} from '../../dev/standIns/survey/createSurveySimulator';
import {solveDirect} from '../../src/geodesy/measurement';
import {setPosition} from './gnss';

/** UTM 33N E 482 310, N 5 604 118: the origin of the sample projects. */
const SAMPLE_ORIGIN = [14.7500993, 50.5886982];

/** Puts the pole at a distance east and north of the sample origin. */
export async function movePole(
  page: Page,
  eastM: number,
  northM: number,
  heightM = 412,
): Promise<void> {
  const [lon, lat] = solveDirect(
    solveDirect(SAMPLE_ORIGIN, 90, eastM),
    0,
    northM,
  );
  await setPosition(page, {lon, lat, heightM});
}

export async function updateSurvey(
  page: Page,
  changes: Partial<SurveyState>,
): Promise<void> {
  await page.evaluate(state => window.simulator.survey.update(state), changes);
}

export function readSurvey(page: Page): Promise<SurveyState> {
  return page.evaluate(() => window.simulator.survey.get());
}

/** Chooses a feature in the open picker. */
export async function pickFeature(page: Page, name: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', {name: 'Search'}).fill(name);
  await sheet.getByRole('button', {name, exact: true}).click();
}
