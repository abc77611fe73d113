import { routeFailureSchema, routeResponseSchema } from '@lodgepole/core/api/routing';
import { getBbox } from '@lodgepole/core/geo/bbox';
import { toLatLon, toPosition } from '@lodgepole/core/geo/coordinates';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { buildDem } from '../../__tests__/support/mapFiles';
import { createTestServer, type TestServer } from '../../__tests__/support/testServer';
import { buildGeoJson, parseGridLine, toGrid } from '../../importers/trails/__tests__/support/grid';
import { buildOsmFile } from '../../importers/trails/__tests__/support/osmFile';
import { buildFeature, PRIVATE_FIELDS } from '../../land/__tests__/support/landFixtures';

function buildPath(points: string, tags = {}) {
  return { tags: { highway: 'path', ...tags }, positions: parseGridLine(points) };
}

const VALLEY_TRAIL = buildPath('100,100 100,1000 100,2000 100,4000', { name: 'Valley Trail' });
const BYPASS = buildPath('100,1000 700,1000 700,2000 100,2000', { name: 'Bypass Trail' });
const SCRAMBLE = buildPath('100,4000 100,4300', { sac_scale: 'difficult_alpine_hiking' });
const PATH_BEYOND_SCRAMBLE = buildPath('100,4300 100,5500');
const FRAGMENT = buildPath('140,300 140,600');
const ISOLATED_TRAIL = buildPath('5000,100 5000,2000');
/** Its ends are 1 km apart, and it turns 40 km south of them. */
const HAIRPIN = [
  buildPath('9000,100 9000,-40000', { name: 'West Trail' }),
  buildPath('9000,-40000 10000,-40000', { name: 'South Trail' }),
  buildPath('10000,-40000 10000,100', { name: 'East Trail' }),
];

/** The bypass goes around the first parcel. No trail goes around the second. */
const PADUS_FILE = buildGeoJson([
  buildFeature(PRIVATE_FIELDS, parseGridLine('-100,1200 300,1200 300,1400 -100,1400 -100,1200')),
  buildFeature(PRIVATE_FIELDS, parseGridLine('-100,3200 300,3200 300,3400 -100,3400 -100,3200')),
]);

/** Rises northward by 10%. */
const DEM_FILE = buildDem(
  getBbox(parseGridLine('-500,-500 1500,3000')),
  (center) => 2000 + toGrid(toPosition(center))[1] / 10,
);

let testServer: TestServer;
let headers: Record<string, string>;

beforeAll(async () => {
  testServer = await createTestServer();
  const ways = [
    VALLEY_TRAIL,
    BYPASS,
    SCRAMBLE,
    PATH_BEYOND_SCRAMBLE,
    FRAGMENT,
    ISOLATED_TRAIL,
    ...HAIRPIN,
  ];
  await testServer.importDatasets([
    await testServer.writeDataset('osm', 'paths.osm.pbf', buildOsmFile(ways)),
    await testServer.writeDataset('padus', 'padus.geojson', PADUS_FILE),
    await testServer.writeDataset('dem', 'dem.tif', DEM_FILE),
  ]);
  headers = await createInstallHeaders(testServer.dependencies, 'pro');
});

afterAll(() => testServer.close());

function postRoute(body: object) {
  return testServer.server.inject({ method: 'POST', url: '/routes', headers, body });
}

function parseStops(points: string) {
  return parseGridLine(points).map(toLatLon);
}

async function requestRoute(points: string, options = {}) {
  const response = await postRoute({ stops: parseStops(points), ...options });
  return routeResponseSchema.parse(response.json());
}

async function requestLine(points: string, options = {}) {
  return (await requestRoute(points, options)).geometry.coordinates.map(toGrid).join(' ');
}

async function requestFailure(points: string) {
  const response = await postRoute({ stops: parseStops(points) });
  return routeFailureSchema.parse(response.json().error.details);
}

describe('the line', () => {
  it('starts and ends between junctions', async () => {
    expect(await requestLine('20,200 20,800')).toBe('100,200 100,800');
  });

  it('runs against the direction of an edge', async () => {
    expect(await requestLine('700,1500 100,800')).toBe('700,1500 700,1000 100,1000 100,800');
  });

  it('returns over the same edge', async () => {
    expect(await requestLine('100,200 100,800 100,200')).toBe('100,200 100,800 100,200');
  });

  it('starts on a connected trail rather than on a nearer fragment', async () => {
    expect(await requestLine('140,400 100,900')).toBe('100,400 100,900');
  });

  it('follows a path that is far longer than the direct distance', async () => {
    expect((await requestRoute('9000,0 10000,0')).distanceM).toBeCloseTo(81_000, -2);
  });
});

describe('private land', () => {
  it('is avoided by default', async () => {
    expect(await requestLine('100,900 100,2100')).toContain('700,1000 700,2000');
  });

  it('is crossed with avoidPrivateLand off', async () => {
    const route = await requestRoute('100,900 100,2100', { avoidPrivateLand: false });

    expect(route.distanceM).toBeCloseTo(1200, -1);
  });

  it('is avoided on the way to a stop on the edge that crosses it', async () => {
    expect(await requestLine('100,900 100,1450')).toMatch(/700,2000 100,2000 100,1450$/);
  });

  it('has a warning where no trail goes around it', async () => {
    const { landStretches } = await requestRoute('100,3000 100,3600');

    expect(landStretches).toContainEqual(expect.objectContaining({ warning: 'private' }));
  });
});

describe('the figures', () => {
  it('include the gain', async () => {
    expect((await requestRoute('100,200 100,900')).gainM).toBeCloseTo(70, -1);
  });

  it('have no gain or profile outside the elevation data', async () => {
    const route = await requestRoute('5000,200 5000,900');

    expect(route).toMatchObject({ gainM: null, elevationProfile: [] });
  });

  it('include the length of a detour', async () => {
    expect((await requestRoute('100,900 100,2100')).detourM).toBeCloseTo(1200, -1);
  });

  it('give the trail and the distance of each stop', async () => {
    expect((await requestRoute('100,800 400,1000')).stops).toMatchObject([
      { trailName: 'Valley Trail', distanceM: 0 },
      { trailName: 'Bypass Trail', distanceM: 500 },
    ]);
  });
});

describe('a refusal', () => {
  it.each([
    [{ kind: 'stop_off_trail', stopIndex: 1 }, '100,200 2500,200 100,800'],
    [{ kind: 'leg_disconnected', legIndex: 1 }, '100,200 100,800 5000,800'],
    [{ kind: 'route_too_long' }, '9000,0 10000,0 9000,0 10000,0 9000,0 10000,0'],
    [{ kind: 'route_empty' }, '100,200 100,200'],
  ])('names the problem %j', async (problem, points) => {
    expect((await requestFailure(points)).problems).toEqual([problem]);
  });

  it('names a leg that only a scramble connects', async () => {
    const { problems } = await requestFailure('100,3800 100,5400');

    expect(problems).toEqual([{ kind: 'leg_disconnected', legIndex: 0 }]);
  });

  it('has lines only for the legs with a path', async () => {
    const { segments } = await requestFailure('100,200 100,800 5000,800');

    expect(segments.map((segment) => segment.map(toGrid).join(' '))).toEqual(['100,200 100,800']);
  });

  it.each([
    ['on the opposite coast', { lat: 44.35, lon: -68.22 }],
    ['at the pole', { lat: 90, lon: 180 }],
  ])('names the leg to a stop %s first', async (_label, stop) => {
    const response = await postRoute({ stops: [...parseStops('100,200'), stop] });

    expect(response.statusCode).toBe(422);
    expect(response.json().error.message).toMatch(/^the distance between stops\[0] and stops\[1]/);
  });

  it.each([1, 26])('has status 400 for %i stops', async (stopCount) => {
    const response = await postRoute({ stops: Array(stopCount).fill({ lat: 38, lon: -120 }) });

    expect(response.statusCode).toBe(400);
  });

  it('has status 403 on the free tier', async () => {
    const response = await testServer.server.inject({
      method: 'POST',
      url: '/routes',
      headers: await createInstallHeaders(testServer.dependencies, 'free'),
      body: { stops: parseStops('100,200 100,800') },
    });

    expect(response.statusCode).toBe(403);
  });
});
