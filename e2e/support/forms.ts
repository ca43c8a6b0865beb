import type {Locator, Page} from '@playwright/test';

import {getButton, getField} from './app';

export function getChoice(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('radio', {name, exact: true});
}

/** From a feature's form, opens the schema editor of its layer. */
export async function openSchemaEditor(page: Page): Promise<void> {
  await getButton(page, 'Feature actions').click();
  await getButton(page, 'Edit form').click();
  await getButton(page, 'Add field').waitFor();
}

/** From the schema editor. */
export async function addField(
  page: Page,
  {name, type, isRequired}: {name: string; type: string; isRequired?: boolean},
): Promise<void> {
  await getButton(page, 'Add field').click();
  await getField(page, 'Field name').fill(name);
  await getChoice(page, type).click();
  if (isRequired) {
    await page.getByRole('switch', {name: 'Required'}).click();
  }
  await getButton(page, 'Save').click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}

/** From a feature's form, takes one photo and leaves the camera open. */
export async function takePhoto(page: Page): Promise<void> {
  await getButton(page, 'Camera').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, /^Photo \d+ of/).waitFor();
}

/** From the attribute table. */
export function getRowNames(page: Page): Locator {
  return getButton(page, /^Show /);
}
