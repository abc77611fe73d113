import { dragBy } from './support/explore';
import { expect, test } from './support/fixtures';
import {
  moveMapTo,
  pressLockedLandLayer,
  PRIVATE_INHOLDING,
  setPurchaseOutcome,
  turnOnLandLayer,
} from './support/land';
import { pressMap, queryRenderedFeatures } from './support/map';

test('a locked layer opens the Paywall, and stays locked after a refusal', async ({
  app,
  page,
}) => {
  await app.open();
  await setPurchaseOutcome(page, 'refusal');

  await pressLockedLandLayer(page);
  await page.getByRole('heading', { name: 'See whose land you’re on' }).waitFor();
  await page.getByRole('button', { name: 'Get Pro' }).click();
  await page.getByText('The purchase didn’t go through').waitFor();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Map layers' }).click();

  await expect(page.getByRole('button', { name: /^Land ownership.*Needs Pro/ })).toBeVisible();
  expect(await queryRenderedFeatures(page, 'land-fill')).toEqual([]);
});

test('a purchase lands in the land layer', async ({ app, page }) => {
  await app.open();
  await pressLockedLandLayer(page);

  await page.getByRole('button', { name: 'Get Pro' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect
    .poll(() => queryRenderedFeatures(page, 'land-fill'))
    .toContainEqual(expect.objectContaining({ owner_class: 'state', access: 'public' }));
});

test('a tap on the private inholding outlines it and shows its card', async ({
  app,
  hiker,
  page,
}) => {
  await app.open('/', { tier: 'pro' });
  await turnOnLandLayer(page);
  await moveMapTo({ page, hiker }, PRIVATE_INHOLDING);

  await pressMap(page, PRIVATE_INHOLDING);

  await expect(page.getByRole('region', { name: 'Land details' })).toContainText(
    'Private property',
  );
  await expect.poll(() => queryRenderedFeatures(page, 'parcel-outline')).not.toEqual([]);
});

test('Trail detail warns about a private stretch and marks it', async ({ app, page }) => {
  const trail = await app.findTrail('Granite Creek');

  await app.open(`/trails/${trail.id}`, { tier: 'pro' });

  await expect(page.getByText(/^Crosses .* of private land$/)).toBeVisible();
  await expect
    .poll(() => queryRenderedFeatures(page, 'land-warning-band'))
    .toContainEqual(expect.objectContaining({ warning: 'private' }));
});

test('a swipe down on the land card closes it', async ({ app, page }) => {
  const card = page.getByRole('region', { name: 'Land details' });
  await app.open('/', { tier: 'pro' });
  await page.getByText('You’re on state land').click();
  await card.getByText('Open to the public').waitFor();

  await dragBy(card.getByRole('heading').first(), { y: 120 });

  await expect(card).toBeHidden();
});
