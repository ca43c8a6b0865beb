import type {Locator, Page} from '@playwright/test';

import {getButton} from './app';
import {openMoreItem} from './map';

export function getMap(page: Page): Locator {
  return page
    .getByRole('img', {name: 'Map', exact: true})
    .filter({visible: true});
}

/** From the map, opens the screen that plans a download. */
export async function openNewDownload(page: Page): Promise<void> {
  await openMoreItem(page, 'Offline downloads');
  await getButton(page, 'Download a map').click();
  await getButton(page, 'Download').waitFor();
}
