import type { Bbox, Position } from '@lodgepole/core/geo/coordinates';
import { type RawBuilder, sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  buildMapFeature,
  requestLayer,
  writeOpenMapTiles,
} from '../../../__tests__/support/mapFiles';
import { createTestServer, type TestServer } from '../../../__tests__/support/testServer';

const WEST_BOUNDS: Bbox = [-120.095, 38.895, -120.075, 38.92];
const EAST_BOUNDS: Bbox = [-120.075, 38.895, -120.06, 38.92];
const CENTER = { lat: 38.91, lon: -120.08 };

function buildLine(properties: object) {
  const coordinates = [
    [-120.094, 38.9],
    [-120.09, 38.9],
  ];
  return buildMapFeature({ type: 'LineString', coordinates }, properties);
}

function buildPoint(coordinates: Position, properties: object) {
  return buildMapFeature({ type: 'Point', coordinates }, properties);
}

let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
  await testServer.importDatasets([
    await writeOpenMapTiles(testServer, 'west.mbtiles', WEST_BOUNDS, {
      transportation: [
        buildLine({ class: 'minor', oneway: 1 }),
        buildLine({ class: 'service', access: 'no' }),
        buildLine({ class: 'path' }),
      ],
      poi: [
        buildPoint([-120.09, 38.9], { class: 'parking', subclass: 'parking' }),
        buildPoint([-120.085, 38.915], { class: 'information', 'name:latin': 'Bayview Trailhead' }),
        buildPoint([-120.086, 38.915], { class: 'cafe', 'name:latin': 'Trailhead Cafe' }),
      ],
      housenumber: [buildPoint([-120.09, 38.9], { housenumber: '12' })],
    }),
    await writeOpenMapTiles(testServer, 'east.mbtiles', EAST_BOUNDS, {
      poi: [buildPoint([-120.065, 38.915], { class: 'campsite', subclass: 'camp_site' })],
    }),
  ]);
});

afterAll(() => testServer.close());

async function selectRows(columns: RawBuilder<unknown>, tableName: string) {
  const { catalogs, database } = testServer.dependencies;
  const table = (await catalogs.getLive()).getTable(tableName);
  return (await sql`SELECT ${columns} FROM ${table} ORDER BY 1`.execute(database)).rows;
}

it('draws roads without paths or unused properties', async () => {
  const roads = await requestLayer(testServer, 'transportation', CENTER);

  expect(roads.map((road) => road.properties)).toEqual([{ class: 'minor' }, { class: 'service' }]);
});

it('drops a layer that the style does not draw', async () => {
  expect(await requestLayer(testServer, 'housenumber', CENTER)).toEqual([]);
});

it('keeps the hiking POIs of both extracts that share a tile', async () => {
  const pois = await requestLayer(testServer, 'poi', CENTER);

  const kinds = pois.map((poi) => poi.properties?.kind);
  expect(kinds.sort()).toEqual(['campsite', 'parking', 'trailhead']);
});

it('keeps the position of a feature that it moves from z14 to z13', async () => {
  const pois = await requestLayer(testServer, 'poi', CENTER);

  expect(pois.find((poi) => poi.properties?.kind === 'parking')?.geometry).toMatchObject({
    coordinates: [expect.closeTo(-120.09, 4), expect.closeTo(38.9, 4)],
  });
});

it('draws one coverage polygon per extract', async () => {
  expect(await requestLayer(testServer, 'coverage', CENTER)).toHaveLength(2);
});

it('limits basemap_coverage to the bounds of each extract', async () => {
  expect(await selectRows(sql`ST_XMin(geom) AS west`, 'basemap_coverage')).toEqual([
    { west: WEST_BOUNDS[0] },
    { west: EAST_BOUNDS[0] },
  ]);
});

it('stores the open roads in roads', async () => {
  expect(await selectRows(sql`class`, 'roads')).toEqual([{ class: 'minor' }]);
});

it('stores parking and named trailheads in trailheads', async () => {
  expect(await selectRows(sql`kind, name`, 'trailheads')).toEqual([
    { kind: 'parking', name: null },
    { kind: 'trailhead', name: 'Bayview Trailhead' },
  ]);
});

it('fails in one line on a file that is not MBTiles', async () => {
  const dataset = await testServer.writeDataset('openmaptiles', 'bad.mbtiles', '<html></html>');

  await expect(testServer.importDatasets([dataset])).rejects.toThrow(
    /^Dataset "bad.mbtiles" cannot be read as openmaptiles .*file is not a database$/,
  );
});
