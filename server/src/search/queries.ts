import type { Place } from '@lodgepole/core/api/search';
import type { TrailSummary } from '@lodgepole/core/api/trails';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import {
  selectTrailDistanceM,
  toTrailSummary,
  TRAIL_SUMMARY_COLUMNS,
  type TrailSummaryRow,
} from '../trails/trailSummary';

export async function listTrailsById(
  database: Database,
  catalog: Catalog,
  ids: string[],
  origin: LatLon | null,
): Promise<TrailSummary[]> {
  const columns = [TRAIL_SUMMARY_COLUMNS];
  if (origin) columns.push(sql`${selectTrailDistanceM(origin)} AS distance_m`);
  const { rows } = await sql<TrailSummaryRow>`
    SELECT ${sql.join(columns)}
    FROM ${catalog.getTable('trails')} AS trails
    WHERE trails.id = ANY(${ids})
  `.execute(database);
  return rows.map((row) => toTrailSummary(catalog, row));
}

export async function listPlacesById(
  database: Database,
  catalog: Catalog,
  ids: string[],
): Promise<Place[]> {
  const { rows } = await sql<Place>`
    SELECT id, name, kind, state, elevation_m, bbox, ST_Y(geom) AS lat, ST_X(geom) AS lon
    FROM ${catalog.getTable('places')}
    WHERE id = ANY(${ids})
  `.execute(database);
  return rows;
}
