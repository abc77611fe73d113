import { landStretchesResponseSchema } from '@lodgepole/core/api/land';
import type { TrailListResponse } from '@lodgepole/core/api/trails';
import { getBbox } from '@lodgepole/core/geo/bbox';
import { getTileAt } from '@lodgepole/core/geo/tiles';
import { MAX_OUTLINE_VERTEX_COUNT } from '@lodgepole/core/land/parcelOutline';
import { lookUpLandWithOutline } from '@lodgepole/core/land/pointLookup';
import { LAND_LAYERS, LAND_SOURCE } from '@lodgepole/core/land/tileSource';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../__tests__/support/testServer';
import { MAX_LISTED_PARCEL_COUNT } from '../queries';
import { createLandClient, type LandClient } from './support/landClient';
import {
  buildCircle,
  buildFeature,
  buildRectangle,
  buildRing,
  FOREST_FIELDS,
  PARK_FIELDS,
  PRIVATE_FIELDS,
  toBbox,
  toGeoJson,
  toPoint,
  WILDERNESS_FIELDS,
} from './support/landFixtures';

/** The center of a private lot of about 20 m by 20 m, inside the forest. */
const LOT_CENTER = toPoint(1.01, 1.01);

const FEATURES = [
  // Its 12,000 vertices spread the forest over many cells, and over several land_parcel_parts.
  buildFeature(FOREST_FIELDS, buildCircle(0, 0, 3, 12_000)),
  buildFeature(PRIVATE_FIELDS, buildRectangle(1, 1, 1.02, 1.02)),
  buildFeature(WILDERNESS_FIELDS, buildRectangle(-2, -2, 0, 0)),
  buildFeature(PARK_FIELDS, buildRectangle(5, 0, 6, 1)),
  ...range(MAX_LISTED_PARCEL_COUNT + 1).map((index) =>
    buildFeature(PRIVATE_FIELDS, buildRectangle(index / 20, 20, index / 20 + 0.02, 20.02)),
  ),
];

/** From inside the forest, across the private lot, to land without a record. */
const TRAIL = {
  type: 'Feature',
  properties: { TRLNAME: 'Test Trail', TRLUSE: 'Hiker/Pedestrian' },
  geometry: { type: 'LineString', coordinates: buildRing([0, 1.01], [4, 1.01]) },
};

let testServer: TestServer;
let client: LandClient;

beforeAll(async () => {
  testServer = await createTestServer();
  await testServer.importDatasets([
    await testServer.writeDataset('padus', 'land.json', toGeoJson(FEATURES)),
    await testServer.writeDataset('nps-trails', 'trails.json', toGeoJson([TRAIL])),
  ]);
  client = await createLandClient(testServer);
});

afterAll(() => testServer.close());

describe('the land routes', () => {
  it.each([
    '/land?bbox=0,0,1,1',
    '/land/point?lat=39&lon=-120',
    '/land/cells?bbox=0,0,0.1,0.1',
    '/land/coverage?bbox=0,0,1,1',
    '/land/trails/test-trail',
    '/tiles/1/land/5/5/12',
  ])('answer %s with 403 on the free tier', async (url) => {
    const response = await testServer.server.inject({ url });

    expect(response.statusCode).toBe(403);
  });

  it.each([
    '/land',
    '/land?bbox=1,2,3',
    '/land?bbox=a,b,c,d',
    '/land?bbox=-119,39,-120,40',
    '/land?bbox=-125,25,-66,49',
    '/land/cells?bbox=-121,38,-120,39',
    '/land/point?lat=91&lon=0',
    '/land/point?lat=&lon=',
  ])('answer %s with 400', async (url) => {
    const response = await client.sendRequest(url);

    expect(response.statusCode).toBe(400);
  });

  it.each([
    '/land?bbox=-120,39,-120,39',
    '/land/point?lat=90&lon=180',
    '/land/coverage?bbox=-180,-90,180,90',
  ])('answer the extreme request %s', async (url) => {
    const response = await client.sendRequest(url);

    expect(response.statusCode).toBe(200);
  });
});

describe('GET /land/point', () => {
  it('describes the parcel, its source and the designations', async () => {
    expect(await client.lookUpPoint(toPoint(-1, -1))).toMatchObject({
      status: 'parcel',
      parcel: {
        id: 'pad-1',
        name: 'Test National Forest',
        owner: 'USFS',
        manager: 'USFS',
        access: 'public',
        isAccessInferred: true,
        source: { credit: 'Test data', publishedAt: '2026' },
      },
      designations: [{ name: 'Test Wilderness' }],
    });
  });

  it('measures the distance to the boundary', async () => {
    const { boundaryDistanceM } = await client.lookUpPoint(toPoint(-2, 0));

    expect(boundaryDistanceM).toBe(864);
  });

  it('outlines a small parcel in full', async () => {
    const { outline } = await client.lookUpPoint(LOT_CENTER);

    expect(outline?.isTruncated).toBe(false);
    expect(outline?.geometry.coordinates.flat()).toEqual(
      expect.arrayContaining([
        [-119.99, 39.01],
        [-119.9898, 39.0102],
      ]),
    );
  });

  it('truncates the outline of a detailed parcel', async () => {
    const { outline } = await client.lookUpPoint(toPoint(0, 0));

    expect(outline?.isTruncated).toBe(true);
    expect(outline?.geometry.coordinates.flat().length).toBeLessThanOrEqual(
      MAX_OUTLINE_VERTEX_COUNT,
    );
  });

  it.each([
    [4, 'no_record'],
    [300, 'no_data'],
  ])('gives the empty point at x = %i the status %s', async (x, status) => {
    expect(await client.lookUpPoint(toPoint(x, 0))).toMatchObject({
      status,
      parcel: null,
      outline: null,
    });
  });
});

describe('GET /land/trails/:id', () => {
  it('warns about the private and the unrecorded stretch of a trail', async () => {
    const listResponse = await client.sendRequest(`/trails?bbox=${toBbox(0, 0, 2, 2).join()}`);
    const [trail] = listResponse.json<TrailListResponse>().trails;

    const response = await client.sendRequest(`/land/trails/${trail?.id}`);

    const { stretches } = landStretchesResponseSchema.parse(response.json());
    expect(stretches.flatMap(({ warning }) => warning ?? []).sort()).toEqual([
      'no_record',
      'private',
    ]);
  });

  it('answers 404 for an unknown trail', async () => {
    const response = await client.sendRequest('/land/trails/unknown-trail');

    expect(response.statusCode).toBe(404);
  });
});

describe('GET /land/cells', () => {
  it('holds few parcels in a cell, although they have few vertices', async () => {
    const cells = await client.listCells(toBbox(-1, 19, 30, 21));

    expect(Math.max(...cells.map(({ pieces }) => pieces.length))).toBeLessThan(25);
  });

  it.each([LOT_CENTER, toPoint(-1, -1), toPoint(4, 0)])(
    'lets a phone compute the same answer as the server at %o',
    async (point) => {
      const cells = await client.listCells(toBbox(-20, -20, 20, 20));

      const offlineAnswer = await lookUpLandWithOutline(async () => cells, point);

      expect(offlineAnswer).toEqual(await client.lookUpPoint(point));
    },
  );
});

describe('GET /land', () => {
  it('lists each parcel in the bbox once, largest first', async () => {
    expect(await client.listParcels(toBbox(0, 0, 2, 2))).toMatchObject({
      parcels: [
        { id: 'pad-1', owner: 'USFS', access: 'public', geometry: { type: 'MultiPolygon' } },
        { id: 'pad-2', owner: 'PVT', access: 'private', name: null },
      ],
      isTruncated: false,
    });
  });

  it('returns a parcel of several parts as one polygon with its hole', async () => {
    const { parcels } = await client.listParcels(toBbox(-4, -4, 4, 4));

    expect(parcels[0].geometry.coordinates.map((rings) => rings.length)).toEqual([2]);
  });

  it('clips a parcel to the bbox', async () => {
    const bbox = toBbox(-1, -1, 2, 2);

    const { parcels } = await client.listParcels(bbox);

    expect(getBbox(parcels[0].geometry.coordinates.flat(2))).toEqual(bbox);
  });

  it('says when it truncated', async () => {
    const { parcels, isTruncated } = await client.listParcels(toBbox(-1, 19, 30, 21));

    expect(parcels).toHaveLength(MAX_LISTED_PARCEL_COUNT);
    expect(isTruncated).toBe(true);
  });
});

describe('GET /land/coverage', () => {
  it.each([
    ['full', toBbox(0, 0, 5, 5)],
    ['partial', toBbox(0, 0, 300, 5)],
    ['none', toBbox(300, 0, 305, 5)],
  ])('reports %s coverage', async (coverage, bbox) => {
    const response = await client.sendRequest(`/land/coverage?bbox=${bbox.join()}`);

    expect(response.json()).toEqual({ coverage });
  });
});

describe('land tiles', () => {
  const zooms = range(LAND_SOURCE.minZoom, LAND_SOURCE.maxZoom + 1);

  it.each([6, 9, 11, 14])('fill the forest at z%i', async (z) => {
    const fills = await client.listFillsAt(toPoint(-1, -1), z, LAND_LAYERS.parcel);

    expect(fills).toEqual([
      expect.objectContaining({ owner_class: 'forest_service', access: 'public' }),
    ]);
  });

  it.each(zooms)('never fill a small private lot as public at z%i', async (z) => {
    const fills = await client.listFillsAt(LOT_CENTER, z, LAND_LAYERS.parcel);

    expect(fills.map(({ access }) => access)).not.toContain('public');
  });

  it.each([8, 10, 12])('draw a parcel of many cells as one polygon at z%i', async (z) => {
    const features = await client.listTileFeatures(getTileAt(LOT_CENTER, z), LAND_LAYERS.parcel);

    expect(features.filter(({ properties }) => properties?.id === 'pad-1')).toMatchObject([
      { geometry: { type: 'Polygon' } },
    ]);
  });

  it.each([
    [LAND_LAYERS.designation, { kind: 'wilderness', name: 'Test Wilderness' }],
    [LAND_LAYERS.label, { name: 'Test National Forest', owner_class: 'forest_service', rank: 1 }],
  ])('have a %s layer', async (layerName, expectedProperties) => {
    const features = await client.listTileFeatures(getTileAt(toPoint(0, 0), 10), layerName);

    expect(features.map(({ properties }) => properties)).toContainEqual(expectedProperties);
  });

  it.each([
    [4, 0],
    [300, 1],
  ])('cover the empty point at x = %i with %i no_data polygons', async (x, expectedCount) => {
    expect(await client.listFillsAt(toPoint(x, 0), 8, LAND_LAYERS.noData)).toHaveLength(
      expectedCount,
    );
  });

  it('are kept out of shared caches', async () => {
    const { dataVersion } = await testServer.dependencies.catalogs.getLive();

    const response = await client.sendRequest(`/tiles/${dataVersion}/land/5/5/12`);

    expect(response.headers['cache-control']).toMatch(/^private,/);
  });
});
