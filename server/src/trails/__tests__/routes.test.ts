import {
  type TrailDetail,
  type TrailListResponse,
  trailListResponseSchema,
} from '@lodgepole/core/api/trails';
import { getBbox } from '@lodgepole/core/geo/bbox';
import { toLatLon, toPosition } from '@lodgepole/core/geo/coordinates';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { buildDem, requestLayer } from '../../__tests__/support/mapFiles';
import { createTestServer, type TestServer } from '../../__tests__/support/testServer';
import {
  buildGeoJson,
  buildLineFeature,
  fromGrid,
  type GridPoint,
  parseGridLine,
  toGrid,
} from '../../importers/trails/__tests__/support/grid';
import { buildOsmFile } from '../../importers/trails/__tests__/support/osmFile';

/** A road along the south, a valley trail north from it, and a summit spur off that. */
const OSM_FILE = buildOsmFile([
  { tags: { highway: 'secondary' }, positions: parseGridLine('-3000,0 3000,0') },
  { tags: { highway: 'path', name: 'Valley Trail' }, positions: parseGridLine('0,0 0,2000') },
  {
    tags: { highway: 'path', name: 'Valley Trail' },
    positions: parseGridLine('0,5000 1.5,4000 0,3000 0,2000'),
  },
  {
    tags: { highway: 'path', name: 'Mt. Echo (17E33)' },
    positions: parseGridLine('0,3000 400,3000'),
  },
  {
    tags: { highway: 'path', name: 'Pond Loop' },
    positions: parseGridLine('900,0 900,300 1300,300 900,0'),
  },
  { tags: { highway: 'path' }, positions: parseGridLine('0,2900 -200,2900') },
]);

/** A second copy of the valley trail, and a trail beyond the road and elevation data. */
const USFS_FILE = buildGeoJson([
  buildLineFeature({ TRAIL_NAME: 'VALLEY' }, '20,0 -20,5000'),
  buildLineFeature({ TRAIL_NAME: 'FAR CREEK' }, '50000,0 50000,1000'),
]);

/** Rises northward by 10%. */
const DEM_FILE = buildDem(
  getBbox(parseGridLine('-1000,-500 2000,5500')),
  (center) => 2000 + toGrid(toPosition(center))[1] / 10,
);

const PADUS_FILE = buildGeoJson([
  {
    type: 'Feature',
    properties: {
      Category: 'Fee',
      Own_Type: 'FED',
      Own_Name: 'USFS',
      Mang_Name: 'USFS',
      Des_Tp: 'NF',
      Unit_Nm: 'Echo National Forest',
    },
    geometry: {
      type: 'Polygon',
      coordinates: [parseGridLine('-900,900 900,900 900,6000 -900,6000 -900,900')],
    },
  },
]);

let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
  await testServer.importDatasets([
    await testServer.writeDataset('osm', 'area.osm.pbf', OSM_FILE),
    await testServer.writeDataset('usfs-trails', 'usfs.geojson', USFS_FILE),
    await testServer.writeDataset('dem', 'dem.tif', DEM_FILE),
    await testServer.writeDataset('padus', 'padus.geojson', PADUS_FILE),
  ]);
});

afterAll(() => testServer.close());

async function requestNearby(point: GridPoint, query = '') {
  const [lon, lat] = fromGrid(point);
  const response = await testServer.server.inject(`/trails/nearby?lat=${lat}&lon=${lon}&${query}`);
  return response.json<TrailListResponse>();
}

async function requestBbox(corners: string, query = '') {
  const bbox = getBbox(parseGridLine(corners)).join();
  return (
    await testServer.server.inject(`/trails?bbox=${bbox}&${query}`)
  ).json<TrailListResponse>();
}

async function requestTrail(name: string) {
  const id = (await requestNearby([0, 0])).trails.find((trail) => trail.name === name)?.id;
  return (await testServer.server.inject(`/trails/${id}`)).json<TrailDetail>();
}

function listNames({ trails }: TrailListResponse) {
  return trails.map(({ name }) => name);
}

describe('GET /trails/:id', () => {
  it('gives the round-trip figures of a spur with its approach', async () => {
    expect(await requestTrail('Mount Echo Trail')).toMatchObject({
      routeType: 'out_and_back',
      lengthM: expect.closeTo(6800, -1),
      gainM: expect.closeTo(300, -1),
      difficulty: 'moderate',
      trailhead: { lat: 38, lon: -120 },
      viaNames: ['Valley Trail'],
    });
  });

  it('gives the number, the area and the state', async () => {
    expect(await requestTrail('Mount Echo Trail')).toMatchObject({
      trailNumber: '17E33',
      areaName: 'Echo National Forest',
      state: 'CA',
    });
  });

  it('ends the profile of an out-and-back trail at the trailhead', async () => {
    const { elevationProfile, lengthM } = await requestTrail('Valley Trail');

    expect(elevationProfile.at(-1)).toEqual({
      distanceM: lengthM,
      elevationM: expect.closeTo(2000, -1),
    });
  });

  it('leaves unknown what no data covers', async () => {
    expect(await requestTrail('Far Creek Trail')).toMatchObject({
      gainM: null,
      difficulty: null,
      elevationProfile: [],
      trailhead: null,
      areaName: null,
    });
  });

  it('answers 404 for an unknown id', async () => {
    expect((await testServer.server.inject('/trails/no-such-trail')).statusCode).toBe(404);
  });
});

describe('GET /trails/nearby', () => {
  it('orders by distance to the line, not to the centroid', async () => {
    const { trails } = await requestNearby([100, 4800], 'limit=2');

    expect(trails).toMatchObject([
      { name: 'Valley Trail', distanceM: 100 },
      { name: 'Mount Echo Trail', distanceM: 1800 },
    ]);
  });

  it('answers with exactly the fields of its schema', async () => {
    const response = await requestNearby([0, 0]);

    expect(response).toEqual(trailListResponseSchema.parse(response));
  });

  it('sorts by length', async () => {
    expect(listNames(await requestNearby([0, 0], 'sort=length'))).toEqual([
      'Pond Loop',
      'Far Creek Trail',
      'Mount Echo Trail',
      'Valley Trail',
    ]);
  });

  it.each([
    ['difficulty=easy,hard', ['Valley Trail', 'Pond Loop']],
    ['routeType=loop', ['Pond Loop']],
    ['minLengthM=1609.344&maxLengthM=7000', ['Mount Echo Trail', 'Far Creek Trail']],
    ['minGainM=400', ['Valley Trail']],
    ['maxGainM=100', ['Pond Loop']],
  ])('filters by %s', async (query, expectedNames) => {
    expect(listNames(await requestNearby([0, 0], query))).toEqual(expectedNames);
  });

  it.each([
    { limit: 3, isTruncated: true },
    { limit: 4, isTruncated: false },
  ])('sets isTruncated to $isTruncated for $limit of 4 trails', async ({ limit, isTruncated }) => {
    expect(await requestNearby([0, 0], `limit=${limit}`)).toMatchObject({ isTruncated });
  });

  it('simplifies the lines', async () => {
    const { trails } = await requestNearby([0, 5000], 'limit=1');

    expect(trails[0]?.geometry.coordinates).toHaveLength(2);
  });

  it.each([90, -90])('answers at latitude %d', async (lat) => {
    expect((await testServer.server.inject(`/trails/nearby?lat=${lat}&lon=180`)).statusCode).toBe(
      200,
    );
  });
});

describe('GET /trails', () => {
  it('lists the trails whose line enters bbox, longest first', async () => {
    expect(listNames(await requestBbox('-100,1000 100,1100'))).toEqual([
      'Valley Trail',
      'Mount Echo Trail',
    ]);
  });

  it('leaves out a trail whose line only surrounds bbox', async () => {
    expect(listNames(await requestBbox('200,1000 300,1100'))).toEqual([]);
  });

  it('truncates the list at limit', async () => {
    expect(await requestBbox('-100,1000 100,1100', 'limit=1')).toMatchObject({
      trails: [{ name: 'Valley Trail' }],
      isTruncated: true,
    });
  });
});

describe('request validation', () => {
  it.each([
    '/trails',
    '/trails?bbox=1,2,3',
    '/trails/%00',
    '/trails/nearby?lat=38',
    '/trails/nearby?lat=91&lon=0',
    '/trails/nearby?lat=38&lon=-120&limit=201',
    '/trails/nearby?lat=38&lon=-120&difficulty=brutal',
    '/trails/nearby?lat=38&lon=-120&minLengthM=-1',
  ])('answers 400 to %s', async (url) => {
    expect((await testServer.server.inject(url)).statusCode).toBe(400);
  });
});

describe('the trail layer', () => {
  async function requestProperties(z: number) {
    const features = await requestLayer(testServer, 'trail', toLatLon(fromGrid([0, 2950])), z);
    return features.map(({ properties }) => ({ ...properties }));
  }

  it('draws each trail and unnamed path as one line at z13', async () => {
    const names = (await requestProperties(13)).map(({ name }) => name).sort();

    expect(names).toEqual(['Mount Echo Trail', 'Pond Loop', 'Valley Trail', undefined]);
  });

  it('gives a line the id and difficulty of its trail', async () => {
    const { id } = await requestTrail('Valley Trail');

    expect(await requestProperties(13)).toContainEqual({
      id,
      name: 'Valley Trail',
      difficulty: 'hard',
    });
  });

  it('draws only the long trail at z9', async () => {
    expect(await requestProperties(9)).toMatchObject([{ name: 'Valley Trail' }]);
  });
});
