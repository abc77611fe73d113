import { sql } from 'kysely';

import type { Database } from '../../database/connection';

const MAX_LINE_VERTEX_COUNT = 512;

/** Fills `land_designation_lines`. */
export async function buildDesignationLines(database: Database): Promise<void> {
  await sql`
    WITH polygons AS MATERIALIZED (
      -- A PAD-US geodatabase repeats each record in its combined layer.
      SELECT DISTINCT designation, ST_Transform(geom, 3857) AS geom
      FROM land_polygons
      JOIN land_records ON land_records.id = record_id
      WHERE designation IS NOT NULL
    )
    INSERT INTO land_designation_lines (kind, name, size, geom)
    SELECT
      designation ->> 'kind',
      designation ->> 'name',
      sqrt(ST_Area(geom)),
      ST_Subdivide(ST_Boundary(geom), ${sql.lit(MAX_LINE_VERTEX_COUNT)})
    FROM polygons;

    CREATE INDEX ON land_designation_lines USING gist (geom);
    ANALYZE land_designation_lines;
  `.execute(database);
}

/** Fills `land_labels` with a point in each polygon of a named parcel or designation. */
export async function buildLabels(database: Database): Promise<void> {
  await sql`
    WITH polygons AS (
      SELECT name, owner_class, (ST_Dump(ST_Union(geom))).geom
      FROM land_parcel_parts
      JOIN land_parcels ON land_parcels.id = parcel_id
      WHERE name IS NOT NULL
      GROUP BY land_parcels.id, polygon_number
      UNION ALL
      SELECT designation ->> 'name', NULL, geom
      FROM land_polygons
      JOIN land_records ON land_records.id = record_id
      WHERE designation ->> 'name' IS NOT NULL
    )
    INSERT INTO land_labels (name, owner_class, size, geom)
    SELECT name, owner_class, sqrt(ST_Area(projected)), ST_PointOnSurface(projected)
    FROM polygons, ST_Transform(geom, 3857) AS projected;

    CREATE INDEX ON land_labels USING gist (geom);
    ANALYZE land_labels;
  `.execute(database);
}
