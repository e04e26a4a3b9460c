import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH.');

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  projects: [
    { name: 'tests', testDir: './tests' },
    { name: 'screenshots', testDir: './screens', timeout: 300_000 },
  ],
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    locale: 'en-NG',
    timezoneId: 'Africa/Lagos',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
});
