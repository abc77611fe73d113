import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { Catalog } from '@lodgepole/server/catalog/catalog';
import type { Database } from '@lodgepole/server/database/connection';
import type { ServerDependencies } from '@lodgepole/server/dependencies';
import { copyRows, type CopyValue } from '@lodgepole/server/importers/copyRows';
import { LAND_DATASET_FORMATS } from '@lodgepole/server/importers/land/loadRecords';
import type { Dataset } from '@lodgepole/server/importers/manifest';
import { readVectorFeatures } from '@lodgepole/server/importers/vectorFile';
import { sql } from 'kysely';

const RANDOM_SEED = 1;

async function* readRows(datasets: Dataset[]): AsyncGenerator<CopyValue[]> {
  for (const { id, filePaths } of datasets.filter(({ format }) =>
    LAND_DATASET_FORMATS.includes(format),
  )) {
    for (const filePath of filePaths) {
      for await (const { properties, geometry } of readVectorFeatures(filePath)) {
        yield [id, JSON.stringify(properties), JSON.stringify(geometry)];
      }
    }
  }
}

export async function dropSourcePolygons(database: Database): Promise<void> {
  await sql`DROP TABLE IF EXISTS source_polygons`.execute(database);
}

/** Loads the land datasets unchanged into `source_polygons`: the reference for tests and benchmarks. */
export async function loadSourcePolygons(
  { database, pool }: ServerDependencies,
  datasets: Dataset[],
): Promise<void> {
  await dropSourcePolygons(database);
  await sql`
    CREATE UNLOGGED TABLE source_polygons (
      dataset_id text NOT NULL,
      properties jsonb NOT NULL,
      geom geometry(Geometry, 4326) NOT NULL
    )
  `.execute(database);
  await copyRows(pool, 'source_polygons', ['dataset_id', 'properties', 'geom'], readRows(datasets));
  await sql`
    CREATE INDEX ON source_polygons USING gist (geom);
    ANALYZE source_polygons;
  `.execute(database);
}

/** Uniformly distributed, and the same on every run. */
export async function listRandomPointsInState(
  database: Database,
  catalog: Catalog,
  stateCode: string,
  pointCount: number,
): Promise<LatLon[]> {
  const { rows } = await sql<LatLon>`
    SELECT ST_Y(point.geom) AS lat, ST_X(point.geom) AS lon
    FROM
      ${catalog.getTable('states')} AS state,
      ST_Dump(ST_GeneratePoints(state.geom, ${pointCount}, ${RANDOM_SEED})) AS point
    WHERE code = ${stateCode}
  `.execute(database);
  return rows;
}
