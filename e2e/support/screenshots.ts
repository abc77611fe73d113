import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page, TestInfo } from '@playwright/test';

import { expect, test as appTest } from './fixtures';
import { waitForMapIdle } from './map';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const LARGE_PHONE = { insets: { top: 54, bottom: 34 }, keyboardHeight: 346 };
const SMALL_PHONE = { insets: { top: 24, bottom: 0 }, keyboardHeight: 280 };

/** Longer than any transition in the app. */
const SETTLE_DURATION_MS = 400;

/** react-native-web takes the dialog role from a sheet while another sheet covers it. */
const COVERED_SHEET_SELECTOR = '[aria-modal]:not([role])';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(COVERED_SHEET_SELECTOR)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

function getPhone({ project }: TestInfo) {
  return project.name.endsWith('large') ? LARGE_PHONE : SMALL_PHONE;
}

function setKeyboardVisible(page: Page, isKeyboardVisible: boolean) {
  return page.evaluate((state) => window.preview.services.system.store.setState(state), {
    isKeyboardVisible,
  });
}

interface ScreenshotFixtures {
  /** Saves a screenshot, and fails on any serious accessibility violation in it. */
  capture: (name: string, page?: Page) => Promise<void>;
  /** Focuses `field`, and captures the part of the screen that a keyboard leaves uncovered. */
  captureWithKeyboard: (name: string, field: Locator) => Promise<void>;
}

export const test = appTest.extend<ScreenshotFixtures>({
  capture: async ({ page: appPage }, use, testInfo) => {
    const session = await appPage.context().newCDPSession(appPage);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: getPhone(testInfo).insets,
    });

    await use(async (name, page = appPage) => {
      await waitForMapIdle(page);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, testInfo.project.name, `${name}.png`),
      });
      expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },

  captureWithKeyboard: async ({ page, viewport, capture }, use, testInfo) => {
    await use(async (name, field) => {
      await field.focus();
      await page.setViewportSize({
        ...viewport,
        height: viewport.height - getPhone(testInfo).keyboardHeight,
      });
      await setKeyboardVisible(page, true);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await field.scrollIntoViewIfNeeded();
      await capture(name);
      await expect.soft(field, `focused field of ${name}`).toBeInViewport();
      await setKeyboardVisible(page, false);
      await page.setViewportSize(viewport);
    });
  },
});
