import { searchResponseSchema } from '@lodgepole/core/api/search';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { buildGnisText, buildMapFeature } from '../../__tests__/support/mapFiles';
import { createTestServer, type TestServer } from '../../__tests__/support/testServer';

const GNIS_TEXT = buildGnisText([
  ['Mount Tallac', 'Summit', 'California', 38.906, -120.099],
  ['Canon City', 'Populated Place', 'Nevada', 39.457, -117.129],
  ['Cañon City', 'Populated Place', 'Colorado', 38.441, -105.242],
]);

const TRAIL = buildMapFeature(
  {
    type: 'LineString',
    coordinates: [
      [-120.07, 38.92],
      [-120.099, 38.906],
    ],
  },
  { TRLNAME: 'Mount Tallac Trail', TRLUSE: 'Hiker/Pedestrian' },
);

const WILDERNESS = buildMapFeature(
  {
    type: 'Polygon',
    coordinates: [
      [
        [-120.2, 38.8],
        [-120, 38.8],
        [-120, 39],
        [-120.2, 39],
        [-120.2, 38.8],
      ],
    ],
  },
  {
    Unit_Nm: 'Desolation Wilderness',
    Category: 'Designation',
    Des_Tp: 'WA',
    Mang_Name: 'USFS',
    Own_Type: 'DESG',
  },
);

let testServer: TestServer;

beforeAll(async () => {
  const toGeoJson = (feature: object) =>
    JSON.stringify({ type: 'FeatureCollection', features: [feature] });
  testServer = await createTestServer();
  await testServer.importDatasets([
    await testServer.writeDataset('gnis', 'names.txt', GNIS_TEXT),
    await testServer.writeDataset('nps-trails', 'trails.geojson', toGeoJson(TRAIL)),
    await testServer.writeDataset('padus', 'land.geojson', toGeoJson(WILDERNESS)),
  ]);
});

afterAll(() => testServer.close());

async function requestSearch(query: Record<string, string>) {
  const response = await testServer.server.inject({ url: '/search', query });
  return searchResponseSchema.parse(response.json());
}

it('returns the trail and the place of a name', async () => {
  expect(await requestSearch({ q: 'mt tallac' })).toMatchObject({
    trails: [{ name: 'Mount Tallac Trail' }],
    places: [{ name: 'Mount Tallac', kind: 'peak', state: 'CA', lat: 38.906, lon: -120.099 }],
  });
});

it('gives a place its distance from lat and lon', async () => {
  const { places } = await requestSearch({ q: 'tallac', lat: '38.916', lon: '-120.099' });

  expect(places[0]?.distanceM).toBe(1112);
});

it('measures the distance of a trail to its line, not to its midpoint', async () => {
  const { trails } = await requestSearch({ q: 'tallac', lat: '38.92', lon: '-120.07' });

  expect(trails[0]?.distanceM).toBe(0);
});

it('ranks a populous town above its namesake', async () => {
  const { places } = await requestSearch({ q: 'canon city' });

  expect(places.map((place) => place.state)).toEqual(['CO', 'NV']);
});

it('finds a wilderness from the land data, with its extent', async () => {
  const { places } = await requestSearch({ q: 'desolation' });

  expect(places).toMatchObject([{ kind: 'wilderness', bbox: [-120.2, 38.8, -120, 39] }]);
});

it('finds the trails of an area by the name of the area', async () => {
  const { trails } = await requestSearch({ q: 'desolation' });

  expect(trails).toMatchObject([{ name: 'Mount Tallac Trail' }]);
});

it.each(['', '%', '_', '*', "' OR 1=1 --", '"', '🏔', '\0'])('finds nothing for %j', async (q) => {
  expect(await requestSearch({ q })).toEqual({ trails: [], places: [] });
});

it('ignores quotes and emoji around a name', async () => {
  const { places } = await requestSearch({ q: '"tallac" 🏔' });

  expect(places).toMatchObject([{ name: 'Mount Tallac' }]);
});

it.each([
  ['no q', ''],
  ['a q of 101 characters', `q=${'a'.repeat(101)}`],
  ['a latitude out of range', 'q=lake&lat=91&lon=0'],
  ['lat without lon', 'q=lake&lat=38'],
])('refuses %s with 400', async (_description, queryString) => {
  const response = await testServer.server.inject(`/search?${queryString}`);

  expect(response.statusCode).toBe(400);
});
