import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.build/playwright',
  reporter: 'list',
  // The tests share one database, whose season each of them sets.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
