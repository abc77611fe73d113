import { LAND_SOURCE } from '@lodgepole/core/land/tileSource';
import { chunk } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { getPixelSizeM, MAX_GENERALIZED_ZOOM } from '../../land/tileScale';
import type { ImportContext } from '../stage';
import { runConcurrently } from './runConcurrently';

/** Each zoom is simplified from the one before it, so the total error stays under twice this. */
const TOLERANCE_PX = 0.2;

/** Rounding to tile coordinates moves a vertex by at most this. */
const QUANTIZATION_ERROR_PX = 0.09;

/**
 * Public land shrinks by the largest error that drawing it can add, so its fill never covers
 * other land and an inholding of any size stays a hole. The outline hides the inset.
 */
const PUBLIC_INSET_PX = 2 * TOLERANCE_PX + QUANTIZATION_ERROR_PX;

const MIN_AREA_PX2 = 0.5;

/** Clipping reads a whole part, which at this size takes about 2 ms however small the bbox is. */
const MAX_PART_VERTEX_COUNT = 10_000;

const PARCELS_PER_STATEMENT = 100;

/** Equals a negative `ST_Buffer`, whose time grows with the square of the number of holes. */
function insetPolygon(
  polygon: RawBuilder<unknown>,
  distance: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const style = sql.lit('join=mitre mitre_limit=2');
  return sql`
    ST_Difference(
      ST_Buffer(ST_MakePolygon(ST_ExteriorRing(${polygon})), -(${distance}), ${style}),
      (
        SELECT coalesce(ST_Union(ST_Buffer(ring.geom, ${distance}, ${style})), 'SRID=3857;POLYGON EMPTY')
        FROM ST_DumpRings(${polygon}) AS ring
        WHERE ring.path[1] > 0
      )
    )
  `;
}

async function generalizeBatch(database: Database, parcelIds: string[]): Promise<void> {
  await sql`
    WITH RECURSIVE parcels AS (
      SELECT parcel_id, access, ST_Multi(ST_Union(geom)) AS geom
      FROM land_pieces
      WHERE parcel_id = ANY(${parcelIds})
      GROUP BY parcel_id, access
    ),
    polygons AS (
      SELECT parcel_id, access, polygon.path[1] AS polygon_number, polygon.geom
      FROM parcels, ST_Dump(parcels.geom) AS polygon
    ),
    inserted_parts AS (
      INSERT INTO land_parcel_parts (parcel_id, polygon_number, geom)
      SELECT parcel_id, polygon_number, ST_Subdivide(geom, ${MAX_PART_VERTEX_COUNT})
      FROM polygons
    ),
    simplified AS (
      SELECT
        ${MAX_GENERALIZED_ZOOM + 1}::integer AS zoom,
        ${getPixelSizeM(MAX_GENERALIZED_ZOOM + 1)}::float8 AS pixel_size,
        parcel_id,
        access,
        ST_Transform(geom, 3857) AS geom
      FROM polygons
      UNION ALL
      SELECT
        zoom - 1,
        pixel_size * 2,
        parcel_id,
        access,
        ST_SimplifyPreserveTopology(geom, pixel_size * 2 * ${TOLERANCE_PX})
      FROM simplified
      WHERE zoom > ${LAND_SOURCE.minZoom} AND ST_Area(geom) >= (pixel_size * 2) ^ 2 * ${MIN_AREA_PX2}
    )
    INSERT INTO land_shapes (zoom, parcel_id, geom)
    SELECT zoom, parcel_id, part.geom
    FROM
      simplified,
      ST_Dump(
        CASE
          WHEN access = 'public'
            THEN ${insetPolygon(sql`simplified.geom`, sql`pixel_size * ${PUBLIC_INSET_PX}`)}
          ELSE geom
        END
      ) AS part
    WHERE zoom <= ${MAX_GENERALIZED_ZOOM} AND ST_Area(part.geom) >= pixel_size ^ 2 * ${MIN_AREA_PX2}
  `.execute(database);
}

/** Fills `land_parcel_parts` and `land_shapes`. Pieces are joined first, so no seam is generalized. */
export async function generalizeParcels({ database, progress }: ImportContext): Promise<void> {
  // Hash order spreads the few huge parcels, which have adjacent ids, over the batches.
  const { rows } = await sql<{ id: string }>`SELECT id FROM land_parcels ORDER BY md5(id)`.execute(
    database,
  );
  const parcelIds = rows.map(({ id }) => id);
  await runConcurrently(
    progress,
    'generalizing',
    chunk(parcelIds, PARCELS_PER_STATEMENT),
    (batch) => generalizeBatch(database, batch),
  );
  await sql`
    CREATE INDEX ON land_shapes USING gist (geom);
    CREATE INDEX ON land_parcel_parts USING gist (geom);
    ANALYZE land_shapes, land_parcel_parts;
  `.execute(database);
}
