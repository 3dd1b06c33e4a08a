import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium.mjs';

const PORT = 4517;

export default defineConfig({
  testDir: '__tests__/e2e',
  outputDir: 'build/browser-results',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  webServer: { command: `node scripts/serve.mjs ${PORT}`, url: `http://127.0.0.1:${PORT}` },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'bench',
      testDir: '__tests__/bench',
      testMatch: 'browser.ts',
      workers: 1,
      timeout: 1_800_000,
    },
  ],
});
