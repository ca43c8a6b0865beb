import type {Page} from '@playwright/test';

import {expect, getButton, receiveSharedFile} from './app';

/** Picks `option` in the sheet that the row labelled `label` opens. */
export async function chooseOption(
  page: Page,
  label: string,
  option: string,
): Promise<void> {
  await getButton(page, label).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', {name: option, exact: true})
    .click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}

/** On the Export screen, exports the ticked features as `format` and returns the shared file's path. */
export async function exportProject(
  page: Page,
  format: string,
): Promise<string> {
  await chooseOption(page, 'Format', format);
  await expect(getButton(page, 'Format')).toContainText(format);
  return receiveSharedFile(page, getButton(page, /^Export [\d,]+ features?$/));
}
