import type { Bbox } from '@lodgepole/core/geo/coordinates';
import type { RegionDownload } from '@lodgepole/mobile/lib/regions/region';
import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Includes the server's build of the pack. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

const NEW_DOWNLOAD: RegionDownload = {
  scope: 'all',
  isPaused: false,
  failureCause: null,
  packId: null,
  files: [],
  downloadedBytes: 0,
};

/** From Plan, saves the area that Add region opens with, and waits until it is ready. */
export async function saveRegion(page: Page, name: string) {
  await page.getByRole('button', { name: 'Add region' }).click();
  await page.getByLabel('Region name').fill(name);
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await waitForRegion(page, name);
}

/** On Plan, waits until the region is ready. */
export async function waitForRegion(page: Page, name: string) {
  await expect(page.getByRole('button', { name }).first()).toContainText('Saved', {
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}

/** Stores a region with a pending download. The app reads it at its next start. */
export async function insertRegionRow(
  page: Page,
  name: string,
  bbox: Bbox,
  download: Partial<RegionDownload> = {},
) {
  await page.evaluate(
    (parameters) =>
      window.preview.services.database.execute(
        `INSERT INTO regions VALUES (?, ?, ?, 'null', ?)`,
        parameters,
      ),
    [name, name, JSON.stringify(bbox), JSON.stringify({ ...NEW_DOWNLOAD, ...download })],
  );
}

/** From Trail detail or a route, saves its map and waits until it is ready. */
export async function saveMap(page: Page) {
  await page.getByRole('button', { name: 'Save map' }).click();
  await page.getByText('Map saved').waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
}

/** Drags a map that fills the screen, so that the view moves west. */
async function panWest(page: Page) {
  await page.mouse.move(20, 220);
  await page.mouse.down();
  await page.mouse.move(280, 220, { steps: 2 });
  await page.mouse.up();
}

export async function panUntilNotDownloaded(page: Page) {
  await expect(async () => {
    await panWest(page);
    await expect(page.getByText('Not downloaded')).toBeVisible({ timeout: 500 });
  }).toPass();
}
