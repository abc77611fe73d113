import { MARKUP_NAME } from '@lodgepole/core/gpx/__tests__/support/gpxFixtures';
import { parseGpx } from '@lodgepole/core/gpx/parseGpx';
import { serializeGpx } from '@lodgepole/core/gpx/serializeGpx';
import type { Hike } from '@lodgepole/mobile/lib/hikes/hike';
import type { Page } from '@playwright/test';
import { DOMParser } from '@xmldom/xmldom';

import { buildStoredHike } from '../dev/fakes/storedHike';
import { expect, test } from './support/fixtures';
import { buildWalkedGpxPath, exportGpxFile, importGpxFile, insertHikes } from './support/hikes';

async function openMyHikesWith(page: Page, overrides: Partial<Hike> = {}) {
  const storedHike = buildStoredHike(overrides);
  // The app opens an unsaved hike that it finds while it starts.
  await page.getByText('No routes yet').waitFor();
  await insertHikes(page, [storedHike]);
  await page.getByRole('tab', { name: 'Hikes' }).click();
  return storedHike;
}

test('acceptance check 5: a hike saves with a retry button when health is denied', async ({
  app,
  page,
}) => {
  await app.open('/plan', { permissions: { health: 'denied' } });
  await openMyHikesWith(page, { state: 'finished' });
  await page.getByText('Morning hike').click();

  await page.getByRole('button', { name: 'Save hike' }).click();
  await expect(page.getByText('Not in Apple Health')).toBeVisible();
  await page.getByRole('button', { name: 'Open Apple Health' }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Added to Apple Health')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('group', { name: 'Hike: 1' })).toBeVisible();
});

test('acceptance check 6: an exported hike is GPX 1.1 with all of its points', async ({
  app,
  page,
}) => {
  await app.open('/plan');
  const { points } = await openMyHikesWith(page, { name: MARKUP_NAME });
  await page.getByText(MARKUP_NAME).click();

  const { fileName, text } = await exportGpxFile(page);

  const root = new DOMParser().parseFromString(text, 'text/xml').documentElement;
  expect(fileName).toBe('Tom-Jos-5-6.gpx');
  expect(root.namespaceURI).toBe('http://www.topografix.com/GPX/1/1');
  expect(root.getElementsByTagName('name')[0].textContent).toBe(MARKUP_NAME);
  expect(root.getElementsByTagName('trkpt').length).toBe(points.length);
});

test('acceptance check 12: a deleted hike disappears with its track points', async ({
  app,
  page,
}) => {
  await app.open('/plan');
  await openMyHikesWith(page);

  await page.getByRole('button', { name: 'Options for Morning hike' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete hike' }).click();

  await expect(page.getByText('No hikes yet. Tap Record on the map.')).toBeVisible();
  const points = await page.evaluate(() =>
    window.preview.services.database.selectRows('SELECT * FROM track_points'),
  );
  expect(points).toEqual([]);
});

test('a name typed on the summary survives a restart', async ({ app, page }) => {
  await app.open('/plan');
  await openMyHikesWith(page, { state: 'finished' });
  await page.getByText('Morning hike').click();

  await page.getByRole('textbox', { name: 'Hike name' }).fill('Sunrise with Jo');
  await app.restart();

  await expect(page.getByRole('textbox', { name: 'Hike name' })).toHaveValue('Sunrise with Jo');
});

test.describe('an imported GPX file', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('/plan');
    const path = buildWalkedGpxPath(await app.findTrail('Mirror Lake'));
    await importGpxFile(page, 'lake.gpx', serializeGpx({ ...path, name: 'Lake day' }));
    await page.getByText('Lake day').click();
  });

  test('can be followed', async ({ page }) => {
    await page.getByRole('button', { name: 'Start hike' }).click();

    await expect(page.getByText(/to the turnaround/)).toBeVisible();
  });

  test('exports as a rte', async ({ page }) => {
    const { text } = await exportGpxFile(page);

    expect(parseGpx(text)).toMatchObject([{ kind: 'rte', name: 'Lake day' }]);
  });
});
