import { sql } from 'kysely';

import { createCatalog } from '../../catalog/catalog';
import { listCatalogRecords } from '../../catalog/queries';
import type { Database } from '../../database/connection';

/** Geohash cells about 5 km wide, and for namesakes within one of those, about 5 m wide. */
const ID_GEOHASH_LENGTH = 5;
const NAMESAKE_GEOHASH_LENGTH = 9;

/** About 200 m: a new survey moves a trail less than this. */
const SAME_TRAIL_DISTANCE_DEG = 0.002;

/** State outlines are generalized, so a coastal trail can lie about 10 km outside them. */
const MAX_STATE_DISTANCE_DEG = 0.1;

/** Moves the staged trails and edges into their tables, with ids, areas and states. */
export async function publishTrails(database: Database): Promise<void> {
  await sql`
    CREATE UNLOGGED TABLE staged_ids (trail_index integer PRIMARY KEY, id text NOT NULL UNIQUE);
    ANALYZE staged_trails, staged_edges;
  `.execute(database);
  await inheritIds(database);
  await deriveIds(database);
  await insertTrails(database);
  await sql`
    INSERT INTO trail_edges
    SELECT edges.id, start_node_id, end_node_id, component_id, length_m, kind, staged_ids.id, geom
    FROM staged_edges AS edges
    LEFT JOIN staged_ids USING (trail_index)
    ORDER BY edges.id;

    DROP TABLE staged_ids;
  `.execute(database);
}

/** Ratings and reports refer to ids, so a trail of the live catalog keeps its own if it moves. */
async function inheritIds(database: Database): Promise<void> {
  const [liveRecord] = await listCatalogRecords(database);
  if (!liveRecord) return;
  const liveTrails = createCatalog('', liveRecord.dataVersion, []).getTable('trails');
  await sql`
    INSERT INTO staged_ids
    SELECT staged.trail_index, live.id
    FROM staged_trails AS staged
    JOIN ${liveTrails} AS live ON live.name = staged.name
    WHERE ST_DWithin(live.centroid, staged.simplified_geom, ${SAME_TRAIL_DISTANCE_DEG})
      OR ST_DWithin(staged.centroid, live.simplified_geom, ${SAME_TRAIL_DISTANCE_DEG})
    ORDER BY ST_Distance(live.centroid, staged.centroid), live.id
    ON CONFLICT DO NOTHING
  `.execute(database);
}

/** Gives each remaining trail the first free id that is made of its name and position. */
async function deriveIds(database: Database): Promise<void> {
  await sql`
    INSERT INTO staged_ids
    SELECT trail_index, slug || '-' || suffix
    FROM staged_trails
    CROSS JOIN unnest(ARRAY[
      ST_GeoHash(centroid, ${ID_GEOHASH_LENGTH}),
      ST_GeoHash(centroid, ${NAMESAKE_GEOHASH_LENGTH}),
      ST_GeoHash(centroid, ${NAMESAKE_GEOHASH_LENGTH}) || '-' || trail_index
    ]) WITH ORDINALITY AS suffixes (suffix, preference)
    ORDER BY preference, length_m DESC, centroid
    ON CONFLICT DO NOTHING
  `.execute(database);
}

async function insertTrails(database: Database): Promise<void> {
  await sql`
    -- A point is tested much faster against small pieces than against a whole outline.
    CREATE UNLOGGED TABLE staged_states AS
    SELECT code, ST_Subdivide(geom) AS geom
    FROM states
    WHERE geom && (SELECT ST_Expand(ST_Extent(centroid), ${sql.lit(MAX_STATE_DISTANCE_DEG)}) FROM staged_trails);
    CREATE UNLOGGED TABLE staged_areas AS
    SELECT name, kind, area_m2, ST_Subdivide(geom) AS geom FROM named_areas;
    CREATE INDEX ON staged_states USING gist (geom);
    CREATE INDEX ON staged_areas USING gist (geom);

    INSERT INTO trails
    SELECT
      id,
      name,
      trail_number,
      (
        SELECT areas.name
        FROM staged_areas AS areas
        WHERE ST_Intersects(areas.geom, centroid)
        -- Hikers know Yosemite National Park better than the wilderness within it.
        ORDER BY kind <> 'park', area_m2
        LIMIT 1
      ) AS area_name,
      (
        SELECT code
        FROM staged_states AS states
        WHERE ST_DWithin(states.geom, centroid, ${sql.lit(MAX_STATE_DISTANCE_DEG)})
        ORDER BY ST_Distance(states.geom, centroid)
        LIMIT 1
      ) AS state,
      length_m,
      gain_m,
      difficulty,
      route_type,
      has_trailhead,
      via_names,
      centroid,
      bbox,
      simplified_geom,
      ST_Transform(simplified_geom, 3857),
      geom,
      elevation_profile
    FROM staged_trails
    JOIN staged_ids USING (trail_index)
    -- Geometries sort along a Hilbert curve, so near trails share disk pages.
    ORDER BY centroid;

    DROP TABLE staged_states, staged_areas;
  `.execute(database);
}
