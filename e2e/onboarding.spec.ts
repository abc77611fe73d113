import { getDistanceM } from '@lodgepole/core/geo/distance';
import type { Page } from '@playwright/test';

import { SAMPLE_START_POSITION } from '../dev/sample-data/sampleArea';
import { expect, test } from './support/fixtures';
import { getMapCamera } from './support/map';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function advanceToLocationStep(page: Page) {
  for (const pageNumber of [1, 2, 3]) {
    await page.getByLabel(`Page ${pageNumber} of 3`).waitFor();
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'I understand');
}

test('onboarding with location allowed ends on the map at the hiker', async ({ app, page }) => {
  await app.open('/', { isFreshInstall: true });
  await advanceToLocationStep(page);

  await pressButton(page, 'Continue');
  await pressButton(page, 'Open the map');

  await page.getByTestId('topo-map').waitFor();
  await expect
    .poll(async () => getDistanceM((await getMapCamera(page)).center, SAMPLE_START_POSITION))
    .toBeLessThan(5000);
});

test('onboarding with location denied ends on a map of the continental US', async ({
  app,
  page,
}) => {
  await app.open('/', { isFreshInstall: true, permissions: { location: 'denied' } });
  await advanceToLocationStep(page);

  await pressButton(page, 'Continue without location');
  await pressButton(page, 'Open the map');

  await page.getByTestId('topo-map').waitFor();
  expect((await getMapCamera(page)).zoom).toBeLessThan(4);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('a link into a fresh install opens onboarding first', async ({ app, page }) => {
  await app.open('/settings', { isFreshInstall: true });

  await expect(page.getByRole('heading', { name: 'Know the trail.' })).toBeVisible();
});
