import {basename} from 'node:path';

import type {Page} from '@playwright/test';

import {
  isolatedTest,
  expect,
  getButton,
  loadSampleProject,
  openProject,
} from '../../support/app';
import {waitForPosition} from '../../support/map';
import {scaleText} from './scaleText';
import type {Variant} from './variants';
import {listVariants, PORTRAIT} from './variants';
import {watchActivity} from './watchActivity';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'radio',
  'switch',
  'tab',
  'slider',
  'textbox',
];

async function expectLabelledControls(page: Page, stateName: string) {
  const snapshot = await page.locator('body').ariaSnapshot();
  const unlabelledControl = new RegExp(
    `- (${CONTROL_ROLES.join('|')})\\b(?! ").*`,
    'g',
  );
  expect.soft(snapshot.match(unlabelledControl), stateName).toBeNull();
}

/** `capture(name)` writes the current state in each variant to screenshots/<variant>/<area>-<name>.png. */
export const test = isolatedTest.extend<{
  capture: (name: string) => Promise<void>;
}>({
  capture: async ({page}, runTest, {file}) => {
    const areaName = basename(file, '.spec.ts');
    const session = await page.context().newCDPSession(page);
    const waitUntilSettled = watchActivity(page);
    let currentLanguageCode = PORTRAIT.languageCode;

    async function applyVariant({viewport, insets, languageCode}: Variant) {
      await scaleText(page, 1);
      await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
      await page.setViewportSize(viewport);
      if (languageCode !== currentLanguageCode) {
        await page.evaluate(code => window.switchLanguage(code), languageCode);
        currentLanguageCode = languageCode;
      }
    }

    await applyVariant(PORTRAIT);
    await runTest(async stateName => {
      await waitUntilSettled();
      for (const [variantName, variant] of listVariants()) {
        await applyVariant(variant);
        await waitUntilSettled();
        if (variant.fontScale !== 1) {
          await scaleText(page, variant.fontScale);
          await waitUntilSettled();
        }
        await page.screenshot({
          path: `screenshots/${variantName}/${areaName}-${stateName}.png`,
          caret: 'initial',
        });
      }
      await applyVariant(PORTRAIT);
      await expectLabelledControls(page, stateName);
    });
  },
});

export async function openSampleMap(
  page: Page,
  projectName = 'North ridge line',
): Promise<void> {
  await loadSampleProject(page);
  await openProject(page, projectName);
  await waitForPosition(page);
}

export async function pressButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await getButton(page, name).last().click();
  }
}

export async function closeSheet(page: Page): Promise<void> {
  await getButton(page.getByRole('dialog'), 'Close').click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}
