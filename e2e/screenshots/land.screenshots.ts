import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';

import { API_URL } from '../support/environment';
import { moveMapTo, PRIVATE_INHOLDING, turnOnLandLayer } from '../support/land';
import { pressMap } from '../support/map';
import { delayRequests } from '../support/network';
import { test } from '../support/screenshots';

const POINT_URL = `${API_URL}/land/point?*`;
const TRAIL_LAND_URL = `${API_URL}/land/trails/*`;
const LONG_NAME = 'Captain Josephine Abernathy Memorial State Recreation Forest';
const STATE_PARK = { lat: 44.716, lon: -114.729 };

const POINTS_BY_KIND = {
  private: PRIVATE_INHOLDING,
  wilderness: { lat: 44.728, lon: -114.811 },
  unknown: { lat: 44.692, lon: -114.657 },
  restricted: { lat: 44.652, lon: -114.68 },
  closed: { lat: 44.789, lon: -114.748 },
  'no-record': { lat: 44.683, lon: -114.704 },
  'no-data': { lat: 44.7, lon: -114.4 },
};

async function waitForLandDetails(page: Page) {
  await page.getByRole('region', { name: 'Land details' }).waitFor();
  await page.getByLabel('Loading land details').waitFor({ state: 'detached' });
}

test('land layer', async ({ app, hiker, page, capture }) => {
  await app.open();
  await page.getByRole('button', { name: 'Map layers' }).click();
  await capture('layers-locked');

  await page.evaluate(() => window.preview.services.billing.setTier('pro'));
  await page.getByRole('switch', { name: 'Land ownership' }).click();
  await capture('layers');
  await page.getByRole('radio', { name: 'Public or private' }).click();
  await capture('layers-access');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await moveMapTo({ page, hiker }, STATE_PARK);
  await capture('land-map');

  await page.route(POINT_URL, async (route) => {
    const land = await (await route.fetch()).json();
    await route.fulfill({ json: { ...land, parcel: { ...land.parcel, name: LONG_NAME } } });
  });
  await pressMap(page, STATE_PARK);
  await page.getByText(LONG_NAME).waitFor();
  await capture('land-card-long-name');
  await page.route(POINT_URL, noop);
  await pressMap(page, { ...STATE_PARK, lon: STATE_PARK.lon - 0.002 });
  await capture('land-card-loading');
  await page.route(POINT_URL, (route) => route.abort());
  await pressMap(page, { ...STATE_PARK, lon: STATE_PARK.lon + 0.002 });
  await page.getByText('Couldn’t load land details').waitFor();
  await capture('land-card-error');
  await app.goOffline();
  await capture('land-card-offline');
  await page.getByRole('button', { name: 'Close land details' }).click();
  await moveMapTo({ page, hiker }, POINTS_BY_KIND.restricted);
  await page.getByText('Land in gray isn’t loaded').waitFor();
  await capture('land-map-offline');
});

test('land cards', async ({ app, hiker, page, capture }) => {
  await app.open('/', { tier: 'pro' });
  await turnOnLandLayer(page);
  await page.evaluate(() => window.preview.hiker.store.setState({ hasGpsSignal: false }));
  await hiker.standStill(420);
  await page.getByText(/^Last GPS fix/).waitFor();
  await capture('land-map-stale-position');

  await page.evaluate(() => window.preview.hiker.store.setState({ hasGpsSignal: true }));
  for (const [kind, point] of Object.entries(POINTS_BY_KIND)) {
    await moveMapTo({ page, hiker }, point);
    await pressMap(page, point);
    await waitForLandDetails(page);
    await capture(`land-card-${kind}`);
  }

  await moveMapTo({ page, hiker }, POINTS_BY_KIND.wilderness);
  await page.getByText('You’re on Forest Service land').click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await capture('land-card-expanded');
  await page.getByRole('button', { name: 'Less', exact: true }).click();
  await page.getByRole('button', { name: 'Legend' }).click();
  await capture('land-legend');
});

test('land along a trail', async ({ app, hiker, page, capture }) => {
  const trail = await app.findTrail('Granite Creek');
  await app.open(`/trails/${trail.id}`);
  await page.getByText('See whose land it crosses').scrollIntoViewIfNeeded();
  await capture('trail-land-locked');

  await page.route(TRAIL_LAND_URL, (route) => route.abort());
  await page.evaluate(() => window.preview.services.billing.setTier('pro'));
  await page.getByRole('button', { name: 'Check again' }).scrollIntoViewIfNeeded();
  await capture('trail-land-error');

  const releaseRequests = await delayRequests(page, TRAIL_LAND_URL);
  await page.getByRole('button', { name: 'Check again' }).click();
  await capture('trail-land-loading');
  releaseRequests();
  await page.getByText('Boundaries are approximate').scrollIntoViewIfNeeded();
  await capture('trail-land');
  await page.getByRole('button', { name: 'Open full map' }).click();
  await capture('trail-land-map');
  await page.getByRole('button', { name: 'Back' }).click();

  const response = await page.request.get(`${API_URL}/land/trails/${trail.id}`, {
    headers: app.apiHeaders,
  });
  const [publicStretch] = (await response.json()).stretches;
  await hiker.setTrail(trail);
  await page.getByRole('button', { name: 'Start hike here' }).click();
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
  await hiker.walk(publicStretch.endM - 60);
  await turnOnLandLayer(page);
  await page.getByText(/^Private land .* away$/).waitFor();
  await capture('recorder-land-warning');
  await page.getByText(/^Private land .* away$/).click();
  await waitForLandDetails(page);
  await capture('recorder-land-card');

  await page.evaluate(() => window.preview.services.billing.setTier('free'));
  await page.getByText('They need Pro').waitFor();
  await capture('recorder-land-warnings-off');
});
