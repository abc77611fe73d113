import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { UNITS_PER_DEGREE } from '@lodgepole/core/land/cellGeometry';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { buildEnvelope } from '../../database/envelope';
import type { ImportContext } from '../stage';
import { WORLD_BBOX } from './coverage';
import { runConcurrently } from './runConcurrently';

/** In microdegrees, about 50 km. A power of two, so that every quadrant has integer corners. */
const ROOT_CELL_SIZE = 2 ** 19;

/** About 50 m. Ends the subdivision where many records share the same vertices. */
const MIN_CELL_SIZE = 2 ** 9;

/** Few enough for a phone to scan on every location fix. */
const MAX_CELL_VERTEX_COUNT = 600;

/** A parcel's fields take as long to parse as this many vertices. */
const PARCEL_FIELDS_VERTEX_COUNT = 25;

/** About 0.2 m. A polygon with a smaller mean width is an artifact of rounded coordinates. */
const MIN_MEAN_WIDTH_DEG = 0.000002;

/** The south-west corner in microdegrees. */
interface RootCell {
  west: number;
  south: number;
}

/** The rectangle of the row named `square`. */
const SQUARE_ENVELOPE = sql`
  ST_MakeEnvelope(
    square.west / ${UNITS_PER_DEGREE}::float8,
    square.south / ${UNITS_PER_DEGREE}::float8,
    (square.west + square.size) / ${UNITS_PER_DEGREE}::float8,
    (square.south + square.size) / ${UNITS_PER_DEGREE}::float8,
    4326
  )
`;

/**
 * The vertex count of the row named `part`, plus its parcel's fields if it lies inside `square`.
 * Subdividing cannot separate stacked polygons that reach the border, so their fields do not count.
 */
const PART_VERTEX_COUNT = sql`
  ST_NPoints(part.geom) + CASE
    WHEN ST_ContainsProperly(${SQUARE_ENVELOPE}, ST_Envelope(part.geom))
      THEN ${PARCEL_FIELDS_VERTEX_COUNT}
    ELSE 0
  END
`;

/** A set of the polygons of `geometry` within `rectangle`. */
function clipPolygon(
  geometry: RawBuilder<unknown>,
  rectangle: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    ST_Dump(
      CASE
        WHEN ST_Covers(${rectangle}, ST_Envelope(${geometry})) THEN ${geometry}
        WHEN ${geometry} && ${rectangle}
          THEN ST_CollectionExtract(ST_Intersection(${geometry}, ${rectangle}), 3)
      END
    )
  `;
}

/**
 * Defines `leaves(cell, record_id, geom)`: every record clipped to the cells of a quadtree, with
 * its columns of `land_records`. The coverage takes part as a record whose id is null.
 */
function defineLeaves({ west, south }: RootCell, bbox: Bbox): RawBuilder<unknown> {
  return sql`
    root AS MATERIALIZED (
      SELECT
        square.*,
        ST_Envelope(
          ST_Intersection(${SQUARE_ENVELOPE}, ${buildEnvelope(bbox)})
        ) AS envelope
      FROM (
        VALUES (${west}::integer, ${south}::integer, ${ROOT_CELL_SIZE}::integer)
      ) AS square(west, south, size)
    ),
    polygons AS (
      SELECT record_id, geom FROM land_polygons WHERE envelope && (SELECT envelope FROM root)
      UNION ALL
      SELECT NULL, geom FROM land_coverage WHERE geom && (SELECT envelope FROM root)
    ),
    fragments AS (
      SELECT
        square.west, square.south, square.size, record_id, part.geom,
        sum(${PART_VERTEX_COUNT}) OVER () <= ${MAX_CELL_VERTEX_COUNT} AS is_leaf
      FROM root AS square, polygons, ${clipPolygon(sql`polygons.geom`, sql`square.envelope`)} AS part
      UNION ALL
      SELECT
        square.west, square.south, square.size, parent.record_id, part.geom,
        square.size <= ${MIN_CELL_SIZE}
          OR sum(${PART_VERTEX_COUNT}) OVER (PARTITION BY square.west, square.south)
            <= ${MAX_CELL_VERTEX_COUNT}
      FROM
        fragments AS parent,
        LATERAL (
          SELECT parent.west + x * parent.size / 2, parent.south + y * parent.size / 2, parent.size / 2
          FROM (VALUES (0, 0), (0, 1), (1, 0), (1, 1)) AS quadrant(x, y)
        ) AS square(west, south, size),
        ${clipPolygon(sql`parent.geom`, SQUARE_ENVELOPE)} AS part
      WHERE NOT parent.is_leaf
    ),
    leaf_geometries AS (
      SELECT ARRAY[west, south, size] AS cell, record_id, ST_Union(geom) AS geom
      FROM fragments
      WHERE is_leaf
      GROUP BY west, south, size, record_id
    ),
    leaves AS MATERIALIZED (
      SELECT *
      FROM leaf_geometries
      -- LIMIT forces an index lookup. A join would scan the whole table for each root cell.
      LEFT JOIN LATERAL (SELECT * FROM land_records WHERE id = record_id LIMIT 1) AS record ON true
    )
  `;
}

/**
 * Defines `claims`. Where claims overlap, the lowest `priority` gives the owner: the earlier
 * dataset, then the more restrictive record, then the smaller one. Where a later dataset is more
 * restrictive, that owner has a second claim with the stricter access, which precedes its first.
 */
const CLAIMS = sql`
  record_claims AS MATERIALIZED (
    SELECT
      cell,
      record_id,
      geom,
      id_prefix || '-' || record_id AS parcel_id,
      ownership ->> 'access' AS access,
      restriction_rank,
      can_restrict_overlaps,
      row_number() OVER (
        ORDER BY dataset_index NULLS LAST, restriction_rank DESC, area_m2, record_id
      ) AS priority
    FROM leaves
    WHERE record_id IS NULL OR ownership IS NOT NULL
  ),
  claims AS MATERIALIZED (
    SELECT cell, record_id, parcel_id, access, priority, restriction_rank, geom
    FROM record_claims
    UNION ALL
    SELECT
      own.cell, own.record_id, own.parcel_id || '-' || stricter.access, stricter.access,
      own.priority, stricter.restriction_rank,
      ST_Union(ST_CollectionExtract(ST_Intersection(own.geom, stricter.geom), 3))
    FROM record_claims AS own
    JOIN record_claims AS stricter
      ON stricter.cell = own.cell
      AND stricter.can_restrict_overlaps
      AND stricter.priority > own.priority
      AND stricter.restriction_rank > own.restriction_rank
      AND ST_Intersects(stricter.geom, own.geom)
    GROUP BY
      own.cell, own.record_id, own.parcel_id, own.priority,
      stricter.access, stricter.restriction_rank
  )
`;

/** Defines `remainders`: each claim without the claims that precede it. */
const REMAINDERS = sql`
  ordered_claims AS (
    SELECT
      *,
      array_agg(geom) OVER (
        PARTITION BY cell
        ORDER BY priority, restriction_rank DESC
        ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
      ) AS preceding_geoms
    FROM claims
  ),
  remainders AS MATERIALIZED (
    SELECT
      cell, record_id, parcel_id, access,
      coalesce(ST_Difference(claim.geom, taken.geom), claim.geom) AS geom
    FROM
      ordered_claims AS claim,
      LATERAL (
        SELECT ST_Union(other) AS geom FROM unnest(preceding_geoms) AS other WHERE other && claim.geom
      ) AS taken
  )
`;

async function resolveRootCell(database: Database, root: RootCell, bbox: Bbox): Promise<void> {
  await sql`
    WITH RECURSIVE ${defineLeaves(root, bbox)}, ${CLAIMS}, ${REMAINDERS},
    inserted_designations AS (
      INSERT INTO land_designation_pieces (cell, record_id, geom)
      SELECT cell, record_id, geom
      FROM leaves
      WHERE designation IS NOT NULL AND NOT ST_IsEmpty(geom)
    )
    INSERT INTO land_pieces (cell, record_id, parcel_id, access, geom)
    SELECT cell, record_id, parcel_id, access, ST_Collect(part.geom)
    FROM remainders, ST_Dump(ST_CollectionExtract(remainders.geom, 3)) AS part
    WHERE 2 * ST_Area(part.geom) > ST_Perimeter(part.geom) * ${MIN_MEAN_WIDTH_DEG}
    GROUP BY cell, record_id, parcel_id, access
  `.execute(database);
}

async function listRootCells(database: Database, bbox: Bbox): Promise<RootCell[]> {
  const sizeDeg = ROOT_CELL_SIZE / UNITS_PER_DEGREE;
  const [west, south, east, north] = bbox;
  const { rows } = await sql<RootCell>`
    WITH boxes AS MATERIALIZED (
      SELECT Box2D(geom) AS box FROM land_polygons
      UNION ALL
      SELECT Box2D(geom) FROM land_coverage
    )
    SELECT DISTINCT x * ${ROOT_CELL_SIZE} AS west, y * ${ROOT_CELL_SIZE} AS south
    FROM
      boxes,
      generate_series(
        floor(greatest(ST_XMin(box), ${west}) / ${sizeDeg})::integer,
        floor(least(ST_XMax(box), ${east}) / ${sizeDeg})::integer
      ) AS x,
      generate_series(
        floor(greatest(ST_YMin(box), ${south}) / ${sizeDeg})::integer,
        floor(least(ST_YMax(box), ${north}) / ${sizeDeg})::integer
      ) AS y
    ORDER BY west, south
  `.execute(database);
  return rows;
}

/**
 * Fills `land_pieces` and `land_designation_pieces`. Pieces end at the import's bbox, because
 * beyond it the private record that overrides a public one may not have been read.
 */
export async function resolveOverlaps({ database, bbox, progress }: ImportContext): Promise<void> {
  const limit = bbox ?? WORLD_BBOX;
  await runConcurrently(
    progress,
    'resolving overlaps',
    await listRootCells(database, limit),
    (root) => resolveRootCell(database, root, limit),
  );
  await sql`
    CREATE INDEX ON land_pieces USING gist (geom);
    CREATE INDEX ON land_pieces (cell);
    CREATE INDEX ON land_pieces (parcel_id);
    CREATE INDEX ON land_designation_pieces (cell);
    ANALYZE land_pieces, land_designation_pieces, land_coverage;
  `.execute(database);
}
