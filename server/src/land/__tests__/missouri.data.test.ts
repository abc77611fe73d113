import path from 'node:path';

import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { lookUpLand } from '@lodgepole/core/land/pointLookup';
import { getRealDataDirectory } from '@lodgepole/dev/catalog/dataSource';
import { loadSourcePolygons } from '@lodgepole/dev/catalog/landSourcePolygons';
import { type RawBuilder, sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  buildDataset,
  createTestServer,
  type TestServer,
} from '../../__tests__/support/testServer';
import type { Catalog } from '../../catalog/catalog';
import { getLandCellReader } from '../cellStore';

let testServer: TestServer;
let catalog: Catalog;

/** The access values found at an interior point of each source record that meets `condition`. */
async function listAccessValues(condition: RawBuilder<unknown>) {
  const { rows } = await sql<LatLon>`
    SELECT ST_Y(point) AS lat, ST_X(point) AS lon
    FROM source_polygons, ST_PointOnSurface(ST_MakeValid(geom)) AS point
    WHERE ${condition}
  `.execute(testServer.dependencies.database);
  const answers = await Promise.all(
    rows.map((point) => lookUpLand(getLandCellReader(catalog), point)),
  );
  return new Set(answers.map(({ parcel }) => parcel?.access ?? null));
}

beforeAll(async () => {
  const directory = path.join(getRealDataDirectory(), 'fixtures/padus3_missouri');
  const datasets = ['Fee', 'Easement', 'Proclamation', 'Designation'].map((layer) =>
    buildDataset('padus', path.join(directory, `PADUS3_0${layer}_StateMO.geojson.gz`)),
  );
  testServer = await createTestServer();
  ({ catalog } = await testServer.importDatasets(datasets));
  await loadSourcePolygons(testServer.dependencies, datasets);
});

afterAll(() => testServer.close());

describe('PAD-US for Missouri', () => {
  it('makes no proclamation, designation or easement public', async () => {
    const accessValues = await listAccessValues(sql`
      properties ->> 'category' <> 'Fee'
      AND NOT EXISTS (
        SELECT FROM source_polygons AS fee
        WHERE fee.properties ->> 'category' = 'Fee' AND ST_Intersects(fee.geom, point)
      )
    `);

    expect(accessValues).toEqual(new Set([null, 'closed', 'private']));
  });

  it('makes every easement with a private owner private', async () => {
    const accessValues = await listAccessValues(
      sql`properties @> '{"category": "Easement", "own_type": "PVT"}'`,
    );

    expect(accessValues).toEqual(new Set(['private']));
  });

  it('closes every military area', async () => {
    expect(await listAccessValues(sql`properties ->> 'des_tp' = 'MIL'`)).toEqual(
      new Set(['closed']),
    );
  });
});
