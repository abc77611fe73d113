import { expect, test } from './support/fixtures';
import { startTrailHike } from './support/recorder';

test.use({ viewport: { width: 1280, height: 900 } });

test('the control panel walks a trail and stands still until the check-in', async ({
  app,
  hiker,
  page,
}) => {
  await startTrailHike({ app, hiker, page });

  await page.getByRole('button', { name: /^Walk / }).click();
  await page.getByRole('group', { name: /^Steps: [1-9]/ }).waitFor();
  await page.getByRole('button', { name: 'Stand still for 20 min' }).click();

  await expect(page.getByRole('dialog').getByText('Are you OK?')).toBeVisible();
});

test('the control panel walks on from the same distance after a reload', async ({
  app,
  hiker,
  page,
}) => {
  await startTrailHike({ app, hiker, page });
  await hiker.walk(200);
  await app.restart('/recorder');
  await page.getByLabel('Walking speed').selectOption('5');

  await page.getByRole('button', { name: /^Walk / }).click();
  await page.getByRole('button', { name: 'Stop walking' }).waitFor();

  const { distanceM } = await page.evaluate(() => window.preview.hiker.store.getState());
  expect(distanceM).toBeGreaterThanOrEqual(200);
});
