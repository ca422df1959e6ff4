import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/browser-phone';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/support/export-web-app.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
