import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { type RawBuilder, sql } from 'kysely';

import type { Catalog } from '../../catalog/catalog';
import type { Database } from '../../database/connection';
import { buildEnvelope } from '../../database/envelope';
import type { PackArea } from '../packArea';

/** Intersection over union. An area that fits the bbox worse than this does not describe it. */
const MIN_NAMED_AREA_FIT = 0.1;

interface TrailMeasures {
  trailCount: number;
  vertexCount: number;
  profilePointCount: number;
}

async function selectOnlyRow<Row>(database: Database, query: RawBuilder<Row>): Promise<Row> {
  const { rows } = await query.execute(database);
  if (!rows[0]) throw new Error('expected one row from an aggregate query');
  return rows[0];
}

export function measureTrails({ database, catalog, bounds }: PackArea): Promise<TrailMeasures> {
  const query = sql<TrailMeasures>`
    SELECT
      count(*)::integer AS trail_count,
      coalesce(sum(ST_NPoints(geom) + ST_NPoints(simplified_geom)), 0)::integer AS vertex_count,
      coalesce(sum(jsonb_array_length(elevation_profile)), 0)::integer AS profile_point_count
    FROM ${catalog.getTable('trails')}
    WHERE ST_Intersects(geom, ${buildEnvelope(bounds)})
  `;
  return selectOnlyRow(database, query);
}

/** The share of `bbox` that has the detailed basemap, from 0 to 1. */
export async function getBasemapShare(
  database: Database,
  catalog: Catalog,
  bbox: Bbox,
): Promise<number> {
  const envelope = buildEnvelope(bbox);
  const query = sql<{ share: number }>`
    SELECT coalesce(sum(ST_Area(ST_Intersection(geom, ${envelope})) / ST_Area(${envelope})), 0) AS share
    FROM ${catalog.getTable('basemap_coverage')}
    WHERE geom && ${envelope}
  `;
  return (await selectOnlyRow(database, query)).share;
}

/** The park, forest or wilderness that best fits `bbox`, or else its most prominent place. */
export async function suggestRegionName(
  database: Database,
  catalog: Catalog,
  bbox: Bbox,
): Promise<string | null> {
  const envelope = buildEnvelope(bbox);
  const query = sql<{ name: string | null }>`
    WITH area_fits AS (
      SELECT name, shared_area / (ST_Area(geom) + ST_Area(${envelope}) - shared_area) AS fit
      FROM ${catalog.getTable('named_areas')}, ST_Area(ST_ClipByBox2D(geom, ${envelope})) AS shared_area
      WHERE geom && ${envelope}
    ),
    best_area AS (
      SELECT name FROM area_fits WHERE fit >= ${MIN_NAMED_AREA_FIT} ORDER BY fit DESC, name LIMIT 1
    ),
    best_place AS (
      SELECT name
      FROM ${catalog.getTable('places')}
      WHERE geom && ${envelope}
      ORDER BY prominence DESC, id
      LIMIT 1
    )
    SELECT coalesce((SELECT name FROM best_area), (SELECT name FROM best_place)) AS name
  `;
  return (await selectOnlyRow(database, query)).name;
}
