import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import { buildNwsMessage, encodeFeatures } from '@lodgepole/dev/server/sample-feeds/formats';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { nwsFeed } from '../feeds/nws';
import { type AlertServer, buildRing, createAlertServer, NOW_MS } from './support/alertServer';

const ZONE_URL = 'https://nws.test/zones';
const REFERENCE = { id: 'urn:sample:2', references: [{ identifier: 'urn:sample:1' }] };

let api: AlertServer;

function buildMessage(properties = {}) {
  return buildNwsMessage(buildRing([0, 0, 1, 1]), NOW_MS, properties);
}

function encodeZones(...zones: [Bbox, object][]) {
  return encodeFeatures(
    zones.map(([bbox, properties]) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'Polygon', coordinates: [buildRing(bbox)] },
    })),
  );
}

beforeAll(async () => {
  api = await createAlertServer();
  await api.importDatasets([
    await api.writeDataset(
      'nws-forecast-zones',
      'z.geojson',
      encodeZones(
        [[10, 0, 11, 1], { STATE: 'CA', ZONE: '072' }],
        [[12, 0, 13, 1], { ID: 'LSZ140' }],
      ),
    ),
    await api.writeDataset(
      'nws-fire-zones',
      'fz.geojson',
      encodeZones([[20, 0, 21, 1], { STATE: 'CA', ZONE: 72 }]),
    ),
    await api.writeDataset(
      'nws-county-zones',
      'c.geojson',
      encodeZones(
        [[30, 0, 31, 1], { STATE: 'CA', FIPS: '06017' }],
        [[32, 0, 33, 1], { STATE: 'CA', FIPS: '06017' }],
      ),
    ),
  ]);
});
beforeEach(() => api.resetFeeds());
afterAll(() => api.close());

describe('zone resolution', () => {
  it.each([
    ['a forecast zone', 'forecast/CAZ072', [10, 11]],
    ['a marine zone', 'forecast/LSZ140', [12, 13]],
    ['a fire zone with the code of a forecast zone', 'fire/CAZ072', [20, 21]],
    ['every part of a county', 'county/CAC017', [30, 31, 32, 33]],
    ['the counties of an unknown zone', 'forecast/CAZ999', [30, 31, 32, 33]],
  ])('gives an alert the area of %s', async (_title, zoneKey, expectedLongitudes) => {
    const message = buildNwsMessage(null, NOW_MS, {
      affectedZones: [`${ZONE_URL}/${zoneKey}`],
      geocode: { SAME: ['006017'] },
    });

    await api.ingestBodies(nwsFeed, encodeFeatures([message]));

    const positions = (await api.getAlerts()).alerts.flatMap(({ area }) =>
      area.coordinates.flat(2),
    );
    expect(new Set(positions.map(([lon]) => lon))).toEqual(new Set(expectedLongitudes));
  });

  it('prefers the polygon of an alert to its zones', async () => {
    const message = buildMessage({ affectedZones: [`${ZONE_URL}/forecast/CAZ072`] });

    await api.ingestBodies(nwsFeed, encodeFeatures([message]));

    expect(await api.listHeadlines('/alerts?bbox=10,0,11,1')).toEqual([]);
  });
});

describe('the life of a message', () => {
  it.each([
    ['a test', { status: 'Test' }],
    ['an exercise', { status: 'Exercise' }],
    ['a marine event', { event: 'Small Craft Advisory' }],
    ['a cancellation by VTEC code', { parameters: { VTEC: ['/O.CAN.KREV.FW.W.0004/'] } }],
  ])('drops %s', async (_title, properties) => {
    await api.ingestBodies(nwsFeed, encodeFeatures([buildMessage(properties)]));

    expect(await api.listHeadlines()).toEqual([]);
  });

  it.each([
    ['an update', { messageType: 'Update', event: 'Fire Warning' }, ['Fire Warning']],
    ['a cancellation', { messageType: 'Cancel' }, []],
    ['no test cancellation', { messageType: 'Cancel', status: 'Test' }, ['Red Flag Warning']],
  ])('applies %s to the referenced alert', async (_title, properties, expectedHeadlines) => {
    const messages = [buildMessage(), buildMessage({ ...REFERENCE, ...properties })];

    await api.ingestBodies(nwsFeed, encodeFeatures(messages));

    expect(await api.listHeadlines()).toEqual(expectedHeadlines);
  });

  it('removes an alert that the feed no longer lists', async () => {
    await api.ingestBodies(nwsFeed, encodeFeatures([buildMessage()]));

    await api.ingestBodies(nwsFeed, encodeFeatures([]));

    expect(await api.listHeadlines()).toEqual([]);
  });

  it.each([
    [null, []],
    ['2027-07-19T00:00:00-07:00', ['Red Flag Warning']],
  ])('after expires, with ends %s, serves %j', async (ends, expectedHeadlines) => {
    await api.ingestBodies(nwsFeed, encodeFeatures([buildMessage({ ends })]));

    api.clock.nowMs += 9 * MS_PER_HOUR;

    expect(await api.listHeadlines()).toEqual(expectedHeadlines);
  });

  it('stores a repeated message once', async () => {
    await api.ingestBodies(nwsFeed, encodeFeatures([buildMessage(), buildMessage()]));

    expect(await api.listHeadlines()).toEqual(['Red Flag Warning']);
  });

  it('stores text that contains NUL and a lone surrogate', async () => {
    await api.ingestBodies(nwsFeed, encodeFeatures([buildMessage({ description: 'a\0b\ud800c' })]));

    expect((await api.getAlerts()).alerts).toMatchObject([{ text: 'abc' }]);
  });
});

describe('downloading', () => {
  const firstPage = encodeFeatures(
    [buildMessage({ id: 'urn:sample:3', event: 'Flood Watch', severity: 'Minor' })],
    { pagination: { next: 'https://nws.test/alerts?cursor=abc' } },
  );

  it('requests the next page by its cursor', async () => {
    const requests = await api.ingestBodies(nwsFeed, firstPage, encodeFeatures([]));

    expect(requests.map(({ query }) => query)).toEqual([{}, { cursor: 'abc' }]);
  });

  it('serves the alerts of every page by severity', async () => {
    await api.ingestBodies(nwsFeed, firstPage, encodeFeatures([buildMessage()]));

    expect(await api.listHeadlines()).toEqual(['Red Flag Warning', 'Flood Watch']);
  });

  it.each([
    ['a missing feed', null],
    ['a missing second page', firstPage],
    ['truncated JSON', firstPage.subarray(0, 80)],
    ['an error document', Buffer.from('{"title":"Unexpected Problem"}')],
    ['a malformed message', encodeFeatures([buildMessage({ expires: 'soon' })])],
  ])('keeps the alerts and the success time after %s', async (_title, body) => {
    await api.ingestBodies(nwsFeed, encodeFeatures([buildMessage()]));
    const { alerts, feeds } = await api.getAlerts();
    api.clock.nowMs += MS_PER_HOUR;

    await expect(api.ingestBodies(nwsFeed, body)).rejects.toThrow('Ingestion of feed nws failed');

    expect(await api.getAlerts()).toMatchObject({ alerts, feeds });
  });
});
