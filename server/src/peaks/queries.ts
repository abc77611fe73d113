import type { Place } from '@lodgepole/core/api/search';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { buildEnvelope } from '../database/envelope';

export type Summit = Pick<Place, 'id' | 'name' | 'lat' | 'lon' | 'elevationM'>;

export async function listSummits(
  database: Database,
  catalog: Catalog,
  bbox: Bbox,
): Promise<Summit[]> {
  const { rows } = await sql<Summit>`
    SELECT id, name, ST_Y(geom) AS lat, ST_X(geom) AS lon, elevation_m
    FROM ${catalog.getTable('places')}
    WHERE kind = 'peak' AND geom && ${buildEnvelope(bbox)}
  `.execute(database);
  return rows;
}
