import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../__tests__/support/testServer';
import type { Catalog } from '../../catalog/catalog';
import { createLandClient, type LandClient } from './support/landClient';
import {
  buildFeature,
  buildRectangle,
  buildRing,
  CLOSED_FIELDS,
  FOREST_FIELDS,
  PARK_FIELDS,
  PRIVATE_FIELDS,
  toBbox,
  toGeoJson,
  toPoint,
  WILDERNESS_FIELDS,
} from './support/landFixtures';

const TRACTS = [
  buildFeature({ STATUS: 'FED', ESTATE: 'FEE' }, buildRectangle(20, 0, 21, 2)),
  buildFeature({ STATUS: 'FED', ESTATE: 'FEE' }, buildRectangle(21, 0, 22, 2)),
  buildFeature({ STATUS: 'PRIV', ESTATE: 'FEE' }, buildRectangle(22, 0, 23, 2)),
  buildFeature({ STATUS: null }, buildRectangle(23, 0, 24, 2)),
];

const FIRST_PADUS = [
  buildFeature(FOREST_FIELDS, buildRectangle(0, 0, 8, 8), buildRectangle(1, 1, 2, 2)),
  buildFeature(WILDERNESS_FIELDS, buildRectangle(0, 0, 3, 3)),
  buildFeature(CLOSED_FIELDS, buildRectangle(7, 0, 18, 8)),
  buildFeature({ ...PRIVATE_FIELDS, Category: 'Easement' }, buildRectangle(4, 4, 5, 5)),
  buildFeature(PARK_FIELDS, buildRectangle(0, 10, 8, 12)),
  buildFeature(
    { Category: 'Fee', Own_Name: 'NPS', Pub_Access: 'OA' },
    buildRectangle(22, 0, 24, 2),
  ),
  buildFeature(
    { Category: 'Proclamation', Mang_Name: 'NPS', Unit_Nm: 'TEST NATIONAL PARK' },
    buildRectangle(20, 0, 24, 2),
  ),
];

const SECOND_PADUS = [
  buildFeature({ Category: 'Fee', Own_Name: 'CITY' }, buildRectangle(0, 11, 2, 13)),
  buildFeature(CLOSED_FIELDS, buildRectangle(3, 11, 5, 13)),
];

const MALFORMED_PADUS = [
  {
    type: 'Feature',
    properties: { Own_Name: 'BLM' },
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[buildRectangle(20, 20, 28, 28)], [buildRectangle(22, 22, 24, 24)]],
    },
  },
  // A self-intersecting, unclosed ring with a hole in its western half.
  buildFeature(
    { Own_Name: 'BLM' },
    buildRing([0, 20], [8, 28], [8, 20], [0, 28]),
    buildRectangle(1, 23, 2, 25),
  ),
  buildFeature({ Own_Name: 'BLM' }, buildRing([10, 20], [11, 20], [12, 20])),
  buildFeature({ Own_Name: 'FWS' }, [
    [179.9, 51],
    [-179.9, 51],
    [-179.9, 51.1],
    [179.9, 51.1],
  ]),
  { type: 'Feature', properties: { Own_Name: 'BLM' }, geometry: null },
];

const SMA = [
  {
    type: 'Feature',
    properties: { ADMIN_AGEN: 'PVT' },
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[buildRectangle(6, 11, 8, 13)], [buildRectangle(10, 11, 11, 12)]],
    },
  },
];

let testServer: TestServer;
let client: LandClient;

beforeAll(async () => {
  testServer = await createTestServer();
  client = await createLandClient(testServer);
});

afterAll(() => testServer.close());

describe('an import of overlapping land datasets', () => {
  let catalog: Catalog;
  let warnings: string[];

  beforeAll(async () => {
    ({ catalog, warnings } = await testServer.importDatasets([
      await testServer.writeDataset('nps-tracts', 'tracts.json', toGeoJson(TRACTS)),
      await testServer.writeDataset('padus', 'first.json', toGeoJson(FIRST_PADUS)),
      await testServer.writeDataset('padus', 'second.json', toGeoJson(SECOND_PADUS)),
      await testServer.writeDataset('padus', 'malformed.json', toGeoJson(MALFORMED_PADUS)),
      await testServer.writeDataset('blm-sma', 'sma.json', toGeoJson(SMA)),
    ]));
  });

  it.each([
    ['a private tract over a later park record', 22.5, 1, 'PVT', 'private'],
    ['a closed record over an earlier open one of its dataset', 7.5, 4, 'RWD', 'closed'],
    ['a private easement over a forest of its dataset', 4.5, 4.5, 'PVT', 'private'],
    ['an open park under a later record of unknown access', 1, 11.5, 'SPR', 'public'],
    ['an open park under a later closed record', 4, 11.5, 'SPR', 'closed'],
    ['an open park beside a later closed record', 4, 10.5, 'SPR', 'public'],
    ['an open park under the catch-all of a later agency map', 7, 11.5, 'SPR', 'public'],
    ['the rest of a later record', 1, 12.5, 'CITY', 'unknown'],
    ['the land around a nested polygon', 21, 21, 'BLM', 'public'],
    ['the far half of a self-intersecting polygon', 7, 24, 'BLM', 'public'],
  ])('resolves %s', async (_title, x, y, owner, access) => {
    const { parcel } = await client.lookUpPoint(toPoint(x, y));

    expect(parcel).toMatchObject({ owner, access });
  });

  it('marks access that another dataset restricted as disputed', async () => {
    const { parcel } = await client.lookUpPoint(toPoint(4, 11.5));

    expect(parcel?.isAccessDisputed).toBe(true);
  });

  it('leaves a hole without a record, although a wilderness covers it', async () => {
    expect(await client.lookUpPoint(toPoint(1.5, 1.5))).toMatchObject({
      status: 'no_record',
      parcel: null,
      designations: [{ kind: 'wilderness', name: 'Test Wilderness' }],
    });
  });

  it('reads a polygon inside another of the same record as a hole', async () => {
    expect(await client.lookUpPoint(toPoint(23, 23))).toMatchObject({ status: 'no_record' });
  });

  it('keeps the hole of a repaired polygon', async () => {
    expect(await client.lookUpPoint(toPoint(1.5, 24))).toMatchObject({ status: 'no_record' });
  });

  it.each([
    [179.95, 'parcel'],
    [-179.95, 'parcel'],
    [-150, 'no_data'],
  ])('splits a polygon at the antimeridian: longitude %d has status %s', async (lon, status) => {
    expect(await client.lookUpPoint({ lat: 51.05, lon })).toMatchObject({ status });
  });

  it('sees no boundary between the federal tracts of a park', async () => {
    const { boundaryDistanceM } = await client.lookUpPoint(toPoint(21, 1));

    expect(boundaryDistanceM).toBe(864);
  });

  it('names the federal tracts after the park boundary', async () => {
    const { parcel } = await client.lookUpPoint(toPoint(20.5, 1));

    expect(parcel?.name).toBe('Test National Park');
  });

  it('makes each polygon of an agency map its own parcel', async () => {
    const { parcel } = await client.lookUpPoint(toPoint(10.5, 11.5));

    expect(parcel?.areaM2).toBeCloseTo(960_000, -4);
  });

  it('serves no name from a private record', async () => {
    expect(JSON.stringify(await client.listCells(toBbox(4, 4, 5, 5)))).not.toContain('Jane');
  });

  it('reports what it repaired and skipped', () => {
    expect(warnings).toEqual([
      'tracts.json: skipped 1 record without a known STATUS',
      'malformed.json: skipped 1 record without a polygon',
      'malformed.json: repaired 1 invalid polygon',
      'malformed.json: skipped 1 polygon without area',
    ]);
  });

  it('lists parks, forests and wildernesses in named_areas', async () => {
    const { rows } = await sql`
      SELECT name, kind FROM ${catalog.getTable('named_areas')} ORDER BY name
    `.execute(testServer.dependencies.database);

    expect(rows).toEqual([
      { name: 'Test National Forest', kind: 'forest' },
      { name: 'Test National Park', kind: 'park' },
      { name: 'Test State Park', kind: 'park' },
      { name: 'Test Wilderness', kind: 'wilderness' },
    ]);
  });
});

describe('a land import', () => {
  it('has no data beyond its bbox, where an inholding may not have been read', async () => {
    const features = [
      buildFeature(FOREST_FIELDS, buildRectangle(0, 0, 8, 8)),
      buildFeature(PRIVATE_FIELDS, buildRectangle(6, 6, 7, 7)),
    ];
    const dataset = await testServer.writeDataset('padus', 'land.json', toGeoJson(features));

    await testServer.importDatasets([dataset], toBbox(0, 0, 4, 4));

    expect(await client.lookUpPoint(toPoint(6.5, 6.5))).toMatchObject({ status: 'no_data' });
  });

  it('rejects a file of another format, and names the missing field', async () => {
    const dataset = await testServer.writeDataset('blm-sma', 'wrong.json', toGeoJson(TRACTS));

    await expect(testServer.importDatasets([dataset])).rejects.toThrow(/wrong\.json.*admin_agen/);
  });
});
