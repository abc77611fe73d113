import { noop } from 'es-toolkit';

import { API_URL } from '../support/environment';
import { dragBy, searchFromMap } from '../support/explore';
import { test } from '../support/screenshots';

const NEARBY_URL = `${API_URL}/trails/nearby?*`;

test('map', async ({ app, page, capture }) => {
  await app.open();
  await page.getByTestId('trail-card').first().waitFor();
  await capture('map');

  await page.getByRole('button', { name: 'Show list' }).click();
  await page.getByTestId('trail-list').waitFor();
  await capture('map-list');
  await page.getByRole('button', { name: 'Show map' }).click();

  await page.getByRole('button', { name: /^Sort/ }).click();
  await capture('map-sort');
  await page.getByRole('radio', { name: 'Nearest first' }).click();

  await page.route(NEARBY_URL, (route) =>
    route.fulfill({ json: { trails: [], isTruncated: false } }),
  );
  await page.getByRole('button', { name: 'Difficulty' }).click();
  await page.getByRole('checkbox', { name: 'Expert' }).click();
  await capture('map-filter');
  await page.getByRole('button', { name: 'Show trails' }).click();
  await page.getByText('No trails match').waitFor();
  await capture('map-no-match');
});

test('map without trails', async ({ app, page, capture }) => {
  await app.open('/', { permissions: { location: 'denied' } });
  await page.getByText('Location is off').waitFor();
  await capture('map-location-denied');

  await page.route(NEARBY_URL, (route) => route.abort());
  await dragBy(page.getByRole('img', { name: 'Topographic map' }), { y: -60 });
  await page.getByText('Couldn’t load trails').waitFor();
  await capture('map-error');

  await app.goOffline();
  await capture('map-offline');

  await page.route(NEARBY_URL, noop);
  await app.goOnline();
  await capture('map-loading');

  await page.route(NEARBY_URL, (route) =>
    route.fulfill({ json: { trails: [], isTruncated: false } }),
  );
  await dragBy(page.getByRole('img', { name: 'Topographic map' }), { y: -30 });
  await page.getByText('No trails around here').waitFor();
  await capture('map-empty');
});

test('search', async ({ app, page, capture, captureWithKeyboard }) => {
  const field = page.getByRole('searchbox');
  await app.open();
  await searchFromMap(page, 'lake');
  await page.getByText('Show more trails').waitFor();
  await capture('search-results');
  await captureWithKeyboard('search-results-keyboard', field);

  await field.fill('captain josephine');
  const longNameResult = page.getByRole('button', { name: /^Captain Josephine/ });
  await longNameResult.waitFor();
  await capture('search-long-name');
  await longNameResult.click();
  await page.getByText('Start hike here').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('img', { name: /^Map showing Captain Josephine/ }).waitFor();
  await capture('map-long-name');

  await searchFromMap(page, 'mt kestrel');
  await page.getByRole('button', { name: /^Mount Kestrel Peak/ }).click();
  await capture('map-place');

  await page.getByRole('button', { name: 'Search: Mount Kestrel' }).click();
  await capture('search-suggestions');

  await field.fill('zzyzx');
  await page.getByText('No trails or places match').waitFor();
  await captureWithKeyboard('search-empty', field);

  await page.route(`${API_URL}/search?*`, (route) => route.abort());
  await field.fill('osprey');
  await page.getByText('Couldn’t load search results').waitFor();
  await captureWithKeyboard('search-error', field);

  await app.goOffline();
  await capture('search-offline');

  await page.route(`${API_URL}/search?*`, noop);
  await app.goOnline();
  await capture('search-loading');
});

test('trail detail', async ({ app, page, capture }) => {
  const trail = await app.findTrail('Mount Kestrel');
  await app.open(`/trails/${trail.id}`);
  await page.getByText('Start hike here').waitFor();
  await capture('trail');

  const profile = page.getByRole('slider', { name: 'Elevation profile' });
  await profile.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await dragBy(profile, { x: -60 });
  await capture('trail-scrubbed');

  await page
    .getByText('Copy coordinates')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('trail-actions-locked');

  await page.getByRole('button', { name: 'Open full map' }).click();
  await capture('trail-map');
});

test('trail detail with a long name and no approach or elevation', async ({
  app,
  page,
  capture,
}) => {
  const trail = await app.findTrail('Captain Josephine');
  const overrides = {
    gainM: null,
    elevationProfile: [],
    difficulty: 'moderate',
    trailhead: null,
    viaNames: [],
  };
  await page.route(`${API_URL}/trails/${trail.id}`, (route) =>
    route.fulfill({ json: { ...trail, ...overrides } }),
  );
  await app.open(`/trails/${trail.id}`);
  await page.getByText('No elevation data here').waitFor();
  await capture('trail-partial-data');
});

test('trail detail without a trail', async ({ app, page, capture }) => {
  const trailUrl = `${API_URL}/trails/no-such-trail`;
  await page.route(trailUrl, noop);
  await app.open('/trails/no-such-trail');
  await page.getByLabel('Loading trail', { exact: true }).waitFor();
  await capture('trail-loading');

  await page.route(trailUrl, (route) => route.abort());
  await app.restart('/trails/no-such-trail');
  await page.getByText('Couldn’t load this trail').waitFor();
  await capture('trail-error');

  await app.goOffline();
  await capture('trail-offline');

  await page.unroute(trailUrl);
  await app.goOnline();
  await page.getByText('Trail not found').waitFor();
  await capture('trail-not-found');
});
