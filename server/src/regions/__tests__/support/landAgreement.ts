import type { RegionPack } from '@lodgepole/core/api/regions';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { lookUpLandWithOutline } from '@lodgepole/core/land/pointLookup';
import { createPackLandCellReader } from '@lodgepole/core/regions/packLand';
import { createPackClient, type PackServer } from '@lodgepole/dev/packs/packClient';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';

import { buildEnvelope } from '../../../database/envelope';

const RANDOM_SEED = 5;

export async function listRandomPoints(
  { dependencies }: PackServer,
  pack: RegionPack,
  count: number,
) {
  const { rows } = await sql<LatLon>`
    SELECT ST_Y(geom) AS lat, ST_X(geom) AS lon
    FROM ST_Dump(ST_GeneratePoints(${buildEnvelope(pack.bounds)}, ${count}, ${RANDOM_SEED}))
  `.execute(dependencies.database);
  return rows;
}

/** The number of `points` at which the pack's whole answer equals that of `GET /land/point`. */
export async function countEqualLandAnswers(
  packServer: PackServer,
  pack: RegionPack,
  points: LatLon[],
) {
  const client = await createPackClient(packServer, 'pro');
  const readCells = createPackLandCellReader(await client.openFile(pack.id, 'land'));
  let equalCount = 0;
  for (const point of points) {
    const url = `/land/point?lat=${point.lat}&lon=${point.lon}`;
    const response = await packServer.server.inject({ url, headers: client.headers });
    if (isEqual(await lookUpLandWithOutline(readCells, point), response.json())) equalCount++;
  }
  return equalCount;
}
