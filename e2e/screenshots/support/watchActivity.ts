import type {Page, Request} from '@playwright/test';

/** Counted in frames, so that a slow machine waits longer. Together they outlast a sheet's fade. */
const IDLE_POLL_COUNT = 7;
const POLL_INTERVAL_MS = 50;
/** A screen that reads storage all the time, such as a recording track, is captured after this long. */
const TIMEOUT_MS = 15_000;

/**
 * Returns a function that waits until the app has stopped loading. Tiles arrive over HTTP, and the
 * preview reaches its files and database over a WebSocket, which is seen from the app's next start on.
 */
export function watchActivity(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let idlePollCount = 0;
  const recordActivity = () => {
    idlePollCount = 0;
  };
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  page.on('domcontentloaded', () => pendingRequests.clear());
  page.on('websocket', socket => socket.on('framesent', recordActivity));

  return async () => {
    const deadline = Date.now() + TIMEOUT_MS;
    recordActivity();
    while (idlePollCount < IDLE_POLL_COUNT && Date.now() < deadline) {
      await page.waitForTimeout(POLL_INTERVAL_MS);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      idlePollCount = pendingRequests.size > 0 ? 0 : idlePollCount + 1;
    }
  };
}
