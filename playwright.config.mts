import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/browser-phone';

/** A test's page lives for seconds, too briefly for optimising its code or collecting its garbage to pay. */
const BRIEF_PAGES = '--js-flags=--max-opt=1 --min-semi-space-size=32 --initial-old-space-size=256';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/support/export-web-app.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions([BRIEF_PAGES]),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
