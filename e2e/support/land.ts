import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { Page } from '@playwright/test';

import type { Hiker } from './fixtures';

export const PRIVATE_INHOLDING = { lat: 44.757, lon: -114.768 };

export async function turnOnLandLayer(page: Page) {
  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('switch', { name: 'Land ownership' }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('heading', { name: 'Map layers' }).waitFor({ state: 'detached' });
}

export async function pressLockedLandLayer(page: Page) {
  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('button', { name: /^Land ownership/ }).click();
}

/** Puts the hiker at `position`, and centers the Map there. */
export async function moveMapTo({ page, hiker }: { page: Page; hiker: Hiker }, position: LatLon) {
  await hiker.setPosition(position);
  await page.getByRole('button', { name: /my location/i }).click();
}

export function setPurchaseOutcome(page: Page, outcome: 'success' | 'refusal' | 'timeout') {
  return page.evaluate(
    (value) => window.preview.services.billing.store.setState({ outcome: value }),
    outcome,
  );
}
