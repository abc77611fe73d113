import { gunzipSync } from 'node:zlib';

import { getBbox, getBboxCenter, isInBbox } from '@lodgepole/core/geo/bbox';
import type { LatLon, Position } from '@lodgepole/core/geo/coordinates';
import { getTileAt, getTileBbox, type TileId } from '@lodgepole/core/geo/tiles';
import { lookUpLand } from '@lodgepole/core/land/pointLookup';
import { LAND_LAYERS } from '@lodgepole/core/land/tileSource';
import { getRealDataDirectory } from '@lodgepole/dev/catalog/dataSource';
import {
  dropSourcePolygons,
  listRandomPointsInState,
  loadSourcePolygons,
} from '@lodgepole/dev/catalog/landSourcePolygons';
import { openRealCatalog } from '@lodgepole/dev/catalog/realCatalog';
import type { DevServer } from '@lodgepole/dev/server/openDevServer';
import { windowed } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { listPolygons } from '../../importers/land/polygons';
import { readManifest } from '../../importers/manifest';
import { getLandCellReader } from '../cellStore';
import { LAND_OVERVIEW_TILESET, MAX_LAND_TILE_BYTES } from '../landTile';
import { createLandClient, type LandClient } from './support/landClient';

const WAWONA_LOT = { lon: -119.63099, lat: 37.53971 };

const PRIVATE_TRACT_POINTS = sql`
  SELECT ST_PointOnSurface(ST_MakeValid(geom)) AS geom
  FROM source_polygons
  WHERE properties ->> 'status' = 'PRIV'
`;

let realServer: DevServer;
let client: LandClient;

async function queryRows<Row>(query: RawBuilder<Row>) {
  return (await query.execute(realServer.dependencies.database)).rows;
}

function queryPoints(query: RawBuilder<unknown>) {
  return queryRows(
    sql<LatLon>`SELECT ST_Y(geom) AS lat, ST_X(geom) AS lon FROM (${query}) AS point`,
  );
}

function lookUpPoints(points: LatLon[]) {
  const readCells = getLandCellReader(realServer.catalog);
  return Promise.all(
    points.map(async (point) => ({ point, ...(await lookUpLand(readCells, point)) })),
  );
}

/** The midpoint of each edge of private land that the tile draws within its own bounds. */
async function listPrivateEdgeMidpoints(tile: TileId) {
  return (await client.listTileFeatures(tile, LAND_LAYERS.parcel))
    .filter(({ properties }) => properties?.access === 'private')
    .flatMap(({ geometry }) => listPolygons(geometry))
    .flatMap(({ coordinates }) => coordinates.flatMap((ring) => windowed(ring, 2)))
    .map((edge) => getBboxCenter(getBbox(edge as Position[])))
    .filter((point) => isInBbox(point, getTileBbox(tile)));
}

beforeAll(async () => {
  realServer = await openRealCatalog();
  client = await createLandClient(realServer);
  const datasets = await readManifest(getRealDataDirectory());
  await loadSourcePolygons(
    realServer.dependencies,
    datasets.filter(({ id }) => /yose|padus-ca|colorado/.test(id)),
  );
});

afterAll(async () => {
  await dropSourcePolygons(realServer.dependencies.database);
  await realServer.close();
});

describe('California', () => {
  it('has a private lot inside the boundary of Yosemite', async () => {
    const { parcel, designations } = await client.lookUpPoint(WAWONA_LOT);

    expect(parcel).toMatchObject({ owner: 'PVT', access: 'private', name: null });
    expect(designations.map(({ name }) => name)).toContain('Yosemite National Park');
  });

  it('has private land at an interior point of each of the 358 private tracts', async () => {
    const answers = await lookUpPoints(await queryPoints(PRIVATE_TRACT_POINTS));

    expect(answers).toHaveLength(358);
    expect(answers.filter(({ parcel }) => parcel?.access !== 'private')).toEqual([]);
  });

  it.each([5, 8, 10, 11, 14])(
    'fills no private tract around Wawona as public at z%i',
    async (z) => {
      const features = await client.listTileFeatures(getTileAt(WAWONA_LOT, z), LAND_LAYERS.parcel);
      const publicPolygons = features
        .filter(({ properties }) => properties?.access === 'public')
        .flatMap(({ geometry }) => listPolygons(geometry));

      const coveredPoints = await queryPoints(sql`
      WITH fills AS MATERIALIZED (
        SELECT ST_GeomFromGeoJSON(polygon) AS geom
        FROM json_array_elements(${JSON.stringify(publicPolygons)}) AS polygon
      ),
      tracts AS MATERIALIZED (${PRIVATE_TRACT_POINTS})
      SELECT tracts.geom FROM fills JOIN tracts ON ST_Intersects(fills.geom, tracts.geom)
    `);

      expect(publicPolygons).not.toEqual([]);
      expect(coveredPoints).toEqual([]);
    },
  );

  it('has no public land where a closed record overlaps an open one', async () => {
    const points = await queryPoints(sql`
      WITH closed_points AS MATERIALIZED (
        SELECT (ST_Dump(ST_GeneratePoints(ST_Buffer(geom, -0.00001), 20, 1))).geom
        FROM source_polygons
        WHERE properties ->> 'pub_access' = 'XA' AND ST_IsValid(geom, 0)
      )
      SELECT closed_points.geom
      FROM source_polygons AS open
      JOIN closed_points ON ST_Intersects(open.geom, closed_points.geom)
      WHERE open.properties ->> 'pub_access' = 'OA'
    `);

    const answers = await lookUpPoints(points);

    expect(answers).not.toEqual([]);
    expect(answers.filter(({ parcel }) => parcel?.access !== 'closed')).toEqual([]);
  });
});

describe('Colorado', () => {
  it('keeps the area of the 440,294-vertex private multipolygon', async () => {
    const [areas] = await queryRows(sql<{ ratio: number }>`
      SELECT sum(ST_Area(geom)) / (
        SELECT ST_Area(geom) FROM source_polygons WHERE properties ->> 'admin_agen' = 'PVT'
      ) AS ratio
      FROM ${realServer.catalog.getTable('land_pieces')}
      WHERE access = 'private' AND parcel_id LIKE 'sma-%'
    `);

    expect(areas?.ratio).toBeCloseTo(1, 3);
  });

  it('has an owner at random points', async () => {
    const { dependencies, catalog } = realServer;

    const answers = await lookUpPoints(
      await listRandomPointsInState(dependencies.database, catalog, 'CO', 1000),
    );

    // The state outline is generalized, so a few points fall just outside the dataset.
    expect(answers.filter(({ parcel }) => parcel).length).toBeGreaterThan(990);
  });

  it.each([
    [8, 100],
    [10, 25],
    [12, 3],
  ])('draws private edges at z%i only within %i m of a real boundary', async (z, maxDistanceM) => {
    const midpoints = await listPrivateEdgeMidpoints(getTileAt({ lat: 38.9, lon: -105.6 }, z));

    const answers = await lookUpPoints(midpoints);

    expect(answers).not.toEqual([]);
    expect(
      answers.filter(({ boundaryDistanceM }) => (boundaryDistanceM ?? Infinity) > maxDistanceM),
    ).toEqual([]);
  });
});

describe('overview tiles', () => {
  it.each([5, 6, 7, 8])('are at most MAX_LAND_TILE_BYTES at z%i', (z) => {
    const reader = LAND_OVERVIEW_TILESET.getReader(realServer.catalog);

    const tiles = reader.listTiles(z).flatMap((tile) => reader.readTile(tile) ?? []);

    expect(tiles).not.toEqual([]);
    expect(Math.max(...tiles.map((data) => gunzipSync(data).length))).toBeLessThanOrEqual(
      MAX_LAND_TILE_BYTES,
    );
  });
});
