import { createHash, randomUUID } from 'node:crypto';

import { packFileNameSchema, type RegionPack } from '@lodgepole/core/api/regions';
import { nearbyTrailsQuerySchema } from '@lodgepole/core/api/trails';
import { toLatLon } from '@lodgepole/core/geo/coordinates';
import { getTileAt } from '@lodgepole/core/geo/tiles';
import { PACK_FORMAT_VERSION } from '@lodgepole/core/regions/packFormat';
import { searchPacks } from '@lodgepole/core/regions/packSearch';
import { readPackMaxZoom, readPackTile } from '@lodgepole/core/regions/packTiles';
import { findPackTrail, listNearbyPackTrails } from '@lodgepole/core/regions/packTrails';
import type { SelectRows } from '@lodgepole/core/search/searchIndex';
import { createPackClient, type PackClient } from '@lodgepole/dev/packs/packClient';
import { omit } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../__tests__/support/testServer';
import { fromGrid } from '../../importers/trails/__tests__/support/grid';
import { countEqualLandAnswers, listRandomPoints } from './support/landAgreement';
import { importRegionFixture, REGION_BBOX, toGridBbox } from './support/regionFixture';

/** Inside the bbox of Echo Ridge Trail, but nearer to the lines of two other trails. */
const ORIGIN = toLatLon(fromGrid([800, 2500]));
const ORIGIN_QUERY = `lat=${ORIGIN.lat}&lon=${ORIGIN.lon}`;
const FAR_BBOX = toGridBbox('49000,0 51000,1000');

let testServer: TestServer;
let client: PackClient;
let freeClient: PackClient;
let pack: RegionPack;
let catalog: SelectRows;
let valleyTrailId: string;

function requestUrl(url: string, headers: Record<string, string> = {}) {
  return testServer.server.inject({ url, headers: { ...client.headers, ...headers } });
}

function requestFile(fileName: string, headers: Record<string, string> = {}) {
  return requestUrl(`/regions/${pack.id}/pack?file=${fileName}`, headers);
}

beforeAll(async () => {
  testServer = await createTestServer();
  await importRegionFixture(testServer);
  client = await createPackClient(testServer, 'pro');
  freeClient = await createPackClient(testServer, 'free');
  valleyTrailId = (await requestUrl('/search?q=valley')).json().trails[0].id;
  const createdAt = new Date().toISOString();
  await testServer.server.inject({
    method: 'POST',
    url: '/reports',
    headers: client.headers,
    body: { id: randomUUID(), trailId: valleyTrailId, tags: ['snow'], note: 'Névé 🥶', createdAt },
  });
  pack = await client.buildPack(REGION_BBOX);
  catalog = await client.openFile(pack.id, 'catalog');
});

afterAll(() => testServer.close());

describe('trails', () => {
  it.each([
    'limit=1',
    'limit=3',
    'limit=3&sort=length',
    'limit=3&sort=rating',
    'routeType=loop',
    'difficulty=easy,moderate',
    'minLengthM=3000&maxLengthM=9000',
    'minGainM=100&maxGainM=300',
  ])('lists the same nearby trails as the server for %s', async (parameters) => {
    const queryText = `${ORIGIN_QUERY}&${parameters}`;
    const query = nearbyTrailsQuerySchema.parse(Object.fromEntries(new URLSearchParams(queryText)));

    const list = await listNearbyPackTrails([catalog], query);

    expect(list.trails).not.toEqual([]);
    expect(list).toEqual((await requestUrl(`/trails/nearby?${queryText}`)).json());
  });

  it('lists a trail that two packs hold once', async () => {
    const query = { ...ORIGIN, sort: 'distance', limit: 30 } as const;

    const { trails } = await listNearbyPackTrails([catalog, catalog], query);

    expect(trails).toHaveLength(4);
  });

  it('has the same trail detail as the server', async () => {
    const expected = (await requestUrl(`/trails/${valleyTrailId}`)).json();

    expect(await findPackTrail([catalog], valleyTrailId)).toEqual(omit(expected, ['servedAt']));
  });

  it('has the recent reports of a trail', async () => {
    const trail = await findPackTrail([catalog], valleyTrailId);

    expect(trail?.reports).toMatchObject([{ tags: ['snow'], note: 'Névé 🥶' }]);
  });

  it('returns null for a trail that no pack holds', async () => {
    expect(await findPackTrail([catalog], 'unknown')).toBeNull();
  });
});

describe('search', () => {
  it.each(['echo', 'mt ech', 'vallley', 'test national', '%"'])(
    'finds the same results as the server for %s',
    async (text) => {
      const response = await requestUrl(`/search?q=${encodeURIComponent(text)}&${ORIGIN_QUERY}`);

      expect(await searchPacks([catalog], text, ORIGIN)).toEqual(response.json());
    },
  );

  it('finds nothing outside the bounds', async () => {
    expect(await searchPacks([catalog], 'far', ORIGIN)).toEqual({ trails: [], places: [] });
  });

  it('ranks the results of several packs together, without duplicates', async () => {
    const farPack = await client.buildPack(FAR_BBOX);
    const farCatalog = await client.openFile(farPack.id, 'catalog');

    const results = await searchPacks([farCatalog, catalog, catalog], 'lake', ORIGIN);

    expect(results.places.map(({ name }) => name)).toEqual(['Écho Lake', 'Far Lake']);
  });
});

describe('land', () => {
  it('agrees with the server on 1,000 random points', async () => {
    const points = await listRandomPoints(testServer, pack, 1000);

    expect(await countEqualLandAnswers(testServer, pack, points)).toBe(1000);
  });

  it('is not listed for a free install', async () => {
    const { files } = await freeClient.getPack(pack.id);

    expect(files.map(({ name }) => name)).toEqual(['basemap', 'terrain', 'catalog']);
  });

  it('answers 403 to a free install', async () => {
    expect((await requestFile('land', freeClient.headers)).statusCode).toBe(403);
  });
});

describe.each([
  ['basemap', 13],
  ['terrain', 13],
  ['land', 14],
] as const)('%s tiles', (source, maxZoom) => {
  it(`end at z${maxZoom}`, async () => {
    expect(await readPackMaxZoom(await client.openFile(pack.id, source))).toBe(maxZoom);
  });

  it("equal the server's", async () => {
    const { z, x, y } = getTileAt(ORIGIN, maxZoom);
    const response = await requestUrl(`/tiles/${pack.dataVersion}/${source}/${z}/${x}/${y}`);

    const data = await readPackTile(await client.openFile(pack.id, source), { z, x, y });

    expect(data).toEqual(response.rawPayload);
  });

  it("declare the pack's bounds", async () => {
    const selectRows = await client.openFile(pack.id, source);

    const rows = await selectRows('SELECT value FROM metadata WHERE name = ?', ['bounds']);

    expect(rows).toEqual([{ value: pack.bounds.join() }]);
  });
});

describe('GET /regions/:id/pack', () => {
  it.each(packFileNameSchema.options)('serves %s with the listed size and MD5', async (name) => {
    const { rawPayload } = await requestFile(name);

    const md5 = createHash('md5').update(rawPayload).digest('hex');
    expect(pack.files).toContainEqual({ name, sizeBytes: rawPayload.length, md5 });
  });

  it('stores the format version in the file', async () => {
    expect(await catalog('PRAGMA user_version', [])).toEqual([
      { user_version: PACK_FORMAT_VERSION },
    ]);
  });

  it('resumes from an offset when If-Range is the MD5', async () => {
    const { rawPayload: data } = await requestFile('basemap');
    const headers = { range: 'bytes=5000-', 'if-range': `"${pack.files[0]?.md5}"` };

    const response = await requestFile('basemap', headers);

    expect(response.statusCode).toBe(206);
    expect(response.headers['content-range']).toBe(`bytes 5000-${data.length - 1}/${data.length}`);
    expect(response.rawPayload.equals(data.subarray(5000))).toBe(true);
  });

  it.each<Record<string, string>>([
    { range: 'bytes=5000-', 'if-range': '"another"' },
    { range: 'bytes=0-9,20-29' },
    { range: 'pages=1-2' },
  ])('serves the whole file for %j', async (headers) => {
    const response = await requestFile('basemap', headers);

    expect(response.statusCode).toBe(200);
    expect(response.rawPayload.length).toBe(pack.files[0]?.sizeBytes);
  });

  it('answers 416 to a range past the end', async () => {
    expect((await requestFile('basemap', { range: 'bytes=999999999-' })).statusCode).toBe(416);
  });

  it('answers 400 to an unknown file name', async () => {
    expect((await requestFile('../land')).statusCode).toBe(400);
  });
});

describe('POST /regions/estimate', () => {
  it.each([
    ['with all data', REGION_BBOX],
    ['without a basemap or terrain', FAR_BBOX],
  ])('is within 25% of the size of a pack %s', async (_description, bbox) => {
    const { sizeBytes } = await client.buildPack(bbox);

    const estimate = await client.estimateRegion(bbox);

    expect(Math.abs(estimate.sizeBytes / sizeBytes - 1)).toBeLessThan(0.25);
  });

  it('leaves out the land file for a free install', async () => {
    const proEstimate = await client.estimateRegion(REGION_BBOX);

    const freeEstimate = await freeClient.estimateRegion(REGION_BBOX);

    expect(freeEstimate.sizeBytes).toBeLessThan(proEstimate.sizeBytes);
  });

  it.each([
    ['full', REGION_BBOX],
    ['partial', toGridBbox('0,0 20000,5000')],
    ['none', FAR_BBOX],
  ])('reports the coverage %s', async (expected, bbox) => {
    expect(await client.estimateRegion(bbox)).toMatchObject({
      basemapCoverage: expected,
      terrainCoverage: expected,
    });
  });

  it.each([
    ['Test Wilderness', REGION_BBOX],
    ['Far Lake', FAR_BBOX],
    [null, toGridBbox('90000,0 91000,1000')],
  ])('suggests the name %s', async (expected, bbox) => {
    expect((await client.estimateRegion(bbox)).suggestedName).toBe(expected);
  });
});
