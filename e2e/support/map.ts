import type {Page} from '@playwright/test';

import {getButton, getField} from './app';

/** Opens an item of the More sheet, such as `Import` or `Attribute table`. */
export async function openMoreItem(page: Page, label: string): Promise<void> {
  await getButton(page, 'More').click();
  await getButton(page.getByRole('dialog'), label).click();
}

/** Opens an item of the Tools sheet, such as `Area` or `Stakeout`. */
export async function openTool(page: Page, label: string): Promise<void> {
  await getButton(page, 'Tools').click();
  await getButton(page.getByRole('dialog'), label).click();
}

/** Saves the open feature form and waits for the map. */
export async function saveFeature(page: Page, name: string): Promise<void> {
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
  await getButton(page, 'Tools').waitFor();
}

/** Opens the form of a new waypoint at the GNSS position. */
export async function startWaypoint(page: Page): Promise<void> {
  await getButton(page, 'Waypoint').click();
}

/** Saves a waypoint at the GNSS position. */
export async function addWaypoint(page: Page, name: string): Promise<void> {
  await startWaypoint(page);
  await saveFeature(page, name);
}
