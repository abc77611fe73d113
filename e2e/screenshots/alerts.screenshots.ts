import type { AlertsResponse } from '@lodgepole/core/api/alerts';
import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';

import { ALERTS_URL, pressSampleFire, zoomOutToAlerts } from '../support/alerts';
import { API_URL } from '../support/environment';
import { pressMap } from '../support/map';
import { test } from '../support/screenshots';

const ENDED_ALERT_PATH = '/alerts/nws-0000000000000000';
const LONG_HEADLINE = 'Captain Josephine Abernathy Memorial Meadows Lightning Complex';
const REFRESH_DURATION_MS = 4 * 60 * 1000;
const OFFLINE_DURATION_MS = 3 * 60 * 60 * 1000;

/** Under the sample smoke and air quality, away from any trail. */
const SMOKE_POINT = { lat: 44.756, lon: -114.7 };

async function overrideAlerts(page: Page, change: (body: AlertsResponse) => object) {
  await page.unroute(ALERTS_URL);
  await page.route(ALERTS_URL, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, ...change(body) } });
  });
}

function scrollToAlerts(page: Page) {
  return page
    .getByRole('heading', { name: 'Alerts', exact: true })
    .evaluate((element) => element.scrollIntoView());
}

test('alerts', async ({ app, page, capture }) => {
  await app.open('/safety', { tier: 'pro' });
  await page.getByText('Red Flag Warning').waitFor();
  await scrollToAlerts(page);
  await capture('alerts');

  await page.getByText('Red Flag Warning').click();
  await capture('alert-weather');
  await page.getByText(/^Issued .* Source/).scrollIntoViewIfNeeded();
  await capture('alert-official-text');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByText('Sample Ridge Fire').click();
  await capture('alert-fire');
  await app.goOffline();
  await app.advanceClock(OFFLINE_DURATION_MS);
  await capture('alert-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await scrollToAlerts(page);
  await capture('alerts-offline');
});

test('alerts without a list', async ({ app, page, capture }) => {
  await page.route(ALERTS_URL, noop);
  await app.open('/safety', { permissions: { location: 'denied' } });
  await scrollToAlerts(page);
  await capture('alerts-locked');

  await page.evaluate(() => window.preview.services.billing.setTier('pro'));
  await page.getByText('Alerts near you need your location').waitFor();
  await scrollToAlerts(page);
  await capture('alerts-no-location');

  await page.evaluate(() =>
    window.preview.services.location.foregroundPermission.setState('granted'),
  );
  await app.restart('/safety');
  await scrollToAlerts(page);
  await capture('alerts-loading');

  await overrideAlerts(page, () => ({ alerts: [] }));
  await app.restart('/safety');
  await page.getByText('No alerts near you').waitFor();
  await scrollToAlerts(page);
  await capture('alerts-empty');

  await overrideAlerts(page, ({ alerts, feeds }) => ({
    alerts: [{ ...alerts.find(({ fire }) => fire), headline: LONG_HEADLINE }],
    feeds: feeds.slice(0, 2),
  }));
  await app.advanceClock(REFRESH_DURATION_MS);
  await page.getByText('Couldn’t check smoke or air quality').waitFor();
  await capture('alerts-stale-feed');

  await app.restart(ENDED_ALERT_PATH);
  await page.getByText('This alert is no longer current').waitFor();
  await capture('alert-ended');

  await page.route(`${API_URL}/alerts/*`, (route) => route.abort());
  await app.restart(ENDED_ALERT_PATH);
  await page.getByText('Couldn’t load this alert').waitFor();
  await capture('alert-error');
});

test('alert layers', async ({ app, page, capture }) => {
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  await app.open('/', { tier: 'pro' });
  await page.getByTestId('trail-card').first().waitFor();
  await zoomOutToAlerts(page);
  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('switch', { name: 'Wildfires' }).click();
  await page.getByRole('switch', { name: 'Weather, smoke and air' }).click();
  await capture('alert-layers-sheet');

  await closeButton.click();
  await capture('alert-layers');

  await pressMap(page, SMOKE_POINT);
  await capture('alert-layers-point');
  await page.getByRole('button', { name: 'Close alerts here' }).click();

  await pressSampleFire(app, page);
  await capture('alert-layers-fire');
  await page.getByRole('button', { name: 'Close fire details' }).click();

  await app.goOffline();
  await app.advanceClock(OFFLINE_DURATION_MS);
  await capture('alert-layers-offline');
});

test('alerts on a trail', async ({ app, page, capture }) => {
  const trail = await app.findTrail('Mirror Lake');
  await app.open(`/trails/${trail.id}`, { tier: 'pro' });
  await page.getByText('Sample Ridge Fire').scrollIntoViewIfNeeded();
  await capture('trail-alerts');
});
