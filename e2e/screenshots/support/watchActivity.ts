import type {Page, Request} from '@playwright/test';

/** Longer than a sheet's fade. */
const IDLE_DURATION_MS = 400;
const POLL_INTERVAL_MS = 50;
/** A screen that reads storage all the time, such as a recording track, is captured after this long. */
const TIMEOUT_MS = 15_000;

/**
 * Returns a function that waits until the app has stopped loading. Tiles arrive over HTTP, and the
 * preview reaches its files and database over a WebSocket, which is seen from the next page load on.
 */
export function watchActivity(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastActivityTime = 0;
  const recordActivity = () => {
    lastActivityTime = Date.now();
  };
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  page.on('domcontentloaded', () => pendingRequests.clear());
  page.on('websocket', socket => socket.on('framesent', recordActivity));

  return async () => {
    const deadline = Date.now() + TIMEOUT_MS;
    await page.evaluate(() => new Promise(requestAnimationFrame));
    recordActivity();
    while (
      Date.now() < Math.min(lastActivityTime + IDLE_DURATION_MS, deadline)
    ) {
      await page.waitForTimeout(POLL_INTERVAL_MS);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      if (pendingRequests.size > 0) {
        recordActivity();
      }
    }
  };
}
