import path from 'node:path';
import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  OUTPUT_DIRECTORY,
  PREVIEW_URL,
  serverEnvironment,
} from './e2e/support/environment';

export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  // The tests share the server's clock.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    // Chromium scales text only on an emulated phone.
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { isMobile: true },
    },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Monaco',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: {
    command: 'npm run dev -- --reset --no-metro',
    env: serverEnvironment,
    url: PREVIEW_URL,
    timeout: 240_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
});
