import { peaksResponseSchema } from '@lodgepole/core/api/ai';
import { getBbox } from '@lodgepole/core/geo/bbox';
import { type LatLon, toLatLon } from '@lodgepole/core/geo/coordinates';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { afterAll, describe, expect, it } from 'vitest';

import { buildDem } from '../../__tests__/support/mapFiles';
import { createTestServer } from '../../__tests__/support/testServer';
import { buildGridGnisText } from '../../ai/__tests__/support/aiServer';
import {
  fromGrid,
  type GridPoint,
  parseGridLine,
} from '../../importers/trails/__tests__/support/grid';

const PLAIN_ELEVATION_M = 1000;

/** Cones with slopes of 45 degrees. */
const CONES: { name: string; at: GridPoint; heightM: number }[] = [
  { name: 'Front Peak', at: [0, 2000], heightM: 600 },
  { name: 'Hidden Peak', at: [0, 4000], heightM: 700 },
  { name: 'Left Peak', at: [-1500, 3500], heightM: 500 },
];

function getElevationM(point: LatLon) {
  const heightsM = CONES.map(
    ({ at, heightM }) => heightM - getDistanceM(point, toLatLon(fromGrid(at))),
  );
  return PLAIN_ELEVATION_M + Math.max(0, ...heightsM);
}

const DEM_FILE = buildDem(getBbox(parseGridLine('-2200,-500 1000,5000')), getElevationM);
const GNIS_TEXT = buildGridGnisText([
  ...CONES.map(({ name, at }): [string, string, GridPoint] => [name, 'Summit', at]),
  ['Unmapped Peak', 'Summit', [30_000, 0]],
]);

const testServer = await createTestServer();
await testServer.importDatasets([
  await testServer.writeDataset('dem', 'dem.tif', DEM_FILE),
  await testServer.writeDataset('gnis', 'gnis.txt', GNIS_TEXT),
]);

afterAll(() => testServer.close());

async function postPeaks(fields: object, tier: 'pro' | 'pro_ai' = 'pro_ai') {
  return testServer.server.inject({
    method: 'POST',
    url: '/ai/peaks',
    headers: await createInstallHeaders(testServer.dependencies, tier),
    body: { ...toLatLon(fromGrid([0, 0])), headingDeg: 0, fieldOfViewDeg: 60, ...fields },
  });
}

async function requestPeaks(fields: object = {}) {
  return peaksResponseSchema.parse((await postPeaks(fields)).json());
}

describe('POST /ai/peaks', () => {
  it('lists the unobstructed summits on both sides of north, highest first', async () => {
    expect(await requestPeaks()).toMatchObject({
      peaks: [{ name: 'Front Peak' }, { name: 'Left Peak' }],
      elevationCoverage: 'full',
    });
  });

  it('measures the one summit in a narrow field of view', async () => {
    const { peaks } = await requestPeaks({ headingDeg: 335, fieldOfViewDeg: 10 });

    expect(peaks).toMatchObject([
      {
        bearingDeg: expect.closeTo(336.8, 0),
        verticalAngleDeg: expect.closeTo(7.3, 0),
        distanceM: expect.closeTo(3808, -1),
        elevationM: expect.closeTo(1500, -2),
      },
    ]);
  });

  it('omits the summit that the hiker stands on', async () => {
    const { peaks } = await requestPeaks(toLatLon(fromGrid([0, 1990])));

    expect(peaks).toMatchObject([{ name: 'Hidden Peak' }]);
  });

  it('reports partial coverage toward a summit without elevation data', async () => {
    expect(await requestPeaks({ headingDeg: 90 })).toEqual({
      peaks: [],
      elevationCoverage: 'partial',
    });
  });

  it('reports no coverage at a position without elevation data', async () => {
    expect(await requestPeaks({ lat: 40, lon: -100 })).toEqual({
      peaks: [],
      elevationCoverage: 'none',
    });
  });

  it('answers 403 below the AI tier', async () => {
    expect((await postPeaks({}, 'pro')).statusCode).toBe(403);
  });
});
