import { afterAll, beforeAll, expect, it } from 'vitest';

import { buildDem, requestTile } from '../../__tests__/support/mapFiles';
import { createTestServer, type TestServer } from '../../__tests__/support/testServer';

const COVERED_POINT = { lat: 38.91, lon: -120.08 };
const OCEAN_POINT = { lat: 30, lon: -140 };

let testServer: TestServer;
let dataVersion: string;

beforeAll(async () => {
  testServer = await createTestServer();
  const dem = buildDem([-120.09, 38.9, -120.07, 38.92], ({ lat }) => (lat - 38.8) * 20_000);
  const dataset = await testServer.writeDataset('dem', 'slope.tif', dem);
  ({ dataVersion } = (await testServer.importDatasets([dataset])).catalog);
});

afterAll(() => testServer.close());

it('serves a basemap tile as a gzipped vector tile', async () => {
  const response = await requestTile(testServer, 'basemap', COVERED_POINT, 13);

  expect(response.headers).toMatchObject({
    'content-type': 'application/vnd.mapbox-vector-tile',
    'content-encoding': 'gzip',
  });
});

it.each([7, 13])('serves a terrain tile at z%d as a PNG', async (z) => {
  const response = await requestTile(testServer, 'terrain', COVERED_POINT, z);

  expect(response.headers['content-type']).toBe('image/png');
});

it.each([COVERED_POINT, OCEAN_POINT])('lets any cache keep the tile at %j', async (point) => {
  const response = await requestTile(testServer, 'basemap', point, 13);

  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

it.each([
  ['basemap', 204],
  ['terrain', 404],
])('answers an empty %s tile with %d', async (source, expectedStatus) => {
  const response = await requestTile(testServer, source, OCEAN_POINT, 13);

  expect(response.statusCode).toBe(expectedStatus);
});

it.each([0, 14])('answers 204 at z%d, outside the zoom range', async (z) => {
  const response = await requestTile(testServer, 'basemap', COVERED_POINT, z);

  expect(response.statusCode).toBe(204);
});

it.each(['23/0/0', '2/4/0', '2/0/4', '2/-1/0', '2/1.5/0', 'z/0/0', '13/99999999999/0'])(
  'refuses the address %s with 400',
  async (address) => {
    const response = await testServer.server.inject(`/tiles/${dataVersion}/basemap/${address}`);

    expect(response.statusCode).toBe(400);
  },
);

it('answers an unknown dataVersion with a 404 that is not cacheable', async () => {
  const response = await testServer.server.inject('/tiles/1/basemap/13/0/0');

  expect([response.statusCode, response.headers['cache-control']]).toEqual([404, undefined]);
});
