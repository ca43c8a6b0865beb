import type {Page} from '@playwright/test';

interface Fiber {
  memoizedProps?: {maxFontSizeMultiplier?: number};
  return: Fiber | null;
}

/**
 * Scales the mounted text as a phone's font size setting does. react-native-web drops
 * `maxFontSizeMultiplier` from the DOM, so that limit is read from the element's React props.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(scale => {
    document.getElementById('text-scale')?.remove();
    if (scale === 1) {
      return;
    }
    const elements = document.querySelectorAll<HTMLElement>(
      '[dir=auto], [dir=auto] span',
    );
    const rules = [...elements].map((element, index) => {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
        fiber = fiber.return;
      }
      const factor = Math.min(
        scale,
        fiber?.memoizedProps?.maxFontSizeMultiplier ?? scale,
      );
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, index, factor, fontSize, lineHeight};
    });
    const style = document.createElement('style');
    style.id = 'text-scale';
    for (const {element, index, factor, fontSize, lineHeight} of rules) {
      element.dataset.textIndex = String(index);
      style.append(`[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`);
    }
    document.head.append(style);
  }, fontScale);
}
