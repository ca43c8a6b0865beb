import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 20_000;

/** Polls until `condition` holds, for results that arrive over a socket or from another process. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Not true after ${TIMEOUT_MS} ms: ${condition}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
