import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/lib/chromium.js';

const PORT = process.env.TEST_PORT ?? 4791;

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
  webServer: { command: `node scripts/serve.js ${PORT}`, url: `http://127.0.0.1:${PORT}` },
});
