import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';

import { dragBy, searchFromMap } from '../support/explore';
import { expect } from '../support/fixtures';
import { insertRegionRow, panUntilNotDownloaded, saveRegion } from '../support/regions';
import { test } from '../support/screenshots';

const LONG_NAME = 'Captain Josephine Abernathy Memorial Wildflower Meadows Trail';

/** Copies the saved region into one row per status. They appear after a restart. */
async function insertRegionOfEachStatus(page: Page) {
  await page.evaluate(() =>
    window.preview.services.database.execute(`
      INSERT INTO regions
      SELECT 'outdated', 'Storm Peak Wilderness', bbox, json_set(pack, '$.dataVersion', '0'), download
      FROM regions`),
  );
  const download = {
    files: [{ name: 'basemap', sizeBytes: 18e6, md5: '0' }],
    downloadedBytes: 11e6,
  };
  await insertRegionRow(page, 'Kestrel River', [-114.72, 44.63, -114.66, 44.69], download);
  await insertRegionRow(page, 'Granite Creek', [-114.8, 44.74, -114.74, 44.79], download);
  await insertRegionRow(page, 'Mount Kestrel', [-114.86, 44.7, -114.8, 44.75], {
    ...download,
    failureCause: 'checksum',
  });
  await insertRegionRow(page, LONG_NAME, [-114.88, 44.63, -114.8, 44.69], {
    ...download,
    isPaused: true,
  });
}

test('Add region', async ({ app, page, capture, captureWithKeyboard }) => {
  await app.open('/plan');
  await capture('regions-empty');

  await page.getByRole('button', { name: 'Add region' }).click();
  const downloadButton = page.getByRole('button', { name: 'Download', exact: true });
  await expect(downloadButton).toBeEnabled();
  await capture('add-region');
  await captureWithKeyboard('add-region-keyboard', page.getByLabel('Region name'));

  await dragBy(page.getByTestId('selection-bottom-right'), { x: -90, y: -60 });
  await dragBy(page.getByTestId('selection-top-left'), { x: 20, y: 40 });
  await expect(downloadButton).toBeEnabled();
  await capture('add-region-resized');

  await page.evaluate(() => window.preview.services.files.store.setState({ capacityBytes: 150e6 }));
  await dragBy(page.getByTestId('selection-move'), { x: 30 });
  await page.getByText(/^Free up/).waitFor();
  await capture('add-region-low-storage');

  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 13 });
  await page.getByText('This area is too large').waitFor();
  await capture('add-region-too-large');

  await app.goOffline();
  await capture('add-region-offline');
});

test('saved regions', async ({ app, page, capture, captureWithKeyboard }) => {
  await app.open('/plan');
  await saveRegion(page, 'Osprey Lake');
  await capture('regions-saved');

  await page.getByRole('button', { name: 'Osprey Lake' }).click();
  await capture('region-options');
  await page.getByRole('button', { name: 'Rename' }).click();
  await captureWithKeyboard('region-rename-keyboard', page.getByRole('textbox'));
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Osprey Lake' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await capture('region-delete');

  await insertRegionOfEachStatus(page);
  await page.route(/file=terrain/, noop);
  await app.restart('/plan');
  await page.getByText(/^[\d.]+ of [\d.]+ MB/).waitFor();
  await capture('regions-statuses');

  await app.goOffline();
  await page.getByRole('button', { name: 'Osprey Lake' }).click();
  await page.getByRole('button', { name: 'Show on map' }).click();
  await page.getByTestId('topo-map').waitFor();
  await capture('map-saved-region');
  await panUntilNotDownloaded(page);
  await capture('map-not-downloaded');

  await searchFromMap(page, 'mirror');
  await page.getByText('From your saved regions').waitFor();
  await capture('search-saved-regions');
});

test('Save map', async ({ app, page, capture }) => {
  const trail = await app.findTrail('Mirror Lake');
  await page.route('**/regions/estimate', noop);
  await app.open(`/trails/${trail.id}`);
  await page.getByLabel('Elevation profile').waitFor();
  await capture('save-map-estimating');

  await page.unroute('**/regions/estimate');
  await app.restart(`/trails/${trail.id}`);
  await page.getByRole('button', { name: 'Start hike here' }).click();
  await page.getByRole('button', { name: 'Not now' }).waitFor();
  await capture('save-map-offer');

  await page.route(/file=terrain/, noop);
  await page.getByRole('button', { name: 'Save map' }).click();
  await page
    .getByText(/^[\d.]+ of [\d.]+ MB/)
    .last()
    .waitFor();
  await capture('save-map-downloading');

  await page.getByRole('button', { name: 'Back, and keep recording' }).click();
  await capture('trail-saving-map');
});
