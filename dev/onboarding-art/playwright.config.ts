import { defineConfig } from '@playwright/test';

import testConfig from '../../e2e/playwright.config';

/** Borrows the browser tests' Chromium and their server on the sample area. */
export default defineConfig({
  ...testConfig,
  testMatch: 'renderScenes.ts',
  outputDir: '../../test-results',
  workers: 1,
  use: { ...testConfig.use, viewport: { width: 430, height: 620 }, deviceScaleFactor: 2.5 },
  webServer: [testConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
});
