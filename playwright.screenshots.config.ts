import {defineConfig} from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: 'e2e/screenshots',
  testIgnore: [],
  timeout: 600_000,
  use: {...testConfig.use, deviceScaleFactor: Number(process.env.SCALE ?? 1)},
});
