import type { Position } from '@lodgepole/core/geo/coordinates';
import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import {
  buildNwsMessage,
  buildWfigsPerimeter,
  encodeFeatures,
  encodeHmsArchive,
  formatAirNowLine,
} from '@lodgepole/dev/server/sample-feeds/formats';
import { createSampleFeedClient } from '@lodgepole/dev/server/sample-feeds/sampleFeedClient';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { airNowFeed } from '../feeds/airNow';
import { hmsFeed } from '../feeds/hms';
import { nwsFeed } from '../feeds/nws';
import { wfigsFeed } from '../feeds/wfigs';
import { FEEDS, ingestFeed } from '../ingestion';
import { listAlertsAtPoint } from '../queries';
import { type AlertServer, buildRing, createAlertServer, NOW_MS } from './support/alertServer';

const RING = buildRing([-120.1, 38.9, -119.9, 39.1]);
const TRAIL = {
  type: 'Feature',
  properties: { TRLNAME: 'Ridge Trail', TRLUSE: 'Hiker/Pedestrian' },
  geometry: {
    type: 'LineString',
    coordinates: [
      [-120, 39],
      [-120, 39.03],
    ],
  },
};

let api: AlertServer;
let trailUrl: string;

function encodeFire(attributes = {}, ring = RING, members = {}) {
  return encodeFeatures([buildWfigsPerimeter(ring, NOW_MS, attributes)], members);
}

beforeAll(async () => {
  api = await createAlertServer();
  const content = JSON.stringify({ type: 'FeatureCollection', features: [TRAIL] });
  await api.importDatasets([await api.writeDataset('nps-trails', 'trails.geojson', content)]);
  const { trails } = (await api.server.inject('/trails/nearby?lat=39&lon=-120')).json();
  trailUrl = `/alerts/trails/${trails[0].id}`;
});
beforeEach(() => api.resetFeeds());
afterAll(() => api.close());

describe('fire perimeters', () => {
  it('serves the name, size and containment', async () => {
    await api.ingestBodies(
      wfigsFeed,
      encodeFire({
        attr_IncidentName: 'DOE CANYON',
        attr_IncidentSize: 1000,
        attr_PercentContained: 0,
      }),
    );

    expect((await api.getAlerts('/fire?bbox=-121,38,-119,40')).alerts).toMatchObject([
      { headline: 'Doe Canyon Fire', fire: { areaM2: 4_046_856, containedPercent: 0 } },
    ]);
  });

  it('replaces a fire whose containment changed', async () => {
    await api.ingestBodies(wfigsFeed, encodeFire());

    await api.ingestBodies(wfigsFeed, encodeFire({ attr_PercentContained: 60 }));

    expect((await api.getAlerts()).alerts).toMatchObject([{ fire: { containedPercent: 60 } }]);
  });

  it('keeps both lobes of a self-intersecting perimeter', async () => {
    const ring: Position[] = [
      [0, 0],
      [1, 1],
      [1, 0],
      [0, 1],
      [0, 0],
    ];

    await api.ingestBodies(wfigsFeed, encodeFire({}, ring));

    expect((await api.getAlerts()).alerts[0]?.area.coordinates).toHaveLength(2);
  });

  it('requests pages while the transfer limit is exceeded', async () => {
    const firstPage = encodeFire({}, RING, { properties: { exceededTransferLimit: true } });

    const requests = await api.ingestBodies(wfigsFeed, firstPage, encodeFire({ OBJECTID: 2 }));

    expect(requests.map(({ query }) => query?.resultOffset)).toEqual(['0', '1']);
  });

  it('fails on an ArcGIS error with status 200', async () => {
    const body = Buffer.from('{"error":{"code":429,"message":"Too many requests"}}');

    await expect(api.ingestBodies(wfigsFeed, body)).rejects.toThrow('ArcGIS error 429');
  });
});

describe('smoke', () => {
  const plume = { ring: RING, density: 'Heavy', endMs: NOW_MS };

  it('merges overlapping plumes of one density', async () => {
    await api.ingestBodies(
      hmsFeed,
      encodeHmsArchive([plume, plume, { ...plume, density: 'Light' }]),
    );

    expect(await api.listHeadlines()).toEqual(['Heavy Smoke', 'Light Smoke']);
  });

  it('drops the earlier analyses of the day', async () => {
    const earlyPlume = { ...plume, density: 'Light', endMs: NOW_MS - 6 * MS_PER_HOUR };

    await api.ingestBodies(hmsFeed, encodeHmsArchive([earlyPlume, plume]));

    expect(await api.listHeadlines()).toEqual(['Heavy Smoke']);
  });

  it.each([
    ['missing', null],
    ['empty', encodeHmsArchive([])],
  ])('reads the previous day while the current file is %s', async (_title, body) => {
    const requests = await api.ingestBodies(hmsFeed, body, encodeHmsArchive([plume]));

    expect(requests).toEqual([
      { path: '2027/07/hms_smoke20270717.zip' },
      { path: '2027/07/hms_smoke20270716.zip' },
    ]);
  });

  it.each([
    ['no file', null],
    ['a truncated archive', encodeHmsArchive([plume]).subarray(0, 100)],
  ])('fails on %s', async (_title, body) => {
    await expect(api.ingestBodies(hmsFeed, body)).rejects.toThrow('Ingestion of feed hms failed');
  });
});

describe('air quality', () => {
  const observation = {
    timeMs: NOW_MS,
    areaName: 'Tahoe',
    lat: 39,
    lon: -120,
    aqi: 160,
    category: 'Unhealthy',
  };
  const line = formatAirNowLine(observation);

  it('serves an observation with its time in UTC', async () => {
    await api.ingestBodies(airNowFeed, Buffer.from(`\ufeff${line.replace('\n', '\r\n')}`));

    expect((await api.getAlerts()).alerts).toMatchObject([
      { hazard: 'aqiUnhealthy', aqi: 160, issuedAt: '2027-07-17T20:00:00.000Z' },
    ]);
  });

  it('serves no alert for good air', async () => {
    await api.ingestBodies(
      airNowFeed,
      Buffer.from(formatAirNowLine({ ...observation, category: 'Good' })),
    );

    expect(await api.listHeadlines()).toEqual([]);
  });

  it.each([
    ['line 2 has 3 fields', line + line.slice(0, 20)],
    ['are out of date', formatAirNowLine({ ...observation, timeMs: NOW_MS - 4 * MS_PER_HOUR })],
  ])('fails with "%s"', async (expectedMessage, text) => {
    await expect(api.ingestBodies(airNowFeed, Buffer.from(text))).rejects.toThrow(expectedMessage);
  });
});

describe('the alerts of a trail', () => {
  const nearbyRing = buildRing([-119.99, 39, -119.9, 39.1]);

  it.each([
    ['crosses it', RING, [0]],
    ['is near it', nearbyRing, [expect.closeTo(866, -1)]],
    ['is beyond the margin', buildRing([-119.8, 39, -119.7, 39.1]), []],
  ])('measure a fire that %s', async (_title, ring, expectedDistancesM) => {
    await api.ingestBodies(wfigsFeed, encodeFire({}, ring));

    const { alerts } = await api.getAlerts(trailUrl);

    expect(alerts.map(({ trailDistanceM }) => trailDistanceM)).toEqual(expectedDistancesM);
  });

  it('omit weather that does not touch it', async () => {
    await api.ingestBodies(nwsFeed, encodeFeatures([buildNwsMessage(nearbyRing, NOW_MS, {})]));

    expect(await api.listHeadlines(trailUrl)).toEqual([]);
  });
});

describe('the routes', () => {
  it.each(['/alerts?bbox=0,0,1,1', '/fire?bbox=0,0,1,1', '/alerts/trails/a', '/alerts/a'])(
    'refuse %s on the free tier',
    async (url) => {
      const headers = await createInstallHeaders(api.dependencies, 'free');

      expect((await api.server.inject({ url, headers })).statusCode).toBe(403);
    },
  );

  it.each(['/alerts', '/fire?bbox=1,1,0,0', '/alerts/%00'])('reject %s', async (url) => {
    expect((await api.server.inject({ url, headers: api.headers })).statusCode).toBe(400);
  });

  it('report the last success of each feed', async () => {
    await api.ingestBodies(wfigsFeed, encodeFeatures([]));

    expect((await api.getAlerts()).feeds).toEqual([
      { id: 'nws', succeededAt: null },
      { id: 'wfigs', succeededAt: '2027-07-17T20:00:00.000Z' },
      { id: 'hms', succeededAt: null },
      { id: 'airnow', succeededAt: null },
    ]);
  });
});

it.each([
  [{ lat: 39, lon: -120 }, 1],
  [{ lat: 40, lon: -120 }, 0],
])('listAlertsAtPoint(%j) finds %i alerts', async (point, expectedCount) => {
  await api.ingestBodies(wfigsFeed, encodeFire());

  expect((await listAlertsAtPoint(api.dependencies, point)).alerts).toHaveLength(expectedCount);
});

it('marks every alert of the sample feeds as a sample', async () => {
  api.clock.nowMs = Date.now();
  const feedClient = createSampleFeedClient({ lat: 39, lon: -120 });

  await Promise.all(FEEDS.map((feed) => ingestFeed({ ...api.dependencies, feedClient }, feed)));

  const { alerts } = await api.getAlerts();
  expect(alerts.map(({ text }) => text)).toEqual(Array(6).fill(expect.stringContaining('Sample')));
});
