import { defineConfig } from '@playwright/test';

import { chromiumPath } from './dev/chromium';

const PORT = process.env.E2E_PORT ?? '8390';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only in a fresh browser is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: `npm run preview:build && npm run preview:serve -- --port ${PORT}`,
    cwd: __dirname,
    url: baseURL,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
