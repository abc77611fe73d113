import { getEventHazard, isMarineEvent } from '@lodgepole/core/alerts/nwsEvents';
import type { FeedId } from '@lodgepole/core/api/alerts';
import {
  CAPTURES,
  ingestCapture,
  loadZoneDatasets,
  readCapture,
} from '@lodgepole/dev/server/capturedFeeds';
import { encodeFeatures } from '@lodgepole/dev/server/sample-feeds/formats';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { hmsFeed } from '../feeds/hms';
import { nwsFeed } from '../feeds/nws';
import { FEEDS } from '../ingestion';
import { type AlertServer, createAlertServer } from './support/alertServer';

let api: AlertServer;

async function listCapturedAlerts(feedId: FeedId, url?: string) {
  api.clock.nowMs = CAPTURES[feedId].capturedAt.getTime();
  return (await api.getAlerts(url)).alerts.filter(({ feed }) => feed === feedId);
}

beforeAll(async () => {
  api = await createAlertServer();
  await api.importDatasets(await loadZoneDatasets());
  await Promise.all(FEEDS.map((feed) => ingestCapture(api.dependencies, feed)));
});
afterAll(() => api.close());

it('gives every non-marine NWS alert an area', async () => {
  const [messageCount, marineCount, repeatCount, cancellationCount] = [396, 74, 3, 2];

  const alerts = await listCapturedAlerts('nws');

  expect(alerts.filter(({ area }) => area.coordinates.length > 0)).toHaveLength(
    messageCount - marineCount - repeatCount - cancellationCount,
  );
});

it('drops the test and the cancellation of a real NWS page', async () => {
  const download = vi
    .fn()
    .mockResolvedValueOnce(await readCapture('nws_alerts_list_sample.json'))
    .mockResolvedValueOnce(encodeFeatures([]));

  const records = await nwsFeed.fetchRecords({ ...api.dependencies, feedClient: { download } });

  expect(records).toHaveLength(3);
});

it('has specific guidance for every land event type that names a hazard', async () => {
  const { eventTypes } = JSON.parse(String(await readCapture('nws_alert_types.json')));

  const generalEvents = eventTypes.filter(
    (event: string) => !isMarineEvent(event) && getEventHazard(event) === 'general',
  );

  expect(generalEvents).toEqual(['Administrative Message', 'Test']);
});

it('serves all 152 fires, including those with invalid perimeters', async () => {
  expect(await listCapturedAlerts('wfigs', '/fire?bbox=-180,-90,180,90')).toHaveLength(152);
});

it('reads each density of a real smoke archive', async () => {
  const alerts = await listCapturedAlerts('hms');

  expect(alerts.map(({ hazard }) => hazard)).toEqual(['heavySmoke', 'mediumSmoke', 'lightSmoke']);
});

it('reads a real smoke archive without polygons', async () => {
  const feedClient = { download: () => readCapture('hms_smoke20261118.zip') };

  expect(await hmsFeed.fetchRecords({ ...api.dependencies, feedClient })).toEqual([]);
});

it('reports the smoke of June 8, 2023 in the air of Philadelphia', async () => {
  const alerts = await listCapturedAlerts('airnow', '/alerts?bbox=-75.2,39.9,-75.1,40');

  expect(alerts.find(({ text }) => text.includes('Philadelphia'))?.aqi).toBe(270);
});
