import type {Page} from '@playwright/test';

const CHANNEL_TOLERANCE = 12;

/** Counts the pixels of the screen that have the colour `#RRGGBB`. */
export async function countMapPixels(
  page: Page,
  color: string,
): Promise<number> {
  const screenshot = await page.screenshot();
  const channels = [...Buffer.from(color.slice(1), 'hex')];
  return page.evaluate(
    async ({base64, expected, tolerance}) => {
      const bitmap = await createImageBitmap(
        await (await fetch(`data:image/png;base64,${base64}`)).blob(),
      );
      const context = new OffscreenCanvas(
        bitmap.width,
        bitmap.height,
      ).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const {data} = context.getImageData(0, 0, bitmap.width, bitmap.height);
      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        if (
          expected.every(
            (value, index) =>
              Math.abs(data[offset + index] - value) <= tolerance,
          )
        ) {
          pixelCount++;
        }
      }
      return pixelCount;
    },
    {
      base64: screenshot.toString('base64'),
      expected: channels,
      tolerance: CHANNEL_TOLERANCE,
    },
  );
}
