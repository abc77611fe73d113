import { expect, test } from './support/fixtures';
import { exportGpxFile } from './support/hikes';
import { queryRenderedFeatures } from './support/map';
import { INHOLDING_STOPS, pressButton, pressTrailAt, storeDraft } from './support/planner';

test('plans a route across a restart, saves it and exports it', async ({ app, page }) => {
  const trail = await app.findTrail('Mirror Lake');
  await app.open('/plan', { tier: 'pro' });

  await pressButton(page, 'Plan a route');
  await pressTrailAt(page, trail, 100);
  await pressTrailAt(page, trail, 1050);
  await expect(page.getByLabel('Distance: 0.6 mi')).toBeVisible();
  await app.restart('/plan');
  await pressButton(page, /^Continue planning/);
  await pressButton(page, 'Out and back');
  await expect(page.getByLabel('Distance: 1.2 mi')).toBeVisible();
  await pressButton(page, 'Save route');
  await page.getByLabel('Route name').fill('Lunch walk');
  await pressButton(page, 'Save');
  await page.getByText('Route · Out and back').waitFor();

  expect((await exportGpxFile(page)).text).toMatch(/<rte>\s*<name>Lunch walk<\/name>\s*<rtept /);
});

test('edits a saved route to cross private land, and sends it to a watch', async ({
  app,
  page,
}) => {
  await storeDraft(page, INHOLDING_STOPS);
  await app.open('/planner', { tier: 'pro' });
  await expect(page.getByText(/^Going around adds/)).toBeVisible();
  await pressButton(page, 'Save route');
  await pressButton(page, 'Save');

  await pressButton(page, /^Edit route/);
  await page.getByRole('switch', { name: 'Avoid private land' }).click();
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('alert').filter({ hasText: 'of private land' })).toBeVisible();
  await pressButton(page, /^Send to watch/);
  await pressButton(page, /^Garmin/);
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Share file');

  expect((await pendingDownload).suggestedFilename()).toMatch(/-Route\.fit$/);
});

test('the planner draws the wildfire layer', async ({ app, page }) => {
  await storeDraft(page, INHOLDING_STOPS);
  await app.open('/planner', { tier: 'pro' });

  await pressButton(page, 'Map layers');
  await page.getByRole('switch', { name: 'Wildfires' }).click();

  await expect.poll(() => queryRenderedFeatures(page, 'wildfires-fill')).not.toEqual([]);
});
