import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, PREVIEW_URL, SERVER_ENVIRONMENT } from './support/environment';

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  // Maps are drawn in software, which is slow on a busy machine.
  timeout: 180_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run --silent dev -- --sample',
    cwd: '..',
    env: { ...SERVER_ENVIRONMENT, API_BASE_URL: API_URL },
    url: `${API_URL}/health`,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    timeout: 600_000,
  },
});
