import { searchResponseSchema } from '@lodgepole/core/api/search';
import type { Bbox, Position } from '@lodgepole/core/geo/coordinates';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  buildDem,
  buildGnisText,
  buildMapFeature,
  requestLayer,
  writeOpenMapTiles,
} from '../../../__tests__/support/mapFiles';
import { createTestServer, type TestServer } from '../../../__tests__/support/testServer';

const BBOX: Bbox = [-120.1, 38.895, -120.06, 38.92];
const HILLTOP = { lat: 38.91, lon: -120.08 };

const GNIS_TEXT = buildGnisText([
  ['Round Top', 'Summit', 'California', HILLTOP.lat + 0.0004, HILLTOP.lon],
  ['Mount Tallac', 'Summit', 'California', 38.908, -120.083],
  ['Mount Katahdin', 'Summit', 'Maine', 45.904, -68.921],
  ['Lily Lake', 'Lake', 'California', 38.911, -120.082],
  ['Tallac House (historical)', 'Populated Place', 'California', 38.9, -120.07],
  ['Town of Truckee', 'Civil', 'California', 39.33, -120.18],
  ['Lost Spring', 'Spring', 'California', 0, 0],
]);

function buildPeak(coordinates: Position, name: string, ele: number) {
  return buildMapFeature({ type: 'Point', coordinates }, { 'name:latin': name, ele });
}

let testServer: TestServer;
let warnings: string[];

beforeAll(async () => {
  testServer = await createTestServer();
  const dem = buildDem(BBOX, (center) => 3000 - getDistanceM(center, HILLTOP) ** 2 / 2000);
  ({ warnings } = await testServer.importDatasets([
    await testServer.writeDataset('gnis', 'california.txt', GNIS_TEXT),
    await testServer.writeDataset('gnis', 'nevada.txt', GNIS_TEXT),
    await testServer.writeDataset('dem', 'hill.tif', dem),
    await writeOpenMapTiles(testServer, 'basemap.mbtiles', BBOX, {
      mountain_peak: [
        buildPeak([-120.085, 38.908], 'Mt. Tallac', 2967),
        buildPeak([-120.077, 38.91], 'Jakes Peak', 9730),
      ],
    }),
  ]));
});

afterAll(() => testServer.close());

async function searchPlaces(q: string) {
  const response = await testServer.server.inject({ url: '/search', query: { q } });
  return searchResponseSchema.parse(response.json()).places;
}

describe('places', () => {
  it('hold a feature that is in two files once', async () => {
    expect(await searchPlaces('lily lake')).toHaveLength(1);
  });

  it.each(['tallac house', 'truckee', 'lost spring'])('leave out %s', async (q) => {
    expect(await searchPlaces(q)).toEqual([]);
  });

  it('report the records without a position', () => {
    expect(warnings).toContain('GNIS records skipped for lack of a name or position: 2');
  });
});

describe('a summit elevation', () => {
  it('is the top of the DEM near the GNIS point', async () => {
    expect(await searchPlaces('round top')).toMatchObject([{ elevationM: 3000 }]);
  });

  it('is the tagged one where the basemap has the peak', async () => {
    expect(await searchPlaces('tallac')).toMatchObject([{ elevationM: 2967 }]);
  });

  it('comes from the DEM where the tagged one is in feet', async () => {
    expect(await searchPlaces('jakes')).toMatchObject([{ elevationM: expect.closeTo(2978, -1) }]);
  });

  it('is null without elevation data', async () => {
    expect(await searchPlaces('katahdin')).toMatchObject([{ elevationM: null }]);
  });
});

describe('place_label', () => {
  async function listLabelNames(z: number) {
    const labels = await requestLayer(testServer, 'place_label', HILLTOP, z);
    return labels.map((label) => label.properties?.name);
  }

  it('has each name of GNIS and the basemap once at z13', async () => {
    expect((await listLabelNames(13)).sort()).toEqual([
      'Jakes Peak',
      'Lily Lake',
      'Mount Tallac',
      'Round Top',
    ]);
  });

  it('has only the most prominent of close labels at z9', async () => {
    expect(await listLabelNames(9)).toEqual(['Round Top']);
  });

  it('thins each kind on its own at z11', async () => {
    expect(await listLabelNames(11)).toEqual(['Round Top', 'Lily Lake']);
  });

  it('exists outside the detailed basemap', async () => {
    const labels = await requestLayer(testServer, 'place_label', { lat: 45.904, lon: -68.921 });

    expect(labels).toMatchObject([{ properties: { name: 'Mount Katahdin', kind: 'peak' } }]);
  });
});
