import type {Page} from '@playwright/test';

import {getButton} from './app';
import {getMap, openMoreItem} from './map';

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

/** Returns the fraction of the map's pixels whose red, green and blue pass `isMatch`. The controls are left out. */
export async function measureMapPixels(
  page: Page,
  isMatch: (red: number, green: number, blue: number) => boolean,
): Promise<number> {
  const box = (await getMap(page).boundingBox())!;
  const clip = {
    x: box.x,
    y: box.y + 240,
    width: box.width - 80,
    height: box.height - 360,
  };
  const screenshot = await page.screenshot({clip});
  const pixels = await page.evaluate(async base64 => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const image = await createImageBitmap(await response.blob());
    const canvas = new OffscreenCanvas(image.width, image.height).getContext(
      '2d',
    )!;
    canvas.drawImage(image, 0, 0);
    return new Uint8Array(
      canvas.getImageData(0, 0, image.width, image.height).data,
    );
  }, screenshot.toString('base64'));
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    matchCount += Number(
      isMatch(pixels[offset], pixels[offset + 1], pixels[offset + 2]),
    );
  }
  return matchCount / (pixels.length / 4);
}
