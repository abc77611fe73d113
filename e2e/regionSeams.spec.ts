import type { Page } from '@playwright/test';
import { meanBy, range, windowed } from 'es-toolkit';
import sharp from 'sharp';

import { searchFromMap } from './support/explore';
import { expect, test } from './support/fixtures';
import { getMapCamera, waitForMapIdle } from './support/map';
import { insertRegionRow, waitForRegion } from './support/regions';

/** On a shaded slope, at the west edge of the region "East". */
const EDGE_POINT = { lat: 44.7075, lon: -114.78516 };

/** In gray levels. Terrain alone stays under 1, and a seam is about 10. */
const MAX_LINE_CONTRAST = 2;

// At one pixel per point, a half-point error can round to nothing.
test.use({ viewport: { width: 361, height: 640 }, deviceScaleFactor: 2 });

/** How much the most distinct pixel column near `EDGE_POINT` differs from its neighbors. */
async function measureLineContrast(page: Page) {
  await waitForMapIdle(page);
  const { x, y } = await page.evaluate(
    (point) => window.preview.services.mapView.inspector.getPagePoint(point),
    EDGE_POINT,
  );
  const png = await page.screenshot({
    clip: { x: Math.round(x) - 4, y: Math.round(y), width: 8, height: 40 },
  });
  const { data, info } = await sharp(png).grayscale().raw().toBuffer({ resolveWithObject: true });
  const columnMeans = range(info.width).map((column) =>
    meanBy(range(info.height), (row) => data[row * info.width + column]),
  );
  return Math.max(
    ...windowed(columnMeans, 3).map(([left, middle, right]) =>
      Math.abs(middle - (left + right) / 2),
    ),
  );
}

test('overlapping regions show no line at an edge after a zoom gesture', async ({ app, page }) => {
  await app.open('/plan');
  await insertRegionRow(page, 'West', [-114.82, 44.69, -114.76, 44.71]);
  await insertRegionRow(page, 'East', [-114.78, 44.69, -114.72, 44.71]);
  await app.restart('/plan');
  await waitForRegion(page, 'East');
  await app.goOffline();
  await page.getByRole('tab', { name: 'Map' }).click();
  await searchFromMap(page, 'mirror dome');
  await page.getByRole('button', { name: /^Mirror Dome/ }).click();
  await page.getByRole('img', { name: /^Map showing/ }).waitFor();
  const { zoom } = await getMapCamera(page);

  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, -40);

  await expect.poll(async () => (await getMapCamera(page)).zoom).toBeGreaterThan(zoom);
  await expect.poll(() => measureLineContrast(page)).toBeLessThan(MAX_LINE_CONTRAST);
});
