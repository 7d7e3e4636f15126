import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';
import {
  API_URL,
  DATABASE_URL,
  PORTS,
  PREVIEW_URL,
  USES_DEV_SERVERS,
} from './e2e/support/environment';

const SERVER_START_TIMEOUT_MS = 180_000;

export default defineConfig({
  timeout: 150_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  globalSetup: './e2e/support/buildPreview.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    // The acceptance tests share one database, and each starts by emptying it.
    { name: 'acceptance', testDir: 'e2e/acceptance', workers: 1, use: { locale: 'en' } },
    { name: 'screenshots-ja', testDir: 'e2e/screenshots', use: { locale: 'ja' } },
    { name: 'screenshots-en', testDir: 'e2e/screenshots', use: { locale: 'en' } },
  ],
  webServer: [
    {
      command: 'poetry -C server run python -m dev',
      env: { ...PORTS, DATABASE_URL },
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: USES_DEV_SERVERS,
    },
    {
      command: `npm run dev:preview -- --port ${PORTS.PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: API_URL, CI: 'true' },
      url: `${PREVIEW_URL}/status`,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: USES_DEV_SERVERS,
    },
  ],
});
