import type {Page} from '@playwright/test';

import {getButton} from './app';
import {openMoreItem} from './map';

/** From the map, opens the screen that plans a download. */
export async function openNewDownload(page: Page): Promise<void> {
  await openMoreItem(page, 'Offline downloads');
  await getButton(page, 'Download a map').click();
  await getButton(page, 'Download').waitFor();
}

export async function chooseDownloadSource(
  page: Page,
  name: string,
): Promise<void> {
  await getButton(page, 'Base map').click();
  await page.getByRole('dialog').getByRole('radio', {name}).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}
