import type {Locator, Page} from '@playwright/test';

import {getButton, getField, getText} from './app';

/** Points from the centre of the map; y grows downwards. */
export type MapOffset = [x: number, y: number];

/** Opens an item of the More sheet, such as `Import` or `Attribute table`. */
export async function openMoreItem(page: Page, label: string): Promise<void> {
  await getButton(page, 'More').click();
  await getButton(page.getByRole('dialog'), label).click();
}

/** Opens an item of the Tools sheet, such as `Area` or `Stakeout`. */
export async function openTool(page: Page, label: string): Promise<void> {
  await getButton(page, 'Tools').click();
  await getButton(page.getByRole('dialog'), label).click();
  await getButton(page, 'Tools').waitFor({state: 'hidden'});
}

/** Saves the open feature form and waits for the map. */
export async function saveFeature(page: Page, name: string): Promise<void> {
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
  await getButton(page, 'Tools').waitFor();
}

export async function waitForPosition(page: Page): Promise<void> {
  await getText(page, 'Ground, sea level').waitFor();
}

/** Opens the form of a new waypoint at the GNSS position. */
export async function startWaypoint(page: Page): Promise<void> {
  await waitForPosition(page);
  await getButton(page, 'Waypoint').click();
}

/** Saves a waypoint at the GNSS position. */
export async function addWaypoint(page: Page, name: string): Promise<void> {
  await startWaypoint(page);
  await saveFeature(page, name);
}

export function getMap(page: Page): Locator {
  return page.getByRole('img', {name: 'Map', exact: true});
}

async function moveMouse(
  page: Page,
  [x, y]: MapOffset,
  steps = 1,
): Promise<void> {
  const box = (await getMap(page).boundingBox())!;
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps,
  });
}

export async function tapMap(page: Page, offset: MapOffset): Promise<void> {
  await moveMouse(page, offset);
  await page.mouse.down();
  await page.mouse.up();
}

export async function dragOnMap(
  page: Page,
  [start, ...offsets]: MapOffset[],
): Promise<void> {
  await moveMouse(page, start);
  await page.mouse.down();
  for (const offset of offsets) {
    await moveMouse(page, offset, 6);
  }
  await page.mouse.up();
}

/** Holds a finger on the map until the form of a new waypoint opens. */
export async function longPressMap(
  page: Page,
  offset: MapOffset,
): Promise<void> {
  await moveMouse(page, offset);
  await page.mouse.down();
  await getField(page, 'Name').waitFor();
  await page.mouse.up();
}

/** Searches for a feature by name and opens its panel. */
export async function showFeature(page: Page, name: string): Promise<void> {
  await getButton(page, 'Search the map').click();
  await getField(page, 'Name, value or coordinates').fill(name);
  await getButton(page.getByRole('dialog'), name).click();
  await getButton(page, `Actions for ${name}`).waitFor();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}

export function getReadout(page: Page, label: string, value: string): Locator {
  return page.getByRole('group', {name: `${label}: ${value}`, exact: true});
}

/** Places a vertex of the active tool by UTM coordinates, in the zone of the map's centre. */
export async function typeVertex(
  page: Page,
  [easting, northing, heightM]: number[],
): Promise<void> {
  await getButton(page, 'Type').click();
  await getField(page, 'Easting').fill(String(easting));
  await getField(page, 'Northing').fill(String(northing));
  await getField(page, /^Height/).fill(String(heightM ?? ''));
  await getButton(page.getByRole('dialog'), 'Done').click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}
