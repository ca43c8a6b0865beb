import type {Locator, Page} from '@playwright/test';

import {
  expect,
  getButton,
  loadSampleProject,
  openProject,
  isolatedTest,
} from './support/app';

function getScaleBar(page: Page, distance: string): Locator {
  return page.getByRole('img', {name: `Scale: ${distance}`});
}

/** Moves two fingers around the middle of the map, from 60 points away at 0° to `radius` at `angleDeg`. */
async function moveTwoFingers(
  page: Page,
  radius: number,
  angleDeg: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    const distance = 60 + ((radius - 60) * step) / stepCount;
    const angle = (angleDeg * Math.PI * step) / 180 / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [1, -1].map((side, id) => ({
        id,
        x: 195 + side * distance * Math.cos(angle),
        y: 380 + side * distance * Math.sin(angle),
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

isolatedTest.use({hasTouch: true});

isolatedTest.beforeEach(async ({page}) => {
  await loadSampleProject(page);
  await openProject(page, 'North ridge line');
  await getScaleBar(page, '50 m').waitFor();
});

isolatedTest(
  'a project reopens at the zoom that it was left at',
  async ({page}) => {
    await moveTwoFingers(page, 170, 0);
    await expect(getScaleBar(page, '50 m')).toBeHidden();
    await getButton(page, 'Back').click();
    await openProject(page, 'North ridge line');
    await expect(getScaleBar(page, '20 m')).toBeVisible();
  },
);

isolatedTest(
  'the north button undoes a two-finger rotation',
  async ({page}) => {
    await moveTwoFingers(page, 60, 70);
    await getButton(page, 'Turn north up').click();
    await expect(getButton(page, 'Turn north up')).toBeHidden();
  },
);
