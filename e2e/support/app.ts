import type {Locator, Page} from '@playwright/test';
import {expect, test as baseTest} from '@playwright/test';

import type {PhoneState} from '../../dev/standIns/Simulator';

export {expect};

function ignoreEvent(): void {}

/** On a running app, this is the equivalent of killing it first. */
export async function openApp(page: Page): Promise<void> {
  // Playwright intercepts the file chooser only some time after its first listener is added.
  page.off('filechooser', ignoreEvent).on('filechooser', ignoreEvent);
  await page.goto('/?phone');
  await page.getByRole('heading').first().waitFor({timeout: 90_000});
}

async function remountApp(page: Page): Promise<void> {
  await page.evaluate(() => window.remountApp());
  await page.getByRole('heading').first().waitFor();
}

/** The browser's storage holds the phone's ID, keychain and simulated state. */
async function replacePhone(page: Page): Promise<void> {
  await page.evaluate(() => {
    localStorage.clear();
    sessionStorage.clear();
  });
  await remountApp(page);
}

/** The test starts on the Projects screen, and fails on an uncaught error. */
async function runOnPhone(
  page: Page,
  runTest: (page: Page) => Promise<void>,
): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await (page.url() === 'about:blank' ? openApp(page) : replacePhone(page));
  await runTest(page);
  page.removeAllListeners('pageerror');
  expect(uncaughtErrors).toEqual([]);
}

/** A new, empty phone in its own browser context, for a test that sets context options. */
export const isolatedTest = baseTest.extend({
  page: ({page}, runTest) => runOnPhone(page, runTest),
});

/** A new, empty phone in the worker's one page, which keeps the app's compiled code. */
export const test = baseTest.extend<object, {workerPage: Page}>({
  workerPage: [
    async ({playwright}, runWorker, {project}) => {
      const {baseURL, locale, viewport, actionTimeout = 0} = project.use;
      // Only a persistent context caches compiled code. The empty path asks for a temporary profile.
      const context = await playwright.chromium.launchPersistentContext('', {
        ...project.use.launchOptions,
        baseURL,
        locale,
        viewport,
      });
      context.setDefaultTimeout(actionTimeout);
      await runWorker(context.pages()[0]);
      await context.close();
    },
    {scope: 'worker'},
  ],
  page: ({workerPage}, runTest) => runOnPhone(workerPage, runTest),
});

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', {name, exact: true});
}

/** Screens below the top one stay mounted, so text is looked up among visible elements only. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, {exact: true}).filter({visible: true});
}

export function getField(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('textbox', {name, exact: true});
}

/** Creates a project and leaves its map open. */
export async function createProject(page: Page, name: string): Promise<void> {
  await getButton(page, 'New project').click();
  await getField(page, 'Project name').fill(name);
  await getButton(page, 'Create').click();
  await getButton(page, 'Back').waitFor();
}

export async function openProject(page: Page, name: string): Promise<void> {
  await getButton(page, `Open ${name}`).click();
  await getButton(page, 'Back').waitFor();
}

export async function loadSampleProject(page: Page): Promise<void> {
  await page.evaluate(() =>
    localStorage.setItem('pendingSeeds', '["sampleProject"]'),
  );
  await remountApp(page);
}

export async function updatePhone(
  page: Page,
  changes: Partial<PhoneState>,
): Promise<void> {
  await page.evaluate(state => window.simulator.phone.update(state), changes);
}

/** Presses `button` and answers the file picker that it opens. */
export async function pickFiles(
  page: Page,
  button: Locator,
  paths: string[],
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button.click(),
  ]);
  await chooser.setFiles(paths);
}

/** Presses `button` and returns the path of the file that it gives to the share sheet. */
export async function receiveSharedFile(
  page: Page,
  button: Locator,
): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button.click(),
  ]);
  const path = test
    .info()
    .outputPath(crypto.randomUUID(), download.suggestedFilename());
  await download.saveAs(path);
  return path;
}
