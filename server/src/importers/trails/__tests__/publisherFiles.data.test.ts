import path from 'node:path';

import type { TrailListResponse } from '@lodgepole/core/api/trails';
import { getRealDataDirectory } from '@lodgepole/dev/catalog/dataSource';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  buildDataset,
  createTestServer,
  type TestServer,
} from '../../../__tests__/support/testServer';

const WHITE_MOUNTAINS = '-71.7,44.0,-71.3,44.3';
const CATALINA_STATE_PARK = '-110.97,32.4,-110.84,32.47';
const SAGUARO_EAST = '-110.75,32.1,-110.45,32.3';

let testServer: TestServer;

beforeAll(async () => {
  const getPath = (fileName: string) => path.join(getRealDataDirectory(), 'fixtures', fileName);
  testServer = await createTestServer();
  await testServer.importDatasets([
    buildDataset('osm', getPath('catalina_state_park.osm.pbf')),
    buildDataset('nps-trails', getPath('nps_public_trails_arizona.shp.zip')),
    buildDataset('usfs-trails', getPath('usfs_trails_white_mountains.geojson.gz')),
  ]);
});

afterAll(() => testServer.close());

async function listTrails(bbox: string, namePattern: RegExp) {
  const response = await testServer.server.inject(`/trails?bbox=${bbox}`);
  return response.json<TrailListResponse>().trails.filter(({ name }) => namePattern.test(name));
}

describe('the files of the publishers', () => {
  it('finds a trailhead from the roads of an OpenStreetMap extract', async () => {
    expect(await listTrails(CATALINA_STATE_PARK, /^Romero Canyon Trail$/)).toMatchObject([
      { trailhead: { lat: expect.closeTo(32.425), lon: expect.closeTo(-110.908) } },
    ]);
  });

  it('reads the shapefile of NPS', async () => {
    expect(await listTrails(SAGUARO_EAST, /^Tanque Verde Ridge Trail$/)).toMatchObject([
      { state: 'AZ' },
    ]);
  });

  it('reads the REST schema of USFS', async () => {
    expect(await listTrails(WHITE_MOUNTAINS, /^Bondcliff Trail$/)).toMatchObject([{ state: 'NH' }]);
  });

  it('leaves out the snow trails of that schema', async () => {
    expect(await listTrails(WHITE_MOUNTAINS, /snomo/i)).toEqual([]);
  });
});
