import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test as appTest } from './fixtures';
import { waitForMapIdle } from './map';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const LARGE_PHONE_INSETS = { top: 54, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0 };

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

/** `capture(name)` saves a screenshot, and fails on any serious accessibility violation in it. */
export const test = appTest.extend<{ capture: (name: string, page?: Page) => Promise<void> }>({
  capture: async ({ page: appPage }, use, { project }) => {
    const session = await appPage.context().newCDPSession(appPage);
    const insets = project.name.endsWith('large') ? LARGE_PHONE_INSETS : SMALL_PHONE_INSETS;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await use(async (name, page = appPage) => {
      await waitForMapIdle(page);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
      expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },
});
