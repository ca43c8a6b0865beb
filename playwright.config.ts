import {execSync} from 'node:child_process';
import {availableParallelism} from 'node:os';

import {defineConfig} from '@playwright/test';

const port = process.env.PORT ?? '18080';
const baseURL = `http://127.0.0.1:${port}`;

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome',
      {
        encoding: 'utf8',
      },
    ).trim()
  );
}

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screenshots/**',
  timeout: 120_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  // A flow that passes only when repeated is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Skia draws through WebGL, which needs a software renderer on a machine without a GPU.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    env: {
      NODE_ENV: 'production',
      PORT: port,
      PREVIEW_DATA_DIRECTORY: 'test-results/phones',
    },
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
