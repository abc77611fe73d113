import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { sql } from 'kysely';

import { buildEnvelope } from '../../database/envelope';
import type { ImportContext } from '../stage';

/** About 2 km, so that the land just outside a dataset's outermost parcel has an answer. */
const HULL_MARGIN_DEG = 0.02;

/** Keeps the hull of a dataset with distant parts from covering the states between them. */
const MAX_RECORD_DISTANCE_DEG = 1;

/** A longer edge would take a visibly different course in Web Mercator. */
const MAX_EDGE_LENGTH_DEG = 0.2;

export const WORLD_BBOX: Bbox = [-180, -85, 180, 85];

/** No source declares its extent, so it is taken as the convex hull of its ownership records. */
export async function buildCoverage({ database, bbox }: ImportContext): Promise<void> {
  await sql`
    WITH hulls AS (
      SELECT
        dataset_index,
        ST_ConvexHull(geom) AS geom,
        ST_MakeEnvelope(
          round(ST_XMin(geom)), round(ST_YMin(geom)), round(ST_XMax(geom)), round(ST_YMax(geom)),
          4326
        ) AS rounded_envelope
      FROM land_polygons
      JOIN land_records ON land_records.id = record_id
      WHERE ownership IS NOT NULL
    ),
    extents AS (
      SELECT ST_Intersection(
        ST_Buffer(ST_ConvexHull(ST_Collect(geom)), ${HULL_MARGIN_DEG}, 'join=mitre'),
        ST_UnaryUnion(ST_Collect(DISTINCT ST_Expand(rounded_envelope, ${MAX_RECORD_DISTANCE_DEG})))
      ) AS geom
      FROM hulls
      GROUP BY dataset_index
    ),
    clipped AS (
      SELECT ST_Intersection(
        ST_Union(geom),
        ${buildEnvelope(bbox ?? WORLD_BBOX)}
      ) AS geom
      FROM extents
    )
    INSERT INTO land_coverage (geom)
    SELECT (ST_Dump(ST_Segmentize(ST_CollectionExtract(geom, 3), ${MAX_EDGE_LENGTH_DEG}))).geom
    FROM clipped
  `.execute(database);
}
