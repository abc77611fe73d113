import { getPositionAlong, measureLine } from '@lodgepole/core/geo/measuredLine';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { noop, range } from 'es-toolkit';

import { API_URL } from '../support/environment';
import { test } from '../support/screenshots';
import { waitForWatcherMap } from '../support/share';

function getTimeFromNow(offsetMin: number) {
  return new Date(Date.now() + offsetMin * MS_PER_MINUTE).toISOString();
}

function buildStatus(overrides: object = {}) {
  return {
    sequence: Date.now(),
    sentAt: getTimeFromNow(0),
    expectedReturnAt: getTimeFromNow(180),
    isPaused: false,
    battery: { level: 0.64, isCharging: false },
    ...overrides,
  };
}

test('watcher page', async ({ app, page, capture }) => {
  const post = (path: string, data: object) =>
    page.request.post(API_URL + path, { headers: app.apiHeaders, data });
  async function captureState(name: string, title: string) {
    await page.getByRole('heading', { name: title }).waitFor();
    await capture(`watcher-${name}`);
  }

  await page.request.put(`${API_URL}/dev/entitlement`, {
    headers: app.apiHeaders,
    data: { tier: 'pro' },
  });
  const { id, link } = await (await post('/share', {})).json();
  const trail = await app.findTrail('Captain Josephine');
  const positions = trail.geometry.coordinates;
  const fixes = range(40).map((index) => {
    const [lon, lat] = getPositionAlong(measureLine(positions), index * 60);
    return { t: getTimeFromNow(index - 39), lat, lon, accuracyM: 8 };
  });
  await post(`/share/${id}/course`, { course: { name: trail.name, positions } });
  await page.goto(link);
  await waitForWatcherMap(page);
  await captureState('waiting', 'Waiting for the first location');

  await post(`/share/${id}/fix`, { fixes: fixes.slice(0, 20), status: buildStatus() });
  await captureState('no-gps', 'No new location since');
  await post(`/share/${id}/fix`, { fixes, status: buildStatus({ isPaused: true }) });
  await captureState('paused', 'Hike paused');
  await post(`/share/${id}/fix`, { fixes: [], status: buildStatus() });
  await captureState('live', 'Sharing their location');

  // Only real time makes a share silent, so this one answer is edited.
  const liveState = await (await page.request.get(`${link}/state`)).json();
  const lastContactAt = getTimeFromNow(-47);
  const json = {
    ...liveState,
    phase: 'stale',
    isSilent: true,
    lastContactAt,
    lastFixAt: lastContactAt,
  };
  await page.route('**/state*', (route) => route.fulfill({ json }));
  await captureState('stale', 'No contact since');
  await page.route('**/state*', (route) => route.abort());
  await captureState('connection-lost', 'Your connection is lost');
  await page.unrouteAll();

  await post(`/share/${id}/fix`, {
    fixes: [],
    status: buildStatus({ expectedReturnAt: getTimeFromNow(-25) }),
  });
  await captureState('overdue', 'Overdue since');
  await post(`/share/${id}/fix`, {
    fixes: [],
    status: buildStatus({ battery: { level: 0.12, isCharging: false } }),
  });
  await post(`/share/${id}/sos`, { isActive: true, sequence: 1 });
  await captureState('sos', 'needs help');
  await page.getByText('Times are in your time zone.').scrollIntoViewIfNeeded();
  await capture('watcher-sos-details');
  await page.evaluate(() => window.scrollTo(0, 0));
  await post(`/share/${id}/sos`, { isActive: false, sequence: 2 });
  await captureState('sos-canceled', 'SOS canceled');
  await post(`/share/${id}/end`, {});
  await captureState('ended', 'Sharing has ended');

  await page.route('**/shareMap-*.js', (route) => route.abort());
  await page.goto(link);
  await page.getByText('The map couldn’t load').waitFor();
  await capture('watcher-map-error');

  await page.goto(`${API_URL}/watcher/expired`);
  await captureState('expired', 'This link has expired');

  await page.route('**/state*', noop);
  await page.goto(link);
  await captureState('loading', 'Finding this hike');
});
