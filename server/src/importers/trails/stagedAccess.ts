import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { AccessPoint } from './network/buildGraph';

/** A trail often starts across a parking lot from the road's centerline. */
const MAX_ROAD_DISTANCE_M = 40;
/** A trailhead is mapped as the center of its lot or as its sign. */
const MAX_TRAILHEAD_DISTANCE_M = 80;
/** More than both distances at any latitude of the US. It lets the index narrow the search. */
const SEARCH_DISTANCE_DEG = 0.003;

/** Gathers the roads and trailheads of the basemap and of the trail datasets, and their extent. */
export async function stageAccess(database: Database): Promise<void> {
  await sql`
    CREATE UNLOGGED TABLE staged_access AS
    -- Nobody may park on a motorway, and a track is often gated or needs four-wheel drive.
    SELECT CASE class WHEN 'service' THEN 'service_road' ELSE 'road' END AS kind, geom
    FROM roads
    WHERE class NOT IN ('motorway', 'track')
    UNION ALL
    SELECT kind, geom FROM trailheads
    UNION ALL
    SELECT kind, geom FROM staged_features WHERE type = 'access';

    CREATE UNLOGGED TABLE staged_road_coverage AS
    WITH areas AS (
      SELECT geom FROM basemap_coverage
      UNION ALL
      SELECT ST_ConvexHull(ST_Collect(ST_ConvexHull(geom)))
      FROM staged_features
      WHERE source_rank IN (SELECT source_rank FROM staged_features WHERE kind = 'road')
      GROUP BY source_rank
    )
    SELECT ST_Union(geom) AS geom FROM areas;

    CREATE INDEX ON staged_access USING gist (geom);
    ANALYZE staged_access;
  `.execute(database);
}

/** Where the batch's lines cross a road, end near one, or pass a trailhead. */
export async function readBatchAccessPoints(
  database: Database,
  batchIndex: number,
): Promise<AccessPoint[]> {
  const { rows } = await sql<AccessPoint>`
    WITH lines AS (
      SELECT geom FROM staged_lines WHERE batch_index = ${batchIndex}
    ),
    road_crossings AS (
      SELECT kind, (ST_DumpPoints(ST_Intersection(lines.geom, access.geom))).geom AS point
      FROM lines
      JOIN staged_access AS access
        ON kind IN ('road', 'service_road') AND ST_Intersects(lines.geom, access.geom)
    ),
    road_ends AS (
      SELECT kind, point
      FROM lines
      CROSS JOIN unnest(ARRAY[ST_StartPoint(lines.geom), ST_EndPoint(lines.geom)]) AS point
      JOIN staged_access AS access
        ON kind IN ('road', 'service_road')
        AND access.geom && ST_Expand(point, ${SEARCH_DISTANCE_DEG})
      WHERE ST_DWithin(point::geography, access.geom::geography, ${MAX_ROAD_DISTANCE_M}, false)
    ),
    trailhead_passes AS (
      SELECT kind, point
      FROM lines
      JOIN staged_access AS access
        ON kind IN ('trailhead', 'parking')
        AND ST_DWithin(lines.geom, access.geom, ${SEARCH_DISTANCE_DEG})
      CROSS JOIN ST_ClosestPoint(lines.geom, access.geom) AS point
      WHERE ST_DistanceSphere(point, access.geom) <= ${MAX_TRAILHEAD_DISTANCE_M}
    ),
    access_points AS (
      TABLE road_crossings UNION TABLE road_ends UNION TABLE trailhead_passes
    )
    SELECT kind, ARRAY[ST_X(point), ST_Y(point)] AS position
    FROM access_points
    ORDER BY position, kind
  `.execute(database);
  return rows;
}
