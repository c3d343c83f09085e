import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/node/chromium';

const PREVIEW_URL = 'http://127.0.0.1:4179';

export default defineConfig({
  outputDir: 'output/test-results',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    command: `sirv dist/preview --quiet --dev --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port}`,
    url: PREVIEW_URL,
  },
});
