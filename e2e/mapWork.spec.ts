import type {CDPSession, Page} from '@playwright/test';

import {
  expect,
  isolatedTest,
  loadSampleProject,
  openApp,
  openProject,
} from './support/app';
import {updateGnss} from './support/gnss';
import type {MapOffset} from './support/map';
import {waitForPosition} from './support/map';
import {countWork, installWorkCounters} from './support/mapWork';

const FRAME_DURATION_MS = 16;
const STEP_COUNT = 8;

function getOppositeTouches(radius: number, angle: number): MapOffset[] {
  return [1, -1].map(side => [
    side * radius * Math.cos(angle),
    side * radius * Math.sin(angle),
  ]);
}

/** The touches of each gesture at `progress`. It has begun at 1, and is still under way at 1.2. */
const GESTURES: Record<string, (progress: number) => MapOffset[]> = {
  pan: progress => [[60 * progress, 0]],
  pinch: progress => getOppositeTouches(100 + 25 * progress, 0),
  rotation: progress => getOppositeTouches(100, 0.5 * progress),
};

function sendTouches(
  session: CDPSession,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  offsets: MapOffset[],
): Promise<unknown> {
  return session.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: offsets.map(([x, y], id) => ({id, x: 195 + x, y: 380 + y})),
  });
}

/** Runs the page's clock until the map has read and drawn everything. */
async function waitUntilIdle(page: Page): Promise<void> {
  await expect
    .poll(() => countWork(page, () => page.clock.runFor(1000)), {
      intervals: [100],
    })
    .toMatchObject({
      storageCallCount: 0,
      pendingCallCount: 0,
      redrawCounts: [0, 0],
    });
}

isolatedTest.use({hasTouch: true});

isolatedTest.beforeEach(async ({page}) => {
  await installWorkCounters(page);
  await page.clock.install();
  // Tiles arrive at times of their own, and each is stored.
  await page.route('**/maps/**', route => route.abort());
  // The counters take effect at the next page load.
  await openApp(page);
  await loadSampleProject(page);
  await openProject(page, 'North ridge line');
  await waitForPosition(page);
  await updateGnss(page, {rateHz: 0});
  // The test runs each frame itself, so a slow machine leaves no pause within a gesture.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await waitUntilIdle(page);
});

isolatedTest(
  'the frames of a pan, a pinch and a rotation cause no React render and no SQL',
  async ({page}) => {
    const session = await page.context().newCDPSession(page);
    for (const [name, getTouches] of Object.entries(GESTURES)) {
      const moveFingers = async (from: number, to: number) => {
        for (let step = 1; step <= STEP_COUNT; step++) {
          await sendTouches(
            session,
            'touchMove',
            getTouches(from + ((to - from) * step) / STEP_COUNT),
          );
          await page.clock.runFor(FRAME_DURATION_MS);
        }
      };
      await sendTouches(session, 'touchStart', getTouches(0));
      await moveFingers(0, 1.2);
      await waitUntilIdle(page);
      const work = await countWork(page, () => moveFingers(1.2, 1));
      expect(work, name).toMatchObject({
        reactCommitCount: 0,
        storageCallCount: 0,
      });
      expect(work.redrawCounts[0], name).toBeGreaterThanOrEqual(STEP_COUNT / 2);
      await sendTouches(session, 'touchEnd', []);
      await waitUntilIdle(page);
    }
  },
);

isolatedTest(
  'a new fix redraws the position marker and no layer',
  async ({page}) => {
    const {redrawCounts, storageCallCount} = await countWork(page, async () => {
      await page.evaluate(() => window.simulator.gnss.move(90, 20));
      await page.clock.runFor(1000);
    });
    const [sceneRedrawCount, markerRedrawCount] = redrawCounts;
    expect(markerRedrawCount).toBeGreaterThan(0);
    expect([sceneRedrawCount, storageCallCount]).toEqual([0, 0]);
  },
);
