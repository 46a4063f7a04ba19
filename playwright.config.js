import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.js';
import { PHONES } from './test/flows/support/phones.js';

export default defineConfig({
  testDir: 'test/flows',
  globalSetup: './test/flows/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: PHONES.usual,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
