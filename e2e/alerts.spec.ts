import { pressSampleFire, zoomOutToAlerts } from './support/alerts';
import { expect, test } from './support/fixtures';

const OFFLINE_DURATION_MS = 3 * 60 * 60 * 1000;

test('a saved alert opens with its guidance and age after an offline restart', async ({
  app,
  page,
}) => {
  await app.open('/safety', { tier: 'pro' });
  const alertRow = page.getByRole('button', { name: /Red Flag Warning/ });
  await expect(alertRow).toContainText('Where you are');

  await app.goOffline();
  await app.restart('/safety');
  await app.advanceClock(OFFLINE_DURATION_MS);
  await alertRow.click();

  await expect(page.getByText('Couldn’t check weather', { exact: true })).toBeVisible();
  await expect(page.getByText('Don’t park on dry grass.')).toBeVisible();
  await expect(page.getByText('As low as 9 percent.')).toBeVisible();
});

test('a tap on a fire shows its name, size, containment and date', async ({ app, page }) => {
  await app.open('/', { tier: 'pro' });
  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('switch', { name: 'Wildfires' }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await zoomOutToAlerts(page);

  await pressSampleFire(app, page);

  const card = page.getByRole('region', { name: 'Fire details' });
  await expect(card.getByRole('heading')).toHaveText('Sample Ridge Fire');
  await expect(card.getByLabel('Size: 1,180 acres')).toBeVisible();
  await expect(card.getByLabel('Contained: 35 %')).toBeVisible();
  await expect(card).toContainText(/Mapped \w{3} \d+ at/);
});
