import {afterEach} from '@jest/globals';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}
