import type { TrailListResponse } from '@lodgepole/core/api/trails';
import { getBbox } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../../__tests__/support/testServer';
import { buildGeoJson, buildLineFeature, parseGridLine } from './support/grid';

let testServer: TestServer;

beforeEach(async () => {
  testServer = await createTestServer();
});

afterEach(() => testServer.close());

/** Imports one "Ridge Trail" per line, and returns their ids, longest first. */
async function importIds(lines: string[], bbox: Bbox | null = null) {
  const content = buildGeoJson(
    lines.map((points) => buildLineFeature({ TRAIL_NAME: 'RIDGE' }, points)),
  );
  const dataset = await testServer.writeDataset('usfs-trails', 'usfs.geojson', content);
  await testServer.importDatasets([dataset], bbox);
  const response = await testServer.server.inject('/trails?bbox=-180,-90,180,90');
  return response.json<TrailListResponse>().trails.map(({ id }) => id);
}

describe('trail ids', () => {
  it('derives an id from the name and the position, with more digits for a near namesake', async () => {
    expect(await importIds(['0,0 0,1000', '100,300 100,700'])).toEqual([
      'ridge-trail-9qf8j',
      expect.stringMatching(/^ridge-trail-9qf8j\w{4}$/),
    ]);
  });

  it('derives the same id in an import that bbox limits', async () => {
    const bbox = getBbox(parseGridLine('-500,0 500,300'));

    expect(await importIds(['9000,0 9000,5000', '0,0 0,1000'], bbox)).toEqual([
      'ridge-trail-9qf8j',
    ]);
  });

  it('keeps the id of a trail that a new edition extends', async () => {
    const firstIds = await importIds(['0,0 0,1000']);

    expect(await importIds(['30,0 30,15000'])).toEqual(firstIds);
  });
});

describe('source lines', () => {
  it('skips a line with a misplaced vertex, and warns', async () => {
    const content = buildGeoJson([
      buildLineFeature({ TRAIL_NAME: 'RIDGE' }, '0,0 0,900 0,-4000000'),
    ]);

    const { warnings } = await testServer.importDatasets([
      await testServer.writeDataset('usfs-trails', 'usfs.geojson', content),
    ]);

    expect(warnings).toEqual([expect.stringContaining('usfs.geojson: skipped 1 line with a jump')]);
  });
});
