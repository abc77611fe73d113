import type { Bbox, LatLon, Position } from '@lodgepole/core/geo/coordinates';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { decodeTerrainTile } from '@lodgepole/core/terrain/terrainRgb';
import { range, windowed } from 'es-toolkit';
import type { LineString } from 'geojson';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  buildDem,
  DEM_NO_DATA,
  requestLayer,
  requestTile,
} from '../../../__tests__/support/mapFiles';
import { createTestServer, type TestServer } from '../../../__tests__/support/testServer';
import { getElevationModel } from '../../../elevation/elevationModel';

const COARSE_BBOX: Bbox = [-120.12, 38.88, -120.06, 38.94];
const FINE_BBOX: Bbox = [-120.11, 38.89, -120.09, 38.91];
const HOLE_CENTER = { lat: 38.9, lon: -120.1 };
/** The fine file reads this much higher, which shows which file a sample came from. */
const FINE_OFFSET_M = 20;

/** A plane that rises eastward by 100 m per 0.01°. */
function getPlaneElevationM({ lon }: LatLon) {
  return 2000 + (lon + 120.12) * 10_000;
}

const COARSE_DEM = buildDem(COARSE_BBOX, getPlaneElevationM);
const FINE_DEM = buildDem(FINE_BBOX, (center) =>
  getDistanceM(center, HOLE_CENTER) < 80 ? DEM_NO_DATA : getPlaneElevationM(center) + FINE_OFFSET_M,
);

let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
  await testServer.importDatasets([
    await testServer.writeDataset('dem', 'fine.tif', FINE_DEM),
    await testServer.writeDataset('dem', 'coarse.tif', COARSE_DEM),
  ]);
});

afterAll(() => testServer.close());

async function sampleElevations(...positions: Position[]) {
  const catalog = await testServer.dependencies.catalogs.getLive();
  return getElevationModel(catalog).sampleElevations(positions);
}

function getMaxStep(values: (number | null)[]) {
  const pairs = windowed(values, 2);
  return Math.max(...pairs.map(([first, second]) => Math.abs((first ?? NaN) - (second ?? NaN))));
}

describe('elevation', () => {
  it('reproduces the source', async () => {
    expect(await sampleElevations([-120.07, 38.93])).toEqual([expect.closeTo(2500, 0)]);
  });

  it('takes the earlier dataset where two overlap', async () => {
    expect(await sampleElevations([-120.105, 38.905])).toEqual([expect.closeTo(2170, 0)]);
  });

  it('falls back to the later dataset where the earlier has nodata', async () => {
    expect(await sampleElevations([-120.1, 38.9])).toEqual([expect.closeTo(2200, 0)]);
  });

  it('blends the offset between two datasets without a step', async () => {
    const positions = range(80).map((index): Position => [-120.105, 38.904 + index * 0.0001]);

    expect(getMaxStep(await sampleElevations(...positions))).toBeLessThan(FINE_OFFSET_M / 10);
  });

  it('is null just outside the data', async () => {
    expect(await sampleElevations([-120.0595, 38.91])).toEqual([null]);
  });
});

describe('terrain tiles', () => {
  it('continue past the edge of the data without a cliff', async () => {
    const response = await requestTile(testServer, 'terrain', { lat: 38.91, lon: -120.12 }, 13);

    const middleRowM = decodeTerrainTile(response.rawPayload).surfaceM.slice(128 * 256, 129 * 256);
    expect(getMaxStep([...middleRowM])).toBeLessThan(4);
  });
});

describe('contours', () => {
  const at = { lat: 38.93, lon: -120.07 };

  it.each([
    { units: 'metric', elevation: 2500, is_index: true },
    { units: 'metric', elevation: 2520, is_index: false },
    { units: 'imperial', elevation: 8200, is_index: true },
    { units: 'imperial', elevation: 8240, is_index: false },
  ])('include $elevation $units with is_index $is_index', async (expected) => {
    const contours = await requestLayer(testServer, 'contour', at);

    expect(contours.map((contour) => contour.properties)).toContainEqual(expected);
  });

  it('run where the ground has their elevation', async () => {
    const contours = await requestLayer(testServer, 'contour', at);

    const line = contours.find(({ properties }) => properties?.elevation === 2500)?.geometry;
    const errorsDeg = (line as LineString).coordinates.map(([lon = 0]) => Math.abs(lon + 120.07));
    expect(Math.max(...errorsDeg)).toBeLessThan(0.00005);
  });

  it('end at the edge of the data', async () => {
    const contours = await requestLayer(testServer, 'contour', at);

    const positions = contours.flatMap(({ geometry }) => (geometry as LineString).coordinates);
    expect(Math.max(...positions.map(([, lat = NaN]) => lat))).toBeCloseTo(COARSE_BBOX[3], 3);
  });
});

describe('a bad file', () => {
  const utmKeys = { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: 26910 };

  it.each([
    ['an HTML page', '<html>Not found</html>', 'not a GeoTIFF'],
    ['an empty file', '', 'not a GeoTIFF'],
    ['a truncated file', COARSE_DEM.subarray(0, 20_000), 'truncated'],
    ['a projected grid', buildDem(COARSE_BBOX, getPlaneElevationM, utmKeys), 'gdalwarp'],
  ])('such as %s fails in one line', async (_description, content, expectedReason) => {
    const dataset = await testServer.writeDataset('dem', 'bad.tif', content);

    await expect(testServer.importDatasets([dataset])).rejects.toThrow(
      new RegExp(`^Dataset "bad.tif" cannot be read as dem .*${expectedReason}.*$`),
    );
  });

  it('leaves the previous catalog live', async () => {
    const dataset = await testServer.writeDataset('dem', 'bad.tif', 'corrupt');

    await expect(testServer.importDatasets([dataset])).rejects.toThrow();

    await testServer.dependencies.catalogs.refreshCatalogs();
    expect(await sampleElevations([-120.07, 38.93])).toEqual([expect.closeTo(2500, 0)]);
  });
});
