import { expandBbox } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { MAX_BOUNDARY_DISTANCE_M } from '@lodgepole/core/land/pointLookup';
import { sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { buildEnvelope } from '../database/envelope';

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
