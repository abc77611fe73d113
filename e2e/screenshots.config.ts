import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

const VIEWPORTS = { large: { width: 430, height: 932 }, small: { width: 360, height: 640 } };

export default defineConfig({
  ...testConfig,
  testMatch: '*.screenshots.ts',
  timeout: 600_000,
  projects: (['light', 'dark'] as const).flatMap((colorScheme) =>
    Object.entries(VIEWPORTS).map(([sizeName, viewport]) => ({
      name: `${colorScheme}-${sizeName}`,
      use: { colorScheme, viewport, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    })),
  ),
});
