import { sql } from 'kysely';

import type { Database } from '../../database/connection';

/** The first pattern that matches a name gives its kind. A name with no match is left out. */
const KIND_PATTERNS = [
  ['wilderness', 'wilderness(?! park)'],
  ['park', '(national|state|regional|county) (\\w+ )?park|park$'],
  ['forest', 'forests?|national grassland|management unit'],
  ['refuge', 'refuge|wildlife|ecological reserve|sanctuary'],
  ['recreation_area', 'recreation(al)? area|scenic area|conservation area'],
  ['park', 'park|monument|p?reserve|seashore|lakeshore|open space|natural area|state beach'],
] as const;

/** 10 acres: leaves out playgrounds and town squares. */
const MIN_AREA_M2 = 40_000;

/** Records with one name are one area when they are within about 5 km of each other. */
const MAX_PART_DISTANCE_DEG = 0.05;

/** About 20 m. The areas place trails and search results, and never decide ownership. */
const TOLERANCE_DEG = 0.0002;

/** Fills `named_areas`. An area is its designated boundary if it has one, else its owned land. */
export async function buildNamedAreas(database: Database): Promise<void> {
  const kindCases = KIND_PATTERNS.map(
    ([kind, pattern]) => sql`WHEN name ~* ${`\\m(${pattern})\\M`} THEN ${kind}`,
  );
  await sql`
    WITH named_records AS MATERIALIZED (
      SELECT
        id, name,
        CASE ${sql.join(kindCases, sql` `)} END AS kind,
        designation IS NOT NULL AS is_boundary
      FROM land_records, coalesce(designation ->> 'name', ownership ->> 'name') AS name
      WHERE area_m2 >= ${MIN_AREA_M2}
    ),
    parts AS (
      SELECT
        record_id AS id, name, kind, is_boundary,
        ST_Simplify(ST_Collect(geom), ${TOLERANCE_DEG}, true) AS geom
      FROM named_records
      JOIN land_polygons ON record_id = named_records.id
      WHERE kind IS NOT NULL
      GROUP BY record_id, name, kind, is_boundary
    ),
    clustered_parts AS (
      SELECT
        *,
        ST_ClusterDBSCAN(ST_Envelope(geom), ${MAX_PART_DISTANCE_DEG}, 1)
          OVER (PARTITION BY name) AS cluster_index
      FROM parts
    ),
    areas AS (
      SELECT DISTINCT ON (name, cluster_index)
        min(id) AS id, name, kind, ST_CollectionExtract(ST_Collect(geom), 3) AS geom
      FROM clustered_parts
      GROUP BY name, cluster_index, kind, is_boundary
      ORDER BY name, cluster_index, is_boundary DESC
    )
    INSERT INTO named_areas (id, name, kind, area_m2, geom)
    SELECT 'area-' || id, name, kind, ST_Area(valid_geom::geography), ST_Multi(valid_geom)
    FROM areas, ST_MakeValid(geom, 'method=structure keepcollapsed=false') AS valid_geom
    WHERE NOT ST_IsEmpty(valid_geom)
  `.execute(database);
  await sql`
    CREATE INDEX ON named_areas USING gist (geom);
    ANALYZE named_areas;
  `.execute(database);
}
