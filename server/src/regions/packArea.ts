import type { Trail, TrailDetail } from '@lodgepole/core/api/trails';
import { expandBbox } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { MAX_BOUNDARY_DISTANCE_M } from '@lodgepole/core/land/pointLookup';
import { sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { buildEnvelope } from '../database/envelope';
import { findTrail, listTrailsInBbox } from '../trails/queries';

/** The part of a catalog that a pack holds. */
export interface PackArea {
  database: Database;
  catalog: Catalog;
  bounds: Bbox;
}

/** Extends `bounds` by the farthest that a land lookup from within them reads. */
export function getLandCellBounds(bounds: Bbox): Bbox {
  return expandBbox(bounds, MAX_BOUNDARY_DISTANCE_M);
}

/** Each trail that enters the area, with its whole simplified line. */
export async function listAreaTrails({ database, catalog, bounds }: PackArea): Promise<Trail[]> {
  const query = { bbox: bounds, limit: Number.MAX_SAFE_INTEGER };
  return (await listTrailsInBbox(database, catalog, query)).trails;
}

export async function readFullTrail(
  { database, catalog }: PackArea,
  trailId: string,
): Promise<Omit<TrailDetail, 'reports'>> {
  const trail = await findTrail(database, catalog, trailId);
  if (!trail) throw new Error(`trail ${trailId} is missing from catalog ${catalog.dataVersion}`);
  return trail;
}

/** Includes each park and forest that reaches into the area, wherever its center is. */
export async function listPlaceIds({ database, catalog, bounds }: PackArea): Promise<string[]> {
  const envelope = buildEnvelope(bounds);
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM ${catalog.getTable('places')} WHERE geom && ${envelope}
    UNION
    SELECT 'area-' || id FROM ${catalog.getTable('named_areas')} WHERE ST_Intersects(geom, ${envelope})
  `.execute(database);
  return rows.map(({ id }) => id);
}
