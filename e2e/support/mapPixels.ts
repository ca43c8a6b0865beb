import type {Page} from '@playwright/test';

import {getMap} from './map';

const CHANNEL_TOLERANCE = 12;

type ColorTest = (red: number, green: number, blue: number) => boolean;

/** Returns RGBA bytes. The browser decodes the PNG. */
function decodeScreenshot(page: Page, screenshot: Buffer): Promise<Uint8Array> {
  return page.evaluate(async base64 => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const image = await createImageBitmap(await response.blob());
    const {width, height} = image;
    const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
    canvas.drawImage(image, 0, 0);
    return new Uint8Array(canvas.getImageData(0, 0, width, height).data);
  }, screenshot.toString('base64'));
}

function countMatches(pixels: Uint8Array, isMatch: ColorTest): number {
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    matchCount += Number(
      isMatch(pixels[offset], pixels[offset + 1], pixels[offset + 2]),
    );
  }
  return matchCount;
}

/** Counts the pixels of the screen that have the colour `#RRGGBB`. */
export async function countMapPixels(
  page: Page,
  color: string,
): Promise<number> {
  const expectedChannels = Buffer.from(color.slice(1), 'hex');
  const pixels = await decodeScreenshot(page, await page.screenshot());
  return countMatches(pixels, (...channels) =>
    channels.every(
      (value, index) =>
        Math.abs(value - expectedChannels[index]) <= CHANNEL_TOLERANCE,
    ),
  );
}

/** Returns the fraction of the map's pixels that pass `isMatch`. The controls are left out. */
export async function measureMapPixels(
  page: Page,
  isMatch: ColorTest,
): Promise<number> {
  const box = (await getMap(page).boundingBox())!;
  const clip = {
    x: box.x,
    y: box.y + 240,
    width: box.width - 80,
    height: box.height - 360,
  };
  const pixels = await decodeScreenshot(page, await page.screenshot({clip}));
  return countMatches(pixels, isMatch) / (pixels.length / 4);
}
